import type {RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootRoutes} from '../../../models/navigation';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/shell/Screen';
import {useRecord} from '../../hooks/useStore';
import {CustomerPane} from './components/CustomerPane';

export function CustomerDetailScreen({
  route,
}: {
  route: RouteProp<RootRoutes, 'Customer'>;
}): ReactElement {
  const {t} = useTranslation();
  const customer = useRecord('customers', route.params.customerId);
  return (
    <Screen title={t('customers.detailTitle')}>
      {customer ? (
        <CustomerPane key={customer.id} customer={customer} />
      ) : (
        <EmptyState
          icon="store-off-outline"
          title={t('customers.goneTitle')}
          message={t('customers.goneMessage')}
        />
      )}
    </Screen>
  );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../models/customer';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {PickerSheet} from '../../../components/PickerSheet';
import {
  searchCustomers,
  selectActiveCustomers,
} from '../../../features/customers/customers.selectors';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {useShownCustomers} from '../../../hooks/useShownCustomers';
import {useAppSelector} from '../../../hooks/useStore';
import {describeCustomer} from '../describe-customer';
import {CustomerSheet} from './CustomerSheet';
import {NoCustomers} from './NoCustomers';

interface CustomerPickerProps {
  title: string;
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

/** Chooses a customer, or adds one on the spot for a buyer who walked up. */
export function CustomerPicker(props: CustomerPickerProps): ReactElement {
  const {t} = useTranslation();
  const customers = useShownCustomers(useAppSelector(selectActiveCustomers));
  const isBuyerView = useAppSelector(selectIsBuyerView);
  const [newName, setNewName] = useState<string>();
  const renderFooter = (_found: unknown, query: string): ReactElement => (
    <Button
      label={t('customers.add')}
      icon="plus"
      kind="tinted"
      grow
      onPress={() => setNewName(query)}
    />
  );
  return (
    <PickerSheet
      {...props}
      searchLabel={t('customers.find')}
      items={customers}
      search={searchCustomers}
      describe={describeCustomer}
      empty={
        isBuyerView ? (
          <EmptyState
            icon="storefront-outline"
            title={t('buyerView.hiddenTitle')}
            message={t('buyerView.customersHidden')}
          />
        ) : (
          <NoCustomers />
        )
      }
      footer={renderFooter}>
      {newName !== undefined && (
        <CustomerSheet
          suggestedName={newName}
          onSaved={props.onPick}
          onClose={() => setNewName(undefined)}
        />
      )}
    </PickerSheet>
  );
}

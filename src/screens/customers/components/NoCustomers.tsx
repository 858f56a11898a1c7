import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {selectIsManager} from '../../../features/session/session.selectors';
import {useAppSelector} from '../../../hooks/useStore';

export function NoCustomers({action}: {action?: Action}): ReactElement {
  const {t} = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('customers.emptyTitle')}
      message={t(
        isManager ? 'customers.emptyForManager' : 'customers.emptyMessage',
      )}
      action={action}
    />
  );
}

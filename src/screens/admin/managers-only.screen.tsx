import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/shell/Screen';

/** What a rep finds at the console's address. */
export function ManagersOnlyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('admin.title')}>
      <EmptyState
        icon="lock-outline"
        title={t('admin.managersOnlyTitle')}
        message={t('admin.managersOnlyMessage')}
      />
    </Screen>
  );
}

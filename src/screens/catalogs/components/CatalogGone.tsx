import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/shell/Screen';

export function CatalogGone(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('catalogs.title')}>
      <EmptyState
        icon="book-off-outline"
        title={t('catalogs.goneTitle')}
        message={t('catalogs.goneMessage')}
      />
    </Screen>
  );
}

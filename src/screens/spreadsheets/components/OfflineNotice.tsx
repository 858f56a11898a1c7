import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useAppSelector} from '../../../hooks/useStore';

export function OfflineNotice(): ReactElement | null {
  const {t} = useTranslation();
  return useAppSelector(selectIsOnline) ? null : (
    <Notice
      accent="warning"
      icon="cloud-off-outline"
      title={t('sheets.offlineTitle')}
      details={[t('sheets.offlineMessage')]}
    />
  );
}

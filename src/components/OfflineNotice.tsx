import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../features/sync/sync.slice';
import {useAppSelector} from '../hooks/useStore';
import {Notice} from './Notice';

/** For the few things that need the server. `why` says what for. */
export function OfflineNotice({why}: {why: string}): ReactElement | null {
  const {t} = useTranslation();
  return useAppSelector(selectIsOnline) ? null : (
    <Notice
      accent="warning"
      icon="cloud-off-outline"
      title={t('common.needsConnection')}
      details={[why]}
    />
  );
}

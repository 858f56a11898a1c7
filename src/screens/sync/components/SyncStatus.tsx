import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {
  selectIsOnline,
  selectLastSyncAt,
  syncRequested,
} from '../../../features/sync/sync.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {formatMoment} from '../../../utils/format';
import {wordFailure} from '../../../utils/wording';

export function LastSyncRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const isRunning = useAppSelector(state => state.sync.isRunning);
  return (
    <Row
      icon="sync"
      title={t('settings.lastSync')}
      detail={lastSyncAt ? formatMoment(lastSyncAt) : t('sync.never')}>
      <Button
        label={t('sync.now')}
        icon="sync"
        isSmall
        isBusy={isRunning}
        onPress={() => dispatch(syncRequested())}
      />
    </Row>
  );
}

/** Why changes are not leaving the device, if they are not. */
export function SyncTrouble(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const failure = useAppSelector(state => state.sync.failure);
  if (!isOnline) {
    return (
      <Notice
        accent="warning"
        icon="cloud-off-outline"
        title={t('sync.offlineTitle')}
        details={[t('sync.offlineMessage')]}
      />
    );
  }
  return failure ? (
    <Notice
      accent="danger"
      title={t('sync.failedTitle')}
      details={[wordFailure(failure)]}
    />
  ) : null;
}

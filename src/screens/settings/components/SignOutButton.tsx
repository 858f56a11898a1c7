import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonKind} from '../../../components/Button';
import {Dialog} from '../../../components/overlays/Dialog';
import {signOut} from '../../../features/session/session.thunks';
import {
  selectSetAsideCount,
  selectWaitingCount,
} from '../../../features/sync/queue.selectors';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';

/** Asks first when work is unsynced, or when there is no network to sign in again with. */
export function SignOutButton({
  kind,
  onLeave,
}: {
  kind: ButtonKind;
  onLeave?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const isOnline = useAppSelector(selectIsOnline);
  const count = useAppSelector(
    state => selectWaitingCount(state) + selectSetAsideCount(state),
  );
  const [isAsking, setAsking] = useState(false);
  const leave = (queued: 'keep' | 'discard'): Promise<void> => {
    onLeave?.();
    return attempt(signOut(queued));
  };
  const keep = (): Promise<void> => leave('keep');
  const warnings = [
    count > 0 && t('settings.unsyncedMessage'),
    !isOnline && t('settings.signOutOffline'),
  ].filter(Boolean);

  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon="logout"
        kind={kind}
        onPress={warnings.length > 0 ? () => setAsking(true) : keep}
      />
      {isAsking && (
        <Dialog
          title={
            count > 0
              ? t('settings.unsyncedTitle', {count})
              : t('settings.signOut')
          }
          message={warnings.join('\n\n')}
          onCancel={() => setAsking(false)}>
          <Button
            label={t('common.cancel')}
            kind="tinted"
            grow
            onPress={() => setAsking(false)}
          />
          <Button
            label={t(
              count > 0 ? 'settings.keepAndSignOut' : 'settings.signOut',
            )}
            grow
            onPress={keep}
          />
          {count > 0 && (
            <Button
              label={t('settings.discardAndSignOut', {count})}
              kind="danger"
              grow
              onPress={() => leave('discard')}
            />
          )}
        </Dialog>
      )}
    </>
  );
}

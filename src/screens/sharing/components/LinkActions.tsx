import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Share} from '../../../../models/share';
import {Button} from '../../../components/Button';
import {useOverlays} from '../../../context/overlays.context';
import {selectCanEmail} from '../../../features/sharing/sharing.selectors';
import {emailAgain, revokeLink} from '../../../features/sharing/sharing.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';
import {useSending} from '../useSending';

interface LinkActionsProps {
  share: Share;
  /** The contact's present address, which may have been corrected since. */
  address: string | undefined;
}

/** What can be done with a link that is still open. */
export function LinkActions({share, address}: LinkActionsProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {confirm} = useOverlays();
  const {byShareSheet} = useSending();
  const canEmail = useAppSelector(selectCanEmail);

  async function askToRevoke(): Promise<void> {
    const isSure = await confirm({
      title: t('sharing.revokeTitle'),
      message: t('sharing.revokeMessage'),
      confirmLabel: t('sharing.revoke'),
      isDestructive: true,
    });
    if (isSure) {
      await attempt(revokeLink(share));
    }
  }

  return (
    <>
      {share.mailStatus === 'failed' && canEmail && address ? (
        <Button
          label={t('sharing.emailAgain')}
          icon="email-outline"
          isSmall
          onPress={() => attempt(emailAgain(share, address))}
        />
      ) : null}
      {share.token ? (
        <Button
          label={t('sharing.send.link')}
          icon="share-variant-outline"
          kind="tinted"
          isSmall
          onPress={() => attempt(byShareSheet(share))}
        />
      ) : null}
      <Button
        label={t('sharing.revoke')}
        icon="link-off"
        kind="danger"
        isSmall
        onPress={askToRevoke}
      />
    </>
  );
}

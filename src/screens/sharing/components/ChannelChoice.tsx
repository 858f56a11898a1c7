import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {Segments} from '../../../components/Segments';
import {selectCanEmail} from '../../../features/sharing/sharing.selectors';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {type Channel, CHANNELS} from '../send.validation';

const ICONS = {email: 'email-outline', link: 'share-variant-outline'} as const;

export function NoEmailNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      accent="neutral"
      icon="email-off-outline"
      title={t('sharing.noEmailTitle')}
      details={[t('sharing.noEmailMessage')]}
    />
  );
}

/** Email or the share sheet, and whatever stands in the way of either. */
export function ChannelChoice({
  value,
  onChange,
}: {
  value: Channel;
  onChange: (channel: Channel) => void;
}): ReactElement {
  const {t} = useTranslation();
  const canEmail = useAppSelector(selectCanEmail);
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      {canEmail ? (
        <Segments
          label={t('sharing.channel')}
          choices={CHANNELS.map(channel => ({
            value: channel,
            label: t(`sharing.channels.${channel}`),
            icon: ICONS[channel],
          }))}
          value={value}
          onChange={onChange}
        />
      ) : (
        <NoEmailNotice />
      )}
      {!isOnline && value === 'email' && (
        <Notice
          accent="neutral"
          icon="cloud-off-outline"
          title={t('sync.offlineTitle')}
          details={[t('sharing.offlineEmailMessage')]}
        />
      )}
      {!isOnline && value === 'link' && (
        <Notice
          accent="warning"
          icon="cloud-off-outline"
          title={t('sharing.offlineLinkTitle')}
          details={[
            t(`sharing.${canEmail ? 'offlineLinkHint' : 'offlineLinkMessage'}`),
          ]}
        />
      )}
    </>
  );
}

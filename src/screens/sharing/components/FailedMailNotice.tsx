import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import type {FailedMail} from '../../../features/sharing/sharing.selectors';
import {useMarkSeen} from '../../../hooks/useMarkQuoteSeen';

export function FailedMailNotice({
  mail: {id, orderId, to, reason},
}: {
  mail: FailedMail;
}): ReactElement {
  const {t} = useTranslation();
  useMarkSeen(id);
  return (
    <Notice
      accent="danger"
      icon="email-alert-outline"
      title={to ? t('sharing.undelivered', {to}) : t('sharing.mailFailed_one')}
      details={orderId ? [reason, t('sharing.shareInstead')] : [reason]}
    />
  );
}

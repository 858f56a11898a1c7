import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Share} from '../../../../models/share';
import {
  isLinkOpen,
  type ShareStage,
  shareStageOf,
} from '../../../../rules/shares';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {selectOrdersNewestFirst} from '../../../features/orders/orders.selectors';
import {selectEntry} from '../../../features/records/records.selectors';
import {serverNow} from '../../../features/session/clock';
import {failedLink} from '../../../features/sharing/sharing.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {
  useAppDispatch,
  useAppSelector,
  useRecord,
} from '../../../hooks/useStore';
import {formatDayOf} from '../../../utils/format';
import type {Accent} from '../../../utils/theme';
import {selectOfferingTitle} from '../useSending';
import {FailedMailNotice} from './FailedMailNotice';
import {LinkActions} from './LinkActions';

const ACCENTS: Record<ShareStage, Accent> = {
  waiting: 'warning',
  sending: 'warning',
  emailed: 'primary',
  shared: 'primary',
  failed: 'danger',
  answered: 'success',
  expired: 'neutral',
  revoked: 'neutral',
};

function Answers({shareId}: {shareId: string}): ReactElement[] {
  const {t} = useTranslation();
  const money = useMoney();
  const navigation = useNavigation();
  const quotes = useAppSelector(
    state =>
      selectOrdersNewestFirst(state).filter(it => it.shareId === shareId),
    shallowEqual,
  );
  return quotes.map(({id, number, total}) => (
    <Button
      key={id}
      label={t('sharing.openQuote', {number, total: money(total)})}
      icon="file-document-outline"
      isSmall
      onPress={() => navigation.navigate('Order', {orderId: id})}
    />
  ));
}

export function ShareCard({share}: {share: Share}): ReactElement {
  const {t} = useTranslation();
  const now = useAppDispatch()(serverNow());
  const title = useAppSelector(state => selectOfferingTitle(state, share));
  const entry = useAppSelector(state => selectEntry(state, 'shares', share.id));
  const contact = useRecord('contacts', share.contactId);
  const stage = shareStageOf(share, now);
  const isOpen = isLinkOpen(share, now);
  const refusal = entry?.reason?.message;
  const facts = [
    share.token && !share.answeredAt && t('sharing.unanswered'),
    isOpen &&
      share.expiresAt &&
      t('sharing.expires', {day: formatDayOf(share.expiresAt)}),
  ];

  return (
    <Card role="group" aria-label={title}>
      <Row
        icon={
          share.catalogId ? 'book-open-page-variant-outline' : 'sale-outline'
        }
        accent={isOpen ? 'primary' : 'neutral'}
        title={title || t('sharing.promotion')}
        detail={t('sharing.sentTo', {
          name: contact?.name ?? share.emailTo,
          day: formatDayOf(share.sentAt ?? share.updatedAt),
        })}
      />
      <View className="gap-3 px-4 pb-4">
        <View className="flex-row flex-wrap items-center gap-2">
          {refusal ? (
            <Badge label={t('sync.refused')} accent="danger" />
          ) : (
            <Badge
              label={t(`sharing.stages.${stage}`)}
              accent={ACCENTS[stage]}
            />
          )}
          {stage === 'revoked' && entry?.state === 'queued' && (
            <Badge label={t('sharing.stages.waiting')} accent="warning" />
          )}
          <Text variant="small" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {refusal ? <Notice accent="danger" title={refusal} /> : null}
        {failedLink(share).map(mail => (
          <FailedMailNotice key={mail.id} mail={mail} />
        ))}
        {(isOpen && !refusal) || share.answeredAt ? (
          <View className="flex-row flex-wrap gap-2">
            {share.answeredAt ? <Answers shareId={share.id} /> : null}
            {isOpen && <LinkActions share={share} address={contact?.email} />}
          </View>
        ) : null}
      </View>
    </Card>
  );
}

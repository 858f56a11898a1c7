import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Promotion} from '../../../models/promotion';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {Screen} from '../../components/shell/Screen';
import {
  selectCanEmail,
  selectSendablePromotions,
} from '../../features/sharing/sharing.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {NoEmailNotice} from './components/ChannelChoice';
import {MailingSheet} from './components/MailingSheet';
import {PromotionCard} from './components/PromotionCard';
import {SendSheet} from './components/SendSheet';

/** The promotions that are open to this user's customers, ready to send. */
export function PromotionListScreen(): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const today = useToday();
  const canEmail = useAppSelector(selectCanEmail);
  const promotions = useAppSelector(state =>
    selectSendablePromotions(state, today),
  );
  const [sendingId, setSendingId] = useState<string>();
  const [mailing, setMailing] = useState<Promotion>();

  const renderRow = (promotion: Promotion): ReactElement => (
    <PromotionCard promotion={promotion}>
      <Button
        label={t('repPromotions.send')}
        icon="send-outline"
        isSmall
        onPress={() => setSendingId(promotion.id)}
      />
      {canEmail && (
        <Button
          label={t('repPromotions.emailMany')}
          icon="email-multiple-outline"
          kind="tinted"
          isSmall
          onPress={() => setMailing(promotion)}
        />
      )}
    </PromotionCard>
  );

  return (
    <Screen title={t('repPromotions.title')}>
      <List
        items={promotions}
        columns={isCompact ? 1 : 2}
        renderRow={renderRow}
        ListHeaderComponent={
          canEmail || promotions.length === 0 ? undefined : <NoEmailNotice />
        }
        empty={
          <EmptyState
            icon="sale-outline"
            title={t('repPromotions.emptyTitle')}
            message={t('repPromotions.emptyMessage')}
          />
        }
      />
      {sendingId ? (
        <SendSheet
          promotionId={sendingId}
          onClose={() => setSendingId(undefined)}
        />
      ) : null}
      {mailing && (
        <MailingSheet
          promotion={mailing}
          onClose={() => setMailing(undefined)}
        />
      )}
    </Screen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {type OrderStage, stageOf} from '../../../../rules/order-status';
import {Badge} from '../../../components/Badge';
import {selectEntry} from '../../../features/records/records.selectors';
import {selectIsNewBuyerQuote} from '../../../features/sharing/sharing.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Accent} from '../../../utils/theme';

export const STAGE_ACCENTS: Record<OrderStage, Accent> = {
  needsChanges: 'danger',
  draft: 'neutral',
  pendingSync: 'warning',
  submitted: 'primary',
  accepted: 'success',
  rejected: 'danger',
  converted: 'neutral',
};

export function StageBadge({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const stage = stageOf(order);
  return (
    <Badge label={t(`orders.stages.${stage}`)} accent={STAGE_ACCENTS[stage]} />
  );
}

/** An order's status, where it came from, and whether the server has this version of it. */
export function OrderBadges({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const isUnsynced = useAppSelector(
    state =>
      (selectEntry(state, 'orders', order.id)?.state ?? 'settled') !==
      'settled',
  );
  const isNew = useAppSelector(state => selectIsNewBuyerQuote(state, order.id));
  return (
    <View className="shrink flex-row gap-1.5">
      {isNew ? (
        <Badge label={t('orders.unopened')} accent="warning" icon="star" />
      ) : (
        <StageBadge order={order} />
      )}
      {isUnsynced && order.status !== 'pendingSync' && (
        <Badge
          label={t('orders.notSynced')}
          accent="warning"
          icon="cloud-upload-outline"
        />
      )}
      {order.recovered && (
        <Badge label={t('orders.recovered')} accent="warning" />
      )}
      {order.source === 'buyerCatalog' && (
        <Badge label={t('orders.fromBuyer')} accent="success" />
      )}
    </View>
  );
}

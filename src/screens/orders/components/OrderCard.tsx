import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {orderLabel} from '../../../../rules/order-numbers';
import {TouchableCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectCustomerNameOf} from '../../../features/orders/orders.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {OrderBadges} from './OrderBadges';
import {formatOrderDay, OrderTotal} from './OrderFigures';

export const ORDER_CARD_HEIGHT = 96;

interface OrderCardProps {
  order: Order;
  isChosen?: boolean;
  /** In one customer's own list, their name goes without saying. */
  omitsCustomer?: boolean;
  /** Stands in place of the number of rows. */
  aside?: string;
  onPress: (order: Order) => void;
}

export const OrderCard = memo(function Card({
  order,
  isChosen,
  omitsCustomer,
  aside,
  onPress,
}: OrderCardProps): ReactElement {
  const {t} = useTranslation();
  const customerName = useAppSelector(state =>
    selectCustomerNameOf(state, order),
  );
  const label = `${t(`orders.types.${order.type}`)} ${orderLabel(order)}`;
  const day = formatOrderDay(order);
  return (
    <TouchableCard
      isChosen={isChosen}
      onPress={() => onPress(order)}
      className="flex-1 justify-center gap-0.5 px-4">
      <View className="flex-row items-center gap-3">
        <Text variant="row" numberOfLines={1} className="flex-1">
          {omitsCustomer ? label : customerName}
        </Text>
        <OrderTotal order={order} variant="heading" />
      </View>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {omitsCustomer ? day : `${label} · ${day}`}
      </Text>
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <OrderBadges order={order} />
        <Text
          variant="small"
          tone="muted"
          numberOfLines={1}
          className="flex-1 text-right">
          {aside ?? t('orders.rows', {count: order.lines.length})}
        </Text>
      </View>
    </TouchableCard>
  );
});

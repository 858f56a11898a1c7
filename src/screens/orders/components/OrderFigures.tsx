import type {ReactElement} from 'react';
import type {Order} from '../../../../models/order';
import {Text, type TextVariant} from '../../../components/Text';
import {usePricedToday} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {formatDay, formatDayOf} from '../../../utils/format';

/** The order date, or for a draft the day it was begun. */
export const formatOrderDay = ({orderDate, createdAt}: Order): string =>
  orderDate ? formatDay(orderDate) : formatDayOf(createdAt);

/** In a list as in the editor, a draft is at today's prices. */
export function OrderTotal({
  order,
  variant,
}: {
  order: Order;
  variant: TextVariant;
}): ReactElement {
  const money = useMoney();
  return (
    <Text variant={variant} isFigure numberOfLines={1}>
      {money(usePricedToday(order).total)}
    </Text>
  );
}

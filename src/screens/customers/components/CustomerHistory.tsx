import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order, OrderType} from '../../../../models/order';
import {toUnits} from '../../../../rules/money';
import {orderLabel} from '../../../../rules/order-numbers';
import {stageOf} from '../../../../rules/order-status';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {type Column, Table} from '../../../components/Table';
import {
  listedDay,
  selectOrdersNewestFirst,
} from '../../../features/orders/orders.selectors';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../locales';
import {OrderBadges} from '../../orders/components/OrderBadges';
import {ORDER_CARD_HEIGHT, OrderCard} from '../../orders/components/OrderCard';
import {formatOrderDay, OrderTotal} from '../../orders/components/OrderFigures';

const historyColumns = (): Column<Order>[] => [
  {
    title: i18n.t('orders.date'),
    cell: formatOrderDay,
    sortKey: listedDay,
  },
  {
    title: i18n.t('orders.number'),
    cell: orderLabel,
    sortKey: orderLabel,
  },
  {
    title: i18n.t('orders.status'),
    flex: 2,
    cell: order => <OrderBadges order={order} />,
    sortKey: stageOf,
  },
  {
    title: i18n.t('orders.total'),
    width: 156,
    isFigure: true,
    cell: order => <OrderTotal order={order} variant="row" />,
    sortKey: order => toUnits(order.total),
  },
];

export function CustomerHistory({
  customerId,
  type,
}: {
  customerId: string;
  type: OrderType;
}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const navigation = useNavigation();
  const all = useAppSelector(selectOrdersNewestFirst);
  const orders = useMemo(
    () =>
      all.filter(
        order => order.customerId === customerId && order.type === type,
      ),
    [all, customerId, type],
  );
  const columns = useMemo(() => historyColumns(), []);
  const open = ({id}: Order): void =>
    navigation.navigate('Order', {orderId: id});

  if (orders.length === 0) {
    return (
      <EmptyState
        icon="history"
        accent="neutral"
        title={t(`customers.noHistory.${type}`)}
        message={t('customers.noHistoryMessage')}
      />
    );
  }
  return isCompact ? (
    <List
      items={orders}
      rowHeight={ORDER_CARD_HEIGHT}
      renderRow={order => (
        <OrderCard order={order} omitsCustomer onPress={open} />
      )}
    />
  ) : (
    <View className="flex-1 px-4 pb-4 pt-2">
      <Table columns={columns} items={orders} onPressRow={open} />
    </View>
  );
}

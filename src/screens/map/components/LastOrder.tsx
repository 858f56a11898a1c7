import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {orderLabel} from '../../../../rules/order-numbers';
import {TouchableCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectLastOrderOf} from '../../../features/map/pins.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {StageBadge} from '../../orders/components/OrderBadges';
import {formatOrderDay, OrderTotal} from '../../orders/components/OrderFigures';

export function LastOrder({customerId}: {customerId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const order = useAppSelector(state => selectLastOrderOf(state, customerId));
  if (!order) {
    return (
      <Text tone="muted" className="px-1">
        {t('customers.noHistory.order')}
      </Text>
    );
  }
  return (
    <TouchableCard
      onPress={() => navigation.navigate('Order', {orderId: order.id})}
      className="gap-1 px-3 py-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" tone="muted">
          {t('map.lastOrder')}
        </Text>
        <StageBadge order={order} />
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="small" numberOfLines={1} className="shrink">
          {orderLabel(order)} · {formatOrderDay(order)}
        </Text>
        <OrderTotal order={order} variant="row" />
      </View>
    </TouchableCard>
  );
}

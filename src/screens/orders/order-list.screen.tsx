import {useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderRoutes} from '../../../models/navigation';
import type {Order, OrderType} from '../../../models/order';
import {type OrderStage, stageOf} from '../../../rules/order-status';
import {ActionButton} from '../../components/ActionButton';
import {Chips} from '../../components/Chips';
import {EmptyState, NoMatches} from '../../components/EmptyState';
import {List} from '../../components/List';
import {ListAndDetail} from '../../components/ListAndDetail';
import {SearchField} from '../../components/SearchField';
import {Screen} from '../../components/shell/Screen';
import {
  searchOrders,
  selectOrder,
  selectOrdersNewestFirst,
} from '../../features/orders/orders.selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {NewDraftSheet} from '../order-editor/components/NewDraftSheet';
import {STAGE_ACCENTS} from './components/OrderBadges';
import {ORDER_CARD_HEIGHT, OrderCard} from './components/OrderCard';
import {OrderView} from './components/OrderView';

const STAGES = Object.keys(STAGE_ACCENTS) as OrderStage[];

export function OrderListScreen({
  route,
  navigation,
}: NativeStackScreenProps<OrderRoutes, 'OrderList'>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const root = useNavigation();
  const {chosenId, only} = route.params ?? {};
  const orders = useAppSelector(selectOrdersNewestFirst);
  const chosen = useAppSelector(state => selectOrder(state, chosenId));
  const [query, setQuery] = useState('');
  const [starting, setStarting] = useState<OrderType>();

  const found = useMemo(
    () =>
      searchOrders(
        only
          ? orders.filter(it => stageOf(it) === only || it.type === only)
          : orders,
        query,
      ),
    [orders, only, query],
  );
  const open = useCallback(
    ({id, status}: Order) =>
      isWide && status !== 'draft'
        ? navigation.setParams({chosenId: id})
        : root.navigate('Order', {orderId: id}),
    [isWide, navigation, root],
  );

  const detail = chosen && chosen.status !== 'draft' && (
    <OrderView key={chosen.id} order={chosen} />
  );

  return (
    <Screen
      title={t('orders.title')}
      isTop
      onBack={
        detail && !isWide
          ? () => navigation.setParams({chosenId: undefined})
          : undefined
      }>
      <ListAndDetail
        detail={detail}
        prompt={
          orders.length > 0 && {
            icon: 'clipboard-text-outline',
            title: t('orders.chooseTitle'),
            message: t('orders.chooseMessage'),
          }
        }>
        <View className="px-4 pb-1 pt-3">
          <SearchField
            label={t('orders.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
        <Chips
          label={t('orders.statusFilter')}
          choices={[
            {value: undefined, label: t('common.all')},
            {value: 'quote', label: t('orders.quotesOnly')},
            ...STAGES.map(value => ({
              value,
              label: t(`orders.stages.${value}`),
            })),
          ]}
          value={only}
          onChange={value => navigation.setParams({only: value})}
        />
        <List
          items={found}
          rowHeight={ORDER_CARD_HEIGHT}
          renderRow={order => (
            <OrderCard
              order={order}
              isChosen={order.id === chosenId}
              onPress={open}
            />
          )}
          empty={
            orders.length > 0 ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="clipboard-text-outline"
                title={t('orders.emptyTitle')}
                message={t('orders.emptyMessage')}
              />
            )
          }
        />
        <ActionButton
          label={t('orders.create')}
          actions={[
            {
              label: t('orders.new.order'),
              icon: 'cart-outline',
              onPress: () => setStarting('order'),
            },
            {
              label: t('orders.new.quote'),
              icon: 'file-document-outline',
              onPress: () => setStarting('quote'),
            },
          ]}
        />
      </ListAndDetail>
      {starting && (
        <NewDraftSheet
          type={starting}
          onStarted={orderId => root.navigate('Order', {orderId})}
          onClose={() => setStarting(undefined)}
        />
      )}
    </Screen>
  );
}

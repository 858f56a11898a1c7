import type {RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootRoutes} from '../../../models/navigation';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/shell/Screen';
import {selectOrder} from '../../features/orders/orders.selectors';
import {useAppSelector} from '../../hooks/useStore';
import {OrderEditorScreen} from '../order-editor/order-editor.screen';
import {OrderView} from './components/OrderView';

/** A draft opens in the editor. From Submit on, the same address shows it read-only. */
export function OrderScreen({
  route,
}: {
  route: RouteProp<RootRoutes, 'Order'>;
}): ReactElement {
  const {t} = useTranslation();
  const order = useAppSelector(state =>
    selectOrder(state, route.params.orderId),
  );
  if (order?.status === 'draft') {
    return <OrderEditorScreen id={order.id} type={order.type} />;
  }
  return (
    <Screen title={t(`orders.types.${order?.type ?? 'order'}`)}>
      {order ? (
        <OrderView order={order} />
      ) : (
        <EmptyState
          icon="clipboard-off-outline"
          title={t('orders.goneTitle')}
          message={t('orders.goneMessage')}
        />
      )}
    </Screen>
  );
}

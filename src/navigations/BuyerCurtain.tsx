import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootRoutes} from '../../models/navigation';
import type {RootState} from '../../store';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/shell/Screen';
import {
  selectIsBuyerView,
  selectMayShowCustomer,
} from '../features/orders/buyer-view';
import {selectOrder} from '../features/orders/orders.selectors';
import {useAppSelector} from '../hooks/useStore';

/** Any route that is not named here is hidden in buyer view, so a new screen is safe from the start. */
const BUYER_ROUTES = new Set([
  'Tabs',
  'CatalogsTab',
  'CatalogList',
  'Catalogs',
  'Catalog',
  'ProductsTab',
  'ProductList',
  'Product',
  'Scanner',
  'Settings',
]);

/** Whether a tab or a link to a route is offered now. */
export function useIsOffered(): (routeName: string) => boolean {
  const isBuyerView = useAppSelector(selectIsBuyerView);
  return routeName => !isBuyerView || BUYER_ROUTES.has(routeName);
}

function selectMayShowOrder(state: RootState, orderId: string): boolean {
  const order = selectOrder(state, orderId);
  return !order || selectMayShowCustomer(state, order.customerId);
}

/** Stands in for a screen that a buyer may not see, however it was reached. */
export function BuyerCurtain({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const {t} = useTranslation();
  const {name, params} = useRoute();
  const isOffered = useIsOffered();
  const isOwnOrder = useAppSelector(
    state =>
      name === 'Order' &&
      selectMayShowOrder(state, (params as RootRoutes['Order']).orderId),
  );
  return isOffered(name) || isOwnOrder ? (
    children
  ) : (
    <Screen title={t('shell.appName')}>
      <EmptyState
        icon="eye-off-outline"
        title={t('buyerView.hiddenTitle')}
        message={t('buyerView.hides')}
      />
    </Screen>
  );
}

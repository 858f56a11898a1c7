import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {TabRoutes} from '../../models/navigation';
import type {IconName} from '../components/Icon';
import {CatalogsArea} from './catalogs.stack';
import {useIsOffered} from './BuyerCurtain';
import {CustomersArea} from './customers.stack';
import {HomeArea} from './home.stack';
import {OrdersArea} from './orders.stack';
import {ProductsArea} from './products.stack';

export interface TabEntry {
  name: keyof TabRoutes;
  title: ParseKeys;
  icon: IconName;
  Area: ComponentType;
}

const TAB_LIST: readonly TabEntry[] = [
  {
    name: 'HomeTab',
    title: 'home.title',
    icon: 'view-dashboard-outline',
    Area: HomeArea,
  },
  {
    name: 'CatalogsTab',
    title: 'catalogs.title',
    icon: 'book-open-page-variant-outline',
    Area: CatalogsArea,
  },
  {
    name: 'ProductsTab',
    title: 'products.title',
    icon: 'tag-multiple-outline',
    Area: ProductsArea,
  },
  {
    name: 'CustomersTab',
    title: 'customers.title',
    icon: 'storefront-outline',
    Area: CustomersArea,
  },
  {
    name: 'OrdersTab',
    title: 'orders.title',
    icon: 'clipboard-text-outline',
    Area: OrdersArea,
  },
];

/** The tab bar and the drawer both list these. */
export function useTabList(): TabEntry[] {
  const isOffered = useIsOffered();
  return TAB_LIST.filter(tab => isOffered(tab.name));
}

import type {LinkingOptions, PathConfigMap} from '@react-navigation/native';
import type {DrawerRoutes} from '../../models/navigation';
import {ADMIN_PATHS} from './admin.routes';

const TAB_PATHS = {
  HomeTab: {path: 'home', screens: {Home: ''}},
  CatalogsTab: {path: 'catalogs', screens: {CatalogList: ''}},
  ProductsTab: {
    path: 'products',
    initialRouteName: 'ProductList',
    screens: {ProductList: '', Product: ':productId'},
  },
  CustomersTab: {
    path: 'customers',
    initialRouteName: 'CustomerList',
    screens: {CustomerList: '', Customer: ':customerId'},
  },
  OrdersTab: {path: 'orders', screens: {OrderList: ''}},
};

const ROOT_PATHS = {
  Tabs: {screens: TAB_PATHS},
  Order: 'order/:orderId',
  Catalogs: 'choose-catalog',
  Catalog: 'catalog/:catalogId',
  Product: 'product/:productId',
  Customer: 'customer/:customerId',
  Admin: ADMIN_PATHS,
  Promotions: 'promotions',
  Scanner: 'scan',
  Settings: 'settings',
  SyncQueue: 'sync',
};

/** Each screen's address, which makes a browser's Back, reload and links work. */
export const linking: LinkingOptions<DrawerRoutes> = {
  prefixes: [],
  config: {
    screens: {
      Main: {path: 'app', initialRouteName: 'Tabs', screens: ROOT_PATHS},
    } as PathConfigMap<DrawerRoutes>,
  },
};

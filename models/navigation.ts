import type {NavigatorScreenParams} from '@react-navigation/native';
import type {AdminRoutes} from './admin-navigation';

/** Screens that open within their own tab, and over the tabs from anywhere else. */
type RecordRoutes = {
  Product: {productId: string};
  Customer: {customerId: string};
};

export type HomeRoutes = {Home: undefined};

export type CatalogRoutes = {CatalogList: undefined};

export type ProductRoutes = Pick<RecordRoutes, 'Product'> & {
  ProductList: undefined;
};

export type CustomerRoutes = Pick<RecordRoutes, 'Customer'> & {
  /** `chosenId` is the record shown beside the list on a wide screen. */
  CustomerList: {chosenId?: string; view?: 'map' | 'trip'} | undefined;
};

export type OrderRoutes = {
  /** `only` is a stage, or `quote`. */
  OrderList: {chosenId?: string; only?: string} | undefined;
};

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeRoutes> | undefined;
  CatalogsTab: NavigatorScreenParams<CatalogRoutes> | undefined;
  ProductsTab: NavigatorScreenParams<ProductRoutes> | undefined;
  CustomersTab: NavigatorScreenParams<CustomerRoutes> | undefined;
  OrdersTab: NavigatorScreenParams<OrderRoutes> | undefined;
};

export type RootRoutes = RecordRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The editor for a draft, and a read-only view of anything later. */
  Order: {orderId: string};
  Catalogs: undefined;
  /** `page` counts from 1. */
  Catalog: {catalogId: string; page?: string};
  Admin: NavigatorScreenParams<AdminRoutes> | undefined;
  Promotions: undefined;
  Scanner: undefined;
  Settings: undefined;
  SyncQueue: undefined;
};

export type DrawerRoutes = {Main: NavigatorScreenParams<RootRoutes>};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

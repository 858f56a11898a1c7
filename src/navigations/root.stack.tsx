import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {RootRoutes} from '../../models/navigation';
import {CatalogListScreen} from '../screens/catalogs/catalog-list.screen';
import {CatalogViewerScreen} from '../screens/catalogs/catalog-viewer.screen';
import {CustomerDetailScreen} from '../screens/customers/customer-detail.screen';
import {OrderScreen} from '../screens/orders/order.screen';
import {ProductDetailScreen} from '../screens/products/product-detail.screen';
import {ScannerScreen} from '../screens/scanner/scanner.screen';
import {PreferencesScreen} from '../screens/settings/settings.screen';
import {PromotionListScreen} from '../screens/sharing/promotion-list.screen';
import {SyncQueueScreen} from '../screens/sync/sync-queue.screen';
import {AdminArea} from './admin.stack';
import {STACK_DEFAULTS} from './screen-layout';
import {Tabs} from './tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export const MainStack = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="Order" component={OrderScreen} />
    <Stack.Screen name="Catalogs" component={CatalogListScreen} />
    <Stack.Screen name="Catalog" component={CatalogViewerScreen} />
    <Stack.Screen name="Product" component={ProductDetailScreen} />
    <Stack.Screen name="Customer" component={CustomerDetailScreen} />
    <Stack.Screen name="Admin" component={AdminArea} />
    <Stack.Screen name="Promotions" component={PromotionListScreen} />
    <Stack.Screen name="Scanner" component={ScannerScreen} />
    <Stack.Screen name="Settings" component={PreferencesScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
  </Stack.Navigator>
);

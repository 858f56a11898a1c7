import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {ProductRoutes} from '../../models/navigation';
import {ProductDetailScreen} from '../screens/products/product-detail.screen';
import {ProductListScreen} from '../screens/products/product-list.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<ProductRoutes>();

export const ProductsArea = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="ProductList" component={ProductListScreen} />
    <Stack.Screen name="Product" component={ProductDetailScreen} />
  </Stack.Navigator>
);

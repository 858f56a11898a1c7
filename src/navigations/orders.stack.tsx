import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {OrderRoutes} from '../../models/navigation';
import {OrderListScreen} from '../screens/orders/order-list.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<OrderRoutes>();

export const OrdersArea = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="OrderList" component={OrderListScreen} />
  </Stack.Navigator>
);

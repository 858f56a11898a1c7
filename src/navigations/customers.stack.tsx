import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {CustomerRoutes} from '../../models/navigation';
import {CustomerDetailScreen} from '../screens/customers/customer-detail.screen';
import {CustomerListScreen} from '../screens/customers/customer-list.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<CustomerRoutes>();

export const CustomersArea = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="CustomerList" component={CustomerListScreen} />
    <Stack.Screen name="Customer" component={CustomerDetailScreen} />
  </Stack.Navigator>
);

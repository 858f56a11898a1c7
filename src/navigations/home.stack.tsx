import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {HomeRoutes} from '../../models/navigation';
import {HomeScreen} from '../screens/home/home.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<HomeRoutes>();

export const HomeArea = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="Home" component={HomeScreen} />
  </Stack.Navigator>
);

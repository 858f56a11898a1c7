import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {CatalogRoutes} from '../../models/navigation';
import {CatalogListScreen} from '../screens/catalogs/catalog-list.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<CatalogRoutes>();

export const CatalogsArea = (): ReactElement => (
  <Stack.Navigator {...STACK_DEFAULTS}>
    <Stack.Screen name="CatalogList" component={CatalogListScreen} />
  </Stack.Navigator>
);

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {AdminRoutes} from '../../models/admin-navigation';
import {selectIsManager} from '../features/session/session.selectors';
import {useAppSelector} from '../hooks/useStore';
import {ConsoleScreen} from '../screens/admin/console.screen';
import {ManagersOnlyScreen} from '../screens/admin/managers-only.screen';
import {CatalogEditorScreen} from '../screens/catalogs/catalog-editor.screen';
import {PhotosScreen} from '../screens/media/photos.screen';
import {ExportScreen} from '../screens/spreadsheets/export.screen';
import {ImportScreen} from '../screens/spreadsheets/import.screen';
import {STACK_DEFAULTS} from './screen-layout';

const Stack = createNativeStackNavigator<AdminRoutes>();

export const AdminArea = (): ReactElement =>
  useAppSelector(selectIsManager) ? (
    <Stack.Navigator {...STACK_DEFAULTS}>
      <Stack.Screen name="Console" component={ConsoleScreen} />
      <Stack.Screen name="CatalogEditor" component={CatalogEditorScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Photos" component={PhotosScreen} />
    </Stack.Navigator>
  ) : (
    <ManagersOnlyScreen />
  );

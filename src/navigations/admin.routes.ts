import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AdminRoutes} from '../../models/admin-navigation';

export const ADMIN_PATHS = {
  path: 'admin',
  initialRouteName: 'Console',
  screens: {
    Console: ':section?',
    CatalogEditor: 'catalogs/:catalogId',
    Import: 'import/:kind',
    Export: 'export/:kind',
    Photos: 'photos',
  },
};

export const useAdminNavigation = (): NativeStackNavigationProp<AdminRoutes> =>
  useNavigation<NativeStackNavigationProp<AdminRoutes>>();

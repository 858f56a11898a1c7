import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import type {DrawerRoutes} from '../../models/navigation';
import {useTheme} from '../context/theme.context';
import {DrawerMenu} from './DrawerMenu';
import {linking} from './linking';
import {MainStack} from './root.stack';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const renderMenu = (props: DrawerContentComponentProps): ReactElement => (
  <DrawerMenu {...props} />
);

export function AppNavigator(): ReactElement {
  const {colors, scheme} = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.page,
      },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle="light-content" />
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.scrim,
          // A swipe from the edge goes back, or turns a catalog's page.
          swipeEnabled: false,
        }}>
        <Drawer.Screen name="Main" component={MainStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 310, borderTopRightRadius: 0, borderBottomRightRadius: 0},
});

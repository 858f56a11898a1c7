import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TabRoutes} from '../../models/navigation';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../context/theme.context';
import {RADII} from '../utils/theme';
import {useTabList} from './tab-list';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paint = {backgroundColor: colors.card, borderColor: colors.divider};
  return (
    <View
      role="tablist"
      style={[styles.bar, paint, {paddingBottom: insets.bottom}]}>
      {useTabList().map(({name, title, icon}, index) => {
        const isChosen = state.index === index;
        const tone = isChosen ? 'primary' : 'muted';
        function press(): void {
          // The tab's stack hears this, and goes back to its top on a second press.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          if (!isChosen) {
            navigation.navigate(name);
          }
        }
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isChosen}
            onPress={press}
            style={styles.tab}>
            <View
              style={[
                styles.icon,
                isChosen && {backgroundColor: colors.tint.primary},
              ]}>
              <Icon name={icon} size={24} tone={tone} />
            </View>
            <Text
              variant="smallBold"
              tone={tone}
              maxFontSizeMultiplier={1.1}
              style={styles.label}>
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const Tabs = (): ReactElement => (
  <Tab.Navigator
    tabBar={renderTabBar}
    backBehavior="fullHistory"
    screenOptions={{headerShown: false}}>
    {useTabList().map(({name, Area}) => (
      <Tab.Screen key={name} name={name} component={Area} />
    ))}
  </Tab.Navigator>
);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: 150,
    minHeight: 69,
  },
  icon: {paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADII.field},
  label: {fontSize: 12},
});

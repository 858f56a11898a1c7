import {
  type DrawerContentComponentProps,
  useDrawerStatus,
} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {RootRoutes} from '../../models/navigation';
import {Divider} from '../components/Card';
import {type IconName, IconTile} from '../components/Icon';
import {Logo} from '../components/Logo';
import {CompanyLogo} from '../components/media/CompanyLogo';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../context/theme.context';
import {selectCompany} from '../features/records/records.selectors';
import {
  selectIsManager,
  selectUser,
} from '../features/session/session.selectors';
import {useAppSelector} from '../hooks/useStore';
import {RADII} from '../utils/theme';
import {useIsOffered} from './BuyerCurtain';
import {useTabList} from './tab-list';

function DrawerHead(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const paddingTop = useSafeAreaInsets().top + 28;
  return (
    <View
      style={[styles.head, {paddingTop, backgroundColor: colors.primaryFill}]}>
      {company.logoUrl ? (
        <View className="pb-2">
          <CompanyLogo url={company.logoUrl} />
        </View>
      ) : (
        <View style={[styles.ring, {borderColor: colors.onFill}]}>
          <Logo size={76} isRound />
        </View>
      )}
      <Text
        variant="title"
        tone="onFill"
        numberOfLines={2}
        className="text-center">
        {company.name || t('shell.appName')}
      </Text>
      {user && (
        <Text
          variant="smallBold"
          tone="onFill"
          numberOfLines={2}
          className="text-center">
          {`${user.name} · ${t(`shell.roles.${user.role}`)}`}
        </Text>
      )}
    </View>
  );
}

export function DrawerMenu({
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const {bottom, left} = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const isManager = useAppSelector(selectIsManager);
  const isOffered = useIsOffered();

  const link = (
    label: string,
    icon: IconName,
    screen: keyof RootRoutes,
    params?: object,
  ): ReactElement | false =>
    isOffered(screen) && (
      <Touchable
        key={label}
        tabIndex={isClosed ? -1 : 0}
        onPress={() => {
          navigation.navigate('Main', {screen, params, pop: true});
          navigation.closeDrawer();
        }}
        style={styles.link}>
        <IconTile name={icon} size={36} />
        <Text variant="row">{label}</Text>
      </Touchable>
    );

  return (
    <ScrollView
      aria-hidden={isClosed}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: bottom}}>
      <DrawerHead />
      <View className="gap-1 p-3" style={{marginLeft: left}}>
        {useTabList().map(({name, title, icon}) =>
          link(t(title), icon, 'Tabs', {screen: name}),
        )}
        {link(t('repPromotions.title'), 'sale-outline', 'Promotions')}
        <View className="p-2">
          <Divider />
        </View>
        {isManager && link(t('admin.title'), 'shield-crown-outline', 'Admin')}
        {link(t('sync.title'), 'sync', 'SyncQueue')}
        {link(t('settings.title'), 'cog-outline', 'Settings')}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  head: {
    alignItems: 'center',
    gap: 4,
    padding: 24,
    borderBottomRightRadius: RADII.sheet,
  },
  ring: {marginBottom: 8, borderWidth: 3, borderRadius: 44, overflow: 'hidden'},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 8,
    borderRadius: RADII.field,
  },
});

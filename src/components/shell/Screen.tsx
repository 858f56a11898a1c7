import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {DrawerActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/theme.context';
import {syncRequested} from '../../features/sync/sync.slice';
import {useBuyerViewSwitch} from '../../hooks/useBuyerViewSwitch';
import {useAppDispatch} from '../../hooks/useStore';
import {IconButton} from '../Button';
import {type MenuAction, OverflowMenu} from '../OverflowMenu';
import {Text} from '../Text';
import {KeyboardRoom} from './KeyboardRoom';
import {SyncBadge} from './SyncBadge';

interface ScreenProps {
  title: string;
  /** A tab's first screen opens the drawer where others go back. */
  isTop?: boolean;
  /** Where Back leads, if not to the screen before. */
  onBack?: () => void;
  /** This screen's own entries in the overflow menu. */
  menu?: readonly MenuAction[];
  children: ReactNode;
}

function Header({
  title,
  isTop,
  onBack,
  menu = [],
}: Omit<ScreenProps, 'children'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const buyerView = useBuyerViewSwitch();
  const everywhere: MenuAction[] = [
    buyerView,
    {
      label: t('sync.now'),
      icon: 'sync',
      onPress: () => dispatch(syncRequested()),
    },
    {
      label: t('settings.title'),
      icon: 'cog-outline',
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  return (
    <View style={styles.header}>
      {isTop && !onBack ? (
        <IconButton
          label={t('shell.openMenu')}
          icon="menu"
          kind="onFill"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
          label={t('common.back')}
          icon="arrow-left"
          kind="onFill"
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Text
        variant="heading"
        tone="onFill"
        role="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {buyerView.isOn ? (
        <IconButton {...buyerView} kind="onFill" />
      ) : (
        <SyncBadge />
      )}
      <OverflowMenu kind="onFill" actions={[...menu, ...everywhere]} />
    </View>
  );
}

/** The frame of every signed-in screen: its header, and room kept for notches and the keyboard. */
export function Screen({children, ...header}: ScreenProps): ReactElement {
  const {colors} = useTheme();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const sides = {paddingLeft: left, paddingRight: right};
  return (
    <KeyboardRoom style={[styles.fill, {backgroundColor: colors.page}]}>
      <View
        style={[sides, {paddingTop: top, backgroundColor: colors.primaryFill}]}>
        <Header {...header} />
      </View>
      <View
        style={[styles.fill, sides, !isAboveTabs && {paddingBottom: bottom}]}>
        <View style={styles.fill}>{children}</View>
      </View>
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 6,
  },
  title: {flex: 1, letterSpacing: 1.2, textTransform: 'uppercase'},
});

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {
  selectSetAsideCount,
  selectWaitingCount,
} from '../../features/sync/queue.selectors';
import {selectIsOnline} from '../../features/sync/sync.slice';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {formatNumber} from '../../utils/format';
import {RADII, SIZES} from '../../utils/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

function iconFor(
  isOnline: boolean,
  needsAttention: boolean,
  waiting: number,
): IconName {
  if (!isOnline) {
    return 'cloud-off-outline';
  }
  if (needsAttention) {
    return 'cloud-alert-outline';
  }
  return waiting > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
}

/** The connection and the number of pending changes. It opens the list of them. */
export function SyncBadge(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isCompact} = useLayout();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(state => state.sync.failure !== undefined);
  const waiting = useAppSelector(selectWaitingCount);
  const refused = useAppSelector(selectSetAsideCount);
  const connection = t(isOnline ? 'shell.online' : 'shell.offline');
  const dotColor = colors.mark[isOnline && !hasFailed ? 'success' : 'warning'];
  return (
    <Touchable
      aria-label={`${connection}. ${t('sync.badge', {waiting, refused})}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.target}>
      <View style={[styles.badge, {backgroundColor: colors.fillShade}]}>
        <View style={[styles.dot, {backgroundColor: dotColor}]} />
        {!isCompact && (
          <Text variant="smallBold" tone="onFill">
            {connection}
          </Text>
        )}
        <Icon
          name={iconFor(isOnline, hasFailed || refused > 0, waiting)}
          size={20}
          tone="onFill"
        />
        {waiting + refused > 0 && (
          <View
            style={[
              styles.count,
              {
                backgroundColor:
                  refused > 0 ? colors.dangerFill : colors.fillShade,
              },
            ]}>
            <Text variant="smallBold" tone="onFill">
              {formatNumber(waiting + refused)}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: SIZES.target,
    borderRadius: RADII.chip,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
  },
  dot: {width: 9, height: 9, borderRadius: 5},
  count: {
    alignItems: 'center',
    minWidth: 24,
    marginRight: -6,
    padding: 3,
    paddingHorizontal: 6,
    borderRadius: 12,
  },
});

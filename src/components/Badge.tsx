import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {type Accent, RADII} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  accent?: Accent;
  icon?: IconName;
}

export function Badge({
  label,
  accent = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const backgroundColor = useTheme().colors.tint[accent];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={13} tone={accent} />}
      <Text
        variant="label"
        tone={accent}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: {flexShrink: 1, letterSpacing: 0.4},
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {type Accent, RADII} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const ACCENT_ICONS: Record<Accent, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

interface NoticeProps {
  accent: Accent;
  title: string;
  /** A paragraph each. */
  details?: readonly string[];
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted message that stays for as long as it is true. */
export function Notice({
  accent,
  title,
  details,
  icon,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors.tint[accent];
  return (
    <View
      role={accent === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon ?? ACCENT_ICONS[accent]} size={20} tone={accent} />
      <View className="flex-1 gap-1">
        <Text variant="row" tone={accent}>
          {title}
        </Text>
        {details?.map((detail, index) => (
          <Text key={index} variant="small">
            {detail}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADII.field,
  },
});

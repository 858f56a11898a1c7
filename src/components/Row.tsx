import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {type Accent, SIZES} from '../utils/theme';
import {Icon, type IconName, IconTile} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  accent?: Accent;
  onPress?: () => void;
  /** Stands at the row's end. */
  children?: ReactNode;
}

/** A line of a `RowGroup`, as in Settings. */
export function Row({
  title,
  detail,
  icon,
  accent,
  onPress,
  children,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} accent={accent} />}
      <View className="flex-1">
        <Text variant="row" numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({label, isOn, onChange}: ToggleProps): ReactElement {
  const {colors} = useTheme();
  return (
    // A switch alone is too low for a thumb.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      style={styles.toggleTarget}>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{false: colors.outline, true: colors.primaryFill}}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onFill}
        // React Native for Web has a second thumb colour, for when it is on.
        {...{activeThumbColor: colors.onFill}}
        style={styles.toggle}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  toggleTarget: {justifyContent: 'center', minHeight: SIZES.target},
  toggle: {height: 28},
});

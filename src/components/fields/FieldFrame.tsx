import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {RADII, SIZES} from '../../utils/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** What every field takes. `Bound` supplies it from a form. */
export interface FieldProps<Value> extends FieldLabels {
  value: Value;
  onChange: (value: Value) => void;
}

/** A field's label above it, its outline, and its error or hint beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  hasFocus,
  children,
}: FieldLabels & {hasFocus?: boolean; children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const restingColor = hasFocus ? colors.primary : colors.outline;
  const borderColor = error ? colors.ink.danger : restingColor;
  const boxShadow = hasFocus ? `0 0 0 1px ${borderColor}` : undefined;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted" className="pl-1">
        {label}
      </Text>
      <View
        style={[
          styles.outline,
          {backgroundColor: colors.card, borderColor, boxShadow},
        ]}>
        {children}
      </View>
      {(error ?? hint) ? (
        <Text
          variant="small"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          className="pl-1">
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** The inside of a field whose value is chosen elsewhere. */
export function FieldButton({
  label,
  value,
  placeholder,
  icon,
  onPress,
}: FieldButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${value || placeholder}`}
      onPress={onPress}
      style={styles.button}>
      <Text
        tone={value ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}

/** Fields side by side, for as long as each has room. */
export function FieldRow({children}: {children: ReactNode[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {children.filter(Boolean).map((field, index) => (
        <View key={index} style={styles.share}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.field,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  value: {flex: 1, fontSize: 16},
  share: {flexGrow: 1, flexShrink: 1, flexBasis: 190},
});

import {type ReactElement, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/theme.context';
import {type Palette, RADII, SIZES} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text, type Tone, toneColor} from './Text';
import {Touchable} from './Touchable';

export type ButtonKind =
  | 'filled'
  | 'tinted'
  | 'plain'
  | 'quiet'
  | 'danger'
  | 'dangerFilled'
  | 'onFill';

const looksOf = (
  colors: Palette,
): Record<ButtonKind, {ground?: string; tone: Tone}> => ({
  filled: {ground: colors.primaryFill, tone: 'onFill'},
  tinted: {ground: colors.tint.primary, tone: 'primary'},
  plain: {tone: 'primary'},
  quiet: {tone: 'soft'},
  danger: {ground: colors.tint.danger, tone: 'danger'},
  dangerFilled: {ground: colors.dangerFill, tone: 'onFill'},
  onFill: {tone: 'onFill'},
});

export interface Action {
  label: string;
  icon?: IconName;
  /** While a promise that it returns is open, a `Button` is busy and takes no second tap. */
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: ButtonKind;
  isSmall?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    icon,
    onPress,
    kind = 'filled',
    isSmall,
    grow,
    disabled,
  } = props;
  const {colors} = useTheme();
  const {ground, tone} = looksOf(colors)[kind];
  const [isWaiting, setWaiting] = useState(false);
  const isRunning = useRef(false);
  const isBusy = props.isBusy || isWaiting;

  function press(): void {
    const outcome = isRunning.current ? undefined : onPress();
    if (outcome instanceof Promise) {
      isRunning.current = true;
      setWaiting(true);
      outcome.finally(() => {
        isRunning.current = false;
        setWaiting(false);
      });
    }
  }

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        isSmall && styles.small,
        grow && styles.grow,
        {backgroundColor: ground},
      ]}>
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          size={20}
          color={toneColor(colors, tone)}
        />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="row" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  kind?: ButtonKind;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const {label, icon, onPress, kind = 'quiet', disabled} = props;
  const {ground, tone} = looksOf(useTheme().colors)[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconOnly, {backgroundColor: ground}]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.field,
    paddingHorizontal: 20,
    borderRadius: RADII.card,
  },
  small: {
    minHeight: SIZES.target,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  grow: {flexGrow: 1, flexShrink: 1},
  iconOnly: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: RADII.field,
  },
});

import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useRef,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {useIsFirstFrame} from '../hooks/useIsFirstFrame';
import {RADII, SIZES} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const A_SCREENFUL = 10;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isChosen?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  ref?: Ref<View>;
}

export function Chip({
  label,
  icon,
  isChosen,
  role = 'button',
  onPress,
  ref,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const tone = isChosen ? 'onFill' : 'soft';
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          {backgroundColor: isChosen ? colors.primaryFill : colors.chip},
        ]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="smallBold"
          tone={tone}
          numberOfLines={1}
          className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice out of a row that scrolls sideways. `children` stand before it in the same row. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & {children?: ReactNode}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const group = useRef<View>(null);
  const chosen = useRef<View>(null);
  const isFirstFrame = useIsFirstFrame();

  // The chosen chip is always in view, with a glimpse of the one before it.
  function revealChosen(): void {
    if (group.current) {
      chosen.current?.measureLayout(group.current, x =>
        scroller.current?.scrollTo({x: Math.max(x - SIZES.target, 0)}),
      );
    }
  }
  useEffect(revealChosen, [value, isFirstFrame]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={revealChosen}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {children}
      <View
        ref={group}
        role="radiogroup"
        aria-label={label}
        className="flex-row gap-2">
        {choices
          .slice(0, isFirstFrame ? A_SCREENFUL : undefined)
          .map(choice => (
            <Chip
              key={String(choice.value)}
              ref={choice.value === value ? chosen : undefined}
              role="radio"
              label={choice.label}
              icon={choice.icon}
              isChosen={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  content: {alignItems: 'center', gap: 8, paddingHorizontal: SIZES.pagePadding},
  target: {
    justifyContent: 'center',
    minHeight: SIZES.target,
    borderRadius: RADII.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: SIZES.target,
    maxWidth: 280,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.chip,
  },
});

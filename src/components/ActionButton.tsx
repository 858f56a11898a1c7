import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useTheme} from '../context/theme.context';
import {useBackButton} from '../hooks/useBackButton';
import {RADII} from '../utils/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const STEP = 64;

const fanOut = (stepsAway: number): CSSAnimationProperties => ({
  animationName: {
    from: {transform: [{translateY: stepsAway * STEP}, {scale: 0.6}]},
  },
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
});

interface ActionButtonProps {
  /** Names the button when it has several actions. */
  label?: string;
  actions: readonly [Action, ...Action[]];
}

/** The round button at the foot of a list. With more than one action it fans out. */
export function ActionButton({
  label,
  actions,
}: ActionButtonProps): ReactElement {
  const {colors} = useTheme();
  const [isOpen, setOpen] = useState(false);
  useBackButton(isOpen, setOpen);
  const only = actions.length === 1 ? actions[0] : undefined;
  const paint = {backgroundColor: colors.primaryFill, boxShadow: colors.shadow};
  return (
    <View style={styles.dock}>
      <Touchable
        aria-label={only?.label ?? label}
        aria-expanded={only ? undefined : isOpen}
        onPress={() => (only ? only.onPress() : setOpen(!isOpen))}
        style={[styles.round, paint]}>
        <Icon
          name={isOpen ? 'close' : (only?.icon ?? 'plus')}
          size={28}
          tone="onFill"
        />
      </Touchable>
      {isOpen &&
        actions.map((action, index) => (
          <Animated.View key={action.label} style={fanOut(index + 1)}>
            <Touchable
              onPress={() => {
                setOpen(false);
                action.onPress();
              }}
              style={[styles.blade, paint]}>
              {action.icon && <Icon name={action.icon} tone="onFill" />}
              <Text variant="row" tone="onFill">
                {action.label}
              </Text>
            </Touchable>
          </Animated.View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: 20,
    bottom: 20,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: 30,
  },
  blade: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: STEP - 12,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
  },
});

import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../context/theme.context';
import {Icon} from './Icon';

const REACH = 88;

interface SwipeRowProps {
  /** It should ask first. */
  onDelete: () => void;
  children: ReactNode;
}

/** Swiping left is a shortcut to deleting. The row must have a visible way too. */
export function SwipeRow({onDelete, children}: SwipeRowProps): ReactElement {
  const {colors} = useTheme();
  const offset = useSharedValue(0);
  // The browser build has no worklet compiler, so it needs the dependencies listed.
  const slide = useAnimatedStyle(
    () => ({transform: [{translateX: offset.get()}]}),
    [offset],
  );
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-12)
        .failOffsetY([-10, 10])
        .onUpdate(({translationX}) =>
          offset.set(Math.min(0, Math.max(-REACH, translationX))),
        )
        .onEnd(({translationX}) => translationX <= -REACH && onDelete())
        .onFinalize(() => offset.set(withTiming(0))),
    [offset, onDelete],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="text">
      <Animated.View style={slide}>
        {children}
        <View style={[styles.behind, {backgroundColor: colors.dangerFill}]}>
          <Icon name="trash-can-outline" tone="onFill" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -REACH,
    width: REACH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

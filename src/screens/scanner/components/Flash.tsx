import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useTheme} from '../../../context/theme.context';
import {RADII} from '../../../utils/theme';

const FADE: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0}},
  animationDuration: 700,
  animationTimingFunction: 'ease-in',
};

/** Lights up the edge of its parent once, when it is mounted. */
export function Flash({isHit}: {isHit: boolean}): ReactElement {
  const borderColor = useTheme().colors.mark[isHit ? 'success' : 'danger'];
  return <Animated.View style={[styles.edge, {borderColor}, FADE]} />;
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    inset: -8,
    opacity: 0,
    borderWidth: 8,
    borderRadius: RADII.largeCard + 8,
    pointerEvents: 'none',
  },
});

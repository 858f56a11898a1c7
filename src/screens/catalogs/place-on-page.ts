import type {ViewStyle} from 'react-native';
import type {Box} from '../../../rules/boxes';

type Percent = `${number}%`;

export const percent = (share: number): Percent => `${share * 100}%`;

// In percentages, a hotspot stays on its product at every size and zoom.

export const shapeAt = (
  box: Box,
): Record<'x' | 'y' | 'width' | 'height', Percent> => ({
  x: percent(box.x),
  y: percent(box.y),
  width: percent(box.w),
  height: percent(box.h),
});

export function viewAt(box: Box): ViewStyle {
  const {x, y, ...size} = shapeAt(box);
  return {position: 'absolute', left: x, top: y, ...size};
}

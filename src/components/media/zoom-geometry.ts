import type {Dimensions} from '../../../models/media';
import type {Point} from '../../../rules/boxes';
import {clamp} from '../../../rules/clamp';

export const LARGEST_SCALE = 5;

/** How far content is enlarged, and its middle is from the frame's. */
export interface Viewpoint extends Point {
  scale: number;
}

export const WHOLE: Viewpoint = {scale: 1, x: 0, y: 0};

/** The largest box of these proportions that the frame holds. */
export function fitted(frame: Dimensions, aspectRatio?: number): Dimensions {
  const {width, height} = frame;
  return aspectRatio
    ? {
        width: Math.min(width, height * aspectRatio),
        height: Math.min(height, width / aspectRatio),
      }
    : {width, height};
}

/** What was under the focus, which is measured from the frame's middle, stays under it. */
export function zoomedAt(
  view: Viewpoint,
  factor: number,
  focus: Point,
): Viewpoint {
  const scale = clamp(view.scale * factor, 1, LARGEST_SCALE);
  const growth = scale / view.scale;
  return {
    scale,
    x: focus.x + (view.x - focus.x) * growth,
    y: focus.y + (view.y - focus.y) * growth,
  };
}

/** No edge of the content comes inside the frame, unless it is centred there. */
export function keptInFrame(
  {scale, x, y}: Viewpoint,
  content: Dimensions,
  frame: Dimensions,
): Viewpoint {
  const kept = (offset: number, side: keyof Dimensions): number => {
    const spare = Math.max(content[side] * scale - frame[side], 0) / 2;
    return clamp(offset, -spare, spare);
  };
  return {scale, x: kept(x, 'width'), y: kept(y, 'height')};
}

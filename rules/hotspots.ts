import {
  areaOf,
  bottomOf,
  type Box,
  boxAround,
  holds,
  intersection,
  type Point,
  rightOf,
} from './boxes';
import {clamp} from './clamp';

// Everything here is measured in shares of the page, from 0 to 1.

const WHOLE_PAGE: Box = {x: 0, y: 0, w: 1, h: 1};
const SMALLEST_SIDE = 0.015;

/** Finer than a pixel of any page, and short to store. */
const tidy = (share: number, most: number = 1): number =>
  Math.round(clamp(share, 0, most) * 10_000) / 10_000;

/** Slides a box back onto the page, keeping its size. */
function keepOnPage(box: Box): Box {
  const [w, h] = [tidy(box.w), tidy(box.h)];
  return {x: tidy(box.x, 1 - w), y: tidy(box.y, 1 - h), w, h};
}

export const cropToPage = (box: Box): Box =>
  keepOnPage(intersection(box, WHOLE_PAGE));

/** The box between two opposite corners, dragged in any direction. It is never too small to get hold of again. */
function drawnBetween(from: Point, to: Point): Box {
  const box = cropToPage(boxAround([from, to]));
  return keepOnPage({
    ...box,
    w: Math.max(box.w, SMALLEST_SIDE),
    h: Math.max(box.h, SMALLEST_SIDE),
  });
}

const movedBy = (box: Box, by: Point): Box =>
  keepOnPage({...box, x: box.x + by.x, y: box.y + by.y});

/** Clockwise from the top left, so that opposite corners are two apart. */
export const cornersOf = (box: Box): Point[] => [
  {x: box.x, y: box.y},
  {x: rightOf(box), y: box.y},
  {x: rightOf(box), y: bottomOf(box)},
  {x: box.x, y: bottomOf(box)},
];

/** Drawn in this order, a hotspot that lies within another can still be tapped. */
export const largestFirst = <Spot extends Box>(
  spots: readonly Spot[],
): Spot[] => [...spots].sort((a, b) => areaOf(b) - areaOf(a));

export interface Grip {
  /** Left out when a new hotspot is being drawn. */
  index?: number;
  boxAt: (point: Point) => Box;
}

/**
 * What a drag from `start` takes hold of: a corner of the chosen hotspot
 * within `reach`, else the smallest hotspot there, else the bare page.
 */
export function gripAt(
  spots: readonly Box[],
  chosenIndex: number | undefined,
  start: Point,
  reach: Point,
): Grip {
  const from = (point: Point): Point => ({
    x: point.x - start.x,
    y: point.y - start.y,
  });
  const chosen = spots[chosenIndex ?? -1];
  if (chosen) {
    // The middle of even a small hotspot stays free to move it by.
    const near = holds(chosen, start)
      ? {x: Math.min(reach.x, chosen.w / 3), y: Math.min(reach.y, chosen.h / 3)}
      : reach;
    const corners = cornersOf(chosen);
    const distances = corners
      .map(from)
      .map(({x, y}) => Math.hypot(x / near.x, y / near.y));
    const nearest = distances.indexOf(Math.min(...distances, 1));
    const [corner, opposite] = [corners[nearest], corners[(nearest + 2) % 4]];
    if (corner && opposite) {
      return {
        index: chosenIndex,
        boxAt: point =>
          drawnBetween(opposite, {
            x: corner.x + from(point).x,
            y: corner.y + from(point).y,
          }),
      };
    }
  }
  const held = largestFirst(spots.filter(spot => holds(spot, start))).pop();
  return held
    ? {index: spots.indexOf(held), boxAt: point => movedBy(held, from(point))}
    : {boxAt: point => drawnBetween(start, point)};
}

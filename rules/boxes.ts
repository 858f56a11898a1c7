export interface Point {
  x: number;
  y: number;
}

/** An upright rectangle, measured from the top left. */
export interface Box extends Point {
  w: number;
  h: number;
}

export const rightOf = (box: Box): number => box.x + box.w;
export const bottomOf = (box: Box): number => box.y + box.h;
export const areaOf = (box: Box): number => box.w * box.h;

export const centreOf = ({x, y, w, h}: Box): Point => ({
  x: x + w / 2,
  y: y + h / 2,
});

export const boxFromEdges = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): Box => ({
  x: left,
  y: top,
  w: Math.max(0, right - left),
  h: Math.max(0, bottom - top),
});

export const union = (a: Box, b: Box): Box =>
  boxFromEdges(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(rightOf(a), rightOf(b)),
    Math.max(bottomOf(a), bottomOf(b)),
  );

export const intersection = (a: Box, b: Box): Box =>
  boxFromEdges(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(rightOf(a), rightOf(b)),
    Math.min(bottomOf(a), bottomOf(b)),
  );

export const boxAround = (points: readonly Point[]): Box =>
  points.map(({x, y}) => ({x, y, w: 0, h: 0})).reduce(union);

export const holds = (box: Box, {x, y}: Point): boolean =>
  x >= box.x && x <= rightOf(box) && y >= box.y && y <= bottomOf(box);

/** Below zero when one stands over the other. */
export const gapAcross = (a: Box, b: Box): number =>
  Math.max(a.x - rightOf(b), b.x - rightOf(a));

/** Below zero when they stand side by side. */
export const gapDown = (a: Box, b: Box): number =>
  Math.max(a.y - bottomOf(b), b.y - bottomOf(a));

/** Below zero when they overlap. */
export const gapBetween = (a: Box, b: Box): number =>
  Math.max(gapAcross(a, b), gapDown(a, b));

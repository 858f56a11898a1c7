/** The indexes of the pages that are shown together. */
export type Spread = readonly [number] | readonly [number, number];

/**
 * Opens a catalog as it was bound: the cover alone, then facing pages. A page
 * that is wider than it is tall is a spread already. `shapes` holds each
 * page's width over its height.
 */
export function spreadsOf(
  shapes: readonly number[],
  hasRoomForTwo: boolean,
): Spread[] {
  const canFace = (index: number): boolean =>
    hasRoomForTwo && index > 0 && (shapes[index] ?? Infinity) <= 1;
  const spreads: Spread[] = [];
  for (let index = 0; index < shapes.length;) {
    const spread: Spread =
      canFace(index) && canFace(index + 1) ? [index, index + 1] : [index];
    spreads.push(spread);
    index += spread.length;
  }
  return spreads;
}

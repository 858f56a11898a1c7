import {
  areaOf,
  type Box,
  centreOf,
  gapAcross,
  gapBetween,
  gapDown,
  holds,
  union,
} from '../../rules/boxes';
import type {PageContent} from './pdf/page-content';
import type {Mark} from './printed-codes';

/** How far from its SKU a picture can be, as a share of the page's longer side. */
const REACH = 0.3;
/** Anything that fills more of the page than this is its background. */
const BACKGROUND = 0.8;

/** The places that a picture can have, seen from its SKU: above, below, left and right. */
const SIDES: ((picture: Box, sku: Box) => boolean)[] = [
  (picture, sku) => gapAcross(picture, sku) < 0 && picture.y < sku.y,
  (picture, sku) => gapAcross(picture, sku) < 0 && picture.y > sku.y,
  (picture, sku) => gapDown(picture, sku) < 0 && picture.x < sku.x,
  (picture, sku) => gapDown(picture, sku) < 0 && picture.x > sku.x,
];

interface Pairing {
  mark: Mark;
  picture: Box;
  gap: number;
}

export const isBackground = (box: Box, page: PageContent): boolean =>
  areaOf(box) > BACKGROUND * page.width * page.height;

export const coversAnother = (
  box: Box,
  {productId}: Mark,
  marks: readonly Mark[],
): boolean =>
  marks.some(
    other => other.productId !== productId && holds(box, centreOf(other.box)),
  );

/** Photos, and drawings put together from their overlapping shapes, with no SKU printed on them. */
export function picturesOn(page: PageContent, marks: readonly Mark[]): Box[] {
  const standsAlone = (box: Box): boolean =>
    !isBackground(box, page) &&
    !marks.some(mark => holds(box, centreOf(mark.box)));
  let drawings: Box[] = [];
  for (const shape of page.shapes.filter(standsAlone)) {
    const touches = (drawing: Box): boolean => gapBetween(drawing, shape) < -1;
    drawings = [
      ...drawings.filter(drawing => !touches(drawing)),
      drawings.filter(touches).reduce(union, shape),
    ];
  }
  // A shape that is mostly print is a heading's band or a table's cell.
  const printOn = (box: Box): number =>
    page.letters.reduce(
      (area, letter) =>
        area + (holds(box, centreOf(letter.box)) ? areaOf(letter.box) : 0),
      0,
    );
  return [
    ...page.images.filter(standsAlone),
    ...drawings.filter(box => printOn(box) < areaOf(box) / 50),
  ];
}

/** Nearest first, with each SKU and each picture used once. */
function pairOff(pairings: readonly Pairing[]): Pairing[] {
  const used = new Set<Mark | Box>();
  return pairings.filter(
    ({mark, picture}) =>
      !used.has(mark) && !used.has(picture) && used.add(mark).add(picture),
  );
}

const totalGap = (pairings: readonly Pairing[]): number =>
  pairings.reduce((sum, {gap}) => sum + gap, 0);

/**
 * Gives each caption its picture. In a grid, a caption is often nearer to the
 * next row's picture than to its own, so the side that suits the most
 * captions on the page is settled first, and nearness decides only within it.
 */
export function matchPictures(
  page: PageContent,
  pictures: readonly Box[],
  captions: readonly Mark[],
): Map<Mark, Box> {
  const reach = REACH * Math.max(page.width, page.height);
  let open = captions
    .flatMap(mark =>
      pictures.map(picture => ({
        mark,
        picture,
        gap: gapBetween(picture, mark.box),
      })),
    )
    .filter(
      ({mark, picture, gap}) =>
        gap < reach &&
        SIDES.some(isOn => isOn(picture, mark.box)) &&
        !coversAnother(union(picture, mark.box), mark, captions),
    )
    .sort((a, b) => a.gap - b.gap);
  const matched = new Map<Mark, Box>();
  while (open.length > 0) {
    const [best = []] = SIDES.map(isOn =>
      pairOff(open.filter(({picture, mark}) => isOn(picture, mark.box))),
    ).sort((a, b) => b.length - a.length || totalGap(a) - totalGap(b));
    best.forEach(({mark, picture}) => matched.set(mark, picture));
    open = open.filter(
      ({mark, picture}) =>
        !matched.has(mark) &&
        !best.some(taken => holds(taken.picture, centreOf(picture))),
    );
  }
  return matched;
}

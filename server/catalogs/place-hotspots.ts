import type {Hotspot} from '../../models/catalog';
import {LIMITS} from '../../models/limits';
import {
  areaOf,
  bottomOf,
  type Box,
  boxFromEdges,
  centreOf,
  gapAcross,
  gapBetween,
  gapDown,
  holds,
  rightOf,
  union,
} from '../../rules/boxes';
import {cropToPage} from '../../rules/hotspots';
import type {PageContent} from './pdf/page-content';
import type {Phrase} from './phrases';
import type {Mark} from './printed-codes';
import {
  coversAnother,
  isBackground,
  matchPictures,
  picturesOn,
} from './product-pictures';

// Shares of the page's longer side. A tablet shows that side at about 600 points, so a finger's 44 are 7.5%.
const FINGER = 0.075;
const MARGIN = 0.006;

const lineHeightOf = ({box}: Mark): number => Math.min(box.w, box.h);

/** The SKU with the lines over and under it, such as the name. What is beside it may be the next column's. */
function captionOf(
  mark: Mark,
  lines: readonly Box[],
  marks: readonly Mark[],
): Box {
  const gapAlongText = mark.box.w >= mark.box.h ? gapAcross : gapDown;
  const distance = (line: Box): number => gapBetween(line, mark.box);
  const isNearerToAnother = (line: Box, caption: Box): boolean =>
    marks.some(
      other =>
        other.productId !== mark.productId &&
        gapBetween(line, other.box) < gapBetween(line, caption),
    );
  return [...lines]
    .sort((a, b) => distance(a) - distance(b))
    .reduce(
      (caption, line) =>
        gapAlongText(line, caption) < 0 &&
        gapBetween(line, caption) < 1.2 * lineHeightOf(mark) &&
        !isNearerToAnother(line, caption) &&
        !coversAnother(union(caption, line), mark, marks)
          ? union(caption, line)
          : caption,
      mark.box,
    );
}

/** In a table, everything that is level with the SKU. */
function rowOf(
  caption: Mark,
  lines: readonly Box[],
  marks: readonly Mark[],
): Box {
  const {box} = caption;
  const row = lines
    .filter(line => holds(box, {x: box.x, y: centreOf(line).y}))
    .reduce(union, box);
  return coversAnother(row, caption, marks) ? box : row;
}

/** What belongs to each SKU: its card, or its picture and caption, or the photo that it is printed on, or its row. */
function productBlocks(
  page: PageContent,
  lines: readonly Box[],
  marks: readonly Mark[],
): Mark[] {
  const pictures = picturesOn(page, marks);
  const grounds = [
    ...page.images,
    ...page.shapes.filter(shape => !isBackground(shape, page)),
  ].sort((a, b) => areaOf(a) - areaOf(b));
  const captions = marks.map(mark => ({
    ...mark,
    box: captionOf(mark, lines, marks),
  }));
  const matched = matchPictures(page, pictures, captions);
  return captions.map(caption => {
    const own = grounds.filter(
      ground =>
        holds(ground, centreOf(caption.box)) &&
        !coversAnother(ground, caption, marks),
    );
    const card = own.find(
      ground =>
        !isBackground(ground, page) &&
        (page.images.includes(ground) ||
          pictures.some(picture => holds(ground, centreOf(picture)))),
    );
    const block =
      card ??
      matched.get(caption) ??
      union(own[0] ?? caption.box, rowOf(caption, lines, marks));
    return {...caption, box: union(block, caption.box)};
  });
}

/** Grows a block to a finger's size, but only half-way to its neighbours, so that a tap never opens the wrong product. */
function withRoomToTap(
  box: Box,
  blocks: readonly Mark[],
  pageSide: number,
): Box {
  const [across = 0, down = 0] = [box.w, box.h].map(side =>
    Math.max(MARGIN * pageSide, (FINGER * pageSide - side) / 2),
  );
  let [left, right] = [box.x - across, rightOf(box) + across];
  let [top, bottom] = [box.y - down, bottomOf(box) + down];
  for (const {box: other} of blocks) {
    if (other === box || gapBetween(box, other) > FINGER * pageSide) {
      continue;
    }
    if (gapDown(box, other) < gapAcross(box, other)) {
      if (other.x < box.x) {
        left = Math.max(left, (rightOf(other) + box.x) / 2);
      } else {
        right = Math.min(right, (rightOf(box) + other.x) / 2);
      }
    } else if (other.y < box.y) {
      top = Math.max(top, (bottomOf(other) + box.y) / 2);
    } else {
      bottom = Math.min(bottom, (bottomOf(box) + other.y) / 2);
    }
  }
  return boxFromEdges(left, top, right, bottom);
}

/** A SKU that is printed twice in one place makes one block. */
function withoutRepeats(blocks: readonly Mark[]): Mark[] {
  const kept: Mark[] = [];
  for (const {productId, box} of blocks) {
    const twin = kept.find(
      other => other.productId === productId && gapBetween(other.box, box) < 0,
    );
    if (twin) {
      twin.box = union(twin.box, box);
    } else {
      kept.push({productId, box});
    }
  }
  return kept;
}

export function placeHotspots(
  page: PageContent,
  phrases: readonly Phrase[],
  marks: readonly Mark[],
): Hotspot[] {
  const {width, height} = page;
  const blocks = withoutRepeats(
    productBlocks(
      page,
      phrases.map(({box}) => box),
      marks.slice(0, LIMITS.hotspotsPerPage),
    ),
  );
  return blocks.map(({productId, box}) => {
    const {x, y, w, h} = withRoomToTap(box, blocks, Math.max(width, height));
    return {
      ...cropToPage({x: x / width, y: y / height, w: w / width, h: h / height}),
      productId,
    };
  });
}

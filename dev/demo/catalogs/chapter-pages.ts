import {bottomOf, type Box, centreOf, rightOf} from '../../../rules/boxes';
import {demoSku} from '../demo-products';
import {DEMO_RANGE, type DemoItem, type DemoLine} from '../range';
import {Artboard} from './artboard';
import {type Chapter, INK} from './chapters';
import type {TextStyle} from './lettering';

interface Entry {
  sku: string;
  item: DemoItem;
  tint: string;
}

export const smallCaps = (color: string, anchor: number = 0): TextStyle => ({
  size: 13,
  weight: 'bold',
  tracking: 0.18,
  color,
  anchor,
});

const facts = ({sku, item: [, , casePack]}: Entry): string =>
  `${sku}  ·  ${casePack > 1 ? `Case of ${casePack}` : 'Sold singly'}`;

function drawPicture(page: Artboard, {item, tint}: Entry, box: Box): void {
  const size = Math.min(box.w, box.h) * 0.72;
  const {x, y} = centreOf(box);
  page.panel(box, tint, 6);
  page.stand(item[3], x, y + size * 0.45, size);
}

function drawTile(
  page: Artboard,
  chapter: Chapter,
  entry: Entry,
  box: Box,
): void {
  const [name, price, , , description] = entry.item;
  const {x, w} = box;
  const y = bottomOf(box) - 76;
  drawPicture(page, entry, {...box, h: box.h - 106});
  page.text(name, x, y, {size: 19, weight: 'bold', color: INK.text});
  page.text(`$${price}`, rightOf(box), y, {
    size: 19,
    weight: 'black',
    color: chapter.deep,
    anchor: 1,
  });
  page.text(facts(entry), x, y + 23, {
    size: 13.5,
    weight: 'bold',
    color: chapter.deep,
  });
  page.paragraph(description, {x, y: y + 48, w}, {size: 14.5, color: INK.soft});
  page.hotspot(entry.sku, box);
}

function drawFeature(
  page: Artboard,
  chapter: Chapter,
  entry: Entry,
  box: Box,
): void {
  const [name, price, , , description] = entry.item;
  const column = {x: box.x + 470, w: box.w - 500};
  page.panel(box, chapter.deep, 6);
  drawPicture(page, entry, {...box, w: 436});
  const y = page.paragraph(
    name,
    {...column, y: box.y + 96},
    {size: 34, weight: 'black', color: INK.paper, tracking: -0.02},
    1.12,
  );
  page.paragraph(
    description,
    {...column, y: y + 40},
    {size: 16, color: entry.tint},
  );
  page.text(`$${price}`, column.x, bottomOf(box) - 64, {
    size: 34,
    weight: 'black',
    color: INK.paper,
  });
  page.text(facts(entry), column.x, bottomOf(box) - 36, {
    size: 13.5,
    weight: 'bold',
    color: entry.tint,
  });
  page.hotspot(entry.sku, box);
}

function opener(
  line: DemoLine,
  chapter: Chapter,
  hero: Entry,
  number: number,
): Artboard {
  const [name, price, , picture] = hero.item;
  const page = new Artboard(chapter.deep);
  const arch = {x: 155, y: 350, w: 540, h: 680};
  page.text(`COLLECTION 0${number}`, 425, 100, smallCaps(hero.tint, 0.5));
  page.text(line.name, 425, 196, {
    size: 84,
    weight: 'black',
    color: INK.paper,
    tracking: -0.035,
    anchor: 0.5,
  });
  page.paragraph(
    chapter.introduction,
    {x: 425, y: 252, w: 480},
    {size: 20, color: hero.tint, anchor: 0.5},
  );
  page.arch(arch, hero.tint);
  page.stand(picture, 425, 850, 400);
  page.text(name, 425, 946, {
    size: 30,
    weight: 'black',
    color: INK.text,
    tracking: -0.02,
    anchor: 0.5,
  });
  page.text(`${facts(hero)}  ·  $${price}`, 425, 982, {
    size: 17,
    weight: 'bold',
    color: chapter.deep,
    anchor: 0.5,
  });
  page.hotspot(hero.sku, arch);
  return page;
}

const quarter = (place: number): Box => ({
  x: place % 2 ? 441 : 56,
  y: place < 2 ? 112 : 578,
  w: 353,
  h: 436,
});

/** Four tiles, or with three products a feature over two tiles. */
function productPage(
  line: DemoLine,
  chapter: Chapter,
  entries: Entry[],
  folio: number,
): Artboard {
  const page = new Artboard(INK.paper);
  page.text(line.name.toUpperCase(), 56, 66, smallCaps(chapter.deep));
  page.text('WHOLESALE, EACH', 794, 66, smallCaps(INK.soft, 1));
  page.panel({x: 56, y: 80, w: 738, h: 1.5}, chapter.deep);
  page.text(
    `HEARTH & HARBOR  ·  ${folio}`,
    425,
    1062,
    smallCaps(INK.soft, 0.5),
  );
  const spare = 4 - entries.length;
  entries.forEach((entry, place) =>
    place < spare
      ? drawFeature(page, chapter, entry, {...quarter(0), w: 738})
      : drawTile(page, chapter, entry, quarter(place + spare)),
  );
  return page;
}

/** For each line, two spreads: an opener with its first product, then the other eleven. */
export function chapterPages(chapters: readonly Chapter[]): Artboard[] {
  return chapters.flatMap((chapter, index) =>
    DEMO_RANGE.filter(({code}) => code === chapter.lineCode).flatMap(line => {
      const entries = line.items.map((item, at) => ({
        item,
        sku: demoSku(line.code, at),
        tint: chapter.tints[at % 4 < 2 ? 0 : 1],
      }));
      return [
        ...entries
          .slice(0, 1)
          .map(hero => opener(line, chapter, hero, index + 1)),
        ...[entries.slice(1, 5), entries.slice(5, 9), entries.slice(9)].map(
          (group, at) => productPage(line, chapter, group, 4 * index + at + 3),
        ),
      ];
    }),
  );
}

import {DEMO_RANGE} from '../range';
import {Artboard} from './artboard';
import {smallCaps} from './chapter-pages';
import {type Chapter, INK} from './chapters';

export function homeCover(): Artboard {
  const page = new Artboard('#F1E4D0');
  const deep = '#1F4A4D';
  const title = {
    size: 118,
    weight: 'black',
    color: deep,
    tracking: -0.045,
    anchor: 0.5,
  } as const;
  page.text('HEARTH & HARBOR', 425, 88, {...smallCaps(deep, 0.5), size: 20});
  page.text('The Home', 425, 226, title);
  page.text('Collection', 425, 336, title);
  page.arch({x: 60, y: 570, w: 280, h: 340}, '#D9B98C');
  page.arch({x: 510, y: 520, w: 280, h: 390}, '#A9BBA0');
  page.arch({x: 215, y: 400, w: 420, h: 510}, deep);
  page.panel({x: 0, y: 880, w: 850, h: 130}, '#E2CDAE');
  page.panel({x: 0, y: 1010, w: 850, h: 90}, '#8E4128');
  page.stand('amphora', 425, 915, 430);
  page.stand('potted-plant', 672, 935, 300);
  page.stand('teapot', 190, 950, 250);
  page.stand('candle', 535, 978, 160);
  page.text('TABLE  ·  HOME  ·  GARDEN', 425, 1062, {
    ...smallCaps(INK.paper, 0.5),
    size: 18,
  });
  return page;
}

export function giftCover(): Artboard {
  const page = new Artboard('#23418C');
  const squares = [
    ['kite', '#FFE7A3'],
    ['teddy-bear', '#F7A8A0'],
    ['rocket', '#D5E8FA'],
    ['wrapped-gift', '#9AD5C0'],
    ['sailboat', INK.paper],
    ['nesting-dolls', '#FFC94D'],
  ] as const;
  page.text('HEARTH & HARBOR', 60, 88, {...smallCaps(INK.paper), size: 20});
  page.text('Gifts', 52, 276, {
    size: 190,
    weight: 'black',
    color: INK.paper,
    tracking: -0.045,
  });
  page.text('& Play', 52, 448, {
    size: 190,
    weight: 'black',
    color: '#FFC94D',
    tracking: -0.045,
  });
  page.text('TOYS  ·  PAPER', 790, 88, {...smallCaps('#FFC94D', 1), size: 20});
  squares.forEach(([picture, color], place) => {
    const [x, y] = [(place % 3) * 283.5, place < 3 ? 533 : 816.5];
    page.panel({x, y, w: 283.5, h: 283.5}, color);
    page.stand(picture, x + 142, y + 232, 204);
  });
  return page;
}

export function backCover(chapters: readonly Chapter[]): Artboard {
  const page = new Artboard(chapters[0]?.deep ?? INK.text);
  const color = INK.paper;
  const lines = DEMO_RANGE.filter(({code}) =>
    chapters.some(({lineCode}) => lineCode === code),
  );
  page.text('ORDER MINIMUMS', 110, 300, smallCaps(color));
  page.text('Let’s fill your shelves.', 106, 380, {
    size: 62,
    weight: 'black',
    color,
    tracking: -0.035,
  });
  lines.forEach(({name, minOrderAmount, minOrderQty}, row) => {
    const y = 490 + row * 70;
    const minimum =
      (minOrderAmount && `$${minOrderAmount}`) ??
      (minOrderQty ? `${minOrderQty} pieces` : 'No minimum');
    page.text(name, 110, y, {size: 24, weight: 'bold', color});
    page.text(minimum, 740, y, {size: 24, color, anchor: 1});
    page.panel({x: 110, y: y + 25, w: 630, h: 1}, `${color}55`);
  });
  page.text('HEARTH & HARBOR', 110, 980, {...smallCaps(color), size: 20});
  page.text('240 Foundry Street, Milwaukee, Wisconsin', 110, 1012, {
    size: 17,
    color,
  });
  return page;
}

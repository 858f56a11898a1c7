import {
  clip,
  degrees,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
} from '@cantoo/pdf-lib';
import {aLine, aProduct, put} from '../../dev/testing/builders';
import {makePdf, photoInGrid, productGrid} from '../../dev/testing/catalog-pdf';
import {postMedia} from '../../dev/testing/media';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {gapBetween, holds} from '../../rules/boxes';

const GRID = ['KT-101', 'KT-102', 'KT-103', 'KT-104', 'KT-105', 'KT-106'];
const line = aLine();
const products = [
  ...GRID,
  '4058NB',
  '4058NB/09',
  'KT-101 XL',
  'B(2)',
  '12',
  '2027',
  '1450',
  '53202',
].map(sku => aProduct(line, {sku}));
let server;

beforeAll(async () => {
  server = await startPostgresServer();
  await server.manager.store([
    put('productLines', line),
    ...products.map(it => put('products', it)),
  ]);
});
afterAll(() => server.close());

/** Each page's hotspots, with their SKUs. */
async function hotspotsOf(...pages) {
  const pdf = await makePdf(...pages);
  const {body: media} = await postMedia(server.manager, await pdf.save());
  const {body} = await server.manager.call('POST', '/catalogs/pdf-pages', {
    mediaId: media.id,
  });
  return body.pages.map(page =>
    page.hotspots.map(spot => ({
      ...spot,
      sku: products.find(({id}) => id === spot.productId).sku,
    })),
  );
}

const skusOf = spots => spots.map(spot => spot.sku).sort();
const skusAt = (spots, point) =>
  skusOf(spots.filter(spot => holds(spot, point)));
const printing =
  (...lines) =>
  page =>
    lines.forEach((text, row) =>
      page.drawText(text, {x: 50, y: 740 - row * 50}),
    );
const table =
  (...rows) =>
  page =>
    rows.forEach((cells, row) =>
      cells.forEach((text, column) =>
        page.drawText(text, {x: 50 + column * 180, y: 700 - row * 16}),
      ),
    );

test('a SKU is found as a whole token, in any letter case and among any punctuation', async () => {
  const pages = await hotspotsOf(
    printing(
      'Teapot (kt-101), new',
      'SKU:KT–102.',
      'KT-103.......$4.00',
      'Lid B(2)',
    ),
    printing('KT-1010', 'XKT-101', 'KT-101-B', 'KT-101.5', '4058NB/10'),
    printing('4058NB/09', 'KT-101 XL', 'KT-104/KT-105'),
  );
  expect(pages.map(skusOf)).toEqual([
    ['B(2)', 'KT-101', 'KT-102', 'KT-103'],
    [],
    ['4058NB/09', 'KT-101 XL', 'KT-104', 'KT-105'],
  ]);
});

test('a SKU is found when it is set in several runs, spaced out, broken over two lines or turned', async () => {
  const pages = await hotspotsOf(
    page => {
      page.drawText('KT-', {x: 50, y: 700});
      page.drawText('101', {x: 68, y: 700, size: 12});
    },
    page =>
      [50, 60.3, 70, 76.7, 85.8, 94.9].forEach((x, at) =>
        page.drawText('KT-102'[at], {x, y: 700}),
      ),
    page =>
      page.drawText('Ask for the teapot, KT-\n103, by name', {x: 50, y: 700}),
    page => {
      page.drawText('KT-', {x: 50, y: 300, rotate: degrees(90)});
      page.drawText('104', {x: 50, y: 318, rotate: degrees(90)});
    },
    table(['KT-', '105']),
  );
  expect(pages.map(skusOf)).toEqual([
    ['KT-101'],
    ['KT-102'],
    ['KT-103'],
    ['KT-104'],
    [],
  ]);
});

test('a numeric SKU is not taken for a page number, price, count, year or postal code', async () => {
  const pages = await hotspotsOf(
    printing(
      '12',
      'Page 12',
      '$12',
      '12.00',
      '12,50 €',
      'Case of 12',
      '12% off',
      'Spring 2027',
      '$ 1450',
      '1450 mm',
      'Milwaukee, WI 53202',
    ),
    printing('Item 12', 'No.2027', '1450 Harbor Teapot', '53202 $4.00'),
    table(
      ['SKU', 'Case', 'Price'],
      ['KT-101', '12', '1450'],
      ['2027', '6', '12'],
    ),
  );
  expect(pages.map(skusOf)).toEqual([
    [],
    ['12', '1450', '2027', '53202'],
    ['2027', 'KT-101'],
  ]);
});

test('each hotspot covers its own photo, however the page is rotated, cropped or nested', async () => {
  const grid = productGrid(...GRID);
  const rotated = angle => (page, photo) => {
    grid(page, photo);
    page.setRotation(degrees(angle));
  };
  const cases = [
    [grid, point => point],
    [rotated(90), ({x, y}) => ({x: 1 - y, y: x})],
    [rotated(180), ({x, y}) => ({x: 1 - x, y: 1 - y})],
    [rotated(270), ({x, y}) => ({x: y, y: 1 - x})],
    [
      (page, photo) => {
        grid(page, photo);
        page.drawText('4058NB', {x: 50, y: 785});
        page.setCropBox(30, 0, 540, 760);
      },
      ({x, y}) => ({x: (x - 0.05) / 0.9, y: (y - 0.05) / 0.95}),
    ],
    [
      async page => {
        const [placed] = await page.doc.embedPdf(
          await (await makePdf(grid)).save(),
        );
        page.drawPage(placed, {x: 300, y: 0, width: 300, height: 400});
      },
      ({x, y}) => ({x: 0.5 + x / 2, y: 0.5 + y / 2}),
    ],
  ];
  const pages = await hotspotsOf(...cases.map(([draw]) => draw));
  expect(
    cases.map(([, shown], page) =>
      GRID.map((_, place) =>
        skusAt(pages[page], shown(photoInGrid(place))).join(),
      ),
    ),
  ).toEqual(cases.map(() => GRID));
});

test('a hotspot takes a photo on either side, only what a clip leaves of it, or a whole card', async () => {
  const [beside, clipped, card] = await hotspotsOf(
    (page, photo) => {
      page.drawImage(photo, {x: 40, y: 440, width: 260, height: 300});
      page.drawText('KT-101', {x: 330, y: 600});
      page.drawImage(photo, {x: 300, y: 100, width: 260, height: 300});
      page.drawText('KT-102', {x: 200, y: 250});
    },
    (page, photo) => {
      page.pushOperators(
        pushGraphicsState(),
        rectangle(60, 400, 240, 240),
        clip(),
        endPath(),
      );
      page.drawImage(photo, {x: 0, y: 200, width: 600, height: 600});
      page.pushOperators(popGraphicsState());
      page.drawText('KT-103', {x: 60, y: 380});
    },
    (page, photo) => {
      page.drawRectangle({
        x: 60,
        y: 400,
        width: 480,
        height: 240,
        color: rgb(0.9, 0.9, 0.9),
      });
      page.drawImage(photo, {x: 80, y: 500, width: 100, height: 100});
      page.drawText('KT-104', {x: 480, y: 410});
    },
  );
  expect(skusAt(beside, {x: 0.1, y: 0.1})).toEqual(['KT-101']);
  expect(skusAt(beside, {x: 0.9, y: 0.85})).toEqual(['KT-102']);
  expect(clipped).toMatchObject([
    {
      x: expect.closeTo(0.1, 1),
      y: expect.closeTo(0.2, 1),
      w: expect.closeTo(0.4, 1),
    },
  ]);
  expect(card).toMatchObject([
    {w: expect.closeTo(0.8, 1), h: expect.closeTo(0.3, 1)},
  ]);
});

test('a lone SKU is big enough for a finger, and the rows of a price list never overlap', async () => {
  const [[lone], rows] = await hotspotsOf(
    printing('KT-101'),
    table(...GRID.map(sku => [sku, 'A fine thing', '$4.00'])),
  );
  const pointsOnATablet = {across: 450, down: 600};
  expect(lone.w * pointsOnATablet.across).toBeGreaterThanOrEqual(44);
  expect(lone.h * pointsOnATablet.down).toBeGreaterThanOrEqual(44);

  expect(
    GRID.map((_, row) =>
      skusAt(rows, {x: 0.7, y: (96 + row * 16) / 800}).join(),
    ),
  ).toEqual(GRID);
  rows
    .slice(1)
    .forEach((row, at) => expect(gapBetween(row, rows[at])).toBeCloseTo(0, 3));
});

test('a hotspot keeps to its column when a neighbour’s price stands beside its SKU', async () => {
  const [spots] = await hotspotsOf((page, photo) => {
    productGrid('Not sold', 'KT-102')(page, photo);
    page.drawText('now at only $12.00', {x: 215, y: 526});
  });
  expect(spots).toMatchObject([{sku: 'KT-102', x: expect.closeTo(0.53, 1)}]);
});

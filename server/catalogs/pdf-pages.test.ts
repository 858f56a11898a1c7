import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {aCatalog, put} from '../../dev/testing/builders';
import {makePdf, photoInGrid, productGrid} from '../../dev/testing/catalog-pdf';
import {addPicture, postMedia} from '../../dev/testing/media';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {LIMITS} from '../../models/limits';
import {mediaIdOf} from '../../rules/media';

let server;
let company;

beforeAll(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
});
afterAll(() => server.close());

const upload = async bytes => (await postMedia(server.manager, bytes)).body.id;
const read = (mediaId, from = 0, client = server.manager) =>
  client.call('POST', '/catalogs/pdf-pages', {mediaId, from});
const blank = () => {};

test('a PDF becomes pages a few at a time, in order, and is then deleted', async () => {
  const skus = Array.from({length: 12}, (_, page) =>
    page % 5 ? 'TEA-1' : 'MUG-6',
  );
  const mediaId = await upload(
    await (await makePdf(...skus.map(sku => productGrid(sku)))).save(),
  );
  const pages = [];
  while (pages.length < skus.length) {
    const {body} = await read(mediaId, pages.length);
    expect(body.pageCount).toBe(12);
    expect(body.pages.length).toBeLessThan(12);
    pages.push(...body.pages);
  }

  expect(pages.map(page => page.hotspots[0].productId)).toEqual(
    skus.map(sku => (sku === 'TEA-1' ? company.teapot : company.mug).id),
  );
  expect(
    await server.manager.push(put('catalogs', aCatalog({pages}))),
  ).toMatchObject([{status: 'accepted'}]);
  expect((await read(mediaId)).status).toBe(404);
});

test('a page is drawn in its colours, and no larger however large its paper', async () => {
  const pdf = await makePdf(productGrid('TEA-1'), page =>
    page.setSize(14_000, 7000),
  );
  const {pages} = (await read(await upload(await pdf.save()))).body;
  expect(pages).toMatchObject([
    {width: 1800, height: 2400},
    {width: 2400, height: 1200},
  ]);

  const reply = await fetch(server.url + pages[0].imageUrl, {
    headers: {authorization: `Bearer ${company.rep.token}`},
  });
  const {x, y} = photoInGrid(0);
  const pixel = await sharp(Buffer.from(await reply.arrayBuffer()))
    .extract({
      left: Math.round(x * 1800),
      top: Math.round(y * 2400),
      width: 1,
      height: 1,
    })
    .raw()
    .toBuffer();
  const tomato = [255, 99, 71];
  expect([...pixel]).toEqual(tomato.map(level => expect.closeTo(level, -1)));
});

test.each([
  [
    'needs a password',
    async () => {
      const pdf = await makePdf(blank);
      pdf.encrypt({userPassword: 'open', ownerPassword: 'sesame'});
      return pdf.save();
    },
  ],
  [
    'is damaged',
    async () => Buffer.from('%PDF-1.7\nnothing of the kind\n%%EOF\n'),
  ],
  [
    'has 501 pages',
    async () =>
      (await makePdf(...Array(LIMITS.catalogPages + 1).fill(blank))).save(),
  ],
])(
  'a PDF that %s is refused in those words, and not kept',
  async (words, make) => {
    const mediaId = await upload(await make());
    const {status, body} = await read(mediaId);
    expect([status, body.error.message]).toEqual([
      422,
      expect.stringContaining(`This PDF ${words}`),
    ]);
    expect((await read(mediaId)).status).toBe(404);
  },
);

test('a page that cannot be read is named, after the pages before it were given', async () => {
  const pdf = await makePdf(blank, blank, blank);
  pdf.context.delete(pdf.getPage(2).ref);
  const mediaId = await upload(await pdf.save());
  expect((await read(mediaId)).body.pages).toHaveLength(2);
  expect((await read(mediaId, 2)).body.error.message).toMatch(
    /^Page 3 is damaged/,
  );
});

test('only a manager can read a PDF, and nothing but a PDF', async () => {
  const picture = mediaIdOf(await addPicture(server.manager));
  const answers = [
    await read(picture, 0, company.rep),
    await read(picture),
    await read(randomUUID()),
    await read(picture, -1),
  ];
  expect(answers.map(({status}) => status)).toEqual([403, 404, 404, 400]);
});

import {v4 as uuid} from 'uuid';
import {call} from '../../dev/testing/api-client';
import {
  aCompany,
  aCustomer,
  aProduct,
  aPromotion,
  aTier,
  put,
} from '../../dev/testing/builders';
import {addPicture, plainImage} from '../../dev/testing/media';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aCatalogOf, addLink} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';

const LATER = '2999-01-01T00:00:00Z';

let server, log, manager, rep, line, teapot, mug, customer, contact, catalog;

beforeEach(async () => {
  log = '';
  const stream = {write: text => (log += text)};
  server = await startPostgresServer({}, {level: 'info', stream});
  ({manager} = server);
  ({rep, line, teapot, mug, customer, contact} =
    await addSmallCompany(manager));
  catalog = aCatalogOf([teapot], await picture());
  await manager.store([put('catalogs', catalog)]);
});
afterEach(() => server.close());

const picture = async () => addPicture(manager, await plainImage('red', 8, 8));
const shareCatalog = fields =>
  addLink(rep, contact, {catalogId: catalog.id, ...fields});
const get = ({token}, path = '') => call(server, 'GET', `/b/${token}${path}`);

/** How the page, its data, its picture and its submit answer. */
async function statuses(link) {
  const body = {id: uuid(), lines: [{productId: teapot.id, qty: 1}]};
  const answers = await Promise.all([
    get(link),
    get(link, '/offer'),
    get(link, catalog.pages[0].imageUrl),
    call(server, 'POST', `/b/${link.token}/submit`, {body}),
  ]);
  return answers.map(answer => answer.status);
}

test('a link works to the end of day 30, and on day 31 all of it has expired', async () => {
  const link = await shareCatalog();
  server.clock.advanceDays(29.99);
  expect(await statuses(link)).toEqual([200, 200, 200, 201]);
  server.clock.advanceDays(0.02);
  expect(await statuses(link)).toEqual([410, 410, 410, 410]);
  const {body} = await get(link);
  expect(body).toContain('<h1>This catalog link has expired</h1>');
  expect(body).not.toMatch(/Corner Gifts|Spring|Teapot/);
});

test('revoking a link closes it, and so does making its customer inactive', async () => {
  const [revoked, other] = [await shareCatalog(), await shareCatalog()];
  await rep.store([put('shares', {...revoked, revokedAt: revoked.sentAt})]);
  expect(await statuses(revoked)).toEqual([410, 410, 410, 410]);
  expect(await statuses(other)).toEqual([200, 200, 200, 201]);
  await rep.store([
    put('customers', {...customer, active: false, updatedAt: LATER}),
  ]);
  expect(await statuses(other)).toEqual([410, 410, 410, 410]);
});

test('a token opens no other route, and stays out of logs and Referer headers', async () => {
  const link = await shareCatalog();
  await statuses(link);
  expect((await get(link)).headers.get('referrer-policy')).toBe('no-referrer');
  expect((await get(link, '/other')).status).toBe(404);
  expect(
    (await call(server, 'GET', '/sync/pull', {token: link.token})).status,
  ).toBe(401);
  for (const token of [link.token.slice(1), link.id, '%00']) {
    expect(await statuses({token})).toEqual([404, 404, 404, 404]);
  }
  expect(log).toContain('/b/:token/submit');
  expect(log).not.toContain(link.token.slice(1));
});

test('the page holds only the shared products, at this customer’s prices', async () => {
  const rival = aCustomer({name: 'Rival Shop'});
  const both = [customer.id, rival.id];
  await manager.store([
    put('customers', rival),
    put('products', {...teapot, stockQty: 7654321, updatedAt: LATER}),
    put('priceTiers', aTier(teapot, 12, '9.00')),
    put('priceTiers', aTier(teapot, 24, '8.00', customer)),
    put('priceTiers', aTier(teapot, 5, '1.23', rival)),
    put('promotions', aPromotion([teapot, mug], '10', {customerIds: both})),
    put('promotions', aPromotion([teapot], '45.5', {customerIds: [rival.id]})),
  ]);
  const link = await shareCatalog();
  expect((await get(link, '/offer')).body.products).toMatchObject([
    {
      id: teapot.id,
      percentOff: '10',
      breaks: [
        {fromQty: 1, unitPrice: '10.00'},
        {fromQty: 12, unitPrice: '9.00'},
        {fromQty: 24, unitPrice: '8.00'},
      ],
    },
  ]);
  const {body} = await get(link);
  expect(body).toContain('TEA-1');
  for (const secret of [rival.id, mug.id, '7654321', '1.23', '45.5']) {
    expect(body).not.toContain(secret);
  }
});

test('it serves only the logo and the shared media, for as long as they are offered', async () => {
  const [logoUrl, shown, hidden] = [
    await picture(),
    await picture(),
    await picture(),
  ];
  const pictured = {...teapot, imageUrls: [shown], updatedAt: LATER};
  await manager.store([
    put('company', aCompany({logoUrl})),
    put('products', pictured),
    put('products', {...mug, imageUrls: [hidden], updatedAt: LATER}),
  ]);
  const link = await shareCatalog();
  const status = async url => (await get(link, url)).status;
  expect(await status(logoUrl)).toBe(200);
  expect(await status(`${shown}?size=thumb`)).toBe(200);
  expect(await status(hidden)).toBe(404);
  expect(await status('/media/%00')).toBe(404);

  await manager.store([put('products', {...pictured, active: false})]);
  expect(await status(shown)).toBe(404);
  expect((await get(link, '/offer')).body).toMatchObject({
    products: [],
    pages: [{hotspots: []}],
  });
  await manager.store([
    put('catalogs', {...catalog, active: false, updatedAt: LATER}),
  ]);
  expect(await status(catalog.pages[0].imageUrl)).toBe(404);
});

test('a promotion-only link shows its products, and at their usual prices once it has ended', async () => {
  const image = await picture();
  const vase = aProduct(line, {name: 'Vase', imageUrls: [image]});
  const endsAt = server.clock.now().toISOString().slice(0, 10);
  server.clock.set(`${endsAt}T12:00:00Z`);
  const promotion = aPromotion([vase], '25', {endsAt});
  await manager.store([put('products', vase), put('promotions', promotion)]);
  const link = await addLink(rep, contact, {promotionId: promotion.id});
  const totalOfFour = async () => {
    const body = {id: uuid(), lines: [{productId: vase.id, qty: 4}]};
    return (await call(server, 'POST', `/b/${link.token}/submit`, {body})).body
      .total;
  };
  expect((await get(link, '/offer')).body).toMatchObject({
    title: 'Show special',
    pages: [],
    products: [{name: 'Vase', percentOff: '25'}],
  });
  expect((await get(link, image)).status).toBe(200);
  expect(await totalOfFour()).toBe('30.00');
  server.clock.advanceDays(1);
  expect((await get(link, '/offer')).body.hasPromotionEnded).toBe(true);
  expect(await totalOfFour()).toBe('40.00');
});

test('markup in a name or a message stays text', async () => {
  const text = '</title></script><!--<img src=x> "Zoë" $& \u2028\nSecond line';
  await manager.store([
    put('catalogs', {...catalog, title: text, updatedAt: LATER}),
  ]);
  const {body} = await get(await shareCatalog({message: text}));
  expect(body).not.toMatch(/<img|<!--/);
  const json = /application\/json">(.*?)<\/script>/s.exec(body)[1];
  expect(JSON.parse(json)).toMatchObject({title: text, message: text});
});

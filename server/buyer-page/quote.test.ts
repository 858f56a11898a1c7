import fc from 'fast-check';
import {v4 as uuid} from 'uuid';
import {call} from '../../dev/testing/api-client';
import {
  aContact,
  aCustomer,
  anOrder,
  aProduct,
  aPromotion,
  aTier,
  put,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aCatalogOf, addLink} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';
import {priceBasket} from '../../rules/offer-prices';

const LATER = '2999-01-01T00:00:00Z';

let server, manager, company, rep, teapot, mug, vase, secret, catalogId, link;

beforeAll(async () => {
  server = await startPostgresServer();
  ({manager} = server);
  company = await addSmallCompany(manager);
  ({rep, teapot, mug} = company);
  const {line, customer} = company;
  vase = aProduct(line, {name: 'Vase'});
  secret = aProduct(line, {name: 'Next season’s jug'});
  const catalog = aCatalogOf([teapot, mug, vase]);
  catalogId = catalog.id;
  await manager.store([
    put('productLines', {...line, minOrderAmount: '200.00', updatedAt: LATER}),
    put('products', vase),
    put('products', secret),
    put('catalogs', catalog),
    put('priceTiers', aTier(teapot, 12, '9.00')),
    put('priceTiers', aTier(mug, 20, '3.3333', customer)),
    put('priceTiers', aTier(mug, 40, '2.00')),
    put('promotions', aPromotion([mug], '12.5', {customerIds: [customer.id]})),
  ]);
});
beforeEach(async () => {
  link = await addLink(rep, company.contact, {catalogId});
});
afterAll(() => server.close());

const request = (...rows) => ({
  id: uuid(),
  lines: rows.map(([{id}, qty]) => ({productId: id, qty})),
});
const submit = (body, {token} = link) =>
  call(server, 'POST', `/b/${token}/submit`, {body});
const quotesOf = async ({id}, client = rep) =>
  (await client.pull()).changes.orders.filter(order => order.shareId === id);

test('a request under the minimum becomes the rep’s numbered quote, priced by the server', async () => {
  const body = {
    ...request([teapot, 6], [mug, 7], [teapot, 6]),
    notes: 'By May',
  };
  Object.assign(body.lines[0], {unitPrice: '0.01', lineTotal: '0.06'});
  const answer = await submit(body);
  expect(answer).toMatchObject({status: 201, body: {total: '150.00'}});
  expect(await quotesOf(link)).toMatchObject([
    {
      id: body.id,
      number: expect.stringMatching(/^Q-\d+$/),
      type: 'quote',
      status: 'submitted',
      source: 'buyerCatalog',
      repId: rep.user.id,
      notes: 'By May',
      customerName: 'Corner Gifts',
      shipAddress: {line1: '3 Dock Road'},
      terms: {label: 'Net 30'},
      lines: [
        {sku: 'TEA-1', qty: 12, unitPrice: '9.00', lineTotal: '108.00'},
        {sku: 'MUG-6', qty: 12, percentOff: '12.5', lineTotal: '42.00'},
      ],
    },
  ]);
});

test('the page’s total is the server’s, whatever the quantities', async () => {
  const {body: offer} = await call(server, 'GET', `/b/${link.token}/offer`);
  const quantity = fc.integer({min: 1, max: 50});
  await fc.assert(
    fc.asyncProperty(fc.tuple(quantity, quantity, quantity), async counts => {
      const rows = offer.products.map((product, at) => ({
        product,
        qty: counts[at],
      }));
      const {body} = await submit(request(...rows.map(Object.values)));
      expect(body.total).toBe(priceBasket(offer, rows).total);
    }),
    {seed: 6, numRuns: 25},
  );
});

test('tapping many times at once makes one quote', async () => {
  const body = request([teapot, 1]);
  const answers = await Promise.all(
    Array.from({length: 12}, () => submit(body)),
  );
  const quotes = await quotesOf(link);
  expect(quotes).toHaveLength(1);
  for (const answer of answers) {
    expect(answer).toMatchObject({
      status: 201,
      body: {number: quotes[0].number},
    });
  }
});

test('the id of another order changes nothing and tells nothing of it', async () => {
  const order = anOrder(company.customer, [[vase, 30]]);
  const draft = anOrder(company.customer, [[vase, 1]], {status: 'draft'});
  await rep.store([put('orders', order), put('orders', draft)]);
  const otherLinks = request([vase, 2]);
  await submit(otherLinks, await addLink(rep, company.contact, {catalogId}));
  const {next} = await manager.pull();
  for (const {id} of [order, draft, otherLinks]) {
    const {status, body} = await submit({...request([teapot, 1]), id});
    expect([status, body]).toEqual([
      409,
      {error: {code: 'idTaken', message: 'Send this request with a new id.'}},
    ]);
  }
  expect((await manager.pull(next)).changes.orders).toEqual([]);
});

test('a product outside the link is refused as one that does not exist, and an inactive one by name', async () => {
  const [outside, unknown] = [
    await submit(request([teapot, 1], [secret, 1])),
    await submit(request([{id: uuid()}, 1])),
  ];
  expect(outside).toMatchObject({status: 409, body: unknown.body});
  await manager.store([
    put('products', {...vase, active: false, updatedAt: LATER}),
  ]);
  expect((await submit(request([vase, 1]))).body.error.message).toBe(
    'Vase is not available.',
  );
  await manager.store([put('products', {...vase, updatedAt: LATER})]);
  expect(await quotesOf(link)).toEqual([]);
});

test('a quote goes to the customer’s present rep or, with none, to the sender', async () => {
  const customer = aCustomer();
  const contact = aContact(customer);
  await manager.store([put('customers', customer), put('contacts', contact)]);
  const theirs = await addLink(manager, contact, {catalogId});
  await submit(request([teapot, 1]), theirs);
  expect(await quotesOf(theirs, manager)).toMatchObject([
    {assignedRepId: manager.user.id},
  ]);

  const {id: repId} = company.otherRep.user;
  await manager.store([
    put('customers', {...customer, assignedRepId: repId, updatedAt: LATER}),
  ]);
  await submit(request([teapot, 2]), theirs);
  expect(await quotesOf(theirs, company.otherRep)).toContainEqual(
    expect.objectContaining({repId, total: '20.00'}),
  );
});

test('a flood on one link is stopped for a while, but not a repeat or another link', async () => {
  const first = request([teapot, 1]);
  await submit(first);
  const flood = await Promise.all(
    Array.from({length: 62}, () => submit(request([teapot, 1]))),
  );
  expect(flood.filter(({status}) => status === 429)).toHaveLength(3);
  expect((await submit(first)).status).toBe(201);
  const other = await addLink(rep, company.contact, {catalogId});
  expect((await submit(request([teapot, 1]), other)).status).toBe(201);
  server.clock.advanceDays(1 / 24);
  expect((await submit(request([teapot, 1]))).status).toBe(201);
});

test('a quantity that is too large once added up or rounded to cases is refused', async () => {
  expect((await submit(request([mug, 999_999]))).status).toBe(400);
  expect((await submit(request([vase, 999_999], [vase, 1]))).status).toBe(400);
});

test('a malformed request gets a clear refusal, never a 500, and stores nothing', async () => {
  const junk = fc.jsonValue({maxDepth: 2});
  const mostly = good =>
    fc.oneof({arbitrary: good, weight: 6}, {arbitrary: junk, weight: 1});
  const awkward = fc.constantFrom('\0', '\ud800', '"', '\\', '\n', 'é', '<');
  const row = fc.record({
    productId: mostly(
      fc.constantFrom(teapot.id, mug.id.toUpperCase(), secret.id),
    ),
    qty: mostly(fc.constantFrom(1, 2, 7, 12, 999_999, 0, -1, 0.5, 1e21, '3')),
  });
  const bodies = mostly(
    fc.record({
      id: mostly(fc.noBias(fc.uuid())),
      lines: mostly(fc.array(mostly(row), {maxLength: 2})),
      notes: mostly(fc.string({unit: awkward})),
    }),
  );
  let taken = 0;
  await fc.assert(
    fc.asyncProperty(bodies, async sent => {
      const {status, body} = await submit(sent);
      expect([201, 400, 409]).toContain(status);
      expect(status === 201 ? body.number : body.error.message).toBeTruthy();
      taken += status === 201 ? 1 : 0;
    }),
    {seed: 6, numRuns: 300},
  );
  expect(taken).toBeGreaterThan(5);
  expect(await quotesOf(link)).toHaveLength(taken);
});

import {storeBook} from '../../dev/large-book';
import {ApiClient, call} from '../../dev/testing/api-client';
import {
  aCompany,
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
  put,
  remove,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {postSheet} from '../../dev/testing/spreadsheets';
import {buildPriceList} from '../../rules/price-list';
import {buildServer} from '../app';
import {openServices} from '../services';

let server, manager, rep, otherRep, line, teapot, mug, customer;

beforeEach(async () => {
  server = await startPostgresServer();
  // In the past, so that the manager's session still holds.
  server.clock.set('2024-05-15T12:00:00Z');
  ({manager} = server);
  ({rep, otherRep, line, teapot, mug, customer} =
    await addSmallCompany(manager));
});
afterEach(() => server.close());

const figures = async (client, query = 'period=month') =>
  (await client.call('GET', `/dashboard?${query}`)).body;
const teapots = (qty, fields) => anOrder(customer, [[teapot, qty]], fields);
const submit = (client, ...orders) =>
  client.store(orders.map(order => put('orders', order)));
const edit = (entity, record, fields) =>
  manager.store([
    put(entity, {...record, ...fields, updatedAt: '2999-01-01T00:00:00Z'}),
  ]);
const amounts = ranking => ranking.map(({name, amount}) => [name, amount]);

/** As an import stores them, on days that a push would refuse. */
const storeHistory = orders =>
  storeBook(server.services, {
    orders: orders.map(order => ({...order, status: 'accepted'})),
  });

test('sales are submitted and accepted orders, and not drafts, quotes or rejected orders', async () => {
  const accepted = teapots(30);
  const rejected = teapots(7);
  await submit(
    rep,
    teapots(20),
    accepted,
    rejected,
    teapots(1, {status: 'draft'}),
    teapots(2, {type: 'quote'}),
  );
  expect((await figures(rep)).total).toBe('570.00');

  await edit('orders', accepted, {status: 'accepted'});
  await edit('orders', rejected, {status: 'accepted'});
  await edit('orders', rejected, {status: 'rejected', rejectReason: 'Credit'});

  expect(await figures(rep)).toMatchObject({
    total: '500.00',
    orderCount: 2,
    topLines: [{id: line.id, name: 'Tableware', amount: '500.00'}],
    topItems: [{id: teapot.id, name: 'Teapot', amount: '500.00'}],
    byCustomer: [{id: customer.id, name: 'Corner Gifts', amount: '500.00'}],
  });
});

test('with no sales every figure is zero, also after the only order was rejected', async () => {
  const order = teapots(1);
  await submit(rep, order);
  await edit('orders', order, {status: 'rejected', rejectReason: 'Credit'});
  const {trend, ...rest} = await figures(rep);
  expect(rest).toMatchObject({
    total: '0.00',
    previousTotal: '0.00',
    topLines: [],
    topItems: [],
    byCustomer: [],
  });
  expect(trend.map(({amount}) => amount)).toEqual(Array(12).fill('0.00'));
});

test('sales are net of discounts', async () => {
  const promotion = aPromotion([teapot], '15');
  await manager.store([put('promotions', promotion)]);
  const prices = buildPriceList({products: [teapot], promotions: [promotion]});
  await submit(rep, teapots(3, {prices}));
  expect(await figures(rep)).toMatchObject({
    total: '25.50',
    topItems: [{amount: '25.50'}],
  });
});

test('a period holds its first and last days, and its trend ends with it or with the present month', async () => {
  await storeHistory(
    [
      '2022-12-31',
      '2023-01-01',
      '2023-12-31',
      '2024-03-31',
      '2024-04-01',
      '2024-04-30',
      '2024-05-01',
    ].map((orderDate, index) => teapots(2 ** index, {orderDate})),
  );
  const summary = async query => {
    const {total, previousTotal, topItems, trend} = await figures(rep, query);
    expect(topItems[0].amount).toBe(total);
    return [total, previousTotal, trend[0].month, trend[11]];
  };
  const may = {month: '2024-05', amount: '640.00'};
  expect(await summary('period=month')).toEqual([
    '640.00',
    '480.00',
    '2023-06',
    may,
  ]);
  expect(await summary('period=quarter')).toEqual([
    '1120.00',
    '80.00',
    '2023-06',
    may,
  ]);
  expect(await summary('period=year')).toEqual([
    '1200.00',
    '60.00',
    '2023-06',
    may,
  ]);
  expect(await summary('period=year&on=2023-06-15')).toEqual([
    '60.00',
    '10.00',
    '2023-01',
    {month: '2023-12', amount: '40.00'},
  ]);
});

test('the present month is the company’s, not UTC’s', async () => {
  await edit('company', aCompany({timeZone: 'America/Chicago'}));
  server.clock.set('2024-06-01T01:30:00Z');
  await submit(rep, teapots(10));
  expect(await figures(rep)).toMatchObject({
    firstMonth: '2024-05',
    total: '100.00',
  });
});

test('rankings hold 5 lines, 10 items and every customer, largest first', async () => {
  const sold = Array.from({length: 12}, (_, index) => {
    const name = `No. ${index + 1}`;
    const itsLine = aLine({name});
    const product = aProduct(itsLine, {name});
    const buyer = aCustomer({name, assignedRepId: rep.user.id});
    return [
      put('productLines', itsLine),
      put('products', product),
      put('customers', buyer),
      put('orders', anOrder(buyer, [[product, index + 1]])),
    ];
  });
  await manager.store(sold.flat());
  const ranking = sold.map((_, at) => [`No. ${12 - at}`, `${12 - at}0.00`]);

  const {topLines, topItems, byCustomer} = await figures(rep);
  expect(amounts(topLines)).toEqual(ranking.slice(0, 5));
  expect(amounts(topItems)).toEqual(ranking.slice(0, 10));
  expect(amounts(byCustomer)).toEqual(ranking);
  expect(await figures(rep, 'mostCustomers=3')).toMatchObject({
    byCustomer: byCustomer.slice(0, 3),
    customerCount: 12,
  });
});

test('a rep gets their own sales, and a manager the company’s, any rep’s and a ranking', async () => {
  const shop = aCustomer({name: 'Other Shop', assignedRepId: otherRep.user.id});
  await manager.store([put('customers', shop)]);
  await submit(rep, teapots(1));
  await submit(otherRep, anOrder(shop, [[mug, 6]]));

  const own = await figures(rep);
  expect(amounts(own.byCustomer)).toEqual([['Corner Gifts', '10.00']]);
  expect(amounts(own.topItems)).toEqual([['Teapot', '10.00']]);
  expect(own.byRep).toBeUndefined();
  const all = await figures(manager);
  expect(all.total).toBe('34.00');
  expect(amounts(all.byRep)).toEqual([
    ['Blake Other', '24.00'],
    ['Riley Rep', '10.00'],
  ]);
  expect((await figures(manager, `repId=${otherRep.user.id}`)).total).toBe(
    '24.00',
  );
  expect((await figures(rep, `repId=${otherRep.user.id}`)).error.code).toBe(
    'forbidden',
  );
});

test('renaming, moving or deleting what was sold changes no past figure', async () => {
  await submit(rep, teapots(5));
  const garden = aLine({name: 'Garden'});
  await manager.store([put('productLines', garden)]);
  await edit('products', teapot, {lineId: garden.id, name: 'Kettle'});
  await edit('products', mug, {lineId: garden.id});
  await manager.store([remove('productLines', line)]);
  await edit('customers', customer, {
    name: 'Renamed',
    assignedRepId: otherRep.user.id,
  });

  expect(await figures(rep)).toMatchObject({
    total: '50.00',
    topLines: [{id: line.id, name: 'Tableware', amount: '50.00'}],
    topItems: [{id: teapot.id, amount: '50.00'}],
    byCustomer: [{id: customer.id, name: 'Corner Gifts', amount: '50.00'}],
  });
  expect((await figures(otherRep)).total).toBe('0.00');
});

test('imported orders count once, on their own dates', async () => {
  const sheet = `number,date,accountNo,rep,sku,qty,price,percentOff
OLD-1,1997-03-05,CG-1,${rep.user.email},TEA-1,144,0.99,15`;
  await postSheet(manager, 'orders', sheet);
  await postSheet(manager, 'orders', sheet);
  expect(await figures(rep, 'period=year&on=1997-01-01')).toMatchObject({
    total: '121.18',
    topLines: [{name: 'Tableware', amount: '121.18'}],
  });
});

test('a stored order that is corrected counts once, where it now belongs', async () => {
  const order = teapots(5, {orderDate: '2024-05-02'});
  await storeHistory([order]);
  await storeHistory([
    teapots(6, {
      id: order.id,
      orderDate: '2024-04-02',
      repId: otherRep.user.id,
    }),
  ]);
  expect((await figures(rep, 'period=year')).topItems).toEqual([]);
  expect(amounts((await figures(otherRep, 'on=2024-04-30')).topItems)).toEqual([
    ['Teapot', '60.00'],
  ]);
});

test('two servers that take orders at once give the same figures', async () => {
  const services = await openServices(
    server.services.settings,
    server.clock.now,
  );
  const second = await buildServer(services, {level: 'error'});
  const url = await second.listen({host: '127.0.0.1', port: 0});
  const viaSecond = new ApiClient({url, fetch}, rep.token, rep.user);
  try {
    await Promise.all(
      Array.from({length: 20}, (_, at) =>
        submit(at % 2 ? rep : viaSecond, teapots(1)),
      ),
    );
    for (const client of [rep, viaSecond]) {
      expect(await figures(client)).toMatchObject({
        total: '200.00',
        topItems: [{amount: '200.00'}],
      });
    }
  } finally {
    await second.close();
    await services.close();
  }
});

test('the current periods are counted again only when the caller’s sales or the month have changed', async () => {
  let known = '';
  const poll = async () => {
    const {body} = await rep.call('GET', `/dashboard/current?known=${known}`);
    known = body.version;
    return body.periods && [body.periods.month.total, body.periods.year.total];
  };
  expect(await poll()).toEqual(['0.00', '0.00']);
  const order = teapots(1);
  await submit(rep, order);
  expect(await poll()).toEqual(['10.00', '10.00']);

  await submit(rep, teapots(1, {status: 'draft'}));
  await edit('orders', order, {status: 'accepted'});
  await storeHistory([
    teapots(1, {orderDate: '2024-05-02', repId: otherRep.user.id}),
  ]);
  expect(await poll()).toBeUndefined();

  server.clock.set('2024-06-01T12:00:00Z');
  expect(await poll()).toEqual(['0.00', '10.00']);
});

test('a question that makes no sense gets a clear refusal', async () => {
  const statusOf = async query =>
    (await manager.call('GET', `/dashboard?${query}`)).status;
  expect((await call(server, 'GET', '/dashboard')).status).toBe(401);
  for (const query of [
    'period=week',
    'on=2024-02-30',
    'on=0001-01-01',
    'repId=7',
    'mostCustomers=-1',
  ]) {
    expect(await statusOf(query)).toBe(400);
  }
  expect(await statusOf(`repId=${customer.id}`)).toBe(404);
  expect(await statusOf('period=year&on=9999-12-31')).toBe(200);
  expect(await statusOf('period=year&on=1900-01-01')).toBe(200);
});

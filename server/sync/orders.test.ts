import {
  aCompany,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
  put,
  remove,
} from '../../dev/testing/builders';
import {BOTH_STORES} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {buildPriceList} from '../../rules/price-list';

const FUTURE = '2999-01-01T00:00:00.000Z';

describe.each(BOTH_STORES)('orders on %s', (_, start) => {
  let server, manager, rep, otherRep, line, teapot, mug, customer;
  beforeEach(async () => {
    server = await start();
    manager = server.manager;
    ({rep, otherRep, line, teapot, mug, customer} =
      await addSmallCompany(manager));
  });
  afterEach(() => server.close());

  const orders = async () => (await manager.pull()).changes.orders;
  const stored = async ({id}) =>
    (await orders()).find(order => order.id === id);
  const tenTeapots = fields => anOrder(customer, [[teapot, 10]], fields);
  const send = async (order, by = rep) =>
    (await by.push(put('orders', order)))[0];

  test('a push whose reply was lost makes one order with one number', async () => {
    const order = tenTeapots();
    const change = put('orders', order);
    const replies = await Promise.all([rep.push(change), rep.push(change)]);
    expect(replies.flat()).toEqual(
      Array(2).fill({id: change.id, status: 'accepted', number: 'SO-00001'}),
    );
    expect((await send(order)).number).toBe('SO-00001');
    expect(await orders()).toMatchObject([
      {status: 'submitted', number: 'SO-00001', total: '100.00'},
    ]);
  });

  test('of three queued orders, the one with a stale price returns and leaves no gap', async () => {
    const stale = anOrder(
      customer,
      [
        [{...teapot, basePrice: '9.50'}, 10],
        [mug, 6],
      ],
      {notes: 'Keep me'},
    );
    const results = await rep.push(
      ...[tenTeapots(), stale, tenTeapots()].map(order => put('orders', order)),
    );
    expect(results).toMatchObject([
      {number: 'SO-00001'},
      {status: 'rejected', kept: true, reason: {code: 'priceChanged'}},
      {number: 'SO-00002'},
    ]);
    expect(results[1].reason.message).toMatch(/Teapot was 9\.50 .* now 10\.00/);
    expect(await stored(stale)).toMatchObject({
      status: 'draft',
      notes: 'Keep me',
      lines: [{unitPrice: '9.50'}, {qty: 6}],
      returnReason: results[1].reason,
    });
  });

  test('orders and quotes each have a series, with no gaps under load', async () => {
    const types = Array.from({length: 20}, (__, i) =>
      i % 4 === 0 ? 'quote' : 'order',
    );
    const results = await Promise.all(
      types.map(type => send(tenTeapots({type}))),
    );
    const series = (prefix, length) =>
      Array.from({length}, (__, i) => prefix + String(i + 1).padStart(5, '0'));
    expect(results.map(result => result.number).sort()).toEqual([
      ...series('Q-', 5),
      ...series('SO-', 15),
    ]);
  });

  test('a push that is refused whole takes none of those beside it along', async () => {
    const pushWith = epoch =>
      rep.call('POST', '/sync/push', {
        epoch,
        changes: [put('orders', tenTeapots())],
      });
    const answers = await Promise.all(['', '', 'past', '', ''].map(pushWith));
    expect(answers.map(answer => answer.status)).toEqual([
      200, 200, 409, 200, 200,
    ]);
    expect(await orders()).toHaveLength(4);
  });

  test('a submitted order keeps its copies when the customer and product change', async () => {
    const order = tenTeapots({customerName: 'As the buyer saw it'});
    await send(order);
    await manager.store([
      put('customers', {
        ...customer,
        shipAddresses: [{...customer.billAddress, line1: '9 New Way'}],
      }),
      put('products', {...teapot, name: 'Renamed', sku: 'NEW'}),
    ]);
    expect(await stored(order)).toMatchObject({
      customerName: 'As the buyer saw it',
      accountNo: 'CG-1',
      shipAddress: {line1: '3 Dock Road'},
      terms: {label: 'Net 30'},
      lines: [
        {sku: 'TEA-1', name: 'Teapot', lineId: line.id, lineName: 'Tableware'},
      ],
    });
  });

  test('an order submitted on a promotion’s last evening keeps it when synced later', async () => {
    const promotion = aPromotion([teapot], '10', {endsAt: '2021-03-31'});
    server.clock.set('2021-04-02T15:00:00Z');
    await manager.store([
      put('company', aCompany({timeZone: 'America/Chicago'})),
      put('promotions', promotion),
    ]);
    const prices = buildPriceList({
      products: [teapot],
      promotions: [promotion],
    });
    const order = tenTeapots({prices, orderDate: '2021-03-31'});
    await send(order);
    expect(await stored(order)).toMatchObject({
      status: 'submitted',
      discountTotal: '10.00',
      total: '90.00',
    });
  });

  test('the order date is today in the company’s zone, and may be 30 days back or 1 ahead', async () => {
    server.clock.set('2021-04-01T01:30:00Z');
    await manager.store([
      put('company', aCompany({timeZone: 'America/Chicago'})),
    ]);
    const undated = tenTeapots();
    await send(undated);
    expect((await stored(undated)).orderDate).toBe('2021-03-31');
    const results = await rep.push(
      ...['2021-02-28', '2021-03-01', '2021-04-01', '2021-04-02'].map(
        orderDate => put('orders', tenTeapots({orderDate})),
      ),
    );
    expect(results.map(result => result.reason?.code)).toEqual([
      'dateOutOfRange',
      undefined,
      undefined,
      'dateOutOfRange',
    ]);
  });

  test('every rule is applied again', async () => {
    const strict = aLine({minOrderAmount: '200.00'});
    const vase = aProduct(strict);
    const retired = aProduct(line, {active: false});
    const deleted = aPromotion([teapot], '10');
    await manager.store([
      put('productLines', strict),
      put('products', vase),
      put('products', retired),
    ]);
    const cases = {
      belowMinimumAmount: anOrder(customer, [[vase, 15]]),
      productInactive: anOrder(customer, [[retired, 1]]),
      partCase: anOrder(customer, [[{...mug, casePack: 1}, 7]]),
      productRepeated: anOrder(customer, [
        [teapot, 1],
        [teapot, 2],
      ]),
      priceChanged: tenTeapots({
        prices: buildPriceList({products: [teapot], promotions: [deleted]}),
      }),
      wrongTotal: tenTeapots({total: '1.00'}),
      shipToGone: tenTeapots({shipToIndex: 3}),
      noRows: anOrder(customer, []),
    };
    for (const [code, order] of Object.entries(cases)) {
      expect(await send(order)).toMatchObject({kept: true, reason: {code}});
    }
  });

  test('an order for a deleted product is refused by name, for the device to keep', async () => {
    const order = anOrder(customer, [[aProduct(line), 1]]);
    const result = await send({
      ...order,
      lines: [{...order.lines[0], name: 'Old vase'}],
    });
    expect(result.reason.message).toBe('Old vase no longer exists.');
    expect(result.kept).toBeUndefined();
  });

  test('a Submit beats a later edit or delete of its draft, before it or after', async () => {
    const [edited, deleted] = [tenTeapots(), tenTeapots()];
    const laterEdit = () =>
      put('orders', {
        ...edited,
        status: 'draft',
        notes: 'Later',
        updatedAt: FUTURE,
      });
    await rep.store([
      laterEdit(),
      remove('orders', deleted),
      put('orders', edited),
      put('orders', deleted),
    ]);
    const late = await rep.push(laterEdit(), remove('orders', deleted));
    expect(late.map(result => result.reason.code)).toEqual([
      'serverOwned',
      'serverOwned',
    ]);
    expect(await orders()).toMatchObject(
      Array(2).fill({status: 'submitted', notes: ''}),
    );
  });

  test('a rep sets neither number, status, credit nor assignment', async () => {
    const other = otherRep.user.id;
    expect((await send(tenTeapots({status: 'accepted'}))).reason.code).toBe(
      'forbidden',
    );
    const order = tenTeapots({
      number: 'MINE',
      repId: other,
      assignedRepId: other,
      source: 'buyerCatalog',
    });
    await send(order);
    expect(await stored(order)).toMatchObject({
      number: 'SO-00001',
      repId: rep.user.id,
      assignedRepId: rep.user.id,
      source: 'rep',
    });
    expect((await send({...order, status: 'accepted'})).reason.code).toBe(
      'serverOwned',
    );
  });

  test('a manager accepts, then rejects with a reason, and changes nothing else', async () => {
    const order = tenTeapots();
    await send(order);
    await send(
      {...order, status: 'accepted', total: '1.00', lines: []},
      manager,
    );
    expect(await stored(order)).toMatchObject({
      status: 'accepted',
      total: '100.00',
      lines: [{qty: 10}],
    });
    await send(
      {...order, status: 'rejected', rejectReason: 'On credit hold'},
      manager,
    );
    expect(await stored(order)).toMatchObject({
      status: 'rejected',
      rejectReason: 'On credit hold',
    });
    expect((await send({...order, status: 'accepted'}, manager)).status).toBe(
      'rejected',
    );
  });

  test.each(['draft', 'pendingSync'])(
    'a quote sent as %s converts once',
    async status => {
      const quote = tenTeapots({type: 'quote', status});
      const first = tenTeapots({status: 'draft', sourceQuoteId: quote.id});
      const second = tenTeapots({sourceQuoteId: quote.id});
      await rep.store([
        put('orders', quote),
        put('orders', first),
        put('orders', {...first, status: 'pendingSync'}),
      ]);
      expect(await stored(quote)).toMatchObject({
        status: 'converted',
        convertedOrderId: first.id,
      });

      expect(await send(second)).toMatchObject({
        kept: true,
        reason: {code: 'quoteNotConvertible'},
      });
      const plain = await stored(second);
      expect(plain.sourceQuoteId).toBeUndefined();
      expect((await send({...plain, status: 'pendingSync'})).number).toBe(
        'SO-00002',
      );
    },
  );
});

import {
  aContact,
  aCustomer,
  aLine,
  anOrder,
  aPromotion,
  aTier,
  put,
  remove,
} from '../../dev/testing/builders';
import {BOTH_STORES} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';

const FUTURE = '2999-01-01T00:00:00.000Z';
const ids = records => records.map(record => record.id).sort();
const filled = byEntity =>
  Object.keys(byEntity).filter(entity => byEntity[entity].length > 0);

describe.each(BOTH_STORES)('a pull on %s', (_, start) => {
  let server, manager, rep, otherRep, teapot, customer, contact;
  beforeEach(async () => {
    server = await start();
    manager = server.manager;
    ({rep, otherRep, teapot, customer, contact} =
      await addSmallCompany(manager));
  });
  afterEach(() => server.close());
  const handOver = () =>
    manager.store([
      put('customers', {...customer, assignedRepId: otherRep.user.id}),
    ]);

  test('gives only what changed since its cursor', async () => {
    const {next} = await rep.pull();
    expect(next).toMatch(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{6}Z$/);
    expect(filled((await rep.pull(next)).changes)).toEqual([]);
    await manager.store([
      put('products', {...teapot, stockQty: 3}),
      remove('contacts', contact),
    ]);
    const delta = await rep.pull(next);
    expect(filled(delta.changes)).toEqual(['products']);
    expect(delta.removed.contacts).toEqual([contact.id]);
  });

  test('refuses a cursor that is none', async () => {
    expect((await rep.call('GET', '/sync/pull?since=yesterday')).status).toBe(
      400,
    );
  });

  test('comes in pages', async () => {
    const {body} = await manager.call('GET', '/sync/pull?pageSize=3');
    expect(body.hasMore).toBe(true);
    expect(body.changes.users).toHaveLength(3);
    expect((await manager.pull(body.next)).changes).toMatchObject({
      users: [],
      contacts: [contact],
    });
  });

  test('misses nothing while others write, or when the clock goes back', async () => {
    const lines = Array.from({length: 60}, () => aLine());
    let {next} = await rep.pull();
    server.clock.advanceDays(-1);
    let isWriting = true;
    const writers = Promise.all(
      lines.map(line => manager.store([put('productLines', line)])),
    ).finally(() => {
      isWriting = false;
    });
    const seen = [];
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const delta = await rep.pull(next);
      seen.push(...delta.changes.productLines);
      next = delta.next;
    }
    await writers;
    expect(ids(seen)).toEqual(ids(lines));
  });

  test('gives a rep nothing of another rep’s, not even an id', async () => {
    const own = aCustomer({assignedRepId: otherRep.user.id});
    const [open, shared, closed] = [
      [],
      [own.id, customer.id],
      [customer.id],
    ].map(customerIds =>
      aPromotion([teapot], '5', {customerIds, endsAt: '2001-01-01'}),
    );
    const general = aTier(teapot, 12, '9.00');
    await manager.store([
      put('customers', own),
      ...[open, shared, closed].map(promotion => put('promotions', promotion)),
      put('priceTiers', general),
      put('priceTiers', aTier(teapot, 24, '8.00', customer)),
      put('orders', anOrder(customer, [[teapot, 1]])),
    ]);
    const delta = await otherRep.pull('2000-01-01T00:00:00Z');
    expect(delta.changes).toMatchObject({
      users: [otherRep.user],
      priceTiers: [{id: general.id}],
      contacts: [],
      orders: [],
    });
    expect(ids(delta.changes.promotions)).toEqual(ids([open, shared]));
    expect(filled(delta.removed)).toEqual([]);
    expect(JSON.stringify(delta)).not.toContain(customer.id);
  });

  test('moves a reassigned order from one rep to the other', async () => {
    const order = anOrder(customer, [[teapot, 1]]);
    await rep.store([put('orders', order)]);
    const {next} = await rep.pull();
    await manager.store([
      put('orders', {
        ...order,
        status: 'submitted',
        assignedRepId: otherRep.user.id,
      }),
    ]);
    expect((await rep.pull(next)).removed.orders).toEqual([order.id]);
    expect((await otherRep.pull()).changes).toMatchObject({
      customers: [],
      orders: [{customerName: customer.name, repId: rep.user.id}],
    });
  });

  test('moves a reassigned customer with its history', async () => {
    const {id, updatedAt} = aLine();
    const promotion = aPromotion([teapot], '5', {
      customerIds: [customer.id],
      endsAt: '2001-01-01',
    });
    await manager.store([
      put('priceTiers', aTier(teapot, 24, '8.00', customer)),
      put('promotions', promotion),
    ]);
    await rep.store([
      put('orders', anOrder(customer, [[teapot, 1]])),
      put('orders', anOrder(customer, [], {status: 'draft'})),
      put('shares', {
        id,
        updatedAt,
        customerId: customer.id,
        contactId: contact.id,
        promotionId: promotion.id,
      }),
    ]);
    const [before, otherBefore] = [await rep.pull(), await otherRep.pull()];
    await handOver();
    const [left, arrived] = [
      await rep.pull(before.next),
      await otherRep.pull(otherBefore.next),
    ];
    const moved = [
      'customers',
      'contacts',
      'priceTiers',
      'promotions',
      'orders',
      'shares',
    ];
    expect(filled(left.removed)).toEqual(moved);
    for (const entity of moved) {
      expect(left.removed[entity].sort()).toEqual(ids(before.changes[entity]));
      expect(ids(arrived.changes[entity])).toEqual(ids(before.changes[entity]));
    }
  });

  test('takes a former rep’s queued work for 30 days, and gives it to the new rep', async () => {
    await handOver();
    server.clock.advanceDays(29);
    await rep.store([
      put('customers', {...customer, name: 'Late edit', updatedAt: FUTURE}),
      put('contacts', aContact(customer)),
      put('orders', anOrder(customer, [[teapot, 1]], {updatedAt: FUTURE})),
    ]);
    expect((await otherRep.pull()).changes).toMatchObject({
      customers: [{name: 'Late edit', assignedRepId: otherRep.user.id}],
      orders: [{number: 'SO-00001', repId: rep.user.id}],
    });
    expect((await rep.pull()).changes).toMatchObject({
      customers: [],
      contacts: [],
      orders: [],
    });

    server.clock.advanceDays(2);
    const [late] = await rep.push(
      put('orders', anOrder(customer, [[teapot, 1]])),
    );
    expect(late.reason.code).toBe('forbidden');
  });
});

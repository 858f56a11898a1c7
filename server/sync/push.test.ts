import {
  aCatalog,
  aContact,
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
  aTier,
  put,
  remove,
} from '../../dev/testing/builders';
import {BOTH_STORES} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';

const at = (record, time) => ({
  ...record,
  updatedAt: `2021-01-01T${time}:00.000Z`,
});
const outcomes = results =>
  results.map(result => result.reason?.code ?? result.status);

describe.each(BOTH_STORES)('a push on %s', (_, start) => {
  let server, manager, rep, otherRep, line, teapot, customer;
  beforeAll(async () => {
    server = await start();
    manager = server.manager;
    ({rep, otherRep, line, teapot, customer} = await addSmallCompany(manager));
  });
  afterAll(() => server.close());
  const stored = async (entity, {id}) =>
    (await manager.pull()).changes[entity].find(it => it.id === id);

  test('every field comes back as it was sent', async () => {
    const product = aProduct(line, {
      barcode: '0001',
      basePrice: '0.1234',
      description: "<b>'; drop table products; --</b>\n😀",
      imageUrls: ['/media/a'],
      videoUrl: '/media/b',
      stockQty: -4,
    });
    const records = {
      products: product,
      priceTiers: aTier(product, 12, '9.5', customer),
      promotions: aPromotion([product], '12.5', {customerIds: [customer.id]}),
      catalogs: aCatalog({
        pages: [
          {
            imageUrl: '/media/c',
            hotspots: [{x: 0.1, y: 0.2, w: 0.3, h: 0.4, productId: product.id}],
          },
        ],
      }),
      customers: aCustomer({lat: 30.27, lng: -97.74}),
    };
    await manager.store(
      Object.entries(records).map(([entity, record]) => put(entity, record)),
    );
    for (const [entity, record] of Object.entries(records)) {
      expect(await stored(entity, record)).toEqual(record);
    }
  });

  test('a malformed change says what is wrong and stops no other', async () => {
    const order = anOrder(customer, [[teapot, 1]]);
    const withQty = qty =>
      put('orders', {...order, lines: [{...order.lines[0], qty}]});
    const results = await manager.push(
      null,
      {id: 'a', entity: 'gadgets', op: 'put', record: {}},
      put('products', {...aProduct(line), basePrice: 9.5}),
      withQty(0),
      withQty(-1),
      withQty(1.5),
      put('productLines', {...aLine(), name: 'Nul\u0000 and half \ud83d'}),
    );
    expect(outcomes(results)).toEqual([
      ...Array(6).fill('invalid'),
      'accepted',
    ]);
    expect(results[1].id).toBe('a');
    expect(results[2].reason.message).toMatch(/basePrice.*"9\.50"/);
    expect(results[5].reason.message).toMatch(/^lines\.0\.qty/);
  });

  test('a body that is no list of changes is refused whole', async () => {
    expect(
      await rep.call('POST', '/sync/push', {changes: 'all'}),
    ).toMatchObject({
      status: 400,
      body: {error: {code: 'invalid'}},
    });
  });

  test('the same change again gets its first result, for that user only', async () => {
    const contact = aContact(customer);
    const first = put('contacts', at(contact, '10:00'));
    await rep.push(
      first,
      put('contacts', at({...contact, name: 'Later'}, '11:00')),
    );
    expect(outcomes(await rep.push(first, first))).toEqual([
      'accepted',
      'accepted',
    ]);
    expect(outcomes(await otherRep.push(first))).toEqual(['forbidden']);
    expect((await stored('contacts', contact)).name).toBe('Later');
  });

  describe('last write wins', () => {
    test('an older edit is superseded, and a tie goes to the later arrival', async () => {
      const contact = aContact(customer);
      const edit = (name, time) =>
        put('contacts', at({...contact, name}, time));
      const results = await rep.push(
        edit('First', '10:00'),
        edit('Older', '09:00'),
        edit('Tied', '10:00'),
      );
      expect(outcomes(results)).toEqual(['accepted', 'superseded', 'accepted']);
      expect((await stored('contacts', contact)).name).toBe('Tied');
    });

    test('a time in the future is stored as the present', async () => {
      const contact = aContact(customer, {updatedAt: '2999-01-01T00:00:00Z'});
      await rep.store([put('contacts', contact)]);
      expect(
        Date.parse((await stored('contacts', contact)).updatedAt),
      ).toBeLessThanOrEqual(+server.clock.now());
    });

    test('an older edit cannot bring a deleted record back, even one that never arrived', async () => {
      const contact = aContact(customer);
      expect(
        outcomes(
          await rep.push(remove('contacts', contact, '2021-01-01T10:00:00Z')),
        ),
      ).toEqual(['accepted']);
      expect(
        outcomes(await rep.push(put('contacts', at(contact, '09:00')))),
      ).toEqual(['superseded']);
      expect(
        outcomes(await rep.push(put('contacts', at(contact, '11:00')))),
      ).toEqual(['accepted']);
    });
  });

  describe('integrity', () => {
    test('SKUs and barcodes are unique in all their spellings', async () => {
      const results = await manager.push(
        put('products', aProduct(line, {sku: 'tea-1'})),
        put('products', aProduct(line, {barcode: '0012345678905'})),
      );
      expect(results.map(result => result.reason.message)).toEqual([
        'Teapot already has this SKU.',
        'Teapot already has this barcode.',
      ]);
    });

    test('a SKU given up earlier in the push is free', async () => {
      const old = aProduct(line, {sku: 'REUSED'});
      const fresh = aProduct(line, {sku: 'FRESH'});
      await manager.store([put('products', fresh), put('products', old)]);
      const results = await manager.push(
        put('products', {...fresh, sku: 'PASSING'}),
        put('products', {...old, sku: 'FRESH'}),
        put('products', {...fresh, sku: 'REUSED'}),
      );
      expect(outcomes(results)).toEqual(Array(3).fill('accepted'));
    });

    test('a record cannot name one that does not exist', async () => {
      expect(
        outcomes(await manager.push(put('products', aProduct(aLine())))),
      ).toEqual(['missingReference']);
    });

    test('a refused delete says what uses the record', async () => {
      const product = aProduct(line);
      const tier = aTier(product, 12, '9.00');
      const draft = anOrder(customer, [[product, 1]], {status: 'draft'});
      await manager.store([
        put('products', product),
        put('priceTiers', tier),
        put('orders', draft),
      ]);
      const [refused] = await manager.push(remove('products', product));
      expect(refused.reason).toEqual({
        code: 'inUse',
        message:
          'This product is used by 1 price tier and 1 order. Make it inactive instead.',
      });
      await manager.store([
        remove('priceTiers', tier),
        remove('orders', draft),
        remove('products', product),
      ]);
      expect(await stored('products', product)).toBeUndefined();
    });
  });

  describe('a rep', () => {
    test('changes neither products nor another rep’s customer', async () => {
      const results = await otherRep.push(
        put('products', {...teapot, basePrice: '0.01'}),
        put('users', {...otherRep.user, role: 'manager'}),
        put('customers', {...customer, name: 'Mine now'}),
        put('contacts', aContact(customer)),
        put('orders', anOrder(customer, [[teapot, 1]])),
        remove('customers', customer),
      );
      expect(outcomes(results)).toEqual(Array(6).fill('forbidden'));
    });

    test('adds a customer with only a name, and orders for it at once', async () => {
      const {id, updatedAt} = aCustomer();
      const walkUp = {
        id,
        updatedAt,
        name: 'Walk-up',
        assignedRepId: otherRep.user.id,
      };
      const results = await rep.push(
        put('customers', walkUp),
        put('orders', anOrder(walkUp, [[teapot, 1]])),
      );
      expect(outcomes(results)).toEqual(['accepted', 'accepted']);
      expect(await stored('customers', walkUp)).toMatchObject({
        accountNo: 'C-00001',
        assignedRepId: rep.user.id,
      });
    });

    test('is given a free account number for a taken one, where a manager is refused', async () => {
      await manager.store([
        put('customers', aCustomer({accountNo: 'c-00002'})),
      ]);
      const twin = aCustomer({accountNo: 'cg-1'});
      expect(outcomes(await manager.push(put('customers', twin)))).toEqual([
        'duplicate',
      ]);
      await rep.store([put('customers', twin)]);
      expect((await stored('customers', twin)).accountNo).toBe('C-00003');
      await rep.store([
        put('customers', {...twin, name: 'Edited before the pull'}),
      ]);
      expect((await stored('customers', twin)).accountNo).toBe('C-00003');
    });
  });
});

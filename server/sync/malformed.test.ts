import fc from 'fast-check';
import {
  aCatalog,
  aCompany,
  anOrder,
  aPromotion,
  aTier,
  put,
  remove,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';

const AWKWARD = [
  ...[
    null,
    true,
    '',
    ' ',
    '\0',
    '\ud800',
    'x'.repeat(30_000),
    "'; drop table orders; --",
    [],
    {},
    [null],
    [[]],
  ],
  ...[
    0,
    -1,
    1.5,
    2 ** 31,
    1e21,
    999_999,
    '-1.00',
    '1e3',
    '999999999.9999',
    '9'.repeat(30),
    'NaN',
  ],
  ...[
    '0000-01-01',
    '2021-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
  ],
  ...[
    'draft',
    'pendingSync',
    'submitted',
    'converted',
    'quote',
    'delete',
    'orders',
    'users',
    'constructor',
  ],
  '00000000-0000-0000-0000-000000000000',
];

const pathsIn = value =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(
    ([key, part]) => [[key], ...pathsIn(part).map(path => [key, ...path])],
  );

function withValue(change, path, value) {
  const copy = structuredClone(change);
  path.slice(0, -1).reduce((part, key) => part[key], copy)[path.at(-1)] = value;
  return copy;
}

test('no change, however damaged, fails a push or blocks the one behind it', async () => {
  const server = await startPostgresServer();
  const {manager} = server;
  const {rep, otherRep, terms, line, teapot, customer, contact} =
    await addSmallCompany(manager);
  const promotion = aPromotion([teapot], '5', {
    customerIds: [customer.id],
    endsAt: '2001-01-01',
  });
  const quote = anOrder(customer, [[teapot, 1]], {
    type: 'quote',
    status: 'draft',
  });
  const hotspots = [{x: 0, y: 0, w: 1, h: 1, productId: teapot.id}];
  const {id, updatedAt} = aCatalog();
  const samples = [
    () =>
      put(
        'orders',
        anOrder(customer, [[teapot, 2]], {
          orderDate: undefined,
          sourceQuoteId: undefined,
        }),
      ),
    () =>
      put('orders', {
        ...quote,
        sourceQuoteId: undefined,
        returnReason: {code: 'a', message: 'b'},
      }),
    () => put('customers', {...customer, lat: 1, lng: 1}),
    () => put('contacts', contact),
    () =>
      put('shares', {
        id,
        updatedAt,
        customerId: customer.id,
        contactId: contact.id,
        promotionId: promotion.id,
      }),
    () => put('products', teapot),
    () => put('priceTiers', aTier(teapot, 500, '9.00', customer)),
    () => put('promotions', promotion),
    () => put('catalogs', aCatalog({pages: [{imageUrl: 'a', hotspots}]})),
    () => put('productLines', line),
    () => put('paymentTerms', terms),
    () => put('company', aCompany()),
    () => put('users', otherRep.user),
    () => remove('orders', quote),
  ];
  const value = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        ...AWKWARD,
        undefined,
        quote.id,
        teapot.id,
        customer.id,
      ),
    },
    {weight: 1, arbitrary: fc.string({unit: 'binary'})},
  );
  const damage = fc.tuple(fc.constantFrom(...samples), fc.nat(), value);

  await fc
    .assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(damage, {minLength: 40, maxLength: 40}),
        async (isRep, damages) => {
          const changes = damages.map(([sample, pick, replacement]) => {
            const change = sample();
            const paths = pathsIn(change);
            return withValue(change, paths[pick % paths.length], replacement);
          });
          const results = await (isRep ? rep : manager).push(
            ...changes,
            remove('contacts', aCatalog()),
          );
          expect(results).toHaveLength(changes.length + 1);
          expect(results.at(-1).status).toBe('accepted');
        },
      ),
      {seed: 8, numRuns: 100, endOnFailure: true},
    )
    .finally(server.close);
});

import {
  aCatalog,
  aCompany,
  aContact,
  aCustomer,
  aLine,
  anOrder,
  aPaymentTerm,
  aProduct,
  aPromotion,
  aTier,
  put,
  remove,
} from '../../dev/testing/builders';
import {addCallers} from '../../dev/testing/callers';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aShare} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';
import {ENTITIES} from '../../models/entities';

let server, company, callers, link;

beforeAll(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
  ({callers, link} = await addCallers(server.manager, company));
});
afterAll(() => server.close());

let serial = 1;
const now = () => server.clock.now().toISOString();
const anOrderIn = status => () =>
  anOrder(company.customer, [[company.teapot, 1]], {status});

// What the customer's rep, another rep and a manager may do: read, put and delete.
// A stranger, a buyer's link and a deactivated rep may do nothing.
// prettier-ignore
const TABLE = [
  ['company',      '',               'r--', 'r--', 'rp-', aCompany],
  ['users',        'the rep',        'r--', '---', 'rp-', () => company.rep.user],
  ['users',        'someone else',   '---', '---', 'rpd', async () => (await server.manager.addUser(`Rep ${serial++}`)).user],
  ['paymentTerms', '',               'r--', 'r--', 'rpd', aPaymentTerm],
  ['productLines', '',               'r--', 'r--', 'rpd', aLine],
  ['products',     '',               'r--', 'r--', 'rpd', () => aProduct(company.line)],
  ['catalogs',     '',               'r--', 'r--', 'rpd', aCatalog],
  ['priceTiers',   'for everyone',   'r--', 'r--', 'rpd', () => aTier(company.mug, serial++, '3.00')],
  ['priceTiers',   'the customer’s', 'r--', '---', 'rpd', () => aTier(company.mug, serial++, '3.00', company.customer)],
  ['promotions',   'for everyone',   'r--', 'r--', 'rpd', () => aPromotion([company.mug], '5')],
  ['promotions',   'the customer’s', 'r--', '---', 'rpd', () => aPromotion([company.mug], '5', {customerIds: [company.customer.id]})],
  ['customers',    'the rep’s',      'rpd', '---', 'rpd', () => aCustomer({assignedRepId: company.rep.user.id})],
  ['customers',    'nobody’s',       '---', '---', 'rpd', aCustomer],
  ['contacts',     '',               'rpd', '---', 'rpd', () => aContact(company.customer)],
  ['orders',       'a draft',        'rpd', '---', 'rpd', anOrderIn('draft')],
  ['orders',       'submitted',      'r--', '---', 'rp-', anOrderIn('pendingSync')],
  ['shares',       '',               'rpd', '---', 'rpd', () => aShare(company.contact, {catalogId: link.catalogId})],
];

const storedVersion = async (entity, {id}) =>
  (await server.manager.pull()).changes[entity].find(it => it.id === id);

/** Whether even its id reaches the caller. A first download has to agree with a pull. */
async function reads(caller, {id}) {
  const [pulled, common, own] = await Promise.all(
    ['/sync/pull', '/sync/book/common', '/sync/book/own'].map(async path =>
      JSON.stringify((await caller.call('GET', path)).body).includes(id),
    ),
  );
  expect(common || own).toBe(pulled);
  return pulled;
}

/** A change that is not accepted has to leave the record as it was. */
async function isAccepted(caller, change) {
  const before = await storedVersion(change.entity, change.record);
  const {status, body} = await caller.call('POST', '/sync/push', {
    changes: [change],
  });
  const refusal = status === 200 ? body.results[0].reason : body.error;
  if (refusal) {
    expect(refusal.code).toMatch(/^(noSession|forbidden|serverOwned|inUse)$/);
    expect(await storedVersion(change.entity, change.record)).toEqual(before);
  }
  return !refusal;
}

async function rightsOf(caller, entity, made) {
  await server.manager.store([put(entity, {...made, updatedAt: now()})]);
  const record = {...(await storedVersion(entity, made)), updatedAt: now()};
  return [
    (await reads(caller, record)) ? 'r' : '-',
    (await isAccepted(caller, put(entity, record))) ? 'p' : '-',
    (await isAccepted(caller, remove(entity, record))) ? 'd' : '-',
  ].join('');
}

test('the table has every entity', () => {
  expect(new Set(TABLE.map(([entity]) => entity))).toEqual(new Set(ENTITIES));
});

test.each(TABLE)('%s %s', async (entity, _, rep, otherRep, manager, make) => {
  const rights = [];
  for (const caller of callers) {
    rights.push(await rightsOf(caller, entity, await make()));
  }
  expect(rights).toEqual(['---', '---', rep, otherRep, '---', manager]);
});

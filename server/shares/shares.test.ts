import {v4 as uuid} from 'uuid';
import {aContact, aCustomer, aPromotion, put} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aCatalogOf, addLink, aShare} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';
import {DAY_MS} from '../../rules/calendar';

let server, company, rep, contact, catalogId;

beforeAll(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
  ({rep, contact} = company);
  const catalog = aCatalogOf([company.teapot]);
  catalogId = catalog.id;
  await server.manager.store([put('catalogs', catalog)]);
});
afterAll(() => server.close());

const stored = async ({id}) =>
  (await server.manager.pull()).changes.shares.find(it => it.id === id);

test('a link is at the address that the rep reached, for 30 days, and asking again gives the same one', async () => {
  const {customerId, id: contactId} = contact;
  const asked = {customerId, contactId, catalogId};
  const {status, body} = await rep.call('POST', '/shares', asked);
  expect(status).toBe(201);
  expect(body.token).toMatch(/^[\w-]{43}$/);
  expect(body.url).toBe(`${server.url}/b/${body.token}`);
  expect(Date.parse(body.expiresAt) - Date.parse(body.sentAt)).toBe(
    30 * DAY_MS,
  );
  const again = await rep.call('POST', '/shares', {...asked, id: body.id});
  expect(again).toMatchObject({status: 201, body});
});

test('a sender chooses neither token, expiry, address nor sender, then or later', async () => {
  const chosen = {
    token: 'easy',
    origin: 'https://elsewhere.example',
    expiresAt: '2999-01-01T00:00:00.000Z',
    sentById: company.otherRep.user.id,
    answeredAt: '2020-01-01T00:00:00.000Z',
  };
  const share = aShare(contact, {catalogId, message: 'First', ...chosen});
  await rep.store([put('shares', share)]);
  const first = await stored(share);
  for (const [field, value] of Object.entries(chosen)) {
    expect(first[field]).not.toBe(value);
  }
  await rep.store([put('shares', {...share, message: 'Second'})]);
  expect(await stored(share)).toEqual(first);
});

test('a stale copy does not undo a revocation', async () => {
  const link = await addLink(rep, contact, {catalogId});
  await rep.store([
    put('shares', {...link, revokedAt: link.sentAt}),
    put('shares', {...link, updatedAt: '2999-01-01T00:00:00Z'}),
  ]);
  expect((await fetch(link.url)).status).toBe(410);
});

test('a link that makes no sense is refused with the reason', async () => {
  const other = aCustomer();
  const stranger = aContact(other);
  const promotion = aPromotion([company.mug], '5', {customerIds: [other.id]});
  await server.manager.store([
    put('customers', other),
    put('contacts', stranger),
    put('promotions', promotion),
  ]);
  for (const [fields, status, words] of [
    [{}, 400, 'needs a catalog'],
    [{catalogId, contactId: stranger.id}, 400, 'not one of this customer’s'],
    [{promotionId: promotion.id}, 400, 'not open to this customer'],
    [{catalogId: uuid()}, 404, 'catalog that does not exist'],
    [{catalogId, customerId: uuid()}, 404, 'no such customer'],
  ]) {
    const answer = await rep.call('POST', '/shares', aShare(contact, fields));
    expect(answer.status).toBe(status);
    expect(answer.body.error.message).toContain(words);
  }
});

test('another rep can neither make, read, mail nor revoke a customer’s link', async () => {
  const {otherRep} = company;
  const own = aCustomer({assignedRepId: otherRep.user.id});
  const ownContact = aContact(own);
  await otherRep.store([put('customers', own), put('contacts', ownContact)]);
  const link = await addLink(rep, contact, {catalogId});
  const disguised = aShare(ownContact, {id: link.id, catalogId});
  const answers = [
    await otherRep.call('POST', '/shares', aShare(contact, {catalogId})),
    await otherRep.call('POST', '/shares', disguised),
    await otherRep.call('POST', `/shares/${link.id}/email`, {}),
  ];
  expect(answers.map(answer => answer.status)).toEqual([404, 404, 404]);
  expect(
    await otherRep.push(put('shares', {...disguised, revokedAt: link.sentAt})),
  ).toMatchObject([{reason: {code: 'forbidden'}}]);
  expect((await otherRep.pull()).changes.shares).toEqual([]);
});

test('with no mail server, a pull and the email route both say so', async () => {
  const link = await addLink(rep, contact, {catalogId});
  expect((await rep.call('GET', '/sync/pull')).body.canEmail).toBe(false);
  expect(await rep.call('POST', `/shares/${link.id}/email`, {})).toMatchObject({
    status: 409,
    body: {error: {code: 'emailNotSetUp'}},
  });
});

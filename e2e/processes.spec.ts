import {test as base, expect} from '@playwright/test';
import {sql} from 'kysely';
import {MailCatcher} from '../dev/stand-ins/mail-catcher';
import {ApiClient} from '../dev/testing/api-client';
import {
  aContact,
  aCustomer,
  anOrder,
  aProduct,
  aTier,
  put,
} from '../dev/testing/builders';
import {BuiltServer} from '../dev/testing/built-server';
import {addPicture} from '../dev/testing/media';
import {aCatalogOf, aShare} from '../dev/testing/shared-links';
import {addSmallCompany} from '../dev/testing/small-company';
import {postSheet} from '../dev/testing/spreadsheets';
import {MIGRATIONS} from '../server/database/migrations';
import {Operator} from './support/operator';
import {balancerOf, keepDoing, Puller} from './support/traffic';

const test = base.extend({
  catcher: async ({}, provide) => {
    const catcher = await MailCatcher.start();
    await provide(catcher);
    await catcher.stop();
  },

  /** Two servers on one database and media folder, neither started. */
  servers: async ({catcher}, provide) => {
    const first = await BuiltServer.create({SMTP_URL: catcher.url});
    const second = first.twin();
    await provide([first, second]);
    await second.stop();
    await first.close();
  },

  operator: async ({servers}, provide) => {
    const operator = await Operator.of(servers[0]);
    await provide(operator);
    await operator.close();
  },

  /** Starts both. Its clients call whichever server answers. */
  company: async ({servers}, provide) => {
    await Promise.all(servers.map(server => server.start()));
    const manager = at(balancerOf(servers), await servers[0].addFirstManager());
    await provide({manager, ...(await addSmallCompany(manager))});
  },
});

const at = (endpoint, {token, user}) => new ApiClient(endpoint, token, user);

test('two servers that start together migrate once, and share sessions and media', async ({
  servers: [first, second],
  operator,
}) => {
  const release = await operator.hold(sql`create table users ()`);
  const started = Promise.all([first.start(), second.start()]);
  await operator.untilStalled(2);
  await release();
  await started;
  const applied = await operator.rows(
    sql`select name from kysely_migration order by name`,
  );
  expect(applied.map(({name}) => name)).toEqual(Object.keys(MIGRATIONS));
  expect(await operator.rows(sql`select restored_at from sync_state`)).toEqual([
    {restored_at: null},
  ]);

  const manager = await first.addFirstManager();
  const picture = await addPicture(manager);
  await first.stop();
  expect((await at(second, manager).call('GET', picture)).status).toBe(200);
});

test('killed and cut off in the middle of pushes, two servers lose nothing, skip no number and hide no row', async ({
  servers,
  operator,
  company: {manager, rep, otherRep, customer, teapot, line},
}) => {
  const numbered = {};
  const dueTo = {everyone: [], otherRep: []};
  const submit = async (author, buyer) => {
    const order = anOrder(buyer, [[teapot, 1]]);
    const [result] = await author.push(put('orders', order));
    numbered[order.id] = result.number;
    return order;
  };
  const addProduct = async () => {
    const product = aProduct(line);
    await manager.store([put('products', product)]);
    dueTo.everyone.push(product.id);
  };
  const handOverCustomer = async () => {
    const shop = aCustomer({assignedRepId: rep.user.id});
    const [contact, tier] = [aContact(shop), aTier(teapot, 50, '9.00', shop)];
    await rep.store([put('customers', shop), put('contacts', contact)]);
    await manager.store([put('priceTiers', tier)]);
    const order = await submit(rep, shop);
    const moved = {...shop, assignedRepId: otherRep.user.id};
    await manager.store([put('customers', moved)]);
    dueTo.otherRep.push(shop.id, contact.id, tier.id, order.id);
  };
  const pullers = [manager, rep, otherRep].map(client => new Puller(client));
  const stopWork = keepDoing(
    () => submit(rep, customer),
    () => submit(rep, customer),
    () => submit(manager, customer),
    addProduct,
    handOverCustomer,
    ...pullers.map(puller => puller.pull),
  );
  const untilMoreWorkIsDone = () =>
    expect
      .poll(() => dueTo.otherRep.length, {intervals: [20]})
      .toBeGreaterThan(dueTo.otherRep.length);

  for (const server of servers) {
    for (let cuts = 0; cuts < 3; cuts++) {
      await untilMoreWorkIsDone();
      expect(await operator.cutConnections()).toBeGreaterThan(0);
    }
    await untilMoreWorkIsDone();
    const release = await operator.stallWrites();
    await operator.untilStalled();
    await server.stop();
    await release();
    await server.start();
  }
  await untilMoreWorkIsDone();
  await Promise.all(servers.map(it => it.stop().then(() => it.start())));
  await untilMoreWorkIsDone();
  await stopWork();

  const {orders} = (await manager.pull()).changes;
  expect(manager.endpoint.failures).toBeGreaterThan(0);
  expect(Object.fromEntries(orders.map(it => [it.id, it.number]))).toEqual(
    numbered,
  );
  expect(Object.values(numbered).sort()).toEqual(
    Object.keys(numbered).map((_, n) => `SO-${`${n + 1}`.padStart(5, '0')}`),
  );
  await Promise.all(pullers.map(puller => puller.expectNothingMissed()));
  const all = [...dueTo.everyone, ...dueTo.otherRep];
  expect(pullers.map(({held}) => all.filter(id => held[id]))).toEqual([
    all,
    dueTo.everyone,
    all,
  ]);
});

test('an import that is killed, then cut off, keeps what it stored and is finished by sending it again', async ({
  servers: [first, second],
  operator,
  company: {manager, rep},
}) => {
  const skus = Array.from({length: 6000}, (_, index) => `P-${index}`);
  const file = `sku,name,price\n${skus.map(sku => `${sku},Vase,5`).join('\n')}`;
  const send = server => postSheet(at(server, manager), 'products', file);
  const countStored = async () =>
    (await operator.rows(sql`select from products where name = 'Vase'`)).length;
  const puller = new Puller(rep);
  const stopPulling = keepDoing(puller.pull);

  // Lets one more batch through, and strikes during the next.
  async function interrupt(server, strike) {
    let release = await operator.stallWrites();
    const outcome = send(server).then(
      ({status}) => status,
      () => 'no answer',
    );
    await operator.untilStalled();
    const next = operator.stallWrites();
    await release();
    release = await next;
    await operator.untilStalled();
    await strike();
    await release();
    return outcome;
  }
  expect(await interrupt(first, () => first.stop())).toBe('no answer');
  expect(await interrupt(second, () => operator.cutConnections())).toBe(500);
  const kept = await countStored();
  expect(kept).toBeGreaterThan(0);
  expect(kept).toBeLessThan(skus.length);

  expect((await send(second)).body).toEqual({
    created: skus.length - kept,
    updated: 0,
    unchanged: kept,
    problems: [],
  });
  await stopPulling();
  const held = Object.values(await puller.pull());
  expect(held.flatMap(it => (it.name === 'Vase' ? it.sku : [])).sort()).toEqual(
    skus.sort(),
  );
});

test('mail in flight outlives a killed server, and a cut connection does not send it twice', async ({
  servers: [first, second],
  operator,
  catcher,
  company: {manager, rep, contact, teapot},
}) => {
  const catalog = aCatalogOf([teapot]);
  await manager.store([put('catalogs', catalog)]);
  await second.stop();

  async function strikeDuringMail(message, strike) {
    const inFlight = new Promise(arrived => {
      catcher.beforeTaking = () => new Promise(arrived);
    });
    const fields = {catalogId: catalog.id, emailTo: contact.email, message};
    const share = aShare(contact, fields);
    await rep.store([put('shares', share)]);
    const letThrough = await inFlight;
    catcher.beforeTaking = () => {};
    await strike();
    letThrough();
    await expect
      .poll(async () => (await new Puller(rep).pull())[share.id].mailStatus)
      .toBe('sent');
    return catcher.mails.flatMap(mail =>
      mail.text.includes(message) ? mail.messageId : [],
    );
  }

  expect(
    await strikeDuringMail('Cut off', () => operator.cutConnections()),
  ).toHaveLength(1);
  const ids = await strikeDuringMail('Killed', async () => {
    await first.stop();
    await second.start();
    // In place of waiting for the dead server's claim to run out.
    await operator.rows(sql`update mail_queue set due_at = queued_at`);
  });
  // Nobody heard the mail server take the first, so it goes again under the same id.
  expect(ids).toEqual([ids[0], ids[0]]);
});

test('on SIGTERM a server takes no new request, answers the one in flight and exits', async ({
  servers: [server],
  operator,
}) => {
  await server.start();
  const manager = await server.addFirstManager();
  const release = await operator.stallWrites();
  const pushed = manager.push(put('customers', aCustomer()));
  await operator.untilStalled();

  let status;
  server.stop('SIGTERM').then(ended => (status = ended));
  await expect
    .poll(() => manager.call('GET', '/health'))
    .toMatchObject({status: 503, body: {error: {code: 'stopping'}}});
  await release();
  expect(await pushed).toMatchObject([{status: 'accepted'}]);
  await expect.poll(() => status).toBe(0);
});

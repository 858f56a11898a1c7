import {execSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {createScratchDatabase} from '../../dev/databases';
import {injectedFetch} from '../../dev/stand-ins/injected-fetch';
import {MailCatcher} from '../../dev/stand-ins/mail-catcher';
import {ApiClient} from '../../dev/testing/api-client';
import {
  aContact,
  aCustomer,
  anOrder,
  aProduct,
  put,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aCatalogOf, aShare} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';
import {Tablet} from '../../dev/testing/tablet';
import {submitDraft} from '../../src/features/orders/orders.thunks';
import {selectAll} from '../../src/features/records/records.selectors';
import {saveRecord} from '../../src/features/records/records.thunks';
import {buildServer} from '../app';
import {deliverDueMail} from '../mail/deliver-mail';
import {openServices} from '../services';
import {createPusher} from '../sync/push.service';

const manual = readFileSync('docs/running.md', 'utf8');
const [BACKUP, RESTORE, AFTER_SNAPSHOT] = [
  ...manual.split('## Backup')[1].matchAll(/```sh\n(.*?)```/gs),
].map(match => match[1]);

let first, folder, cleanUp, current, manager, company;

const run = (commands, settings) =>
  execSync(`set -e\n${commands}`, {
    cwd: folder,
    env: {...process.env, ...settings},
  });

async function takeOver(settings) {
  const services = await openServices(settings, first.clock.now);
  const http = await buildServer(services, {level: 'error'});
  cleanUp.push(services.close, () => http.close());
  current = injectedFetch(http);
  return services;
}

function restoreInPlace(overrides) {
  run(AFTER_SNAPSHOT, first.services.settings);
  return takeOver({...first.services.settings, ...overrides});
}

beforeEach(async () => {
  first = await startPostgresServer();
  folder = mkdtempSync(`${tmpdir()}/linefolio-backup-`);
  cleanUp = [first.close, () => rmSync(folder, {recursive: true})];
  current = injectedFetch(first.http);
  const endpoint = {
    url: 'https://linefolio.test',
    fetch: (...request) => current(...request),
  };
  manager = await ApiClient.signIn(endpoint, first.manager.user.email);
  company = await addSmallCompany(manager);
});
afterEach(async () => {
  for (const step of cleanUp.reverse()) {
    await step();
  }
});

async function submit(tablet, customer, product) {
  const id = await tablet.writeDraft(customer, [[product, 10]]);
  await tablet.dispatch(submitDraft(id));
  return id;
}

test('after a restore as the manual gives it, devices send back what the backup lacks', async () => {
  const {rep, customer, teapot, line} = company;
  const {settings} = first.services;
  const [tablet, office] = [await Tablet.of(rep), await Tablet.of(manager)];
  await tablet.sync();
  const backedUp = await submit(tablet, customer, teapot);
  const thenDraft = await tablet.writeDraft(customer, [[teapot, 1]]);
  await tablet.sync();
  writeFileSync(`${settings.MEDIA_DIR}/picture`, 'bytes');
  run(BACKUP, settings);

  const vase = aProduct(line, {name: 'Vase', basePrice: '30.00'});
  const walkUp = aCustomer({name: 'Walk-up', accountNo: ''});
  await manager.store([
    put('products', vase),
    put('products', {...teapot, basePrice: '12.00'}),
  ]);
  await tablet.sync();
  await tablet.dispatch(submitDraft(thenDraft));
  await tablet.dispatch(saveRecord('customers', walkUp));
  await tablet.dispatch(saveRecord('contacts', aContact(walkUp)));
  const lost = await submit(tablet, walkUp, vase);
  await tablet.sync();
  await office.sync();
  const queued = await submit(tablet, walkUp, company.mug);

  const database = await createScratchDatabase();
  cleanUp.push(database.drop);
  const restored = {
    ...settings,
    DATABASE_URL: database.url,
    MEDIA_DIR: `${folder}/media`,
  };
  run(RESTORE, restored);
  await takeOver(restored);
  expect([await tablet.sync(), await office.sync()]).toEqual([true, true]);

  const {orders, customers, contacts} = (await manager.pull()).changes;
  expect(
    orders
      .sort((a, b) => a.number.localeCompare(b.number))
      .map(it => [it.id, it.number, it.total, it.recovered]),
  ).toEqual([
    [backedUp, 'SO-00001', '100.00', undefined],
    [thenDraft, 'SO-00002', '12.00', true],
    [lost, 'SO-00003', '300.00', true],
    [queued, 'SO-10002', '48.00', undefined],
  ]);
  expect(customers.find(({id}) => id === walkUp.id)).toMatchObject({
    accountNo: 'C-00001',
    assignedRepId: rep.user.id,
  });
  expect(contacts).toHaveLength(2);
  expect(selectAll.orders(tablet.state)).toHaveLength(4);
  expect(readFileSync(`${restored.MEDIA_DIR}/picture`, 'utf8')).toBe('bytes');
});

test('a restart is no restore, and without one no order gets in unpriced', async () => {
  const {rep, customer, teapot} = company;
  const epoch = async () => (await rep.call('GET', '/sync/pull')).body.epoch;
  const order = anOrder(customer, [[{...teapot, basePrice: '0.01'}, 1]], {
    status: 'accepted',
    number: 'SO-7',
  });
  const sendBack = () =>
    rep.call('POST', '/sync/recover', {entity: 'orders', records: [order]});
  const before = await epoch();
  await takeOver(first.services.settings);
  expect([await epoch(), (await sendBack()).status]).toEqual([before, 409]);

  await restoreInPlace();
  expect(await epoch()).not.toBe(before);
  await sendBack();
  expect((await manager.pull()).changes.orders).toMatchObject([
    {status: 'submitted', recovered: true},
  ]);
});

test('a restore gives a rep no customer that is not theirs, and no date in the future', async () => {
  const {rep, otherRep, customer} = company;
  const houseAccount = aCustomer();
  await manager.store([put('customers', houseAccount)]);
  await restoreInPlace();
  const records = [customer, houseAccount].map(record => ({
    ...record,
    updatedAt: '2999-01-01T00:00:00.000Z',
  }));
  await otherRep.call('POST', '/sync/recover', {entity: 'customers', records});
  expect((await otherRep.pull()).changes.customers).toEqual([]);

  await rep.call('POST', '/sync/recover', {entity: 'customers', records});
  const edit = {...customer, updatedAt: first.clock.now().toISOString()};
  expect(await manager.push(put('customers', edit))).toMatchObject([
    {status: 'accepted'},
  ]);
});

test('what one rep sends back never costs another their draft', async () => {
  const {rep, otherRep, customer, teapot} = company;
  const draft = anOrder(customer, [[teapot, 7]], {status: 'draft'});
  await rep.store([put('orders', draft)]);
  await restoreInPlace();
  const records = [
    {...draft, lines: [], updatedAt: '2999-01-01T00:00:00.000Z'},
  ];
  await otherRep.call('POST', '/sync/recover', {entity: 'orders', records});
  expect((await rep.pull()).changes.orders).toMatchObject([
    {status: 'draft', lines: [{qty: 7}]},
  ]);
  expect((await otherRep.pull()).changes.orders).toMatchObject([
    {id: draft.id, lines: []},
  ]);
});

test('mail that was waiting in the backup does not go again, and its sender is told', async () => {
  const {rep, contact, teapot} = company;
  const catcher = await MailCatcher.start();
  cleanUp.push(() => catcher.stop());
  const catalog = aCatalogOf([teapot]);
  await first.http.close();
  const changes = [
    put('catalogs', catalog),
    put(
      'shares',
      aShare(contact, {catalogId: catalog.id, emailTo: contact.email}),
    ),
  ];
  await createPusher(first.services)({user: manager.user, changes});

  const services = await restoreInPlace({SMTP_URL: catcher.url});
  await deliverDueMail(services, first.http.log);
  expect(catcher.mails).toEqual([]);
  expect((await rep.pull()).changes.shares).toMatchObject([
    {mailStatus: 'failed', mailFailure: expect.stringContaining('restored')},
  ]);
});

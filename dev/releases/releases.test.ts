import {readdirSync, readFileSync} from 'node:fs';
import {sql} from 'kysely';
import {version} from '../../package.json';
import {buildServer} from '../../server/app';
import {openDatabase} from '../../server/database/connection';
import {migrate} from '../../server/database/migrate';
import {openServices} from '../../server/services';
import {selectAll} from '../../src/features/records/records.selectors';
import {selectWaitingCount} from '../../src/features/sync/queue.selectors';
import {NewerFormatError} from '../../src/sync/storage/format';
import {synchronize} from '../../src/sync/synchronize';
import {openStore} from '../../store';
import {createScratchDatabase, readDevSettings} from '../databases';
import {injectedFetch} from '../stand-ins/injected-fetch';
import {MemoryDevice} from '../stand-ins/memory-device';
import {TestClock} from '../stand-ins/test-clock';
import {ApiClient, TEST_MANAGER} from '../testing/api-client';
import {askEverything} from './sample-day';

const RELEASES = readdirSync(__dirname).filter(name => /^\d/.test(name));
const read = (release, file) =>
  readFileSync(`${__dirname}/${release}/${file}`, 'utf8');

const cleanUp = [];
afterEach(async () => {
  while (cleanUp.length > 0) {
    await cleanUp.pop()();
  }
});

async function databaseOf(release) {
  const {url, drop} = await createScratchDatabase();
  const database = await openDatabase(url);
  cleanUp.push(drop, () => database.destroy());
  await (release
    ? sql.raw(read(release, 'database.sql')).execute(database)
    : migrate(database));
  return {url, database};
}

function deviceOf(release, send) {
  const {at, secrets, disks} = JSON.parse(read(release, 'device.json'));
  const device = new MemoryDevice(send);
  device.clockErrorMs = Date.parse(at) - Date.now();
  secrets.forEach(([key, secret]) => device.secrets.set(key, secret));
  disks.forEach(([name, values]) => device.disks.set(name, new Map(values)));
  return device;
}

const layoutOf = async ({database}) =>
  (
    await sql`
      select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
      from information_schema.columns where table_schema = 'public'
      union select indexdef from pg_indexes where schemaname = 'public' order by 1
    `.execute(database)
  ).rows;

const summaryOf = orders =>
  orders.map(it => `${it.number ?? it.status} ${it.total}`).sort();

test.each(RELEASES)(
  'what release %s stored opens whole, and its queue reaches the server',
  async release => {
    const stored = await databaseOf(release);
    const clock = new TestClock();
    clock.set(JSON.parse(read(release, 'device.json')).at);
    const services = await openServices(
      {
        ...readDevSettings(),
        DATABASE_URL: stored.url,
        MEDIA_DIR: `${__dirname}/${release}/uploads`,
        SMTP_URL: undefined,
      },
      clock.now,
    );
    const http = await buildServer(services, {level: 'error'});
    cleanUp.push(services.close, () => http.close());
    // They differ if a migration was changed after its release.
    expect(await layoutOf(stored)).toEqual(await layoutOf(await databaseOf()));

    const server = {url: 'https://linefolio.test', fetch: injectedFetch(http)};
    const manager = await ApiClient.signIn(server, TEST_MANAGER.email);
    const answers = JSON.parse(read(release, 'answers.json'));
    expect(await askEverything(manager)).toMatchObject(answers);
    const {company, shares} = answers.records;
    for (const path of [company[0].logoUrl, `/b/${shares[0].token}`]) {
      expect((await manager.call('GET', path)).status).toBe(200);
    }

    const {store, close} = await openStore(deviceOf(release, server.fetch));
    cleanUp.push(close);
    expect(selectAll.products(store.getState())).toHaveLength(2);
    expect(summaryOf(selectAll.orders(store.getState()))).toEqual([
      'Q-00001 18.00',
      'SO-00001 20.00',
      'draft 30.00',
      'pendingSync 108.00',
      'pendingSync 48.00',
    ]);
    expect(await store.dispatch(synchronize())).toBe(true);
    expect(selectWaitingCount(store.getState())).toBe(0);
    const {orders, contacts} = (await manager.pull()).changes;
    expect(summaryOf(orders)).toEqual([
      'Q-00001 18.00',
      'SO-00001 20.00',
      'SO-00002 108.00',
      'SO-00003 48.00',
      'draft 30.00',
    ]);
    expect(orders.find(({signature}) => signature)).toMatchObject({
      customerName: 'Café Zoë',
    });
    expect(contacts).toMatchObject([{phone: '555-0199'}]);
  },
);

test('a database of a later release is refused, and left as it is', async () => {
  const {url, database} = await databaseOf(version);
  await sql`
    insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z');
    update sync_state set identity = 'restored'
  `.execute(database);
  const state = () => sql`select * from sync_state`.execute(database);
  const before = await state();
  await expect(
    openServices({DATABASE_URL: url}, () => new Date()),
  ).rejects.toThrow('written by a newer Linefolio');
  expect(await state()).toEqual(before);
});

test.each([
  ['the whole device', name => name === 'linefolio'],
  ['one account', name => name !== 'linefolio'],
])(
  'what a later release stored for %s is refused, and left as it is',
  async (_, isLater) => {
    const device = deviceOf(version, fetch);
    device.disks.forEach(
      (disk, name) => isLater(name) && disk.set('format', '999'),
    );
    const operations = new Set();
    device.beforeDisk = operation => operations.add(operation);
    await expect(openStore(device)).rejects.toThrow(NewerFormatError);
    expect([...operations]).toEqual(['read']);
  },
);

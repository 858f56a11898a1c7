import {makeLargeBook} from '../../dev/large-book';
import {injectedFetch} from '../../dev/stand-ins/injected-fetch';
import {ApiClient} from '../../dev/testing/api-client';
import {aProduct, put, remove} from '../../dev/testing/builders';
import {BOTH_STORES} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {Tablet} from '../../dev/testing/tablet';
import {buildCoreServer} from '../core-app';
import {readersOf} from './log-pages';
import {pagePreparer} from './prepare-pages';
import {ReadyPages} from './ready-pages';

const FUTURE = '2999-01-01T00:00:00.000Z';
const asText = records =>
  [...records]
    .map(record =>
      JSON.stringify(
        Object.entries(record)
          .filter(([field, value]) => value !== undefined && field !== 'lines')
          .sort(),
      ),
    )
    .sort();

describe.each(BOTH_STORES)('a download from scratch on %s', (_, start) => {
  let server, manager, rep, otherRep, line, customer, book;
  beforeAll(async () => {
    server = await start();
    manager = server.manager;
    ({rep, otherRep, line, customer} = await addSmallCompany(manager));
    book = makeLargeBook({repId: rep.user.id, scale: 0.1});
    await manager.store(
      ['productLines', 'products', 'priceTiers'].flatMap(entity =>
        book[entity].map(record => put(entity, record)),
      ),
    );
  });
  afterAll(() => server.close());

  async function expectSameAsPull(client, tablet) {
    expect(await tablet.sync()).toBe(true);
    for (const [entity, records] of Object.entries(
      (await client.pull()).changes,
    )) {
      expect(asText(tablet.state.book.tables[entity].values()).join()).toBe(
        asText(records).join(),
      );
    }
  }

  test('gives each user what a pull does', async () => {
    for (const client of [manager, rep, otherRep]) {
      await expectSameAsPull(client, await Tablet.of(client));
    }
  });

  test('never serves a ready page that has gone stale', async () => {
    await (await Tablet.of(rep)).sync();
    await manager.store([
      put('products', {
        ...book.products[0],
        name: 'Renamed',
        updatedAt: FUTURE,
      }),
      put('customers', {...customer, assignedRepId: otherRep.user.id}),
    ]);
    expect((await rep.call('GET', '/sync/book/own')).body).not.toContain(
      customer.name,
    );
    expect((await rep.call('GET', '/sync/book/common')).body).not.toContain(
      book.products[0].sku,
    );
    await expectSameAsPull(rep, await Tablet.of(rep));
  });

  test('is made ready after many changes, once they have stopped', async () => {
    const pages = new ReadyPages();
    const made = jest.spyOn(pages, 'get');
    const step = pagePreparer(server.services.records, pages);
    await step();
    await manager.store([put('products', aProduct(line))]);
    await step();
    expect(made).not.toHaveBeenCalled();
    await step();
    const ready = await Promise.all(made.mock.results.map(it => it.value));

    made.mockClear();
    await step();
    expect(made).not.toHaveBeenCalled();
    const http = await buildCoreServer(server.services, {}, pages);
    const endpoint = {url: server.url, fetch: injectedFetch(http)};
    for (const {token, user} of [manager, rep, otherRep]) {
      const tablet = await Tablet.of(new ApiClient(endpoint, token, user));
      expect(await tablet.sync()).toBe(true);
    }
    await http.close();
    const served = await Promise.all(made.mock.results.map(it => it.value));
    expect(new Set([...ready, ...served]).size).toBe(ready.length);
    expect(new Set(served).size).toBe(ready.length);
  });

  test('has each page made once, however many ask for it together', async () => {
    const pages = new ReadyPages();
    const made = await Promise.all(
      [manager, rep, otherRep].map(({user}) =>
        server.services.records.read(snapshot =>
          pages.get(snapshot, user, '', {
            after: 0n,
            ...readersOf('common', user),
          }),
        ),
      ),
    );
    expect(new Set(made).size).toBe(1);
  });

  test('goes on where it was cut off, and catches up with what changed meanwhile', async () => {
    const tablet = await Tablet.of(rep);
    const isLaterPage = url => /common.*since=2/.test(url);
    tablet.device.intercept = (send, url) =>
      isLaterPage(url) ? Promise.reject(new Error('Cut')) : send();
    expect(await tablet.sync()).toBe(false);
    await manager.store([
      remove('priceTiers', book.priceTiers[0]),
      put('products', aProduct(line)),
    ]);
    await tablet.restart();

    const asked = [];
    tablet.device.intercept = (send, url) => asked.push(url) && send();
    await expectSameAsPull(rep, tablet);
    expect(asked.filter(url => url.includes('common')).every(isLaterPage)).toBe(
      true,
    );
  });
});

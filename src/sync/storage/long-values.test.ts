import {MemoryDevice} from '../../../dev/stand-ins/memory-device';
import {aCatalog, aLine, aProduct, put} from '../../../dev/testing/builders';
import {startMemoryServer} from '../../../dev/testing/core-server';
import {addSmallCompany} from '../../../dev/testing/small-company';
import {Tablet} from '../../../dev/testing/tablet';
import {LIMITS} from '../../../models/limits';
import {selectOrder} from '../../features/orders/orders.selectors';
import {editDraft, submitDraft} from '../../features/orders/orders.thunks';
import {saveRecord} from '../../features/records/records.thunks';
import {withLongValues} from './long-values';

const times = (length, make) => Array.from({length}, (_, at) => make(at));

describe('a device that, like Android, cannot read a value over 2 MB', () => {
  let server, company;
  beforeEach(async () => {
    server = await startMemoryServer();
    company = await addSmallCompany(server.manager);
  });
  afterEach(() => server.close());

  async function androidOf(client) {
    const device = new MemoryDevice(server.fetch);
    device.beforeDisk = (operation, key) =>
      device.disks.forEach(disk => {
        const bytes = Buffer.byteLength(disk.get(key) ?? '');
        if (operation === 'read' && bytes > 2e6) {
          throw new Error(`Row too big: ${key} has ${bytes} bytes`);
        }
      });
    const tablet = await Tablet.of(client, device);
    await tablet.sync();
    return tablet;
  }

  async function syncBetweenRestarts(tablet) {
    await tablet.restart();
    expect(await tablet.sync()).toBe(true);
    await tablet.restart();
  }

  test('keeps the largest order: queued, returned for every row, and numbered', async () => {
    const longest = (at, length) => `${at}`.padEnd(length, '茶');
    const line = aLine({name: longest(0, LIMITS.name)});
    const products = times(LIMITS.orderRows, at =>
      aProduct(line, {
        sku: longest(at, LIMITS.code),
        name: longest(at, LIMITS.name),
      }),
    );
    const priceAllAt = basePrice =>
      server.manager.store([
        put('productLines', line),
        ...products.map(it => put('products', {...it, basePrice})),
      ]);
    await priceAllAt('10.00');
    const tablet = await androidOf(company.rep);
    const id = await tablet.writeDraft(company.customer, []);
    const lines = products.map((product, at) => ({
      productId: product.id,
      qty: 1,
      note: longest(at, LIMITS.name),
    }));
    await tablet.dispatch(editDraft(id, draft => ({...draft, lines})));
    await tablet.dispatch(submitDraft(id));

    await priceAllAt('11.00');
    await syncBetweenRestarts(tablet);
    expect(selectOrder(tablet.state, id).returnReason.problems).toHaveLength(
      LIMITS.orderRows,
    );

    await tablet.dispatch(submitDraft(id));
    await syncBetweenRestarts(tablet);
    const second = await androidOf(company.rep);
    await second.restart();
    for (const {state} of [tablet, second]) {
      expect(selectOrder(state, id)).toMatchObject({
        number: 'SO-00001',
        total: '22000.00',
        lines,
      });
    }
  });

  test('keeps the largest catalog', async () => {
    const perPage = LIMITS.hotspotsPerCatalog / LIMITS.catalogPages;
    const catalog = aCatalog({
      pages: times(LIMITS.catalogPages, page => ({
        imageUrl: `/media/${company.mug.id}`,
        hotspots: times(perPage, at => {
          const x = 1 / (page * perPage + at + 3);
          return {x, y: x, w: x, h: x, productId: company.teapot.id};
        }),
      })),
    });
    const tablet = await androidOf(server.manager);
    await tablet.dispatch(saveRecord('catalogs', catalog));
    await syncBetweenRestarts(tablet);
    expect(tablet.state.book.tables.catalogs.get(catalog.id).pages).toEqual(
      catalog.pages,
    );
  });
});

test('a long value is the old one or the new, wherever the disk fails, and leaves no parts behind', async () => {
  const [before, after] = ['"🫖', '"☕'].map(it => it + '🫖'.repeat(600_000));
  for (let steps = 0; steps < 8; steps++) {
    const device = new MemoryDevice(fetch);
    const open = () => withLongValues(device.openStorage('a'), device.newId);
    const storage = open();
    await storage.setMany({key: before});
    let left = steps;
    device.beforeDisk = () => (left-- > 0 ? undefined : Promise.reject('Full'));
    const expected = await storage.setMany({key: after}).then(
      () => after,
      () => before,
    );

    device.beforeDisk = () => {};
    const disk = device.disks.get('a');
    disk.forEach((text, key) => disk.set(key, Buffer.from(text).toString()));
    const reopened = open();
    expect(await reopened.getAllKeys()).toEqual(['key']);
    expect((await reopened.getMany(['key'])).key === expected).toBe(true);
    await reopened.removeMany(['key']);
    expect(disk.size).toBe(0);
  }
});

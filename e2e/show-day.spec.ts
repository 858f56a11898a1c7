import {readFile} from 'node:fs/promises';
import {require as requireThroughTsx} from 'tsx/cjs/api';
import {
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aTier,
  put,
} from '../dev/testing/builders';
import {expect, test} from './support/fixtures';
import {scanByHand} from './support/scanners';

// It uses `import.meta`, which Playwright's own loader does not take.
const {textOfPages} = requireThroughTsx('../dev/testing/pdf-text', __filename);

const LATER = '2021-01-01T00:00:00.000Z';
const plateCode = index => `20000000000${index % 8}`;
const plateCodes = count =>
  Array.from({length: count}, (_, at) => plateCode(at));

/** Both customers have bought tapers. Since then tapers went up, and the urn was dropped. */
async function stockTheStand(manager, {rep, line, teapot, customer}) {
  const candles = aLine({name: 'Candles', minOrderAmount: '200.00'});
  const taper = aProduct(candles, {name: 'Taper', basePrice: '6.00'});
  const urn = aProduct(line, {name: 'Urn'});
  const heron = aCustomer({name: 'Blue Heron', assignedRepId: rep.user.id});
  const products = [
    taper,
    urn,
    aProduct(candles, {name: 'Pillar', sku: 'PIL-1', basePrice: '150.00'}),
    aProduct(candles, {name: 'Votive', basePrice: '5.00'}),
    ...plateCodes(8).map((barcode, at) =>
      aProduct(line, {name: `Plate ${at}`, barcode, basePrice: '2.50'}),
    ),
  ];
  await manager.store([
    put('productLines', candles),
    ...products.map(product => put('products', product)),
    put('priceTiers', aTier(teapot, 12, '9.00')),
    put('customers', heron),
  ]);
  await rep.store([
    put(
      'orders',
      anOrder(heron, [
        [taper, 40],
        [urn, 1],
      ]),
    ),
    put('orders', anOrder(customer, [[taper, 34]])),
  ]);
  await manager.store([
    put('products', {...taper, basePrice: '6.50', updatedAt: LATER}),
    put('products', {...urn, active: false, updatedAt: LATER}),
  ]);
}

/** Counted in the page, so that no way of tapping is left out. */
async function tapsFromHome(app, errand) {
  await expect(app.role('heading', 'Home')).toBeVisible();
  const counter = await app.page.evaluateHandle(() => {
    const count = {taps: 0};
    addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });
  await errand();
  return counter.evaluate(count => count.taps);
}

async function sign(app) {
  await app.tap('Sign');
  const {x, y} = await app.role('img', 'Sign here').boundingBox();
  const {mouse} = app.page;
  await mouse.move(x + 60, y + 120);
  await mouse.down();
  await mouse.move(x + 160, y + 40, {steps: 3});
  await mouse.move(x + 400, y + 130, {steps: 3});
  await mouse.up();
  await app.fill({'Name of the signer': 'Pat Buyer'});
  await app.tap('Save signature');
  await expect(app.button('Signed')).toBeVisible();
}

test('a day at a show with no network', async ({company, manager, openApp}) => {
  await stockTheStand(manager, company);
  const app = await openApp(company.rep);
  await app.untilInstalled();
  await app.setOffline(true);

  const seen = [];
  async function submit(customerName, total) {
    await expect(app.total).toContainText(`$${total}`);
    await app.tap('Submit');
    await expect(app.text('Saved on this device')).toBeVisible();
    seen.push({customerName, total});
  }

  await test.step('a customer walks up', async () => {
    await app.tap('New order');
    await app.tap('New customer');
    await app.fill({Name: 'Walk-up Wares'});
    await app.tap('Save');
    await expect(app.total).toBeVisible();
    await scanByHand(app, ...plateCodes(20));
    await expect(app.total).toContainText('$50.00');
  });

  await test.step('a second buyer takes a price break', async () => {
    await app.tap('New order');
    await app.tap(/^Corner Gifts/);
    await expect(app.total).toContainText('$0.00');
    await scanByHand(app, 'TEA-1', 'PIL-1');
    const teapots = app.role('group', 'Teapot').getByRole('textbox');
    await teapots.fill('11');
    await expect(
      app.button('Pay $2.00 less: 1 more, each $9.00'),
    ).toBeVisible();
    await teapots.fill('8');
    await app.tap('4 more and each costs $9.00');
    await expect(teapots).toHaveValue('12');
  });

  await test.step('a minimum is closed from the suggestions', async () => {
    const bar = app.role('progressbar', 'Minimum of Candles');
    await expect(bar).toHaveAttribute('aria-valuenow', '75');
    await app.tap('Suggest products of Candles');
    await expect(app.button(/Add \d/)).toHaveText([
      /Taper.*Bought 34 on.*Add 8\$52.00/,
      /Votive.*Add 10\$50.00/,
      /Pillar.*Add 1\$150.00/,
    ]);
    await app.tap(/^Taper/);
    await expect(app.text('Minimum met')).toBeVisible();
  });

  await test.step('the buyer signs, and gets a PDF', async () => {
    await sign(app);
    await app.tap('Note on Taper');
    await app.fill({Note: 'Ivory only'});
    await app.tap('Done');
    await sign(app);
    await app.tap(/^Order details/);
    await app.fill({'Cancel by': '2041-06-30'});
    await app.tap('Done');
    await app.expectAccessible();
    await submit('Corner Gifts', '310.00');
    await app.tap('PDF');
    const download = app.page.waitForEvent('download');
    await app.tap(/^(Download|Share or print)$/);
    const [text] = await textOfPages(
      await readFile(await (await download).path()),
    );
    for (const shown of [
      '$310.00',
      'Ivory only',
      'Jun 30, 2041',
      'Pat Buyer',
    ]) {
      expect(text).toContain(shown);
    }
    await app.tap('Back');
  });

  await test.step('the first buyer goes on, with a list and a reload', async () => {
    await app.tap(/Walk-up Wares/);
    await expect(app.total).toContainText('$50.00');
    await scanByHand(app, ...plateCodes(20));
    await app.menu('Paste a list');
    await app.fill({'SKUs and quantities': 'TEA-1\t3\n7 x MUG-7'});
    await app.tap('Add rows');
    await expect(app.field('SKUs and quantities')).toHaveValue('7 x MUG-7');
    await app.fill({'SKUs and quantities': '7 x MUG-6'});
    await app.tap('Add rows');
    await expect(app.toast).toContainText('Rounded up to whole cases: MUG-6');
    await app.page.reload();
    await submit('Walk-up Wares', '178.00');
    await app.tap('Back');
  });

  await test.step('a reorder takes 4 taps', async () => {
    const taps = await tapsFromHome(app, async () => {
      await app.tap('New order');
      await app.tap(/^Blue Heron/);
      await app.tap(/^Reorder SO-00001/);
      await expect(app.role('region', 'Order')).toContainText(
        'Urn is no longer sold, and was left out.Taper was $6.00 and is now $6.50.',
      );
      await submit('Blue Heron', '260.00');
    });
    expect(taps).toBe(4);
    await app.tap('Back');
  });

  await test.step('an order through Scanner takes 5 taps', async () => {
    const taps = await tapsFromHome(app, async () => {
      await app.tap('New order');
      await app.tap(/^Blue Heron/);
      await app.tap('Scan');
      await expect(app.text('Ready to scan')).toBeVisible();
      await scanByHand(app, 'MUG-6', 'MUG-6');
      await app.tap(/^Review/);
      await submit('Blue Heron', '48.00');
    });
    expect(taps).toBe(5);
  });

  await test.step('the network returns', async () => {
    await app.setOffline(false);
    await expect(app.text('Order SO-00006')).toBeVisible({timeout: 30_000});
    const orders = (await manager.pull()).changes.orders
      .sort((a, b) => a.number.localeCompare(b.number))
      .slice(2);
    expect(orders.map(order => order.status)).toEqual(
      seen.map(() => 'submitted'),
    );
    expect(
      orders.map(({customerName, total}) => ({customerName, total})),
    ).toEqual(expect.arrayContaining(seen));
    const signed = orders.find(order => order.signature);
    // A touch lands on a whole pixel, which may be a unit off in the signature's box.
    expect(signed.signature.path).toMatch(/^M(59|60) (119|120)(L\d+ \d+){4,}$/);
  });
});

test('buyer view leaves only products and this customer’s order, also after a reload', async ({
  company,
  manager,
  server,
  openApp,
}) => {
  await stockTheStand(manager, company);
  const app = await openApp(company.rep);
  const everything = app.page.locator('body');
  await app.startOrder('Blue Heron');
  const theirDraft = app.page.url();
  await app.tap('Back');
  await app.tab('Orders');
  await app.tap(/^Corner Gifts/);
  await app.tap('Reorder');
  await expect(app.total).toContainText('$221.00');
  await app.role('checkbox', 'Bought before').click();
  await expect(app.text('1,000 in stock')).toHaveCount(1);

  await app.menu('Buyer view');
  await expect(app.text('In stock')).toHaveCount(1);
  await app.tap('New order');
  await expect(everything).not.toContainText(/Blue Heron|1,000|Sales by/);
  await app.tap('Close');
  await app.tap('Back');
  await expect(app.role('tab')).toHaveText([/Catalogs/, /Products/]);

  for (const address of [theirDraft, `${server.url}/app/sync`]) {
    await app.page.goto(address);
    await expect(app.text('Hidden in buyer view')).toBeVisible();
    await expect(everything).not.toContainText('Blue Heron');
  }
  await app.tap('Back');
  await app.tap('Leave buyer view');
  await app.tab('Orders');
  await expect(app.text('Blue Heron')).toHaveCount(2);
});

import {readFile} from 'node:fs/promises';
import {anOrder, put} from '../dev/testing/builders';
import {csv} from '../dev/testing/spreadsheets';
import {PHONE} from './support/app';
import {expect, test} from './support/fixtures';

async function choose(app, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function downloaded(app, button) {
  const download = app.page.waitForEvent('download');
  await app.tap(button);
  return readFile(await (await download).path());
}

test('a manager corrects a column, answers a question and imports', async ({
  server,
  manager,
  company,
  openApp,
}) => {
  const app = await openApp(manager);
  await app.page.goto(`${server.url}/app/admin/import/products`);
  await choose(
    app,
    csv(
      'Spring list',
      'Our ref;Name;Price',
      'JUG-1;Jug;1,250',
      'TEA-1;Teapot;11',
      'CUP-1;Cup;',
    ),
  );
  await expect(app.text(/No column holds the SKU/)).toBeVisible();
  await app.field('SKU').selectOption('Our ref');
  await app.role('radio', '1250, a whole number').click();
  await app.field('Line for products without one').selectOption('Tableware');
  await expect(app.text('No price.')).toBeVisible();
  await expect(app.text('Row 5')).toBeVisible();
  await app.tab('To change: 1');
  await expect(app.text('Price: $10.00 → $11.00')).toBeVisible();
  await app.expectAccessible();
  expect((await manager.pull()).changes.products).toHaveLength(2);

  await app.tap('Import 2 changes');
  await expect(app.text('Import finished')).toBeVisible();
  expect((await company.rep.pull()).changes.products).toContainEqual(
    expect.objectContaining({
      sku: 'JUG-1',
      basePrice: '1250.00',
      lineId: company.line.id,
    }),
  );

  await app.tap('Another file');
  await app.role('radio', 'Customers').click();
  const template = await downloaded(app, 'Excel template');
  await app.setOffline(true);
  await choose(app, template);
  await expect(app.text(/server cannot be reached/)).toBeVisible();
  await app.setOffline(false);
  await app.tap('Try again');
  await expect(app.role('tab', 'To create: 2')).toBeVisible();
});

test('accepted orders are handed over once, even if the download fails', async ({
  server,
  manager,
  company,
  openApp,
}) => {
  const {rep, customer, teapot} = company;
  const orders = [1, 2].map(qty => anOrder(customer, [[teapot, qty]]));
  await rep.store(orders.map(order => put('orders', order)));
  await manager.store([put('orders', {...orders[0], status: 'accepted'})]);
  const app = await openApp(manager, {
    viewport: PHONE,
    serviceWorkers: 'block',
  });
  const numbersIn = async button =>
    String(await downloaded(app, button)).match(/SO-\d+/g);
  await app.page.goto(`${server.url}/app/admin/export/orders`);
  await app.field('Status').selectOption('Submitted');
  await expect(app.text('1 order')).toBeVisible();
  await app.tab('CSV');
  expect(await numbersIn('Download CSV file')).toEqual(['SO-00002']);

  await app.tap('Hand over');
  await app.page.route(/export-batches\//, route => route.abort(), {times: 1});
  await app.tap('Export as CSV');
  await expect(
    app.text('Batch 1 was made, but did not download'),
  ).toBeVisible();
  await expect(app.text('Nothing is waiting')).toBeVisible();
  await app.expectAccessible();
  expect(await numbersIn('Download batch 1')).toEqual(['SO-00001']);
});

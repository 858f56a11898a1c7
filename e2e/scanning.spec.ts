import {aProduct, put} from '../dev/testing/builders';
import {chromiumOptions} from '../dev/testing/chromium';
import {PHONE} from './support/app';
import {expect, test} from './support/fixtures';
import {camera, scanByHand} from './support/scanners';

test.use({launchOptions: chromiumOptions(...camera.chromiumFlags)});
test.beforeEach(() => camera.plugIn());
test.afterEach(() => camera.unplug());

const TEAPOT = '012345678905';

const quantityOf = (app, name) => app.role('group', name).getByRole('textbox');

test('acceptance check 4: the camera adds 1 unit in each format, offline, and names an unknown code', async ({
  company,
  manager,
  openApp,
}) => {
  const vase = aProduct(company.line, {name: 'Vase', barcode: '4006381333931'});
  const tray = aProduct(company.line, {name: 'Tray', sku: 'TR 20/b'});
  await manager.store([put('products', vase), put('products', tray)]);
  const app = await openApp(company.rep, {permissions: ['camera']});
  await app.untilInstalled();
  await app.setOffline(true);
  await app.page.reload();
  await app.startOrder('Corner Gifts');
  await app.tap('Scan');
  const lastScan = app.role('region', 'Last scan');
  for (const [format, code, shown] of [
    ['ean13', vase.barcode, 'Vase'],
    ['upca', TEAPOT, 'Teapot'],
    ['code128', tray.sku, 'Tray'],
    ['ean13', '5901234123457', 'No product for code'],
  ]) {
    await camera.show(format, code);
    await expect(lastScan).toContainText(shown);
    // Held for many frames, it still counts once.
    await app.page.waitForTimeout(400);
  }
  await app.expectAccessible();
  await app.tap('Review · $30.00');
  for (const name of ['Vase', 'Teapot', 'Tray']) {
    await expect(quantityOf(app, name)).toHaveValue('1');
  }
});

test('acceptance check 5: with the camera denied, Scanner takes typed codes', async ({
  company,
  manager,
  openApp,
}) => {
  const retired = {name: 'Urn', sku: '70', active: false};
  await manager.store([put('products', aProduct(company.line, retired))]);
  const app = await openApp(company.rep, {viewport: PHONE});
  const lastScan = app.role('region', 'Last scan');
  async function enter(code) {
    await app.field('Barcode or SKU').fill(code);
    await app.page.keyboard.press('Enter');
  }
  await app.tab('Products');
  await app.tap('Scan');
  await expect(app.text('The camera is not allowed')).toBeVisible();
  for (const key of ['7', '0', 'Enter code']) {
    await app.tap(key);
  }
  await expect(lastScan).toContainText('Urn is no longer sold');

  // With no order open, a code shows its product.
  await enter(TEAPOT);
  await app.tap('Add to order');
  await app.tap(/^Corner Gifts/);
  await app.tap('Back');

  await enter('mug-6');
  await scanByHand(app, 'MUG-6');
  await expect(app.field('Quantity of Mug')).toHaveValue('12');
  await app.expectAccessible();
  await lastScan.getByRole('button', {name: 'Undo'}).click();
  await expect(app.field('Quantity of Mug')).toHaveValue('6');
  await scanByHand(app, TEAPOT);
  await app.tap('Review · $44.00');
  await expect(quantityOf(app, 'Teapot')).toHaveValue('2');
});

test('a handheld scan is a scan wherever the focus is', async ({
  company,
  manager,
  openApp,
}) => {
  await manager.store([
    put('products', aProduct(company.line, {name: 'Jug', sku: 'JUG 20'})),
    put('products', aProduct(company.line, {name: 'Tray', sku: '1045'})),
  ]);
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts');

  // Neither the space nor the Enter presses the button again.
  await app.button('Add Mug').first().click();
  await scanByHand(app, 'JUG 20');

  await quantityOf(app, 'Jug').click();
  await scanByHand(app, '1045', '1045', TEAPOT);

  await quantityOf(app, 'Mug').fill('18');
  await app.page.waitForTimeout(500);
  await scanByHand(app, '99887');
  await expect(app.toast).toContainText('No product for code99887');

  await app.search('tea');
  await app.page.waitForTimeout(500);
  await scanByHand(app, TEAPOT, TEAPOT);
  await expect(app.role('searchbox')).toHaveValue('tea');
  await expect(app.toast).toContainText('Teapot: 3 on the order');
  await app.tap('Undo');

  const wanted = {Mug: '18', Jug: '1', Tray: '2', Teapot: '2'};
  for (const [name, qty] of Object.entries(wanted)) {
    await expect(quantityOf(app, name)).toHaveValue(qty);
  }
});

import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {anOrder, aProduct, put} from '../dev/testing/builders';
import {openSection, pick, saveForm} from './support/console';
import {expect, test} from './support/fixtures';

test('a company goes from an empty database to an accepted, exported order through the screens alone', async ({
  manager,
  openApp,
}) => {
  const office = await openApp(manager, {timezoneId: 'America/Chicago'});
  const nextStep = step => office.tap(`Next: ${step}`);

  await office.expectAccessible();
  await office.tap(/^Create your first product line/);
  await saveForm(office, {Name: 'Tableware', 'Minimum order amount': '100'});
  await nextStep('Add your products');
  await office.tap('New product');
  await saveForm(office, {
    Name: 'Teapot',
    SKU: 'TEA-1',
    'Base price': '10.5',
    'Case pack': '6',
  });
  await nextStep('Set your payment terms');
  await saveForm(office, {Name: 'Net 30', 'Days to pay': '30'});
  await nextStep('Add your reps');
  await office.fill({
    Name: 'Riley Rep',
    Email: manager.user.email,
    Password: 'first day',
  });
  await office.tap('Save');
  await expect(office.role('alert')).toContainText(
    'Morgan Manager already has this',
  );
  await saveForm(office, {Email: 'riley@example.com'});
  await nextStep('Add your customers');
  await office.tap('New customer');
  await office.field('Payment terms').selectOption('Net 30');
  await saveForm(office, {Name: 'Corner Gifts'});
  await office.tap(/^Riley Rep/);
  await nextStep('Enter your company details');
  await expect(office.button(/^Time zone: Chicago/)).toBeVisible();
  await pick(office, 'Currency', 'france');
  await saveForm(office, {
    'Company name': 'Hearth & Home',
    'Order number prefix': 'HH-',
  });
  await expect(office.role('tab', 'Get started')).toBeHidden();
  await office.sync();

  const tablet = await openApp();
  await tablet.signIn('riley@example.com', 'first day');
  await tablet.startOrder('Corner Gifts');
  await tablet.setQuantity('Teapot', 7);
  await tablet.tap('Submit');
  await expect(tablet.toast).toContainText('Submitted as HH-00001');

  await office.tab(/^Order desk/);
  await office.sync();
  await office.tap(/HH-00001/);
  await expect(office.total).toContainText('€126.00');
  await office.tap('Accept');
  await office.tap('Hand over');
  const downloaded = office.page.waitForEvent('download');
  await office.tap('Export as CSV');
  const exported = await readFile(await (await downloaded).path(), 'utf8');
  expect(
    Papa.parse(exported, {header: true, skipEmptyLines: true}).data,
  ).toMatchObject([
    {
      number: 'HH-00001',
      rep: 'riley@example.com',
      sku: 'TEA-1',
      qty: '12',
      price: '10.50',
      terms: 'Net 30',
    },
  ]);
});

test('the console checks a manager’s edits, offline too, and shows one that the server refused', async ({
  company,
  manager,
  openApp,
}) => {
  const {teapot, mug, customer} = company;
  await company.rep.store([put('orders', anOrder(customer, [[mug, 6]]))]);
  const app = await openApp(manager);
  const {keyboard} = app.page;
  await app.setOffline(true);

  await openSection(app, 'Products');
  await app.tap('Add or import');
  await app.tap('New product');
  await app.fill({
    Name: 'Jug',
    SKU: 'tea-1',
    Barcode: '0012345678905',
    'Base price': '1,200',
  });
  await keyboard.press('Enter');
  await expect(app.role('alert')).toHaveText(/^Enter a price/);
  await app.fill({'Base price': '12'});
  await keyboard.press('Enter');
  await expect(app.role('alert')).toHaveText([
    'Teapot already has this.',
    'Teapot already has this.',
  ]);
  await app.expectAccessible();
  await saveForm(app, {SKU: 'JUG-1', Barcode: ''});

  await app.tab('Inventory');
  await app.tap('Sort by Stock');
  await app.field('Stock of Jug').focus();
  await keyboard.type('5000\n12x');
  await keyboard.press('Tab');
  await keyboard.type('-3\n');
  await expect(app.toast).toContainText('The stock of Mug was not changed');
  await app.expectAccessible();

  await app.tab('Price tiers');
  await app.tap('New price tier');
  await pick(app, 'Product', 'tea-1');
  await saveForm(app, {'From quantity': '12', 'Unit price': '9'});
  await app.tap('Add or import');
  await app.tap('New price tier');
  await app.fill({'From quantity': '12', 'Unit price': '8.125'});
  await app.tap('Save');
  await expect(app.role('alert')).toContainText('already starts here');
  await pick(app, 'Customer', 'corner');
  await app.tap('Save');
  await app.tap(/^Teapot.*Everyone/);
  await app.tap('Delete');
  await app.tap('Delete');

  await app.tab('Promotions');
  await app.tap('New promotion');
  await app.tap(/^Products:/);
  await app.tap('All lines');
  await app.tap('Tableware');
  await app.tap('Select all 3');
  await app.role('checkbox', /^Jug/).click();
  await app.tap('Done');
  await saveForm(app, {Name: 'Show special', Discount: '12.5'});

  await app.tab('Products');
  await app.tap(/^Mug/);
  await app.tap('Delete');
  await expect(app.text(/^In use by 1 promotion, 1 order\./)).toBeVisible();
  await app.tap('Make inactive');

  await manager.store([
    put('products', aProduct(company.line, {sku: 'JUG-1', name: 'Pitcher'})),
  ]);
  await app.setOffline(false);
  await expect(app.role('alert')).toContainText(
    'Jug: Pitcher already has this SKU.',
  );
  await app.tap(/^Jug.*Refused/);
  await saveForm(app, {SKU: 'JUG-2'});
  await app.sync();
  await expect(app.role('alert')).toBeHidden();

  // What a sync brings while a form is open outlasts that form's Save.
  await app.tap(/^Teapot/);
  await app.fill({'Base price': '11'});
  const stocked = (await manager.pull()).changes.products.find(
    ({id}) => id === teapot.id,
  );
  expect(stocked.stockQty).toBe(-3);
  await manager.store([
    put('products', {
      ...stocked,
      name: 'Big Teapot',
      stockQty: 77,
      updatedAt: '2999-01-01T00:00:00Z',
    }),
  ]);
  await app.setOffline(true);
  await app.setOffline(false);
  await expect(app.page.getByText('Big Teapot')).toBeVisible();
  await app.tap('Save');
  await app.sync();

  const {products, priceTiers, promotions} = (await manager.pull()).changes;
  expect(Object.fromEntries(products.map(it => [it.sku, it]))).toMatchObject({
    'JUG-2': {basePrice: '12.00', stockQty: 5000},
    'MUG-6': {stockQty: 1000, active: false},
    'TEA-1': {basePrice: '11.00', stockQty: 77},
  });
  expect(priceTiers).toMatchObject([
    {
      productId: teapot.id,
      customerId: customer.id,
      minQty: 12,
      unitPrice: '8.125',
    },
  ]);
  expect(promotions).toMatchObject([
    {percentOff: '12.5', productIds: [mug.id, teapot.id], customerIds: []},
  ]);
});

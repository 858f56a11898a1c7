import {aCustomer, aPromotion, aTier, put} from '../dev/testing/builders';
import {PHONE} from './support/app';
import {expect, test} from './support/fixtures';

const ordersOn = async client => (await client.pull()).changes.orders;

test('acceptance check 1: 12 at a tier of 9.00 come to 108.00', async ({
  company,
  manager,
  openApp,
}) => {
  await manager.store([put('priceTiers', aTier(company.teapot, 12, '9.00'))]);
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Teapot', 12);
  await expect(app.role('group', 'Teapot')).toContainText('$108.00');
  await expect(app.total).toContainText('$108.00');
  await app.expectAccessible();
});

test('acceptance check 2: a shortfall blocks Submit but not Save draft', async ({
  company,
  manager,
  openApp,
}) => {
  await manager.store([
    put('productLines', {...company.line, minOrderAmount: '200.00'}),
  ]);
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Teapot', 15);
  await app.tap('Submit');
  await expect(app.role('alert')).toContainText(
    'Tableware is $50.00 short of its $200.00 minimum.',
  );
  await app.tap('Save draft');
  await expect(app.toast).toContainText('Draft saved');
  await app.sync();
  expect(await ordersOn(manager)).toMatchObject([
    {status: 'draft', total: '150.00'},
  ]);
});

test('acceptance check 10: a draft quote converts to an order', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts', 'New quote');
  await app.setQuantity('Teapot', 3);
  await app.tap('Convert to order');
  await expect(app.role('heading', 'Order editor')).toBeVisible();
  await expect(app.role('group', 'Teapot')).toContainText('$30.00');
  await app.tap('Back');
  await app.tab('Quotes');
  await expect(app.text('Converted')).toBeVisible();
  await app.sync();
  const orders = await ordersOn(manager);
  const quote = orders.find(order => order.type === 'quote');
  expect(quote.status).toBe('converted');
  expect(orders.find(order => order.type === 'order')).toMatchObject({
    sourceQuoteId: quote.id,
    lines: quote.lines,
  });
});

test('a quantity is rounded to the case, and one that is none changes nothing', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Mug', 7);
  await expect(app.toast).toContainText(
    'Rounded up from 7 to 12: sold in cases of 6.',
  );
  for (const [typed, message] of [
    ['0', 'at least 1'],
    ['-1', 'at least 1'],
    ['1.5', 'a whole number'],
  ]) {
    const field = app.role('group', 'Mug').getByRole('textbox');
    await field.clear();
    await field.pressSequentially(typed);
    await field.press('Enter');
    await expect(app.toast).toContainText(
      `“${typed}” was not taken. A quantity is ${message}`,
    );
    await expect(field).toHaveValue('12');
  }
  await app.tap('Remove Mug');
  await app.tap('Undo');
  await expect(app.total).toContainText('$48.00');
});

test('a typed quantity replaces the old one, also if its first key follows the tap at once', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep, {hasTouch: true});
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Mug', 12);
  const field = app.role('group', 'Mug').getByRole('textbox');
  for (const [press, typed] of [
    ['click', '24'],
    ['tap', '36'],
  ]) {
    await field[press]();
    await app.page.keyboard.type(`${typed}\n`);
    await expect(field).toHaveValue(typed);
    await expect(field).not.toBeFocused();
  }

  await field.evaluate(async input => {
    input.focus();
    await Promise.resolve();
    document.execCommand('insertText', false, '1');
    await new Promise(resolve => setTimeout(resolve, 10));
  });
  await app.page.keyboard.type('8');
  await expect(field).toHaveValue('18');
  await expect(app.total).toContainText('$72.00');
});

test('a rep serves two buyers at once, each at their own prices', async ({
  company,
  manager,
  openApp,
}) => {
  const second = aCustomer({
    name: 'Blue Heron',
    assignedRepId: company.rep.user.id,
  });
  await manager.store([
    put('customers', second),
    put('priceTiers', aTier(company.teapot, 1, '8.00', second)),
  ]);
  const app = await openApp(company.rep);
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Teapot', 5);
  await app.tap('New order');
  await app.tap(/^Blue Heron/);
  await expect(app.role('radio', 'Blue Heron')).toBeChecked();
  await app.setQuantity('Teapot', 5);
  await expect(app.total).toContainText('$40.00');
  await app.role('radio', 'Corner Gifts').click();
  await expect(app.total).toContainText('$50.00');
  await app.page.reload();
  await expect(app.total).toContainText('$50.00');
});

test('on a phone: a walk-up customer, a product found by barcode, details and Submit', async ({
  company,
  manager,
  openApp,
}) => {
  await manager.store([put('promotions', aPromotion([company.teapot], '10'))]);
  const app = await openApp(company.rep, {viewport: PHONE});
  await app.tab('Products');
  await app.search('0012345678905');
  await app.tap(/^Teapot/);
  await expect(app.text('Show special')).toBeVisible();
  await expect(app.text(/As of the last sync/)).toBeVisible();
  await app.expectAccessible();
  await app.setQuantity('Teapot', 4);
  await app.tap('Add to order');
  await app.tap('New customer');
  await app.fill({Name: 'The Corner Gifts Co.'});
  await expect(
    app.text('This may be a customer you already have'),
  ).toBeVisible();
  await app.expectAccessible();
  await app.fill({Name: 'Walk-up <b>'});
  await app.tap('Save');
  await expect(app.text('4 on the order')).toBeVisible();
  await app.tap('Back');
  await app.tap('Review');
  await app.tap('Order details for Walk-up <b>');
  await app.fill({
    'PO number': 'PO-77',
    'Ship date': '2031-05-04',
    Notes: 'Back door',
  });
  await app.field('Payment terms').selectOption('Net 30');
  await app.tap('Done');
  await app.tap('Submit');
  await expect(app.text('Order SO-00001')).toBeVisible();
  expect(await ordersOn(manager)).toMatchObject([
    {
      customerName: 'Walk-up <b>',
      accountNo: 'C-00001',
      poNumber: 'PO-77',
      shipDate: '2031-05-04',
      notes: 'Back door',
      terms: {label: 'Net 30'},
      total: '36.00',
    },
  ]);
});

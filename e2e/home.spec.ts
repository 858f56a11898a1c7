import {aCustomer, anOrder, put} from '../dev/testing/builders';
import {postSheet} from '../dev/testing/spreadsheets';
import {PHONE} from './support/app';
import {boxOf, dragFingers} from './support/fingers';
import {expect, test} from './support/fixtures';

test('acceptance check 11: two orders show as 500.00 for their customer, also after an offline reload', async ({
  company,
  openApp,
}) => {
  const {rep, customer, teapot} = company;
  const app = await openApp(rep);
  const byCustomer = app.role('group', 'Sales by customer');
  await expect(app.text('No sales yet')).toBeVisible();

  await rep.store(
    [20, 30].map(qty => put('orders', anOrder(customer, [[teapot, qty]]))),
  );
  await app.sync();
  await expect(byCustomer.getByRole('button')).toHaveAccessibleName(
    'Corner Gifts $500.00',
  );
  await expect(app.role('group', 'Sales')).toContainText('$500.00No sales in');
  await app.expectAccessible();

  await app.untilInstalled();
  await app.setOffline(true);
  await app.page.reload();
  await expect(
    app.text(/^Offline. Figures as of \w+ \d+, \d+:\d\d/),
  ).toBeVisible();
  for (const period of ['Quarter', 'Year', 'Month']) {
    await app.tab(period);
    await expect(app.text(`${period} before`)).toBeVisible();
    await expect(byCustomer).toContainText('$500.00');
  }
  const trend = app.role('group', '12-month trend');
  await expect(trend).toContainText('$500.00');
  await trend.getByRole('button').first().click();
  await expect(trend).toContainText('$0.00');

  await app.tap('Corner Gifts $500.00');
  await expect(app.page).toHaveURL(new RegExp(`customer/${customer.id}`));
  await app.tap('Back');
  await app.tap('Teapot $500.00');
  await expect(app.page).toHaveURL(new RegExp(`product/${teapot.id}`));
  await app.tap('Back');

  await app.tap('Earlier period');
  await expect(app.text('These figures need a connection')).toBeVisible();
  await app.setOffline(false);
  await expect(app.text('Try another period.')).toBeVisible();
});

test('Home shows a rep what needs them, and starts an order', async ({
  company,
  openApp,
}) => {
  const {rep, customer, teapot} = company;
  await rep.push(
    put('orders', anOrder(customer, [[teapot, 3]], {status: 'draft'})),
    put('orders', anOrder(customer, [[{...teapot, basePrice: '9.00'}, 1]])),
  );
  const app = await openApp(rep, {viewport: PHONE});
  await expect(app.button(/^Open draft Corner Gifts \$30.00/i)).toBeVisible();
  await app.expectAccessible();
  await app.tap(/^Needs changes Corner Gifts/i);
  await expect(app.text(/was \$9.00 and is now \$10.00/).first()).toBeVisible();
  await app.tap(/^Order details/);
  await expect(app.text('Email is not set up')).toBeVisible();
  await app.tap('Done');
  await app.tap('Back');

  await app.tap('New order');
  await app.tap(/^Corner Gifts/);
  await expect(app.role('heading', /^Order editor$/i)).toBeVisible();
});

test('a manager steps back a year, and from the ranking to one rep’s sales', async ({
  manager,
  company,
  openApp,
}) => {
  const {rep, otherRep} = company;
  const lastYear = new Date().getUTCFullYear() - 1;
  await manager.store([
    put('customers', aCustomer({name: 'Far Shop', accountNo: 'FS-1'})),
  ]);
  await postSheet(
    manager,
    'orders',
    `number,date,accountNo,rep,sku,qty,price
1,${lastYear}-03-05,CG-1,${rep.user.email},TEA-1,7,10
2,${lastYear}-09-05,FS-1,${otherRep.user.email},TEA-1,8,10
3,${lastYear - 1}-09-05,FS-1,${otherRep.user.email},TEA-1,10,10`,
  );
  const app = await openApp(manager, {hasTouch: true});
  const sales = app.role('group', 'Sales');
  await app.tab('Year');
  await app.tap('Earlier period');
  await expect(sales).toContainText(`$150.00Up 50% on ${lastYear - 1}`);

  const middleOf = async month => {
    const {x, y, width} = await boxOf(app.button(new RegExp(`^${month}`)));
    return {x: x + width / 2, y: y + 10};
  };
  await app.button(/^March/).scrollIntoViewIfNeeded();
  await dragFingers(app.page, [await middleOf('May'), await middleOf('March')]);
  await expect(app.role('group', '12-month trend')).toContainText(
    `$70.00March ${lastYear}`,
  );

  await app.tap('Blake Other $80.00');
  await expect(sales).toContainText(`$80.00Down 20% on ${lastYear - 1}`);
  await app.tap('Blake Other');
  await app.tap('Whole company');
  await expect(sales).toContainText('$150.00');
});

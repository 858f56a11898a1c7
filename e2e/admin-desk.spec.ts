import {aCustomer, anOrder, put} from '../dev/testing/builders';
import {PHONE} from './support/app';
import {openSection, saveForm} from './support/console';
import {expect, test} from './support/fixtures';

/** SO-00001 is for 10.00, SO-00002 for 20.00, and so on. */
async function submitOrders({rep, customer, teapot}, count) {
  await rep.store(
    Array.from({length: count}, (_, index) =>
      put('orders', anOrder(customer, [[teapot, index + 1]])),
    ),
  );
}

const ordersOf = async client =>
  (await client.pull()).changes.orders.sort((a, b) =>
    a.number.localeCompare(b.number),
  );

test('acceptance check 12: a reassigned order reaches rep B and leaves rep A', async ({
  company,
  manager,
  openApp,
}) => {
  await submitOrders(company, 2);
  const [office, repA, repB] = await Promise.all(
    [manager, company.rep, company.otherRep].map(client => openApp(client)),
  );
  await repA.tab('Orders');
  await repB.tab('Orders');
  await expect(repA.button(/SO-00001/)).toBeVisible();
  await expect(repB.text('No orders yet')).toBeVisible();

  await openSection(office, 'Order desk');
  await office.tap(/SO-00001/);
  await office.expectAccessible();
  await office.tap('Assign');
  await office.tap(/^Blake Other/);
  await expect(office.text('Assigned to Blake Other')).toBeVisible();
  await office.sync();

  await Promise.all([repA.sync(), repB.sync()]);
  await expect(repA.button(/SO-00001/)).toBeHidden();
  await expect(repA.button(/SO-00002/)).toBeVisible();
  await repB.tap(/SO-00001/);
  await expect(repB.role('heading', 'Corner Gifts')).toBeVisible();
  await expect(repB.button(/SO-00002/)).toBeHidden();
});

test('a manager works through the order desk offline on a phone, and is told what another decided first', async ({
  company,
  manager,
  openApp,
}) => {
  await submitOrders(company, 4);
  const app = await openApp(manager, {viewport: PHONE});
  await app.setOffline(true);
  await openSection(app, 'Order desk');
  await app.tap(/SO-00001/);
  await app.tap('Accept');
  await app.tap('Next order');
  await app.tap('Reject');
  await app.tap('Reject');
  await expect(app.role('alert')).toHaveText('Fill this in.');
  await saveForm(app, {Reason: 'On credit hold'});
  await app.tap('Back');
  await app.role('checkbox', 'Select all').click();
  await app.expectAccessible();
  await app.tap('Accept');
  await expect(app.text(/The total is \$70\.00/)).toBeVisible();
  await app.tap('Accept');
  await expect(app.text('Nothing to decide')).toBeVisible();

  const last = (await ordersOf(manager))[3];
  await manager.store([
    put('orders', {...last, status: 'rejected', rejectReason: 'A duplicate'}),
  ]);
  await app.setOffline(false);
  await expect(app.role('alert')).toContainText(
    'SO-00004 · Corner Gifts: This order is already rejected',
  );
  expect(await ordersOf(company.rep)).toMatchObject([
    {status: 'accepted'},
    {status: 'rejected', rejectReason: 'On credit hold'},
    {status: 'accepted'},
    {status: 'rejected', rejectReason: 'A duplicate'},
  ]);
});

test('deactivating a rep ends their session and hands their customers over', async ({
  company,
  manager,
  openApp,
}) => {
  const {rep, otherRep} = company;
  await submitOrders(company, 1);
  const [order] = await ordersOf(manager);
  await manager.store([
    put('customers', aCustomer({name: 'Dockside', assignedRepId: rep.user.id})),
    put('orders', {
      ...order,
      status: 'rejected',
      rejectReason: 'On credit hold',
    }),
  ]);
  const [office, tablet] = await Promise.all([openApp(manager), openApp(rep)]);
  await openSection(office, 'People');

  await office.tap(/^Morgan Manager/);
  await expect(office.button(/^Deactivate/)).toBeHidden();
  await office.field('Role').selectOption('Sales rep');
  await office.tap('Save');
  await expect(office.role('alert')).toContainText(
    'The last manager cannot be removed',
  );
  await office.tap('Close');
  await office.tap('Discard');

  await office.tap(/^Blake Other/);
  await office.tap(/^Set a new password/);
  await saveForm(office, {Password: 'a fresh start'});
  await office.tap('Close');

  await office.tap(/^Riley Rep/);
  await office.expectAccessible();
  await office.tap(/^Deactivate/);
  await office.tap('Deactivate');
  await expect(
    office.role('heading', 'Assign Riley Rep’s 2 customers to'),
  ).toBeVisible();
  await office.tap(/^Blake Other/);
  await office.tap('Close');
  await office.sync();

  await tablet.menu('Sync now');
  await expect(tablet.text('Your session has ended')).toBeVisible();
  await tablet.signIn(otherRep.user.email, 'a fresh start');
  await tablet.tab('Customers');
  await expect(tablet.button(/^(Corner Gifts|Dockside)/)).toHaveCount(2);
  await tablet.tab('Orders');
  await tablet.tap(/SO-00001/);
  await expect(tablet.text('On credit hold')).toBeVisible();

  await tablet.tap('Open menu');
  await expect(tablet.button('Settings')).toBeVisible();
  await expect(tablet.button('Admin console')).toBeHidden();
  await tablet.page.goto(office.page.url());
  await expect(tablet.text('This is for managers')).toBeVisible();
});

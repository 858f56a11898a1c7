import {put} from '../dev/testing/builders';
import {expect, test} from './support/fixtures';

async function changePhone(app, phone) {
  await app.openCustomer('Corner Gifts');
  await app.tap('Edit Pat Buyer');
  await app.fill({Phone: phone});
  await app.tap('Save');
  await expect(app.text(phone)).toBeVisible();
}

test('acceptance check 7: a contact’s new phone shows on another device', async ({
  company,
  openApp,
}) => {
  const [tablet, laptop] = await Promise.all([
    openApp(company.rep),
    openApp(company.rep),
  ]);
  await laptop.openCustomer('Corner Gifts');
  await expect(laptop.text('555-0100')).toBeVisible();
  await laptop.expectAccessible();
  await changePhone(tablet, '555-0199');
  await tablet.sync();
  await laptop.sync();
  await expect(laptop.text('555-0199')).toBeVisible();
});

test('a rep whose edit lost is told, and can send it again', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.setOffline(true);
  await changePhone(app, '555-0199');
  await app.syncBadge.click();
  await expect(app.text('Waiting')).toBeVisible();
  await manager.store([
    put('contacts', {
      ...company.contact,
      phone: '555-0111',
      updatedAt: '2999-01-01T00:00:00Z',
    }),
  ]);
  await app.setOffline(false);
  await expect(app.text(/Your change was not kept/)).toBeVisible();
  await app.expectAccessible();
  await app.tap('Use my version');
  await expect(app.text('Nothing is waiting to be sent')).toBeVisible();
  expect((await manager.pull()).changes.contacts).toMatchObject([
    {phone: '555-0199'},
  ]);
});

test('a form says what is wrong beside the field, and asks before it drops typed text', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.openCustomer('Corner Gifts');
  await app.tap('Add contact');
  await app.fill({Email: 'not an address'});
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText([
    'Fill this in.',
    /Enter an email address/,
  ]);
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.fill({Name: 'Sam New', Email: ''});
  await app.tap('Save');
  await app.tap('Delete Pat Buyer');
  await app.tap('Delete');

  await app.tap('Edit customer');
  await app.field('Payment terms').selectOption('None');
  await app.role('group', 'Ship-to 1').getByLabel('Street').fill('9 New Way');
  await app.tap('Save');
  await app.sync();
  const {contacts, customers} = (await manager.pull()).changes;
  expect(contacts).toMatchObject([{name: 'Sam New'}]);
  expect(customers).toMatchObject([
    {shipAddresses: [{line1: '9 New Way'}], assignedRepId: company.rep.user.id},
  ]);
  expect(customers[0].paymentTermId).toBeUndefined();
});

test('the browser’s Back leaves an open form, and Forward finds it as it was', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.tab('Customers');
  await app.tap('New customer');
  await app.fill({Name: 'Half typed'});
  await app.page.goBack();
  await expect(app.role('heading', 'Home')).toBeVisible();
  await app.page.goForward();
  await expect(app.field('Name')).toHaveValue('Half typed');
});

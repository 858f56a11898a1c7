import {TEST_PASSWORD} from '../dev/testing/api-client';
import {expect, test} from './support/fixtures';

test('a wrong password and an unreachable server each say so, and keep what was typed', async ({
  company,
  openApp,
}) => {
  const app = await openApp();
  await app.fill({Email: company.rep.user.email, Password: 'a guess'});
  await app.tap('Sign in');
  await expect(app.role('alert')).toContainText('Wrong email or password.');
  await app.expectAccessible();
  await app.setOffline(true);
  await app.tap('Sign in');
  await expect(app.role('alert')).toContainText(
    'The server cannot be reached.',
  );
  await expect(app.field('Email')).toHaveValue(company.rep.user.email);
});

test('a first sync that fails says so, and is tried again', async ({
  company,
  openApp,
}) => {
  const app = await openApp(undefined, {serviceWorkers: 'block'});
  await app.page.route('**/sync/**', route =>
    route.fulfill({contentType: 'text/html', body: 'Hotel Wi-Fi'}),
  );
  await app.fill({Email: company.rep.user.email, Password: TEST_PASSWORD});
  await app.field('Password').press('Enter');
  await expect(app.text('Sync failed – retry')).toBeVisible();
  await app.expectAccessible();
  await app.page.unrouteAll();
  await expect(app.syncBadge).toBeVisible();
});

test('queued work survives signing out, hidden from the next user', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.setOffline(true);
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Teapot', 2);
  await app.tap('Submit');
  await app.menu('Settings');
  await app.tap('Sign out');
  await expect(app.text('1 change is not synced')).toBeVisible();
  await app.tap('Keep and sign out');
  await expect(app.button('Sign in')).toBeVisible();
  await app.setOffline(false);

  await app.signIn(company.otherRep.user.email);
  await expect(app.syncBadge).toHaveAccessibleName(/0 waiting/);
  expect((await manager.pull()).changes.orders).toEqual([]);
  await app.menu('Settings');
  await app.tap('Sign out');

  await app.signIn(company.rep.user.email);
  await app.tab('Orders');
  await expect(app.button(/^Corner Gifts/)).toContainText('SO-00001');
});

test('a user changes their password, and their other device asks for it', async ({
  company,
  openApp,
}) => {
  const [tablet, laptop] = await Promise.all([
    openApp(company.rep),
    openApp(company.rep),
  ]);
  await tablet.menu('Settings');
  await tablet.tap('Change password');
  await tablet.fill({
    'Current password': TEST_PASSWORD,
    'New password': 'a new password',
  });
  await tablet.tap('Save');
  await expect(tablet.toast).toContainText('Your password has been changed.');
  await tablet.sync();
  await laptop.menu('Sync now');
  await expect(laptop.text('Your session has ended')).toBeVisible();
  await laptop.signIn(company.rep.user.email, 'a new password');
});

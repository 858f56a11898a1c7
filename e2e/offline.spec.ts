import {put} from '../dev/testing/builders';
import {App} from './support/app';
import {expect, test} from './support/fixtures';

const WITHIN_30_SECONDS = {timeout: 30_000};

async function submitTeapots(app) {
  await app.startOrder('Corner Gifts');
  await app.setQuantity('Teapot', 10);
  await app.tap('Submit');
  await expect(app.text('Pending sync')).toBeVisible();
}

test('acceptance check 3: an order submitted offline gets its number when the network returns', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep, {permissions: ['notifications']});
  await app.untilInstalled();
  await app.setOffline(true);
  await submitTeapots(app);
  await expect(app.syncBadge).toHaveAccessibleName(
    'Offline. Sync: 1 waiting, 0 refused',
  );
  await app.expectAccessible();
  await app.setOffline(false);
  await expect(app.text('Order SO-00001')).toBeVisible(WITHIN_30_SECONDS);
  await expect(app.text('Submitted')).toBeVisible();
  const titles = () =>
    app.page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(
        it => it.title,
      ),
    );
  await expect.poll(titles).toEqual(['Submitted as SO-00001']);
});

test('acceptance check 3, with the app closed and reopened while offline', async ({
  company,
  server,
  openApp,
}) => {
  const first = await openApp(company.rep);
  await first.untilInstalled();
  await first.setOffline(true);
  await submitTeapots(first);
  await first.page.close();

  const app = new App(await first.page.context().newPage());
  await app.page.goto(server.url);
  await app.tab('Orders');
  const order = app.button(/^Corner Gifts/);
  await expect(order).toContainText('Pending sync');
  const [reference] = /#\w{6}/.exec(await order.innerText());
  await app.setOffline(false);
  await expect(order).toContainText('SO-00001', WITHIN_30_SECONDS);
  await app.search(reference);
  await expect(order).toContainText('Submitted');
});

test('an order waits out a server that is down, though the device sees no change of network', async ({
  company,
  server,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await server.stop();
  await submitTeapots(app);
  await server.start();
  await expect(app.text('Order SO-00001')).toBeVisible(WITHIN_30_SECONDS);
});

test('an order with a stale price comes back with the reason, and goes again', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.setOffline(true);
  await submitTeapots(app);
  await manager.store([
    put('products', {...company.teapot, basePrice: '11.00'}),
  ]);
  await app.setOffline(false);
  await expect(app.role('alert')).toContainText(
    'Teapot was $10.00 and is now $11.00.',
  );
  await expect(app.toast).toContainText('An order needs changes');
  await expect(app.total).toContainText('$110.00');
  await app.tap('Submit');
  await expect(app.text('Order SO-00001')).toBeVisible();
});

test('a second tab waits, and takes over with the first one’s work', async ({
  company,
  server,
  openApp,
}) => {
  const first = await openApp(company.rep);
  await first.untilInstalled();
  await first.setOffline(true);
  await submitTeapots(first);
  const second = new App(await first.page.context().newPage());
  await second.page.goto(server.url);
  await second.tap('Use this tab');
  await expect(second.syncBadge).toHaveAccessibleName(/1 waiting/);
  await expect(first.text('Linefolio is open in another tab')).toBeVisible();
});

test('Settings says what is missing for offline, and then that it is ready', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep);
  await app.untilInstalled();
  await app.menu('Settings');
  await expect(app.text('Install the app')).toBeVisible();
  const devtools = await app.page.context().newCDPSession(app.page);
  const {targetInfo} = await devtools.send('Target.getTargetInfo');
  await devtools.send('Browser.grantPermissions', {
    permissions: ['durableStorage'],
    browserContextId: targetInfo.browserContextId,
  });
  await app.tab('Light');
  await app.expectAccessible();
  await app.page.reload();
  await expect(app.text('Ready for offline')).toBeVisible();
  await expect(app.role('tab', 'Light')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

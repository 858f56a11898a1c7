import {aCustomer, anOrder, put} from '../dev/testing/builders';
import {PHONE} from './support/app';
import {expect, test} from './support/fixtures';

const IN_HOUSTON = {
  permissions: ['geolocation'],
  geolocation: {latitude: 29.76, longitude: -95.37},
};

/** With Corner Gifts in Austin. The two in El Paso share a point. */
const addShops = (manager, {rep}) =>
  manager.store(
    Object.entries({
      'Adobe Home': 'El Paso',
      'Border Books': 'El Paso',
      'Seawall Shells': 'Galveston',
    }).map(([name, city]) =>
      put(
        'customers',
        aCustomer({
          name,
          accountNo: '',
          assignedRepId: rep.user.id,
          billAddress: {city, region: 'Texas'},
        }),
      ),
    ),
  );

const expectStops = (app, patterns) =>
  expect(app.role('group', /^Stop \d/)).toHaveText(patterns);

/** Where a pin's point is, once the map has come to rest. */
async function tipOf(pin) {
  await pin.hover({trial: true});
  await expect
    .poll(async () => (await pin.boundingBox()).width)
    .toBeCloseTo(56, 1);
  const {x, y} = await pin.boundingBox();
  return {x: x + 28, y: y + 56};
}

async function spreadFingers(page, {x, y}) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, reaches) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reaches.map((reach, id) => ({id, x: x + reach, y})),
    });
  await touch('touchStart', [-60, 60]);
  for (let reach = 65; reach <= 110; reach += 5) {
    await touch('touchMove', [-reach, reach]);
  }
  await touch('touchEnd', []);
}

test('acceptance check 8: a customer saved with a valid address is a pin on the map', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep);
  const {mouse} = app.page;
  await app.tab('Customers');
  await app.setOffline(true);
  await app.tap('New customer');
  await app.fill({
    Name: 'Alamo Cards',
    'Town or city': 'Nowhereville',
    Country: 'USA',
  });
  await app.tap('Save');
  await expect(app.text('Pin after sync')).toHaveCount(2);
  await app.setOffline(false);
  await expect(app.text('No location')).toHaveCount(2);

  await app.tap('Edit customer');
  await app.fill({'Town or city': 'San Antonio', 'State or region': 'TX'});
  await app.tap('Save');
  await app.sync();
  await app.tab('Map');
  const pin = app.button('Pin: Alamo Cards');
  const tip = await tipOf(pin);
  const name = await app.text('San Antonio').last().boundingBox();
  expect(
    Math.hypot(name.x + name.width / 2 - tip.x, name.y - tip.y),
  ).toBeLessThan(10);

  await test.step('the wheel zooms about the pointer', async () => {
    await mouse.move(tip.x, tip.y);
    await mouse.wheel(0, -300);
    await expect(app.button('Pin: Corner Gifts')).not.toBeInViewport();
    expect(await tipOf(pin)).toEqual({
      x: expect.closeTo(tip.x, -1),
      y: expect.closeTo(tip.y, -1),
    });
  });

  await test.step('a drag that starts on a pin pans, and opens nothing', async () => {
    await pin.hover();
    await mouse.down();
    await mouse.move(tip.x + 100, tip.y - 100, {steps: 20});
    await mouse.up();
    expect((await tipOf(pin)).x).toBeGreaterThan(tip.x + 70);
    await expect(app.role('group', 'Alamo Cards')).toBeHidden();
  });

  await test.step('a search narrows the list and the map', async () => {
    await app.tap('Fit to my customers');
    await expect(app.button('Pin: Corner Gifts')).toBeInViewport();
    await app.search('corner');
    await expect(app.button(/Alamo Cards/)).toHaveCount(0);
    await expect(app.button(/^(Pin: )?Corner Gifts/)).toHaveCount(2);
  });
});

test('a trip goes nearest first, and works with the map after an offline reload', async ({
  company,
  manager,
  openApp,
}) => {
  await addShops(manager, company);
  await company.rep.store([
    put('orders', anOrder(company.customer, [[company.teapot, 12]])),
  ]);
  const app = await openApp(company.rep, IN_HOUSTON);
  await app.untilInstalled();
  await app.setOffline(true);
  await app.tab('Customers');
  await app.tab('Map');

  await app.tap('Pin: Corner Gifts');
  await expect(app.button(/^Last order/)).toContainText('$120.00');
  await app.tap('Add to trip');
  await app.expectAccessible();
  await app.tap('Close');
  await app.tap('2 customers');
  await app
    .role('group', '2 customers here')
    .getByRole('button', {name: /^Border Books/})
    .click();
  await expect(app.text('No orders yet')).toBeVisible();
  await app.tap('Add to trip');
  await app.tap('Add Seawall Shells to the trip');
  await app.tab('Trip (3)');
  await app.role('checkbox', 'Visited Seawall Shells').click();
  await app.expectAccessible();

  await app.page.reload();
  await expectStops(app, [
    /Seawall Shells.*47 mi/,
    /Corner Gifts.*146 mi/,
    /Border Books.*67\d mi/,
  ]);
  await expect(app.text('1 of 3 visited')).toBeVisible();
  await expect(app.button('Pin: Corner Gifts, stop 2')).toHaveText('2');
  await expect(app.button('2 customers, stop 3')).toBeInViewport();
  await app.tap('My position');
  await expect(app.text('Pasadena').last()).toBeInViewport();
  await expect(app.role('img', 'You are here')).toBeInViewport();
  await app.tap('New order for Border Books');
  await expect(app.role('heading', /editor$/i)).toBeVisible();
  await expect(app.text(/Border Books/).first()).toBeVisible();
});

test('without location permission, a trip on a phone goes by name', async ({
  company,
  manager,
  openApp,
}) => {
  await addShops(manager, company);
  const app = await openApp(company.rep, {
    viewport: PHONE,
    hasTouch: true,
    permissions: [],
  });
  await app.tab('Customers');
  await app.tab('Trip');
  await expect(app.text('No stops yet')).toBeVisible();
  await app.tab('Map');
  for (const name of ['Seawall Shells', 'Adobe Home', 'Corner Gifts']) {
    await app.search(name);
    await app.button(`Pin: ${name}`).tap();
    await app.tap('Add to trip');
    await app.tap('Close');
  }

  await test.step('a pinch zooms about the fingers', async () => {
    const pin = app.button(/^Pin: Corner Gifts/);
    const {x, y} = await tipOf(pin);
    await spreadFingers(app.page, {x, y: y + 100});
    expect((await tipOf(pin)).y).toBeLessThan(y - 25);
  });

  await app.tab('Trip (3)');
  await expect(app.text('Sorted by name')).toBeVisible();
  await expect(app.text(/may not use your location/)).toBeVisible();
  await expectStops(app, [/Adobe Home/, /Corner Gifts/, /Seawall Shells/]);
  await app.tap('Remove Corner Gifts from the trip');
  await expectStops(app, [/1Adobe Home/, /2Seawall Shells/]);
  await app.tap('Clear trip');
  await app.tap('Clear');
  await expect(app.text('No stops yet')).toBeVisible();
});

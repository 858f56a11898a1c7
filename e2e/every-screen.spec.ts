import {addLongCompany} from '../dev/testing/long-company';
import {en} from '../src/locales/en';
import {PHONE} from './support/app';
import {openSection, saveForm} from './support/console';
import {expect, test} from './support/fixtures';

const RAW_ID = /[\da-f]{8}-[\da-f]{4}-/;
const UNFILLED = /\{\{|undefined|NaN|\[object/;
const STRING_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]`, 'i');

/** Runs in the page. A strip that is made to scroll sideways may hold more than fits. */
function findTextPastTheEdge() {
  const isInStrip = node =>
    node &&
    (getComputedStyle(node).overflow === 'auto hidden' ||
      isInStrip(node.parentElement));
  return [...document.querySelectorAll('body *')]
    .filter(node => !node.closest('svg, [aria-hidden=true]'))
    .filter(node => node.childElementCount === 0 && node.textContent)
    .filter(node => node.getBoundingClientRect().right > window.innerWidth + 1)
    .filter(node => !isInStrip(node))
    .map(node => node.textContent);
}

async function expectFinished(app) {
  const {page} = app;
  const text = await page.locator('body').innerText();
  [RAW_ID, UNFILLED, STRING_KEY].forEach(it => expect(text).not.toMatch(it));
  expect(await page.evaluate(findTextPastTheEdge)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    PHONE.width,
  );
  await app.expectAccessible();
}

/** Each address, with words that show once its screen is filled. */
const routesOf = ({productId, customerId, catalogId, draftId, orderId}) => ({
  home: /^Top 5 lines/,
  catalogs: /^Almanac/,
  [`order/${draftId}`]: /^Minimum met/,
  'choose-catalog': /^Almanac/,
  [`catalog/${catalogId}`]: /^1 of 1/,
  products: /^123\.456\.789 in stock/,
  [`product/${productId}`]: /^12\.345,6789/,
  scan: /^Ready to scan/,
  customers: /^Amalgamated/,
  'customers?view=map': /^Rancho/,
  'customers?view=trip': /^No stops yet/,
  [`customer/${customerId}`]: /^Alexandrina/,
  orders: /^888\.888\.880,80/,
  [`order/${orderId}`]: /^Antique chandelier/,
  promotions: /^12,5% off/,
  settings: /^Last sync/,
  sync: /^Nothing is waiting to be sent/,
  admin: /^Order desk/,
  'admin/desk': /^Amalgamated/,
  'admin/customers': /^Amalgamated/,
  'admin/lines': /^Antiques/,
  'admin/products': /^Antique chandelier/,
  'admin/prices': /^Antique chandelier/,
  'admin/inventory': /^Antique chandelier/,
  'admin/promotions': /^Autumn fair/,
  'admin/catalogs': /^Almanac/,
  [`admin/catalogs/${catalogId}`]: /^1 hotspot/,
  'admin/people': /^Maximiliana/,
  'admin/terms': /^Terms of/,
  'admin/company': /^Time zone/,
  'admin/import/products': /^Choose a file/,
  'admin/export/orders': /^1 order/,
  'admin/photos': /^Choose photos/,
});

test('every screen is finished on a German phone, with long names and large sums', async ({
  manager,
  openApp,
}) => {
  test.slow();
  const company = await addLongCompany(manager);
  const app = await openApp(manager, {viewport: PHONE, locale: 'de-DE'});
  await app.menu('Settings');
  await app.tab('Light');

  for (const [route, words] of Object.entries(routesOf(company))) {
    await test.step(route, async () => {
      await app.visit(route);
      await expect(app.text(words).first()).toBeVisible();
      await expectFinished(app);
    });
  }
  await app.page.goto(company.buyerUrl);
  await expect(app.page.getByText('View basket')).toBeVisible();
  await expectFinished(app);
});

test('in the wide console the browser’s Back steps through sections, and the header’s leaves', async ({
  company,
  manager,
  openApp,
}) => {
  const app = await openApp(manager);
  const {page} = app;
  await openSection(app, 'Products');
  await app.role('tab', 'People').press('Enter');
  await expect(app.role('tab', 'People')).toBeFocused();
  await app.tab('Payment terms');
  await expect(page).toHaveURL(/admin\/terms$/);

  await page.goBack();
  await expect(app.text(company.rep.user.name)).toBeVisible();
  await page.goBack();
  await expect(app.text('Teapot')).toBeVisible();
  await page.goForward();
  await expect(app.text(company.rep.user.name)).toBeVisible();
  await app.tap('Back');
  await expect(app.role('heading', 'Home')).toBeVisible();
  await expect(page).toHaveURL(/app\/home$/);
});

test('on a phone, a link made on a tablet opens its record, and Back leads up from it', async ({
  server,
  manager,
  openApp,
}) => {
  const {customerId, orderId, productId} = await addLongCompany(manager);
  const app = await openApp(manager, {viewport: PHONE, locale: 'de-DE'});
  const list = app.top.getByRole('searchbox');

  for (const link of [
    `customers?chosenId=${customerId}`,
    `orders?chosenId=${orderId}`,
    `admin/desk?chosenId=${orderId}`,
  ]) {
    await app.page.goto(`${server.url}/app/${link}`);
    await expect(app.role('heading', /^Amalgamated/)).toBeVisible();
    await app.tap('Back');
    await expect(list).toBeVisible();
  }
  await app.tap('Back');
  await app.tap(/^Products/);
  await expect(list).toBeVisible();
  await app.page.goBack();
  await expect(app.role('heading', 'Admin console')).toBeVisible();
  await app.page.goForward();

  await app.tap(/^Antique chandelier/);
  await expect(app.page).toHaveURL(new RegExp(productId));
  await app.page.reload();
  await expect(app.field('Base price')).toHaveValue('12345,6789');
  await saveForm(app, {'Base price': '12,50'});
  await expect(app.text(/^12,50\s\$/)).toBeVisible();
});

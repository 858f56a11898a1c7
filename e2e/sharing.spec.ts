import {gzipSync} from 'node:zlib';
import {MailCatcher, smtpRefusal} from '../dev/stand-ins/mail-catcher';
import {
  aCompany,
  aContact,
  aCustomer,
  aProduct,
  aPromotion,
  aTier,
  put,
} from '../dev/testing/builders';
import {addPicture} from '../dev/testing/media';
import {aCatalogOf} from '../dev/testing/shared-links';
import {App, PHONE} from './support/app';
import {test as base, expect} from './support/fixtures';

const LATER = '2999-01-01T00:00:00Z';
const MESSAGE = 'Hello <b>Zoë</b> & "friends"\nSee page 1';

const test = base.extend({
  /** Twelve pages. The first has a teapot, a mug and a vase. */
  range: async ({company, manager}, provide) => {
    const {line, teapot, mug} = company;
    const vase = aProduct(line, {name: 'Vase <i>', basePrice: '20.00'});
    const catalog = aCatalogOf([teapot, mug, vase], await addPicture(manager));
    while (catalog.pages.length < 12) {
      catalog.pages.push({imageUrl: await addPicture(manager), hotspots: []});
    }
    await manager.store([
      put('company', aCompany()),
      put('productLines', {
        ...line,
        minOrderAmount: '200.00',
        updatedAt: LATER,
      }),
      put('products', vase),
      put('priceTiers', aTier(teapot, 12, '9.00')),
      put('promotions', aPromotion([vase], '10')),
      put('catalogs', catalog),
    ]);
    await provide({catalog, vase});
  },

  /** A buyer's phone, which has never seen the app. */
  buyer: async ({browser}, provide) => {
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-US',
    });
    const page = await context.newPage();
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    const top = page.locator('body, dialog').last();
    await provide(Object.defineProperty(new App(page), 'top', {value: top}));
    await context.close();
    expect(faults).toEqual([]);
  },
});

const mailTest = test.extend({
  smtp: async ({}, provide) => {
    const smtp = await MailCatcher.start();
    await provide(smtp);
    await smtp.stop();
  },
  settings: ({smtp}, provide) => provide({SMTP_URL: smtp.url}),
});

const linkIn = mail => /^http\S+/m.exec(mail.text)[0];

mailTest(
  'acceptance check 9: a buyer’s request from an emailed catalog reaches the rep’s Orders',
  async ({company, range, smtp, buyer, openApp}) => {
    const app = await openApp(company.rep);
    await app.openCustomer('Corner Gifts');
    await app.tap('Send to customer');
    await app.tap('Send email');
    await expect(app.role('alert')).toHaveText(/Choose a catalog/);
    await app.field('Catalog').selectOption(range.catalog.title);
    await app.fill({Message: MESSAGE});
    await app.expectAccessible();
    await app.tap('Send email');

    const [mail] = await smtp.received(1);
    await buyer.page.goto(linkIn(mail));
    expect(await buyer.role('blockquote').innerText()).toBe(MESSAGE);
    await buyer.tap('Open Teapot');
    await expect(buyer.text('$9.00 each')).toBeVisible();
    await buyer.setQuantity('Teapot', 12);
    await buyer.expectAccessible();
    await buyer.tap('Done');
    await buyer.setQuantity('Mug', 7);
    await expect(buyer.text('Rounded up to cases of 6.')).toBeVisible();
    await buyer.expectAccessible();
    await buyer.tap('All products');
    await buyer.search('vase');
    await expect(buyer.role('listitem')).toHaveCount(1);
    await buyer.tap('Add Vase <i>');

    await buyer.page.reload();
    await buyer.tap(/^View basket/);
    await expect(buyer.total).toContainText('$174.00');
    await expect(
      buyer.text('Tableware is $24.00 short of $200.00.'),
    ).toBeVisible();
    await buyer.expectAccessible();
    await buyer.button('Submit request').dblclick();
    await expect(buyer.text('Quote Q-00001')).toBeVisible();
    await buyer.tap('Keep browsing');
    await expect(buyer.button(/^View basket/)).toContainText('Empty');

    await app.sync();
    await expect(app.toast).toContainText('New quote from a buyer');
    await app.tab('Orders');
    const quote = app.button(/Q-0000/);
    await expect(quote).toHaveText([/\$174\.00/]);
    await expect(quote).toContainText('New');
    await quote.click();
    await expect(quote).not.toContainText('New');

    await app.tab('Customers');
    await app.tab('Sent');
    await expect(app.text('Answered')).toBeVisible();
    await app.expectAccessible();
    await app.tap('Revoke');
    await app.button('Revoke').last().click();
    await expect(app.text('Revoked')).toBeVisible();
    await app.sync();
    await buyer.tap('Add Mug');
    await buyer.tap(/^View basket/);
    await buyer.tap('Submit request');
    await expect(
      buyer.role('heading', 'This catalog link has expired'),
    ).toBeVisible();
    await buyer.expectAccessible();
  },
);

mailTest(
  'a promotion written offline goes to many, and a mail that fails is shown',
  async ({company, manager, range: _range, smtp, openApp}) => {
    const harbor = aCustomer({
      name: 'Harbor Home',
      assignedRepId: company.rep.user.id,
    });
    await manager.store([
      put('customers', harbor),
      put('contacts', aContact(harbor, {email: 'lee@example.com'})),
      put('contacts', aContact(harbor, {email: 'gone@example.com'})),
    ]);
    smtp.beforeTaking = ({to}) => {
      if (to.text.includes('gone@')) {
        throw smtpRefusal(550, 'No such mailbox');
      }
    };
    const app = await openApp(company.rep);
    await app.setOffline(true);
    await app.tap('Open menu');
    await app.tap('Promotions');
    await app.tap('Send');
    await app.tab('Share sheet');
    await expect(app.text('The share sheet needs a connection')).toBeVisible();
    await app.tap('Close');
    await app.tap('Email to many');
    await app.tap('Choose all');
    await app.tap('Next: 3 chosen');
    await app.tap('Send 3 emails');
    await expect(app.toast).toContainText('will go when you are online');

    await app.setOffline(false);
    expect(new Set((await smtp.received(2)).map(linkIn)).size).toBe(2);
    await expect
      .poll(async () =>
        (await manager.pull()).changes.shares.map(it => it.mailStatus).sort(),
      )
      .toEqual(['failed', 'sent', 'sent']);
    await app.sync();
    await expect(app.toast).toContainText('An email was not delivered');
    await app.tap('Back');
    await app.openCustomer('Harbor Home');
    await expect(app.text(/No such mailbox/)).toBeVisible();
  },
);

test('with no email, a shared link opens a light page that works by keyboard, through a lost reply and a withdrawn product', async ({
  company,
  manager,
  range,
  buyer,
  openApp,
}) => {
  const app = await openApp(company.rep, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await app.openCustomer('Corner Gifts');
  await app.tap('Send to customer');
  await expect(app.text('Email is not set up')).toBeVisible();
  await app.field('Catalog').selectOption('Spring');
  await app.tap('Share link');
  await expect(app.toast).toContainText('Link copied');

  const {page} = buyer;
  const responses = [];
  page.on('response', response => responses.push(response));
  const loaded = (...types) =>
    responses.filter(it => types.includes(it.request().resourceType()));
  await page.goto(
    await app.page.evaluate(() => navigator.clipboard.readText()),
  );
  const code = await Promise.all(
    loaded('script', 'stylesheet').map(it => it.body()),
  );
  expect(code).toHaveLength(2);
  expect(gzipSync(Buffer.concat(code)).length).toBeLessThan(50_000);

  async function press(name, key = 'Tab') {
    while (
      (await buyer.button(name).and(page.locator(':focus')).count()) === 0
    ) {
      await page.keyboard.press(key);
    }
    await page.keyboard.press('Enter');
  }
  const {width} = await buyer.button('Open Mug').boundingBox();
  await press('Zoom in on page 1');
  expect((await buyer.button('Open Mug').boundingBox()).width).toBeCloseTo(
    2 * width,
    0,
  );
  await press('Open Mug');
  await press('Add Mug');
  await page.keyboard.press('Escape');
  await expect(buyer.button('Open Mug')).toBeFocused();
  await press('Add Vase <i>');
  await press(/^View basket/, 'Shift+Tab');

  await manager.store([
    put('products', {...range.vase, active: false, updatedAt: LATER}),
  ]);
  await press('Submit request');
  await expect(buyer.text('No longer available, and left out')).toBeVisible();
  await expect(buyer.total).toContainText('$24.00');
  await page.route(
    '**/submit',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await press('Submit request');
  await expect(buyer.role('alert')).toContainText('your basket is kept');
  await press('Submit request');
  await expect(buyer.text('Quote Q-00001')).toBeVisible();
  expect((await manager.pull()).changes.orders).toMatchObject([
    {total: '24.00'},
  ]);

  await press('Keep browsing');
  expect(loaded('image').length).toBeLessThanOrEqual(6);
  await press('Zoom in on page 12');
  await expect.poll(() => loaded('image').length).toBe(12);
});

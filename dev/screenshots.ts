import {mkdir} from 'node:fs/promises';
import {chromium, type Locator, type Page} from '@playwright/test';
import sharp from 'sharp';
import {systemClock} from '../server/clock';
import {openServices} from '../server/services';
import {runCommand} from '../server/startup';
import {readDevSettings} from './databases';
import {loadDemoCompany} from './demo/demo-company';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/logins';
import {ApiClient} from './testing/api-client';
import {BuiltServer} from './testing/built-server';
import {chromiumOptions} from './testing/chromium';
import {addLink} from './testing/shared-links';

const FOLDER = 'docs/screenshots';
const SETTLE_MS = 1500;
const CUSTOMER = 'The Copper Kettle';
const CATALOG = 'The Home Collection';
const ROWS = {'Aegean Vase': 4, 'Barnaby Bear': 24, 'Café Cup and Saucer': 36};

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name}).first();

const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', {name}).click();

async function shoot(page: Page, name: string): Promise<void> {
  const file = `${FOLDER}/${name}.webp`;
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({quality: 85, smartSubsample: true})
    .toFile(file);
  console.log(file);
}

async function shootApp(page: Page, serverUrl: string): Promise<void> {
  await page.goto(serverUrl);
  await page.getByLabel('Email').fill(DEMO_LOGINS.east.email);
  await page.getByLabel('Password', {exact: true}).fill(DEMO_PASSWORD);
  await page.keyboard.press('Enter');
  // A whole month has figures on whichever day this runs.
  await button(page, 'Earlier period').click();
  await shoot(page, 'home');

  await openTab(page, 'Customers');
  await openTab(page, 'Map');
  await button(page, 'Pin: Laurel Ridge Goods').click();
  await shoot(page, 'map');

  await openTab(page, 'List');
  await page.getByRole('searchbox').fill(CUSTOMER);
  await button(page, CUSTOMER).click();
  await button(page, 'New order').click();
  for (const [name, qty] of Object.entries(ROWS)) {
    const field = page.getByLabel(`Quantity of ${name}`).first();
    await field.fill(String(qty));
    await field.blur();
  }
  await button(page, 'Bath Duck').hover();
  await page.mouse.wheel(0, -2000);
  await shoot(page, 'order-editor');

  await button(page, 'Back').click();
  await openTab(page, 'Catalogs');
  await button(page, CATALOG).click();
  await button(page, 'Next page').click();
  await shoot(page, 'catalog');
  await button(page, 'Harbor Teapot').click();
  await shoot(page, 'product');
}

async function shootBuyerPage(page: Page, rep: ApiClient): Promise<void> {
  const {customers, contacts, catalogs} = (await rep.pull()).changes;
  const customer = customers.find(({name}) => name === CUSTOMER);
  const contact = contacts.find(({customerId}) => customerId === customer?.id);
  if (!contact) {
    throw new Error(`The demo company has no contact at ${CUSTOMER}.`);
  }
  const {url} = await addLink(rep, contact, {
    catalogId: catalogs.find(({title}) => title === CATALOG)?.id,
    message: 'Good to see you at the show. Here is the range, at your prices.',
  });
  await page.setViewportSize({width: 390, height: 844});
  await page.goto(url);
  await shoot(page, 'buyer-page');
}

async function addDemoCompany({database, env}: BuiltServer): Promise<void> {
  const services = await openServices(
    {
      ...readDevSettings(),
      DATABASE_URL: database.url,
      MEDIA_DIR: env.MEDIA_DIR,
    },
    systemClock,
  );
  await loadDemoCompany(services).finally(services.close);
}

runCommand(async () => {
  const browser = await chromium.launch(chromiumOptions());
  const server = await BuiltServer.create();
  try {
    await mkdir(FOLDER, {recursive: true});
    await addDemoCompany(server);
    await server.start();
    const page = await browser.newPage({
      viewport: {width: 1180, height: 820},
      deviceScaleFactor: 1.5,
      locale: 'en-US',
      timezoneId: 'America/Chicago',
    });
    await shootApp(page, server.url);
    await shootBuyerPage(
      page,
      await ApiClient.signIn(server, DEMO_LOGINS.east.email, DEMO_PASSWORD),
    );
  } finally {
    await browser.close();
    await server.close();
  }
});

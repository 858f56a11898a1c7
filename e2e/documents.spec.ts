import {readFile} from 'node:fs/promises';
import {MailCatcher} from '../dev/stand-ins/mail-catcher';
import {aCompany, aLine, anOrder, aProduct, put} from '../dev/testing/builders';
import {addPicture} from '../dev/testing/media';
import {expect, test} from './support/fixtures';

test('offline, an order becomes one PDF or one for each product line, with the logo, and can be printed', async ({
  manager,
  company,
  server,
  openApp,
}) => {
  const {rep, customer, teapot} = company;
  const garden = aLine({name: 'Garden'});
  const planter = aProduct(garden, {name: 'Planter'});
  const order = anOrder(customer, [
    [teapot, 2],
    [planter, 3],
  ]);
  await manager.store([
    put('company', aCompany({logoUrl: await addPicture(manager)})),
    put('productLines', garden),
    put('products', planter),
    put('orders', order),
  ]);
  const app = await openApp(rep);
  const downloads = [];
  app.page.on('download', download => downloads.push(download));
  await app.untilInstalled();
  await app.sync();
  await app.setOffline(true);
  await app.page.goto(`${server.url}/app/order/${order.id}`);

  await app.tap('PDF');
  await app.expectAccessible();
  await app.tap('Download');
  await app.tap('PDF');
  await app.role('switch', 'One PDF for each product line').click();
  await app.tap('Download');
  await expect
    .poll(() => downloads.map(it => it.suggestedFilename()).sort())
    .toEqual([
      'Order SO-00001 (1) Garden.pdf',
      'Order SO-00001 (2) Tableware.pdf',
      'Order SO-00001.pdf',
    ]);
  for (const download of downloads) {
    const file = await readFile(await download.path(), 'latin1');
    expect(/^%PDF-.*\/Subtype \/Image.*%%EOF/s.test(file)).toBe(true);
  }

  // Headless Chromium ends a page that asks for the print dialog, so the call is caught.
  await app.page.evaluate(() =>
    document.addEventListener(
      'load',
      ({target: {contentWindow: frame}}) => {
        if (frame) {
          frame.print = () => (window.printed = frame.document.contentType);
        }
      },
      {capture: true},
    ),
  );
  await app.tap('PDF');
  await app.tap('Print');
  await expect
    .poll(() => app.page.evaluate(() => window.printed))
    .toBe('application/pdf');
});

const testWithMail = test.extend({
  smtp: async ({}, provide) => {
    const smtp = await MailCatcher.start();
    await provide(smtp);
    await smtp.stop();
  },
  settings: ({smtp}, provide) =>
    provide({SMTP_URL: smtp.url, MAIL_FROM: 'orders@example.com'}),
});

testWithMail(
  'the contacts ticked before Submit are mailed the numbered PDF',
  async ({company, smtp, openApp}) => {
    const {rep, customer, teapot} = company;
    await rep.store([
      put('orders', anOrder(customer, [[teapot, 3]], {status: 'draft'})),
    ]);
    const app = await openApp(rep);
    await app.tap(/^Open draft Corner Gifts/i);
    await app.tap(/^Order details/);
    await app.tap('Email a copy: To nobody');
    await app.role('checkbox', /^Pat Buyer/).click();
    await app.tap('Done');
    await expect(app.button('Email a copy: Pat Buyer')).toBeVisible();
    await app.tap('Done');
    await app.tap('Submit');

    expect(await smtp.received(1)).toMatchObject([
      {
        to: {value: [{address: 'pat@example.com'}]},
        attachments: [{filename: 'Order SO-00001.pdf'}],
      },
    ]);
  },
);

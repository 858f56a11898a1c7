import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {MailCatcher, smtpRefusal} from '../dev/stand-ins/mail-catcher';
import {call, TEST_PASSWORD} from '../dev/testing/api-client';
import {put} from '../dev/testing/builders';
import {addPicture, addVideo} from '../dev/testing/media';
import {aCatalogOf, addLink} from '../dev/testing/shared-links';
import {API_VERSION, API_VERSION_HEADER} from '../models/api';
import {expect, test} from './support/fixtures';
import {Operator} from './support/operator';

async function addSharedPicture(manager, {rep, contact, teapot}) {
  const picture = await addPicture(manager);
  const catalog = aCatalogOf([teapot], picture);
  await manager.store([put('catalogs', catalog)]);
  return {picture, link: await addLink(rep, contact, {catalogId: catalog.id})};
}

test('every kind of reply has the strict headers', async ({
  manager,
  company,
}) => {
  const {picture, link} = await addSharedPicture(manager, company);
  const page = `/b/${link.token}`;
  const scriptOf = async path =>
    /<script[^>]* src="([^"]+)"/.exec(
      (await manager.call('GET', path)).body,
    )[1];
  const KEPT = /^private, /;
  const replies = [
    ['/', 200, /^no-cache$/],
    ['/app/orders', 200, /^no-cache$/],
    [await scriptOf('/'), 200, /immutable/],
    ['/sync/pull', 200],
    ['/exports/customers', 200],
    [page, 200],
    [await scriptOf(page), 200, /^no-/],
    [page + picture, 200, KEPT],
    [picture, 200, KEPT],
    [`${await addVideo(manager)}/player`, 200],
    ['/dashboard?period=never', 400],
    ['/b/%zz', 404],
    ['/b/no-such-link', 404],
    [`/b/${'x'.repeat(300)}`, 404],
    ['/no-such-page', 404],
    ['/..%2fserver/main.mjs', 404],
  ];
  for (const [path, status, caching = /^no-store$/] of replies) {
    const reply = await manager.call('GET', path);
    const headers = Object.fromEntries(reply.headers);
    expect.soft({status: reply.status, ...headers}, path).toMatchObject({
      status,
      'cache-control': expect.stringMatching(caching),
      'content-security-policy': expect.stringMatching(
        /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';.*object-src 'none';base-uri 'none';form-action 'self';frame-ancestors 'self'/,
      ),
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-resource-policy': 'same-origin',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      [API_VERSION_HEADER]: String(API_VERSION),
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  }
});

test('no password, session, cookie or link reaches the log, even when mail and the database fail', async ({
  server,
  manager,
  company,
}) => {
  const catcher = await MailCatcher.start();
  catcher.beforeTaking = ({text}) => {
    throw smtpRefusal(554, `Spam: ${/http\S+/.exec(text)[0]}`);
  };
  server.env.SMTP_URL = catcher.url.replace('//', '//user:mail-secret@');
  await server.stop();
  await server.start();
  const {picture, link} = await addSharedPicture(manager, company);
  const {email} = manager.user;
  const signIn = body => call(server, 'POST', '/auth/sign-in', {body});
  const session = await signIn({email, password: TEST_PASSWORD});
  const [cookie] = session.headers.get('set-cookie').split(';');
  const page = `/b/${link.token}`;

  async function useEverySecret() {
    await signIn({email, password: 'mistyped-secret'});
    await signIn({email: TEST_PASSWORD, password: email});
    await fetch(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: `{"password": ${TEST_PASSWORD}}`,
    });
    await manager.call('POST', `/users/${company.otherRep.user.id}/password`, {
      password: 'brand-new-secret',
    });
    await fetch(server.url + picture, {headers: {cookie}});
    for (const rest of ['', '/offer', picture, '/nothing', '%zz']) {
      await manager.call('GET', `${page}${rest}?token=${manager.token}`);
    }
    await manager.call('POST', `${page}/submit`, {
      id: randomUUID(),
      lines: [{productId: company.teapot.id, qty: 1}],
    });
  }
  await useEverySecret();
  await manager.call('POST', `/shares/${link.id}/email`, {});
  await expect.poll(() => server.log).toContain('Spam');

  const operator = await Operator.of(server);
  // A buyer who leaves before a picture arrives.
  const release = await operator.hold(sql`lock table shares`);
  const buyer = new AbortController();
  fetch(server.url + page + picture, buyer).catch(() => {});
  await operator.untilStalled();
  buyer.abort();
  await release();
  await operator.rows(sql`alter table shares rename to lost_shares`);
  await operator.rows(sql`alter table passwords rename to lost_passwords`);
  await useEverySecret();
  await Promise.all([operator.close(), server.stop('SIGTERM'), catcher.stop()]);

  expect(server.log).toContain('/b/:token/submit');
  expect(server.log).toContain('does not exist');
  const secrets = [
    ...[TEST_PASSWORD, '-secret', '$argon2', cookie.split('=')[1]],
    ...[manager, company.rep, session.body, link].map(({token}) => token),
  ];
  expect(
    server.log.split('\n').filter(it => secrets.some(s => it.includes(s))),
  ).toEqual([]);
});

test('an app too old for its server says so, keeps its order, and sends it once updated', async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.rep, {serviceWorkers: 'block'});
  await app.startOrder('Corner Gifts');
  await app.page.route('**/sync/**', route =>
    route.continue({
      headers: {
        ...route.request().headers(),
        [API_VERSION_HEADER]: String(API_VERSION - 1),
      },
    }),
  );
  await app.setQuantity('Teapot', 10);
  await app.tap('Submit');
  await expect(app.text('Pending sync')).toBeVisible();
  await app.page.reload();
  await app.syncBadge.click();
  await expect(app.text(/This app is too old for the server/)).toBeVisible();
  const numbers = async () =>
    (await company.rep.pull()).changes.orders.flatMap(it => it.number ?? []);
  expect(await numbers()).toEqual([]);

  await app.page.unrouteAll();
  await app.page.reload();
  await expect.poll(numbers).toEqual(['SO-00001']);
});

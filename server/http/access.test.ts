import {randomUUID} from 'node:crypto';
import {MailCatcher} from '../../dev/stand-ins/mail-catcher';
import {ApiClient, TEST_PASSWORD} from '../../dev/testing/api-client';
import {anOrder, put} from '../../dev/testing/builders';
import {addCallers} from '../../dev/testing/callers';
import {makePdf} from '../../dev/testing/catalog-pdf';
import {
  addPicture,
  addVideo,
  plainImage,
  postMedia,
} from '../../dev/testing/media';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {withRoutes} from '../../dev/testing/routes';
import {addSmallCompany} from '../../dev/testing/small-company';

// The columns: stranger, buyer's link, the customer's rep, another rep, deactivated rep, manager.
const anyone = status => Array(6).fill(status);
const anyUser = status => [401, 401, status, status, 401, status];
const itsRep = status => [401, 401, status, 404, 401, status];
const managers = status => [401, 401, 403, 403, 401, status];

let server, routes, catcher, callers, company, link, picture, video, pdf, spare;
const batchId = randomUUID();
const idOf = url => url.split('/').pop();

function formWith(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'file');
  return form;
}

/** For each route: what each caller is answered, and the parameters and body of a request that makes sense. */
const TABLE = {
  'GET /health': [anyone(200)],
  'POST /auth/sign-in': [
    anyUser(200),
    ({user}) => ({body: {email: user.email, password: TEST_PASSWORD}}),
  ],
  'POST /auth/sign-out': [anyUser(204)],
  'POST /auth/password': [
    anyUser(200),
    () => ({body: {currentPassword: TEST_PASSWORD, password: TEST_PASSWORD}}),
  ],
  'POST /users': [
    managers(201),
    () => ({
      body: {...spare.user, email: 'new@example.com', password: TEST_PASSWORD},
    }),
  ],
  'POST /users/:id/password': [
    managers(204),
    () => ({id: spare.user.id, body: {password: TEST_PASSWORD}}),
  ],

  'POST /sync/push': [anyUser(200), () => ({body: {changes: []}})],
  'GET /sync/pull': [anyUser(200)],
  'GET /sync/book': [anyUser(200)],
  'GET /sync/book/:part': [anyUser(200), () => ({part: 'own'})],
  'POST /sync/wanted': [
    anyUser(200),
    () => ({body: {entity: 'orders', held: []}}),
  ],
  'POST /sync/recover': [
    anyUser(409),
    () => ({body: {entity: 'orders', records: []}}),
  ],

  'POST /media': [
    managers(201),
    async () => ({body: formWith(await plainImage().png().toBuffer())}),
  ],
  'GET /media/:id': [anyUser(200), () => ({id: idOf(picture)})],
  'GET /media/:id/player': [anyUser(200), () => ({id: idOf(video)})],
  'POST /catalogs/pdf-pages': [
    managers(200),
    () => ({body: {mediaId: pdf.id}}),
  ],

  'GET /dashboard': [anyUser(200), () => ({query: 'period=month'})],
  'GET /dashboard/current': [anyUser(200)],
  'POST /geocode': [anyUser(200), () => ({body: company.customer.billAddress})],

  'POST /shares': [itsRep(201), () => ({body: {...link, id: undefined}})],
  'POST /shares/:id/email': [itsRep(202), () => ({id: link.id, body: {}})],
  'GET /b/:token': [anyone(200)],
  'GET /b/:token/offer': [anyone(200)],
  'GET /b/:token/media/:id': [anyone(200), () => ({id: idOf(picture)})],
  'POST /b/:token/submit': [
    anyone(201),
    () => ({
      body: {id: randomUUID(), lines: [{productId: company.teapot.id, qty: 1}]},
    }),
  ],

  'POST /imports/:kind': [
    managers(200),
    () => ({kind: 'stock', body: formWith('sku,stock\nTEA-1,5')}),
  ],
  'GET /imports/:kind/template': [managers(200), () => ({kind: 'stock'})],
  'GET /exports/:kind': [managers(200), () => ({kind: 'customers'})],
  'POST /export-batches': [managers(201), () => ({body: {id: batchId}})],
  'GET /export-batches': [managers(200)],
  'GET /export-batches/:id': [managers(200), () => ({id: batchId})],
};

beforeAll(async () => {
  catcher = await MailCatcher.start();
  [server, routes] = await withRoutes(() =>
    startPostgresServer({SMTP_URL: catcher.url}),
  );
  const {manager} = server;
  company = await addSmallCompany(manager);
  spare = await manager.addUser('Sam Spare');
  picture = await addPicture(manager);
  video = await addVideo(manager);
  pdf = (await postMedia(manager, await (await makePdf(() => {})).save())).body;
  ({callers, link} = await addCallers(manager, company, picture));
  const order = anOrder(company.customer, [[company.teapot, 1]]);
  await company.rep.store([put('orders', order)]);
  await manager.store([put('orders', {...order, status: 'accepted'})]);
  await manager.call('POST', '/export-batches', {id: batchId});
});
afterAll(() => server.close().then(() => catcher.stop()));

async function ask(caller, route, changes) {
  const [method, pattern] = route.split(' ');
  const given = {
    token: link.token,
    ...(await TABLE[route][1]?.(caller)),
    ...changes,
  };
  const path = pattern.replace(/:(\w+)/g, (_, name) => given[name]);
  return caller.call(method, `${path}?${given.query ?? ''}`, given.body);
}

const askAll = (route, changes) =>
  Promise.all(callers.map(caller => ask(caller, route, changes)));
const statusesOf = answers => answers.map(({status}) => status);

test('the table has every route, and every route says who may call it', () => {
  expect(Object.keys(TABLE).sort()).toEqual([...routes.keys()].sort());
  expect([...routes].filter(([, {config}]) => !config?.access)).toEqual([]);
});

test.each(Object.keys(TABLE))('%s', async route => {
  const answers = await askAll(route);
  if (route.includes('/auth/')) {
    callers = await Promise.all(
      callers.map(caller =>
        ApiClient.signIn(server, caller.user.email).catch(() => caller),
      ),
    );
  }
  expect(statusesOf(answers)).toEqual(TABLE[route][0]);

  if (route.includes(':token')) {
    // Only the link opens these. No session does, not even in the link's place.
    const {token} = callers.at(-1);
    expect(statusesOf(await askAll(route, {token}))).toEqual(anyone(404));
  } else {
    const [stranger, buyer, , otherRep, leaver] = answers;
    const {id, name} = company.customer;
    expect(JSON.stringify([stranger, buyer, otherRep, leaver])).not.toMatch(
      new RegExp([id, name, link.token].join('|')),
    );
  }
});

test('a rep’s sales are open to that rep and to managers', async () => {
  const query = `period=month&repId=${company.rep.user.id}`;
  const answers = await askAll('GET /dashboard', {query});
  expect(answers.map(({status, body}) => body.total ?? status)).toEqual([
    ...[401, 401, '10.00'],
    ...[403, 401, '10.00'],
  ]);
});

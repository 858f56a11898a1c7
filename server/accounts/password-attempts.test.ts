import {TEST_PASSWORD} from '../../dev/testing/api-client';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {buildCoreServer} from '../core-app';

let server, second, log;
beforeAll(async () => {
  log = '';
  server = await startPostgresServer(
    {},
    {level: 'info', stream: {write: line => (log += line)}},
  );
  second = await buildCoreServer(server.services);
});
afterAll(() => server.close());

const signIn = async (
  email,
  password,
  {from = '127.0.0.1', at = server.http} = {},
) =>
  (
    await at.inject({
      method: 'POST',
      url: '/auth/sign-in',
      payload: {email, password},
      remoteAddress: from,
    })
  ).statusCode;

test('ten wrong passwords close an account to that address, on every server, for 15 minutes', async () => {
  const {email} = (await server.manager.addUser('Guessed At')).user;
  const guesses = await Promise.all(
    Array.from({length: 14}, (_, n) =>
      signIn(email, `guess ${n}`, {at: n % 2 ? second : server.http}),
    ),
  );
  expect(guesses.sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
  expect(await signIn(email, TEST_PASSWORD)).toBe(429);
  expect(await signIn(email, TEST_PASSWORD, {from: '127.0.0.2'})).toBe(200);
  server.clock.advanceDays(16 / 24 / 60);
  expect(await signIn(email, TEST_PASSWORD)).toBe(200);
});

test('fifty reps who mistype behind one address lock nobody out', async () => {
  const typos = await Promise.all(
    Array.from({length: 100}, (_, n) =>
      signIn(`rep${n % 50}@example.com`, 'a typo'),
    ),
  );
  expect(new Set(typos)).toEqual(new Set([401]));
  expect(await signIn(server.manager.user.email, TEST_PASSWORD)).toBe(200);
});

test('the log holds no password and no token', async () => {
  await server.manager.addUser('Logged');
  await server.manager.call(
    'GET',
    `/nothing/${server.manager.token}?token=${server.manager.token}`,
  );
  expect(log).toContain('/auth/sign-in');
  expect(log).not.toContain(TEST_PASSWORD);
  expect(log).not.toContain(server.manager.token);
});

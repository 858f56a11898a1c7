import {sql} from 'kysely';
import {ApiClient, call, TEST_PASSWORD} from '../../dev/testing/api-client';
import {put, remove} from '../../dev/testing/builders';
import {
  BOTH_STORES,
  startPostgresServer,
} from '../../dev/testing/postgres-server';

const FUTURE = '2999-01-01T00:00:00Z';
const statusOf = async client =>
  (await client.call('GET', '/sync/pull')).status;

describe.each(BOTH_STORES)('accounts on %s', (_, start) => {
  let server, manager;
  beforeAll(async () => {
    server = await start();
    manager = server.manager;
  });
  afterAll(() => server.close());
  const signIn = (email, password) =>
    call(server, 'POST', '/auth/sign-in', {body: {email, password}});

  test('/health answers without a session', async () => {
    expect((await call(server, 'GET', '/health')).status).toBe(200);
  });

  test('a new user signs in, however they type their email', async () => {
    const details = {email: 'Sam@Example.com', name: 'Sam', role: 'rep'};
    const added = await manager.call('POST', '/users', {
      ...details,
      password: TEST_PASSWORD,
    });
    expect(added).toMatchObject({
      status: 201,
      body: {email: 'sam@example.com', territoryIds: []},
    });
    expect(JSON.stringify(added.body)).not.toMatch(/password/i);
    expect(
      (await signIn(' SAM@example.com ', TEST_PASSWORD)).body.user,
    ).toEqual(added.body);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const wrong = await signIn(manager.user.email, 'not the password');
    expect(wrong).toMatchObject({
      status: 401,
      body: {error: {code: 'wrongCredentials'}},
    });
    expect((await signIn('nobody@example.com', TEST_PASSWORD)).body).toEqual(
      wrong.body,
    );
  });

  test('only a manager adds users, each with a free email and a real password', async () => {
    const rep = await manager.addUser('Kim');
    const user = {
      email: 'KIM@example.com',
      name: 'Kim',
      role: 'rep',
      password: TEST_PASSWORD,
    };
    expect((await call(server, 'POST', '/users', {body: user})).status).toBe(
      401,
    );
    expect((await rep.call('POST', '/users', user)).status).toBe(403);
    expect((await manager.call('POST', '/users', user)).status).toBe(409);
    expect(
      await manager.call('POST', '/users', {...user, password: 'short'}),
    ).toMatchObject({
      status: 400,
      body: {error: {message: expect.stringContaining('password')}},
    });
  });

  test('signing out ends that session only', async () => {
    const tablet = await manager.addUser('Lee');
    const laptop = await ApiClient.signIn(server, tablet.user.email);
    await tablet.call('POST', '/auth/sign-out');
    expect([await statusOf(tablet), await statusOf(laptop)]).toEqual([
      401, 200,
    ]);
  });

  test('a deactivated user is out, and stays signed out when let back in', async () => {
    const rep = await manager.addUser('Dale');
    await manager.store([
      put('users', {...rep.user, active: false, updatedAt: FUTURE}),
    ]);
    expect((await signIn(rep.user.email, TEST_PASSWORD)).status).toBe(401);
    await manager.store([put('users', {...rep.user, updatedAt: FUTURE})]);
    expect(await statusOf(rep)).toBe(401);
    expect((await signIn(rep.user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('changing one’s password needs the old one, and ends the old sessions', async () => {
    const rep = await manager.addUser('Ari');
    const change = currentPassword =>
      rep.call('POST', '/auth/password', {
        currentPassword,
        password: 'a new password',
      });
    expect((await change('a guess')).body.error.code).toBe('wrongPassword');
    const {body} = await change(TEST_PASSWORD);
    expect(await statusOf(rep)).toBe(401);
    expect(await statusOf(new ApiClient(server, body.token, body.user))).toBe(
      200,
    );
  });

  test('a manager gives a user a new password', async () => {
    const rep = await manager.addUser('Jo');
    await manager.call('POST', `/users/${rep.user.id}/password`, {
      password: 'a new password',
    });
    expect(await statusOf(rep)).toBe(401);
    expect((await signIn(rep.user.email, 'a new password')).status).toBe(200);
  });

  test('the last manager cannot be deactivated, demoted or deleted', async () => {
    const results = await manager.push(
      put('users', {...manager.user, active: false, updatedAt: FUTURE}),
      put('users', {...manager.user, role: 'rep', updatedAt: FUTURE}),
      remove('users', manager.user),
    );
    expect(results.map(result => result.reason.code)).toEqual(
      Array(3).fill('lastManager'),
    );
  });

  test('a session lasts 90 days from its last use', async () => {
    const rep = await manager.addUser('Robin');
    const after = days => {
      server.clock.advanceDays(days);
      return statusOf(rep);
    };
    expect([await after(89), await after(89), await after(91)]).toEqual([
      200, 200, 401,
    ]);
  });
});

test('PostgreSQL holds neither a token nor a password as it was given', async () => {
  const server = await startPostgresServer();
  const {rows} =
    await sql`select * from sessions natural join passwords`.execute(
      server.services.database,
    );
  await server.close();
  expect(rows).toMatchObject([
    {password_hash: expect.stringMatching(/^\$argon2id\$/)},
  ]);
  expect(JSON.stringify(rows)).not.toContain(server.manager.token);
});

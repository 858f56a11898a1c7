import {call} from '../../dev/testing/api-client';
import {aCustomer, put} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';

const AUSTIN = {city: 'Austin', region: 'TX', country: 'USA'};
const DENVER = {city: 'Denver', region: 'CO', country: 'USA'};
const NOWHERE = {city: 'Nowhereville', country: 'USA'};

const near = (lat, lng) => ({
  lat: expect.closeTo(lat, 1),
  lng: expect.closeTo(lng, 1),
});
const IN_AUSTIN = near(30.27, -97.74);
const IN_DENVER = near(39.74, -104.98);

let server;
beforeAll(async () => {
  server = await startPostgresServer();
});
afterAll(() => server.close());

async function save(customer) {
  await server.manager.store([put('customers', customer)]);
  const {changes} = await server.manager.pull();
  return changes.customers.find(({id}) => id === customer.id);
}

test('POST /geocode answers a signed-in user with coordinates, or 404', async () => {
  const rep = await server.manager.addUser('Riley Rep');
  const ask = address => rep.call('POST', '/geocode', address);
  expect(await ask(AUSTIN)).toMatchObject({status: 200, body: IN_AUSTIN});
  expect(await ask(NOWHERE)).toMatchObject({
    status: 404,
    body: {error: {code: 'notFound'}},
  });
  expect(await ask({city: 7})).toMatchObject({status: 400});
  expect(await call(server, 'POST', '/geocode', {body: AUSTIN})).toMatchObject({
    status: 401,
  });
});

describe('a saved customer', () => {
  test('is located, and keeps its updatedAt', async () => {
    const sent = aCustomer({billAddress: AUSTIN});
    expect(await save(sent)).toMatchObject({
      ...IN_AUSTIN,
      updatedAt: sent.updatedAt,
    });
  });

  test('with no billing address is located by a ship-to', async () => {
    const sent = aCustomer({billAddress: {}, shipAddresses: [DENVER]});
    expect(await save(sent)).toMatchObject(IN_DENVER);
  });

  test('keeps coordinates that were sent on purpose, also through an edit that lacks them', async () => {
    const sent = aCustomer({billAddress: AUSTIN});
    const surveyed = {lat: 30.5, lng: -97.5};
    expect(await save({...sent, ...surveyed})).toMatchObject(surveyed);
    expect(await save({...sent, name: 'Renamed'})).toMatchObject(surveyed);
    const moved = {billAddress: DENVER, lat: 39.5, lng: -105.5};
    expect(await save({...sent, ...moved})).toMatchObject(moved);
  });

  test('follows its address, although the old coordinates come along', async () => {
    const first = await save(aCustomer({billAddress: AUSTIN}));
    const moved = await save({...first, billAddress: DENVER});
    expect(moved).toMatchObject(IN_DENVER);
    const {lat, lng} = await save({...moved, billAddress: NOWHERE});
    expect([lat, lng]).toEqual([undefined, undefined]);
  });
});

import {aCustomer, put} from '../../../dev/testing/builders';
import {startPostgresServer} from '../../../dev/testing/postgres-server';
import {addSmallCompany} from '../../../dev/testing/small-company';
import {Tablet} from '../../../dev/testing/tablet';
import {BLANK_ADDRESS} from '../../../models/address';
import {selectRecord} from '../records/records.selectors';
import {saveRecord} from '../records/records.thunks';
import {selectVisits} from '../trip/trip.selectors';
import {stopAdded} from '../trip/trip.slice';
import {selectPinGap} from './pins.selectors';

let server;
let company;
beforeAll(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
});
afterAll(() => server.close());

test('an address waits for its pin until the server has seen it', async () => {
  const tablet = await Tablet.of(company.rep);
  await tablet.sync();
  const blank = aCustomer({accountNo: '', billAddress: BLANK_ADDRESS});
  const present = () => selectRecord(tablet.state, 'customers', blank.id);
  async function gapsAroundSync(fields) {
    await tablet.dispatch(
      saveRecord('customers', {...blank, ...present(), ...fields}),
    );
    const before = selectPinGap(tablet.state, present());
    await tablet.sync();
    return [before, selectPinGap(tablet.state, present())];
  }
  const inTown = city => ({
    billAddress: {...BLANK_ADDRESS, city, country: 'USA'},
  });

  expect(await gapsAroundSync({})).toEqual(['unknown', 'unknown']);
  expect(await gapsAroundSync(inTown('Denver'))).toEqual([
    'waiting',
    undefined,
  ]);
  expect(await gapsAroundSync({name: 'Renamed'})).toEqual([
    undefined,
    undefined,
  ]);
  expect(await gapsAroundSync(inTown('Nowhereville'))).toEqual([
    'waiting',
    'unknown',
  ]);
});

test('a trip is one user’s, and loses a customer that is reassigned', async () => {
  const {rep, otherRep, customer} = company;
  const tablet = await Tablet.of(rep);
  await tablet.sync();
  tablet.dispatch(stopAdded(customer.id));
  await tablet.signIn(otherRep);
  expect(tablet.state.trip.stops).toEqual({});
  await tablet.signIn(rep);
  expect(selectVisits(tablet.state)).toMatchObject([
    {customer: {id: customer.id}},
  ]);

  await server.manager.store([
    put('customers', {...customer, assignedRepId: otherRep.user.id}),
  ]);
  await tablet.sync();
  expect(selectVisits(tablet.state)).toEqual([]);
});

import {
  aCompany,
  aCustomer,
  anOrder,
  aTier,
  put,
} from '../../../dev/testing/builders';
import {startMemoryServer} from '../../../dev/testing/core-server';
import {addSmallCompany} from '../../../dev/testing/small-company';
import {Tablet} from '../../../dev/testing/tablet';
import {selectRecord} from '../records/records.selectors';
import {saveRecord} from '../records/records.thunks';
import {selectSetAside} from '../sync/queue.selectors';
import {acceptOrders, assignTo, rejectOrder} from './admin.thunks';
import {selectDeskOrders, selectUndecidedCount} from './desk.selectors';
import {selectHoldings} from './people.selectors';
import {selectStepsToDo} from './setup.selectors';
import {selectTiersInOrder} from './tiers.selectors';

let server, manager, rep, otherRep, teapot, mug, customer, office;

beforeEach(async () => {
  server = await startMemoryServer();
  ({manager} = server);
  ({rep, otherRep, teapot, mug, customer} = await addSmallCompany(manager));
  office = await Tablet.of(manager);
  await office.sync();
});
afterEach(() => server.close());

async function ordersFrom(client, buyer, ...variations) {
  const orders = variations.map(it => anOrder(buyer, [[teapot, 1]], it));
  await client.store(orders.map(order => put('orders', order)));
  await office.sync();
  return orders.map(order => order.id);
}

const idsOf = records => records.map(({id}) => id);

test('the checklist lists what is missing, and nothing for a rep', async () => {
  const tablet = await Tablet.of(rep);
  await tablet.sync();
  expect(selectStepsToDo(tablet.state)).toEqual([]);
  expect(selectStepsToDo(office.state)).toEqual(['company']);
  await office.dispatch(saveRecord('company', aCompany()));
  expect(selectStepsToDo(office.state)).toEqual([]);
});

test('the desk lists waiting orders first, in the order of their numbers, and no draft', async () => {
  const [first, second, third] = await ordersFrom(
    rep,
    customer,
    {},
    {},
    {},
    {status: 'draft'},
  );
  await office.dispatch(acceptOrders([first]));
  expect(idsOf(selectDeskOrders(office.state))).toEqual([second, third, first]);
  await ordersFrom(rep, customer, {type: 'quote'});
  expect(selectUndecidedCount(office.state)).toBe(2);
});

test('decisions made offline one after another all hold, and accepting many skips a rejected one', async () => {
  const [kept, refused] = await ordersFrom(rep, customer, {}, {});
  await office.dispatch(assignTo(otherRep.user.id, {orderIds: [kept]}));
  await office.dispatch(rejectOrder(refused, 'On credit hold'));
  await office.dispatch(acceptOrders([kept, refused]));
  await office.sync();
  expect(selectSetAside(office.state)).toEqual([]);
  expect((await otherRep.pull()).changes.orders).toMatchObject([
    {id: kept, status: 'accepted', repId: rep.user.id},
  ]);
  expect((await rep.pull()).changes.orders).toMatchObject([
    {id: refused, status: 'rejected', rejectReason: 'On credit hold'},
  ]);
});

test('handing over leaves a rep nothing, not even an order of someone else’s customer', async () => {
  const house = aCustomer({assignedRepId: manager.user.id});
  await manager.store([put('customers', house)]);
  const own = await ordersFrom(rep, customer, {}, {status: 'draft'});
  const lent = await ordersFrom(manager, house, {assignedRepId: rep.user.id});

  const holdings = selectHoldings(office.state, rep.user.id);
  expect(holdings).toEqual({customerIds: [customer.id], orderIds: lent});
  await office.dispatch(assignTo(otherRep.user.id, holdings));
  await office.sync();

  expect((await rep.pull()).changes).toMatchObject({customers: [], orders: []});
  const {customers, orders} = (await otherRep.pull()).changes;
  expect(idsOf(customers)).toEqual([customer.id]);
  expect(idsOf(orders).sort()).toEqual([...own, ...lent].sort());
});

test('an order given back to a rep after its customer was moved offline stays with that rep', async () => {
  const [id] = await ordersFrom(rep, customer, {});
  await office.dispatch(
    assignTo(otherRep.user.id, {customerIds: [customer.id]}),
  );
  await office.dispatch(assignTo(rep.user.id, {orderIds: [id]}));
  await office.sync();
  expect(selectRecord(office.state, 'orders', id).assignedRepId).toBe(
    rep.user.id,
  );
});

test('tiers are listed by product, then everyone’s before a customer’s, then by quantity', async () => {
  const inOrder = [
    aTier(mug, 60, '3'),
    aTier(teapot, 9, '9'),
    aTier(teapot, 24, '8'),
    aTier(teapot, 1, '7', customer),
  ];
  await manager.store(
    [...inOrder].reverse().map(tier => put('priceTiers', tier)),
  );
  await office.sync();
  expect(idsOf(selectTiersInOrder(office.state))).toEqual(idsOf(inOrder));
});

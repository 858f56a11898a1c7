import {
  aCompany,
  aCustomer,
  aLine,
  aProduct,
  aPromotion,
  put,
  remove,
} from '../../dev/testing/builders';
import {startMemoryServer} from '../../dev/testing/core-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {Tablet} from '../../dev/testing/tablet';
import {withQuantity} from '../../rules/drafts';
import {openStore} from '../../store';
import {selectOrder} from '../features/orders/orders.selectors';
import {
  convertQuote,
  deleteDraft,
  editDraft,
  keepAsNewDraft,
  submitDraft,
} from '../features/orders/orders.thunks';
import {selectAll, selectRecord} from '../features/records/records.selectors';
import {saveRecord, saveRecords} from '../features/records/records.thunks';
import {signOut} from '../features/session/session.thunks';
import {
  selectQueue,
  selectSetAside,
  selectWaitingCount,
} from '../features/sync/queue.selectors';

let server,
  manager,
  rep,
  otherRep,
  line,
  teapot,
  customer,
  contact,
  tablet,
  device;

async function synced(client) {
  const fresh = await Tablet.of(client);
  await fresh.sync();
  return fresh;
}

beforeEach(async () => {
  server = await startMemoryServer();
  manager = server.manager;
  ({rep, otherRep, line, teapot, customer, contact} =
    await addSmallCompany(manager));
  tablet = await synced(rep);
  device = tablet.device;
});
afterEach(() => server.close());

const onServer = async entity => (await manager.pull()).changes[entity];
const orderOn = id => selectOrder(tablet.state, id);

async function submitTeapots(forCustomer = customer) {
  const id = await tablet.writeDraft(forCustomer, [[teapot, 10]]);
  expect(await tablet.dispatch(submitDraft(id))).toEqual([]);
  return id;
}

function failDisk(shouldFail) {
  device.beforeDisk = (operation, key) => {
    if (shouldFail(operation, key)) {
      throw new Error('Disk full');
    }
  };
}

function interceptOnce(path, handle) {
  device.intercept = (send, url) => {
    if (!url.includes(path)) {
      return send();
    }
    device.intercept = next => next();
    return handle(send);
  };
}

describe('with no network', () => {
  test('a submitted order is read-only, survives a restart, and is numbered later', async () => {
    device.setNetwork({isConnected: false});
    const id = await submitTeapots();
    await expect(
      tablet.dispatch(editDraft(id, draft => draft)),
    ).rejects.toThrow('no longer a draft');
    expect(await tablet.sync()).toBe(false);
    await tablet.restart();
    expect(orderOn(id).status).toBe('pendingSync');
    device.setNetwork({isConnected: true});
    await tablet.sync();
    expect(orderOn(id)).toMatchObject({
      status: 'submitted',
      number: 'SO-00001',
    });
    expect(tablet.state.outbox.orders).toEqual({});
  });

  test('an order submitted on a promotion’s last evening in Chicago keeps it two days on', async () => {
    server.clock.set('2021-04-01T01:30:00Z');
    await manager.store([
      put('company', aCompany({timeZone: 'America/Chicago'})),
      put('promotions', aPromotion([teapot], '10', {endsAt: '2021-03-31'})),
    ]);
    await tablet.sync();
    const id = await submitTeapots();
    server.clock.advanceDays(2);
    await tablet.sync();
    expect(orderOn(id)).toMatchObject({
      status: 'submitted',
      orderDate: '2021-03-31',
      total: '90.00',
    });
  });

  test('a quote converts once', async () => {
    const quoteId = await tablet.writeDraft(customer, [[teapot, 3]], 'quote');
    const orderId = await tablet.dispatch(convertQuote(quoteId));
    await expect(tablet.dispatch(convertQuote(quoteId))).rejects.toThrow(
      'no longer be converted',
    );
    await tablet.sync();
    expect(orderOn(quoteId)).toMatchObject({
      status: 'converted',
      convertedOrderId: orderId,
    });
  });
});

describe('when the network misbehaves', () => {
  test('a lost reply makes one order with one number', async () => {
    const id = await submitTeapots();
    interceptOnce('/sync/push', send =>
      send().then(() => Promise.reject(new Error('Cut'))),
    );
    expect([await tablet.sync(), await tablet.sync()]).toEqual([false, true]);
    expect(await onServer('orders')).toMatchObject([{id, number: 'SO-00001'}]);
  });

  test('a hotel’s sign-in page counts as offline', async () => {
    await submitTeapots();
    device.intercept = async () => new Response('{"results":[]}');
    await tablet.sync();
    expect(tablet.state.sync.failure.code).toBe('offline');
    expect(selectWaitingCount(tablet.state)).toBe(1);
  });

  test('an edit made during a push stays queued, and the pull does not hide it', async () => {
    const id = await tablet.writeDraft(customer, [[teapot, 1]]);
    interceptOnce('/sync/push', async send => {
      await tablet.dispatch(
        editDraft(id, draft => withQuantity(draft, teapot, 2)),
      );
      return send();
    });
    await tablet.sync();
    expect(orderOn(id).total).toBe('20.00');
    await tablet.sync();
    expect(await onServer('orders')).toMatchObject([{total: '20.00'}]);
  });

  test('an accepted order stays in view when the pull after it fails', async () => {
    const id = await submitTeapots();
    interceptOnce('/sync/pull', () => Promise.reject(new Error('Cut')));
    await tablet.sync();
    await tablet.restart();
    expect(orderOn(id).number).toBe('SO-00001');
  });

  test('a long queue goes in several pushes', async () => {
    const office = await synced(manager);
    await office.dispatch(
      saveRecords(
        'productLines',
        Array.from({length: 1100}, () => aLine()),
      ),
    );
    await office.sync();
    expect(await onServer('productLines')).toHaveLength(1101);
  });
});

describe('when storage fails', () => {
  test('Submit says so and leaves the draft, which is not sent as submitted', async () => {
    const id = await tablet.writeDraft(customer, [[teapot, 1]]);
    failDisk(operation => operation === 'write');
    await expect(tablet.dispatch(submitDraft(id))).rejects.toThrow(
      'storage failed',
    );
    failDisk(() => false);
    await tablet.sync();
    expect(orderOn(id)).toMatchObject({status: 'draft', total: '10.00'});
  });

  test('a failed read at start writes nothing', async () => {
    await submitTeapots();
    await tablet.restart();
    const touched = [];
    failDisk(
      (operation, key) => touched.push(operation) && key.startsWith('outbox/'),
    );
    await expect(openStore(device)).rejects.toThrow('storage failed');
    expect(new Set(touched)).toEqual(new Set(['read']));
  });

  test('a page that was not stored is pulled again', async () => {
    await manager.store([
      put('products', {...teapot, name: 'Renamed'}),
      remove('contacts', contact),
    ]);
    failDisk((_, key) => key.includes('/contacts/'));
    await tablet.sync();
    expect(tablet.state.sync.failure.code).toBe('storage');
    failDisk(() => false);
    await tablet.restart();
    await tablet.sync();
    expect(selectAll.contacts(tablet.state)).toEqual([]);
    expect(selectRecord(tablet.state, 'products', teapot.id).name).toBe(
      'Renamed',
    );
  });
});

describe('the book', () => {
  test('is stored in values under 1 MB, of which a change rewrites one', async () => {
    const products = Array.from({length: 120}, () =>
      aProduct(line, {description: '商'.repeat(15_000)}),
    );
    await manager.store(products.map(product => put('products', product)));
    await tablet.sync();
    const values = [...device.disks.values()].flatMap(disk => [
      ...disk.values(),
    ]);
    expect(
      Math.max(...values.map(value => Buffer.byteLength(value))),
    ).toBeLessThan(1_000_000);

    const written = [];
    failDisk((_, key) => key.startsWith('book/') && !written.push(key));
    await manager.store([put('products', {...products[60], name: 'Changed'})]);
    await tablet.sync();
    expect(written).toHaveLength(1);
    await tablet.restart();
    expect(selectAll.products(tablet.state)).toHaveLength(122);
  });

  test('is downloaded afresh when its user’s role changes', async () => {
    const boss = await manager.addUser('Second Boss', 'manager');
    const laptop = await synced(boss);
    await manager.store([put('users', {...boss.user, role: 'rep'})]);
    await laptop.sync();
    expect(laptop.state.session.user.role).toBe('rep');
    expect(selectAll.products(laptop.state)).toHaveLength(2);
    expect(
      JSON.stringify([...laptop.device.disks.values()].map(disk => [...disk])),
    ).not.toContain(customer.name);
  });
});

describe('when the server says no', () => {
  test('what refers to a refused record waits with it, and the rest goes on', async () => {
    const office = await synced(manager);
    const twin = aCustomer({accountNo: customer.accountNo});
    await office.dispatch(saveRecord('customers', twin));
    const waiting = await office.writeDraft(twin, [[teapot, 1]]);
    await office.dispatch(submitDraft(waiting));
    await office.dispatch(
      submitDraft(await office.writeDraft(customer, [[teapot, 1]])),
    );
    await office.sync();
    expect(selectSetAside(office.state)).toMatchObject([
      {reason: {code: 'duplicate'}},
    ]);
    expect(selectQueue(office.state)).toMatchObject({
      ready: [],
      held: [{record: {id: waiting}}],
    });

    await office.dispatch(
      saveRecord('customers', {...twin, accountNo: 'FREE'}),
    );
    await office.sync();
    expect(selectOrder(office.state, waiting).number).toBe('SO-00002');
  });

  test('an order that the server cannot keep returns to draft on the device', async () => {
    const id = await submitTeapots();
    await manager.store([remove('products', teapot)]);
    await tablet.sync();
    await tablet.restart();
    expect(orderOn(id)).toMatchObject({
      status: 'draft',
      returnReason: {code: 'productGone'},
      lines: [{name: 'Teapot'}],
    });
  });

  test('a returned order outlives a later delete from a device that never knew it was submitted', async () => {
    const id = await tablet.writeDraft(customer, [[teapot, 1]]);
    await tablet.sync();
    const laptop = await synced(rep);
    await manager.store([put('products', {...teapot, basePrice: '11.00'})]);
    await tablet.dispatch(submitDraft(id));
    await tablet.sync();
    await laptop.dispatch(deleteDraft(id));
    await laptop.sync();
    expect(await onServer('orders')).toMatchObject([
      {returnReason: {code: 'priceChanged'}},
    ]);
    await laptop.dispatch(deleteDraft(id));
    await laptop.sync();
    expect(await onServer('orders')).toEqual([]);
  });

  test('a draft that lost can be kept as a new one', async () => {
    const id = await tablet.writeDraft(customer, [[teapot, 1]]);
    await tablet.sync();
    const laptop = await synced(rep);
    await tablet.dispatch(
      editDraft(id, draft => withQuantity(draft, teapot, 7)),
    );
    await laptop.dispatch(submitDraft(id));
    await laptop.sync();
    await tablet.sync();
    expect(orderOn(id)).toMatchObject({status: 'submitted', total: '10.00'});
    const keptId = await tablet.dispatch(
      keepAsNewDraft(selectSetAside(tablet.state)[0]),
    );
    expect(orderOn(keptId)).toMatchObject({status: 'draft', total: '70.00'});
    expect(selectSetAside(tablet.state)).toEqual([]);
  });
});

describe('whatever the order of edits and clocks', () => {
  test('a new customer goes before the older draft that was switched to it', async () => {
    const id = await tablet.writeDraft(customer, [[teapot, 1]]);
    const walkUp = aCustomer({accountNo: ''});
    await tablet.dispatch(saveRecord('customers', walkUp));
    await tablet.dispatch(
      editDraft(id, draft => ({...draft, customerId: walkUp.id})),
    );
    await tablet.dispatch(submitDraft(id));
    await tablet.sync();
    expect(orderOn(id)).toMatchObject({
      number: 'SO-00001',
      accountNo: 'C-00001',
    });
  });

  test('an edit from a tablet whose clock is a year behind wins over the version it edited', async () => {
    await manager.store([
      put('contacts', {...contact, updatedAt: '2999-01-01T00:00:00Z'}),
    ]);
    await tablet.sync();
    device.clockErrorMs = -365 * 86_400_000;
    await tablet.dispatch(
      saveRecord('contacts', {...contact, phone: '555-0199'}),
    );
    await tablet.sync();
    expect(await onServer('contacts')).toMatchObject([{phone: '555-0199'}]);
  });

  test('accepting a stale copy of an order does not undo its customer’s move', async () => {
    const id = await submitTeapots();
    await tablet.sync();
    const office = await synced(manager);
    await office.dispatch(
      saveRecord('customers', {...customer, assignedRepId: otherRep.user.id}),
    );
    await office.dispatch(
      saveRecord('orders', {
        ...selectOrder(office.state, id),
        status: 'accepted',
      }),
    );
    await office.sync();
    expect(await onServer('orders')).toMatchObject([
      {status: 'accepted', assignedRepId: otherRep.user.id},
    ]);
  });
});

describe('signing out', () => {
  test('the token is never in plain storage', () => {
    const [token] = device.secrets.values();
    expect(
      JSON.stringify([...device.disks.values()].map(disk => [...disk])),
    ).not.toContain(token);
  });

  test('queued work outlives an ended session', async () => {
    const id = await submitTeapots();
    server.clock.advanceDays(1);
    await manager.call('POST', `/users/${rep.user.id}/password`, {
      password: 'correct horse battery',
    });
    await tablet.sync();
    expect(tablet.state.session).toMatchObject({
      user: undefined,
      endedFor: rep.user.email,
    });
    await tablet.signIn(rep);
    await tablet.sync();
    expect(orderOn(id).number).toBe('SO-00001');
  });

  test('queued work goes only if its author chooses that', async () => {
    await submitTeapots();
    await tablet.dispatch(signOut('discard'));
    await tablet.signIn(rep);
    await tablet.sync();
    expect(await onServer('orders')).toEqual([]);
  });
});

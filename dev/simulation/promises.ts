import assert from 'node:assert/strict';
import {ENTITIES, type Entity, type RecordOf} from '../../models/entities';
import type {Order} from '../../models/order';
import {type Delta, LARGEST_PAGE} from '../../models/sync';
import type {User} from '../../models/user';
import {pull} from '../../server/sync/pull.service';
import {
  selectQueue,
  selectSetAside,
} from '../../src/features/sync/queue.selectors';
import type {RootState} from '../../store';
import type {World} from './world';

type Data = Delta['changes'];

/** Written apart from `rules/access.ts`, so that a fault there cannot hide itself. */
function whatMayBeSeen(all: Data, user: User): Data {
  if (user.role === 'manager') {
    return all;
  }
  const customers = all.customers.filter(it => it.assignedRepId === user.id);
  const isHeld = (id: string | undefined): boolean =>
    customers.some(it => it.id === id);
  return {
    ...all,
    customers,
    users: all.users.filter(it => it.id === user.id),
    orders: all.orders.filter(it => it.assignedRepId === user.id),
    contacts: all.contacts.filter(it => isHeld(it.customerId)),
    priceTiers: all.priceTiers.filter(
      it => !it.customerId || isHeld(it.customerId),
    ),
    promotions: all.promotions.filter(it => it.customerIds.some(isHeld)),
  };
}

const plain = (records: Iterable<RecordOf<Entity>>): unknown =>
  JSON.parse(
    JSON.stringify([...records].sort((a, b) => a.id.localeCompare(b.id))),
  );

function checkNoOrderIsLost(
  {submits}: World,
  orders: Order[],
  states: RootState[],
): void {
  const toldOnADevice = states.flatMap(state => [
    ...selectSetAside(state),
    ...selectQueue(state).held,
  ]);
  for (const {
    order: {id},
  } of submits.filter(submit => submit.hasSucceeded)) {
    const stored = orders.find(order => order.id === id);
    assert.ok(
      stored?.number ??
        stored?.returnReason ??
        stored?.convertedOrderId ??
        toldOnADevice.some(
          entry => entry.op === 'put' && entry.record.id === id,
        ),
      `Submitted order ${id} is neither numbered nor returned with a reason`,
    );
  }
}

function checkNumbers({submits}: World, orders: Order[]): void {
  for (const type of ['order', 'quote']) {
    const numbered = orders.filter(
      order => order.type === type && order.number,
    );
    assert.deepEqual(
      numbered
        .map(({number = ''}) => Number(number.slice(-5)))
        .sort((a, b) => a - b),
      numbered.map((_, index) => index + 1),
      `The ${type} numbers have a gap or a repeat`,
    );
    for (const {id, number, total, customerId} of numbered) {
      assert.ok(
        submits.some(
          ({order}) =>
            order.id === id &&
            order.total === total &&
            order.customerId === customerId,
        ),
        `${number} is not what any buyer saw`,
      );
    }
  }
  const sources = orders.flatMap(order => order.sourceQuoteId ?? []);
  assert.equal(
    new Set(sources).size,
    sources.length,
    'A quote was converted twice',
  );
}

/** What has to hold once the faults have stopped and every device has synced. Resolves to the server's orders. */
export async function checkPromises(world: World): Promise<Order[]> {
  const {changes: all} = await pull(world.stage.services, world.manager, {
    pageSize: LARGEST_PAGE,
  });
  const states = world.tablets.map(({store, user}) => {
    assert.ok(store, `The app of ${user.name} is not running`);
    const state = store.getState();
    assert.deepEqual(
      selectQueue(state).ready,
      [],
      `The queue of ${user.name} is stuck`,
    );
    const visible = whatMayBeSeen(all, user);
    for (const entity of ENTITIES) {
      assert.deepEqual(
        plain(state.book.tables[entity].values()),
        plain(visible[entity]),
        `${user.name} holds the wrong ${entity}`,
      );
    }
    return state;
  });
  checkNoOrderIsLost(world, all.orders, states);
  checkNumbers(world, all.orders);
  return all.orders;
}

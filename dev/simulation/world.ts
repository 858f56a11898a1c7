import type {Order} from '../../models/order';
import {type Role, type User, userSchema} from '../../models/user';
import {storeBook} from '../large-book';
import {Random} from '../random';
import {
  aContact,
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  LONG_AGO,
} from '../testing/builders';
import {SimulatedTablet} from './simulated-tablet';
import type {Stage} from './stage';

export interface World {
  stage: Stage;
  random: Random;
  reps: User[];
  manager: User;
  tablets: SimulatedTablet[];
  /** Each order as its buyer saw it when Submit was tapped, and whether the app reported success. */
  submits: {order: Order; hasSucceeded: boolean}[];
}

/** A small company, so that three devices often touch the same record. */
export async function createWorld(stage: Stage, seed: number): Promise<World> {
  await stage.clear();
  const random = new Random(seed);
  const person = (name: string, role: Role): User =>
    userSchema.parse({
      id: random.id(),
      updatedAt: LONG_AGO,
      name,
      role,
      email: `${name}@example.com`,
    });
  const [ann, ben, manager] = [
    person('ann', 'rep'),
    person('ben', 'rep'),
    person('max', 'manager'),
  ];
  const line = aLine({id: random.id()});
  const customers = [ann, ann, ben].map((rep, index) =>
    aCustomer({id: random.id(), accountNo: `A${index}`, assignedRepId: rep.id}),
  );
  const products = [1, 1, 6, 12].map((casePack, index) =>
    aProduct(line, {id: random.id(), sku: `P${index}`, casePack}),
  );
  await storeBook(stage.services, {
    users: [ann, ben, manager],
    productLines: [line],
    products,
    orders: customers.map(customer =>
      anOrder(customer, [[random.pick(products), 12]], {
        id: random.id(),
        status: 'draft',
      }),
    ),
    customers,
    contacts: customers.map(customer => aContact(customer, {id: random.id()})),
  });
  // In half the runs one rep has two devices.
  const tablets = [ann, random.pick([ann, ben]), manager].map(
    user => new SimulatedTablet(user, stage, random),
  );
  return {stage, random, reps: [ann, ben], manager, tablets, submits: []};
}

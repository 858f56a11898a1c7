import {
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
  aTier,
} from '../dev/testing/builders';
import {usesOf} from './uses';

const line = aLine();
const [teapot, mug] = [aProduct(line), aProduct(line)];
const repId = '00000000-0000-4000-8000-00000000000a';
const customer = aCustomer({assignedRepId: repId});
const book = {
  products: [teapot, mug],
  customers: [customer],
  priceTiers: [aTier(teapot, 12, '9'), aTier(teapot, 24, '8', customer)],
  promotions: [aPromotion([teapot], '10')],
  orders: [anOrder(customer, [[teapot, 1]], {assignedRepId: repId})],
};
const uses = (entity, id) => usesOf({entity, id}, name => book[name] ?? []);

test('counts each kind of record that refers to one', () => {
  expect(uses('products', teapot.id)).toEqual([
    {entity: 'priceTiers', count: 2},
    {entity: 'promotions', count: 1},
    {entity: 'orders', count: 1},
  ]);
  expect(uses('products', mug.id)).toEqual([]);
});

test('an order that a rep both wrote and holds counts once', () => {
  expect(uses('users', repId)).toEqual([
    {entity: 'customers', count: 1},
    {entity: 'orders', count: 1},
  ]);
});

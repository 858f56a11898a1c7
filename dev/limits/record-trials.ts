import type {Catalog} from '../../models/catalog';
import type {Entity, RecordOf} from '../../models/entities';
import {LIMITS} from '../../models/limits';
import type {Order} from '../../models/order';
import type {Product} from '../../models/product';
import type {PushReply} from '../../models/sync';
import {chunk} from '../../rules/collections';
import {
  aCatalog,
  aCustomer,
  anOrder,
  aProduct,
  aPromotion,
  put,
} from '../testing/builders';
import {type Attempt, type Office, refusalOf, times, type Trial} from './trial';

const pushOf =
  ({manager}: Office, body: object): Attempt =>
  async () => {
    const answer = await manager.call<PushReply>('POST', '/sync/push', body);
    return (
      refusalOf(answer) ??
      answer.body.results.find(it => it.status === 'rejected')?.reason.message
    );
  };

type Maker<Made> = (size: number, office: Office) => Made;

const putting =
  <E extends Entity>(
    entity: E,
    make: Maker<RecordOf<E> | Promise<RecordOf<E>>>,
  ): Trial['prepare'] =>
  async (size, office) =>
    pushOf(office, {changes: [put<E>(entity, await make(size, office))]});

const productWith = (fields: Maker<Partial<Product>>): Trial['prepare'] =>
  putting('products', (size, office) => ({
    ...aProduct(office.line),
    ...fields(size, office),
  }));

const orderWith = (fields: Maker<Partial<Order>>): Trial['prepare'] =>
  putting('orders', (size, office) =>
    anOrder(office.customer, [[office.teapot, 1]], fields(size, office)),
  );

async function addProducts(count: number, office: Office): Promise<Product[]> {
  const products = times(count, () => aProduct(office.line)).map(product => ({
    ...product,
    sku: product.id,
  }));
  await office.manager.store(products.map(it => put('products', it)));
  return products;
}

function catalogOf(spots: number, perPage: number, office: Office): Catalog {
  const spot = {x: 0, y: 0, w: 1, h: 1, productId: office.teapot.id};
  const pages = chunk(Array(spots).fill(spot), perPage);
  return {
    ...aCatalog(),
    pages: pages.map(hotspots => ({imageUrl: '/media/page', hotspots})),
  };
}

export const RECORD_TRIALS: Trial[] = [
  {
    limit: 'orderRows',
    unit: 'rows on an order',
    prepare: putting('orders', async (size, office) =>
      anOrder(
        office.customer,
        (await addProducts(size, office)).map(product => [product, 1]),
      ),
    ),
  },
  {
    limit: 'quantity',
    unit: 'units in a row',
    prepare: putting('orders', (size, {customer, teapot}) =>
      anOrder(customer, [[teapot, size]]),
    ),
  },
  {
    limit: 'changesPerPush',
    unit: 'changes in a push',
    prepare: (size, office) =>
      pushOf(office, {
        changes: times(size, () =>
          put('orders', anOrder(office.customer, [[office.teapot, 1]])),
        ),
      }),
  },
  {
    limit: 'requestBytes',
    unit: 'bytes in a push',
    prepare(size, office) {
      const empty = {changes: [], filler: ''};
      const filler = 'x'.repeat(size - JSON.stringify(empty).length);
      return pushOf(office, {...empty, filler});
    },
  },
  {
    limit: 'code',
    unit: 'letters in a code',
    prepare: productWith(size => ({sku: '茶'.repeat(size)})),
  },
  {
    limit: 'name',
    unit: 'letters in a name',
    prepare: productWith(size => ({name: '茶'.repeat(size)})),
  },
  {
    limit: 'description',
    unit: 'letters in a description',
    prepare: productWith(size => ({description: '茶'.repeat(size)})),
  },
  {
    limit: 'productImages',
    unit: 'images of a product',
    prepare: productWith(size => ({imageUrls: times(size, String)})),
  },
  {
    limit: 'note',
    unit: 'letters in a note',
    prepare: orderWith(size => ({notes: '茶'.repeat(size)})),
  },
  {
    limit: 'confirmationContacts',
    unit: 'recipients of a confirmation',
    prepare: orderWith((size, {contact}) => ({
      confirmation: {contactIds: times(size, () => contact.id), perLine: false},
    })),
  },
  {
    limit: 'shipAddresses',
    unit: 'ship-to addresses',
    prepare: putting('customers', (size, {customer}) => ({
      ...aCustomer(),
      shipAddresses: times(size, () => customer.billAddress),
    })),
  },
  {
    limit: 'catalogPages',
    unit: 'pages in a catalog',
    prepare: putting('catalogs', (size, office) => catalogOf(size, 1, office)),
  },
  {
    limit: 'hotspotsPerPage',
    unit: 'hotspots on a page',
    prepare: putting('catalogs', (size, office) =>
      catalogOf(size, size, office),
    ),
  },
  {
    limit: 'hotspotsPerCatalog',
    unit: 'hotspots in a catalog',
    prepare: putting('catalogs', (size, office) =>
      catalogOf(size, LIMITS.hotspotsPerPage, office),
    ),
  },
  {
    limit: 'promotionTargets',
    unit: 'products in a promotion',
    isHeavy: true,
    prepare: putting('promotions', async (size, office) => ({
      ...aPromotion([], '5'),
      productIds: (await addProducts(size, office)).map(({id}) => id),
    })),
  },
];

import {ENTITIES, type Entity, type Records} from '../models/entities';
import {addDays} from '../rules/calendar';
import {newDraft} from '../rules/drafts';
import {extendPrice} from '../rules/money';
import {withFreshCopies} from '../rules/order-copy';
import {buildPriceList} from '../rules/price-list';
import {priceRows} from '../rules/pricing';
import {writeRecords} from '../server/records/workspace';
import type {CoreServices} from '../server/services';
import {inHouseBarcode} from './demo/demo-products';
import {DEMO_RANGE} from './demo/range';
import {DEMO_SHOPS} from './demo/shops';
import {Random} from './random';

export type Book = {
  [
    E in Exclude<Entity, 'company' | 'users' | 'catalogs' | 'shares'>
  ]: Records[E][];
};

export interface BookOptions {
  /** Holds every customer and order. */
  repId: string;
  seed?: number;
  /** At 1: 20,000 products, 60,000 tiers, 2,000 customers, 4,000 contacts and 5,000 orders of 10 rows. */
  scale?: number;
}

const ITEMS = DEMO_RANGE.flatMap(line => line.items);
const SHOPS = [...DEMO_SHOPS.east, ...DEMO_SHOPS.west];
const WORDS = ITEMS.flatMap(([, , , , description]) => description.split(' '));
const COLOURS = [
  'Sage',
  'Ivory',
  'Navy',
  'Coral',
  'Ochre',
  'Slate',
  'Rosé',
  'Moss',
  'Plum',
  'Sand',
];
const RECORDS_PER_WRITE = 2000;

/** A big wholesaler's data, the same for the same seed. */
export function makeLargeBook({repId, seed = 1, scale = 1}: BookOptions): Book {
  const random = new Random(seed);
  const now = Date.now();
  const today = new Date(now).toISOString().slice(0, 10);
  const synced = (): {id: string; updatedAt: string} => ({
    id: random.id(),
    updatedAt: new Date(now - random.between(1, 1e10)).toISOString(),
  });
  const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
    Array.from({length: Math.ceil(count)}, (_, index) => make(index));

  const paymentTerm = {
    ...synced(),
    label: 'Net 30',
    netDays: 30,
    depositPercent: '0',
    active: true,
  };
  const productLines = times(40, index => ({
    ...synced(),
    name: `${random.pick(COLOURS)} House ${index + 1}`,
    active: true,
  }));
  const products = times(20_000 * scale, index => ({
    ...synced(),
    lineId: random.pick(productLines).id,
    sku: `LB-${String(index).padStart(6, '0')}`,
    barcode: inHouseBarcode(index),
    name: `${random.pick(COLOURS)} ${random.pick(ITEMS)[0]} No. ${random.between(1, 999)}`,
    description:
      times(60, () => random.pick(WORDS))
        .join(' ')
        .slice(0, 199) + '.',
    imageUrls: [],
    basePrice: extendPrice(random.between(50, 9999), '0.01'),
    casePack: random.pick([1, 1, 2, 4, 6, 12]),
    stockQty: random.between(0, 2000),
    active: true,
  }));
  const priceTiers = products.flatMap(product =>
    [1, 2, 4].map(step => ({
      ...synced(),
      productId: product.id,
      minQty: 12 * step,
      unitPrice: extendPrice(1, product.basePrice, String(4 * step)),
    })),
  );
  const promotions = times(10, index => ({
    ...synced(),
    name: `Special ${index + 1}`,
    productIds: random.some(products, 50).map(({id}) => id),
    percentOff: '10',
    startsAt: addDays(today, -30),
    endsAt: addDays(today, 30),
    customerIds: [],
    active: true,
  }));
  const customers = times(2000 * scale, index => {
    const [name, line1, city, region, postalCode] = random.pick(SHOPS);
    const billAddress = {line1, city, region, postalCode, country: 'USA'};
    return {
      ...synced(),
      name: `${name} ${index + 1}`,
      accountNo: `LB${index + 1}`,
      billAddress,
      shipAddresses: [billAddress],
      lat: random.between(320_000, 470_000) / 1e4,
      lng: random.between(-1_200_000, -780_000) / 1e4,
      paymentTermId: paymentTerm.id,
      assignedRepId: repId,
      active: true,
    };
  });
  const contacts = customers.flatMap(({id: customerId, accountNo}) =>
    ['Buyer', 'Owner'].map(role => ({
      ...synced(),
      customerId,
      name: random.pick(SHOPS)[5],
      role,
      email: `${role}.${accountNo}@example.com`.toLowerCase(),
      phone: `555-01${random.between(10, 99)}`,
      active: true,
    })),
  );
  const prices = buildPriceList({
    products,
    productLines,
    priceTiers,
    promotions,
  });
  const orders = times(5000 * scale, index => {
    const customer = random.pick(customers);
    const orderDate = addDays(today, -random.between(0, 730));
    const rows = random
      .some(products, 10)
      .map(({id}) => ({productId: id, qty: random.between(1, 60)}));
    const {id, updatedAt} = synced();
    return withFreshCopies(
      {
        ...newDraft({id, repId, now: updatedAt}, 'order', customer),
        ...priceRows(prices, rows, {customerId: customer.id, day: orderDate}),
        number: `LB-${index + 1}`,
        status: 'accepted',
        orderDate,
      },
      {prices, customer, paymentTerm, repName: 'Riley Rep'},
    );
  });
  return {
    paymentTerms: [paymentTerm],
    productLines,
    products,
    priceTiers,
    promotions,
    customers,
    contacts,
    orders,
  };
}

/** Stores records as they are, without the checks of a push. */
export async function storeBook(
  services: CoreServices,
  book: {[E in Entity]?: Records[E][]},
): Promise<void> {
  for (const entity of ENTITIES) {
    const records = book[entity] ?? [];
    for (let at = 0; at < records.length; at += RECORDS_PER_WRITE) {
      const batch = records.slice(at, at + RECORDS_PER_WRITE);
      await writeRecords(services, async workspace => {
        await workspace.getMany(
          entity,
          batch.map(({id}) => id),
        );
        for (const record of batch) {
          await workspace.put(entity, record);
        }
      });
    }
  }
}

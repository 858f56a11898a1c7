import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {type Catalog, catalogSchema} from '../../models/catalog';
import {type Company, COMPANY_ID, companySchema} from '../../models/company';
import {
  type Contact,
  contactSchema,
  type Customer,
  customerSchema,
} from '../../models/customer';
import type {Entity, RecordOf} from '../../models/entities';
import type {Order} from '../../models/order';
import {type PaymentTerm, paymentTermSchema} from '../../models/payment-term';
import {
  type PriceTier,
  priceTierSchema,
  type Product,
  type ProductLine,
  productLineSchema,
  productSchema,
} from '../../models/product';
import {type Promotion, promotionSchema} from '../../models/promotion';
import type {Change} from '../../models/sync';
import {newDraft} from '../../rules/drafts';
import {buildPriceList, type PriceList} from '../../rules/price-list';
import {priceRows} from '../../rules/pricing';

// Small builders, so that a test shows only the figures that it is about.

export const LONG_AGO = '2020-01-01T00:00:00.000Z';

const build = <Built>(schema: z.ZodType<Built>, fields: object): Built =>
  schema.parse({id: uuid(), updatedAt: LONG_AGO, ...fields});

const uniqueCode = (): string => uuid().slice(0, 8).toUpperCase();

export const aCompany = (fields: Partial<Company> = {}): Company =>
  build(companySchema, {id: COMPANY_ID, name: 'Test Wholesale', ...fields});

export const aPaymentTerm = (fields: Partial<PaymentTerm> = {}): PaymentTerm =>
  build(paymentTermSchema, {label: 'Net 30', netDays: 30, ...fields});

export const aLine = (fields: Partial<ProductLine> = {}): ProductLine =>
  build(productLineSchema, {name: 'Tableware', ...fields});

export const aProduct = (
  line: ProductLine,
  fields: Partial<Product> = {},
): Product =>
  build(productSchema, {
    lineId: line.id,
    sku: uniqueCode(),
    name: 'Teapot',
    basePrice: '10.00',
    stockQty: 1000,
    ...fields,
  });

export const aTier = (
  product: Product,
  minQty: number,
  unitPrice: string,
  customer?: Customer,
): PriceTier =>
  build(priceTierSchema, {
    productId: product.id,
    customerId: customer?.id,
    minQty,
    unitPrice,
  });

export const aPromotion = (
  products: readonly Product[],
  percentOff: string,
  fields: Partial<Promotion> = {},
): Promotion =>
  build(promotionSchema, {
    name: 'Show special',
    productIds: products.map(product => product.id),
    percentOff,
    startsAt: '2000-01-01',
    endsAt: '2999-12-31',
    ...fields,
  });

export const aCustomer = (fields: Partial<Customer> = {}): Customer =>
  build(customerSchema, {
    name: 'Corner Gifts',
    accountNo: uniqueCode(),
    ...fields,
  });

export const aContact = (
  customer: Customer,
  fields: Partial<Contact> = {},
): Contact =>
  build(contactSchema, {customerId: customer.id, name: 'Pat Buyer', ...fields});

export const aCatalog = (fields: Partial<Catalog> = {}): Catalog =>
  build(catalogSchema, {title: 'Spring', ...fields});

/** An order ready to submit. It is at base prices unless a price list is given. */
export function anOrder(
  customer: Customer,
  rows: readonly [Product, number][],
  {prices, ...fields}: Partial<Order> & {prices?: PriceList} = {},
): Order {
  const origin = {
    id: uuid(),
    repId: customer.assignedRepId ?? uuid(),
    now: LONG_AGO,
  };
  return {
    ...newDraft(origin, 'order', customer),
    customerName: undefined,
    status: 'pendingSync',
    ...priceRows(
      prices ?? buildPriceList({products: rows.map(([product]) => product)}),
      rows.map(([product, qty]) => ({productId: product.id, qty})),
      {customerId: customer.id, day: fields.orderDate ?? '2030-01-01'},
    ),
    ...fields,
  };
}

export const put = <E extends Entity>(entity: E, record: RecordOf<E>): Change =>
  ({id: uuid(), entity, op: 'put', record}) as Change;

export const remove = (
  entity: Entity,
  {id}: {id: string},
  updatedAt: string = '2999-01-01T00:00:00.000Z',
): Change => ({id: uuid(), entity, op: 'delete', record: {id, updatedAt}});

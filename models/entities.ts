import type {z} from 'zod';
import {catalogSchema} from './catalog';
import {companySchema} from './company';
import {contactSchema, customerSchema} from './customer';
import {orderSchema} from './order';
import {paymentTermSchema} from './payment-term';
import {priceTierSchema, productLineSchema, productSchema} from './product';
import {promotionSchema} from './promotion';
import {shareSchema} from './share';
import {userSchema} from './user';

// Each entity comes after those that it refers to.
const SCHEMAS = {
  company: companySchema,
  users: userSchema,
  paymentTerms: paymentTermSchema,
  productLines: productLineSchema,
  products: productSchema,
  customers: customerSchema,
  contacts: contactSchema,
  priceTiers: priceTierSchema,
  promotions: promotionSchema,
  catalogs: catalogSchema,
  orders: orderSchema,
  shares: shareSchema,
};

export type Entity = keyof typeof SCHEMAS;
export type Records = {[E in Entity]: z.infer<(typeof SCHEMAS)[E]>};
export type RecordOf<E extends Entity> = Records[E];

export const ENTITIES = Object.keys(SCHEMAS) as Entity[];
export const ENTITY_SCHEMAS: {[E in Entity]: z.ZodType<Records[E]>} = SCHEMAS;

/** Builds an object that has one value for each entity. */
export const byEntity = <Value>(
  make: (entity: Entity) => Value,
): Record<Entity, Value> =>
  Object.fromEntries(ENTITIES.map(entity => [entity, make(entity)])) as Record<
    Entity,
    Value
  >;

export interface RecordRef {
  entity: Entity;
  id: string;
}

const WEIGHTS: Partial<Record<Entity, number>> = {
  products: 3,
  customers: 3,
  shares: 3,
  orders: 20,
  promotions: 50,
  catalogs: 200,
};

/** About how many price tiers one record is as large as. It sizes pages and buckets. */
export const weightOf = (entity: Entity): number => WEIGHTS[entity] ?? 1;

export const recordKey = ({entity, id}: RecordRef): string => `${entity}/${id}`;

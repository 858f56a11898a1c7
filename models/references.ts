import type {Entity, RecordOf, RecordRef} from './entities';

export interface Reference<E extends Entity> {
  target: Entity;
  ids: (record: RecordOf<E>) => (string | undefined)[];
}

/** Which records each entity points at. It orders a push and guards a delete. */
export const REFERENCES: {[E in Entity]: Record<string, Reference<E>>} = {
  company: {},
  users: {},
  paymentTerms: {},
  productLines: {},
  products: {lineId: {target: 'productLines', ids: it => [it.lineId]}},
  customers: {
    paymentTermId: {target: 'paymentTerms', ids: it => [it.paymentTermId]},
    assignedRepId: {target: 'users', ids: it => [it.assignedRepId]},
  },
  contacts: {customerId: {target: 'customers', ids: it => [it.customerId]}},
  priceTiers: {
    productId: {target: 'products', ids: it => [it.productId]},
    customerId: {target: 'customers', ids: it => [it.customerId]},
  },
  promotions: {
    productIds: {target: 'products', ids: it => it.productIds},
    customerIds: {target: 'customers', ids: it => it.customerIds},
  },
  catalogs: {
    productIds: {
      target: 'products',
      ids: it =>
        it.pages.flatMap(page => page.hotspots.map(spot => spot.productId)),
    },
  },
  orders: {
    customerId: {target: 'customers', ids: it => [it.customerId]},
    repId: {target: 'users', ids: it => [it.repId]},
    assignedRepId: {target: 'users', ids: it => [it.assignedRepId]},
    paymentTermId: {target: 'paymentTerms', ids: it => [it.paymentTermId]},
    sourceQuoteId: {target: 'orders', ids: it => [it.sourceQuoteId]},
    productId: {
      target: 'products',
      ids: it => it.lines.map(line => line.productId),
    },
    promotionId: {
      target: 'promotions',
      ids: it => it.lines.map(line => line.promotionId),
    },
  },
  shares: {
    customerId: {target: 'customers', ids: it => [it.customerId]},
    contactId: {target: 'contacts', ids: it => [it.contactId]},
    catalogId: {target: 'catalogs', ids: it => [it.catalogId]},
    promotionId: {target: 'promotions', ids: it => [it.promotionId]},
  },
};

export function referencesOf<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
): RecordRef[] {
  const references: Reference<E>[] = Object.values(REFERENCES[entity]);
  return references.flatMap(({target, ids}) =>
    ids(record).flatMap(id => (id ? [{entity: target, id}] : [])),
  );
}

/** Every place from which a record of this entity can be pointed at. */
export function referrersOf(target: Entity): {entity: Entity; key: string}[] {
  return (Object.keys(REFERENCES) as Entity[]).flatMap(entity =>
    Object.entries<{target: Entity}>(REFERENCES[entity])
      .filter(([, reference]) => reference.target === target)
      .map(([key]) => ({entity, key})),
  );
}

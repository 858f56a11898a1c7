import type {Entity, RecordOf} from '../models/entities';
import {barcodeKey, codeKey} from './codes';

export type UniqueKey =
  'emailKey' | 'skuKey' | 'barcodeKey' | 'accountKey' | 'tierKey' | 'numberKey';

type KeyReader<E extends Entity> = (record: RecordOf<E>) => string | undefined;

/** The values that no two records of an entity may share. */
const UNIQUE_KEYS: {[E in Entity]?: Partial<Record<UniqueKey, KeyReader<E>>>} =
  {
    users: {emailKey: user => codeKey(user.email)},
    products: {
      skuKey: product => codeKey(product.sku),
      barcodeKey: product => product.barcode && barcodeKey(product.barcode),
    },
    customers: {
      accountKey: customer => codeKey(customer.accountNo) || undefined,
    },
    priceTiers: {
      tierKey: tier =>
        `${tier.productId} ${tier.minQty} ${tier.customerId ?? ''}`,
    },
    orders: {numberKey: order => order.number && codeKey(order.number)},
  };

export const uniqueKeysOf = <E extends Entity>(
  entity: E,
): [UniqueKey, KeyReader<E>][] =>
  Object.entries(UNIQUE_KEYS[entity] ?? {}) as [UniqueKey, KeyReader<E>][];

export interface Clash<E extends Entity> {
  key: UniqueKey;
  holder: RecordOf<E>;
}

/** Each unique value of this record that another record already has. */
export function findClashes<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
  others: readonly RecordOf<E>[],
): Clash<E>[] {
  return uniqueKeysOf(entity).flatMap(([key, read]) => {
    const value = read(record);
    const holder = value
      ? others.find(other => other.id !== record.id && read(other) === value)
      : undefined;
    return holder ? [{key, holder}] : [];
  });
}

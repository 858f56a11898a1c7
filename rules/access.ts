import type {Entity, RecordOf} from '../models/entities';
import type {User} from '../models/user';
import {distinct} from './collections';

/** Who a record goes to, beside managers: a rep's id, or one of these two. */
export type Audience = string;
export const EVERYONE: Audience = 'everyone';
const MANAGERS_ONLY: Audience = 'managers';

/** How long the server still takes a former rep's queued work. */
export const HANDOVER_GRACE_DAYS = 30;

export type RepOfCustomer = (customerId: string) => string | undefined;
export type Viewer = Pick<User, 'id' | 'role'>;

/** A record is for one person, for the reps of some customers, or (with none) for everyone. */
type Reach = {userId: string | undefined} | {customerIds: readonly string[]};

const everyone = (): Reach => ({customerIds: []});
const itsRep = (record: {assignedRepId?: string}): Reach => ({
  userId: record.assignedRepId,
});
const itsCustomer = ({customerId}: {customerId?: string}): Reach => ({
  customerIds: customerId ? [customerId] : [],
});

const ACCESS: {
  [E in Entity]: {reach: (record: RecordOf<E>) => Reach; repsWrite?: true};
} = {
  company: {reach: everyone},
  users: {reach: user => ({userId: user.id})},
  paymentTerms: {reach: everyone},
  productLines: {reach: everyone},
  products: {reach: everyone},
  customers: {reach: itsRep, repsWrite: true},
  contacts: {reach: itsCustomer, repsWrite: true},
  priceTiers: {reach: itsCustomer},
  promotions: {reach: ({customerIds}) => ({customerIds})},
  catalogs: {reach: everyone},
  orders: {reach: itsRep, repsWrite: true},
  shares: {reach: itsCustomer, repsWrite: true},
};

export const isManager = (user: Pick<User, 'role'>): boolean =>
  user.role === 'manager';

/** Whether this role changes such records at all. A rep also has to hold the record. */
export const writesEntity = (user: Viewer, entity: Entity): boolean =>
  isManager(user) || ACCESS[entity].repsWrite === true;

/** The customers whose rep decides who sees this record. */
export function decidingCustomers<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
): readonly string[] {
  const reach = ACCESS[entity].reach(record);
  return 'customerIds' in reach ? reach.customerIds : [];
}

export function audiencesOf<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
  repOf: RepOfCustomer,
): Audience[] {
  const reach = ACCESS[entity].reach(record);
  if ('userId' in reach) {
    return [reach.userId ?? MANAGERS_ONLY];
  }
  return reach.customerIds.length === 0
    ? [EVERYONE]
    : distinct(reach.customerIds.map(id => repOf(id) ?? MANAGERS_ONLY));
}

/** The record as this user may see it, or nothing. */
export function visibleTo<E extends Entity>(
  user: Viewer,
  entity: E,
  record: RecordOf<E>,
  repOf: RepOfCustomer,
): RecordOf<E> | undefined {
  if (isManager(user)) {
    return record;
  }
  const audiences = audiencesOf(entity, record, repOf);
  if (!audiences.includes(EVERYONE) && !audiences.includes(user.id)) {
    return undefined;
  }
  // A promotion does not tell one rep which of another's customers have it.
  return 'customerIds' in record
    ? {
        ...record,
        customerIds: record.customerIds.filter(id => repOf(id) === user.id),
      }
    : record;
}

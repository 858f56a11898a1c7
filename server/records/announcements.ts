import {ENTITIES, type Entity} from '../../models/entities';
import {audiencesOf, decidingCustomers} from '../../rules/access';
import {distinct} from '../../rules/collections';
import type {RecordCache, RecordCaches} from './record-cache';
import type {Announcement, Handover, Revision} from './record-store';

/** What a customer takes along to a new rep without itself changing, and by which key. */
const FOLLOWERS: Partial<Record<Entity, string>> = {
  contacts: 'customerId',
  priceTiers: 'customerId',
  promotions: 'customerIds',
  shares: 'customerId',
};

const isReassigned = ({
  before,
  after,
}: Revision<'customers' | 'orders'>): boolean =>
  before !== undefined &&
  after !== undefined &&
  before.assignedRepId !== after.assignedRepId;

export const findHandovers = (caches: RecordCaches): Handover[] =>
  [...caches.customers.changed(), ...caches.orders.changed()]
    .filter(isReassigned)
    .flatMap(({id, before}) =>
      before?.assignedRepId
        ? [{recordId: id, repId: before.assignedRepId}]
        : [],
    );

async function announceEntity<E extends Entity>(
  caches: RecordCaches,
  entity: E,
  movedCustomerIds: readonly string[],
): Promise<Announcement[]> {
  const {customers} = caches;
  const cache: RecordCache<E> = caches[entity];
  const key = FOLLOWERS[entity];
  const followers = key ? await cache.find(key, movedCustomerIds) : [];
  const ids = distinct([...cache.changed(), ...followers].map(({id}) => id));

  const versions = distinct(
    ids.flatMap(id => [cache.stored(id), cache.present(id)]),
  );
  await customers.getMany(
    distinct(versions.flatMap(record => decidingCustomers(entity, record))),
  );

  const audiences = (id: string, version: 'stored' | 'present'): string[] => {
    const record = cache[version](id);
    return record
      ? audiencesOf(entity, record, it => customers[version](it)?.assignedRepId)
      : [];
  };
  return ids.flatMap(id =>
    distinct([...audiences(id, 'stored'), ...audiences(id, 'present')]).map(
      audience => ({entity, id, audience}),
    ),
  );
}

/** The log entries for a transaction: each changed record, to its old and its new audience. */
export async function findAnnouncements(
  caches: RecordCaches,
): Promise<Announcement[]> {
  const moved = caches.customers.changed().filter(isReassigned);
  const movedIds = moved.map(({id}) => id);
  const groups: Announcement[][] = [];
  for (const entity of ENTITIES) {
    groups.push(await announceEntity(caches, entity, movedIds));
  }
  return groups.flat();
}

import {
  byEntity,
  ENTITIES,
  type Entity,
  type RecordOf,
  weightOf,
} from '../../models/entities';
import type {BookPart, Delta} from '../../models/sync';
import type {User} from '../../models/user';
import {
  decidingCustomers,
  EVERYONE,
  isManager,
  visibleTo,
} from '../../rules/access';
import {distinct, groupBy} from '../../rules/collections';
import type {LogEntry, LogQuery, Snapshot} from '../records/record-store';

/** The parts of the change log that a user reads. */
export const audiencesFor = (user: User): LogQuery['audiences'] =>
  isManager(user) ? undefined : [EVERYONE, user.id];

export function readersOf(part: BookPart, user: User): Omit<LogQuery, 'after'> {
  if (part === 'common') {
    return {audiences: [EVERYONE]};
  }
  return isManager(user) ? {except: EVERYONE} : {audiences: [user.id]};
}

export interface LogPage {
  entries: LogEntry[];
  /** The stamp to go on from. */
  last: bigint;
  hasMore: boolean;
}

export async function readLogPage(
  snapshot: Snapshot,
  query: LogQuery,
  pageSize: number,
): Promise<LogPage> {
  const read = await snapshot.readLog(query, pageSize + 1);
  let weight = 0;
  const filledAt = read.findIndex(
    entry => (weight += weightOf(entry.entity)) >= pageSize,
  );
  const entries = filledAt < 0 ? read : read.slice(0, filledAt + 1);
  return {
    entries,
    last: entries.at(-1)?.stamp ?? query.after,
    hasMore: entries.length < read.length,
  };
}

async function readVisible<E extends Entity>(
  snapshot: Snapshot,
  user: User,
  entity: E,
  ids: readonly string[],
): Promise<RecordOf<E>[]> {
  const records = await snapshot.get(entity, ids);
  if (isManager(user)) {
    return records;
  }
  const customers = await snapshot.get(
    'customers',
    distinct(records.flatMap(record => decidingCustomers(entity, record))),
  );
  const reps = new Map(customers.map(it => [it.id, it.assignedRepId]));
  return records.flatMap(
    record => visibleTo(user, entity, record, id => reps.get(id)) ?? [],
  );
}

/** A logged record that is gone, or that the caller can no longer see, is a removal. */
export async function readDelta(
  snapshot: Snapshot,
  user: User,
  entries: readonly LogEntry[],
): Promise<Delta> {
  const changes = byEntity((): RecordOf<Entity>[] => []);
  const removed = byEntity((): string[] => []);
  const logged = groupBy(entries, entry => entry.entity);
  for (const entity of ENTITIES) {
    const ids = distinct(logged.get(entity)?.map(entry => entry.id) ?? []);
    changes[entity] = await readVisible(snapshot, user, entity, ids);
    const visible = new Set(changes[entity].map(record => record.id));
    removed[entity] = ids.filter(id => !visible.has(id));
  }
  return {changes: changes as Delta['changes'], removed};
}

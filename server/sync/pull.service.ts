import {
  byEntity,
  ENTITIES,
  type Entity,
  type RecordOf,
  weightOf,
} from '../../models/entities';
import type {Delta, PullQuery, PullReply} from '../../models/sync';
import type {User} from '../../models/user';
import {
  decidingCustomers,
  EVERYONE,
  isManager,
  visibleTo,
} from '../../rules/access';
import {distinct, groupBy} from '../../rules/collections';
import type {LogEntry, Snapshot} from '../records/record-store';
import type {CoreServices} from '../services';
import {cursorOf, stampOf} from './cursor';

function fillPage(entries: LogEntry[], pageSize: number): LogEntry[] {
  let weight = 0;
  const last = entries.findIndex(
    entry => (weight += weightOf(entry.entity)) >= pageSize,
  );
  return last < 0 ? entries : entries.slice(0, last + 1);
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
async function readDelta(
  snapshot: Snapshot,
  user: User,
  page: readonly LogEntry[],
): Promise<Delta> {
  const changes = byEntity((): RecordOf<Entity>[] => []);
  const removed = byEntity((): string[] => []);
  const logged = groupBy(page, entry => entry.entity);
  for (const entity of ENTITIES) {
    const ids = distinct(logged.get(entity)?.map(entry => entry.id) ?? []);
    changes[entity] = await readVisible(snapshot, user, entity, ids);
    const visible = new Set(changes[entity].map(record => record.id));
    removed[entity] = ids.filter(id => !visible.has(id));
  }
  return {changes: changes as Delta['changes'], removed};
}

export function pull(
  {records, clock}: CoreServices,
  user: User,
  {since, pageSize, count}: PullQuery,
): Promise<PullReply> {
  const after = since ? stampOf(since) : 0n;
  const audiences = isManager(user) ? undefined : [EVERYONE, user.id];
  return records.read(async snapshot => {
    const entries = await snapshot.readLog({after, audiences}, pageSize + 1);
    const page = fillPage(entries, pageSize);
    const last = page.at(-1)?.stamp ?? after;
    const {changes, removed} = await readDelta(snapshot, user, page);
    return {
      changes,
      removed: since ? removed : byEntity(() => []),
      next: cursorOf(last),
      hasMore: page.length < entries.length,
      remaining: count
        ? await snapshot.countLog({after: last, audiences})
        : undefined,
      epoch: await snapshot.epoch(),
      role: user.role,
      serverTime: clock().toISOString(),
    };
  });
}

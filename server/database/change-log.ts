import {type RawBuilder, sql} from 'kysely';
import type {Entity} from '../../models/entities';
import type {EntityCounts} from '../../models/sync';
import type {Announcement, LogEntry, LogQuery} from '../records/record-store';
import type {Database} from './connection';

/**
 * Stamps go on from the last one, or from the clock if that is further. The
 * caller holds the write lock, so no later commit can get a smaller stamp.
 */
export async function appendToLog(
  database: Database,
  announcements: readonly Announcement[],
  at: Date,
): Promise<void> {
  if (announcements.length === 0) {
    return;
  }
  await sql`
    insert into change_log (entity, record_id, audience, stamp)
    select entity, id, audience,
      place + (select greatest(max(stamp), ${at.getTime() * 1000 - 1}) from change_log)
    from rows from (
      json_to_recordset(${JSON.stringify(announcements)})
        as (entity text, id uuid, audience text)
    ) with ordinality as given (entity, id, audience, place)
    on conflict (record_id, entity, audience) do update set stamp = excluded.stamp
  `.execute(database);
}

/** One condition for each audience, so that each is one index scan and other reps' entries cost nothing. */
function stretchesOf({
  after,
  upTo,
  audiences,
  except,
}: LogQuery): RawBuilder<unknown>[] {
  const stamps =
    upTo === undefined
      ? sql`stamp > ${after}`
      : sql`stamp > ${after} and stamp <= ${upTo}`;
  return (
    audiences?.map(audience => sql`${stamps} and audience = ${audience}`) ?? [
      sql`${stamps} and audience <> ${except ?? ''}`,
    ]
  );
}

const UNION = sql` union all `;

export async function readLog(
  database: Database,
  query: LogQuery,
  limit: number,
): Promise<LogEntry[]> {
  const scans = stretchesOf(query).map(
    stretch => sql`(
      select entity, record_id as id, stamp from change_log
      where ${stretch} order by stamp limit ${limit}
    )`,
  );
  const {rows} = await sql<{entity: Entity; id: string; stamp: string}>`
    select * from (${sql.join(scans, UNION)}) as entries order by stamp limit ${limit}
  `.execute(database);
  return rows.map(({entity, id, stamp}) => ({
    entity,
    id,
    stamp: BigInt(stamp),
  }));
}

export async function countLog(
  database: Database,
  query: LogQuery,
): Promise<EntityCounts> {
  const scans = stretchesOf(query).map(
    stretch => sql`select entity from change_log where ${stretch}`,
  );
  const {rows} = await sql<{entity: Entity; count: number}>`
    select entity, count(*)::integer from (${sql.join(scans, UNION)}) as entries group by entity
  `.execute(database);
  return Object.fromEntries(rows.map(({entity, count}) => [entity, count]));
}

export async function lastStamp(database: Database): Promise<bigint> {
  const {rows} = await sql<{
    max: string | null;
  }>`select max(stamp) from change_log`.execute(database);
  return BigInt(rows[0]?.max ?? 0);
}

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

export async function readLog(
  database: Database,
  {after, audiences}: LogQuery,
  limit: number,
): Promise<LogEntry[]> {
  const oldest = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select entity, record_id as id, stamp from change_log
    where stamp > ${after} and ${condition} order by stamp limit ${limit}
  )`;
  // One index scan for each audience, so that other reps' entries cost nothing.
  const scans = audiences?.map(audience => sql`audience = ${audience}`) ?? [
    sql`true`,
  ];
  const {rows} = await sql<{entity: Entity; id: string; stamp: string}>`
    select * from (${sql.join(scans.map(oldest), sql` union all `)}) as entries
    order by stamp limit ${limit}
  `.execute(database);
  return rows.map(({entity, id, stamp}) => ({
    entity,
    id,
    stamp: BigInt(stamp),
  }));
}

export async function countLog(
  database: Database,
  {after, audiences}: LogQuery,
): Promise<EntityCounts> {
  const {rows} = await sql<{entity: Entity; count: number}>`
    select entity, count(*)::integer from change_log
    where stamp > ${after} ${audiences ? sql`and audience = any(${audiences})` : sql``}
    group by entity
  `.execute(database);
  return Object.fromEntries(rows.map(({entity, count}) => [entity, count]));
}

import {Mutex} from 'async-mutex';
import {type RawBuilder, sql} from 'kysely';
import type {Result} from '../../models/sync';
import type {
  Counters,
  RecordReader,
  RecordStore,
  Snapshot,
  Tombstone,
  Transaction,
} from '../records/record-store';
import {accountStore} from './account-store';
import {countLog, lastStamp, readLog} from './change-log';
import {selectList} from './columns';
import {commitBatch} from './commit-batch';
import type {Database} from './connection';
import {findIds, recordReader} from './read-records';

const WRITE_LOCK = 0x4c46;

async function syncState<Row>(
  database: Database,
  fields: RawBuilder<unknown>,
): Promise<Row> {
  const {rows} = await sql`select ${fields} from sync_state`.execute(database);
  return rows[0] as Row;
}

const readerOf = (database: Database): RecordReader => ({
  ...recordReader(database),
  epoch: async () =>
    (await syncState<{epoch: string}>(database, sql`epoch`)).epoch,
});

const snapshotOf = (database: Database): Snapshot => ({
  ...readerOf(database),
  readLog: (query, limit) => readLog(database, query, limit),
  countLog: query => countLog(database, query),
  lastStamp: () => lastStamp(database),
});

const transactionOf = (database: Database): Transaction => ({
  ...readerOf(database),
  findIds: (entity, key, value) => findIds(database, entity, key, value),
  commit: batch => commitBatch(database, batch),

  counters: () =>
    syncState<Counters>(
      database,
      sql`last_order as "order", last_quote as quote, last_account as account`,
    ),

  async tombstones(ids) {
    const {rows} = await sql<Tombstone>`
      select id, entity, ${selectList('tombstones', {deletedAt: 'timestamptz'})}
      from tombstones where id = any(${ids})
    `.execute(database);
    return rows;
  },

  async results(of) {
    const {rows} = await sql<{userId: string; result: Result}>`
      select user_id as "userId", result
      from unnest(${of.map(it => it.userId)}::uuid[], ${of.map(it => it.changeId)}::text[])
        as asked (user_id, change_id)
      join change_results using (user_id, change_id)
    `.execute(database);
    return rows;
  },

  async handedOver(repId, since) {
    const {rows} = await sql<{id: string}>`
      select record_id as id from handovers
      where rep_id = ${repId} and moved_at >= ${since}
    `.execute(database);
    return rows.map(row => row.id);
  },
});

export function createPostgresStore(database: Database): RecordStore {
  // Writers wait here, not on connections that pulls need.
  const turn = new Mutex();
  return {
    accounts: accountStore(database),

    read: work =>
      database
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(snapshot => work(snapshotOf(snapshot))),

    write: work =>
      turn.runExclusive(() =>
        database.transaction().execute(async transaction => {
          // The time-out frees the lock if this server vanishes without closing its connection.
          await sql`
            select set_config('idle_in_transaction_session_timeout', '30s', true),
              pg_advisory_xact_lock(${WRITE_LOCK})
          `.execute(transaction);
          return work(transactionOf(transaction));
        }),
      ),
  };
}

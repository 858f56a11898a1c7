import {sql} from 'kysely';
import {ENTITIES, type Entity} from '../../models/entities';
import {queueMail} from '../mail/mail-queue';
import {writeSalesFacts} from '../dashboard/sales-facts';
import type {Batch} from '../records/record-store';
import {appendToLog} from './change-log';
import {upsertRows} from './columns';
import type {Database} from './connection';
import {writeOrderLines, writeRevisions} from './write-records';

async function writeBookkeeping(
  database: Database,
  batch: Batch,
): Promise<void> {
  await upsertRows(
    database,
    {
      table: 'tombstones',
      columns: {id: 'uuid', entity: 'text', deletedAt: 'timestamptz'},
      key: ['id', 'entity'],
    },
    batch.tombstones,
  );
  await upsertRows(
    database,
    {
      table: 'handovers',
      columns: {repId: 'uuid', recordId: 'uuid', movedAt: 'timestamptz'},
      key: ['repId', 'recordId'],
    },
    batch.handovers.map(handover => ({...handover, movedAt: batch.at})),
  );
  await upsertRows(
    database,
    {
      table: 'change_results',
      columns: {userId: 'uuid', changeId: 'text', result: 'json'},
    },
    batch.results.map(it => ({...it, changeId: it.result.id})),
  );
  if (batch.counters) {
    const {order, quote, account} = batch.counters;
    await sql`
      update sync_state
      set last_order = ${order}, last_quote = ${quote}, last_account = ${account}
    `.execute(database);
  }
}

async function writeCredentials(
  database: Database,
  batch: Batch,
): Promise<void> {
  await upsertRows(
    database,
    {
      table: 'passwords',
      columns: {userId: 'uuid', passwordHash: 'text'},
      key: ['userId'],
    },
    batch.passwords,
  );
  if (batch.endSessionsOf.length > 0) {
    await sql`
      delete from sessions where user_id = any(${batch.endSessionsOf})
    `.execute(database);
  }
}

export async function commitBatch(
  database: Database,
  batch: Batch,
): Promise<void> {
  const writeEntity = <E extends Entity>(entity: E): Promise<void> =>
    writeRevisions<E>(database, entity, batch.revisions[entity]);
  for (const entity of ENTITIES) {
    await writeEntity(entity);
  }
  await writeOrderLines(database, batch.revisions.orders);
  await writeSalesFacts(database, batch.revisions.orders);
  await writeBookkeeping(database, batch);
  await writeCredentials(database, batch);
  await queueMail(database, batch);
  await appendToLog(database, batch.announcements, batch.at);
}

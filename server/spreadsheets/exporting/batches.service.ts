import {type RawBuilder, sql} from 'kysely';
import type {ExportBatch, HandOver} from '../../../models/spreadsheets';
import type {User} from '../../../models/user';
import {selectList} from '../../database/columns';
import type {Database} from '../../database/connection';
import {conflict} from '../../refusal';
import type {Services} from '../../services';

const BATCH_FIELDS = selectList('export_batches', {
  id: 'uuid',
  number: 'integer',
  createdAt: 'timestamptz',
  createdBy: 'text',
  orderCount: 'integer',
  total: 'numeric',
});

// Imported orders are history: they were shipped long ago.
const WAITING: RawBuilder<unknown> = sql`
  select id, total from orders
  where type = 'order' and status = 'accepted' and imported is not true
    and not exists (select from exported_orders where order_id = orders.id)
`;

export async function findBatch(
  database: Database,
  id: string,
): Promise<ExportBatch | undefined> {
  const {rows} = await sql<ExportBatch>`
    select ${BATCH_FIELDS} from export_batches where id = ${id}
  `.execute(database);
  return rows[0];
}

export async function readHandOver(database: Database): Promise<HandOver> {
  const {rows} = await sql<HandOver>`
    select
      (
        select json_build_object('orderCount', count(*), 'total', coalesce(sum(total), 0.00)::text)
        from (${WAITING}) as waiting
      ) as waiting,
      (
        select coalesce(json_agg(batch order by number desc), '[]')
        from (select ${BATCH_FIELDS} from export_batches) as batch
      ) as batches
  `.execute(database);
  return rows[0] as HandOver;
}

/** Puts every waiting order into one batch. The same `id` again gives the first answer. */
export const createBatch = (
  {database, clock}: Services,
  id: string,
  manager: User,
): Promise<ExportBatch> =>
  database.transaction().execute(async transaction => {
    // Two managers take turns, so the second sees what the first took.
    await sql`lock table export_batches in share row exclusive mode`.execute(
      transaction,
    );
    if (!(await findBatch(transaction, id))) {
      await sql`
        with waiting as materialized (${WAITING}),
          marked as (insert into exported_orders select id, ${id} from waiting)
        insert into export_batches
        select ${id}, (select coalesce(max(number), 0) + 1 from export_batches),
          ${clock()}, ${manager.name}, count(*), sum(total)
        from waiting having count(*) > 0
      `.execute(transaction);
    }
    const batch = await findBatch(transaction, id);
    if (!batch) {
      throw conflict(
        'nothingToExport',
        'Every accepted order has already been exported.',
      );
    }
    return batch;
  });

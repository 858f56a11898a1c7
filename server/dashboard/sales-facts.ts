import {sql} from 'kysely';
import type {Order} from '../../models/order';
import {distinct} from '../../rules/collections';
import {isSale} from '../../rules/order-status';
import {monthOf} from '../../rules/periods';
import type {Database} from '../database/connection';
import type {Revision} from '../records/record-store';

type Sale = Order & {orderDate: string};

const asSale = (order: Order | undefined): Sale | undefined =>
  order?.orderDate && isSale(order) ? (order as Sale) : undefined;

const COUNTED = ['repId', 'customerId', 'orderDate', 'lines'] as const;

async function removeFacts(database: Database, sales: Sale[]): Promise<void> {
  const months = sales.map(({orderDate}) => `${monthOf(orderDate)}-01`);
  // The months and reps are there for the index.
  await sql`
    delete from sales_facts
    where month = any(${distinct(months)})
      and rep_id = any(${distinct(sales.map(({repId}) => repId))})
      and order_id = any(${sales.map(({id}) => id)})
  `.execute(database);
}

/**
 * Keeps the facts in step with orders, in the transaction that has just written
 * them. A draft, an acceptance or a reassignment makes no query.
 */
export async function writeSalesFacts(
  database: Database,
  revisions: readonly Revision<'orders'>[],
): Promise<void> {
  const changed = revisions
    .map(({before, after}) => ({before: asSale(before), after: asSale(after)}))
    .filter(({before, after}) =>
      COUNTED.some(field => before?.[field] !== after?.[field]),
    );
  if (changed.length === 0) {
    return;
  }
  const withdrawn = changed.flatMap(({before}) => before ?? []);
  const added = changed.flatMap(({after}) => after ?? []);
  const repIds = distinct([...withdrawn, ...added].map(({repId}) => repId));
  if (withdrawn.length > 0) {
    await removeFacts(database, withdrawn);
  }
  // Lateral, so that rows are found by index even while an import leaves the statistics stale.
  await sql`
    with renewed as (
      insert into sales_versions (rep_id) select unnest(${repIds}::uuid[])
      on conflict (rep_id) do update set version = excluded.version
    )
    insert into sales_facts
      (rep_id, customer_id, line_id, product_id, order_id, month, qty, amount)
    select rep_id, customer_id, line_id, product_id, order_id,
      date_trunc('month', order_date::timestamp), qty, line_total
    from orders, lateral (
      select * from order_lines where order_id = orders.id order by position
    ) as sold
    where id = any(${added.map(({id}) => id)})
  `.execute(database);
}

/** Differs whenever this rep's sales do, or with no rep the company's. */
export async function salesVersion(
  database: Database,
  repId: string | undefined,
): Promise<string> {
  const {rows} = await sql<{version: string | null}>`
    select md5(string_agg(version::text, '' order by rep_id)) as version
    from sales_versions ${repId ? sql`where rep_id = ${repId}` : sql``}
  `.execute(database);
  return rows[0]?.version ?? 'none';
}

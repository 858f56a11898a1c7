import {sql} from 'kysely';
import type {Entity, RecordOf} from '../../models/entities';
import {distinct} from '../../rules/collections';
import {lookupOf} from '../records/lookups';
import type {Revision} from '../records/record-store';
import {snakeCase, upsertRows} from './columns';
import type {Database} from './connection';
import {
  LOOKUP_COLUMNS,
  ORDER_LINE_COLUMNS,
  RECORD_COLUMNS,
} from './record-columns';

function toRows<E extends Entity>(
  entity: E,
  records: readonly RecordOf<E>[],
): object[] {
  const lookups = Object.entries(LOOKUP_COLUMNS[entity] ?? {}).map(
    ([key, type]) => ({key, type, read: lookupOf(entity, key)}),
  );
  return records.map(record => {
    const row: Record<string, unknown> = {...record, lines: undefined};
    for (const {key, type, read} of lookups) {
      row[key] = type === 'uuid[]' ? distinct(read(record)) : read(record)[0];
    }
    return row;
  });
}

export async function writeRevisions<E extends Entity>(
  database: Database,
  entity: E,
  revisions: readonly Revision<E>[],
): Promise<void> {
  const table = snakeCase(entity);
  const columns = {...RECORD_COLUMNS[entity], ...LOOKUP_COLUMNS[entity]};
  const saved = revisions.flatMap(({after}) => after ?? []);
  await upsertRows(
    database,
    {table, columns, key: ['id']},
    toRows(entity, saved),
  );

  const deletedIds = revisions.filter(({after}) => !after).map(({id}) => id);
  if (deletedIds.length > 0) {
    await sql`
      delete from ${sql.table(table)} where id = any(${deletedIds})
    `.execute(database);
  }
}

/** Rewrites only the rows of orders whose rows were replaced. */
export async function writeOrderLines(
  database: Database,
  revisions: readonly Revision<'orders'>[],
): Promise<void> {
  const rewritten = revisions.filter(
    ({before, after}) => after && before?.lines !== after.lines,
  );
  const staleIds = rewritten.filter(({before}) => before).map(({id}) => id);
  if (staleIds.length > 0) {
    await sql`
      delete from order_lines where order_id = any(${staleIds})
    `.execute(database);
  }
  await upsertRows(
    database,
    {
      table: 'order_lines',
      columns: {orderId: 'uuid', position: 'integer', ...ORDER_LINE_COLUMNS},
    },
    rewritten.flatMap(
      ({id: orderId, after}) =>
        after?.lines.map((line, position) => ({orderId, position, ...line})) ??
        [],
    ),
  );
}

import {type RawBuilder, sql} from 'kysely';
import type {Entity, RecordOf} from '../../models/entities';
import type {RecordReader} from '../records/record-store';
import {type Columns, selectList, snakeCase, withoutNulls} from './columns';
import type {Database} from './connection';
import {
  LOOKUP_COLUMNS,
  ORDER_LINE_COLUMNS,
  RECORD_COLUMNS,
} from './record-columns';

const LINES_OF_ORDER = sql`(
  select coalesce(json_strip_nulls(json_agg(line)), '[]') from (
    select ${selectList('order_lines', ORDER_LINE_COLUMNS)}
    from order_lines where order_id = orders.id order by position
  ) as line
) as lines`;

/** Whole records, by any condition on their table. */
async function selectRecords<E extends Entity>(
  database: Database,
  entity: E,
  condition: RawBuilder<unknown>,
): Promise<RecordOf<E>[]> {
  const table = snakeCase(entity);
  const fields = selectList(table, RECORD_COLUMNS[entity]);
  const {rows} = await sql<RecordOf<E>>`
    select ${sql.join(entity === 'orders' ? [fields, LINES_OF_ORDER] : [fields])}
    from ${sql.table(table)} where ${condition}
  `.execute(database);
  return rows.map(withoutNulls);
}

function hasValue(
  entity: Entity,
  key: string,
  values: readonly string[],
): RawBuilder<unknown> {
  const columns: Columns = {
    ...RECORD_COLUMNS[entity],
    ...LOOKUP_COLUMNS[entity],
  };
  const column = sql.ref(snakeCase(key));
  switch (columns[key]) {
    case undefined:
      return sql`id in (select order_id from order_lines where ${column} = any(${values}))`;
    case 'uuid[]':
      return sql`exists (select from unnest(${column}) as item where item = any(${values}))`;
    default:
      return sql`${column} = any(${values})`;
  }
}

export function recordReader(
  database: Database,
): Pick<RecordReader, 'get' | 'find'> {
  const find: RecordReader['find'] = async (entity, key, values) =>
    values.length === 0
      ? []
      : selectRecords(database, entity, hasValue(entity, key, values));
  return {find, get: (entity, ids) => find(entity, 'id', ids)};
}

export async function findIds(
  database: Database,
  entity: Entity,
  key: string,
  value: string,
): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    select id from ${sql.table(snakeCase(entity))}
    where ${hasValue(entity, key, [value])}
  `.execute(database);
  return rows.map(row => row.id);
}

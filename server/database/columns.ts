import {type RawBuilder, sql} from 'kysely';
import type {Database} from './connection';

export type ColumnType =
  | 'uuid'
  | 'uuid[]'
  | 'text'
  | 'integer'
  | 'numeric'
  | 'float8'
  | 'boolean'
  | 'date'
  | 'timestamptz'
  | 'json'
  | 'jsonb';

/** Field names as records have them; a column's name is its field's in snake case. */
export type Columns = Readonly<Record<string, ColumnType>>;

export const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

function asOnTheWire(column: string, type: ColumnType): string {
  switch (type) {
    case 'numeric':
      return `${column}::text`;
    case 'timestamptz':
      return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    default:
      return column;
  }
}

/** A select list that gives rows in the shape of records. */
export const selectList = (
  table: string,
  columns: Columns,
): RawBuilder<unknown> =>
  sql.raw(
    Object.entries(columns)
      .map(
        ([field, type]) =>
          `${asOnTheWire(`${table}.${snakeCase(field)}`, type)} as "${field}"`,
      )
      .join(', '),
  );

/** SQL's null is a field left out. Changes the row, which is the driver's fresh object. */
export function withoutNulls<Row extends object>(row: Row): Row {
  for (const field in row) {
    if (row[field] === null) {
      row[field] = undefined as Row[typeof field];
    }
  }
  return row;
}

/** Inserts any number of rows in one statement, replacing those that have the same key. */
export async function upsertRows(
  database: Database,
  target: {table: string; columns: Columns; key?: readonly string[]},
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const {table, columns, key} = target;
  const names = Object.keys(columns).map(snakeCase);
  const shape = Object.entries(columns).map(
    ([field, type]) => `"${field}" ${type}`,
  );
  const updates = names.map(name => `${name} = excluded.${name}`);
  const onConflict = key
    ? `on conflict (${key.map(snakeCase).join()}) do update set ${updates.join()}`
    : '';
  await sql`
    insert into ${sql.table(table)} (${sql.raw(names.join())})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as given (${sql.raw(shape.join())})
    ${sql.raw(onConflict)}
  `.execute(database);
}

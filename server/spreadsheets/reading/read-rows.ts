import type {Conventions, SheetColumn} from '../../../models/spreadsheets';
import {type GridRow, isFilled} from '../files/grid';
import {type Field, FIELDS, Flaw, shortened, type Values} from './fields';
import type {Table} from './table';

export interface Row {
  row: number;
  values: Values;
  /** Why it cannot be stored. */
  problem?: string;
}

export const lacks = (column: SheetColumn): string =>
  `No ${FIELDS[column].noun}.`;

/** `filled` are the columns that may not be empty if the file has them. */
export function rowReader(
  {matches, header}: Table,
  conventions: Conventions,
  filled: readonly SheetColumn[],
): (row: GridRow) => Row {
  const columns = [...matches].map(([column, {at}]) => ({
    column,
    at,
    field: FIELDS[column] as Field<unknown>,
    isNeeded: filled.includes(column),
  }));
  return ({row, cells}) => {
    const values: Record<string, unknown> = {};
    let problem = cells.slice(header.cells.length).some(isFilled)
      ? 'This row has more cells than there are headings. Put quotation marks around any value that holds the separator.'
      : undefined;
    for (const {column, at, field, isNeeded} of columns) {
      const cell = cells[at] ?? '';
      if (cell === '' && isNeeded) {
        problem ??= lacks(column);
      } else if (cell !== '' || field.type === 'text') {
        const value = field.read(cell, conventions);
        if (value instanceof Flaw) {
          problem ??= `The ${field.noun} "${shortened(cell)}" ${value.predicate}.`;
        } else {
          values[column] = value;
        }
      }
    }
    return {row, values, problem};
  };
}

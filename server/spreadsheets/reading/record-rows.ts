import type {SheetKind} from '../../../models/spreadsheets';
import {type Cell, type GridRow, isFilled} from '../files/grid';
import {forEachInTurns} from '../in-turns';
import {FIELDS} from './fields';
import {shopRowCompleter} from './shop-rows';
import type {Table} from './table';

const TOTAL = /^((grand |sub-?)?totals?|sum|summe|gesamt):?$/i;

const isFigure = (cell: Cell): boolean => !/\p{L}/u.test(String(cell));

/** A stock row without its count is also a lone cell, so there a word in capitals is a code too. */
const looksLikeCode = (cell: Cell, kind: SheetKind): boolean =>
  !/\s/.test(String(cell)) &&
  (kind === 'stock' ? /\d|^[A-Z_.-]+$/ : /\d/).test(String(cell));

/** Sets the rows that hold records apart from repeated letterheads, section headings and totals. */
export async function findRecordRows(
  kind: SheetKind,
  table: Table,
): Promise<{rows: GridRow[]; passedOver: number[]}> {
  const {letterhead, header, body, matches} = table;
  const places = [...matches.values()].map(({at}) => at);
  const textPlaces = [...matches].flatMap(([column, {at}]) =>
    FIELDS[column].type === 'text' && column !== 'barcode' ? [at] : [],
  );
  const pageHead = [...letterhead, header];
  // A name alone is all that some customers have.
  const nameAt = kind === 'customers' ? matches.get('name')?.at : undefined;
  const complete = kind === 'products' ? shopRowCompleter(table) : undefined;

  function isFurniture(cells: readonly Cell[]): boolean {
    const [first = '', ...rest] = cells.filter(isFilled);
    const isHeading =
      rest.length === 0 &&
      !looksLikeCode(first, kind) &&
      cells.indexOf(first) !== nameAt;
    return (
      isHeading ||
      (TOTAL.test(String(first)) && rest.every(isFigure)) ||
      pageHead.some(above =>
        cells.every((cell, at) => cell === (above.cells[at] ?? '')),
      )
    );
  }

  /** Such as "USD" and "pieces", right under the headings. */
  function isUnitsRow(row: GridRow): boolean {
    return (
      row === body[0] &&
      row.cells.every(
        (cell, at) =>
          !isFilled(cell) ||
          (!textPlaces.includes(at) && !/\d/.test(String(cell))),
      )
    );
  }

  const rows: GridRow[] = [];
  const passedOver: number[] = [];
  await forEachInTurns(body, row => {
    complete?.(row.cells);
    if (!places.some(at => isFilled(row.cells[at]))) {
      return;
    }
    if (isFurniture(row.cells) || isUnitsRow(row)) {
      passedOver.push(row.row);
    } else {
      rows.push(row);
    }
  });
  return {rows, passedOver};
}

import {groupBy} from '../../../rules/collections';
import {Refusal} from '../../refusal';
import {convert} from './conversions';
import {convertApart} from './convert-apart';
import {type Grid, type OutputColumn, type OutputRow, unreadable} from './grid';

export interface SheetFile {
  /** Those that have rows. A CSV file has one. */
  grids: [Grid, ...Grid[]];
  delimiter?: string;
}

// Up to these sizes, the work takes less time than starting a process for it.
const SMALL_CSV_BYTES = 64 * 1024;
const SMALL_WORKBOOK_ROWS = 500;

const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

export async function readSheetFile(
  bytes: Buffer,
  signal?: AbortSignal,
): Promise<SheetFile> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new Refusal(
      400,
      'oldWorkbook',
      'This is an old Excel file (.xls), or one with a password. In Excel choose File, Save As, then "Excel Workbook (.xlsx)" or CSV, with no password, and import that file.',
    );
  }
  const from = signature === ZIP_SIGNATURE ? 'xlsx' : 'csv';
  const isSmall = from === 'csv' && bytes.length <= SMALL_CSV_BYTES;
  const pieces = await (isSmall ? convert : convertApart)(
    {from, bytes},
    signal,
  );
  const bySheet = groupBy(
    pieces.flatMap(piece => piece.grid ?? []),
    grid => grid.name,
  );
  const [first, ...rest] = [...bySheet].map(([name, parts]) => ({
    name,
    rows: parts.flatMap(part => part.rows),
  }));
  if (!first) {
    throw unreadable('This file is empty.');
  }
  return {grids: [first, ...rest], delimiter: pieces[0]?.delimiter};
}

export async function makeWorkbook(
  name: string,
  columns: readonly OutputColumn[],
  rows: readonly OutputRow[],
): Promise<Buffer> {
  const run = rows.length <= SMALL_WORKBOOK_ROWS ? convert : convertApart;
  const pieces = await run({from: 'rows', name, columns, rows});
  return Buffer.concat(pieces.flatMap(piece => piece.workbook ?? []));
}

import {sql} from 'kysely';
import {
  type SheetFormat,
  type SheetKind,
  SHEET_LIMITS,
} from '../../../models/spreadsheets';
import type {Database} from '../../database/connection';
import {Refusal} from '../../refusal';
import {csvHeader, csvRows} from '../files/csv';
import {counted, type OutputColumn, type OutputRow} from '../files/grid';
import {makeWorkbook} from '../files/sheet-file';
import {exportColumns, type ExportFilter, exportQuery} from './queries';
import {TEMPLATE_ROWS} from './templates';

const ROWS_PER_PAGE = 1000;

type Writer = (
  kind: SheetKind,
  columns: readonly OutputColumn[],
  pages: AsyncIterable<OutputRow[]> | Iterable<OutputRow[]>,
) => Promise<Buffer>;

const WRITERS: Record<SheetFormat, Writer> = {
  async csv(_kind, columns, pages) {
    const parts = [Buffer.from(csvHeader(columns))];
    for await (const page of pages) {
      parts.push(Buffer.from(csvRows(columns, page)));
    }
    return Buffer.concat(parts);
  },

  async xlsx(kind, columns, pages) {
    const rows: OutputRow[] = [];
    for await (const page of pages) {
      if (rows.push(...page) > SHEET_LIMITS.rows) {
        throw new Refusal(
          413,
          'tooLarge',
          `An Excel export holds at most ${counted(SHEET_LIMITS.rows)} rows. Choose CSV, or export fewer.`,
        );
      }
    }
    return makeWorkbook(kind, columns, rows);
  },
};

async function* fetchPages(transaction: Database): AsyncGenerator<OutputRow[]> {
  for (;;) {
    const {rows} = await sql<{cells: OutputRow}>`
      fetch ${sql.lit(ROWS_PER_PAGE)} from exported
    `.execute(transaction);
    if (rows.length === 0) {
      return;
    }
    yield rows.map(row => row.cells);
  }
}

/** A cursor gives the rows of one moment, a page at a time. */
export const exportFile = (
  database: Database,
  kind: SheetKind,
  format: SheetFormat,
  filter: ExportFilter,
): Promise<Buffer> =>
  database.transaction().execute(async transaction => {
    await sql`declare exported cursor for ${exportQuery(kind, filter)}`.execute(
      transaction,
    );
    return WRITERS[format](kind, exportColumns(kind), fetchPages(transaction));
  });

export function templateFile(
  kind: SheetKind,
  format: SheetFormat,
): Promise<Buffer> {
  const rows = TEMPLATE_ROWS[kind];
  return WRITERS[format](kind, exportColumns(kind).slice(0, rows[0]?.length), [
    rows,
  ]);
}

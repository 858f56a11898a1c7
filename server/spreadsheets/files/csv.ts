import Papa from 'papaparse';
import {groupBy} from '../../../rules/collections';
import {isUsualHeading} from '../reading/headings';
import {csvText} from './csv-text';
import {
  addRow,
  type CellType,
  type Grid,
  HEAD_ROWS,
  type OutputColumn,
  type OutputRow,
  tidy,
  unreadable,
} from './grid';

const DELIMITERS = [',', ';', '\t', '|'];

// An apostrophe keeps a spreadsheet program from running a cell as a formula.
// Shops also put one before digits, and some programs write those as ="007".
const NEEDS_GUARD = /^'*[=+\-@]|^'+\d+$/;
const GUARDED = /^'+([=+\-@]|\d+$)/;

const unguard = (text: string): string =>
  GUARDED.test(text) ? text.slice(1) : text.replace(/^="([^"]*)"$/, '$1');

/**
 * The delimiter that shows the most headings we know, else the most even table.
 * Papa's own guess is thrown by a letterhead and by decimal commas.
 */
function findDelimiter(text: string): string {
  const head = text.slice(0, 100_000);
  const [best] = DELIMITERS.map(delimiter => {
    const rows = Papa.parse<string[]>(head, {
      delimiter,
      preview: HEAD_ROWS,
    }).data.filter(cells => cells.length > 1);
    const byWidth = groupBy(rows, cells => String(cells.length));
    return {
      delimiter,
      known: Math.max(1, ...rows.map(it => it.filter(isUsualHeading).length)),
      even: Math.max(0, ...[...byWidth.values()].map(it => it.length)),
    };
  }).sort((a, b) => b.known - a.known || b.even - a.even);
  return best?.delimiter ?? ',';
}

/** Papa takes a quote that follows a space, as in `a, "b, c"`, for part of the text. */
function closeUpQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.includes(`${delimiter} "`)
    ? text.replace(quotedField, '$1$2')
    : text;
}

export function readCsv(bytes: Buffer): {grid: Grid; delimiter: string} {
  const text = csvText(bytes);
  const delimiter = findDelimiter(text);
  const grid: Grid = {name: '', rows: []};
  let row = 0;
  Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({data, errors}) {
      row++;
      // The rows after a stray quote are swallowed, so none of them can be trusted.
      if (errors.length > 0) {
        throw unreadable(
          `Row ${row} has a quotation mark (") that is not closed at the end of its cell. Remove it, or save the file again from your spreadsheet program.`,
        );
      }
      addRow(
        grid,
        row,
        data.map(cell => unguard(tidy(cell))),
      );
    },
  });
  return {grid, delimiter};
}

const asItIs = (value: string): string => value;

const WRITTEN: Record<CellType, (value: string) => string> = {
  text: value => (NEEDS_GUARD.test(tidy(value)) ? `'${value}` : value),
  // Nobody takes 1.2340 for a thousand and more.
  money: value => value.replace(/\.\d{3}$/, '$&0'),
  percent: asItIs,
  count: asItIs,
  day: asItIs,
};

/** The byte order mark tells Excel that the file is UTF-8. */
export const csvHeader = (columns: readonly OutputColumn[]): string =>
  `\ufeff${columns.map(column => column.heading).join()}\r\n`;

export function csvRows(
  columns: readonly OutputColumn[],
  rows: readonly OutputRow[],
): string {
  const written = rows.map(row =>
    columns.map(({type}, at) => WRITTEN[type](row[at] ?? '')),
  );
  // Where Excel splits at semicolons, what follows one must not start a cell.
  const quotes = (value: string): boolean => /[;\t]/.test(value);
  return `${Papa.unparse(written, {quotes})}\r\n`;
}

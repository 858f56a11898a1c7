import {
  type ImportOptions,
  NEEDED_COLUMNS,
  type SheetKind,
  type SheetLayout,
  SHEET_LIMITS,
} from '../../../models/spreadsheets';
import {invalid, Refusal} from '../../refusal';
import {
  type Grid,
  type GridRow,
  HEAD_ROWS,
  isFilled,
  tooManyRows,
} from '../files/grid';
import type {SheetFile} from '../files/sheet-file';
import {FIELDS, shortened} from './fields';
import {headingKey, usualKeysOfKind} from './headings';
import {
  type Heading,
  matchAsTold,
  matchByUsualNames,
  type Matching,
} from './match-columns';

/** The part of a file that holds the records. */
export interface Table extends Matching {
  sheet: string;
  letterhead: GridRow[];
  header: GridRow;
  headings: Heading[];
  body: GridRow[];
}

const SAMPLED_ROWS = 200;

/** The row with the most known headings or, where none has two, the first of the fullest. */
function findHeader(
  grids: readonly Grid[],
  kind: SheetKind,
  knownKeys: ReadonlySet<string>,
): {grid: Grid; header: GridRow; at: number} | undefined {
  return grids
    .flatMap(grid =>
      grid.rows.slice(0, HEAD_ROWS).map((header, at) => {
        const texts = header.cells.map(String).filter(it => /\p{L}/u.test(it));
        const known = new Set(
          texts.map(headingKey).filter(key => knownKeys.has(key)),
        ).size;
        const isOwnSheet = known > 1 && headingKey(grid.name) === kind;
        const rank = known > 1 ? known : texts.length / SHEET_LIMITS.columns;
        return {grid, header, at, rank, isOwnSheet};
      }),
    )
    .sort(
      (a, b) => Number(b.isOwnSheet) - Number(a.isOwnSheet) || b.rank - a.rank,
    )[0];
}

const columnLetters = (at: number): string =>
  (at >= 26 ? columnLetters(Math.floor(at / 26) - 1) : '') +
  String.fromCharCode(65 + (at % 26));

function headingsOf(header: GridRow, body: readonly GridRow[]): Heading[] {
  const sampled = body
    .slice(0, SAMPLED_ROWS)
    .filter(({cells}) => cells.filter(isFilled).length > 1);
  const texts = header.cells.map(shortened);
  return texts.flatMap((text, at) => {
    const samples = sampled.map(({cells}) => cells[at]).filter(isFilled);
    const isUnique = text !== '' && texts.indexOf(text) === at;
    const name = isUnique
      ? text
      : `${text} (column ${columnLetters(at)})`.trim();
    const key = headingKey(String(header.cells[at]));
    return text || samples.length > 0 ? [{name, key, at, samples}] : [];
  });
}

export function findTable(
  kind: SheetKind,
  {grids}: SheetFile,
  {sheet, columns}: ImportOptions,
): Table {
  const toldKeys = Object.values(columns ?? {}).map(headingKey);
  const found = findHeader(
    grids.filter(grid => !sheet || grid.name === sheet),
    kind,
    new Set(toldKeys.length > 1 ? toldKeys : usualKeysOfKind(kind)),
  );
  if (!found) {
    throw invalid(`The file has no sheet "${sheet}" with anything on it.`);
  }
  const {grid, header, at} = found;
  const body = grid.rows.slice(at + 1);
  if (body.length > SHEET_LIMITS.rows) {
    throw tooManyRows();
  }
  const headings = headingsOf(header, body);
  return {
    sheet: grid.name,
    letterhead: grid.rows.slice(0, at),
    header,
    headings,
    body,
    ...(columns
      ? matchAsTold(kind, headings, columns)
      : matchByUsualNames(kind, headings)),
  };
}

export function checkColumns(
  kind: SheetKind,
  {matches, doubt, header, headings}: Table,
): void {
  const missing = NEEDED_COLUMNS[kind].find(column => !matches.has(column));
  const names = headings
    .slice(0, 12)
    .map(({name}) => name)
    .join(', ');
  const message =
    doubt ??
    (missing &&
      `No column holds the ${FIELDS[missing].noun}. Name one "${missing}", or match the columns yourself. The headings in row ${header.row} are: ${names}.`);
  if (message) {
    throw new Refusal(400, 'unmatchedColumn', message);
  }
}

export const layoutOf = ({grids}: SheetFile, table: Table): SheetLayout => ({
  sheets: grids.map(grid => grid.name),
  sheet: table.sheet,
  headerRow: table.header.row,
  headings: table.headings.map(({name, samples}) => ({
    name,
    sample: shortened(samples[0] ?? ''),
  })),
  columns: Object.fromEntries(
    [...table.matches].map(([column, {name}]) => [column, name]),
  ),
});

import {strFromU8, type Unzipped, unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import writeExcelFile, {type Cell as WrittenCell} from 'write-excel-file/node';
import {SHEET_LIMITS} from '../../../models/spreadsheets';
import {
  addRow,
  type Cell,
  type CellType,
  counted,
  type Grid,
  type OutputColumn,
  type OutputRow,
  tidy,
  tooLarge,
} from './grid';
import {withShownCells} from './shown-cells';

/** No part is unpacked past the size that it declares, so the sum is a true bound. */
function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({name, size, originalSize}) {
      const isNeeded = /\.(xml|rels)$/.test(name);
      unpackedBytes += isNeeded ? Math.max(size, originalSize) : 0;
      if (unpackedBytes > SHEET_LIMITS.unpackedBytes) {
        throw tooLarge(
          `unpacks to more than ${SHEET_LIMITS.unpackedBytes / 2 ** 20} MB`,
        );
      }
      return isNeeded;
    },
  });
}

const FAR_CELL = /<row r="\d{8}|<c r="[A-Z]{3}\d+"[^/>]*><[^/]/;

/** The reader fills in every cell up to the farthest one, which can take all memory. */
function checkExtent(parts: Unzipped): void {
  for (const [path, bytes] of Object.entries(parts)) {
    if (path.startsWith('xl/worksheets/') && FAR_CELL.test(strFromU8(bytes))) {
      throw tooLarge(
        `has cells beyond row ${counted(SHEET_LIMITS.rows)} or column ${SHEET_LIMITS.columns}`,
      );
    }
  }
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  return typeof value === 'number' ? value : tidy(String(value ?? ''));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  const parts = unpack(bytes);
  checkExtent(parts);
  const workbook = zipSync(withShownCells(parts), {level: 0});
  const sheets = await readExcelFile(workbook.buffer as ArrayBuffer);
  return sheets.map(({sheet, data}) => {
    const grid: Grid = {name: sheet, rows: []};
    data.forEach((values, at) => addRow(grid, at + 1, values.map(toCell)));
    return grid;
  });
}

// A workbook's numbers keep 15 digits, so every price comes back exactly.
const WRITTEN: Record<CellType, (value: string) => WrittenCell> = {
  text: value => ({type: String, value, format: '@'}),
  count: Number,
  money: value => ({value: Number(value), format: '0.00##'}),
  percent: Number,
  day: value => ({value: new Date(value), format: 'yyyy-mm-dd'}),
};

export function writeWorkbook(
  name: string,
  columns: readonly OutputColumn[],
  rows: readonly OutputRow[],
): Promise<Buffer> {
  const widths = columns.map(({heading}, at) => {
    const lengths = rows.slice(0, 100).map(row => row[at]?.length ?? 0);
    return {width: Math.min(Math.max(heading.length, ...lengths) + 3, 50)};
  });
  return writeExcelFile(
    [
      columns.map(({heading}): WrittenCell => ({
        value: heading,
        fontWeight: 'bold',
      })),
      ...rows.map(row =>
        columns.map(({type}, at) => (row[at] ? WRITTEN[type](row[at]) : null)),
      ),
    ],
    {sheet: name, columns: widths, stickyRowsCount: 1},
  ).toBuffer();
}

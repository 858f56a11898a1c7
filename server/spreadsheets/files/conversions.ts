import {Refusal} from '../../refusal';
import {readCsv} from './csv';
import {type Grid, type OutputColumn, type OutputRow, unreadable} from './grid';
import {readWorkbook, writeWorkbook} from './workbook';

export type Conversion =
  | {from: 'csv' | 'xlsx'; bytes: Buffer}
  | {
      from: 'rows';
      name: string;
      columns: readonly OutputColumn[];
      rows: readonly OutputRow[];
    };

/** A part of a result, small enough to take in without holding up other requests. */
export interface Piece {
  grid?: Grid;
  delimiter?: string;
  workbook?: Buffer;
}

const ROWS_PER_PIECE = 2000;

function* inPieces({name, rows}: Grid): Generator<Piece> {
  for (let at = 0; at < rows.length; at += ROWS_PER_PIECE) {
    yield {grid: {name, rows: rows.slice(at, at + ROWS_PER_PIECE)}};
  }
}

export async function convert(conversion: Conversion): Promise<Piece[]> {
  if (conversion.from === 'rows') {
    const {name, columns, rows} = conversion;
    return [{workbook: await writeWorkbook(name, columns, rows)}];
  }
  try {
    if (conversion.from === 'xlsx') {
      const grids = await readWorkbook(conversion.bytes);
      return grids.flatMap(grid => [...inPieces(grid)]);
    }
    const {grid, delimiter} = readCsv(conversion.bytes);
    return [{delimiter}, ...inPieces(grid)];
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : unreadable(
          'This file is damaged, or is neither CSV nor an Excel workbook. Open it in your spreadsheet program and save it as .xlsx or CSV.',
        );
  }
}

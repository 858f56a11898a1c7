import {SHEET_LIMITS} from '../../../models/spreadsheets';
import {Refusal} from '../../refusal';

/** Only a workbook has numbers, and they can be read in one way only. */
export type Cell = string | number;

export interface GridRow {
  /** As a spreadsheet program numbers it. */
  row: number;
  cells: Cell[];
}

/** A sheet's rows, without the empty ones. */
export interface Grid {
  name: string;
  rows: GridRow[];
}

export type CellType = 'text' | 'count' | 'money' | 'percent' | 'day';

export interface OutputColumn {
  heading: string;
  type: CellType;
}

/** Values as they are on the wire; a missing one is empty. */
export type OutputRow = readonly string[];

/** A header is looked for this far down. */
export const HEAD_ROWS = 60;

export const counted = (count: number): string => count.toLocaleString('en');

export const tooLarge = (excess: string): Refusal =>
  new Refusal(
    413,
    'tooLarge',
    `This file ${excess}. Split it into smaller files.`,
  );

export const tooManyRows = (): Refusal =>
  tooLarge(`has more than ${counted(SHEET_LIMITS.rows)} rows`);

export const unreadable = (message: string): Refusal =>
  new Refusal(400, 'unreadableFile', message);

const INVISIBLE = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;

/** Text without the differences that nobody can see. */
export const tidy = (text: string): string =>
  /[^ -~]/.test(text)
    ? text
        .replace(/\r\n?/g, '\n')
        .replace(INVISIBLE, '')
        .replace(/[\u00a0\u202f]/g, ' ')
        .normalize()
        .trim()
    : text.trim();

export const isFilled = (cell: Cell | undefined): cell is Cell =>
  cell !== undefined && cell !== '';

/** Adds a row unless it is empty, and refuses a sheet as soon as it is too large. */
export function addRow({rows}: Grid, row: number, cells: Cell[]): void {
  if (!cells.some(isFilled)) {
    return;
  }
  if (cells.splice(SHEET_LIMITS.columns).some(isFilled)) {
    throw tooLarge(`has more than ${SHEET_LIMITS.columns} columns`);
  }
  if (rows.push({row, cells}) > SHEET_LIMITS.rows + HEAD_ROWS) {
    throw tooManyRows();
  }
  if (rows.length * cells.length > SHEET_LIMITS.cells) {
    throw tooLarge(`has more than ${counted(SHEET_LIMITS.cells)} cells`);
  }
}

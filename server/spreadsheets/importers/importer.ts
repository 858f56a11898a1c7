import type {
  Difference,
  ImportOptions,
  SheetColumn,
} from '../../../models/spreadsheets';
import type {User} from '../../../models/user';
import {codeKey} from '../../../rules/codes';
import type {Workspace} from '../../records/workspace';
import {tidy} from '../files/grid';
import {FIELDS, shortened, type Values} from '../reading/fields';
import type {Row} from '../reading/read-rows';
import type {Tally} from '../tally';

/** The rows that are about one record, and are stored together. */
export type Group = [Row, ...Row[]];

/** One transaction of an import. */
export interface ImportBatch {
  workspace: Workspace;
  rows: readonly Row[];
  /** Those that the file has. */
  columns: ReadonlySet<SheetColumn>;
  options: ImportOptions;
  manager: User;
  tally: Tally;
}

/** An importer skips a row by giving it a `problem`, and a whole group by returning one. */
export interface Importer {
  /** The columns that may not be empty if the file has them. */
  filled: readonly SheetColumn[];
  groupedBy: readonly SheetColumn[];
  /** Checks what spans groups, before anything is stored. */
  checkFile?: (rows: readonly Row[]) => Promise<void>;
  /** Loads what a batch needs, and gives the function that stores each of its groups. */
  open: (
    batch: ImportBatch,
  ) => Promise<(group: Group) => Promise<string | void>>;
}

export const isSound = (row: Row): boolean => !row.problem;

export function skip(rows: readonly Row[], problem: string): void {
  for (const row of rows) {
    row.problem ??= problem;
  }
}

const isGiven = (value: unknown): boolean =>
  value !== undefined && value !== '';

/** What the rows say together, where a later row may leave a cell to an earlier one. */
export function sharedValues(
  rows: readonly Row[],
  columns: readonly SheetColumn[],
): Values {
  return Object.fromEntries(
    columns.map(column => [
      column,
      (rows.find(row => isGiven(row.values[column])) ?? rows[0])?.values[
        column
      ],
    ]),
  );
}

/** Names the first column in which two rows about `subject` contradict each other. */
export function contradiction(
  subject: string,
  rows: readonly Row[],
  columns: readonly SheetColumn[],
): string | undefined {
  for (const column of rows.length > 1 ? columns : []) {
    const textOf = (row: Row): string => String(row.values[column]);
    const [first, ...rest] = rows.filter(row => isGiven(row.values[column]));
    const other =
      first &&
      rest.find(row => codeKey(textOf(row)) !== codeKey(textOf(first)));
    if (first && other) {
      const both = [first, other].map(
        it => `"${shortened(textOf(it))}" in row ${it.row}`,
      );
      return `${subject} has more than one ${FIELDS[column].noun}: ${both.join(' and ')}.`;
    }
  }
  return undefined;
}

export interface Comparison {
  /** The given values that differ from those held. */
  changes: Values;
  differences: Difference[];
}

/** With nothing held, every value that is not empty differs. */
export function compare(held: Values | undefined, given: Values): Comparison {
  const changes: Record<string, unknown> = {};
  const differences: Difference[] = [];
  for (const column of Object.keys(given) as SheetColumn[]) {
    const from = tidy(String(held?.[column] ?? ''));
    const to = tidy(String(given[column] ?? from));
    if (from !== to) {
      changes[column] = given[column];
      differences.push({column, from: held && from, to});
    }
  }
  return {changes, differences};
}

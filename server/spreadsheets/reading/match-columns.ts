import {
  type ColumnMatch,
  SHEET_COLUMNS,
  type SheetColumn,
  type SheetKind,
} from '../../../models/spreadsheets';
import {type Cell, tidy} from '../files/grid';
import {type Field, FIELDS, Flaw} from './fields';
import {headingKey, usualKeys} from './headings';

export interface Heading {
  /** Unlike any other of its table. */
  name: string;
  key: string;
  at: number;
  /** The first filled cells below it. */
  samples: Cell[];
}

export type Matches = Map<SheetColumn, Heading>;

export interface Matching {
  matches: Matches;
  /** Why the import cannot go on with them. */
  doubt?: string;
}

/** Whether most of what stands under a heading could be this column's. */
function fits(column: SheetColumn, {samples}: Heading): boolean {
  const {type, read}: Field<unknown> = FIELDS[column];
  return (
    type === 'text' ||
    samples.filter(cell => read(cell, {}) instanceof Flaw).length <=
      samples.length / 2
  );
}

/** A printed price list has a code, a description and a price: there the description is the name. */
function nameByDescription(matches: Matches): void {
  const description = matches.get('description');
  const isPriceList = matches.has('price') && matches.get('sku')?.key !== 'sku';
  if (description && isPriceList && !matches.has('name')) {
    matches.set('name', description).delete('description');
  }
}

export function matchByUsualNames(
  kind: SheetKind,
  headings: readonly Heading[],
): Matching {
  const matching: Matching = {matches: new Map()};
  const free = new Set(headings);
  for (const column of SHEET_COLUMNS[kind]) {
    const keys = usualKeys(kind, column);
    const named = keys.flatMap(key => [...free].filter(it => it.key === key));
    const fitting = named.filter(it => fits(column, it));
    const best = fitting[0] ?? named.find(it => it.key === keys[0]);
    const twin = fitting.find(it => it !== best && it.key === best?.key);
    if (best && twin) {
      matching.doubt ??= `Both "${best.name}" and "${twin.name}" could hold the ${FIELDS[column].noun}. Remove one, or match the columns yourself.`;
    } else if (best) {
      matching.matches.set(column, best);
      free.delete(best);
    }
  }
  nameByDescription(matching.matches);
  return matching;
}

export function matchAsTold(
  kind: SheetKind,
  headings: readonly Heading[],
  told: ColumnMatch,
): Matching {
  const matching: Matching = {matches: new Map()};
  const columns: readonly SheetColumn[] = SHEET_COLUMNS[kind];
  for (const column of Object.keys(told) as SheetColumn[]) {
    const name = tidy(told[column] ?? '');
    const heading =
      headings.find(it => it.name === name) ??
      headings.find(it => it.key && it.key === headingKey(name));
    if (!columns.includes(column)) {
      matching.doubt ??= `A ${kind} file has no column "${column}". Its columns are: ${columns.join(', ')}.`;
    } else if (heading) {
      matching.matches.set(column, heading);
    } else if (name) {
      matching.doubt ??= `The file has no heading "${name}" to read the ${FIELDS[column].noun} from.`;
    }
  }
  return matching;
}

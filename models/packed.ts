import {type Entity, weightOf} from './entities';

/**
 * Records packed by column, which is how a first download travels and how the
 * book is stored. Field names are written once, and so is a value that repeats.
 */
interface Packed {
  count: number;
  columns: Record<string, Column>;
}

type Column =
  /** One value for each record; null is a field left out. */
  | {each: unknown[]}
  /** For each record, a place in `among`. */
  | {among: unknown[]; picks: number[]}
  /** Lists of records, such as orders' rows, end to end. */
  | {nested: Packed; lengths: number[]};

type Fields = Record<string, unknown>;

const BUCKET_WEIGHT = 2000;

// Android cannot read back a value over about 2 MB. At three bytes a letter, this stays under 1 MB.
const MOST_LETTERS = 330_000;

export const bucketCapacity = (entity: Entity): number =>
  Math.ceil(BUCKET_WEIGHT / weightOf(entity));

const isListOfRecords = (value: unknown): value is Fields[] =>
  Array.isArray(value) && value.every(item => typeof item === 'object');

function packColumn(values: unknown[]): Column {
  if (values.every(isListOfRecords) && values.some(list => list.length > 0)) {
    return {
      nested: pack(values.flat()),
      lengths: values.map(list => list.length),
    };
  }
  const places = new Map<unknown, number>();
  const among: unknown[] = [];
  const picks = values.map(value => {
    const key =
      value && typeof value === 'object' ? JSON.stringify(value) : value;
    const place = places.get(key) ?? among.push(value) - 1;
    places.set(key, place);
    return place;
  });
  return among.length > values.length * 0.75 ? {each: values} : {among, picks};
}

function pack(records: readonly object[]): Packed {
  const columns: Packed['columns'] = {};
  for (const record of records as Fields[]) {
    for (const field in record) {
      if (!(field in columns) && record[field] !== undefined) {
        columns[field] = packColumn((records as Fields[]).map(it => it[field]));
      }
    }
  }
  return {count: records.length, columns};
}

function unpackColumn(column: Column): unknown[] {
  if ('each' in column) {
    return column.each;
  }
  if ('among' in column) {
    return column.picks.map(place => column.among[place]);
  }
  const items = unpack(column.nested);
  let end = 0;
  return column.lengths.map(length => items.slice(end, (end += length)));
}

function unpack({count, columns}: Packed): Fields[] {
  const fields = Object.entries(columns);
  // Copies of one blank all have one shape, which engines store and read fastest.
  const blank = Object.fromEntries(fields.map(([field]) => [field, undefined]));
  const records = Array.from({length: count}, (): Fields => ({...blank}));
  for (const [field, column] of fields) {
    const values = unpackColumn(column);
    records.forEach((record, at) => (record[field] = values[at] ?? undefined));
  }
  return records;
}

export interface Bucket<Item> {
  items: Item[];
  text: string;
}

/** Records as texts that any device can store: one, unless that would be too long. */
export function packBuckets<Item extends object>(
  items: Item[],
): [Bucket<Item>, ...Bucket<Item>[]] {
  const text = JSON.stringify(pack(items));
  const half = Math.ceil(items.length / 2);
  return text.length <= MOST_LETTERS || items.length === 1
    ? [{items, text}]
    : [...packBuckets(items.slice(0, half)), ...packBuckets(items.slice(half))];
}

/** Records that come out may share parts, so they must never be changed in place. */
export const unpackBucket = <Item>(text: string): Item[] =>
  unpack(JSON.parse(text)) as Item[];

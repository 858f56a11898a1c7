import type {z} from 'zod';
import {
  day,
  emailOrBlank,
  percent,
  quantity,
  text,
  unitPrice,
} from '../../../models/fields';
import {LIMITS} from '../../../models/limits';
import {productSchema} from '../../../models/product';
import type {Conventions, SheetColumn} from '../../../models/spreadsheets';
import {fold} from '../../../rules/search';
import {shorten} from '../../../rules/shorten';
import {type Cell, type CellType, counted} from '../files/grid';
import {readDate} from './dates';
import {plainNumber, readNumber} from './numbers';

/** What is wrong with a cell: the end of a sentence that starts with the cell. */
export class Flaw {
  constructor(readonly predicate: string) {}
}

export interface Field<Value> {
  noun: string;
  type: CellType | 'switch';
  /** Only a text field is given empty cells. */
  read: (cell: Cell, conventions: Conventions) => Value | Flaw;
}

const checked = <Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  flaw: string,
): Value | Flaw => schema.safeParse(value).data ?? new Flaw(flaw);

function words(noun: string, max: number = LIMITS.name): Field<string> {
  const schema = text(max);
  const excess = `is longer than ${counted(max)} characters`;
  return {
    noun,
    type: 'text',
    read: cell =>
      checked(
        schema,
        typeof cell === 'number' ? plainNumber(cell) : cell,
        excess,
      ),
  };
}

const hasLostDigits = (cell: Cell): boolean =>
  typeof cell === 'number' ? cell >= 1e15 : /^\d([.,]\d+)?e\+\d+$/i.test(cell);

function code(
  noun: string,
  mend: (cell: Cell) => Cell = cell => cell,
): Field<string> {
  const field = words(noun, LIMITS.code);
  return {
    ...field,
    read: (cell, conventions) =>
      hasLostDigits(cell)
        ? new Flaw(
            'has lost digits, because Excel turned it into a number. Format the column as Text and enter it again',
          )
        : field.read(mend(cell), conventions),
  };
}

/** Digits that a program has dressed as a number: 4,006,381,333,931 or 10248.0. */
const bareDigits = (cell: Cell): Cell =>
  typeof cell === 'string' &&
  /^'?(\d{4,}\.0+|\d+|\d{1,3}([, ]\d{3})+|\d{1,3}(\.\d{3}){3,})$/.test(cell)
    ? cell.replace(/(?<=\d{4})\.0+$|\D/g, '')
    : cell;

const numberIn = (
  cell: Cell,
  {decimalMark = 'point'}: Conventions,
): string | undefined =>
  readNumber(cell, decimalMark) ??
  readNumber(cell, decimalMark === 'point' ? 'comma' : 'point');

const count = (
  noun: string,
  schema: z.ZodType<number>,
  range: string,
): Field<number> => ({
  noun,
  type: 'count',
  read: (cell, conventions) =>
    checked(
      schema,
      Number(numberIn(cell, conventions)),
      `is not a whole number ${range}`,
    ),
});

const units = (noun: string): Field<number> =>
  count(noun, quantity, `from 1 to ${counted(LIMITS.quantity)}`);

const price: Field<string> = {
  noun: 'price',
  type: 'money',
  read(cell, conventions) {
    const number = numberIn(cell, conventions);
    return number === undefined
      ? new Flaw('is not a number')
      : checked(
          unitPrice,
          number,
          'must be from 0 to 999,999,999, with at most 4 decimals',
        );
  },
};

const percentOff: Field<string> = {
  noun: 'discount',
  type: 'percent',
  read(cell, conventions) {
    const hasSign = typeof cell === 'string' && cell.endsWith('%');
    const number = numberIn(
      hasSign ? cell.slice(0, -1).trim() : cell,
      conventions,
    );
    const isFraction = !hasSign && conventions.percentScale === 'fraction';
    const isMoney = /\p{Sc}/u.test(String(cell));
    return checked(
      percent,
      !isMoney && (isFraction ? plainNumber(Number(number) * 100) : number),
      'is not a percentage from 0 to 100 with at most 2 decimals',
    );
  },
};

const date: Field<string> = {
  noun: 'date',
  type: 'day',
  read: (cell, {dateOrder = 'dayFirst'}) =>
    checked(
      day,
      readDate(cell, dateOrder) ??
        readDate(cell, dateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst'),
      'is not a date. Write it as 2026-03-31',
    ),
};

const YES =
  /^(y|yes|true|1|x|active|on|enabled|published|ja|wahr|oui|vrai|si)\.?$/;
const NO =
  /^(n|no|false|0|inactive|off|disabled|discontinued|draft|archived|nein?|falsch|non|faux)\.?$/;

const active: Field<boolean> = {
  noun: 'active value',
  type: 'switch',
  read(cell) {
    const word = fold(String(cell).normalize('NFKC'));
    return (
      YES.test(word) ||
      (NO.test(word) ? false : new Flaw('is neither yes nor no'))
    );
  },
};

const storableEmail = text(LIMITS.note).pipe(emailOrBlank);

const contactEmail: Field<string> = {
  noun: 'email',
  type: 'text',
  read: cell => checked(storableEmail, cell, 'is not an email address'),
};

export const FIELDS = {
  sku: code('SKU'),
  name: words('name'),
  price,
  line: words('product line'),
  description: words('description', LIMITS.description),
  barcode: code('barcode', bareDigits),
  casePack: units('case pack'),
  stock: count('stock', productSchema.shape.stockQty, 'of at most 9 digits'),
  active,
  accountNo: code('account number'),
  minQty: units('minimum quantity'),
  line1: words('street'),
  city: words('city'),
  region: words('region'),
  postalCode: code('postal code'),
  country: words('country'),
  terms: words('payment term'),
  rep: words('rep'),
  contactName: words('contact name'),
  contactRole: words('contact role'),
  contactEmail,
  contactPhone: code('phone number'),
  number: code('order number'),
  date,
  qty: units('quantity'),
  percentOff,
  poNumber: words('PO number', LIMITS.code),
  status: words('status'),
} satisfies Record<SheetColumn, Field<unknown>>;

/** A row's values. A column that the file lacks is left out, and so is an empty figure. */
export type Values = {
  [Column in SheetColumn]?: (typeof FIELDS)[Column] extends Field<infer Value>
    ? Value
    : never;
};

const LONGEST_QUOTE = 60;

export const shortened = (cell: Cell): string =>
  shorten(
    String(cell)
      .slice(0, LONGEST_QUOTE * 4)
      .replace(/\s+/g, ' '),
    LONGEST_QUOTE,
  );

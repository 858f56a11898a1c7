import type {Conventions} from '../../../models/spreadsheets';
import type {Cell} from '../files/grid';

export type DecimalMark = NonNullable<Conventions['decimalMark']>;

const LONGEST_NUMBER = 40;

const CURRENCY = `[a-z]{0,2}(?!¢)\\p{Sc}|${Intl.supportedValuesOf('currency').join('|')}|kr\\.?|fr\\.?|zł|kč`;
const UNIT = '/? ?(?:each|ea|pcs?|pieces?|units?)\\.?';
const BEFORE = new RegExp(`^(-?)(?:${CURRENCY}) *`, 'iu');
const AFTER = new RegExp(`(?:[.,]-)? *(?:${CURRENCY})? *(?:${UNIT})?$`, 'iu');

const spelling = (mark: string, separator: string): RegExp =>
  new RegExp(
    `^([+-]?)(\\d*|[1-9]\\d{0,2}(?:[${separator} '’]\\d{2,3})*[${separator} '’]\\d{3})(?:[${mark}](\\d*))?(e[+-]?\\d{1,2})?$`,
    'i',
  );

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: spelling('.', ','),
  comma: spelling(',', '.'),
};

// A spreadsheet keeps 15 digits. Any more, as in 9.990000000000002, are noise.
const PLAIN = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

export const plainNumber = (value: number): string => PLAIN.format(value);

/** "$1,234.50" as "1234.50", if it is a number with this decimal mark. */
export function readNumber(cell: Cell, mark: DecimalMark): string | undefined {
  if (typeof cell === 'number') {
    return plainNumber(cell);
  }
  if (cell.length > LONGEST_NUMBER) {
    return undefined;
  }
  const bare = /^[\d.,]+$/.test(cell)
    ? cell
    : cell
        .normalize('NFKC')
        .replace(/^[−–]/, '-')
        .replace(/^\((.*)\)$/, '-$1')
        .replace(BEFORE, '$1')
        .replace(AFTER, '');
  const [, sign, whole = '', fraction = '', exponent = ''] =
    SPELLINGS[mark].exec(bare) ?? [];
  if (!whole && !fraction) {
    return undefined;
  }
  const number =
    (sign === '-' ? sign : '') +
    (whole.replace(/\D/g, '') || '0') +
    (fraction && `.${fraction}`);
  return exponent || fraction.length > 4
    ? plainNumber(Number(number + exponent))
    : number;
}

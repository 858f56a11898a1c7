import {fold} from '../../../rules/search';
import {type Column, compareText} from '../../components/Table';

export interface RecordColumn<Item> extends Column<Item> {
  /** Left out on a phone. */
  isExtra?: boolean;
}

type Compare<Item> = (a: Item, b: Item) => number;

// Sorting 20,000 rows asks for each one's key some thirty times, so it is made once.
function byKey<Item extends object>(
  keyOf: (item: Item) => string,
): Compare<Item> {
  const keys = new WeakMap<Item, string>();
  function remembered(item: Item): string {
    let key = keys.get(item);
    if (key === undefined) {
      key = keyOf(item);
      keys.set(item, key);
    }
    return key;
  }
  return (a, b) => compareText(remembered(a), remembered(b));
}

export const byText = <Item extends object>(
  textOf: (item: Item) => string,
): Compare<Item> => byKey(item => fold(textOf(item)));

const WHOLE_DIGITS = 17;

/** With their whole parts padded to one length, decimals sort as text. */
export const byDecimal = <Item extends object>(
  decimalOf: (item: Item) => string | undefined,
): Compare<Item> =>
  byKey(item =>
    (decimalOf(item) ?? '').replace(/^\d+/, whole =>
      whole.padStart(WHOLE_DIGITS, '0'),
    ),
  );

export const byNumber =
  <Item>(numberOf: (item: Item) => number | undefined): Compare<Item> =>
  (a, b) =>
    (numberOf(a) ?? 0) - (numberOf(b) ?? 0);

/** Stands in a cell that has no value. */
export const NO_VALUE = '—';

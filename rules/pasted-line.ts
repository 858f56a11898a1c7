import type {Product} from '../models/product';
import {type QuantityFault, readQuantity} from './quantities';
import type {FindProduct} from './scanning';

export interface PastedRow {
  product: Product;
  /** As asked for, before it is rounded up to whole cases. */
  qty: number;
}

export type LineFault = 'unknown' | 'noQuantity' | 'ambiguous' | QuantityFault;

export type LineReading = PastedRow | {fault: LineFault};

interface Word {
  text: string;
  cell: number;
}

/** A run of words, from `start` up to but not including `end`. */
interface Mention {
  product: Product;
  start: number;
  end: number;
}

interface Count {
  at: number;
  figure: string;
  unit: string;
  /** "x12" and "12 pcs" are surer than a cell of its own, and that surer than a number among words. */
  sureness: number;
}

const MOST_WORDS_IN_SKU = 6;
const MARKED = 2;
const EDGE_PUNCTUATION = /^[("'“‘[#*•]+|[)"'”’\].:!?]+$/g;
const COUNT = /^([x×]|qty[:=]?)?(-?\d+(?:[.,/-]\d+)*)([a-z×]*)$/i;
const TIMES = /^([x×]|qty|quantity)$/i;
const PIECES = /^([x×]|pcs?|pieces?|ea|each|units?)$/i;
const CASES = /^(cs|cases?)$/i;
const DOZENS = /^(dz|doz|dozens?)$/i;
const UNCLEAR_PACKS = /^(box|boxes|cartons?|ctns?|packs?|pallets?|pairs?)$/i;
/** A code that could as well be a quantity. */
const FIGURES = /^\d{1,6}$/;
const PRICE = /[.,]\d\d$/;

const isUnit = (text: string): boolean =>
  [PIECES, CASES, DOZENS, UNCLEAR_PACKS].some(units => units.test(text));

function wordsOf(cells: readonly string[], find: FindProduct): Word[] {
  const split = (word: string): string[] => {
    const bare = find(word) ? word : word.replace(EDGE_PUNCTUATION, '');
    const [, code = '', count] = /^(.+)[x×*:=](\d+)$/i.exec(bare) ?? [];
    return !find(bare) && find(code) ? [code, `x${count}`] : [bare];
  };
  return cells.flatMap((content, cell) =>
    content
      .split(/\s+/)
      .flatMap(split)
      .filter(Boolean)
      .map(text => ({text, cell})),
  );
}

const phrase = (words: readonly Word[]): string =>
  words.map(word => word.text).join(' ');

const codeOf = ({start, end}: Mention, words: readonly Word[]): string =>
  phrase(words.slice(start, end));

/** The longest code that starts at each word. A SKU may hold spaces. */
function mentionsIn(words: readonly Word[], find: FindProduct): Mention[] {
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start++) {
    const run = words
      .slice(start, start + MOST_WORDS_IN_SKU)
      .filter(word => word.cell === words[start]?.cell);
    for (let length = run.length; length > 0; length--) {
      const product = find(phrase(run.slice(0, length)));
      if (product) {
        mentions.push({product, start, end: start + length});
        start += length - 1;
        break;
      }
    }
  }
  return mentions;
}

/** Where the product's own name stands, since "Set of 4" is no quantity. */
function nameIn(words: readonly Word[], product: Product): Mention[] {
  const name = wordsOf([product.name.toLowerCase()], () => undefined);
  const start = words.findIndex(
    (_, at) =>
      phrase(words.slice(at, at + name.length)).toLowerCase() === phrase(name),
  );
  return start < 0 ? [] : [{product, start, end: start + name.length}];
}

const countsIn = (words: readonly Word[]): Count[] =>
  words.flatMap(({text, cell}, at) => {
    const [, times, figure, suffix] = COUNT.exec(text) ?? [];
    if (figure === undefined || (suffix && !isUnit(suffix))) {
      return [];
    }
    const [before = '', after = ''] = [words[at - 1], words[at + 1]].map(
      word => (word?.cell === cell ? word.text : ''),
    );
    const unit = suffix || (isUnit(after) ? after : '');
    const isMarked = times || unit || TIMES.test(before);
    const sureness = isMarked ? MARKED : Number(!before && !after);
    return PRICE.test(figure) ? [] : [{at, figure, unit, sureness}];
  });

const covers = ({start, end}: Mention, at: number): boolean =>
  start <= at && at < end;

function rowOf(product: Product, {figure, unit}: Count): LineReading {
  const read = readQuantity(figure, 1);
  if ('fault' in read) {
    return read;
  }
  if (UNCLEAR_PACKS.test(unit)) {
    return {fault: 'ambiguous'};
  }
  const each = CASES.test(unit) ? product.casePack : DOZENS.test(unit) ? 12 : 1;
  const qty = read.qty * each;
  const inCases = readQuantity(String(qty), product.casePack);
  return 'fault' in inCases ? inCases : {product, qty};
}

/** The line as it reads if this mention is its product. */
function readAround(
  mention: Mention,
  mentions: readonly Mention[],
  words: readonly Word[],
): LineReading {
  const {product} = mention;
  const taken = [mention, ...nameIn(words, product)];
  const [count, rival] = countsIn(words)
    .filter(
      ({at, figure}) =>
        figure !== product.barcode && !taken.some(it => covers(it, at)),
    )
    .sort((a, b) => b.sureness - a.sureness);
  if (!count) {
    return {fault: 'noQuantity'};
  }
  const namesAnother = mentions.some(
    other =>
      other.product !== product &&
      !covers(other, count.at) &&
      !taken.some(it => covers(it, other.start)),
  );
  // In "9999 12", the first is more likely a mistyped SKU than a quantity of SKU 12.
  const code = codeOf(mention, words);
  const mayBeSwapped =
    count.sureness < MARKED &&
    count.at < mention.start &&
    FIGURES.test(code) &&
    code.length <= count.figure.length;
  return rival?.sureness === count.sureness || namesAnother || mayBeSwapped
    ? {fault: 'ambiguous'}
    : rowOf(product, count);
}

/** Finds one product and its quantity, in either order. It never guesses between two readings. */
export function readLine(
  cells: readonly string[],
  find: FindProduct,
): LineReading {
  const words = wordsOf(cells, find);
  // Where SKUs are numbers, the 12 of "12 pcs" is still no SKU.
  const withUnits = countsIn(words).filter(
    ({unit}) => unit && !TIMES.test(unit),
  );
  const mentions = mentionsIn(words, find).filter(
    ({start}) => !withUnits.some(({at}) => at === start),
  );
  const plain = mentions.filter(it => !FIGURES.test(codeOf(it, words)));
  const readings = (plain.length > 0 ? plain : mentions).map(it =>
    readAround(it, mentions, words),
  );
  const [row, ...others] = readings.filter(it => 'product' in it);
  const isUnclear =
    others.some(it => it.product !== row?.product || it.qty !== row.qty) ||
    readings.some(it => 'fault' in it && it.fault === 'ambiguous');
  return isUnclear
    ? {fault: 'ambiguous'}
    : (row ?? readings[0] ?? {fault: 'unknown'});
}

/** Reads a cell that a header names as the quantity. */
export function readQuantityCell(product: Product, cell: string): LineReading {
  const text = cell.trim().replace(/^(\d+)[.,]00?$/, '$1');
  const [count, rival] = countsIn(wordsOf([text], () => undefined));
  if (!count) {
    return {fault: text ? 'notWhole' : 'noQuantity'};
  }
  return rival ? {fault: 'ambiguous'} : rowOf(product, count);
}

import {codeKey} from './codes';
import {distinct, groupBy} from './collections';

// Everything in ASCII but letters and digits, and the longer dashes.
const MARKS = /[\s!-/:-@[-`{-~\u2010-\u2015]+/;

// A Mac writes the accents in a file's name apart from their letters.
const keyOf = (text: string): string => codeKey(text).normalize();

const stemOf = (fileName: string): string =>
  keyOf(fileName.replace(/\.[a-z][a-z\d]{1,4}$/i, ''));

const partsOf = (key: string): string[] => key.split(MARKS).filter(Boolean);

/** Unlike a word, or the number that a camera gives. */
const isPlainlyCode = (key: string): boolean =>
  key.length >= 4 && /\d/.test(key) && /[^\d-]/.test(key);

/**
 * Gives the products that a file's name can be for; more than one means that it is
 * ambiguous. A name cannot hold every mark that a SKU can, so any mark stands for any
 * other. The longest SKU in the name wins, and what is left over names the view.
 */
export function matcherOfPhotos<Item extends {sku: string}>(
  products: readonly Item[],
): (fileName: string) => Item[] {
  const joinedBy = (mark: string): Map<string, Item[]> =>
    groupBy(products, ({sku}) => partsOf(keyOf(sku)).join(mark));
  const marked = joinedBy('-');
  const unmarked = joinedBy('');

  return fileName => {
    const stem = stemOf(fileName);
    const parts = partsOf(stem);
    for (let length = parts.length; length > 0; length--) {
      const found = distinct(
        parts.slice(length - 1).flatMap((_, start) => {
          const key = parts.slice(start, start + length).join('-');
          return start === 0 || isPlainlyCode(key)
            ? (marked.get(key) ?? unmarked.get(key) ?? [])
            : [];
        }),
      );
      if (found.length > 0) {
        const exact = found.filter(({sku}) => keyOf(sku) === stem);
        return exact.length > 0 ? exact : found;
      }
    }
    return [];
  };
}

const placeOf = (fileName: string): string =>
  partsOf(stemOf(fileName))
    .join(' ')
    .replace(/\d+/g, digits => digits.padStart(20, '0'));

/** The bare SKU first, then its views by their numbers. */
export const inViewOrder = <File extends {name: string}>(
  files: readonly File[],
): File[] =>
  files
    .map(file => ({file, place: placeOf(file.name)}))
    .sort((a, b) => Number(a.place > b.place) - Number(a.place < b.place))
    .map(({file}) => file);

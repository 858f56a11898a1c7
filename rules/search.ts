const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

/** Text without letter case or accents, for comparing and searching. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return NOT_ASCII.test(lower)
    ? lower
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, letter => PLAIN_SPELLINGS[letter] ?? letter)
    : lower;
}

/**
 * Makes a search that finds the items holding every word of a query. A plain
 * scan is faster here than any index is to build; each item is folded once.
 */
export function createSearch<Item extends object>(
  textsOf: (item: Item) => (string | undefined)[],
): (items: readonly Item[], query: string) => readonly Item[] {
  const folded = new WeakMap<Item, string>();
  const haystackOf = (item: Item): string => {
    let haystack = folded.get(item);
    if (haystack === undefined) {
      haystack = fold(textsOf(item).join(' '));
      folded.set(item, haystack);
    }
    return haystack;
  };
  return (items, query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    return words.length === 0
      ? items
      : items.filter(item => {
          const haystack = haystackOf(item);
          return words.every(word => haystack.includes(word));
        });
  };
}

export type SortKey = string | number | bigint;

/** Makes each item's key once. Text is compared without case or accents. */
export function sortBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => SortKey,
  direction: 1 | -1 = 1,
): Item[] {
  return items
    .map(item => {
      const key = keyOf(item);
      return {item, key: typeof key === 'string' ? fold(key) : key};
    })
    .sort((a, b) =>
      a.key < b.key ? -direction : a.key > b.key ? direction : 0,
    )
    .map(({item}) => item);
}

/** Alphabetical. A collator is far too slow on Hermes. */
export const sortByText = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): Item[] => sortBy(items, textOf);

import {LIMITS} from '../../models/limits';
import {type Box, union} from '../../rules/boxes';
import {codeKey} from '../../rules/codes';
import {isNumber, readsAsCode} from './printed-numbers';
import type {Phrase} from './phrases';

// Letters and digits, and the marks that join them into one code or one amount. "No.12" is two tokens.
const TOKEN =
  /[\p{L}\p{N}]+(?:(?:[-_/+&]|(?<!\b(?:no|nr|art|ref))\.|(?<=\d),(?=\d))[\p{L}\p{N}]+)*/giu;
const MOST_TOKENS_IN_A_SKU = 4;

/** A stretch of a phrase that begins and ends with a whole token. */
interface Span {
  start: number;
  end: number;
  key: string;
}

/** Where a product's SKU is printed. */
export interface Mark {
  productId: string;
  box: Box;
}

/** In reading order, and from each place the longest first. */
function spansOf({text}: Phrase): Span[] {
  const tokens = [...text.matchAll(TOKEN)];
  return tokens
    .flatMap(({index: first}, at) =>
      tokens
        .slice(at, at + MOST_TOKENS_IN_A_SKU)
        .reverse()
        .flatMap(({0: token, index}) => {
          const last = index + token.length;
          // A SKU can have a mark of its own at either end, as in "#12" or "B(2)".
          const starts = text[first - 1]?.trim() ? [first - 1, first] : [first];
          const ends = text[last]?.trim() ? [last + 1, last] : [last];
          return starts.flatMap(start => ends.map(end => ({start, end})));
        }),
    )
    .filter(({start, end}) => end - start <= LIMITS.code)
    .map(span => ({...span, key: codeKey(text.slice(span.start, span.end))}));
}

/** "KT-101/KT-102" may be two SKUs. */
function partsOf({start, key}: Span): Span[] {
  return [...key.matchAll(/[^/]+/g)].map(({0: part, index}) => ({
    start: start + index,
    end: start + index + part.length,
    key: part,
  }));
}

/** Finds SKUs as whole tokens in any letter case. `lookUp` gives the product id for each key that is a SKU's. */
export async function findMarks(
  phrases: readonly Phrase[],
  lookUp: (keys: string[]) => Promise<ReadonlyMap<string, string>>,
): Promise<Mark[]> {
  const spans = phrases.map(spansOf);
  const keys = spans
    .flat()
    .flatMap(span => [span, ...partsOf(span)].map(({key}) => key));
  const productIds = await lookUp([...new Set(keys)]);
  const isSku = ({key}: Span): boolean => productIds.has(key);

  return phrases.flatMap((phrase, at) => {
    const found: Span[] = [];
    for (const span of spans[at] ?? []) {
      const parts = isSku(span) ? [span] : partsOf(span);
      if (span.start >= (found.at(-1)?.end ?? 0) && parts.every(isSku)) {
        found.push(...parts);
      }
    }
    return found
      .filter(span => !isNumber(span.key) || readsAsCode(phrase, span, phrases))
      .map(({start, end, key}) => ({
        productId: productIds.get(key) ?? '',
        box: phrase.boxes
          .slice(start, end)
          .reduce(union, phrase.boxes[start] ?? phrase.box),
      }));
  });
}

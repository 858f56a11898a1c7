import {gapAcross} from '../../rules/boxes';
import type {Phrase} from './phrases';

const CODE_LABEL =
  /(\b(sku|item|art|article|ref|style|code|model|part|no|nr|number)|[#№])[\s.:#]*$/i;
const AMOUNT_LABEL =
  /(\b(pages?|pp?|pg|price|each|cost|msrp|rrp|retail|wholesale|usd|eur|gbp|cad|aud|qty|quantity|case|pack|stock|min|minimum|of|x|tel|phone|fax|box|suite)|[\p{Sc}×])[\s.:)]*$/iu;
const UNIT =
  /^\s*(\p{Sc}(?!\s*\d)|[%×°"”+]|[.,]-|(usd|eur|gbp|cad|aud|kr|x|mm|cm|m|in|ft|g|kg|oz|lbs?|ml|l|pcs?|pieces|units|pages|each|ea)\b)/iu;
const STATE_BEFORE_ZIP = /, [A-Z]{2} $/;
/** Page numbers, counts, prices and years. */
const EVERYDAY_NUMBER = /^(\d{1,3}|\d+[.,]\d\d?|(19|20)\d\d)$/;

export const isNumber = (text: string): boolean => /^[\d.,]+$/.test(text);

/** The nearest words above a phrase, past any other figures and codes in its column. */
function headingOver(phrase: Phrase, page: readonly Phrase[]): string {
  let heading: Phrase | undefined;
  for (const other of page) {
    if (
      other.box.y < phrase.box.y &&
      other.box.y > (heading?.box.y ?? -Infinity) &&
      gapAcross(other.box, phrase.box) < 0 &&
      !/\d/.test(other.text)
    ) {
      heading = other;
    }
  }
  return heading?.text ?? '';
}

/** Whether a number that equals a SKU is meant as one, judged by the words around and above it. */
export function readsAsCode(
  phrase: Phrase,
  {start, end}: {start: number; end: number},
  page: readonly Phrase[],
): boolean {
  const label =
    phrase.text.slice(0, start).trimStart() || headingOver(phrase, page);
  return (
    CODE_LABEL.test(label) ||
    !(
      EVERYDAY_NUMBER.test(phrase.text.slice(start, end)) ||
      AMOUNT_LABEL.test(label) ||
      STATE_BEFORE_ZIP.test(label) ||
      UNIT.test(phrase.text.slice(end))
    )
  );
}

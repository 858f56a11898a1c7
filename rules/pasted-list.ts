import Papa from 'papaparse';
import {
  type LineFault,
  type LineReading,
  type PastedRow,
  readLine,
  readQuantityCell,
} from './pasted-line';
import {isOnSale, type PriceList} from './price-list';
import type {FindProduct} from './scanning';

export interface LeftLine {
  text: string;
  fault: LineFault | 'inactive';
}

export interface PastedList {
  rows: PastedRow[];
  /** The lines that added nothing, as they were pasted. */
  left: LeftLine[];
  /** Those lines under their headers, so that they read the same way once fixed. */
  rest: string;
}

interface Header {
  text: string;
  separator: string;
  width: number;
  code: number;
  qty: number;
}

const LONGEST_LINE = 1000;
const SEPARATORS = ['\t', ';', '|', ','];
const INVISIBLE = /[\u200b-\u200f\ufeff]/g;
const LINE_MARK = /^[> ]*(?:[-–*•]|\d{1,3}[.)]) +|^>[> ]*/;
const CODE_HEADINGS = [
  /^sku\b/i,
  /^(item|product|style|article|part) ?(#|no\.?|number|code|id)$/i,
  /^(barcode|upc|ean|code)$/i,
  /^(item|product|style|article|part)$/i,
];
const QTY_HEADINGS = [
  /^(order(ed)? )?(qty|quantity)\.?( ordered)?$/i,
  /^(units|pcs|pieces)$/i,
];

const separatorOf = (line: string): string | undefined =>
  SEPARATORS.find(separator => line.includes(separator));

const cellsOf = (line: string, delimiter: string | undefined): string[] =>
  (delimiter && Papa.parse<string[]>(line, {delimiter}).data[0]) || [line];

function readHeader(line: string): Header | undefined {
  const separator = separatorOf(line) ?? ' ';
  const cells = cellsOf(line, separator).map(cell => cell.trim());
  const [code, qty] = [CODE_HEADINGS, QTY_HEADINGS].map(headings =>
    headings
      .map(heading => cells.findIndex(cell => heading.test(cell)))
      .find(column => column >= 0),
  );
  return code === undefined || qty === undefined || /\d/.test(line)
    ? undefined
    : {text: line, separator, width: cells.length, code, qty};
}

function readUnder(
  {separator, width, code, qty}: Header,
  line: string,
  find: FindProduct,
): LineReading[] | undefined {
  const cells = cellsOf(line, separator);
  if (cells.length !== width) {
    return undefined;
  }
  const product = find(cells[code] ?? '');
  if (product) {
    return [readQuantityCell(product, cells[qty] ?? '')];
  }
  // Spaces may have cut a SKU in two; other separators leave no doubt.
  return separator === ' ' ? undefined : [{fault: 'unknown'}];
}

/** A line is one product, unless each of its parts reads by itself: "A-1 x2, B-2 x6". */
function readFreely(line: string, find: FindProduct): LineReading[] {
  const bare = line.replace(LINE_MARK, '');
  const separator = separatorOf(bare);
  const cells = cellsOf(bare, separator).filter(cell => cell.trim());
  const parts = cells.map(cell => readLine([cell], find));
  const whole = parts.filter(part => 'product' in part);
  if (whole.length === 0) {
    return [readLine(cells, find)];
  }
  // What is left over must not be the rest of "1,200", or a product that was not found.
  const isRestWords = parts.every(
    (part, index) =>
      'product' in part ||
      (part.fault === 'unknown' && !/\d/.test(cells[index] ?? '')),
  );
  return isRestWords ? whole : [{fault: 'ambiguous'}];
}

/** Turns SKUs and quantities from an email or a spreadsheet into rows. */
export function readPastedList(
  pasted: string,
  find: FindProduct,
  productLines: PriceList['lines'],
): PastedList {
  const rows: PastedRow[] = [];
  let left: (LeftLine & {header?: Header})[] = [];
  let header: Header | undefined;
  for (const text of pasted.split(/[\r\n\u2028]+/)) {
    const line = text.replace(INVISIBLE, '').replace(/[ \u00a0]+/g, ' ');
    if (line.length > LONGEST_LINE) {
      left.push({text, fault: 'ambiguous', header});
      continue;
    }
    const heading = readHeader(line);
    if (heading) {
      // What stands above the first header and names no product is the list's title.
      const isTitle = !header && rows.length === 0;
      left = left.filter(({fault}) => !isTitle || fault !== 'unknown');
      header = heading;
    } else if (/[^\s,;|-]/.test(line)) {
      const readings =
        (header && readUnder(header, line, find)) ?? readFreely(line, find);
      const found = readings.filter(reading => 'product' in reading);
      const fault = found.every(({product}) => isOnSale(product, productLines))
        ? readings.find(reading => 'fault' in reading)?.fault
        : 'inactive';
      if (fault) {
        left.push({text, fault, header});
      } else {
        rows.push(...found);
      }
    }
  }
  const rest = left.flatMap((it, index) =>
    it.header && it.header !== left[index - 1]?.header
      ? [it.header.text, it.text]
      : [it.text],
  );
  return {
    rows,
    left: left.map(({text, fault}) => ({text, fault})),
    rest: rest.join('\n'),
  };
}

import fc from 'fast-check';
import {aLine, aProduct} from '../dev/testing/builders';
import {LIMITS} from '../models/limits';
import {readPastedList} from './pasted-list';
import {indexCodes} from './scanning';

const line = aLine();
const products = [
  {sku: 'TEA-1', barcode: '012345678905'},
  {sku: 'MUG-6', name: 'Mug', casePack: 6},
  {sku: 'JUG 20 BLUE', name: 'Jug'},
  {sku: 'JUG', name: 'Plain jug'},
  {sku: 'BOWL-4', name: 'Bowls (set of 4)'},
  {sku: 'FRAME-5x7', name: 'Frame'},
  {sku: '10045', name: 'Tray'},
  {sku: '11', name: 'Cheese'},
  {sku: '12', name: 'Crackers'},
  {sku: 'OLD-1', active: false},
].map(fields => aProduct(line, fields));

const readWhole = text =>
  readPastedList(text, indexCodes(products), new Map([[line.id, line]]));

function read(text) {
  const {rows, left} = readWhole(text);
  return {rows: rows.map(({product, qty}) => [product.sku, qty]), left};
}

test.each([
  ['TEA-1\t12', 'TEA-1', 12],
  ['tea-1,12', 'TEA-1', 12],
  ['"TEA-1";"12"', 'TEA-1', 12],
  ['\ufeff  TEA-1\u00a0 12 ', 'TEA-1', 12],
  ['12 TEA-1', 'TEA-1', 12],
  ['12 x TEA-1', 'TEA-1', 12],
  ['12x TEA-1', 'TEA-1', 12],
  ['TEA-1 x12', 'TEA-1', 12],
  ['TEA-1x12', 'TEA-1', 12],
  ['TEA-1: 12 pcs.', 'TEA-1', 12],
  ['> - TEA-1 - 12', 'TEA-1', 12],
  ['3. TEA-1 (12)', 'TEA-1', 12],
  ['Hi Riley, please send 12 of TEA-1, thanks!', 'TEA-1', 12],
  ['TEA-1, Teapot, 12, $9.00, 108.00', 'TEA-1', 12],
  ['TEA-1\t012345678905\t12', 'TEA-1', 12],
  ['0012345678905 12', 'TEA-1', 12],
  ['JUG 20 BLUE 3', 'JUG 20 BLUE', 3],
  ['3 jug  20 blue', 'JUG 20 BLUE', 3],
  ['JUG 20', 'JUG', 20],
  ['BOWL-4 Bowls (set of 4) 8', 'BOWL-4', 8],
  ['BOWL-4\tNest of 3 bowls\t8', 'BOWL-4', 8],
  ['FRAME-5x7 2', 'FRAME-5x7', 2],
  ['2 cases MUG-6', 'MUG-6', 12],
  ['TEA-1 2 dozen', 'TEA-1', 24],
  ['10045 6', '10045', 6],
  ['6 10045', '10045', 6],
  ['11 x12', '11', 12],
  ['11 12 pcs', '11', 12],
])('%j is %s, %i', (text, sku, qty) => {
  expect(read(text)).toEqual({rows: [[sku, qty]], left: []});
});

test.each([
  ['NOPE-9 3', 'unknown'],
  ['Kind regards, Pat', 'unknown'],
  ['TEA-1', 'noQuantity'],
  ['TEA-1 10.00', 'noQuantity'],
  ['1. TEA-1', 'noQuantity'],
  ['BOWL-4 Bowls (set of 4)', 'noQuantity'],
  ['TEA-1 3 4', 'ambiguous'],
  ['TEA-1 1,200', 'ambiguous'],
  ['TEA-1 or MUG-6 6', 'ambiguous'],
  ['TEA-1 3, NOPE-9 4', 'ambiguous'],
  ['TEA-1 3 boxes', 'ambiguous'],
  ['11 12', 'ambiguous'],
  ['9999 12', 'ambiguous'],
  ['TEA-1 1.5', 'notWhole'],
  ['TEA-1\t1,200', 'notWhole'],
  ['TEA-1 6-8', 'notWhole'],
  ['TEA-1 0', 'belowOne'],
  ['TEA-1 -3', 'belowOne'],
  ['TEA-1 1000000', 'tooMany'],
  ['MUG-6 200000 cases', 'tooMany'],
  ['OLD-1 3', 'inactive'],
])('%j is left to be fixed: %s', (text, fault) => {
  expect(read(text)).toEqual({rows: [], left: [{text, fault}]});
});

test('one line may list several products', () => {
  expect(read('TEA-1 x2, 6 MUG-6').rows).toEqual([
    ['TEA-1', 2],
    ['MUG-6', 6],
  ]);
});

test('a header settles which column is which, and the title above it is dropped', () => {
  const sheet = [
    'Spring order 2031',
    '',
    'Line\tQty\tItem #\tCase',
    '1\t12\t11\t6',
    '\t\t\t',
    '2\t3.00\tTEA-1\t1',
    '3\t12\tNOPE-9\t1',
    '4\t\tMUG-6\t6',
  ];
  expect(read(sheet.join('\r\n'))).toEqual({
    rows: [
      ['11', 12],
      ['TEA-1', 3],
    ],
    left: [
      {text: sheet[6], fault: 'unknown'},
      {text: sheet[7], fault: 'noQuantity'},
    ],
  });
});

test('lines left to be fixed keep their header, so a case size never becomes a quantity', () => {
  const {rest} = readWhole('SKU,Case,Qty\nTEA-1,1,3\nMUG-6,6,');
  expect(rest).toBe('SKU,Case,Qty\nMUG-6,6,');
  expect(read(rest).rows).toEqual([]);
  expect(read(`${rest}18`).rows).toEqual([['MUG-6', 18]]);
});

const SEEDED = {seed: 7, numRuns: 400};

test('however a list is laid out, it gives the same rows', () => {
  const row = fc.tuple(
    fc.constantFrom('TEA-1', 'MUG-6', 'JUG 20 BLUE', 'FRAME-5x7'),
    fc.integer({min: 1, max: 5000}),
  );
  const layout = fc.record({
    between: fc.constantFrom('\t', ',', ', ', ';', ' ', '   ', ' | '),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    isQtyFirst: fc.boolean(),
    hasHeader: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(row), layout, (rows, how) => {
      const text = [...(how.hasHeader ? [['SKU', 'Quantity']] : []), ...rows]
        .map(cells => (how.isQtyFirst ? [...cells].reverse() : cells))
        .map(cells => cells.join(how.between).toLowerCase())
        .join(how.lineEnd);
      expect(read(text)).toEqual({rows, left: []});
    }),
    SEEDED,
  );
});

test('a malformed line gives orderable rows or is left as it was, and spoils no other', () => {
  const scrap = fc.oneof(
    fc.string({unit: 'binary', maxLength: 6}),
    fc.constantFrom(...products.map(product => product.sku)),
    fc.constantFrom(...' \t,;"x-.0', '1e9', '9'.repeat(400), '__proto__'),
    fc.integer().map(String),
  );
  const junk = fc
    .array(scrap, {maxLength: 12})
    .map(scraps => `${scraps.join('').replace(/[\r\n\u2028]/g, '')}7`);
  fc.assert(
    fc.property(junk, text => {
      const {rows, left} = read(`${text}\nMUG-6 18`);
      expect(rows.pop()).toEqual(['MUG-6', 18]);
      expect(left.map(it => it.text)).toEqual(rows.length > 0 ? [] : [text]);
      for (const [sku, qty] of rows) {
        expect(sku).not.toBe('OLD-1');
        expect(Number.isInteger(qty)).toBe(true);
        expect(qty).toBeGreaterThan(0);
        expect(qty).toBeLessThanOrEqual(LIMITS.quantity);
      }
    }),
    SEEDED,
  );
});

import {aLine, aProduct} from '../dev/testing/builders';
import {findTypedScan} from './handheld';
import {createViewfinder, indexCodes} from './scanning';

describe('a code', () => {
  const line = aLine();
  const upc = aProduct(line, {sku: 'TEA-1', barcode: '012345678905'});
  const ean = aProduct(line, {sku: '007', barcode: '0036000291452'});
  const clash = aProduct(line, {sku: '012345678905'});
  const find = indexCodes([upc, ean, clash]);

  test('is the same as UPC-A and as EAN-13', () => {
    expect(find('0012345678905')).toBe(upc);
    expect(find('036000291452')).toBe(ean);
  });

  test('is a barcode before it is a SKU, and is text', () => {
    expect(find('012345678905')).toBe(upc);
    expect(find(' tea-1 ')).toBe(upc);
    expect(find('007')).toBe(ean);
    expect(find('7')).toBeUndefined();
  });
});

describe('the camera', () => {
  /** A letter is a code in view, a dot an empty frame. */
  function scansOf(frames, msApart = 100) {
    const see = createViewfinder();
    return [...frames]
      .map((codes, at) => see(codes === '.' ? [] : [...codes], at * msApart))
      .join('');
  }

  test('counts a held code once, also through blurred frames', () => {
    expect(scansOf(`${'A'.repeat(50)}....AA.......A`)).toBe('A');
  });

  test('counts a held code once on a device that reads slowly', () => {
    expect(scansOf('AA.A..A', 2000)).toBe('A');
  });

  test('counts a code again after it was taken away', () => {
    expect(scansOf('AA..........AA')).toBe('AA');
  });

  test('counts the next code at once, and only the one aimed at', () => {
    expect(scansOf('AABBAB')).toBe('AB');
    expect(scansOf(['AB', 'AB', 'AC'])).toBe('A');
  });
});

describe('Enter in a field', () => {
  const KNOWN = ['1234567890128', 'TEA-1', 'A1', '905'];

  /** Each burst is [keys, ms between them, whether it replaces the text], a second after the last. */
  function enter(initial, ...bursts) {
    const strokes = [];
    let text = initial;
    let at = 0;
    for (const [keys, gap, replaces] of bursts) {
      at += 1000;
      [...keys].forEach((key, index) => {
        const next = replaces && index === 0 ? key : text + key;
        if (next !== text) {
          strokes.push({before: text, at});
        }
        text = next;
        at += gap;
      });
    }
    return findTypedScan(strokes, {text, at}, code => KNOWN.includes(code));
  }

  test.each(['', '1', '12', '8'])(
    'is a scan over or after the quantity %j',
    before => {
      for (const code of ['1234567890128', 'TEA-1', 'A1']) {
        expect(enter(before, [code, 10, true])).toEqual({code, before});
        expect(enter(before, [code, 10])).toEqual({code, before});
      }
    },
  );

  test('keeps a quantity that was typed just before the scan', () => {
    expect(enter('1', ['24', 200, true], ['TEA-1', 10])).toEqual({
      code: 'TEA-1',
      before: '24',
    });
  });

  test('is a scan although the app stalled in the middle of it', () => {
    expect(enter('6', ['1234', 10, true], ['567890128', 10])).toEqual({
      code: '1234567890128',
      before: '6',
    });
  });

  test('is a scan of the whole code when that is unknown, or the scanner slow', () => {
    expect(enter('6', ['48905', 10, true]).code).toBe('48905');
    expect(enter('6', ['012345678905', 120, true]).code).toBe('012345678905');
  });

  test('is no scan when a person typed or pasted', () => {
    expect(enter('6', ['1200', 90, true])).toBeUndefined();
    expect(enter('6', ['905', 90, true])).toBeUndefined();
    expect(enter('6', ['12', 30, true])).toBeUndefined();
    expect(enter('905')).toBeUndefined();
    expect(
      findTypedScan([{before: '', at: 0}], {text: 'TEA-1', at: 9}, () => true),
    ).toBeUndefined();
  });
});

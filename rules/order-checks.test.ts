import {
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
} from '../dev/testing/builders';
import {reprice, withQuantity} from './drafts';
import {rowMoves, submitBlockers} from './order-checks';
import {canConvert, canMove, isSale, stageOf} from './order-status';
import {buildPriceList} from './price-list';
import {exceedsStock, stockLevel} from './stock';

const candles = aLine({name: 'Candles', minOrderAmount: '200.00'});
const cards = aLine({name: 'Cards', minOrderQty: 24});
const candle = aProduct(candles, {name: 'Pillar'});
const card = aProduct(cards);
const customer = aCustomer();

function blockers(rows, records = {}) {
  const prices = buildPriceList({
    products: [candle, card],
    productLines: [candles, cards],
    ...records,
  });
  return submitBlockers(prices, anOrder(customer, rows, {prices}).lines);
}

describe('Submit is blocked by', () => {
  test('a line under its minimum amount, but not by a line that is not on the order', () => {
    expect(blockers([[candle, 15]])).toMatchObject([
      {code: 'belowMinimumAmount', name: 'Candles', shortfall: '50.00'},
    ]);
    expect(blockers([[candle, 20]])).toEqual([]);
  });

  test('a line under its minimum quantity', () => {
    expect(blockers([[card, 20]])).toMatchObject([
      {code: 'belowMinimumQty', shortfall: 4},
    ]);
  });

  test('an order with no rows', () => {
    expect(blockers([])).toEqual([{code: 'noRows'}]);
  });

  test('a product that is inactive, in an inactive line, or gone', () => {
    const rows = [[candle, 20]];
    expect(
      blockers(rows, {products: [{...candle, active: false}]}),
    ).toMatchObject([{code: 'productInactive', name: 'Pillar'}]);
    expect(
      blockers(rows, {productLines: [{...candles, active: false}]}),
    ).toMatchObject([{code: 'productInactive'}]);
    expect(blockers(rows, {products: []})).toMatchObject([
      {code: 'productGone'},
    ]);
  });
});

test('a minimum is counted before promotions', () => {
  expect(
    blockers([[candle, 20]], {promotions: [aPromotion([candle], '25')]}),
  ).toEqual([]);
});

test('more than the stock warns and does not block', () => {
  const scarce = {...candle, stockQty: 5};
  expect([exceedsStock(scarce, 5), exceedsStock(scarce, 6)]).toEqual([
    false,
    true,
  ]);
  expect([0, 5, 50].map(stockQty => stockLevel({...candle, stockQty}))).toEqual(
    ['out', 'low', 'in'],
  );
  expect(blockers([[scarce, 20]], {products: [scarce]})).toEqual([]);
});

test('a change to the rows clears a signature, and a change to the notes does not', () => {
  const prices = buildPriceList({products: [candle]});
  const signature = {
    name: 'Pat',
    path: 'M1 1L2 2',
    signedAt: '2027-01-01T00:00:00.000Z',
  };
  const signed = anOrder(customer, [[candle, 20]], {
    status: 'draft',
    signature,
  });
  const after = changed =>
    reprice(prices, '2027-01-01', signed, changed).signature;
  expect(after({...signed, notes: 'Back door'})).toEqual(signature);
  expect(after(withQuantity(signed, candle, 21))).toBeUndefined();
});

describe('status', () => {
  test('a manager can reject what they accepted, and nothing comes back from rejected', () => {
    expect(canMove('accepted', 'rejected', 'manager')).toBe(true);
    expect(canMove('rejected', 'accepted', 'manager')).toBe(false);
    expect(canMove('submitted', 'accepted', 'author')).toBe(false);
  });

  test('only a quote converts, and only once', () => {
    expect(canConvert({type: 'quote', status: 'draft'})).toBe(true);
    expect(canConvert({type: 'quote', status: 'converted'})).toBe(false);
    expect(canConvert({type: 'order', status: 'draft'})).toBe(false);
  });

  test('a returned draft needs changes', () => {
    expect(
      stageOf({status: 'draft', returnReason: {code: 'noRows', message: ''}}),
    ).toBe('needsChanges');
    expect(stageOf({status: 'draft'})).toBe('draft');
  });

  test('sales are submitted and accepted orders', () => {
    const statuses = [
      'draft',
      'pendingSync',
      'submitted',
      'accepted',
      'rejected',
    ];
    expect(statuses.filter(status => isSale({type: 'order', status}))).toEqual([
      'submitted',
      'accepted',
    ]);
    expect(isSale({type: 'quote', status: 'submitted'})).toBe(false);
  });
});

test('a new case pack does not hide a new price', () => {
  const before = aProduct(aLine());
  const after = {...before, casePack: 3, basePrice: '11.00'};
  const rowsOf = product => anOrder(aCustomer(), [[product, 10]]).lines;
  expect(
    rowMoves(
      buildPriceList({products: [after]}),
      rowsOf(before),
      rowsOf(after),
    ),
  ).toMatchObject([
    {code: 'partCase', qty: 10, casePack: 3},
    {code: 'priceChanged', oldPrice: '10.00', newPrice: '11.00'},
  ]);
});

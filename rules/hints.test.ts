import fc from 'fast-check';
import {
  aCustomer,
  aLine,
  aProduct,
  aPromotion,
  aTier,
} from '../dev/testing/builders';
import {closingSuggestions, minimumProgress, nextPriceBreak} from './hints';
import {findShortfalls} from './minimums';
import {buildPriceList} from './price-list';
import {priceRow} from './pricing';

const customer = aCustomer();
const sale = {customerId: customer.id, day: '2030-01-01'};

describe('the next price break', () => {
  const teapot = aProduct(aLine());
  function hint(qty, priceTiers, product = teapot) {
    const prices = buildPriceList({products: [product], priceTiers});
    const row = priceRow(prices, product, qty, sale);
    return nextPriceBreak(prices, product, row, sale);
  }
  const dozen = aTier(teapot, 12, '9.00');

  test('says how many more, and at what price', () => {
    expect(hint(8, [dozen])).toEqual({qty: 12, more: 4, unitPrice: '9.00'});
    expect(hint(12, [dozen])).toBeUndefined();
  });

  test('says when the larger quantity costs less in all', () => {
    expect(hint(11, [dozen])).toMatchObject({more: 1, saving: '2.00'});
  });

  test('is in whole cases', () => {
    expect(hint(5, [dozen], {...teapot, casePack: 5}).qty).toBe(15);
  });

  test('is never a price that this customer would not get, or a higher one', () => {
    expect(
      hint(8, [dozen, aTier(teapot, 1, '9.50', customer)]),
    ).toBeUndefined();
    expect(hint(8, [aTier(teapot, 10, '1.00', aCustomer())])).toBeUndefined();
    expect(hint(8, [aTier(teapot, 10, '11.00'), dozen]).qty).toBe(12);
  });
});

describe('a minimum', () => {
  const line = aLine({minOrderAmount: '200.00'});
  const teapot = aProduct(line);

  function suggest(records, qty, bought = []) {
    const prices = buildPriceList({productLines: [line], ...records});
    const rows = [priceRow(prices, records.products[0], qty, sale)];
    const purchases = new Map(bought.map(({id}) => [id, {day: '', qty: 1}]));
    const [group] = minimumProgress(prices, rows);
    return closingSuggestions(prices, rows, group, sale, purchases).map(
      ({product, more, cost}) => [product.name, more, cost],
    );
  }

  test('shows progress toward the further of amount and units', () => {
    const shares = [
      {},
      {minOrderQty: 60},
      {minOrderAmount: '100.00'},
      {minOrderAmount: '0.00'},
    ].map(fields => {
      const prices = buildPriceList({
        products: [teapot],
        productLines: [{...line, ...fields}],
      });
      const rows = [priceRow(prices, teapot, 15, sale)];
      return minimumProgress(prices, rows)[0]?.share;
    });
    expect(shares).toEqual([0.75, 0.25, 1, undefined]);
  });

  test('is closed by products of its line: past purchases, then those in stock, cheapest first', () => {
    const vase = aProduct(line, {name: 'Vase', basePrice: '45.00'});
    const products = [
      teapot,
      aProduct(line, {name: 'Sold out', basePrice: '1.00', stockQty: 0}),
      aProduct(line, {name: 'Mug', basePrice: '4.00', casePack: 6}),
      aProduct(line, {name: 'Sample', basePrice: '0.00'}),
      aProduct(line, {name: 'Retired', active: false}),
      aProduct(aLine(), {name: 'Of another line'}),
      vase,
    ];
    const promotions = [aPromotion([vase], '10')];
    expect(suggest({products, promotions}, 15, [vase])).toEqual([
      ['Vase', 2, '81.00'],
      ['Teapot', 5, '50.00'],
      ['Mug', 18, '72.00'],
      ['Sold out', 50, '50.00'],
    ]);
  });

  test('is closed by the quantity suggested and by no smaller one, whatever the tiers', () => {
    const price = fc
      .integer({min: 5000, max: 150_000})
      .map(units => (units / 10_000).toFixed(4));
    const tiers = fc.uniqueArray(
      fc.tuple(fc.integer({min: 2, max: 60}), price),
      {
        selector: ([minQty]) => minQty,
        maxLength: 4,
      },
    );
    fc.assert(
      fc.property(
        tiers,
        fc.integer({min: 1, max: 12}),
        fc.nat(50),
        (steps, casePack, minOrderQty) => {
          const product = {...teapot, casePack};
          const records = {
            products: [product],
            productLines: [{...line, minOrderQty}],
            priceTiers: steps.map(step => aTier(product, ...step)),
          };
          const prices = buildPriceList(records);
          const isShort = qty =>
            findShortfalls(prices, [priceRow(prices, product, qty, sale)])
              .length > 0;
          let least = casePack;
          while (isShort(least)) {
            least += casePack;
          }
          expect(casePack + suggest(records, casePack)[0][1]).toBe(least);
        },
      ),
      {seed: 7, numRuns: 300},
    );
  });
});

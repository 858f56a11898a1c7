import fc from 'fast-check';
import {
  aCustomer,
  aLine,
  anOrder,
  aProduct,
  aPromotion,
  aTier,
} from '../dev/testing/builders';
import {dayIn} from './calendar';
import {forCustomer, reprice, withQuantity, withUnitsAdded} from './drafts';
import {
  compareDecimals,
  extendPrice,
  percentOf,
  subtractAmounts,
  sumAmounts,
} from './money';
import {buildPriceList} from './price-list';
import {depositDue, priceRow, priceRows} from './pricing';
import {readQuantity} from './quantities';
import {priceBreaks} from './tiers';

const TODAY = '2027-03-15';
const line = aLine();
const product = aProduct(line, {basePrice: '10.00'});
const a = aCustomer();
const b = aCustomer();
const emptyDraft = anOrder(a, [], {status: 'draft'});

const listOf = records => buildPriceList({products: [product], ...records});
const price = (prices, qty, {of = product, day = TODAY, customer = a} = {}) =>
  priceRow(prices, of, qty, {customerId: customer.id, day});

describe('unit prices', () => {
  test('adding a product again raises its one row and reprices it', () => {
    const prices = listOf({priceTiers: [aTier(product, 12, '9.00')]});
    const addSix = draft =>
      reprice(prices, TODAY, draft, withUnitsAdded(draft, product, 6));
    expect(addSix(emptyDraft).total).toBe('60.00');
    expect(addSix(addSix(emptyDraft)).lines).toMatchObject([
      {qty: 12, unitPrice: '9.00', lineTotal: '108.00'},
    ]);
  });

  test('switching a draft to another customer drops the first one’s price', () => {
    const prices = listOf({priceTiers: [aTier(product, 1, '8.00', a)]});
    const draft = reprice(
      prices,
      TODAY,
      emptyDraft,
      withQuantity(emptyDraft, product, 5),
    );
    expect(draft.total).toBe('40.00');
    expect(reprice(prices, TODAY, draft, forCustomer(draft, b)).total).toBe(
      '50.00',
    );
  });

  test('the general tier applies until the customer’s own is reached', () => {
    const prices = listOf({
      priceTiers: [aTier(product, 24, '8.00', a), aTier(product, 12, '9.00')],
    });
    expect(price(prices, 12).lineTotal).toBe('108.00');
    expect(price(prices, 24).lineTotal).toBe('192.00');
  });

  test('the customer’s own tier comes first even where the general one is cheaper', () => {
    const prices = listOf({
      priceTiers: [aTier(product, 1, '9.50', a), aTier(product, 12, '9.00')],
    });
    expect(price(prices, 12).unitPrice).toBe('9.50');
  });

  test('a quantity is rounded up to the case before the tier is picked', () => {
    const boxed = {...product, casePack: 6};
    const prices = listOf({priceTiers: [aTier(boxed, 12, '9.00')]});
    expect(readQuantity('7', 6)).toEqual({qty: 12, roundedFrom: 7});
    expect(price(prices, 7, {of: boxed})).toMatchObject({
      qty: 12,
      lineTotal: '108.00',
    });
  });

  test('price breaks are whole cases, and leave out what changes nothing', () => {
    const boxed = {...product, casePack: 6};
    const prices = listOf({
      priceTiers: [
        aTier(boxed, 10, '9.00'),
        aTier(boxed, 18, '7.00', b),
        aTier(boxed, 24, '8.00', a),
        aTier(boxed, 48, '8.50'),
      ],
    });
    expect(priceBreaks(prices, boxed, a.id)).toEqual([
      {fromQty: 6, unitPrice: '10.00', isCustomerPrice: false},
      {fromQty: 12, unitPrice: '9.00', isCustomerPrice: false},
      {fromQty: 24, unitPrice: '8.00', isCustomerPrice: true},
    ]);
  });
});

describe('promotions', () => {
  test('the row is rounded once, not the unit price first', () => {
    const card = {...product, basePrice: '0.99'};
    const prices = listOf({promotions: [aPromotion([card], '15')]});
    expect(price(prices, 144, {of: card}).lineTotal).toBe('121.18');
  });

  test('only the best one that is open to the customer applies', () => {
    const prices = listOf({
      promotions: [
        aPromotion([product], '5'),
        aPromotion([product], '12.5', {customerIds: [a.id]}),
        aPromotion([product], '50', {active: false}),
      ],
    });
    expect(price(prices, 10).lineTotal).toBe('87.50');
    expect(price(prices, 10, {customer: b}).lineTotal).toBe('95.00');
  });

  test.each([
    ['2027-02-28', '100.00'],
    ['2027-03-01', '90.00'],
    ['2027-03-31', '90.00'],
    ['2027-04-01', '100.00'],
  ])('the first and last days both count: %s', (day, total) => {
    const march = aPromotion([product], '10', {
      startsAt: '2027-03-01',
      endsAt: '2027-03-31',
    });
    expect(price(listOf({promotions: [march]}), 10, {day}).lineTotal).toBe(
      total,
    );
  });

  test('the day is the company’s, not Greenwich’s', () => {
    expect(dayIn('America/Chicago', new Date('2027-04-01T01:30:00Z'))).toBe(
      '2027-03-31',
    );
  });

  test('a returned order keeps its first date for 30 days', () => {
    const prices = listOf({
      promotions: [aPromotion([product], '10', {endsAt: '2027-03-31'})],
    });
    const draft = anOrder(a, [[product, 10]], {
      status: 'draft',
      orderDate: '2027-03-31',
    });
    const returned = {
      ...draft,
      returnReason: {code: 'priceChanged', message: ''},
    };
    expect(reprice(prices, '2027-04-30', returned).total).toBe('90.00');
    expect(reprice(prices, '2027-05-01', returned).total).toBe('100.00');
    expect(reprice(prices, '2027-04-02', draft).total).toBe('100.00');
  });
});

describe('money', () => {
  test('half a cent rounds up where a float would round it down', () => {
    expect(extendPrice(30, '9.65', '5')).toBe('275.03');
    expect(extendPrice(1, '1.005')).toBe('1.01');
    expect(extendPrice(1, '0.0049')).toBe('0.00');
  });

  test('the largest row is still exact', () => {
    expect(extendPrice(999_999, '999999999.9999')).toBe('999998999999900.00');
  });

  test('a deposit is due only on terms that have one', () => {
    const terms = {label: 'Half down', netDays: 30, depositPercent: '50'};
    expect(depositDue('100.01', terms)).toBe('50.01');
    expect(
      depositDue('100.01', {...terms, depositPercent: '0'}),
    ).toBeUndefined();
    expect(percentOf('200.00', '12.5')).toBe('25.00');
  });
});

test.each([
  ['0', 'belowOne'],
  ['-1', 'belowOne'],
  ['1.5', 'notWhole'],
  ['1,5', 'notWhole'],
  ['', 'notWhole'],
  ['1e3', 'notWhole'],
  ['1000000', 'tooMany'],
])('the quantity %p is refused', (typed, fault) => {
  expect(readQuantity(typed, 1)).toEqual({fault});
});

describe('any order', () => {
  const decimal = (max, places) =>
    fc.integer({min: 0, max}).map(units => {
      const digits = String(units).padStart(places + 1, '0');
      return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
    });
  const unitPrice = decimal(5_000_000, 4);
  const rowSpec = fc.record({
    basePrice: unitPrice,
    casePack: fc.integer({min: 1, max: 24}),
    qty: fc.integer({min: 1, max: 5000}),
    tiers: fc.uniqueArray(
      fc.tuple(fc.integer({min: 1, max: 500}), unitPrice, fc.boolean()),
      {
        selector: ([minQty]) => minQty,
        maxLength: 4,
      },
    ),
    percents: fc.array(decimal(10_000, 2), {maxLength: 3}),
  });
  const sale = {customerId: a.id, day: TODAY};

  const check = assertion =>
    fc.assert(
      fc.property(fc.array(rowSpec, {minLength: 1, maxLength: 8}), specs => {
        const products = specs.map(({basePrice, casePack}) =>
          aProduct(line, {basePrice, casePack}),
        );
        const records = {
          products,
          priceTiers: specs.flatMap(({tiers}, i) =>
            tiers.map(([minQty, each, isOwn]) =>
              aTier(products[i], minQty, each, isOwn ? a : undefined),
            ),
          ),
          promotions: specs.flatMap(({percents}, i) =>
            percents.map(off => aPromotion([products[i]], off)),
          ),
        };
        const rows = specs.map(({qty}, i) => ({
          productId: products[i].id,
          qty,
        }));
        assertion({
          specs,
          records,
          rows,
          order: priceRows(buildPriceList(records), rows, sale),
        });
      }),
      {seed: 20270107, numRuns: 200},
    );

  test('has the fewest whole cases that cover each quantity', () =>
    check(({specs, order}) =>
      order.lines.forEach(({qty}, i) => {
        expect(qty % specs[i].casePack).toBe(0);
        expect(qty - specs[i].qty).toBeGreaterThanOrEqual(0);
        expect(qty - specs[i].qty).toBeLessThan(specs[i].casePack);
      }),
    ));

  test('has each row within half a cent of its exact value, at the best promotion', () =>
    check(({specs, order}) =>
      order.lines.forEach((row, i) => {
        const scaled = (text, factor) =>
          BigInt(Math.round(Number(text) * factor));
        const best = Math.max(0, ...specs[i].percents.map(Number));
        const exact =
          BigInt(row.qty) *
          scaled(row.unitPrice, 1e4) *
          (10_000n - scaled(best, 100));
        const error = scaled(row.lineTotal, 100) * 1_000_000n - exact;
        expect(error > -500_000n && error <= 500_000n).toBe(true);
      }),
    ));

  test('has totals that add up', () =>
    check(({order}) => {
      expect(order.total).toBe(
        sumAmounts(order.lines.map(row => row.lineTotal)),
      );
      expect(subtractAmounts(order.subtotal, order.discountTotal)).toBe(
        order.total,
      );
      expect(compareDecimals(order.discountTotal, '0')).toBeGreaterThanOrEqual(
        0,
      );
    }));

  test('is priced the same whatever order its tiers and promotions come in', () =>
    check(({records, rows, order}) => {
      const reversed = buildPriceList({
        products: records.products,
        priceTiers: [...records.priceTiers].reverse(),
        promotions: [...records.promotions].reverse(),
      });
      expect(priceRows(reversed, rows, sale)).toEqual(order);
    }));

  test('does not move when it is priced again', () =>
    check(({records, order}) => {
      expect(priceRows(buildPriceList(records), order.lines, sale)).toEqual(
        order,
      );
    }));
});

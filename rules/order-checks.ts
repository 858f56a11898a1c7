import type {Customer} from '../models/customer';
import type {Order, OrderLine} from '../models/order';
import type {OrderProblem, ProblemOf} from '../models/reason';
import {findShortfalls} from './minimums';
import {compareDecimals} from './money';
import {shipAddressOf} from './order-copy';
import {isAcceptedOrderDate} from './order-date';
import {isOnSale, type PriceList} from './price-list';
import type {PricedRows} from './pricing';

const differs = (a: string, b: string): boolean =>
  a !== b && compareDecimals(a, b) !== 0;

const about = (
  prices: PriceList,
  row: OrderLine,
): {productId: string; name: string} => ({
  productId: row.productId,
  name: prices.products.get(row.productId)?.name ?? row.name ?? '',
});

function productProblems(
  prices: PriceList,
  rows: readonly OrderLine[],
): OrderProblem[] {
  const seen = new Set<string>();
  return rows.flatMap((row): OrderProblem[] => {
    const product = prices.products.get(row.productId);
    if (!product) {
      return [{code: 'productGone', ...about(prices, row)}];
    }
    if (seen.has(product.id)) {
      return [{code: 'productRepeated', ...about(prices, row)}];
    }
    seen.add(product.id);
    return isOnSale(product, prices.lines)
      ? []
      : [{code: 'productInactive', ...about(prices, row)}];
  });
}

/** What keeps freshly priced rows from being submitted. */
export function submitBlockers(
  prices: PriceList,
  rows: readonly OrderLine[],
): OrderProblem[] {
  return rows.length === 0
    ? [{code: 'noRows'}]
    : [...productProblems(prices, rows), ...findShortfalls(prices, rows)];
}

/** What the device checks at Submit, on a draft at today's prices. */
export function draftBlockers(
  prices: PriceList,
  draft: Order,
  customer: Customer | undefined,
): OrderProblem[] {
  const blockers = submitBlockers(prices, draft.lines);
  return customer && !shipAddressOf(customer, draft.shipToIndex)
    ? [...blockers, {code: 'shipToGone'}]
    : blockers;
}

export type RowMove = ProblemOf<'partCase' | 'priceChanged'>;

/** What pricing the same rows again has moved. */
export function rowMoves(
  prices: PriceList,
  before: readonly OrderLine[],
  after: readonly OrderLine[],
): RowMove[] {
  return before.flatMap((old, index): RowMove[] => {
    const row = after[index];
    const product = prices.products.get(old.productId);
    if (!row || !product) {
      return [];
    }
    const {casePack} = product;
    const isRounded = row.qty !== old.qty;
    const rounding: RowMove[] = isRounded
      ? [{code: 'partCase', ...about(prices, old), qty: old.qty, casePack}]
      : [];
    return differs(old.unitPrice, row.unitPrice) ||
      (!isRounded && differs(old.lineTotal, row.lineTotal))
      ? [
          ...rounding,
          {
            code: 'priceChanged',
            ...about(prices, old),
            oldPrice: old.unitPrice,
            newPrice: row.unitPrice,
            oldTotal: old.lineTotal,
            newTotal: row.lineTotal,
          },
        ]
      : rounding;
  });
}

function wrongTotals(sent: Order, priced: PricedRows): OrderProblem[] {
  const wrong = (['total', 'subtotal', 'discountTotal'] as const).find(field =>
    differs(sent[field], priced[field]),
  );
  return wrong
    ? [{code: 'wrongTotal', oldTotal: sent[wrong], newTotal: priced[wrong]}]
    : [];
}

/** Everything that sends a submitted order back, given the server's own pricing of it. */
export function submissionProblems(
  prices: PriceList,
  sent: Order & {orderDate: string},
  priced: PricedRows,
  today: string,
): OrderProblem[] {
  const {orderDate} = sent;
  if (!isAcceptedOrderDate(orderDate, today)) {
    return [{code: 'dateOutOfRange', orderDate}];
  }
  const moves = rowMoves(prices, sent.lines, priced.lines);
  return [
    ...(moves.length > 0 ? moves : wrongTotals(sent, priced)),
    ...submitBlockers(prices, priced.lines),
  ];
}

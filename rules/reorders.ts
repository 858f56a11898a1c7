import type {Order, OrderLine} from '../models/order';
import type {ProblemOf} from '../models/reason';
import {groupBy} from './collections';
import {rowMoves} from './order-checks';
import {isSale} from './order-status';
import {isOnSale, type PriceList, type Sale} from './price-list';
import {priceRows, totalsOf} from './pricing';

/** When a customer last bought each product, and how many, by the product's id. */
export type Purchases = ReadonlyMap<string, {day: string; qty: number}>;

/** A sale, or one that only waits for the network. */
export const isPurchase = (order: Order): boolean =>
  isSale(order) || (order.type === 'order' && order.status === 'pendingSync');

/** An imported order may name a product twice. */
const oneRowEach = (rows: readonly OrderLine[]): OrderLine[] =>
  [...groupBy(rows, row => row.productId).values()].map(same =>
    same.reduce((sum, row) => ({
      ...sum,
      qty: sum.qty + row.qty,
      lineTotal: totalsOf([sum, row]).total,
    })),
  );

export function lastPurchases(newestFirst: readonly Order[]): Purchases {
  const purchases = new Map<string, {day: string; qty: number}>();
  for (const {orderDate, createdAt, lines} of newestFirst) {
    for (const {productId, qty} of oneRowEach(lines)) {
      if (!purchases.has(productId)) {
        purchases.set(productId, {day: orderDate ?? createdAt, qty});
      }
    }
  }
  return purchases;
}

export type ReorderChange = ProblemOf<
  'productGone' | 'productInactive' | 'partCase' | 'priceChanged'
>;

/** A past order's rows at today's prices, without those that cannot be had, and how they differ. */
export function reorderedRows(
  prices: PriceList,
  past: readonly OrderLine[],
  sale: Sale,
): {lines: OrderLine[]; changes: ReorderChange[]} {
  const kept: OrderLine[] = [];
  const leftOut: ReorderChange[] = [];
  for (const row of oneRowEach(past)) {
    const {productId} = row;
    const product = prices.products.get(productId);
    if (!product) {
      leftOut.push({code: 'productGone', productId, name: row.name ?? ''});
    } else if (isOnSale(product, prices.lines)) {
      kept.push(row);
    } else {
      leftOut.push({code: 'productInactive', productId, name: product.name});
    }
  }
  const {lines} = priceRows(prices, kept, sale);
  return {lines, changes: [...leftOut, ...rowMoves(prices, kept, lines)]};
}

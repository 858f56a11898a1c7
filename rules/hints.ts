import {LIMITS} from '../models/limits';
import type {OrderLine} from '../models/order';
import type {Product} from '../models/product';
import {
  type LineGroup,
  lineGroups,
  type Shortfall,
  shortfallsOf,
} from './minimums';
import {
  compareDecimals,
  isPositive,
  quantityWorth,
  subtractAmounts,
  ZERO,
} from './money';
import {isOnSale, type PriceList, type Sale} from './price-list';
import {grossAmount, priceRow} from './pricing';
import {roundUpToCase} from './quantities';
import type {Purchases} from './reorders';
import {exceedsStock} from './stock';
import {priceBreaks} from './tiers';

export interface NextBreak {
  qty: number;
  more: number;
  unitPrice: string;
  /** How much less the larger quantity costs in all, if it does. */
  saving?: string;
}

/** The nearest larger quantity at which each unit costs less. */
export function nextPriceBreak(
  prices: PriceList,
  product: Product,
  row: OrderLine,
  sale: Sale,
): NextBreak | undefined {
  const next = priceBreaks(prices, product, sale.customerId).find(
    ({fromQty, unitPrice}) =>
      fromQty > row.qty && compareDecimals(unitPrice, row.unitPrice) < 0,
  );
  if (!next || next.fromQty > LIMITS.quantity) {
    return undefined;
  }
  const larger = priceRow(prices, product, next.fromQty, sale);
  const saving = subtractAmounts(row.lineTotal, larger.lineTotal);
  return {
    qty: larger.qty,
    more: larger.qty - row.qty,
    unitPrice: larger.unitPrice,
    saving: isPositive(saving) ? saving : undefined,
  };
}

export interface MinimumProgress extends LineGroup {
  /** From 0 to 1, toward whichever of the line's minimums is further off. It only draws a bar. */
  share: number;
  shortfalls: Shortfall[];
}

/** Each product line on the order that has a minimum. */
export const minimumProgress = (
  prices: PriceList,
  rows: readonly OrderLine[],
): MinimumProgress[] =>
  lineGroups(prices, rows).flatMap(group => {
    const {minOrderAmount = ZERO, minOrderQty = 0} = group.line;
    const shares = [
      Number(group.subtotal) / Number(minOrderAmount),
      group.qty / minOrderQty,
    ].filter(Number.isFinite);
    const share = Math.min(1, ...shares);
    return shares.length > 0
      ? [{...group, share, shortfalls: shortfallsOf(group)}]
      : [];
  });

/** The least quantity of one product with which its line meets both minimums. */
function closingQuantity(
  prices: PriceList,
  product: Product,
  row: OrderLine | undefined,
  {line, subtotal, qty}: LineGroup,
  sale: Sale,
): number | undefined {
  const onOrder = row?.qty ?? 0;
  const ofOthers = subtractAmounts(subtotal, row ? grossAmount(row) : ZERO);
  const amount = subtractAmounts(line.minOrderAmount ?? ZERO, ofOthers);
  const units = onOrder + Math.max((line.minOrderQty ?? 0) - qty, 1);
  const breaks = priceBreaks(prices, product, sale.customerId);
  // A price break can put a larger quantity back under the minimum.
  return breaks
    .map(({fromQty, unitPrice}) =>
      roundUpToCase(
        Math.max(fromQty, units, quantityWorth(amount, unitPrice)),
        product.casePack,
      ),
    )
    .find(
      (least, index) =>
        least < (breaks[index + 1]?.fromQty ?? LIMITS.quantity + 1),
    );
}

export interface Suggestion {
  product: Product;
  qty: number;
  more: number;
  /** What it adds to the order's total. */
  cost: string;
}

const MOST_CONSIDERED = 200;
const MOST_SUGGESTED = 12;

/**
 * Products that each close a line's shortfall alone: the customer's past
 * purchases first, then what is in stock, and the cheapest way first.
 */
export function closingSuggestions(
  prices: PriceList,
  rows: readonly OrderLine[],
  group: LineGroup,
  sale: Sale,
  purchases: Purchases,
): Suggestion[] {
  const rowsByProduct = new Map(rows.map(row => [row.productId, row]));
  const rank = (product: Product, qty: number): number =>
    (purchases.has(product.id) ? 0 : 2) + (exceedsStock(product, qty) ? 1 : 0);
  return [...prices.products.values()]
    .filter(it => it.lineId === group.line.id && isOnSale(it, prices.lines))
    .sort((a, b) => rank(a, a.casePack) - rank(b, b.casePack))
    .slice(0, MOST_CONSIDERED)
    .flatMap(product => {
      const row = rowsByProduct.get(product.id);
      const qty = closingQuantity(prices, product, row, group, sale);
      if (qty === undefined) {
        return [];
      }
      const {lineTotal} = priceRow(prices, product, qty, sale);
      const cost = subtractAmounts(lineTotal, row?.lineTotal ?? ZERO);
      return [{product, qty, more: qty - (row?.qty ?? 0), cost}];
    })
    .sort(
      (a, b) =>
        rank(a.product, a.qty) - rank(b.product, b.qty) ||
        compareDecimals(a.cost, b.cost),
    )
    .slice(0, MOST_SUGGESTED);
}

import type {Order, OrderLine, OrderTotals} from '../models/order';
import type {Terms} from '../models/payment-term';
import type {Product} from '../models/product';
import {
  extendPrice,
  isPositive,
  percentOf,
  subtractAmounts,
  sumAmounts,
  ZERO,
} from './money';
import type {PriceList, Sale} from './price-list';
import {bestPromotion} from './promotions';
import {roundUpToCase} from './quantities';
import {tierFor} from './tiers';

/** A row to price. Whatever else it holds, such as a note, is carried along. */
export type WantedRow = Pick<OrderLine, 'productId' | 'qty'> &
  Partial<OrderLine>;

export type PricedRows = OrderTotals & Pick<Order, 'lines'>;

/** Whole cases, then the unit price, then the best promotion, then one rounding. */
export function priceRow(
  prices: PriceList,
  product: Product,
  wantedQty: number,
  sale: Sale,
): OrderLine {
  const qty = roundUpToCase(wantedQty, product.casePack);
  const tier = tierFor(prices, product.id, sale.customerId, qty);
  const unitPrice = tier?.unitPrice ?? product.basePrice;
  const promotion = bestPromotion(prices, product.id, sale);
  return {
    productId: product.id,
    qty,
    unitPrice,
    promotionId: promotion?.id,
    percentOff: promotion?.percentOff,
    lineTotal: extendPrice(qty, unitPrice, promotion?.percentOff),
  };
}

/** A row's amount before its promotion. */
export const grossAmount = (line: OrderLine): string =>
  extendPrice(line.qty, line.unitPrice);

export function totalsOf(lines: readonly OrderLine[]): OrderTotals {
  const subtotal = sumAmounts(lines.map(grossAmount));
  const total = sumAmounts(lines.map(line => line.lineTotal));
  return {subtotal, discountTotal: subtractAmounts(subtotal, total), total};
}

const isPricedAs = (row: WantedRow, priced: OrderLine): row is OrderLine =>
  row.qty === priced.qty &&
  row.unitPrice === priced.unitPrice &&
  row.promotionId === priced.promotionId &&
  row.percentOff === priced.percentOff &&
  row.lineTotal === priced.lineTotal;

/**
 * The one way to price an order. A row whose price stands is returned as the
 * same object, and a row whose product is gone keeps the price that it had.
 */
export function priceRows(
  prices: PriceList,
  rows: readonly WantedRow[],
  sale: Sale,
): PricedRows {
  const lines = rows.map((row): OrderLine => {
    const product = prices.products.get(row.productId);
    if (!product) {
      return {unitPrice: ZERO, lineTotal: ZERO, ...row};
    }
    const priced = priceRow(prices, product, row.qty, sale);
    return isPricedAs(row, priced) ? row : {...row, ...priced};
  });
  return {lines, ...totalsOf(lines)};
}

export const depositDue = (
  total: string,
  terms: Terms | undefined,
): string | undefined =>
  terms && isPositive(terms.depositPercent)
    ? percentOf(total, terms.depositPercent)
    : undefined;

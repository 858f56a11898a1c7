import type {OrderLine} from '../models/order';
import type {ProductLine} from '../models/product';
import type {ProblemOf} from '../models/reason';
import {groupBy} from './collections';
import {isPositive, subtractAmounts, sumAmounts, ZERO} from './money';
import type {PriceList} from './price-list';
import {grossAmount} from './pricing';

export type Shortfall = ProblemOf<'belowMinimumAmount' | 'belowMinimumQty'>;

/** The rows of one product line, counted before promotions. */
export interface LineGroup {
  line: ProductLine;
  subtotal: string;
  qty: number;
}

export function lineGroups(
  prices: PriceList,
  rows: readonly OrderLine[],
): LineGroup[] {
  const rowsByLine = groupBy(
    rows,
    row => prices.products.get(row.productId)?.lineId ?? [],
  );
  return [...rowsByLine].flatMap(([lineId, group]) => {
    const line = prices.lines.get(lineId);
    const subtotal = sumAmounts(group.map(grossAmount));
    const qty = group.reduce((sum, row) => sum + row.qty, 0);
    return line ? [{line, subtotal, qty}] : [];
  });
}

export function shortfallsOf({line, subtotal, qty}: LineGroup): Shortfall[] {
  const {id: lineId, name, minOrderAmount = ZERO, minOrderQty = 0} = line;
  const found: Shortfall[] = [];
  const missingAmount = subtractAmounts(minOrderAmount, subtotal);
  if (isPositive(missingAmount)) {
    found.push({
      code: 'belowMinimumAmount',
      lineId,
      name,
      minimum: minOrderAmount,
      shortfall: missingAmount,
    });
  }
  if (qty < minOrderQty) {
    found.push({
      code: 'belowMinimumQty',
      lineId,
      name,
      minimum: minOrderQty,
      shortfall: minOrderQty - qty,
    });
  }
  return found;
}

export const findShortfalls = (
  prices: PriceList,
  rows: readonly OrderLine[],
): Shortfall[] => lineGroups(prices, rows).flatMap(shortfallsOf);

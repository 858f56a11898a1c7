import type {Product} from '../models/product';

export type StockLevel = 'out' | 'low' | 'in';

const LOW_STOCK_CASES = 3;
const LOW_STOCK_UNITS = 10;

export function stockLevel({stockQty, casePack}: Product): StockLevel {
  if (stockQty <= 0) {
    return 'out';
  }
  const lowBelow = Math.max(LOW_STOCK_UNITS, LOW_STOCK_CASES * casePack);
  return stockQty < lowBelow ? 'low' : 'in';
}

/** A warning only: stock on a tablet may be stale, so it never blocks an order. */
export const exceedsStock = (product: Product, qty: number): boolean =>
  qty > Math.max(product.stockQty, 0);

import type {PriceTier, Product} from '../models/product';
import {distinct} from './collections';
import {compareDecimals} from './money';
import type {PriceList} from './price-list';
import {roundUpToCase} from './quantities';

function highestReached(
  tiers: readonly PriceTier[],
  customerId: string | undefined,
  qty: number,
): PriceTier | undefined {
  let best: PriceTier | undefined;
  for (const tier of tiers) {
    const isReached = tier.customerId === customerId && tier.minQty <= qty;
    if (isReached && tier.minQty > (best?.minQty ?? 0)) {
      best = tier;
    }
  }
  return best;
}

/** The customer's own tier, else the general tier. With neither, the base price applies. */
export function tierFor(
  prices: PriceList,
  productId: string,
  customerId: string | undefined,
  qty: number,
): PriceTier | undefined {
  const tiers = prices.tiersByProduct.get(productId) ?? [];
  return (
    highestReached(tiers, customerId, qty) ??
    highestReached(tiers, undefined, qty)
  );
}

export interface PriceBreak {
  /** A quantity that can really be ordered: whole cases. */
  fromQty: number;
  unitPrice: string;
  isCustomerPrice: boolean;
}

/** Each quantity at which this customer's unit price changes, from one case up. */
export function priceBreaks(
  prices: PriceList,
  product: Product,
  customerId: string | undefined,
): PriceBreak[] {
  const tiers = prices.tiersByProduct.get(product.id) ?? [];
  const steps = [1, ...tiers.map(tier => tier.minQty)];
  return distinct(steps.map(qty => roundUpToCase(qty, product.casePack)))
    .sort((a, b) => a - b)
    .map(fromQty => {
      const tier = tierFor(prices, product.id, customerId, fromQty);
      return {
        fromQty,
        unitPrice: tier?.unitPrice ?? product.basePrice,
        isCustomerPrice: tier?.customerId !== undefined,
      };
    })
    .filter((step, index, all) => {
      const before = all[index - 1];
      return !before || compareDecimals(before.unitPrice, step.unitPrice) !== 0;
    });
}

import type {PriceTier, Product, ProductLine} from '../models/product';
import type {Promotion} from '../models/promotion';
import {groupBy} from './collections';

/** Everything that a price depends on, indexed by id. */
export interface PriceList {
  products: ReadonlyMap<string, Product>;
  lines: ReadonlyMap<string, ProductLine>;
  tiersByProduct: ReadonlyMap<string, readonly PriceTier[]>;
  promotionsByProduct: ReadonlyMap<string, readonly Promotion[]>;
}

/** Who is buying, and on which day. With no customer, only general prices apply. */
export interface Sale {
  customerId: string | undefined;
  day: string;
}

export const indexTiers = (
  tiers: Iterable<PriceTier>,
): PriceList['tiersByProduct'] => groupBy(tiers, tier => tier.productId);

export const indexPromotions = (
  promotions: Iterable<Promotion>,
): PriceList['promotionsByProduct'] =>
  groupBy(promotions, promotion => promotion.productIds);

export function buildPriceList(records: {
  products: readonly Product[];
  productLines?: readonly ProductLine[];
  priceTiers?: readonly PriceTier[];
  promotions?: readonly Promotion[];
}): PriceList {
  return {
    products: new Map(records.products.map(product => [product.id, product])),
    lines: new Map(records.productLines?.map(line => [line.id, line])),
    tiersByProduct: indexTiers(records.priceTiers ?? []),
    promotionsByProduct: indexPromotions(records.promotions ?? []),
  };
}

/** A product is off sale when it, or its whole line, is inactive. */
export const isOnSale = (
  product: Product,
  lines: PriceList['lines'],
): boolean => product.active && lines.get(product.lineId)?.active !== false;

import type {Promotion} from '../models/promotion';
import {compareDecimals, isPositive} from './money';
import type {PriceList, Sale} from './price-list';

export const isRunning = (promotion: Promotion, day: string): boolean =>
  promotion.active && promotion.startsAt <= day && day <= promotion.endsAt;

export const isOpenTo = (
  promotion: Promotion,
  customerId: string | undefined,
): boolean =>
  promotion.customerIds.length === 0 ||
  (customerId !== undefined && promotion.customerIds.includes(customerId));

// The id settles a tie, so that every device and the server pick the same one.
export const bestFirst = (a: Promotion, b: Promotion): number =>
  compareDecimals(b.percentOff, a.percentOff) || (a.id < b.id ? -1 : 1);

export function bestPromotion(
  prices: PriceList,
  productId: string,
  sale: Sale,
): Promotion | undefined {
  return prices.promotionsByProduct
    .get(productId)
    ?.filter(
      promotion =>
        isRunning(promotion, sale.day) &&
        isOpenTo(promotion, sale.customerId) &&
        isPositive(promotion.percentOff),
    )
    .sort(bestFirst)[0];
}

import type {Customer} from '../../models/customer';
import type {PriceTier, Product} from '../../models/product';
import type {Promotion} from '../../models/promotion';
import {addDays} from '../../rules/calendar';
import {extendPrice} from '../../rules/money';
import type {Random} from '../random';

/** Promotions around today, and prices of their own for a few key accounts. */
export function demoOffers(
  random: Random,
  {updatedAt, today}: {updatedAt: string; today: string},
  {products, customers}: {products: Product[]; customers: Customer[]},
): {promotions: Promotion[]; priceTiers: PriceTier[]} {
  const keyAccounts = customers.filter((_, index) => index % 8 === 1);
  const promotion = (
    name: string,
    percentOff: string,
    skus: RegExp,
    [from, to]: [number, number],
    only: Customer[] = [],
  ): Promotion => ({
    id: random.id(),
    updatedAt,
    name,
    percentOff,
    productIds: products.filter(({sku}) => skus.test(sku)).map(({id}) => id),
    customerIds: only.map(({id}) => id),
    startsAt: addDays(today, from),
    endsAt: addDays(today, to),
    active: true,
  });

  return {
    promotions: [
      promotion('Market week special', '10', /^EH-10[1-3]|^KT-101/, [-10, 45]),
      promotion('Garden early buy', '15', /^PS-10[3-6]/, [-20, 60]),
      promotion('Key account toys', '12.5', /^LA/, [-5, 90], keyAccounts),
      promotion('Stationery clearance', '20', /^QR/, [-200, -150]),
    ],
    priceTiers: keyAccounts.flatMap(customer =>
      random.some(products, 4).map(product => ({
        id: random.id(),
        updatedAt,
        productId: product.id,
        customerId: customer.id,
        minQty: 1,
        unitPrice: extendPrice(1, product.basePrice, '18'),
      })),
    ),
  };
}

import type {Offer, OfferProduct} from '../models/offer';
import {findShortfalls, type Shortfall} from './minimums';
import {ZERO} from './money';
import {buildPriceList, type PriceList} from './price-list';
import {type PricedRows, priceRows, type WantedRow} from './pricing';

const IN_USE = {updatedAt: '', active: true};

/** An offer holds only what its customer's tiers and promotions come to. Here they are records again. */
const asPriceList = (
  {lines, day}: Offer,
  products: readonly OfferProduct[],
): PriceList =>
  buildPriceList({
    productLines: lines.map(line => ({...IN_USE, ...line})),
    products: products.map(product => ({
      ...IN_USE,
      ...product,
      basePrice: ZERO,
      imageUrls: [],
      stockQty: 0,
    })),
    priceTiers: products.flatMap(({id, breaks}) =>
      breaks.map(({fromQty: minQty, unitPrice}) => ({
        ...IN_USE,
        id,
        productId: id,
        minQty,
        unitPrice,
      })),
    ),
    promotions: products.map(({id, name, percentOff = '0'}) => ({
      ...IN_USE,
      id,
      name,
      percentOff,
      productIds: [id],
      customerIds: [],
      startsAt: day,
      endsAt: day,
    })),
  });

export type PricedBasket = PricedRows & {shortfalls: Shortfall[]};

/** Prices a buyer's basket as the server will. */
export function priceBasket(
  offer: Offer,
  rows: readonly {product: OfferProduct; qty: number}[],
): PricedBasket {
  const prices = asPriceList(
    offer,
    rows.map(row => row.product),
  );
  const priced = priceRows(
    prices,
    rows.map(({product, qty}): WantedRow => ({productId: product.id, qty})),
    {customerId: undefined, day: offer.day},
  );
  return {...priced, shortfalls: findShortfalls(prices, priced.lines)};
}

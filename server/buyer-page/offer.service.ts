import type {Offer, OfferPage, OfferProduct} from '../../models/offer';
import {distinct} from '../../rules/collections';
import {mediaIdOf} from '../../rules/media';
import {isOnSale, type PriceList} from '../../rules/price-list';
import {bestPromotion} from '../../rules/promotions';
import {sortByText} from '../../rules/search';
import {priceBreaks} from '../../rules/tiers';
import {loadPriceList} from '../records/price-list';
import type {Services} from '../services';
import {
  openLink,
  readShared,
  type Shared,
  sharedProductIds,
} from '../shares/links';

// Every field is named here, so that one added to a record does not reach a buyer by itself.

function offerProducts(shared: Shared, prices: PriceList): OfferProduct[] {
  const sale = {customerId: shared.customer.id, day: shared.today};
  const promoted = new Set(shared.promotedIds);
  const onSale = [...prices.products.values()].filter(product =>
    isOnSale(product, prices.lines),
  );
  return sortByText(onSale, product => product.name).map(product => ({
    id: product.id,
    lineId: product.lineId,
    sku: product.sku,
    name: product.name,
    description: product.description,
    imageIds: distinct(product.imageUrls.map(mediaIdOf)),
    videoId: mediaIdOf(product.videoUrl),
    casePack: product.casePack,
    breaks: priceBreaks(prices, product, sale.customerId).map(
      ({fromQty, unitPrice}) => ({fromQty, unitPrice}),
    ),
    percentOff: bestPromotion(prices, product.id, sale)?.percentOff,
    isPromoted: promoted.has(product.id) || undefined,
  }));
}

function offerPages({catalog}: Shared, products: OfferProduct[]): OfferPage[] {
  const onSale = new Set(products.map(product => product.id));
  return (catalog?.pages ?? []).map(page => ({
    imageId: mediaIdOf(page.imageUrl),
    width: page.width,
    height: page.height,
    hotspots: page.hotspots.filter(hotspot => onSale.has(hotspot.productId)),
  }));
}

function toOffer(shared: Shared, prices: PriceList): Offer {
  const {share, company, rep, catalog, promotion} = shared;
  const products = offerProducts(shared, prices);
  const lineIds = new Set(products.map(product => product.lineId));
  return {
    shareId: share.id,
    title: catalog?.title ?? promotion?.name ?? 'Selected for you',
    message: share.message,
    day: shared.today,
    expiresOn: shared.expiresOn,
    customerName: shared.customer.name,
    company: {
      name: company.name,
      currency: company.currency,
      logoId: mediaIdOf(company.logoUrl),
    },
    senderName: shared.sender.name,
    rep: {name: rep.name, email: rep.email},
    pages: offerPages(shared, products),
    promotion: promotion && {
      name: promotion.name,
      percentOff: promotion.percentOff,
      startsAt: promotion.startsAt,
      endsAt: promotion.endsAt,
    },
    hasPromotionEnded: share.promotionId !== undefined && !promotion,
    lines: [...prices.lines.values()]
      .filter(line => lineIds.has(line.id))
      .map(({id, name, minOrderAmount, minOrderQty}) => ({
        id,
        name,
        minOrderAmount,
        minOrderQty,
      })),
    products,
  };
}

export const readOffer = (
  {records, clock}: Services,
  token: string,
): Promise<Offer> =>
  records.read(async snapshot => {
    const link = await openLink(snapshot, token, clock());
    const shared = await readShared(snapshot, link, clock());
    const reader = {getMany: snapshot.get, find: snapshot.find};
    return toOffer(
      shared,
      await loadPriceList(reader, sharedProductIds(shared)),
    );
  });

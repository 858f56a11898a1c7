/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useMemo, useState} from 'preact/hooks';
import type {Offer, OfferProduct} from '../../../models/offer';
import {formatDay, formatMoney} from '../../../rules/format';
import type {Basket} from './basket';
import {Checkout} from './Checkout';
import {Picture} from './Picture';
import {ProductSheet} from './ProductSheet';
import {ShopContext, type ShopValue} from './shop-context';
import {Views} from './Views';

// One element throughout, so that opening a product does not draw every row again.
const VIEWS = <Views />;

export function Shop(props: {firstOffer: Offer; basket: Basket}): VNode {
  const {firstOffer, basket} = props;
  const [offer, replaceOffer] = useState(firstOffer);
  const [opened, openProduct] = useState<OfferProduct>();
  const {company, rep} = offer;
  const shop = useMemo(
    (): ShopValue => ({
      offer,
      basket,
      products: new Map(offer.products.map(product => [product.id, product])),
      money: decimal => formatMoney(decimal, offer.company.currency),
      openProduct,
      replaceOffer,
    }),
    [offer, basket],
  );

  return (
    <ShopContext.Provider value={shop}>
      <header>
        <div className="column">
          {company.logoId && (
            <span className="logo">
              <Picture id={company.logoId} size="thumb" />
            </span>
          )}
          {company.name || rep.name}
        </div>
      </header>
      {/* Before the list, so that a keyboard reaches it without passing every product. */}
      <Checkout />
      <main className="column">
        <div>
          <p className="label">Prepared for {offer.customerName}</p>
          <h1>{offer.title}</h1>
        </div>
        {offer.message && (
          <figure className="card message">
            <blockquote className="typed">{offer.message}</blockquote>
            <figcaption>{offer.senderName}</figcaption>
          </figure>
        )}
        {VIEWS}
      </main>
      <footer className="column">
        <a href={`mailto:${rep.email}`}>Questions? Email {rep.name}</a>
        <small>
          These prices are for {offer.customerName}. This link expires on{' '}
          {formatDay(offer.expiresOn)}.
        </small>
      </footer>
      {opened && (
        <ProductSheet product={opened} onClose={() => openProduct(undefined)} />
      )}
    </ShopContext.Provider>
  );
}

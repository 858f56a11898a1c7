/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useState} from 'preact/hooks';
import type {OfferProduct} from '../../../models/offer';
import {formatNumber} from '../../../rules/format';
import {priceBasket} from '../../../rules/offer-prices';
import {mediaAddress} from './link';
import {Picture} from './Picture';
import {describePack, PercentBadge} from './ProductRow';
import {Sheet} from './Sheet';
import {useQuantity, useShop} from './shop-context';
import {Stepper} from './Stepper';

function Gallery({product}: {product: OfferProduct}): VNode {
  const {imageIds, name} = product;
  const [shownId, show] = useState(imageIds[0]);
  return (
    <>
      <div className="photo">
        <Picture id={shownId} size="display" label={name} />
      </div>
      {imageIds.length > 1 && (
        <div className="thumbs">
          {imageIds.map((id, index) => (
            <button
              key={id}
              type="button"
              className="thumb"
              aria-label={`Picture ${index + 1}`}
              aria-pressed={id === shownId}
              onClick={() => show(id)}>
              <Picture id={id} size="thumb" />
            </button>
          ))}
        </div>
      )}
    </>
  );
}

function PriceBreaks({product}: {product: OfferProduct}): VNode {
  const {money} = useShop();
  return (
    <section>
      <h3 className="label">Your prices</h3>
      <dl className="card figures">
        {product.breaks.map(({fromQty, unitPrice}) => (
          <div key={fromQty}>
            <dt>{formatNumber(fromQty)} or more</dt>
            <dd>{money(unitPrice)} each</dd>
          </div>
        ))}
        {product.percentOff && (
          <div>
            <dt>Promotion, on top of these</dt>
            <dd>
              <PercentBadge percentOff={product.percentOff} />
            </dd>
          </div>
        )}
      </dl>
    </section>
  );
}

export function ProductSheet(props: {
  product: OfferProduct;
  onClose: () => void;
}): VNode {
  const {product, onClose} = props;
  const {offer, money} = useShop();
  const {total} = priceBasket(offer, [{product, qty: useQuantity(product)}]);
  const renderFooter = (close: () => void): VNode => (
    <div className="buy">
      <p className="price" aria-live="polite">
        {money(total)}
        <small>in your basket</small>
      </p>
      <Stepper product={product} />
      <button type="button" className="button" onClick={close}>
        Done
      </button>
    </div>
  );
  return (
    <Sheet title={product.name} onClose={onClose} footer={renderFooter}>
      {product.imageIds.length > 0 && <Gallery product={product} />}
      <small>{describePack(product)}</small>
      <PriceBreaks product={product} />
      {product.description && <p className="typed">{product.description}</p>}
      {product.videoId && (
        <video
          controls
          playsInline
          preload="metadata"
          aria-label={`Video of ${product.name}`}
          src={mediaAddress(product.videoId)}
        />
      )}
    </Sheet>
  );
}

/** @jsxImportSource preact */
import type {ComponentChildren, VNode} from 'preact';
import type {OfferProduct} from '../../../models/offer';
import {formatNumber} from '../../../rules/format';
import {Picture} from './Picture';
import {useQuantity, useShop} from './shop-context';
import {Stepper} from './Stepper';

export const describePack = ({sku, casePack}: OfferProduct): string =>
  casePack > 1 ? `${sku} · Case of ${formatNumber(casePack)}` : sku;

export const PercentBadge = ({
  percentOff,
}: {
  percentOff?: string;
}): VNode | null =>
  percentOff ? (
    <span className="badge">{formatNumber(percentOff)}% off</span>
  ) : null;

interface RowFrameProps {
  product: OfferProduct;
  detail: string;
  price: ComponentChildren;
  onOpen?: () => void;
}

export function RowFrame({
  product,
  detail,
  price,
  onOpen,
}: RowFrameProps): VNode {
  return (
    <li className="product">
      <span className="thumb" onClick={onOpen}>
        <Picture id={product.imageIds[0]} size="thumb" />
      </span>
      <div className="product-text">
        {onOpen ? (
          <button type="button" className="product-name" onClick={onOpen}>
            {product.name}
          </button>
        ) : (
          <strong>{product.name}</strong>
        )}
        <small>
          {detail} <PercentBadge percentOff={product.percentOff} />
        </small>
      </div>
      <div className="buy">
        <p className="price">{price}</p>
        <Stepper product={product} />
      </div>
    </li>
  );
}

/** It shows the price that the quantity in the basket has reached, and the next break. */
export function ProductRow({product}: {product: OfferProduct}): VNode {
  const {money, openProduct} = useShop();
  const qty = Math.max(useQuantity(product), product.casePack);
  const reached = product.breaks.filter(({fromQty}) => fromQty <= qty).pop();
  const next = product.breaks.find(({fromQty}) => fromQty > qty);
  return (
    <RowFrame
      product={product}
      detail={describePack(product)}
      onOpen={() => openProduct(product)}
      price={
        <>
          {reached && money(reached.unitPrice)}
          {next && (
            <small>
              {formatNumber(next.fromQty)}+ at {money(next.unitPrice)}
            </small>
          )}
        </>
      }
    />
  );
}

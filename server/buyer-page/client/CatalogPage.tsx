/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useLayoutEffect, useRef, useState} from 'preact/hooks';
import type {Hotspot} from '../../../models/catalog';
import type {OfferPage, OfferProduct} from '../../../models/offer';
import {distinct} from '../../../rules/collections';
import {formatNumber} from '../../../rules/format';
import {largestFirst} from '../../../rules/hotspots';
import {Icon, IconButton} from './Icon';
import {Picture} from './Picture';
import {ProductRow} from './ProductRow';
import {useQuantity, useShop} from './shop-context';

const LARGEST_ZOOM = 4;
const USUAL_SHAPE = 3 / 4;

const percent = (share: number): string => `${share * 100}%`;

function Spot(props: {hotspot: Hotspot; product: OfferProduct}): VNode {
  const {hotspot, product} = props;
  const {openProduct} = useShop();
  const qty = useQuantity(product);
  const place = {
    left: percent(hotspot.x),
    top: percent(hotspot.y),
    width: percent(hotspot.w),
    height: percent(hotspot.h),
  };
  return (
    <button
      type="button"
      className="hotspot"
      style={place}
      aria-label={`Open ${product.name}`}
      onClick={() => openProduct(product)}>
      <span className={qty > 0 ? 'pin chosen' : 'pin'} aria-hidden="true">
        {qty > 0 ? formatNumber(qty) : <Icon name="plus" />}
      </span>
    </button>
  );
}

/** A page that zooms within its frame, with its products beneath. */
export function CatalogPage(props: {page: OfferPage; number: number}): VNode {
  const {page, number} = props;
  const {offer, products} = useShop();
  const {width, height, hotspots} = page;
  const [shape, setShape] = useState(
    width && height ? width / height : USUAL_SHAPE,
  );
  const [view, setView] = useState({zoom: 1, left: 0, top: 0});
  const frame = useRef<HTMLDivElement>(null);
  const {zoom} = view;
  useLayoutEffect(() => {
    frame.current?.scrollTo(view);
  }, [view]);

  // What is in the middle of the frame stays there.
  function zoomTo(next: number): void {
    if (frame.current) {
      const {scrollLeft, scrollTop, clientWidth, clientHeight} = frame.current;
      const moved = (offset: number, side: number): number =>
        ((offset + side / 2) * next) / zoom - side / 2;
      setView({
        zoom: next,
        left: moved(scrollLeft, clientWidth),
        top: moved(scrollTop, clientHeight),
      });
    }
  }

  return (
    <li className="card page">
      <div className="page-head">
        <h2 className="label">
          Page {number} of {offer.pages.length}
        </h2>
        <IconButton
          icon="zoomOut"
          label={`Zoom out of page ${number}`}
          isIdle={zoom === 1}
          onClick={() => zoomTo(zoom - 1)}
        />
        <IconButton
          icon="zoomIn"
          label={`Zoom in on page ${number}`}
          isIdle={zoom === LARGEST_ZOOM}
          onClick={() => zoomTo(zoom + 1)}
        />
      </div>
      <div
        ref={frame}
        className={zoom > 1 ? 'frame zoomed' : 'frame'}
        style={{aspectRatio: String(shape)}}
        role="group"
        aria-label={`Page ${number}`}
        tabIndex={zoom > 1 ? 0 : undefined}>
        <div style={{width: percent(zoom), height: percent(zoom)}}>
          <Picture
            id={page.imageId}
            size="display"
            label={`Page ${number} of ${offer.title}`}
            onShape={setShape}
          />
          {largestFirst(hotspots).map((hotspot, index) => {
            const product = products.get(hotspot.productId);
            return product && <Spot key={index} {...{hotspot, product}} />;
          })}
        </div>
      </div>
      <ul>
        {distinct(hotspots.map(it => products.get(it.productId))).map(
          product => (
            <ProductRow key={product.id} product={product} />
          ),
        )}
      </ul>
    </li>
  );
}

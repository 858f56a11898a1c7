/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useMemo, useState} from 'preact/hooks';
import type {OfferProduct} from '../../../models/offer';
import {formatNumber} from '../../../rules/format';
import {createSearch} from '../../../rules/search';
import {AsReached} from './AsReached';
import {Icon} from './Icon';
import {ProductRow} from './ProductRow';

const search = createSearch<OfferProduct>(({name, sku}) => [name, sku]);

export const countProducts = (count: number): string =>
  `${formatNumber(count)} ${count === 1 ? 'product' : 'products'}`;

export function ProductList({products}: {products: OfferProduct[]}): VNode {
  const [query, setQuery] = useState('');
  const found = useMemo(() => search(products, query), [products, query]);
  return (
    <>
      <div className="search">
        <Icon name="search" />
        <input
          type="search"
          aria-label="Search name or SKU"
          placeholder="Search name or SKU"
          value={query}
          onInput={({currentTarget}) => setQuery(currentTarget.value)}
        />
        <small role="status">{countProducts(found.length)}</small>
      </div>
      {found.length === 0 && (
        <div className="empty">
          <h2>Nothing matches</h2>
          <p>Check the spelling, or try fewer words.</p>
        </div>
      )}
      <AsReached key={query} items={found} step={24} className="product-grid">
        {product => <ProductRow key={product.id} product={product} />}
      </AsReached>
    </>
  );
}

/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useMemo, useState} from 'preact/hooks';
import {priceBasket} from '../../../rules/offer-prices';
import {BasketSheet} from './BasketSheet';
import {Icon} from './Icon';
import {countProducts} from './ProductList';
import {useBasket, useShop} from './shop-context';

/** The floating total, and the basket that it opens. */
export function Checkout(): VNode {
  const {offer, products, money} = useShop();
  const rows = useBasket(content => content.rows);
  const [isOpen, setOpen] = useState(false);
  const priced = useMemo(
    () =>
      priceBasket(
        offer,
        Object.entries(rows).flatMap(([id, {qty}]) => {
          const product = products.get(id);
          return product ? [{product, qty}] : [];
        }),
      ),
    [offer, products, rows],
  );
  const count = priced.lines.length;

  return (
    <aside aria-label="Basket">
      <button type="button" className="pill" onClick={() => setOpen(true)}>
        <Icon name="basket" />
        <span>
          View basket
          <small>{count > 0 ? countProducts(count) : 'Empty'}</small>
        </span>
        <strong aria-live="polite">{money(priced.total)}</strong>
      </button>
      {isOpen && (
        <BasketSheet
          priced={priced}
          goneNames={Object.entries(rows).flatMap(([id, {name}]) =>
            products.has(id) ? [] : name,
          )}
          onClose={() => setOpen(false)}
        />
      )}
    </aside>
  );
}

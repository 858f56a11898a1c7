/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useLayoutEffect, useMemo, useRef, useState} from 'preact/hooks';
import {formatDay, formatNumber} from '../../../rules/format';
import {AsReached} from './AsReached';
import {CatalogPage} from './CatalogPage';
import {ProductList} from './ProductList';
import {useShop} from './shop-context';

const TITLES = {
  catalog: 'Catalog',
  promotion: 'Promotion',
  all: 'All products',
};
type View = keyof typeof TITLES;

function PromotionBanner(): VNode | null {
  const {promotion, hasPromotionEnded, day, title} = useShop().offer;
  if (!promotion) {
    return hasPromotionEnded ? (
      <p className="notice warning">
        The promotion in this link has ended. You see today’s prices.
      </p>
    ) : null;
  }
  const {name, percentOff, startsAt, endsAt} = promotion;
  return (
    <section className="promotion">
      <strong className="total">{formatNumber(percentOff)}% off</strong>
      <div>
        {name !== title && <h2>{name}</h2>}
        <p>
          {day < startsAt
            ? `From ${formatDay(startsAt)} to ${formatDay(endsAt)}. Until then you see your usual prices.`
            : `On the marked products, until ${formatDay(endsAt)}`}
        </p>
      </div>
    </section>
  );
}

/** The pages, the promotion and the whole list. With no pages, the list says it all. */
export function Views(): VNode {
  const {pages, products, promotion, rep} = useShop().offer;
  const [chosen, choose] = useState<View>('catalog');
  const promoted = useMemo(
    () => products.filter(it => it.isPromoted),
    [products],
  );
  const views: View[] = promotion
    ? ['catalog', 'promotion', 'all']
    : ['catalog', 'all'];
  const view = pages.length > 0 ? chosen : 'all';

  // A buyer who looks something up comes back to the page that they had reached.
  const catalogTop = useRef(0);
  useLayoutEffect(() => {
    scrollTo(0, view === 'catalog' ? catalogTop.current : 0);
  }, [view]);
  function show(next: View): void {
    if (view === 'catalog') {
      catalogTop.current = scrollY;
    }
    choose(next);
  }

  if (pages.length + products.length === 0) {
    return (
      <div className="card empty">
        <h2>Nothing here is available any more</h2>
        <p>Ask {rep.name} for the latest catalog.</p>
      </div>
    );
  }
  return (
    <>
      <PromotionBanner />
      {pages.length > 0 && (
        <nav aria-label="Views">
          {views.map(it => (
            <button
              key={it}
              type="button"
              aria-pressed={it === view}
              onClick={() => show(it)}>
              {TITLES[it]}
            </button>
          ))}
        </nav>
      )}
      <div hidden={view !== 'catalog'}>
        <AsReached items={pages} step={2} className="pages">
          {(page, index) => (
            <CatalogPage key={index} page={page} number={index + 1} />
          )}
        </AsReached>
      </div>
      {view === 'promotion' && <ProductList products={promoted} />}
      {view === 'all' && <ProductList products={products} />}
    </>
  );
}

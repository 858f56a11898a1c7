/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {LIMITS} from '../../../models/limits';
import type {OfferProduct} from '../../../models/offer';
import {formatNumber} from '../../../rules/format';
import type {Shortfall} from '../../../rules/minimums';
import {isPositive} from '../../../rules/money';
import type {PricedBasket} from '../../../rules/offer-prices';
import {RowFrame} from './ProductRow';
import {useBasket, useShop} from './shop-context';

function Shortfalls({shortfalls}: {shortfalls: Shortfall[]}): VNode {
  const {offer, money} = useShop();
  return (
    <div className="notice warning">
      <strong>Below the order minimum</strong>
      {shortfalls.map(it => (
        <p key={it.code + it.lineId}>
          {it.code === 'belowMinimumAmount'
            ? `${it.name} is ${money(it.shortfall)} short of ${money(it.minimum)}.`
            : `${it.name} is ${formatNumber(it.shortfall)} short of ${formatNumber(it.minimum)} units.`}
        </p>
      ))}
      <p>You can still submit, and settle it with {offer.rep.name}.</p>
    </div>
  );
}

/** A basket's rows, what they lack, and what they come to. */
export function BasketRows({priced}: {priced: PricedBasket}): VNode {
  const {offer, products, basket, money} = useShop();
  const notes = useBasket(content => content.notes);
  return (
    <>
      <ul className="card">
        {priced.lines.map(({productId, unitPrice, lineTotal}) => (
          <RowFrame
            key={productId}
            product={products.get(productId) as OfferProduct}
            detail={`${money(unitPrice)} each`}
            price={money(lineTotal)}
          />
        ))}
      </ul>
      {priced.shortfalls.length > 0 && (
        <Shortfalls shortfalls={priced.shortfalls} />
      )}
      {isPositive(priced.discountTotal) && (
        <dl className="card figures">
          <div>
            <dt>Subtotal</dt>
            <dd>{money(priced.subtotal)}</dd>
          </div>
          <div>
            <dt>Promotions</dt>
            <dd className="saving">{money(`-${priced.discountTotal}`)}</dd>
          </div>
        </dl>
      )}
      <div>
        <label className="label" htmlFor="notes">
          Note for {offer.rep.name}
        </label>
        <textarea
          id="notes"
          rows={3}
          maxLength={LIMITS.note}
          placeholder="A ship date, a PO number or a question"
          value={notes}
          onInput={({currentTarget}) => basket.setNotes(currentTarget.value)}
        />
      </div>
    </>
  );
}

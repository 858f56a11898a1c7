/** @jsxImportSource preact */
import type {VNode} from 'preact';
import type {PricedBasket} from '../../../rules/offer-prices';
import {BasketRows} from './BasketRows';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {useShop} from './shop-context';
import {type Submission, useSubmission} from './useSubmission';

function Receipt(props: NonNullable<Submission['receipt']>): VNode {
  const {number, total, shownTotal} = props;
  const {offer, money} = useShop();
  return (
    <div className="empty" role="alert">
      <span className="tile success">
        <Icon name="check" />
      </span>
      <h3>Quote {number}</h3>
      <strong className="total">{money(total)}</strong>
      {total !== shownTotal && (
        <p>
          A price changed while this page was open, so this differs from the{' '}
          {money(shownTotal)} that you saw.
        </p>
      )}
      <p>
        {offer.rep.name} has your request, and will be in touch to confirm it.
      </p>
    </div>
  );
}

const EmptyBasket = (): VNode => (
  <div className="empty">
    <span className="tile">
      <Icon name="basket" />
    </span>
    <h3>Your basket is empty</h3>
    <p>Add products from the pages or the list.</p>
  </div>
);

interface BasketSheetProps {
  priced: PricedBasket;
  /** Of products that were put in the basket, and are no longer offered. */
  goneNames: string[];
  onClose: () => void;
}

export function BasketSheet({
  priced,
  goneNames,
  onClose,
}: BasketSheetProps): VNode {
  const {money} = useShop();
  const {submit, isSending, failure, receipt} = useSubmission(priced);
  const hasRows = priced.lines.length > 0 && !receipt;

  // One button throughout, so that the keyboard's focus survives the submit.
  const renderFooter = (close: () => void): VNode => (
    <>
      {failure && (
        <p className="notice danger" role="alert">
          {failure}
        </p>
      )}
      {hasRows && (
        <div className="sum" role="group" aria-label="Total">
          <p>
            <strong>Total</strong>
            <small>Before tax and freight</small>
          </p>
          <strong className="total">{money(priced.total)}</strong>
        </div>
      )}
      <button
        key="main"
        type="button"
        className="button"
        aria-disabled={isSending}
        onClick={({detail: tapCount}) => {
          // The second tap of a double one would close the receipt unread.
          if (!isSending && tapCount < 2) {
            (hasRows ? submit : close)();
          }
        }}>
        {isSending
          ? 'Submitting…'
          : hasRows
            ? 'Submit request'
            : 'Keep browsing'}
      </button>
    </>
  );

  return (
    <Sheet
      title={receipt ? 'Request sent' : 'Your basket'}
      onClose={onClose}
      isHeld={isSending}
      footer={renderFooter}>
      {goneNames.length > 0 && (
        <div className="notice warning">
          <strong>No longer available, and left out</strong>
          <p>{goneNames.join(', ')}</p>
        </div>
      )}
      {hasRows ? (
        <fieldset disabled={isSending}>
          <BasketRows priced={priced} />
        </fieldset>
      ) : receipt ? (
        <Receipt {...receipt} />
      ) : (
        <EmptyBasket />
      )}
    </Sheet>
  );
}

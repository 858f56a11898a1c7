/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useState} from 'preact/hooks';
import {LIMITS} from '../../../models/limits';
import type {OfferProduct} from '../../../models/offer';
import {formatNumber} from '../../../rules/format';
import {
  type QuantityFault,
  readQuantity,
  roundUpToCase,
} from '../../../rules/quantities';
import {IconButton} from './Icon';
import {useQuantity, useShop} from './shop-context';

const FAULTS: Record<QuantityFault, string> = {
  notWhole: 'A quantity is a whole number, such as 12.',
  belowOne: 'A quantity is at least 1.',
  tooMany: `A quantity is at most ${formatNumber(LIMITS.quantity)}.`,
};

/** A product's quantity in the basket, in steps of its case, with a note on what was typed. */
export function Stepper({product}: {product: OfferProduct}): VNode {
  const {name, casePack} = product;
  const {basket} = useShop();
  const qty = roundUpToCase(useQuantity(product), casePack);
  const [note, setNote] = useState('');
  const [typing, setTyping] = useState<string>();

  function take(typed: string): void {
    setTyping(undefined);
    const read = /^\s*0*\s*$/.test(typed)
      ? {qty: 0}
      : readQuantity(typed, casePack);
    if ('fault' in read) {
      setNote(FAULTS[read.fault]);
    } else {
      setNote(
        'roundedFrom' in read ? `Rounded up to cases of ${casePack}.` : '',
      );
      basket.setQuantity(product, read.qty);
    }
  }

  return (
    <>
      <div className={qty > 0 ? 'stepper filled' : 'stepper'}>
        <IconButton
          icon="minus"
          label={`Fewer ${name}`}
          isIdle={qty === 0}
          onClick={() => take(String(qty - casePack))}
        />
        <input
          aria-label={`Quantity of ${name}`}
          inputMode="numeric"
          enterKeyHint="done"
          value={typing ?? qty}
          onFocus={({currentTarget: field}) => field.select()}
          onInput={({currentTarget: field}) => setTyping(field.value)}
          onChange={({currentTarget: field}) => take(field.value)}
          onBlur={() => setTyping(undefined)}
        />
        <IconButton
          icon="plus"
          label={`Add ${name}`}
          onClick={() => take(String(qty + casePack))}
        />
      </div>
      <p className="note" aria-live="polite">
        {note || null}
      </p>
    </>
  );
}

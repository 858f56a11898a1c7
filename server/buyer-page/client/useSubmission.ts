import {useState} from 'preact/hooks';
import {LIMITS} from '../../../models/limits';
import type {BuyerReceipt} from '../../../models/share';
import {formatNumber} from '../../../rules/format';
import type {PricedBasket} from '../../../rules/offer-prices';
import {fetchOffer, Refused, sendRequest} from './link';
import {useShop} from './shop-context';

export interface Submission {
  isSending?: boolean;
  failure?: string;
  /** `shownTotal` is what the page had worked out, which a price change since then makes differ. */
  receipt?: BuyerReceipt & {shownTotal: string};
}

const UNREACHED =
  'No answer came, and your basket is kept. Check your connection and submit again: it will count only once.';
const TOO_LONG = `A request holds at most ${formatNumber(LIMITS.orderRows)} products. Send the rest in another.`;

export function useSubmission(
  priced: PricedBasket,
): Submission & {submit: () => Promise<void>} {
  const {basket, replaceOffer} = useShop();
  const [submission, setSubmission] = useState<Submission>({});
  const refreshOffer = (): Promise<void> =>
    fetchOffer().then(replaceOffer, () => {});

  async function explain(error: unknown): Promise<string> {
    if (!(error instanceof Refused)) {
      return UNREACHED;
    }
    if (error.code === 'linkExpired' || error.code === 'notFound') {
      location.reload();
    }
    if (error.code === 'productUnavailable') {
      await refreshOffer();
      return 'Nothing was sent, because your basket has changed. Check it, and submit again.';
    }
    return error.message;
  }

  async function submit(): Promise<void> {
    if (priced.lines.length > LIMITS.orderRows) {
      return setSubmission({failure: TOO_LONG});
    }
    setSubmission({isSending: true});
    try {
      const receipt = await sendRequest({
        id: basket.content.requestId,
        lines: priced.lines.map(({productId, qty}) => ({productId, qty})),
        notes: basket.content.notes,
      });
      basket.clear();
      setSubmission({receipt: {...receipt, shownTotal: priced.total}});
      if (receipt.total !== priced.total) {
        await refreshOffer();
      }
    } catch (error) {
      setSubmission({failure: await explain(error)});
    }
  }

  return {...submission, submit};
}

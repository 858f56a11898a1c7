import {useEffect} from 'react';
import {formatMoney} from '../../rules/format';
import type {RootState} from '../../store';
import {useDevice} from '../context/device.context';
import {type ToastContent, useOverlays} from '../context/overlays.context';
import {selectMayShowCustomer} from '../features/orders/buyer-view';
import {bookChanged} from '../features/records/book.slice';
import {selectCompany} from '../features/records/records.selectors';
import {
  selectFailedMail,
  selectNewBuyerQuotes,
} from '../features/sharing/sharing.selectors';
import {i18n} from '../locales';
import {listen} from '../middleware/listeners';
import {useAppDispatch} from './useStore';

/** What a pull brought. While a buyer is watching, it names no other customer. */
function newsOf(before: RootState, after: RootState): ToastContent[] {
  function arrivals<Item extends {id: string; customerId: string}>(
    select: (state: RootState) => readonly Item[],
    describe: (item: Item) => string,
  ): {count: number; detail: string} {
    const known = new Set(select(before).map(item => item.id));
    const items = select(after).filter(item => !known.has(item.id));
    const shown = items.filter(it =>
      selectMayShowCustomer(after, it.customerId),
    );
    return {count: items.length, detail: shown.map(describe).join(', ')};
  }

  const {currency} = selectCompany(after);
  const failed = arrivals(selectFailedMail, mail => mail.to);
  const quotes = arrivals(
    selectNewBuyerQuotes,
    quote => `${quote.customerName} · ${formatMoney(quote.total, currency)}`,
  );
  const news: (ToastContent & {count: number})[] = [
    {
      ...failed,
      accent: 'danger',
      message: i18n.t('sharing.mailFailed', {count: failed.count}),
    },
    {
      ...quotes,
      accent: 'primary',
      message: i18n.t('sharing.newQuote', {count: quotes.count}),
    },
  ];
  return news.filter(item => item.count > 0);
}

/** Tells of a buyer's new quote, and of mail that could not be delivered. */
export function useSharingAnnouncements(): void {
  const dispatch = useAppDispatch();
  const {notifications} = useDevice();
  const {toast} = useOverlays();
  useEffect(() => {
    const stop = dispatch(
      listen({
        actionCreator: bookChanged,
        async effect(_action, {getOriginalState, getState}) {
          const before = getOriginalState();
          // Everything is new to a first sync.
          const news = before.book.isComplete ? newsOf(before, getState()) : [];
          for (const item of news) {
            toast(item);
            await notifications.post(item.message, item.detail ?? '');
          }
        },
      }),
    );
    return () => stop();
  }, [dispatch, notifications, toast]);
}

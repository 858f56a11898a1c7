import {formatMoney} from '../../../rules/format';
import type {RootState} from '../../../store';
import type {ToastContent} from '../../context/overlays.context';
import {i18n} from '../../locales';
import {selectMayShowCustomer} from '../orders/buyer-view';
import {selectCompany} from '../records/records.selectors';
import {selectFailedMail, selectNewBuyerQuotes} from './sharing.selectors';

/** The buyers' quotes and failed mail that a pull brought. While a buyer is watching, it names no other customer. */
export function sharingNews(
  before: RootState,
  after: RootState,
): ToastContent[] {
  // Everything is new to a first sync.
  if (!before.book.isComplete) {
    return [];
  }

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

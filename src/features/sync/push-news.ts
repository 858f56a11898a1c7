import type {Order} from '../../../models/order';
import {orderLabel} from '../../../rules/order-numbers';
import type {RootState} from '../../../store';
import type {ToastContent} from '../../context/overlays.context';
import {i18n} from '../../locales';
import type {OutboxEntry} from '../../sync/outbox/entry';
import {selectIsBuyerView} from '../orders/buyer-view';
import type {pushAnswered} from './sync.slice';

const ordersIn = (entries: readonly OutboxEntry[]): Order[] =>
  entries.flatMap(entry =>
    entry.entity === 'orders' && entry.op === 'put' ? [entry.record] : [],
  );

const customersOf = (orders: readonly Order[]): string =>
  orders.map(order => order.customerName).join(', ');

/** What a push has to tell, the most urgent last. */
export function pushNews(
  {sent, answered}: ReturnType<typeof pushAnswered>['payload'],
  state: RootState,
): ToastContent[] {
  const {t} = i18n;
  const submittedIds = new Set(
    ordersIn(sent)
      .filter(order => order.status === 'pendingSync')
      .map(order => order.id),
  );
  const decided = ordersIn(
    answered.filter(entry => entry.state !== 'lost'),
  ).filter(order => submittedIds.has(order.id));
  const numbered = decided.filter(order => order.status === 'submitted');
  const kept = ordersIn(
    answered.filter(entry => entry.state === 'settled' && entry.reason),
  );
  const returned = [
    ...new Set([...decided.filter(order => order.status === 'draft'), ...kept]),
  ];
  const setAside = answered.filter(
    entry =>
      entry.reason && !returned.some(order => order.id === entry.record.id),
  );

  const news: ToastContent[] = [];
  if (numbered.length > 0) {
    const numbers = numbered.map(orderLabel).join(', ');
    news.push({
      message: t('sync.numbered', {count: numbered.length, numbers}),
      detail: customersOf(numbered),
    });
  }
  if (setAside.length > 0) {
    news.push({
      accent: 'warning',
      message: t('sync.setAside', {count: setAside.length}),
      detail:
        setAside.length === 1
          ? setAside[0]?.reason?.message
          : t('sync.setAsideMessage'),
    });
  }
  if (returned.length > 0) {
    news.push({
      accent: 'danger',
      message: t('sync.returned', {count: returned.length}),
      detail: customersOf(returned),
    });
  }
  // The details name customers.
  return selectIsBuyerView(state)
    ? news.map(item => ({...item, detail: undefined}))
    : news;
}

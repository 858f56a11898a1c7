import type {Order} from '../../../models/order';
import type {Share} from '../../../models/share';
import {addDays} from '../../../rules/calendar';
import {sortByText} from '../../../rules/search';
import {isWorthSending, LINK_DAYS} from '../../../rules/shares';
import type {RootState} from '../../../store';
import {selectOrder, selectOrdersNewestFirst} from '../orders/orders.selectors';
import {createBookSelector, selectAll} from '../records/records.selectors';
import type {SharingState} from './sharing.slice';

export const selectCanEmail = (state: RootState): boolean =>
  state.sharing.canEmail;

const isNewQuote = (
  order: Order | undefined,
  userId: string | undefined,
  seen: SharingState['seen'],
): boolean =>
  order?.source === 'buyerCatalog' &&
  order.status === 'submitted' &&
  order.assignedRepId === userId &&
  !seen[order.id];

/** Buyers' quotes that are this user's to answer and that they have not opened, newest first. */
export const selectNewBuyerQuotes = createBookSelector(
  [
    selectOrdersNewestFirst,
    state => state.session.user?.id,
    state => state.sharing.seen,
  ],
  (orders, userId, seen) =>
    orders.filter(order => isNewQuote(order, userId, seen)),
);

export const selectIsNewBuyerQuote = (
  state: RootState,
  orderId: string,
): boolean =>
  isNewQuote(
    selectOrder(state, orderId),
    state.session.user?.id,
    state.sharing.seen,
  );

export interface FailedMail {
  id: string;
  customerId: string;
  /** Set for an order's confirmation. */
  orderId?: string;
  to: string;
  reason: string;
}

/** A mail that is tried again and fails again is news again. */
export const failedLink = (share: Share): FailedMail[] =>
  share.mailStatus === 'failed' && !share.revokedAt && !share.answeredAt
    ? [
        {
          id: `${share.id}/${share.updatedAt}`,
          customerId: share.customerId,
          to: share.emailTo ?? '',
          reason: share.mailFailure ?? '',
        },
      ]
    : [];

export const failedConfirmations = (order: Order): FailedMail[] =>
  order.confirmation?.undelivered?.map(({contactId, to, reason}) => ({
    id: `${order.id}/${contactId}`,
    customerId: order.customerId,
    orderId: order.id,
    to,
    reason,
  })) ?? [];

/** This user's mail that the server gave up on, and that they have not yet looked at. */
export const selectFailedMail = createBookSelector(
  [
    selectAll.shares,
    state => state.book.tables.orders,
    state => state.session.user?.id,
    state => state.sharing.seen,
    state => state.sync.lastSyncAt?.slice(0, 10),
  ],
  (shares, orders, userId, seen, syncDay) => {
    // What was seen is kept on each device, and a new one need not hear of last year's failures.
    const since = syncDay ? addDays(syncDay, -LINK_DAYS) : '';
    return [
      ...shares
        .filter(it => it.sentById === userId && it.updatedAt > since)
        .flatMap(failedLink),
      ...[...orders.values()]
        .filter(it => it.repId === userId && it.updatedAt > since)
        .flatMap(failedConfirmations),
    ].filter(mail => !seen[mail.id]);
  },
);

export const selectSharesNewestFirst = createBookSelector(
  [selectAll.shares],
  shares =>
    sortByText(shares, share => share.sentAt ?? share.updatedAt).reverse(),
);

export const selectSendableCatalogs = createBookSelector(
  [selectAll.catalogs],
  catalogs =>
    sortByText(
      catalogs.filter(catalog => catalog.active),
      catalog => catalog.title,
    ),
);

/** Those that end soonest come first. */
export const selectSendablePromotions = createBookSelector(
  [selectAll.promotions, (_state, today: string) => today],
  (promotions, today) =>
    sortByText(
      promotions.filter(promotion => isWorthSending(promotion, today)),
      promotion => promotion.endsAt + promotion.name,
    ),
);

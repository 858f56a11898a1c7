import type {Order, OrderStatus} from '../models/order';

export type Mover = 'author' | 'server' | 'manager' | 'conversion';

/** From each status: where an order can go, and who takes it there. */
const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, Mover>>> = {
  draft: {pendingSync: 'author', converted: 'conversion'},
  pendingSync: {submitted: 'server', draft: 'server', converted: 'conversion'},
  submitted: {
    accepted: 'manager',
    rejected: 'manager',
    converted: 'conversion',
  },
  accepted: {rejected: 'manager', converted: 'conversion'},
  rejected: {},
  converted: {},
};

export const canMove = (
  from: OrderStatus,
  to: OrderStatus,
  mover: Mover,
): boolean => MOVES[from][to] === mover;

export const canConvert = (quote: Pick<Order, 'type' | 'status'>): boolean =>
  quote.type === 'quote' && canMove(quote.status, 'converted', 'conversion');

/** From `submitted` on, last-write-wins no longer applies. */
export const isServerOwned = (status: OrderStatus): boolean =>
  status !== 'draft' && status !== 'pendingSync';

export const SALE_STATUSES: readonly OrderStatus[] = ['submitted', 'accepted'];

export const isSale = (order: Pick<Order, 'type' | 'status'>): boolean =>
  order.type === 'order' && SALE_STATUSES.includes(order.status);

/** The status as people read it: a draft that the server returned needs changes. */
export type OrderStage = OrderStatus | 'needsChanges';

export const stageOf = (
  order: Pick<Order, 'status' | 'returnReason'>,
): OrderStage =>
  order.status === 'draft' && order.returnReason
    ? 'needsChanges'
    : order.status;

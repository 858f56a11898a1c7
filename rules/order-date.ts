import type {Order} from '../models/order';
import {addDays} from './calendar';

const DAYS_BACK = 30;
const DAYS_AHEAD = 1;

export const isAcceptedOrderDate = (
  orderDate: string,
  today: string,
): boolean =>
  orderDate >= addDays(today, -DAYS_BACK) &&
  orderDate <= addDays(today, DAYS_AHEAD);

/**
 * The day that a draft is priced on. A returned order keeps its first date,
 * so that a show's promotion survives the correction.
 */
export function pricingDay(
  draft: Pick<Order, 'orderDate' | 'returnReason'> | undefined,
  today: string,
): string {
  return draft?.returnReason &&
    draft.orderDate &&
    isAcceptedOrderDate(draft.orderDate, today)
    ? draft.orderDate
    : today;
}

import {useCallback, useMemo} from 'react';
import type {Order} from '../../models/order';
import type {Product} from '../../models/product';
import {quantityInCases, reprice, withQuantity} from '../../rules/drafts';
import {pricingDay} from '../../rules/order-date';
import type {Sale} from '../../rules/price-list';
import {selectCurrentDraft} from '../features/orders/orders.selectors';
import {editDraft} from '../features/orders/orders.thunks';
import {selectPriceList} from '../features/products/products.selectors';
import {useAttempt} from './useAttempt';
import {useAppSelector} from './useStore';
import {useToday} from './useToday';

// Each of these reads as little of the order as it can, so that a tap redraws only what it changed.

export const useCurrentDraftId = (): string | undefined =>
  useAppSelector(state => selectCurrentDraft(state)?.id);

/** Whose prices screens show: the current order's customer's, or with none the general ones. */
export function useCurrentSale(): Sale {
  const today = useToday();
  const customerId = useAppSelector(
    state => selectCurrentDraft(state)?.customerId,
  );
  const day = useAppSelector(state =>
    pricingDay(selectCurrentDraft(state), today),
  );
  return useMemo(() => ({customerId, day}), [customerId, day]);
}

export const useQuantityOnOrder = (product: Product): number =>
  useAppSelector(state => quantityInCases(selectCurrentDraft(state), product));

export function useSetQuantity(
  orderId: string,
): (product: Product, qty: number) => void {
  const attempt = useAttempt();
  return useCallback(
    (product, qty) =>
      attempt(editDraft(orderId, draft => withQuantity(draft, product, qty))),
    [attempt, orderId],
  );
}

/** A draft at today's prices, without writing anything. Any other order is left as it is. */
export function usePricedToday(order: Order): Order {
  const prices = useAppSelector(selectPriceList);
  const today = useToday();
  return useMemo(
    () => (order.status === 'draft' ? reprice(prices, today, order) : order),
    [prices, today, order],
  );
}

import type {Customer} from '../../models/customer';
import {
  selectIsBuyerView,
  selectWatchingCustomerId,
} from '../features/orders/buyer-view';
import {useAppSelector} from './useStore';

/** All of them, or in buyer view only the one who is looking. */
export function useShownCustomers(
  customers: readonly Customer[],
): readonly Customer[] {
  const watchingId = useAppSelector(selectWatchingCustomerId);
  return useAppSelector(selectIsBuyerView)
    ? customers.filter(customer => customer.id === watchingId)
    : customers;
}

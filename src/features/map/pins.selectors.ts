import type {Coordinates} from '../../../models/coordinates';
import type {Customer} from '../../../models/customer';
import type {Order} from '../../../models/order';
import {
  coordinatesAfter,
  hasMoved,
  pinnedAddress,
} from '../../../rules/locations';
import type {RootState} from '../../../store';
import {selectOrdersNewestFirst} from '../orders/orders.selectors';
import {createBookSelector, selectAll} from '../records/records.selectors';

/** By customer id. An unsynced edit has the coordinates that the server will leave it with. */
export const selectCoordinates = createBookSelector(
  [selectAll.customers, state => state.book.tables.customers],
  (customers, stored): ReadonlyMap<string, Coordinates | undefined> =>
    new Map(
      customers.map(it => [it.id, coordinatesAfter(it, stored.get(it.id))]),
    ),
);

/** Why a customer has no pin: the server has yet to see its address, or found no such place. */
export function selectPinGap(
  state: RootState,
  customer: Customer,
): 'waiting' | 'unknown' | undefined {
  const stored = state.book.tables.customers.get(customer.id);
  if (coordinatesAfter(customer, stored)) {
    return undefined;
  }
  const isUnseen = !stored || hasMoved(stored, customer);
  return isUnseen && pinnedAddress(customer) ? 'waiting' : 'unknown';
}

export const selectLastOrderOf = (
  state: RootState,
  customerId: string,
): Order | undefined =>
  selectOrdersNewestFirst(state).find(
    order =>
      order.customerId === customerId &&
      order.type === 'order' &&
      order.status !== 'draft',
  );

import type {Visit} from '../../../rules/trips';
import {selectCoordinates} from '../map/pins.selectors';
import {createBookSelector, selectTable} from '../records/records.selectors';

/** Leaves out customers that this user no longer holds. */
export const selectVisits = createBookSelector(
  [state => state.trip.stops, selectTable.customers, selectCoordinates],
  (stops, customers, coordinates): Visit[] =>
    Object.entries(stops).flatMap(([id, {isDone}]) => {
      const customer = customers.get(id);
      return customer
        ? {customer, isDone, coordinates: coordinates.get(id)}
        : [];
    }),
);

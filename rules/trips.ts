import type {Coordinates} from '../models/coordinates';
import type {Customer} from '../models/customer';
import {distanceKm} from './locations';
import {sortByText} from './search';

export interface Visit {
  customer: Customer;
  coordinates?: Coordinates;
  isDone: boolean;
}

export interface Stop extends Visit {
  number: number;
  distanceKm?: number;
}

/** Nearest first. Stops at one distance go by name, as do those with none, which come last. */
export const planTrip = (
  visits: readonly Visit[],
  from: Coordinates | undefined,
): Stop[] =>
  sortByText(visits, visit => visit.customer.name)
    .map(visit => ({
      ...visit,
      distanceKm:
        from && visit.coordinates && distanceKm(from, visit.coordinates),
    }))
    .sort(
      (a, b) =>
        (a.distanceKm ?? Number.MAX_VALUE) - (b.distanceKm ?? Number.MAX_VALUE),
    )
    .map((stop, index) => ({...stop, number: index + 1}));

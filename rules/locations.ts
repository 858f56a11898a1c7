import {type Address, addressSchema} from '../models/address';
import type {Coordinates} from '../models/coordinates';
import type {Customer} from '../models/customer';

const EARTH_DIAMETER_KM = 12_742;
const RADIANS = Math.PI / 180;

/** As the crow flies. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

type Addressed = Pick<Customer, 'billAddress' | 'shipAddresses'>;

/** What a customer's pin stands for: the billing address or, if that names no place, the first ship-to that does. */
export const pinnedAddress = (customer: Addressed): Address | undefined =>
  [customer.billAddress, ...customer.shipAddresses].find(
    ({city, postalCode}) => city || postalCode,
  );

const ADDRESS_FIELDS = addressSchema.keyof().options;

export function hasMoved(before: Addressed, after: Addressed): boolean {
  const [from, to] = [before, after].map(pinnedAddress);
  return ADDRESS_FIELDS.some(field => from?.[field] !== to?.[field]);
}

const coordinatesOf = ({lat, lng}: Customer): Coordinates | undefined =>
  lat === undefined || lng === undefined ? undefined : {lat, lng};

/**
 * The coordinates that hold after an edit. New ones were sent on purpose. The
 * stored ones, sent again or left out, hold for as long as the address does.
 */
export function coordinatesAfter(
  edited: Customer,
  stored: Customer | undefined,
): Coordinates | undefined {
  const sent = coordinatesOf(edited);
  if (sent && (sent.lat !== stored?.lat || sent.lng !== stored.lng)) {
    return sent;
  }
  return stored && !hasMoved(stored, edited)
    ? coordinatesOf(stored)
    : undefined;
}

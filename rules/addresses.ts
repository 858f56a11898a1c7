import type {Address} from '../models/address';

const joinFilled = (parts: string[], separator: string): string =>
  parts.filter(Boolean).join(separator);

/** "Austin, TX" */
export const townOf = ({city, region, country}: Address): string =>
  joinFilled([city, region || country], ', ');

/** An address as it stands on an envelope. Empty for a blank address. */
export function addressLines(address: Address): string[] {
  const {line1, city, region, postalCode, country} = address;
  const town = joinFilled([joinFilled([city, region], ', '), postalCode], ' ');
  return [line1, town, country].filter(Boolean);
}

import {LIMITS} from '../models/limits';

export const roundUpToCase = (qty: number, casePack: number): number =>
  Math.ceil(qty / casePack) * casePack;

export type QuantityFault = 'notWhole' | 'belowOne' | 'tooMany';

export type TypedQuantity =
  {qty: number; roundedFrom?: number} | {fault: QuantityFault};

/** Reads a quantity as a person typed it, and rounds it up to whole cases. */
export function readQuantity(typed: string, casePack: number): TypedQuantity {
  if (!/^[+-]?\d+$/.test(typed.trim())) {
    return {fault: 'notWhole'};
  }
  const wanted = Number(typed);
  const qty = roundUpToCase(wanted, casePack);
  if (wanted < 1) {
    return {fault: 'belowOne'};
  }
  if (qty > LIMITS.quantity) {
    return {fault: 'tooMany'};
  }
  return qty === wanted ? {qty} : {qty, roundedFrom: wanted};
}

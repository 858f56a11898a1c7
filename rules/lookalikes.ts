import type {Customer} from '../models/customer';
import {codeKey} from './codes';
import {fold} from './search';

const FILLER_WORDS =
  /\b(the|and|inc|llc|ltd|co|corp|company|gmbh|shop|shoppe|store)\b/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~]/g;
const SHORTEST_TELLING_NAME = 6;

const essence = (text: string): string =>
  fold(text).replace(FILLER_WORDS, '').replace(PUNCTUATION, '');

function areAlike(a: string, b: string): boolean {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return shorter.length >= SHORTEST_TELLING_NAME
    ? longer.startsWith(shorter)
    : shorter !== '' && shorter === longer;
}

type Identity = Pick<Customer, 'name' | 'accountNo' | 'billAddress'>;

const streetOf = ({billAddress}: Identity): string =>
  billAddress.line1 && essence(`${billAddress.line1} ${billAddress.city}`);

/** Customers that a new one may be a second copy of: by name, account number or street. */
export function findLookalikes(
  added: Identity,
  customers: readonly Customer[],
): Customer[] {
  const name = essence(added.name);
  const account = codeKey(added.accountNo);
  const street = streetOf(added);
  return customers.filter(
    customer =>
      areAlike(name, essence(customer.name)) ||
      (account !== '' && account === codeKey(customer.accountNo)) ||
      (street !== '' && street === streetOf(customer)),
  );
}

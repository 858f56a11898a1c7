import type {OrderProblem, Reason} from '../../../models/reason';

function describe(problem: OrderProblem): string {
  switch (problem.code) {
    case 'noRows':
      return 'The order has no rows.';
    case 'productGone':
      return `${problem.name || 'A product'} no longer exists.`;
    case 'productInactive':
      return `${problem.name} is no longer sold.`;
    case 'productRepeated':
      return `${problem.name} has more than one row.`;
    case 'partCase':
      return `${problem.name} comes in cases of ${problem.casePack}, which do not make ${problem.qty}.`;
    case 'priceChanged':
      return `${problem.name} was ${problem.oldPrice} each (${problem.oldTotal} in all) and is now ${problem.newPrice} (${problem.newTotal}).`;
    case 'belowMinimumAmount':
      return `${problem.name} is ${problem.shortfall} short of its minimum of ${problem.minimum}.`;
    case 'belowMinimumQty':
      return `${problem.name} is ${problem.shortfall} short of its minimum of ${problem.minimum} units.`;
    case 'wrongTotal':
      return `The rows add up to ${problem.newTotal}, not ${problem.oldTotal}.`;
    case 'dateOutOfRange':
      return `The order date ${problem.orderDate} is more than 30 days back or 1 day ahead.`;
    case 'shipToGone':
      return 'The customer has no such ship-to address.';
    case 'termsGone':
      return 'The payment terms no longer exist.';
    case 'quoteNotConvertible':
      return 'Its quote was already converted, or cannot be.';
  }
}

/** A message for other systems; the app words the problems in its user's language. */
export const reasonFor = (problems: OrderProblem[]): Reason => ({
  code: problems[0]?.code ?? 'invalid',
  message: problems.map(describe).join(' '),
  problems,
});

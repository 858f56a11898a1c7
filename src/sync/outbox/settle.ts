import type {Order} from '../../../models/order';
import type {Result} from '../../../models/sync';
import type {EntryState, OutboxEntry} from './entry';

const LOST_TO_ANOTHER = ['superseded', 'serverOwned'];

function stateAfter(result: Result): EntryState {
  if (result.status === 'accepted' || result.kept) {
    return 'settled';
  }
  return LOST_TO_ANOTHER.includes(result.reason.code) ? 'lost' : 'refused';
}

/** The order as it will be once a pull brings it, so that screens need not wait for one. */
function orderAfter(order: Order, result: Result, serverTime: string): Order {
  const wasSubmitted = order.status === 'pendingSync';
  if (result.status === 'accepted') {
    return wasSubmitted
      ? {...order, status: 'submitted', number: result.number}
      : order;
  }
  if (!wasSubmitted && !result.kept) {
    return order;
  }
  const {reason} = result;
  const lostItsQuote = reason.problems?.some(
    ({code}) => code === 'quoteNotConvertible',
  );
  return {
    ...order,
    status: 'draft',
    returnReason: reason,
    sourceQuoteId: lostItsQuote ? undefined : order.sourceQuoteId,
    updatedAt: serverTime,
  };
}

/** What an entry becomes once the server has answered it. */
export function settle(
  entry: OutboxEntry,
  result: Result,
  serverTime: string,
): OutboxEntry {
  const answered: OutboxEntry = {
    ...entry,
    state: stateAfter(result),
    reason: result.status === 'rejected' ? result.reason : undefined,
  };
  return answered.entity === 'orders' && answered.op === 'put'
    ? {...answered, record: orderAfter(answered.record, result, serverTime)}
    : answered;
}

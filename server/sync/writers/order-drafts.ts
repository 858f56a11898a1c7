import type {Order} from '../../../models/order';
import type {OrderProblem} from '../../../models/reason';
import {isManager} from '../../../rules/access';
import {canConvert} from '../../../rules/order-status';
import {checkReferences} from '../../records/integrity';
import {nextOrderNumber} from '../../records/serials';
import type {Workspace} from '../../records/workspace';
import {Refusal} from '../../refusal';
import type {PushContext} from '../push-context';
import type {Outcome} from './entity-writer';
import {reasonFor} from './order-reasons';
import {checkSubmission} from './order-submission';

/** The sent order, with whatever its sender may not set taken from the server's side. */
async function admit(
  context: PushContext,
  sent: Order,
  stored: Order | undefined,
): Promise<Order> {
  const {workspace, user} = context;
  const customer = await workspace.get('customers', sent.customerId);
  const quote = await workspace.get('orders', sent.sourceQuoteId);
  if (sent.sourceQuoteId !== stored?.sourceQuoteId) {
    await context.checkHolds('orders', sent.sourceQuoteId);
  }
  // An order or a quote can be a rep's to finish although its customer is not theirs.
  const origin = [stored, quote].find(it => it?.customerId === sent.customerId);
  if (!origin) {
    await context.checkHolds('customers', sent.customerId);
  }
  const holderId = origin?.assignedRepId ?? customer?.assignedRepId ?? user.id;
  const isTrusted = isManager(user);
  return {
    ...sent,
    repId: isTrusted || sent.repId === stored?.repId ? sent.repId : user.id,
    assignedRepId: (isTrusted && sent.assignedRepId) || holderId,
    source: 'rep',
    number: undefined,
    rejectReason: undefined,
    convertedOrderId: undefined,
    shareId: undefined,
    imported: undefined,
    recovered: undefined,
  };
}

/** Terms or a promotion deleted while the device was away do not cost it the order. */
export async function withoutDeadLinks(
  workspace: Workspace,
  order: Order,
): Promise<Order> {
  const terms = await workspace.get('paymentTerms', order.paymentTermId);
  const promotions = await workspace.getMany(
    'promotions',
    order.lines.map(line => line.promotionId),
  );
  return {
    ...order,
    paymentTermId: terms?.id,
    lines: order.lines.map(line => ({
      ...line,
      promotionId: promotions.find(({id}) => id === line.promotionId)?.id,
    })),
  };
}

export async function convertQuote(
  workspace: Workspace,
  order: Order,
): Promise<void> {
  const quote = await workspace.get('orders', order.sourceQuoteId);
  if (quote && canConvert(quote)) {
    await workspace.put('orders', {
      ...quote,
      status: 'converted',
      convertedOrderId: order.id,
      updatedAt: workspace.now,
    });
  }
}

async function conversionProblems(
  workspace: Workspace,
  order: Order,
): Promise<OrderProblem[]> {
  const quote = await workspace.get('orders', order.sourceQuoteId);
  const isFirst =
    quote !== undefined &&
    quote.id !== order.id &&
    (canConvert(quote) || quote.convertedOrderId === order.id);
  return !order.sourceQuoteId || isFirst ? [] : [{code: 'quoteNotConvertible'}];
}

/** Saves a draft, or takes a Submit: numbered if every rule holds, else kept as a draft. */
export async function writeDraft(
  context: PushContext,
  sent: Order,
  stored: Order | undefined,
): Promise<Outcome> {
  const {workspace} = context;
  const admitted = await admit(context, sent, stored);
  const submission =
    sent.status === 'pendingSync'
      ? await checkSubmission(context, admitted, stored)
      : undefined;
  // A Submit beats any edit or delete of the same draft, whatever the times.
  if (!submission) {
    await context.checkLatest('orders', sent);
  }
  const unconverted = await conversionProblems(workspace, admitted);
  const problems = [...unconverted, ...(submission?.problems ?? [])];
  const returnedAt = submission && workspace.now;
  const reason =
    problems.length > 0 ? {...reasonFor(problems), returnedAt} : undefined;
  if (reason && problems.some(({code}) => code === 'productGone')) {
    throw new Refusal(409, reason.code, reason.message, problems);
  }

  const order = await withoutDeadLinks(
    workspace,
    reason
      ? {
          ...admitted,
          status: 'draft',
          orderDate: submission?.order.orderDate,
          sourceQuoteId:
            unconverted.length > 0 ? undefined : sent.sourceQuoteId,
          returnReason: reason,
          // Edits and deletes made before the return lose to it.
          updatedAt: submission ? workspace.now : sent.updatedAt,
        }
      : (submission?.order ?? admitted),
  );
  await checkReferences(workspace, 'orders', order);

  const number =
    order.status === 'submitted'
      ? await nextOrderNumber(workspace, order.type)
      : undefined;
  await workspace.put('orders', {...order, number});
  await convertQuote(workspace, order);
  return {number, keptBecause: reason};
}

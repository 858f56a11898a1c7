import type {Order} from '../../../models/order';
import type {OrderProblem} from '../../../models/reason';
import {submissionProblems} from '../../../rules/order-checks';
import {withMissingCopies} from '../../../rules/order-copy';
import {pricingDay} from '../../../rules/order-date';
import {priceRows} from '../../../rules/pricing';
import {loadPriceList} from '../../records/price-list';
import type {PushContext} from '../push-context';

export interface Submission {
  /** The order as it is stored if there are no problems. */
  order: Order;
  problems: OrderProblem[];
}

/** Prices a submitted order again, with the rules that the device used. */
export async function checkSubmission(
  {workspace, prices: loaded}: PushContext,
  sent: Order,
  stored: Order | undefined,
): Promise<Submission> {
  const today = await workspace.today();
  const orderDate = sent.orderDate ?? pricingDay(stored, today);
  const prices =
    loaded ??
    (await loadPriceList(
      workspace,
      sent.lines.map(line => line.productId),
    ));
  const priced = priceRows(prices, sent.lines, {
    customerId: sent.customerId,
    day: orderDate,
  });
  const order = withMissingCopies(
    {
      ...sent,
      ...priced,
      orderDate,
      status: 'submitted',
      returnReason: undefined,
      updatedAt: workspace.now,
    },
    {
      prices,
      customer: await workspace.get('customers', sent.customerId),
      paymentTerm: await workspace.get('paymentTerms', sent.paymentTermId),
      repName: (await workspace.get('users', sent.repId))?.name,
    },
  );
  const problems = submissionProblems(
    prices,
    {...sent, orderDate},
    priced,
    today,
  );
  if (!order.shipAddress) {
    problems.push({code: 'shipToGone'});
  }
  if (order.paymentTermId && !order.terms) {
    problems.push({code: 'termsGone'});
  }
  return {order, problems};
}

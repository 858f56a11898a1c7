import type {Customer} from '../../models/customer';
import type {Order, OrderStatus} from '../../models/order';
import {addDays} from '../../rules/calendar';
import {newDraft} from '../../rules/drafts';
import {findShortfalls} from '../../rules/minimums';
import {withFreshCopies} from '../../rules/order-copy';
import type {PriceList, Sale} from '../../rules/price-list';
import {type PricedRows, priceRows} from '../../rules/pricing';
import {nextOrderNumber} from '../../server/records/serials';
import type {Workspace} from '../../server/records/workspace';
import type {Random} from '../random';

const HISTORY_DAYS = 425;
const UNDECIDED_DAYS = 4;

/** Orders a day, by month: the winter and summer markets, then the run-up to the holidays. */
const PACE = [1.4, 0.9, 0.8, 0.6, 0.6, 0.7, 1.3, 1.2, 1.1, 1.2, 0.9, 0.7];

/** A few products from a few lines, raised until every minimum is met. */
function pickRows(random: Random, prices: PriceList, sale: Sale): PricedRows {
  const lineIds = random.some([...prices.lines.keys()], random.between(1, 3));
  const range = [...prices.products.values()].filter(({lineId}) =>
    lineIds.includes(lineId),
  );
  const picks = random
    .some(range, random.between(4, 10))
    .map(product => ({product, cases: random.between(1, 5)}));
  for (;;) {
    const rows = picks.map(({product, cases}) => ({
      productId: product.id,
      qty: cases * product.casePack,
    }));
    const priced = priceRows(prices, rows, sale);
    const [shortfall] = findShortfalls(prices, priced.lines);
    if (!shortfall) {
      return priced;
    }
    random.pick(
      picks.filter(({product}) => product.lineId === shortfall.lineId),
    ).cases += 1;
  }
}

function pickStatus(random: Random, daysAgo: number): OrderStatus {
  if (daysAgo <= UNDECIDED_DAYS) {
    return 'submitted';
  }
  return random.chance(0.03) ? 'rejected' : 'accepted';
}

/** Fourteen months of orders and quotes, up to today. */
export async function addDemoOrders(
  workspace: Workspace,
  random: Random,
  prices: PriceList,
  customers: Customer[],
): Promise<void> {
  const today = await workspace.today();

  async function addOrder(customer: Customer, daysAgo: number): Promise<void> {
    const orderDate = addDays(today, -daysAgo);
    const repId = customer.assignedRepId ?? '';
    const now = daysAgo > 0 ? `${orderDate}T16:00:00.000Z` : workspace.now;
    const type = daysAgo > 0 && random.chance(0.08) ? 'quote' : 'order';
    const status = type === 'quote' ? 'submitted' : pickStatus(random, daysAgo);
    const order: Order = {
      ...newDraft({id: random.id(), repId, now}, type, customer),
      ...pickRows(random, prices, {customerId: customer.id, day: orderDate}),
      number: await nextOrderNumber(workspace, type),
      status,
      orderDate,
      shipDate: addDays(orderDate, random.between(7, 45)),
      poNumber: random.chance(0.6)
        ? String(random.between(10_000, 99_999))
        : '',
      rejectReason:
        status === 'rejected' ? 'The account is on credit hold.' : undefined,
    };
    await workspace.put(
      'orders',
      withFreshCopies(order, {
        prices,
        customer,
        paymentTerm: await workspace.get(
          'paymentTerms',
          customer.paymentTermId,
        ),
        repName: (await workspace.get('users', repId))?.name,
      }),
    );
  }

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const pace = PACE[new Date(addDays(today, -daysAgo)).getUTCMonth()] ?? 1;
    for (const customer of random.some(
      customers,
      Math.floor(pace + random.next()),
    )) {
      await addOrder(customer, daysAgo);
    }
  }
  // Each rep has a sale today, so that no month starts with an empty dashboard.
  for (const customer of new Map(
    customers.map(it => [it.assignedRepId, it]),
  ).values()) {
    await addOrder(customer, 0);
  }
}

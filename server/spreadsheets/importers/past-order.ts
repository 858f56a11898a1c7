import type {Customer} from '../../../models/customer';
import type {Order, OrderLine} from '../../../models/order';
import type {Product} from '../../../models/product';
import type {Difference} from '../../../models/spreadsheets';
import type {User} from '../../../models/user';
import {codeKey} from '../../../rules/codes';
import {extendPrice, isPositive} from '../../../rules/money';
import {withMissingCopies} from '../../../rules/order-copy';
import {buildPriceList} from '../../../rules/price-list';
import {totalsOf} from '../../../rules/pricing';
import type {Workspace} from '../../records/workspace';
import type {Row} from '../reading/read-rows';

export type PastRow = Omit<OrderLine, 'productId'>;

/**
 * A row at the file's own quantity and price: no case pack, tier or promotion
 * applies. A file without discounts leaves those of the `discounted` order.
 */
export function pastRow({values}: Row, discounted: Order | undefined): PastRow {
  const {sku = '', qty = 0, price = ''} = values;
  const given =
    values.percentOff ??
    discounted?.lines.find(line => codeKey(line.sku ?? '') === codeKey(sku))
      ?.percentOff;
  const percentOff = given && isPositive(given) ? given : undefined;
  return {
    sku,
    qty,
    unitPrice: price,
    percentOff,
    lineTotal: extendPrice(qty, price, percentOff),
  };
}

const describeRow = ({
  sku,
  qty,
  unitPrice,
  percentOff = '0',
}: PastRow): string =>
  `${sku} ${qty} × ${unitPrice}${isPositive(percentOff) ? ` − ${percentOff}%` : ''}`;

/** The rows that only one side has, whatever their order. */
export function rowDifferences(
  held: readonly PastRow[],
  given: readonly PastRow[],
): Difference[] {
  const gone = held.map(describeRow);
  const added: string[] = [];
  for (const row of given.map(describeRow)) {
    const at = gone.findIndex(other => codeKey(other) === codeKey(row));
    if (at < 0) {
      added.push(row);
    } else {
      gone.splice(at, 1);
    }
  }
  return gone.length + added.length > 0
    ? [
        {
          column: 'sku',
          from: held.length > 0 ? gone.join(', ') : undefined,
          to: added.join(', '),
        },
      ]
    : [];
}

interface PastOrder extends Pick<
  Order,
  'id' | 'number' | 'poNumber' | 'lines'
> {
  orderDate: string;
  customer: Customer;
  rep: User;
  products: Product[];
}

/** An accepted order from a file, over what an earlier import stored and a manager has since decided. */
export async function pastOrder(
  workspace: Workspace,
  {customer, rep, products, ...fields}: PastOrder,
  stored: Order | undefined,
): Promise<Order> {
  const order: Order = {
    type: 'order',
    source: 'rep',
    imported: true,
    status: stored?.status ?? 'accepted',
    rejectReason: stored?.rejectReason,
    customerId: customer.id,
    assignedRepId: customer.assignedRepId,
    paymentTermId: customer.paymentTermId,
    shipToIndex: 0,
    notes: '',
    ...(stored?.customerId === customer.id && stored),
    ...fields,
    ...totalsOf(fields.lines),
    repId: rep.id,
    repName: rep.name,
    createdAt: `${fields.orderDate}T12:00:00.000Z`,
    updatedAt: workspace.now,
  };
  const lineIds = products.map(product => product.lineId);
  return withMissingCopies(order, {
    prices: buildPriceList({
      products,
      productLines: await workspace.getMany('productLines', lineIds),
    }),
    customer,
    paymentTerm: await workspace.get('paymentTerms', order.paymentTermId),
    repName: rep.name,
  });
}

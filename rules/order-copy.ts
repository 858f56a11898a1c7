import type {Address} from '../models/address';
import type {Customer} from '../models/customer';
import type {Order, OrderLine} from '../models/order';
import type {PaymentTerm} from '../models/payment-term';
import type {PriceList} from './price-list';

/** The records that an order takes its own copy from. */
export interface CopySources {
  prices: PriceList;
  customer: Customer | undefined;
  paymentTerm: PaymentTerm | undefined;
  repName: string | undefined;
}

/** Nothing when that ship-to has since been removed. */
export const shipAddressOf = (
  customer: Customer,
  shipToIndex: number,
): Address | undefined =>
  customer.shipAddresses.length === 0
    ? customer.billAddress
    : customer.shipAddresses[shipToIndex];

type Choose = <Value>(
  held: Value | undefined,
  present: Value | undefined,
) => Value | undefined;

function copyOnto(order: Order, sources: CopySources, choose: Choose): Order {
  const {prices, customer, paymentTerm, repName} = sources;
  const copyRow = (row: OrderLine): OrderLine => {
    const product = prices.products.get(row.productId);
    const line = product && prices.lines.get(product.lineId);
    return {
      ...row,
      sku: choose(row.sku, product?.sku),
      name: choose(row.name, product?.name),
      lineId: choose(row.lineId, product?.lineId),
      lineName: choose(row.lineName, line?.name),
    };
  };
  const terms = paymentTerm && {
    label: paymentTerm.label,
    netDays: paymentTerm.netDays,
    depositPercent: paymentTerm.depositPercent,
  };
  return {
    ...order,
    customerName: choose(order.customerName, customer?.name),
    // A customer added offline has no account number until the server gives one.
    accountNo: choose(order.accountNo || undefined, customer?.accountNo),
    billAddress: choose(order.billAddress, customer?.billAddress),
    shipAddress: choose(
      order.shipAddress,
      customer && shipAddressOf(customer, order.shipToIndex),
    ),
    terms: choose(order.terms, terms),
    repName: choose(order.repName, repName),
    lines: order.lines.map(copyRow),
  };
}

/** Copies names, addresses and terms as they are now: what the buyer sees. */
export const withFreshCopies = (order: Order, sources: CopySources): Order =>
  copyOnto(order, sources, (held, present) => present ?? held);

/** Fills in only the copies that the order came without. */
export const withMissingCopies = (order: Order, sources: CopySources): Order =>
  copyOnto(order, sources, (held, present) => held ?? present);

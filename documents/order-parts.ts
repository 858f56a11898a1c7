import type {Order, OrderLine, OrderTotals} from '../models/order';
import {groupBy} from '../rules/collections';
import {subtractAmounts, sumAmounts, ZERO} from '../rules/money';
import {depositDue, totalsOf} from '../rules/pricing';
import {sortByText} from '../rules/search';

/** The rows of one product line. */
export interface RowGroup extends OrderTotals {
  name: string;
  rows: OrderLine[];
}

/** What one document shows of an order: all of it, or one product line's share. */
export interface OrderPart extends OrderTotals {
  groups: RowGroup[];
  deposit?: string;
  /** Only when the order is split. */
  share?: {name: string; place: number; parts: number};
}

export function rowGroupsOf(order: Order, unnamed: string): RowGroup[] {
  const groups = [...groupBy(order.lines, row => row.lineId ?? '').values()];
  return sortByText(
    groups.map(rows => ({
      name: rows[0]?.lineName || unnamed,
      rows,
      ...totalsOf(rows),
    })),
    group => group.name,
  );
}

export function wholeOrder(order: Order, groups: RowGroup[]): OrderPart {
  const {subtotal, discountTotal, total, terms} = order;
  const deposit = depositDue(total, terms);
  return {subtotal, discountTotal, total, groups, deposit};
}

/** Each deposit is what its part adds to the deposit so far, so that rounding loses no cent. */
export function splitByLine(order: Order, groups: RowGroup[]): OrderPart[] {
  let totalSoFar = ZERO;
  return groups.map((group, index) => {
    const {name, subtotal, discountTotal, total} = group;
    const before = depositDue(totalSoFar, order.terms);
    totalSoFar = sumAmounts([totalSoFar, total]);
    const after = depositDue(totalSoFar, order.terms);
    return {
      subtotal,
      discountTotal,
      total,
      groups: [group],
      deposit: before && after && subtractAmounts(after, before),
      share: {name, place: index + 1, parts: groups.length},
    };
  });
}

import type {Customer} from '../models/customer';
import type {Order, OrderLine, OrderType} from '../models/order';
import type {Product} from '../models/product';
import {pricingDay} from './order-date';
import {type CopySources, withFreshCopies} from './order-copy';
import type {PriceList, Sale} from './price-list';
import {priceRows, totalsOf, type WantedRow} from './pricing';
import {roundUpToCase} from './quantities';

/** A draft while it is being changed, before its rows are priced again. */
export type UnpricedDraft = Omit<Order, 'lines'> & {lines: WantedRow[]};

/** What makes a new draft its own: an id, an author and a time. */
export interface DraftOrigin {
  id: string;
  repId: string;
  now: string;
}

/** Puts a draft in a customer's name, with their terms and first ship-to. */
export const forCustomer = <Draft extends Partial<UnpricedDraft>>(
  draft: Draft,
  customer: Customer,
): Draft & Pick<Order, 'customerId' | 'shipToIndex'> => ({
  ...draft,
  customerId: customer.id,
  customerName: customer.name,
  assignedRepId: customer.assignedRepId ?? draft.repId,
  paymentTermId: customer.paymentTermId,
  shipToIndex: 0,
  terms: undefined,
  signature: undefined,
  confirmation: undefined,
});

const blankDraft = (
  {id, repId, now}: DraftOrigin,
  type: OrderType,
): Omit<Order, 'customerId' | 'shipToIndex'> => ({
  id,
  type,
  status: 'draft',
  source: 'rep',
  repId,
  poNumber: '',
  notes: '',
  lines: [],
  ...totalsOf([]),
  createdAt: now,
  updatedAt: now,
});

export const newDraft = (
  origin: DraftOrigin,
  type: OrderType,
  customer: Customer,
): Order => forCustomer(blankDraft(origin, type), customer);

/** A new draft with another order's customer, details and rows, and none of its history. */
export const copyAsDraft = (origin: DraftOrigin, source: Order): Order => ({
  ...blankDraft(origin, source.type),
  customerId: source.customerId,
  customerName: source.customerName,
  assignedRepId: source.assignedRepId,
  shipToIndex: source.shipToIndex,
  shipDate: source.shipDate,
  cancelDate: source.cancelDate,
  paymentTermId: source.paymentTermId,
  poNumber: source.poNumber,
  notes: source.notes,
  lines: source.lines,
  ...totalsOf(source.lines),
});

export const orderFromQuote = (origin: DraftOrigin, quote: Order): Order => ({
  ...copyAsDraft(origin, quote),
  type: 'order',
  sourceQuoteId: quote.id,
});

const quantityOn = (
  draft: Pick<UnpricedDraft, 'lines'>,
  productId: string,
): number => draft.lines.find(row => row.productId === productId)?.qty ?? 0;

/** In today's cases, as the editor shows it. */
export const quantityInCases = (
  draft: UnpricedDraft | undefined,
  {id, casePack}: Product,
): number => (draft ? roundUpToCase(quantityOn(draft, id), casePack) : 0);

export const withoutRow = (
  draft: UnpricedDraft,
  productId: string,
): UnpricedDraft => ({
  ...draft,
  lines: draft.lines.filter(row => row.productId !== productId),
});

/** Puts a removed row back where it was, unless its product has been added again. */
export function withRowRestored(
  draft: UnpricedDraft,
  row: WantedRow,
  place: number,
): UnpricedDraft {
  const {lines} = draft;
  return quantityOn(draft, row.productId)
    ? draft
    : {...draft, lines: [...lines.slice(0, place), row, ...lines.slice(place)]};
}

/** A product has one row on an order; a quantity of 0 removes it. */
export function withQuantity(
  draft: UnpricedDraft,
  {id: productId, sku, name}: Product,
  qty: number,
): UnpricedDraft {
  if (qty <= 0) {
    return withoutRow(draft, productId);
  }
  // The SKU and name keep the row readable if its product is ever deleted.
  const lines = quantityOn(draft, productId)
    ? draft.lines.map(row =>
        row.productId === productId ? {...row, qty} : row,
      )
    : [...draft.lines, {productId, qty, sku, name}];
  return {...draft, lines};
}

/** Raises each product's row, or gives it one. */
export function withAllAdded(
  draft: UnpricedDraft,
  additions: readonly {product: Product; qty: number}[],
): UnpricedDraft {
  const lines = [...draft.lines];
  const places = new Map(lines.map((row, place) => [row.productId, place]));
  for (const {product, qty} of additions) {
    const {id: productId, sku, name} = product;
    const place = places.get(productId) ?? lines.length;
    const row = lines[place] ?? {productId, qty: 0, sku, name};
    lines[place] = {...row, qty: row.qty + qty};
    places.set(productId, place);
  }
  return {...draft, lines};
}

export const withUnitsAdded = (
  draft: UnpricedDraft,
  product: Product,
  units: number,
): UnpricedDraft =>
  withQuantity(draft, product, quantityInCases(draft, product) + units);

export const withRowNote = (
  draft: UnpricedDraft,
  productId: string,
  note: string,
): UnpricedDraft => ({
  ...draft,
  lines: draft.lines.map(row =>
    row.productId === productId
      ? {...row, note: note.trim() || undefined}
      : row,
  ),
});

export const saleOf = (draft: UnpricedDraft, today: string): Sale => ({
  customerId: draft.customerId,
  day: pricingDay(draft, today),
});

const isSameDeal = (
  a: readonly OrderLine[],
  b: readonly OrderLine[],
): boolean =>
  a.length === b.length &&
  a.every(
    (row, index) =>
      row.productId === b[index]?.productId &&
      row.qty === b[index].qty &&
      (row.note ?? '') === (b[index].note ?? '') &&
      row.lineTotal === b[index].lineTotal,
  );

/**
 * A draft, after an optional change, at today's prices for its present
 * customer. A signature holds only for the rows that the buyer signed for.
 */
export function reprice(
  prices: PriceList,
  today: string,
  saved: Order,
  changed: UnpricedDraft = saved,
): Order {
  const priced = priceRows(prices, changed.lines, saleOf(changed, today));
  // A new signature is for the rows as they were shown, which is at today's prices.
  const isStillSigned =
    changed.signature &&
    (changed.signature !== saved.signature ||
      isSameDeal(saved.lines, priced.lines));
  return {
    ...changed,
    ...priced,
    signature: isStillSigned ? changed.signature : undefined,
  };
}

/** A priced draft as it goes to the server. */
export const asSubmitted = (
  draft: Order,
  sources: CopySources,
  today: string,
): Order => ({
  ...withFreshCopies(draft, sources),
  status: 'pendingSync',
  orderDate: pricingDay(draft, today),
  returnReason: undefined,
});

/** Whether two submissions of one order ask for the same thing. */
export const isSameSubmission = (a: Order, b: Order): boolean =>
  a.type === b.type &&
  a.customerId === b.customerId &&
  a.shipToIndex === b.shipToIndex &&
  a.shipDate === b.shipDate &&
  a.cancelDate === b.cancelDate &&
  a.poNumber === b.poNumber &&
  a.notes === b.notes &&
  isSameDeal(a.lines, b.lines);

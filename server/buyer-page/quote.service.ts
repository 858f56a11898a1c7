import {LIMITS} from '../../models/limits';
import type {Order} from '../../models/order';
import type {BuyerReceipt, BuyerRequest, Share} from '../../models/share';
import {groupBy} from '../../rules/collections';
import {newDraft} from '../../rules/drafts';
import {withFreshCopies} from '../../rules/order-copy';
import {isOnSale, type PriceList} from '../../rules/price-list';
import {type PricedRows, priceRows} from '../../rules/pricing';
import {loadPriceList} from '../records/price-list';
import {readOne} from '../records/read-one';
import type {RecordReader} from '../records/record-store';
import {nextOrderNumber} from '../records/serials';
import {type Workspace, writeRecords} from '../records/workspace';
import {conflict, invalid} from '../refusal';
import type {Services} from '../services';
import {
  openLink,
  readShared,
  type Shared,
  sharedProductIds,
} from '../shares/links';

// Counted for each link, so that buyers behind one show's Wi-Fi do not hold each other up.
const REQUESTS = {most: 60, minutes: 15};

/** The receipt of the quote that this request already made, if it did. */
async function earlierReceipt(
  reader: RecordReader,
  share: Share,
  request: BuyerRequest,
): Promise<BuyerReceipt | undefined> {
  const order = await readOne(reader, 'orders', request.id);
  if (order && (order.shareId !== share.id || !order.number)) {
    throw conflict('idTaken', 'Send this request with a new id.');
  }
  return order?.number ? {number: order.number, total: order.total} : undefined;
}

function priceRequest(
  shared: Shared,
  prices: PriceList,
  {lines}: BuyerRequest,
): PricedRows {
  const offered = new Set(sharedProductIds(shared));
  const rows = [...groupBy(lines, line => line.productId)].map(
    ([productId, repeats]) => {
      const product = offered.has(productId) && prices.products.get(productId);
      // A product outside the link is not named, or told from one that does not exist.
      if (!product || !isOnSale(product, prices.lines)) {
        const name = product ? product.name : 'A product in this request';
        throw conflict('productUnavailable', `${name} is not available.`);
      }
      return {productId, qty: repeats.reduce((sum, {qty}) => sum + qty, 0)};
    },
  );
  const sale = {customerId: shared.customer.id, day: shared.today};
  const priced = priceRows(prices, rows, sale);
  if (priced.lines.some(line => line.qty > LIMITS.quantity)) {
    throw invalid(`A quantity is at most ${LIMITS.quantity}.`);
  }
  return priced;
}

async function writeQuote(
  workspace: Workspace,
  shared: Shared,
  request: BuyerRequest,
): Promise<BuyerReceipt> {
  const {share, customer, rep, today} = shared;
  const {now} = workspace;
  const prices = await loadPriceList(
    workspace,
    request.lines.map(line => line.productId),
  );
  const priced = priceRequest(shared, prices, request);
  const number = await nextOrderNumber(workspace, 'quote');
  const quote: Order = {
    ...newDraft({id: request.id, repId: rep.id, now}, 'quote', customer),
    ...priced,
    number,
    status: 'submitted',
    source: 'buyerCatalog',
    shareId: share.id,
    orderDate: today,
    notes: request.notes ?? '',
  };
  const paymentTerm = await workspace.get('paymentTerms', quote.paymentTermId);
  await workspace.put(
    'orders',
    withFreshCopies(quote, {prices, customer, paymentTerm, repName: rep.name}),
  );
  await workspace.put('shares', {...share, answeredAt: now});
  return {number, total: quote.total};
}

/** Makes a buyer's request a numbered quote for their rep, once. Minimums do not block it. */
export async function submitRequest(
  services: Services,
  token: string,
  request: BuyerRequest,
): Promise<BuyerReceipt> {
  // A stranger, a repeat and a flood are all answered without holding up the writers.
  const {shareId, receipt} = await services.records.read(async snapshot => {
    const {share} = await openLink(snapshot, token, services.clock());
    return {
      shareId: share.id,
      receipt: await earlierReceipt(snapshot, share, request),
    };
  });
  if (receipt) {
    return receipt;
  }
  await services.throttle.spend({key: `buyer/${shareId}`, ...REQUESTS});

  return writeRecords(services, async workspace => {
    const {transaction, at} = workspace;
    const link = await openLink(transaction, token, at);
    return (
      (await earlierReceipt(transaction, link.share, request)) ??
      writeQuote(workspace, await readShared(transaction, link, at), request)
    );
  });
}

import {v4 as uuid} from 'uuid';
import type {Dashboard} from '../../models/dashboard';
import {byEntity} from '../../models/entities';
import type {Order} from '../../models/order';
import type {Delta} from '../../models/sync';
import {type Role, userSchema} from '../../models/user';
import {withQuantity} from '../../rules/drafts';
import {figuresReceived} from '../../src/features/dashboard/dashboard.slice';
import {editDraft, startDraft} from '../../src/features/orders/orders.thunks';
import {accountName, signedIn} from '../../src/features/session/session.slice';
import {StoredBook} from '../../src/sync/book/stored-book';
import {openStore} from '../../store';
import {MemoryDevice} from '../stand-ins/memory-device';
import * as build from './builders';

const repId = uuid();
const line = build.aLine({minOrderAmount: '200.00'});
const terms = build.aPaymentTerm();

export const teapot = build.aProduct(line, {
  imageUrls: [`/media/${uuid()}`],
  videoUrl: `/media/${uuid()}`,
});
export const customer = build.aCustomer({
  assignedRepId: repId,
  paymentTermId: terms.id,
  lat: 30.27,
  lng: -97.74,
});
export const catalog = build.aCatalog({
  pages: [
    {
      imageUrl: `/media/${uuid()}`,
      hotspots: [{x: 0, y: 0, w: 0.5, h: 0.5, productId: teapot.id}],
    },
  ],
});
export const order: Order = build.anOrder(customer, [[teapot, 50]], {
  status: 'submitted',
  number: '1001',
  orderDate: '2030-01-01',
  customerName: customer.name,
});

const ranking = [{id: customer.id, name: customer.name, amount: order.total}];
const figures: Dashboard = {
  asOf: build.LONG_AGO,
  firstMonth: '2030-01',
  total: order.total,
  previousTotal: '0.00',
  orderCount: 1,
  customerCount: 1,
  topLines: ranking,
  topItems: ranking,
  byCustomer: ranking,
  trend: [{month: '2030-01', amount: order.total}],
};

export const offlineDevice = (): MemoryDevice =>
  new MemoryDevice(() => Promise.reject(new TypeError('No network')));

/** Signed in, and out of reach of its server before it had synced. */
export async function signedInDevice(role: Role): Promise<MemoryDevice> {
  const device = offlineDevice();
  const user = userSchema.parse({
    id: repId,
    updatedAt: build.LONG_AGO,
    name: 'Riley Rep',
    email: 'riley@example.com',
    role,
  });
  const session = {serverUrl: 'https://linefolio.test', user};
  const {store, close} = await openStore(device);
  device.secrets.set(accountName(session), 'token');
  store.dispatch(signedIn(session));
  await close();
  return device;
}

/** As at a show: no network, a book with one of everything, and a draft in the outbox. */
export async function stockedDevice(
  role: Role,
): Promise<{device: MemoryDevice; draftId: string}> {
  const device = await signedInDevice(role);
  const empty = await openStore(device);
  const changes = {
    ...byEntity(() => []),
    users: [empty.store.getState().session.user],
    company: [build.aCompany()],
    paymentTerms: [terms],
    productLines: [line],
    products: [teapot],
    priceTiers: [build.aTier(teapot, 12, '9.00')],
    promotions: [build.aPromotion([teapot], '10')],
    customers: [customer],
    contacts: [build.aContact(customer, {email: 'pat@example.com'})],
    catalogs: [catalog],
    orders: [order],
  } as Delta['changes'];
  await empty.close();
  const book = new StoredBook(device.openStorage(empty.account), uuid());
  await book.add({changes, removed: byEntity(() => [])});
  await book.setMark({cursor: '', epoch: '', role});

  const {store, close} = await openStore(device);
  const periods = {month: figures, quarter: figures, year: figures};
  store.dispatch(figuresReceived({asOf: figures.asOf, version: '1', periods}));
  const draftId = await store.dispatch(startDraft('order', customer));
  await store.dispatch(editDraft(draftId, it => withQuantity(it, teapot, 11)));
  await close();
  return {device, draftId};
}

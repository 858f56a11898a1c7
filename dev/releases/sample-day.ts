import {randomUUID} from 'node:crypto';
import {signDraft, submitDraft} from '../../src/features/orders/orders.thunks';
import {saveRecord} from '../../src/features/records/records.thunks';
import {injectedFetch} from '../stand-ins/injected-fetch';
import type {MemoryDevice} from '../stand-ins/memory-device';
import {ApiClient} from '../testing/api-client';
import {
  aCompany,
  aCustomer,
  anOrder,
  aPromotion,
  aTier,
  put,
} from '../testing/builders';
import type {TestServer} from '../testing/core-server';
import {addPicture, plainImage} from '../testing/media';
import {aCatalogOf, addLink} from '../testing/shared-links';
import {addSmallCompany, type SmallCompany} from '../testing/small-company';
import {Tablet} from '../testing/tablet';

/** A device's storage is named for its server, so that address may not change with the port. */
export const atFixedAddress = (
  {http}: TestServer,
  {token, user}: ApiClient,
): ApiClient =>
  new ApiClient(
    {url: 'https://linefolio.test', fetch: injectedFetch(http)},
    token,
    user,
  );

/** What a manager is told, and has to be told again by every later release. */
export async function askEverything(manager: ApiClient): Promise<object> {
  const ask = async (path: string): Promise<Record<string, unknown>> =>
    (await manager.call<Record<string, unknown>>('GET', path)).body;
  const {total, topItems, byCustomer} = await ask('/dashboard?period=year');
  return {
    records: (await manager.pull()).changes,
    sales: {total, topItems, byCustomer},
    exported: await ask('/export-batches'),
  };
}

async function addOneOfEverything(manager: ApiClient): Promise<SmallCompany> {
  const company = await addSmallCompany(manager);
  const {rep, customer, contact, teapot, mug} = company;
  const picture = await addPicture(manager, plainImage('teal', 8, 8));
  const catalog = aCatalogOf([teapot, mug], picture);
  const order = anOrder(customer, [[teapot, 2]]);
  await manager.store([
    put('company', aCompany({logoUrl: picture})),
    put('priceTiers', aTier(teapot, 12, '9.00')),
    put('promotions', aPromotion([mug], '25', {customerIds: [customer.id]})),
    put('catalogs', catalog),
    put('orders', order),
    put('orders', {...order, status: 'accepted'}),
  ]);
  await manager.call('POST', '/export-batches', {});
  const {token} = await addLink(rep, contact, {catalogId: catalog.id});
  await rep.call('POST', `/b/${token}/submit`, {
    id: randomUUID(),
    lines: [{productId: mug.id, qty: 6}],
  });
  return company;
}

/** Fills a server, and resolves to a rep's device with work that it has yet to hand in. */
export async function playSampleDay(manager: ApiClient): Promise<MemoryDevice> {
  const {rep, customer, contact, teapot, mug} =
    await addOneOfEverything(manager);
  const tablet = await Tablet.of(rep);
  await tablet.sync();

  // The server takes this one, and its reply is lost.
  const unanswered = await tablet.writeDraft(customer, [[teapot, 12]]);
  await tablet.dispatch(submitDraft(unanswered));
  tablet.device.intercept = send => send().then(() => Response.error());
  await tablet.sync();

  const walkUp = aCustomer({name: 'Café Zoë', accountNo: ''});
  await tablet.dispatch(saveRecord('customers', walkUp));
  await tablet.dispatch(
    saveRecord('contacts', {...contact, phone: '555-0199'}),
  );
  const signed = await tablet.writeDraft(walkUp, [[mug, 12]]);
  await tablet.dispatch(signDraft(signed, 'Zoë', 'M10 20L30 40'));
  await tablet.dispatch(submitDraft(signed));
  await tablet.writeDraft(customer, [[teapot, 3]]);
  await tablet.restart();
  return tablet.device;
}

import {setTimeout as pause} from 'node:timers/promises';
import {v4 as uuid} from 'uuid';
import {MailCatcher, smtpRefusal} from '../../../dev/stand-ins/mail-catcher';
import {call} from '../../../dev/testing/api-client';
import {aContact, aCustomer, put} from '../../../dev/testing/builders';
import {startPostgresServer} from '../../../dev/testing/postgres-server';
import {aCatalogOf, addLink, aShare} from '../../../dev/testing/shared-links';
import {addSmallCompany} from '../../../dev/testing/small-company';
import {Tablet} from '../../../dev/testing/tablet';
import {shareStageOf} from '../../../rules/shares';
import {selectAll} from '../records/records.selectors';
import {saveRecord} from '../records/records.thunks';
import {
  selectCanEmail,
  selectFailedMail,
  selectNewBuyerQuotes,
} from './sharing.selectors';
import {newsSeen} from './sharing.slice';
import {emailAgain, emailLinks, fetchLink, revokeLink} from './sharing.thunks';

let smtp, server, company, tablet, offering;

beforeEach(async () => {
  smtp = await MailCatcher.start();
  server = await startPostgresServer({SMTP_URL: smtp.url});
  company = await addSmallCompany(server.manager);
  const catalog = aCatalogOf([company.teapot]);
  await server.manager.store([put('catalogs', catalog)]);
  offering = {catalogId: catalog.id, message: ''};
  tablet = await Tablet.of(company.rep);
  await tablet.sync();
});
afterEach(async () => {
  await server.close();
  await smtp.stop();
});

const onlyShare = () => selectAll.shares(tablet.state)[0];
const stage = () => shareStageOf(onlyShare(), server.clock.now().toISOString());

async function syncUntil(wanted) {
  do {
    await Promise.all([tablet.sync(), pause(50)]);
  } while (stage() !== wanted);
}

async function addWalkIn() {
  const customer = aCustomer();
  const contact = aContact(customer, {email: 'new@example.com'});
  await tablet.dispatch(saveRecord('customers', customer));
  await tablet.dispatch(saveRecord('contacts', contact));
  return contact;
}

test('an email written offline to a new customer goes once, through a restart and a lost reply', async () => {
  tablet.device.setNetwork({isConnected: false});
  await tablet.dispatch(emailLinks(offering, [await addWalkIn()]));
  await tablet.restart();
  expect(selectCanEmail(tablet.state)).toBe(true);
  expect(stage()).toBe('waiting');

  tablet.device.setNetwork({isConnected: true});
  tablet.device.intercept = send =>
    send().then(() => Promise.reject(new Error('Lost')));
  expect(await tablet.sync()).toBe(false);
  tablet.device.intercept = send => send();
  await syncUntil('emailed');
  expect(smtp.mails).toMatchObject([
    {
      from: {value: [{address: company.rep.user.email}]},
      text: expect.stringContaining(`${server.url}/b/${onlyShare().token}`),
    },
  ]);
});

test('a link for the share sheet waits for a customer who was only just added', async () => {
  const share = aShare(await addWalkIn(), offering);
  const url = await tablet.dispatch(fetchLink(share));
  expect((await fetch(url)).status).toBe(200);
});

test('an email revoked before it left the device is never queued', async () => {
  await tablet.dispatch(emailLinks(offering, [company.contact]));
  await tablet.dispatch(revokeLink(onlyShare()));
  await tablet.sync();
  expect(onlyShare().token).toBeDefined();
  expect(onlyShare().mailStatus).toBeUndefined();
  expect(stage()).toBe('revoked');
});

test('a refused mail is news until it is seen, and can be sent again', async () => {
  smtp.beforeTaking = jest
    .fn()
    .mockRejectedValueOnce(smtpRefusal(550, 'No such mailbox'));
  await tablet.dispatch(emailLinks(offering, [company.contact]));
  await syncUntil('failed');
  const failed = selectFailedMail(tablet.state);
  expect(failed).toMatchObject([
    {to: 'pat@example.com', reason: expect.stringContaining('No such mailbox')},
  ]);
  tablet.dispatch(newsSeen(failed[0].id));
  expect(selectFailedMail(tablet.state)).toEqual([]);

  await tablet.dispatch(emailAgain(onlyShare(), 'right@example.com'));
  await syncUntil('emailed');
  expect(smtp.mails).toMatchObject([
    {to: {value: [{address: 'right@example.com'}]}},
  ]);
});

test('a buyer’s quote is new to their rep alone, until it is opened', async () => {
  const {token} = await addLink(company.rep, company.contact, offering);
  const body = {id: uuid(), lines: [{productId: company.teapot.id, qty: 1}]};
  await call(server, 'POST', `/b/${token}/submit`, {body});
  const laptop = await Tablet.of(server.manager);
  await Promise.all([tablet.sync(), laptop.sync()]);
  expect(stage()).toBe('answered');
  expect(selectNewBuyerQuotes(tablet.state)).toMatchObject([{id: body.id}]);
  expect(selectNewBuyerQuotes(laptop.state)).toEqual([]);
  tablet.dispatch(newsSeen(body.id));
  await tablet.restart();
  expect(selectNewBuyerQuotes(tablet.state)).toEqual([]);
});

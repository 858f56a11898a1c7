import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import {MailCatcher, smtpRefusal} from '../../dev/stand-ins/mail-catcher';
import {
  aCompany,
  aContact,
  aCustomer,
  anOrder,
  aPromotion,
  put,
} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {aCatalogOf, addLink, aShare} from '../../dev/testing/shared-links';
import {addSmallCompany} from '../../dev/testing/small-company';
import {buildServer} from '../app';
import {writeRecords} from '../records/workspace';
import {openServices} from '../services';
import {deliverDueMail} from './deliver-mail';
import {claimMail} from './mail-queue';

const LATER = '2999-01-01T00:00:00Z';

let smtp, server, company, rep, contact, catalog;

beforeEach(async () => {
  smtp = await MailCatcher.start();
  server = await startPostgresServer({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Orders <orders@example.com>',
    PUBLIC_URL: 'https://orders.example.com',
  });
  company = await addSmallCompany(server.manager);
  ({rep, contact} = company);
  catalog = aCatalogOf([company.teapot]);
  await server.manager.store([
    put('company', aCompany()),
    put('catalogs', catalog),
  ]);
});
afterEach(async () => {
  await server.close();
  await smtp.stop();
});

const anEmail = fields =>
  aShare(contact, {catalogId: catalog.id, emailTo: contact.email, ...fields});
const shares = async () => (await rep.pull()).changes.shares;
const queue = async () =>
  (await sql`select * from mail_queue`.execute(server.services.database)).rows;
const deliver = (services = server.services) =>
  deliverDueMail(services, server.http.log);

async function until(isDone) {
  while (!isDone(await queue())) {
    await Promise.all([deliver(), pause(20)]);
  }
}
const untilQueueIsEmpty = () => until(rows => rows.length === 0);

test('a link goes once, in text and HTML, with replies to the rep', async () => {
  const link = await addLink(rep, contact, {
    catalogId: catalog.id,
    message: 'Have a look',
  });
  const email = () => rep.call('POST', `/shares/${link.id}/email`, {});
  expect(await Promise.all([email(), email()])).toMatchObject([
    {status: 202},
    {status: 202},
  ]);
  await untilQueueIsEmpty();
  await email();
  await untilQueueIsEmpty();

  expect(link.url).toBe(`https://orders.example.com/b/${link.token}`);
  expect(smtp.mails).toMatchObject([
    {
      subject: 'Spring from Test Wholesale',
      from: {value: [{address: 'orders@example.com'}]},
      to: {value: [{name: 'Pat Buyer', address: 'pat@example.com'}]},
      replyTo: {value: [{name: 'Riley Rep', address: rep.user.email}]},
      text: expect.stringContaining(`\n${link.url}\n`),
      html: expect.stringContaining(`href="${link.url}"`),
    },
  ]);
  expect(await shares()).toMatchObject([{mailStatus: 'sent'}]);
});

test('markup, quotes, accents and line breaks stay text, in the headers too', async () => {
  const odd = 'Zoë "Z" <b>O’Neil</b>, x@example.org\r\nBcc: spy@example.org';
  await server.manager.store([
    put('contacts', {...contact, name: odd, updatedAt: LATER}),
    put('users', {...rep.user, name: odd, updatedAt: LATER}),
    put('catalogs', {...catalog, title: odd, updatedAt: LATER}),
  ]);
  await rep.store([put('shares', anEmail({message: '<i>Café</i> & co\nTwo'}))]);
  await untilQueueIsEmpty();
  const [mail] = smtp.mails;
  const name = odd.replace('\r\n', ' ');
  expect(mail.to.value).toEqual([{name, address: 'pat@example.com'}]);
  expect(mail.replyTo.value).toEqual([{name, address: rep.user.email}]);
  expect(mail.subject).toBe(`${name} from Test Wholesale`);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.text).toContain('<i>Café</i> & co\nTwo');
  expect(mail.html).toContain('&lt;i&gt;Café&lt;/i&gt; &amp; co<br />Two');
  expect(mail.html).not.toContain('<b>');
});

test('mail waits for a mail server that is down, then busy, then back', async () => {
  await smtp.stop();
  await rep.store([put('shares', anEmail())]);
  await until(([mail]) => mail.attempts >= 2);
  expect(await shares()).toMatchObject([{mailStatus: 'queued'}]);
  const messageIds = [];
  smtp.beforeTaking = ({messageId}) => {
    if (messageIds.push(messageId) === 1) {
      throw smtpRefusal(451, 'Try later');
    }
  };
  await smtp.resume();
  await untilQueueIsEmpty();
  expect(smtp.mails).toHaveLength(1);
  expect(messageIds).toEqual([messageIds[0], messageIds[0]]);
  expect(await shares()).toMatchObject([{mailStatus: 'sent'}]);
});

test('after three days of trying, the rep sees that it failed', async () => {
  await smtp.stop();
  await rep.store([put('shares', anEmail())]);
  await deliver();
  while ((await queue()).length > 0) {
    server.clock.advanceDays(1);
    await Promise.all([deliver(), pause(20)]);
  }
  expect(await shares()).toMatchObject([
    {mailStatus: 'failed', mailFailure: expect.stringContaining('3 days')},
  ]);
});

test('a link that was revoked, or whose promotion ended, is not mailed', async () => {
  const ended = aPromotion([company.mug], '5', {endsAt: '2001-01-01'});
  await server.manager.store([put('promotions', ended)]);
  const regretted = anEmail();
  await rep.store([
    put('shares', anEmail({catalogId: undefined, promotionId: ended.id})),
    put('shares', regretted),
    put('shares', {...regretted, revokedAt: LATER}),
  ]);
  await untilQueueIsEmpty();
  expect(smtp.mails).toEqual([]);
  expect(await shares()).toMatchObject([
    {mailStatus: 'failed'},
    {mailStatus: 'failed'},
  ]);
});

test('two servers send each of many mails once, each with its own link', async () => {
  const second = await openServices(server.services.settings, server.clock.now);
  const changes = Array.from({length: 30}, (_, at) =>
    put('shares', anEmail({emailTo: `buyer${at}@example.com`})),
  );
  await rep.store(changes);
  await Promise.all([deliver(), deliver(second), rep.store(changes)]);
  await untilQueueIsEmpty();
  await second.close();
  const sent = smtp.mails.map(
    ({to, text}) => to.value[0].address + /\/b\/(\S+)/.exec(text)[1],
  );
  const wanted = (await shares()).map(({emailTo, token}) => emailTo + token);
  expect(sent).toHaveLength(30);
  expect(sent.sort()).toEqual(wanted.sort());
});

test('a server that is stopping finishes the mail in flight', async () => {
  const closed = new Promise(resolve => {
    smtp.beforeTaking = () => {
      resolve(server.http.close());
      return pause(200);
    };
  });
  await rep.store([put('shares', anEmail())]);
  await closed;
  expect(smtp.mails).toHaveLength(1);
  expect(await queue()).toEqual([]);
});

test('a mail that a dead server had taken up is sent after a restart', async () => {
  await smtp.stop();
  await rep.store([put('shares', anEmail())]);
  await server.http.close();
  await smtp.resume();
  server.clock.advanceDays(0.1);
  const now = server.clock.now();
  const claim = {now, until: new Date(+now + 3_600_000), limit: 1};
  await claimMail(server.services.database, claim);
  await deliver();
  expect(smtp.mails).toEqual([]);

  server.clock.advanceDays(0.1);
  const restarted = await buildServer(server.services);
  await restarted.ready();
  await smtp.received(1);
  await restarted.close();
  expect(await queue()).toEqual([]);
});

describe('an order’s confirmation', () => {
  const confirmed = (contacts, fields) =>
    anOrder(company.customer, [[company.teapot, 3]], {
      confirmation: {contactIds: contacts.map(({id}) => id), perLine: false},
      ...fields,
    });

  test('goes once, with the PDF, when the order gets its number', async () => {
    const order = confirmed([contact, contact]);
    await rep.store([put('orders', {...order, status: 'draft'})]);
    expect(await queue()).toEqual([]);
    await rep.store([put('orders', order)]);
    await rep.store([put('orders', order)]);
    await server.manager.store([put('orders', {...order, status: 'accepted'})]);
    await untilQueueIsEmpty();
    expect(smtp.mails).toMatchObject([
      {
        subject: 'Order SO-00001 from Test Wholesale',
        replyTo: {value: [{address: rep.user.email}]},
        text: expect.stringMatching(/Total: .*30[.,]00/),
        attachments: [
          {
            contentType: 'application/pdf',
            filename: expect.stringContaining('SO-00001'),
          },
        ],
      },
    ]);
    expect(String(smtp.mails[0].attachments[0].content)).toMatch(/^%PDF-/);
  });

  test('never goes to another customer’s contact, and the order says what failed', async () => {
    const rival = aCustomer();
    const stranger = aContact(rival, {email: 'rival@example.com'});
    await server.manager.store([
      put('customers', rival),
      put('contacts', stranger),
    ]);
    const offered = [];
    smtp.beforeTaking = ({to}) => {
      offered.push(to.value[0].address);
      throw smtpRefusal(550, 'No such mailbox');
    };
    await rep.store([put('orders', confirmed([contact, stranger]))]);
    await untilQueueIsEmpty();
    const [{confirmation}] = (await rep.pull()).changes.orders;
    expect(offered).toEqual(['pat@example.com']);
    expect(
      confirmation.undelivered.map(it => [it.to, it.reason]).sort(),
    ).toEqual([
      ['', 'The contact is no longer one of this customer’s.'],
      ['pat@example.com', 'The mail server refused it: 550 No such mailbox'],
    ]);
  });

  test('is not sent for an imported or a recovered order', async () => {
    await writeRecords(server.services, async workspace => {
      for (const mark of ['imported', 'recovered']) {
        const fields = {
          status: 'submitted',
          number: mark,
          orderDate: '2020-01-01',
          [mark]: true,
        };
        await workspace.put('orders', confirmed([contact], fields));
      }
    });
    await untilQueueIsEmpty();
    expect(smtp.mails).toEqual([]);
  });
});

import type {Promotion} from '../../models/promotion';
import {formatDay, formatNumber} from '../../rules/format';
import {readOne} from '../records/read-one';
import type {Services} from '../services';
import {checkOpen, linkOf, readShared, type Shared} from '../shares/links';
import {fromLetter, type Letter} from './letter';
import type {QueuedMail} from './mail-queue';
import {type Mail, Undeliverable} from './mailer';

function describePromotion(promotion: Promotion, today: string): string {
  const {name, percentOff, startsAt, endsAt} = promotion;
  const from = today < startsAt ? ` from ${formatDay(startsAt)}` : '';
  return `${name}, ${formatNumber(percentOff)}% off${from} until ${formatDay(endsAt)}`;
}

function letterFor(shared: Shared, url: string): Letter {
  const {share, customer, company, catalog, promotion, today} = shared;
  const title = catalog?.title ?? promotion?.name;
  // A mail written offline can be days old by now.
  if (!title) {
    throw new Undeliverable('What it offers has ended or was withdrawn.');
  }
  return {
    companyName: company.name,
    author: shared.sender,
    title,
    paragraphs: [
      share.message ||
        `Have a look at your own prices for ${customer.name}, pick what you like, and send me your request.`,
    ],
    facts: [
      catalog && {label: 'Catalog', value: catalog.title},
      promotion && {
        label: 'Promotion',
        value: describePromotion(promotion, today),
      },
    ].filter(fact => fact !== undefined),
    link: {label: catalog ? 'Open the catalog' : 'See the promotion', url},
    footnote: `This link shows the prices of ${customer.name}, and expires on ${formatDay(shared.expiresOn)}. Reply to this email to reach ${shared.sender.name}.`,
  };
}

export const linkMail = (
  {records, clock, settings}: Services,
  {recordId, contactId}: QueuedMail,
): Promise<Mail> =>
  records.read(async snapshot => {
    const stored = await readOne(snapshot, 'shares', recordId);
    const link = await checkOpen(snapshot, stored, clock());
    const shared = await readShared(snapshot, link, clock());
    const contact = await readOne(snapshot, 'contacts', contactId);
    return {
      to: {name: contact?.name ?? '', address: link.share.emailTo ?? ''},
      ...fromLetter(letterFor(shared, linkOf(settings, link.share))),
    };
  });

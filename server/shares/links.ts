import type {Catalog} from '../../models/catalog';
import type {Company} from '../../models/company';
import type {Customer} from '../../models/customer';
import type {Promotion} from '../../models/promotion';
import type {Share} from '../../models/share';
import type {User} from '../../models/user';
import {dayIn} from '../../rules/calendar';
import {distinct} from '../../rules/collections';
import {isOpenTo} from '../../rules/promotions';
import {isLinkOpen, isWorthSending} from '../../rules/shares';
import {readCompany, readOne} from '../records/read-one';
import type {RecordReader} from '../records/record-store';
import {notFound, Refusal} from '../refusal';
import type {Settings} from '../settings';

type Reader = Pick<RecordReader, 'get' | 'find'>;

const TOKEN = /^[\w-]{1,100}$/;

export const linkOf = (settings: Settings, share: Share): string =>
  `${settings.PUBLIC_URL ?? share.origin}/b/${share.token}`;

export interface OpenLink {
  share: Share;
  customer: Customer;
}

/** An inactive customer takes no new orders, so their links close too. */
export async function checkOpen(
  reader: Reader,
  share: Share | undefined,
  at: Date,
): Promise<OpenLink> {
  if (!share) {
    throw notFound('This catalog link does not exist');
  }
  const customer = await readOne(reader, 'customers', share.customerId);
  if (!customer?.active || !isLinkOpen(share, at.toISOString())) {
    throw new Refusal(410, 'linkExpired', 'This catalog link has expired');
  }
  return {share, customer};
}

/** The gate of every route that a buyer can call. */
export async function openLink(
  reader: Reader,
  token: string,
  at: Date,
): Promise<OpenLink> {
  const tokens = TOKEN.test(token) ? [token] : [];
  const [share] = await reader.find('shares', 'token', tokens);
  return checkOpen(reader, share, at);
}

/** What stands behind an open link today. */
export interface Shared extends OpenLink {
  company: Company;
  today: string;
  expiresOn: string;
  /** Whose message it is. */
  sender: User;
  /** Who gets the buyer's requests. */
  rep: User;
  /** Left out once it is made inactive. */
  catalog?: Catalog;
  /** Left out once it has ended, or was taken from this customer. */
  promotion?: Promotion;
  /** These stay in the link when their promotion ends, at their usual prices. */
  promotedIds: string[];
}

/** The customer's rep; for a customer with none, the sender; failing both, a manager. */
async function repOf(
  reader: Reader,
  {assignedRepId}: Customer,
  sender: User | undefined,
): Promise<User> {
  const rep =
    (await readOne(reader, 'users', assignedRepId)) ??
    sender ??
    (await reader.find('users', 'role', ['manager'])).find(it => it.active);
  if (!rep) {
    throw new Error('The company has no manager');
  }
  return rep;
}

export async function readShared(
  reader: Reader,
  {share, customer}: OpenLink,
  at: Date,
): Promise<Shared> {
  const company = await readCompany(reader);
  const sender = await readOne(reader, 'users', share.sentById);
  const rep = await repOf(reader, customer, sender);
  const catalog = await readOne(reader, 'catalogs', share.catalogId);
  const promotion = await readOne(reader, 'promotions', share.promotionId);
  const today = dayIn(company.timeZone, at);
  const isOn =
    promotion &&
    isWorthSending(promotion, today) &&
    isOpenTo(promotion, customer.id);
  return {
    share,
    customer,
    company,
    today,
    expiresOn: dayIn(company.timeZone, new Date(share.expiresAt ?? at)),
    sender: sender ?? rep,
    rep,
    catalog: catalog?.active ? catalog : undefined,
    promotion: isOn ? promotion : undefined,
    promotedIds: promotion?.productIds ?? [],
  };
}

export const sharedProductIds = ({catalog, promotedIds}: Shared): string[] =>
  distinct([
    ...(catalog?.pages ?? []).flatMap(page =>
      page.hotspots.map(hotspot => hotspot.productId),
    ),
    ...promotedIds,
  ]);

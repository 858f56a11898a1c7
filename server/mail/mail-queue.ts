import {sql} from 'kysely';
import {distinct} from '../../rules/collections';
import {upsertRows, withoutNulls} from '../database/columns';
import type {Database} from '../database/connection';
import type {Batch, Revision} from '../records/record-store';

interface MailCause {
  kind: 'link' | 'confirmation';
  /** A share's id for a link, an order's for a confirmation. */
  recordId: string;
  contactId: string;
}

export interface QueuedMail extends MailCause {
  id: string;
  queuedAt: Date;
  attempts: number;
  /** Why it was given up. */
  failure?: string;
}

const FIELDS = sql`
  id, kind, record_id as "recordId", contact_id as "contactId",
  queued_at as "queuedAt", attempts, failure
`;

const linkMail = ({before, after}: Revision<'shares'>): MailCause[] =>
  after?.mailStatus === 'queued' && before?.mailStatus !== 'queued'
    ? [{kind: 'link', recordId: after.id, contactId: after.contactId}]
    : [];

// Imported history and orders recovered after a restore were confirmed long ago.
const confirmations = ({before, after}: Revision<'orders'>): MailCause[] =>
  after?.number && !before?.number && !after.imported && !after.recovered
    ? distinct(after.confirmation?.contactIds ?? []).map(contactId => ({
        kind: 'confirmation',
        recordId: after.id,
        contactId,
      }))
    : [];

/** Queues the mail that a batch of records causes, in that batch's own transaction. */
export const queueMail = (
  database: Database,
  {at, revisions}: Batch,
): Promise<void> =>
  upsertRows(
    database,
    {
      table: 'mail_queue',
      columns: {
        kind: 'text',
        recordId: 'uuid',
        contactId: 'uuid',
        queuedAt: 'timestamptz',
        dueAt: 'timestamptz',
      },
    },
    [
      ...revisions.shares.flatMap(linkMail),
      ...revisions.orders.flatMap(confirmations),
    ].map(cause => ({...cause, queuedAt: at, dueAt: at})),
  );

/** Takes due mail away from other servers by putting it off until `until`. */
export async function claimMail(
  database: Database,
  {now, until, limit}: {now: Date; until: Date; limit: number},
): Promise<QueuedMail[]> {
  // A confirmation does not wait behind a promotion that goes to thousands.
  const {rows} = await sql<QueuedMail>`
    update mail_queue set due_at = ${until}, attempts = attempts + 1
    where id = any(array(
      select id from mail_queue where not is_settled and due_at <= ${now}
      order by kind = 'link', due_at limit ${limit} for update skip locked
    ))
    returning ${FIELDS}
  `.execute(database);
  return rows.map(withoutNulls);
}

export async function putOffMail(
  database: Database,
  id: string,
  until: Date,
): Promise<void> {
  await sql`
    update mail_queue set due_at = ${until} where id = ${id}
  `.execute(database);
}

/** Marks a mail as sent or, with a failure, as given up. */
export async function settleMail(
  database: Database,
  id: string,
  failure?: string,
): Promise<void> {
  await sql`
    update mail_queue set is_settled = true, failure = ${failure ?? null}
    where id = ${id}
  `.execute(database);
}

/** Gives up on all the mail that is waiting. */
export async function abandonMail(
  database: Database,
  failure: string,
): Promise<void> {
  await sql`
    update mail_queue set is_settled = true, failure = ${failure} where not is_settled
  `.execute(database);
}

export async function settledMail(database: Database): Promise<QueuedMail[]> {
  const {rows} = await sql<QueuedMail>`
    select ${FIELDS} from mail_queue where is_settled
    order by due_at limit 500
  `.execute(database);
  return rows.map(withoutNulls);
}

export async function forgetMail(
  database: Database,
  ids: readonly string[],
): Promise<void> {
  await sql`delete from mail_queue where id = any(${ids})`.execute(database);
}

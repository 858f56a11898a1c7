import {sql} from 'kysely';
import {DAY_MS} from '../../rules/calendar';
import type {Database} from '../database/connection';
import {abandonMail} from '../mail/mail-queue';

/** More numbers than are given between two backups, so that none is given twice. */
const NUMBERS_SKIPPED = 10_000;

/** As long as a tablet can stay away and still be signed in. */
const RECOVERY_DAYS = 90;

// Loading a dump makes the database and its tables anew, and so changes these ids.
const IDENTITY = sql`(
  select oid || '/' || 'sync_state'::regclass::oid from pg_database where datname = current_database()
)`;

const MAIL_IN_DOUBT =
  'The server was restored from a backup, and cannot tell whether it went. Ask before you send it again.';

/**
 * Starts a new epoch if the database was restored since a server last saw it.
 * Nobody has to remember to, so a restore cannot quietly give a number or a mail twice.
 */
export const noticeRestore = (database: Database, now: Date): Promise<void> =>
  database.transaction().execute(async transaction => {
    const {numAffectedRows: wasRestored} = await sql`
      update sync_state set
        identity = ${IDENTITY},
        epoch = gen_random_uuid(),
        restored_at = ${now},
        last_order = last_order + ${NUMBERS_SKIPPED},
        last_quote = last_quote + ${NUMBERS_SKIPPED},
        last_account = last_account + ${NUMBERS_SKIPPED}
      where identity <> ${IDENTITY}
    `.execute(transaction);
    if (wasRestored) {
      await abandonMail(transaction, MAIL_IN_DOUBT);
    }
    await sql`
      update sync_state set identity = ${IDENTITY} where identity is null
    `.execute(transaction);
  });

export async function wasLatelyRestored(
  database: Database,
  now: Date,
): Promise<boolean> {
  const since = new Date(+now - RECOVERY_DAYS * DAY_MS);
  const {rows} =
    await sql`select from sync_state where restored_at > ${since}`.execute(
      database,
    );
  return rows.length > 0;
}

import {createHash} from 'node:crypto';
import {sql} from 'kysely';
import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import {Refusal} from '../refusal';

/** How often something may happen, counted from its first time. */
export interface Allowance {
  key: string;
  most: number;
  minutes: number;
}

/** Counts in PostgreSQL, so that a limit holds across servers. */
export interface Throttle {
  /**
   * Uses one of each allowance, and refuses with 429 at the first that is used
   * up. Put the narrowest first, so that one caller cannot spend a wider one.
   */
  spend(...allowances: Allowance[]): Promise<void>;
  /** Refuses if any is used up, and uses none. */
  check(...allowances: Allowance[]): Promise<void>;
}

const MINUTE_MS = 60_000;

// A key can hold a token, or a password typed into the email field.
const hashed = ({key}: Allowance): string =>
  createHash('sha256').update(key).digest('hex');

export function createThrottle(database: Database, clock: Clock): Throttle {
  function refuseUntil(endsAt: Date): never {
    const minutes = Math.ceil((+endsAt - +clock()) / MINUTE_MS);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    throw new Refusal(
      429,
      'tooManyAttempts',
      `Too many attempts. Try again in ${wait}.`,
    );
  }

  return {
    async spend(...allowances) {
      const now = clock();
      await sql`delete from attempts where ends_at <= ${now}`.execute(database);
      for (const allowance of allowances) {
        const {rows} = await sql<{count: number; endsAt: Date}>`
          insert into attempts (key, count, ends_at)
          values (${hashed(allowance)}, 1, ${new Date(+now + allowance.minutes * MINUTE_MS)})
          on conflict (key) do update set count = attempts.count + 1
          returning count, ends_at as "endsAt"
        `.execute(database);
        rows
          .filter(({count}) => count > allowance.most)
          .forEach(({endsAt}) => refuseUntil(endsAt));
      }
    },

    async check(...allowances) {
      const {rows} = await sql<{endsAt: Date}>`
        select ends_at as "endsAt" from attempts
        join unnest(${allowances.map(hashed)}::text[], ${allowances.map(it => it.most)}::integer[])
          as allowance (key, most) using (key)
        where count >= most and ends_at > ${clock()}
      `.execute(database);
      rows.forEach(({endsAt}) => refuseUntil(endsAt));
    },
  };
}

import {sql} from 'kysely';
import type {User} from '../../models/user';
import {codeKey} from '../../rules/codes';
import type {AccountStore} from '../records/record-store';
import {selectList} from './columns';
import type {Database} from './connection';
import {RECORD_COLUMNS} from './record-columns';

const USER_FIELDS = selectList('users', RECORD_COLUMNS.users);

export const accountStore = (database: Database): AccountStore => ({
  async loginOf(email) {
    const {rows} = await sql<User & {passwordHash: string}>`
      select ${USER_FIELDS}, password_hash as "passwordHash"
      from users join passwords on user_id = id where email_key = ${codeKey(email)}
    `.execute(database);
    return rows.map(({passwordHash, ...user}) => ({user, passwordHash}))[0];
  },

  async sessionOf(tokenHash) {
    const {rows} = await sql<User & {lastUsedAt: Date}>`
      select ${USER_FIELDS}, last_used_at as "lastUsedAt"
      from users join sessions on user_id = id where token_hash = ${tokenHash}
    `.execute(database);
    return rows.map(({lastUsedAt, ...user}) => ({user, lastUsedAt}))[0];
  },

  async addSession(tokenHash, userId, at) {
    await sql`
      insert into sessions (token_hash, user_id, last_used_at)
      values (${tokenHash}, ${userId}, ${at})
    `.execute(database);
  },

  async noteSessionUse(tokenHash, at) {
    await sql`
      update sessions set last_used_at = ${at} where token_hash = ${tokenHash}
    `.execute(database);
  },

  async endSession(tokenHash) {
    await sql`delete from sessions where token_hash = ${tokenHash}`.execute(
      database,
    );
  },
});

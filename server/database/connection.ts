import {userInfo} from 'node:os';
import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {StartupError} from '../startup';

/** Queries are written in SQL, with Kysely's `sql` tag. */
export type Database = Kysely<unknown>;

// psql's default. The driver reads $USER, which a service or a container may lack.
pg.defaults.user ??= userInfo().username;

// A day is text. As a Date it would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, day => day);

function describeFailure(url: string, error: unknown): string {
  const {message, code} = error as {message?: string; code?: string};
  const address = url.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return `Cannot reach PostgreSQL at ${address} (${message || code}). Start it, or set DATABASE_URL to its address.`;
}

export async function openDatabase(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A cut connection fails the query that used it, and the pool opens another.
  // Unheard, the same error would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  const database = new Kysely<unknown>({dialect: new PostgresDialect({pool})});
  try {
    await sql`select`.execute(database);
  } catch (error) {
    await database.destroy();
    throw new StartupError(describeFailure(url, error), {cause: error});
  }
  return database;
}

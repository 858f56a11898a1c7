import {Migrator, sql} from 'kysely';
import {StartupError} from '../startup';
import type {Database} from './connection';
import {MIGRATIONS} from './migrations';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    {up: (target: Database) => sql.raw(statements).execute(target)},
  ]);
  const {error} = await new Migrator({
    db: database,
    provider: {getMigrations: async () => Object.fromEntries(migrations)},
  }).migrateToLatest();
  if (error instanceof Error && error.message.includes('is missing')) {
    throw new StartupError(
      'This database was written by a newer Linefolio. Run that version.',
    );
  }
  if (error) {
    throw error;
  }
}

import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {openDatabase} from '../server/database/connection';
import {readSettings, type Settings} from '../server/settings';

const UNKNOWN_DATABASE = '3D000';

export const readDevSettings = (): Settings =>
  readSettings({
    DATABASE_URL: 'postgres://localhost/linefolio_dev',
    MEDIA_DIR: '.dev/media',
  });

function withName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}

const nameOf = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

async function administer(
  url: string,
  statement: ReturnType<typeof sql>,
): Promise<void> {
  const server = await openDatabase(withName(url, 'postgres'));
  try {
    await statement.execute(server);
  } finally {
    await server.destroy();
  }
}

const createDatabase = (url: string): Promise<void> =>
  administer(url, sql`create database ${sql.id(nameOf(url))}`);

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await (await openDatabase(url)).destroy();
  } catch (error) {
    if ((error as {cause?: {code?: string}}).cause?.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(url);
  }
}

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** An empty database of its own on the developer's PostgreSQL server. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `linefolio_test_${randomBytes(6).toString('hex')}`;
  const url = withName(readDevSettings().DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      administer(url, sql`drop database ${sql.id(name)} with (force)`),
  };
}

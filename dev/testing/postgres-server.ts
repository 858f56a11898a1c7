import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildServer} from '../../server/app';
import type {LogOptions} from '../../server/http/logging';
import {openServices, type Services} from '../../server/services';
import type {Settings} from '../../server/settings';
import {createScratchDatabase} from '../databases';
import {TestClock} from '../stand-ins/test-clock';
import {
  addFirstManager,
  startMemoryServer,
  type TestServer,
} from './core-server';

export interface PostgresServer extends TestServer {
  services: Services;
}

/** The whole server in this process, on a loopback port, with a database and a media folder of its own. */
export async function startPostgresServer(
  overrides: Partial<Settings> = {},
  log: LogOptions = {level: 'error'},
): Promise<PostgresServer> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'linefolio-media-'));
  const settings: Settings = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDir,
    HOST: '127.0.0.1',
    PORT: 0,
    TRUST_PROXY: 'loopback',
    ...overrides,
  };
  const clock = new TestClock();
  const services = await openServices(settings, clock.now);
  const http = await buildServer(services, log);
  const endpoint = {
    url: await http.listen({host: settings.HOST, port: settings.PORT}),
    fetch,
  };
  return {
    ...endpoint,
    http,
    clock,
    services,
    manager: await addFirstManager(services, endpoint),
    async close() {
      await http.close();
      await services.close();
      await database.drop();
      await rm(mediaDir, {recursive: true, force: true});
    },
  };
}

/** For `describe.each`: what passes on PostgreSQL has to pass on its stand-in. */
export const BOTH_STORES: [string, () => Promise<TestServer>][] = [
  ['PostgreSQL', () => startPostgresServer()],
  ['memory', startMemoryServer],
];

import {sql} from 'kysely';
import {buildCoreServer} from '../../server/core-app';
import {openDatabase} from '../../server/database/connection';
import {migrate} from '../../server/database/migrate';
import {createPostgresStore} from '../../server/database/postgres-store';
import type {RecordStore} from '../../server/records/record-store';
import type {CoreServices} from '../../server/services';
import {createScratchDatabase} from '../databases';
import {injectedFetch} from '../stand-ins/injected-fetch';
import {MemoryStore} from '../stand-ins/memory-store';
import {bareServices} from '../testing/core-server';

const START = Date.parse('2030-03-01T09:00:00Z');

/** The real server on a clock that only the simulation moves. One serves many runs. */
export interface Stage {
  services: CoreServices;
  fetch: typeof fetch;
  nowMs: number;
  clear: () => Promise<void>;
  close: () => Promise<void>;
}

async function openStage(
  emptyStore: () => Promise<RecordStore>,
  close: () => Promise<void>,
): Promise<Stage> {
  const services = bareServices(
    await emptyStore(),
    () => new Date(stage.nowMs++),
  );
  const http = await buildCoreServer(services, {log: {level: 'error'}});
  const stage: Stage = {
    services,
    fetch: injectedFetch(http),
    nowMs: START,
    async clear() {
      stage.nowMs = START;
      services.records = await emptyStore();
    },
    close: () => http.close().then(close),
  };
  return stage;
}

export const memoryStage = (): Promise<Stage> =>
  openStage(
    async () => new MemoryStore(),
    async () => {},
  );

export async function postgresStage(): Promise<Stage> {
  const scratch = await createScratchDatabase();
  const database = await openDatabase(scratch.url);
  return openStage(
    async () => {
      await sql`drop schema public cascade; create schema public`.execute(
        database,
      );
      await migrate(database);
      return createPostgresStore(database);
    },
    () => database.destroy().then(scratch.drop),
  );
}

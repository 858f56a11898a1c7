import {ensureManager} from '../../server/accounts/users.service';
import type {Clock} from '../../server/clock';
import {buildCoreServer} from '../../server/core-app';
import type {HttpServer} from '../../server/http/http-server';
import type {RecordStore} from '../../server/records/record-store';
import type {CoreServices} from '../../server/services';
import {injectedFetch} from '../stand-ins/injected-fetch';
import {MemoryStore} from '../stand-ins/memory-store';
import {TestClock} from '../stand-ins/test-clock';
import {
  ApiClient,
  type Endpoint,
  TEST_MANAGER,
  TEST_PASSWORD,
} from './api-client';

/** A running server with an empty company, and its one manager signed in. */
export interface TestServer extends Endpoint {
  http: HttpServer;
  clock: TestClock;
  services: CoreServices;
  manager: ApiClient;
  close: () => Promise<void>;
}

/** A record store and a clock, and nothing that needs more. */
export const bareServices = (
  records: RecordStore,
  clock: Clock,
): CoreServices => ({
  records,
  clock,
  throttle: {spend: async () => {}, check: async () => {}},
});

export async function addFirstManager(
  services: CoreServices,
  endpoint: Endpoint,
): Promise<ApiClient> {
  await ensureManager(services, {
    ...TEST_MANAGER,
    role: 'manager',
    territoryIds: [],
    password: TEST_PASSWORD,
  });
  return ApiClient.signIn(endpoint, TEST_MANAGER.email);
}

/** Sign-in, push and pull on the in-memory store. */
export async function startMemoryServer(): Promise<TestServer> {
  const clock = new TestClock();
  const services = bareServices(new MemoryStore(), clock.now);
  const http = await buildCoreServer(services);
  const endpoint = {url: 'https://linefolio.test', fetch: injectedFetch(http)};
  const manager = await addFirstManager(services, endpoint);
  const close = (): Promise<void> => http.close();
  return {...endpoint, http, clock, services, manager, close};
}

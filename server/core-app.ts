import {accountRoutes} from './accounts/accounts.routes';
import {
  createHttpServer,
  type HttpOptions,
  type HttpServer,
} from './http/http-server';
import type {CoreServices} from './services';
import {downloadRoutes} from './sync/download.routes';
import {syncRoutes} from './sync/sync.routes';

/** Sign-in, push and pull, on any record store. */
export async function buildCoreServer(
  services: CoreServices,
  options: HttpOptions = {},
): Promise<HttpServer> {
  const server = await createHttpServer(services, options);
  accountRoutes(server, services);
  syncRoutes(server, services);
  downloadRoutes(server, services);
  return server;
}

import {accountRoutes} from './accounts/accounts.routes';
import {
  createHttpServer,
  type HttpOptions,
  type HttpServer,
} from './http/http-server';
import type {CoreServices} from './services';
import {downloadRoutes} from './sync/download.routes';
import {ReadyPages} from './sync/ready-pages';
import {syncRoutes} from './sync/sync.routes';

/** Sign-in, push and pull, on any record store. */
export async function buildCoreServer(
  services: CoreServices,
  options: HttpOptions = {},
  pages: ReadyPages = new ReadyPages(),
): Promise<HttpServer> {
  const server = await createHttpServer(services, options);
  accountRoutes(server, services);
  syncRoutes(server, services);
  downloadRoutes(server, services, pages);
  return server;
}

import {buyerRoutes} from './buyer-page/buyer.routes';
import {catalogRoutes} from './catalogs/catalogs.routes';
import {buildCoreServer} from './core-app';
import {dashboardRoutes} from './dashboard/dashboard.routes';
import {geocodingRoutes} from './geocoding/geocoding.routes';
import type {HttpServer} from './http/http-server';
import type {LogOptions} from './http/logging';
import {keepDeliveringMail} from './mail/deliver-mail';
import {mediaRoutes} from './media/media.routes';
import {recoveryRoutes} from './recovery/recovery.routes';
import type {Services} from './services';
import {shareRoutes} from './shares/shares.routes';
import {exportRoutes} from './spreadsheets/export.routes';
import {importRoutes} from './spreadsheets/import.routes';
import {keepPagesReady} from './sync/prepare-pages';
import {ReadyPages} from './sync/ready-pages';

export async function buildServer(
  services: Services,
  log?: LogOptions,
): Promise<HttpServer> {
  const trustProxy = services.settings.TRUST_PROXY;
  const pages = new ReadyPages();
  const server = await buildCoreServer(services, {log, trustProxy}, pages);
  await mediaRoutes(server, services);
  catalogRoutes(server, services);
  dashboardRoutes(server, services);
  recoveryRoutes(server, services);
  shareRoutes(server, services);
  geocodingRoutes(server, services);
  importRoutes(server, services);
  exportRoutes(server, services);
  buyerRoutes(server, services);
  keepDeliveringMail(server, services);
  keepPagesReady(server, services.records, pages);
  return server;
}

import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import type {FastifyInstance, RouteOptions} from 'fastify';

const NEW_SERVER = 'fastify.initialization';

/** Starts a server, and notes each route that it gets under a name such as `GET /health`. */
export async function withRoutes<Server>(
  start: () => Promise<Server>,
): Promise<[Server, Map<string, RouteOptions>]> {
  const routes = new Map<string, RouteOptions>();
  const watch = (message: unknown): unknown =>
    (message as {fastify: FastifyInstance}).fastify.addHook('onRoute', route =>
      [route.method]
        .flat()
        .filter(method => method !== 'HEAD')
        .forEach(method => routes.set(`${method} ${route.url}`, route)),
    );
  subscribe(NEW_SERVER, watch);
  try {
    return [await start(), routes];
  } finally {
    unsubscribe(NEW_SERVER, watch);
  }
}

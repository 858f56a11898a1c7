import {EventEmitter, once} from 'node:events';
import type {FastifyInstance, FastifyServerOptions} from 'fastify';
import {Refusal} from '../refusal';

/** A paused video is a request that never ends. */
const LONGEST_WAIT_MS = 30_000;

export const DRAINING_OPTIONS = {
  forceCloseConnections: true,
  return503OnClosing: false,
  // It bounds the hooks of closing too.
  pluginTimeout: 2 * LONGEST_WAIT_MS,
} satisfies FastifyServerOptions;

/**
 * Makes closing wait for requests. By itself Fastify waits for connections, which
 * a caller keeps open, and on only one of the addresses that `localhost` stands for.
 */
export function drainOnClose(server: FastifyInstance): void {
  const events = new EventEmitter();
  let inFlight = 0;
  let isClosing = false;

  server.addHook('onRequest', async (_request, reply) => {
    if (isClosing) {
      throw new Refusal(503, 'stopping', 'The server is stopping. Try again.');
    }
    inFlight++;
    reply.raw.once('close', () => --inFlight === 0 && events.emit('idle'));
  });

  server.addHook('preClose', async () => {
    isClosing = true;
    if (inFlight > 0) {
      const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
      await once(events, 'idle', {signal}).catch(() =>
        server.log.warn(`Stopping with ${inFlight} requests unfinished`),
      );
    }
  });
}

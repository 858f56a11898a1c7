import {setTimeout as pause} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import type {HttpServer} from './http/http-server';

type Step = (stop: AbortSignal) => Promise<void>;

/** Runs `step` after each pause, until the returned function is called. That waits for a step under way. */
export function repeat(
  pauseMs: number,
  log: FastifyBaseLogger,
  step: Step,
): () => Promise<void> {
  const stopper = new AbortController();
  const {signal} = stopper;
  const running = (async () => {
    while (await pause(pauseMs, true, {signal}).catch(() => false)) {
      await step(signal).catch(error => log.warn(error));
    }
  })();
  return () => {
    stopper.abort();
    return running;
  };
}

/** Closing the server waits for a step under way. */
export function repeatWhileRunning(
  server: HttpServer,
  pauseMs: number,
  step: Step,
): void {
  let stop: (() => Promise<void>) | undefined;
  server.addHook('onReady', async () => {
    stop = repeat(pauseMs, server.log, step);
  });
  server.addHook('onClose', async () => stop?.());
}

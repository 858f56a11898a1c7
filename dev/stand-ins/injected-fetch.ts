import {setImmediate} from 'node:timers/promises';
import type {InjectOptions} from 'fastify';
import type {HttpServer} from '../../server/http/http-server';

/** A `fetch` that reaches a server in this process without a socket. */
export const injectedFetch =
  (server: HttpServer): typeof fetch =>
  async (address, init) => {
    // As on a real network, other work gets a turn.
    await setImmediate();
    const request = new Request(address, init);
    const reply = await server.inject({
      method: request.method as InjectOptions['method'],
      url: request.url,
      headers: Object.fromEntries(request.headers),
      payload: request.body
        ? Buffer.from(await request.arrayBuffer())
        : undefined,
    });
    return new Response(
      reply.rawPayload.length > 0 ? new Uint8Array(reply.rawPayload) : null,
      {
        status: reply.statusCode,
        headers: reply.headers as Record<string, string>,
      },
    );
  };

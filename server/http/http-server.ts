import {constants as zlib} from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {API_VERSION, API_VERSION_HEADER} from '../../models/api';
import {notFound, Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {guardRoutes} from './access';
import {DRAINING_OPTIONS, drainOnClose} from './draining';
import {replyWithError} from './errors';
import {loggerFor, type LogOptions} from './logging';
import {SECURITY_HEADERS} from './security-headers';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpOptions {
  log?: LogOptions;
  /** The proxies whose word on a caller's address and protocol is taken. */
  trustProxy?: string;
}

/** A percent sign that starts no valid escape is taken literally. */
function decodable(url: string): string {
  try {
    decodeURI(url);
    return url;
  } catch {
    return url.replaceAll('%', '%25');
  }
}

function markReplies(server: HttpServer): void {
  server.addHook('onRequest', async (request, reply) => {
    reply.header(API_VERSION_HEADER, API_VERSION);
    reply.header('cache-control', 'no-store');
    if (Number(request.headers[API_VERSION_HEADER]) < API_VERSION) {
      throw new Refusal(426, 'appTooOld', 'Update the app to use this server.');
    }
  });
}

function healthRoute(server: HttpServer, {records}: CoreServices): void {
  server.get(
    '/health',
    {
      config: {access: 'public'},
      logLevel: 'warn',
      schema: {summary: 'Answers 200 when the database does'},
    },
    async request => {
      try {
        await records.read(snapshot => snapshot.epoch());
      } catch (error) {
        request.log.error(error);
        throw new Refusal(503, 'databaseDown', 'The database does not answer.');
      }
      return {status: 'ok'};
    },
  );
}

/** A server with what every route shares: validation, errors, headers and access. */
export async function createHttpServer(
  services: CoreServices,
  {log, trustProxy}: HttpOptions,
): Promise<HttpServer> {
  const server = fastify({
    logger: loggerFor(log),
    trustProxy,
    frameworkErrors: replyWithError,
    // What the router refuses by itself gets none of our headers, and a buyer no page.
    rewriteUrl: ({url = ''}) => decodable(url),
    ...DRAINING_OPTIONS,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and describe the API; checking them again costs time.
  server.setSerializerCompiler(() => data => JSON.stringify(data));
  server.setErrorHandler(replyWithError);
  server.setNotFoundHandler(async () => {
    throw notFound('There is nothing at this address.');
  });
  await server.register(helmet, SECURITY_HEADERS);
  await server.register(cookie);
  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: {level: zlib.Z_BEST_SPEED},
    globalDecompression: false,
  });
  markReplies(server);
  drainOnClose(server);
  guardRoutes(server, services);
  healthRoute(server, services);
  return server;
}

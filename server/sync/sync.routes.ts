import {LIMITS} from '../../models/limits';
import {
  pullQuerySchema,
  pushReplySchema,
  pushRequestSchema,
} from '../../models/sync';
import type {HttpServer} from '../http/http-server';
import {originOf} from '../http/origin';
import type {CoreServices} from '../services';
import {pull} from './pull.service';
import {createPusher} from './push.service';

export function syncRoutes(server: HttpServer, services: CoreServices): void {
  const push = createPusher(services);

  server.post(
    '/sync/push',
    {
      config: {access: 'user'},
      bodyLimit: LIMITS.requestBytes,
      schema: {
        summary: 'Applies changes in order, and answers each with a result',
        body: pushRequestSchema,
        response: {200: pushReplySchema},
      },
    },
    async request => ({
      results: await push({
        ...request.body,
        user: request.user,
        origin: originOf(request),
      }),
      serverTime: services.clock().toISOString(),
    }),
  );

  server.get(
    '/sync/pull',
    {
      config: {access: 'user'},
      schema: {
        summary: 'Gives a page of what has changed for you since a cursor',
        querystring: pullQuerySchema,
      },
    },
    request => pull(services, request.user, request.query),
  );
}

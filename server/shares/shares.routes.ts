import {randomUUID} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {id} from '../../models/fields';
import {
  type LinkedShare,
  linkedShareSchema,
  newShareSchema,
  type Share,
} from '../../models/share';
import type {HttpServer} from '../http/http-server';
import {originOf} from '../http/origin';
import type {Services} from '../services';
import {linkOf} from './links';
import {type Caller, createShare, emailShare} from './shares.service';

const callerOf = (request: FastifyRequest): Caller => ({
  user: request.user,
  origin: originOf(request),
});

export function shareRoutes(server: HttpServer, services: Services): void {
  const withUrl = (share: Share): LinkedShare => ({
    ...share,
    url: linkOf(services.settings, share),
  });

  server.post(
    '/shares',
    {
      config: {access: 'user'},
      schema: {
        summary: 'Makes a shoppable link for a customer, good for 30 days',
        body: newShareSchema,
        response: {201: linkedShareSchema},
      },
    },
    async (request, reply) => {
      const content = {...request.body, id: request.body.id ?? randomUUID()};
      const share = await createShare(services, callerOf(request), content);
      return reply.status(201).send(withUrl(share));
    },
  );

  server.post(
    '/shares/:id/email',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Mails a link to its contact. Asking again mails it again only if it failed, or their address has changed',
        params: z.object({id}),
        response: {202: linkedShareSchema},
      },
    },
    async (request, reply) => {
      const caller = callerOf(request);
      const share = await emailShare(services, caller, request.params.id);
      return reply.status(202).send(withUrl(share));
    },
  );
}

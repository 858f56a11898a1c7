import {z} from 'zod';
import {mediaQuerySchema} from '../../models/media';
import {offerSchema} from '../../models/offer';
import {buyerReceiptSchema, buyerRequestSchema} from '../../models/share';
import type {HttpServer} from '../http/http-server';
import {sendMedia} from '../media/send-media';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {readOffer} from './offer.service';
import {closedPage, offerPage} from './page-html';
import {submitRequest} from './quote.service';
import {checkMediaShared} from './shared-media';

// The token in the address is all the access that these routes ask for.
const config = {access: 'public'} as const;
const params = z.object({token: z.string()});

export function buyerRoutes(server: HttpServer, services: Services): void {
  server.get(
    '/b/:token',
    {
      config,
      schema: {
        summary: 'The buyer page. 410 once the link has expired or is revoked',
        params,
      },
    },
    async (request, reply) => {
      reply.type('text/html; charset=utf-8');
      try {
        return offerPage(await readOffer(services, request.params.token));
      } catch (error) {
        if (error instanceof Refusal) {
          reply.status(error.status);
          return closedPage(error.message, 'Ask your sales rep for a new one.');
        }
        request.log.error(error);
        reply.status(503);
        return closedPage(
          'This catalog cannot be shown now',
          'Try again in a moment.',
        );
      }
    },
  );

  server.get(
    '/b/:token/offer',
    {
      config,
      schema: {
        summary: 'What a link offers, at its customer’s prices today',
        params,
        response: {200: offerSchema},
      },
    },
    request => readOffer(services, request.params.token),
  );

  server.get(
    '/b/:token/media/:id',
    {
      config,
      compress: false,
      logLevel: 'warn',
      schema: {
        summary: 'A picture or a video that is part of a link. `Range` works',
        params: params.extend({id: z.string()}),
        querystring: mediaQuerySchema,
      },
    },
    async (request, reply) => {
      const {token, id} = request.params;
      await checkMediaShared(services, token, id);
      return sendMedia(services, request, reply, id, request.query.size);
    },
  );

  server.post(
    '/b/:token/submit',
    {
      config,
      schema: {
        summary:
          'Makes a buyer’s request a quote for their rep. The same `id` again makes no second one',
        params,
        body: buyerRequestSchema,
        response: {201: buyerReceiptSchema},
      },
    },
    async ({params: {token}, body}, reply) =>
      reply.status(201).send(await submitRequest(services, token, body)),
  );
}

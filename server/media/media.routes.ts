import multipart from '@fastify/multipart';
import {z} from 'zod';
import {
  mediaKindSchema,
  mediaQuerySchema,
  mediaSchema,
} from '../../models/media';
import {mediaPath} from '../../rules/media';
import {playerPage} from '../../rules/player-page';
import {bearerToken} from '../http/access';
import type {HttpServer} from '../http/http-server';
import {setMediaCookie} from '../http/media-cookie';
import type {Services} from '../services';
import {findMediaFile} from './media.service';
import {receiveUpload} from './receive-upload';
import {noSuchMedia, sendMedia} from './send-media';

const params = z.object({id: z.string()});

function uploadRoute(server: HttpServer, services: Services): void {
  server.post(
    '/media',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Stores the image, video or PDF in the multipart field `file`. With `kind`, any other kind is refused',
        querystring: z.object({kind: mediaKindSchema.optional()}),
        response: {201: mediaSchema},
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await receiveUpload(services, request, request.query.kind)),
  );
}

export async function mediaRoutes(
  server: HttpServer,
  services: Services,
): Promise<void> {
  await server.register(async (scope: HttpServer) => {
    await scope.register(multipart, {limits: {fields: 20, fieldSize: 1024}});
    uploadRoute(scope, services);
  });

  server.get(
    '/media/:id',
    {
      config: {access: 'user', takesMediaCookie: true},
      compress: false,
      logLevel: 'warn',
      schema: {
        summary: 'A stored file, or an image at a smaller size. `Range` works',
        params,
        querystring: mediaQuerySchema,
      },
    },
    (request, reply) =>
      sendMedia(
        services,
        request,
        reply,
        request.params.id,
        request.query.size,
      ),
  );

  server.get(
    '/media/:id/player',
    {
      config: {access: 'user', takesMediaCookie: true},
      schema: {summary: 'A page that plays a video', params},
    },
    async (request, reply) => {
      const file = await findMediaFile(services, request.params.id);
      if (file?.kind !== 'video') {
        throw noSuchMedia();
      }
      // A web view sends our header for the page, but not for the video in it.
      if (bearerToken(request)) {
        setMediaCookie(reply, bearerToken(request));
      }
      return reply
        .type('text/html; charset=utf-8')
        .send(playerPage(mediaPath(request.params.id)));
    },
  );
}

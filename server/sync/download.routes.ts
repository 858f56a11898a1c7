import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {z} from 'zod';
import {
  BOOK_PARTS,
  downloadPlanSchema,
  NEXT_PAGE_HEADER,
  pullQuerySchema,
} from '../../models/sync';
import type {HttpServer} from '../http/http-server';
import type {CoreServices} from '../services';
import {cursorOf, stampOf} from './cursor';
import {checkEpoch} from './epoch';
import {audiencesFor, readersOf} from './log-pages';
import type {ReadyPages} from './ready-pages';

/** The app's faster way to a first sync. A pull with no cursor gives the same records. */
export function downloadRoutes(
  server: HttpServer,
  services: CoreServices,
  pages: ReadyPages,
): void {
  server.get(
    '/sync/book',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Starts a download from scratch: how much there is, and the cursor to pull from afterwards',
        response: {200: downloadPlanSchema},
      },
    },
    ({user}) =>
      services.records.read(async snapshot => ({
        epoch: await snapshot.epoch(),
        role: user.role,
        cursor: cursorOf(await snapshot.lastStamp()),
        counts: await snapshot.countLog({
          after: 0n,
          audiences: audiencesFor(user),
        }),
      })),
  );

  server.get(
    '/sync/book/:part',
    {
      config: {access: 'user'},
      compress: false,
      schema: {
        summary:
          'Gives a packed page of what everyone sees, or of what is yours',
        params: z.object({part: z.enum(BOOK_PARTS)}),
        querystring: pullQuerySchema.pick({since: true, epoch: true}),
      },
    },
    async ({user, params, query, headers}, reply) => {
      const {last, hasMore, gzipped} = await services.records.read(
        async snapshot =>
          pages.get(snapshot, user, await checkEpoch(snapshot, query.epoch), {
            after: query.since ? stampOf(query.since) : 0n,
            ...readersOf(params.part, user),
          }),
      );
      reply.type('text/plain; charset=utf-8');
      if (hasMore) {
        reply.header(NEXT_PAGE_HEADER, cursorOf(last));
      }
      return headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(gzipped)
        : promisify(gunzip)(gzipped);
    },
  );
}

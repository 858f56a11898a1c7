import {LIMITS} from '../../models/limits';
import {
  holdingsSchema,
  recoverySchema,
  wantedReplySchema,
} from '../../models/recovery';
import type {HttpServer} from '../http/http-server';
import {writeRecords} from '../records/workspace';
import {conflict} from '../refusal';
import type {Services} from '../services';
import {findWanted, recover} from './recovery.service';
import {wasLatelyRestored} from './restores';

/** Recovered orders are not priced again, so this way in is open only after a restore. */
export function recoveryRoutes(server: HttpServer, services: Services): void {
  const isOpen = (): Promise<boolean> =>
    wasLatelyRestored(services.database, services.clock());

  server.post(
    '/sync/wanted',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'After a restore, says which of a device’s records the backup lacks',
        body: holdingsSchema,
        response: {200: wantedReplySchema},
      },
    },
    async ({body: {entity, held}}) => ({
      wanted: (await isOpen())
        ? await writeRecords(services, workspace =>
            findWanted(workspace, entity, held),
          )
        : [],
    }),
  );

  server.post(
    '/sync/recover',
    {
      config: {access: 'user'},
      bodyLimit: LIMITS.requestBytes,
      schema: {
        summary: 'After a restore, takes back customers, contacts or orders',
        body: recoverySchema,
      },
    },
    async ({user, body: {entity, records}}, reply) => {
      if (!(await isOpen())) {
        throw conflict(
          'notRestored',
          'The server has not been restored from a backup lately.',
        );
      }
      await writeRecords(services, workspace =>
        recover(workspace, user, entity, records),
      );
      return reply.status(204).send();
    },
  );
}

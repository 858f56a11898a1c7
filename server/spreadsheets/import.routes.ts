import {PassThrough} from 'node:stream';
import multipart from '@fastify/multipart';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {
  type ImportEvent,
  importReportSchema,
  sheetKindSchema,
} from '../../models/spreadsheets';
import type {HttpServer} from '../http/http-server';
import {Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {readImportForm} from './import-form';
import {importFile, type ImportRequest} from './import.service';
import {Ambiguity} from './reading/conventions';

/** Replies with a line of JSON for each step, and stops when the caller hangs up. */
function importWithProgress(
  services: CoreServices,
  request: ImportRequest,
  reply: FastifyReply,
): FastifyReply {
  const lines = new PassThrough();
  const caller = new AbortController();
  const {signal} = caller;
  reply.raw.on('close', () => caller.abort());
  const onEvent = (event: ImportEvent): void => {
    if (!signal.aborted) {
      lines.write(`${JSON.stringify(event)}\n`);
    }
  };

  function failure(error: unknown): ImportEvent {
    if (error instanceof Refusal) {
      const question = error instanceof Ambiguity ? error.question : undefined;
      return {error: error.reason, question};
    }
    if (!signal.aborted) {
      reply.log.error(error);
    }
    return {
      error: {
        code: 'serverError',
        message: 'The server failed. Import the file again.',
      },
    };
  }

  importFile(services, {...request, onEvent, signal})
    .then(report => ({report}), failure)
    .then(onEvent)
    .finally(() => lines.end());
  // The header keeps nginx from holding the lines back.
  return reply
    .type('application/x-ndjson')
    .header('x-accel-buffering', 'no')
    .send(lines);
}

const flag = z.stringbool().default(false);

export function importRoutes(server: HttpServer, services: CoreServices): void {
  server.register(async (scope: HttpServer) => {
    await scope.register(multipart);
    scope.post(
      '/imports/:kind',
      {
        config: {access: 'manager'},
        schema: {
          summary:
            'Imports a CSV or Excel file, sent as the multipart field `file`',
          description:
            'Optional fields: `columns`, `sheet`, `defaultLine`, `decimalMark`, `dateOrder` and `percentScale`. `dryRun` stores nothing. `progress` replies with a line of JSON for each step.',
          consumes: ['multipart/form-data'],
          params: z.object({kind: sheetKindSchema}),
          querystring: z.object({dryRun: flag, progress: flag}),
          response: {200: importReportSchema},
        },
      },
      async (request, reply) => {
        const asked = {
          ...(await readImportForm(request)),
          kind: request.params.kind,
          manager: request.user,
          isDryRun: request.query.dryRun,
        };
        if (request.query.progress) {
          return importWithProgress(services, asked, reply);
        }
        const {created, updated, unchanged, problems} = await importFile(
          services,
          asked,
        );
        return {created, updated, unchanged, problems};
      },
    );
  });
}

import {randomUUID} from 'node:crypto';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {id} from '../../models/fields';
import {
  exportBatchSchema,
  handOverSchema,
  orderFilterSchema,
  type SheetFormat,
  sheetFormatSchema,
  sheetKindSchema,
} from '../../models/spreadsheets';
import type {HttpServer} from '../http/http-server';
import {notFound} from '../refusal';
import type {Services} from '../services';
import {
  createBatch,
  findBatch,
  readHandOver,
} from './exporting/batches.service';
import {exportFile, templateFile} from './exporting/export.service';

const CONTENT_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const sendFile = (
  reply: FastifyReply,
  name: string,
  format: SheetFormat,
  bytes: Buffer,
): FastifyReply =>
  reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(bytes);

const ofKind = z.object({kind: sheetKindSchema});
const inFormat = z.object({format: sheetFormatSchema.default('csv')});

export function exportRoutes(server: HttpServer, services: Services): void {
  const {database} = services;

  server.get(
    '/exports/:kind',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Gives all records of a kind as a file. Orders can be narrowed',
        params: ofKind,
        querystring: inFormat.extend(orderFilterSchema.shape),
      },
    },
    async ({params: {kind}, query: {format, ...filter}}, reply) =>
      sendFile(
        reply,
        kind,
        format,
        await exportFile(database, kind, format, filter),
      ),
  );

  server.get(
    '/imports/:kind/template',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Gives a file with the columns of an import and a few examples',
        params: ofKind,
        querystring: inFormat,
      },
    },
    async ({params: {kind}, query: {format}}, reply) =>
      sendFile(
        reply,
        `${kind}-template`,
        format,
        await templateFile(kind, format),
      ),
  );

  server.get(
    '/export-batches',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Counts the accepted orders not yet exported, and lists the batches',
        response: {200: handOverSchema},
      },
    },
    () => readHandOver(database),
  );

  server.post(
    '/export-batches',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Marks the accepted orders not yet exported as one batch. The same `id` again makes no second one',
        body: z.object({id: id.optional()}).nullish(),
        response: {201: exportBatchSchema},
      },
    },
    async ({body, user}, reply) =>
      reply
        .status(201)
        .send(await createBatch(services, body?.id ?? randomUUID(), user)),
  );

  server.get(
    '/export-batches/:id',
    {
      config: {access: 'manager'},
      schema: {
        summary: "Gives a batch's orders as a file",
        params: z.object({id}),
        querystring: inFormat,
      },
    },
    async ({params, query: {format}}, reply) => {
      const batch = await findBatch(database, params.id);
      if (!batch) {
        throw notFound('There is no such batch.');
      }
      const bytes = await exportFile(database, 'orders', format, {
        batchId: batch.id,
      });
      return sendFile(reply, `orders-batch-${batch.number}`, format, bytes);
    },
  );
}

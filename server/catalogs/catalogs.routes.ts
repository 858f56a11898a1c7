import {
  pdfPagesReplySchema,
  pdfPagesRequestSchema,
} from '../../models/pdf-pages';
import type {HttpServer} from '../http/http-server';
import type {Services} from '../services';
import {readPdfPages} from './pdf-pages.service';

export function catalogRoutes(server: HttpServer, services: Services): void {
  server.post(
    '/catalogs/pdf-pages',
    {
      config: {access: 'manager'},
      schema: {
        summary:
          'Turns the next few pages of an uploaded PDF into catalog pages, with a hotspot at each SKU. Ask again until you have all',
        body: pdfPagesRequestSchema,
        response: {200: pdfPagesReplySchema},
      },
    },
    request => readPdfPages(services, request.body),
  );
}

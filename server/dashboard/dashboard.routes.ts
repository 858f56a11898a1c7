import {
  currentFiguresSchema,
  currentQuerySchema,
  dashboardQuerySchema,
  dashboardSchema,
} from '../../models/dashboard';
import type {HttpServer} from '../http/http-server';
import type {Services} from '../services';
import {readCurrentFigures, readDashboard} from './dashboard.service';

export function dashboardRoutes(server: HttpServer, services: Services): void {
  server.get(
    '/dashboard',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Gives a period’s sales: a rep’s own, or for a manager the company’s or any rep’s',
        querystring: dashboardQuerySchema,
        response: {200: dashboardSchema},
      },
    },
    async request => readDashboard(services, request.user, request.query),
  );

  server.get(
    '/dashboard/current',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Gives this month’s, quarter’s and year’s sales, unless you have them already',
        querystring: currentQuerySchema,
        response: {200: currentFiguresSchema},
      },
    },
    request => readCurrentFigures(services, request.user, request.query),
  );
}

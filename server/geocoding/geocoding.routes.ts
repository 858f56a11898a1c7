import {addressSchema} from '../../models/address';
import {coordinatesSchema} from '../../models/coordinates';
import type {HttpServer} from '../http/http-server';
import {notFound} from '../refusal';
import type {Services} from '../services';

export function geocodingRoutes(server: HttpServer, {geocode}: Services): void {
  server.post(
    '/geocode',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Finds the postal area or town of an address, from bundled data',
        body: addressSchema,
        response: {200: coordinatesSchema},
      },
    },
    async request => {
      const coordinates = geocode(request.body);
      if (!coordinates) {
        throw notFound('No single known place matches this address.');
      }
      return coordinates;
    },
  );
}

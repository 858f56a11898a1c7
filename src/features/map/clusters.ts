import Supercluster from 'supercluster';
import type {Coordinates} from '../../../models/coordinates';
import type {Customer} from '../../../models/customer';
import {type Point, project, worldWidth, ZOOM} from './camera';

export interface Pin extends Coordinates {
  customer: Customer;
}

/** One pin, or several that are too close to tell apart. */
export interface Cluster extends Point {
  key: string;
  pins: Pin[];
  /** The zoom at which it comes apart. Pins that share a point never do. */
  partsAt?: number;
}

const SPACING = 60;

/** Gives the clusters of the whole world at a whole zoom. */
export function clusterPins(pins: readonly Pin[]): (zoom: number) => Cluster[] {
  const index = new Supercluster<Pin>({
    radius: SPACING,
    extent: worldWidth(0),
    maxZoom: ZOOM.most,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
      properties: pin,
    })),
  );
  return zoom =>
    index
      .getClusters([-180, -90, 180, 90], zoom)
      .map(({geometry, properties}) => {
        if (!('cluster' in properties)) {
          return {
            ...project(properties),
            key: properties.customer.id,
            pins: [properties],
          };
        }
        const id = properties.cluster_id;
        const [lng = 0, lat = 0] = geometry.coordinates;
        const partsAt = index.getClusterExpansionZoom(id);
        return {
          ...project({lat, lng}),
          key: String(id),
          pins: index.getLeaves(id, Infinity).map(leaf => leaf.properties),
          partsAt: partsAt > ZOOM.most ? undefined : partsAt,
        };
      });
}

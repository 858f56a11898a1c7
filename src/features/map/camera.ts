import type {Coordinates} from '../../../models/coordinates';
import {clamp} from '../../../rules/clamp';

/** On the Web Mercator square, from 0 to 1; or, where said, in points on the screen. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The middle of the view. The world is 256 points wide at zoom 0, and doubles with each step. */
export interface Camera extends Point {
  zoom: number;
}

export type Box = [northWest: Point, southEast: Point];

export const ZOOM = {least: 0, metro: 10, most: 12} as const;

const RADIANS = Math.PI / 180;
const POLAR_LIMIT = 85;
/** Keeps fitted pins clear of the map's edges and buttons. */
const FIT_PADDING = 88;

export const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

/** The zoom at which `span` of the world takes `points` of the screen. */
export const zoomFor = (span: number, points: number): number =>
  Math.log2(points / worldWidth(0) / span);

export function project({lat, lng}: Coordinates): Point {
  const north = clamp(lat, -POLAR_LIMIT, POLAR_LIMIT) * RADIANS;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(north)) / (2 * Math.PI),
  };
}

export const unproject = ({x, y}: Point): Coordinates => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});

/** Where a point of the world is on the screen, from the middle of the view. */
export const offsetOf = (point: Point, camera: Camera): Point => ({
  x: (point.x - camera.x) * worldWidth(camera.zoom),
  y: (point.y - camera.y) * worldWidth(camera.zoom),
});

/** The camera after the map is dragged by so many points. */
export const panned = ({x, y, zoom}: Camera, by: Point): Camera => ({
  x: clamp(x - by.x / worldWidth(zoom), 0, 1),
  y: clamp(y - by.y / worldWidth(zoom), 0, 1),
  zoom,
});

/** What is at `focus`, an offset from the middle of the view, stays there. */
export function zoomed(
  camera: Camera,
  steps: number,
  focus: Point = {x: 0, y: 0},
): Camera {
  const zoom = clamp(camera.zoom + steps, ZOOM.least, ZOOM.most);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panned({...camera, zoom}, {x: focus.x * shift, y: focus.y * shift});
}

export const boxInView = (camera: Camera, {width, height}: Size): Box => [
  panned(camera, {x: width / 2, y: height / 2}),
  panned(camera, {x: -width / 2, y: -height / 2}),
];

const SETTLED_WORLD = [
  {lat: 60, lng: -125},
  {lat: -40, lng: 150},
].map(project);

/** Shows all the points or, if there are none, the world. */
export function fitted(
  points: readonly Point[],
  size: Size,
  closest: number = ZOOM.metro,
): Camera {
  const along = (axis: keyof Point, length: number): [number, number] => {
    const values = (points.length > 0 ? points : SETTLED_WORLD).map(
      it => it[axis],
    );
    const least = values.reduce((a, b) => Math.min(a, b));
    const most = values.reduce((a, b) => Math.max(a, b));
    const room = Math.max(length - 2 * FIT_PADDING, length / 2);
    return [(least + most) / 2, zoomFor(most - least, room)];
  };
  const [x, across] = along('x', size.width);
  const [y, down] = along('y', size.height);
  return {x, y, zoom: clamp(Math.min(across, down), ZOOM.least, closest)};
}

export const isInBox = ({x, y}: Point, [northWest, southEast]: Box): boolean =>
  x >= northWest.x && x <= southEast.x && y >= northWest.y && y <= southEast.y;

/** A share of the way to another camera, along the path on which the map seems to move straight. */
export function between(from: Camera, to: Camera, share: number): Camera {
  const mix = (a: number, b: number): number => a + (b - a) * share;
  return {
    x: mix(from.x, to.x),
    y: mix(from.y, to.y),
    zoom: from.zoom - Math.log2(mix(1, 2 ** (from.zoom - to.zoom))),
  };
}

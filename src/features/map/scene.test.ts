import {statSync} from 'node:fs';
import tiles from '../../assets/map/tiles.json';
import {
  boxInView,
  fitted,
  isInBox,
  offsetOf,
  panned,
  project,
  ZOOM,
  zoomed,
} from './camera';
import {sceneAround, serves} from './scene';
import {EXTENT, pointInWorld} from './tiles';

const SIZE = {width: 760, height: 690};
const CHICAGO = {lat: 41.85, lng: -87.68};

const sceneAt = (place, zoom) =>
  sceneAround(tiles, {...project(place), zoom}, SIZE);

/** By how often a ray from the place crosses a shore. */
function isLand(place, zoom) {
  const point = project(place);
  const holders = sceneAt(place, zoom).tiles.filter(tile =>
    isInBox(point, [
      pointInWorld(tile, 0, 0),
      pointInWorld(tile, EXTENT, EXTENT),
    ]),
  );
  expect(holders).toHaveLength(1);
  const crossings = holders[0].land.flat().flatMap(path => {
    const ring = path.map(([x, y]) => pointInWorld(holders[0], x, y));
    return ring.filter((a, index) => {
      const b = ring.at(index - 1);
      return (
        a.y > point.y !== b.y > point.y &&
        point.x < a.x + ((b.x - a.x) * (point.y - a.y)) / (b.y - a.y)
      );
    });
  });
  return crossings.length % 2 === 1;
}

test('the tiles stay under 15 MB', () => {
  expect(statSync('src/assets/map/tiles.json').size).toBeLessThan(15e6);
});

test.each([
  ['Denver', {lat: 39.74, lng: -104.98}, true],
  ['the Sahara', {lat: 23, lng: 12}, true],
  ['Alice Springs', {lat: -23.7, lng: 133.88}, true],
  ['Lake Michigan', {lat: 43, lng: -87}, false],
  ['the Pacific', {lat: 10, lng: -140}, false],
])(
  'one tile tells land from water in %s, at every zoom',
  (_name, place, expected) => {
    for (let zoom = ZOOM.least; zoom <= ZOOM.most; zoom++) {
      expect(isLand(place, zoom)).toBe(expected);
    }
  },
);

test('closer zooms add borders and smaller towns', () => {
  const contentsAt = zoom => {
    const scene = sceneAt(CHICAGO, zoom);
    return [
      ...scene.towns.map(town => town.name),
      ...scene.tiles.flatMap(tile => tile.lines.map(line => line.kind)),
    ];
  };
  expect(contentsAt(4)).toEqual(
    expect.arrayContaining(['Chicago', 'Toronto', 'country', 'state']),
  );
  expect(contentsAt(4)).not.toContain('Evanston');
  expect(contentsAt(ZOOM.metro)).toEqual(
    expect.arrayContaining(['Chicago', 'Evanston', 'county']),
  );
});

test('a scene serves a short pan, and a longer one keeps what is drawn in place', () => {
  const scene = sceneAt(CHICAGO, 6);
  const far = panned(scene.origin, {x: 300, y: 0});
  expect(serves(scene, panned(scene.origin, {x: 200, y: -200}), SIZE, 0)).toBe(
    true,
  );
  expect(serves(scene, far, SIZE, 0)).toBe(false);
  expect(sceneAround(tiles, far, SIZE, scene).origin).toBe(scene.origin);
});

test('a zoom keeps the place under the fingers still', () => {
  const camera = {...project({lat: 40, lng: -90}), zoom: 5};
  const focus = offsetOf(project(CHICAGO), camera);
  expect(offsetOf(project(CHICAGO), zoomed(camera, 1.7, focus))).toEqual({
    x: expect.closeTo(focus.x),
    y: expect.closeTo(focus.y),
  });
});

test.each([
  [[CHICAGO]],
  [[CHICAGO, {lat: -33.87, lng: 151.21}]],
  [
    [
      {lat: 90, lng: -180},
      {lat: -90, lng: 180},
    ],
  ],
])('fitting shows all of %j', places => {
  const points = places.map(project);
  const box = boxInView(fitted(points, SIZE), SIZE);
  expect(points.filter(point => !isInBox(point, box))).toEqual([]);
});

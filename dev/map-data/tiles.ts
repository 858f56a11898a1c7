import {writeFile} from 'node:fs/promises';
import {encode} from '@googlemaps/polyline-codec';
import type {GeoJSON} from 'geojson';
import Slicer from 'geojson-vt';
import {groupBy} from '../../rules/collections';
import {type Point, project} from '../../src/features/map/camera';
import {
  childrenOf,
  EXTENT,
  lastZoomOf,
  LEVELS,
  LINE_KINDS,
  type LineKind,
  OVERLAP,
  type Path,
  type StoredTile,
  type StoredTown,
  type TileAddress,
  tileKey,
  type TileSet,
  type Town,
} from '../../src/features/map/tiles';
import {placeLabels} from './labels';
import {readLand, readLines} from './shapes';
import type {SourceTown} from './sources';

const FILE = 'src/assets/map/tiles.json';

/** How many people must live in a tile of each level for it to be split. */
const SPLIT_FROM: Record<number, number> = {
  0: 0,
  2: 1000,
  4: 100_000,
  6: 400_000,
};
const FIRST_LEVEL: Record<LineKind, number> = {country: 0, state: 2, county: 6};

/** In tile units: how far a line may stray, and the area of the least island and lake. */
const FINE = {tolerance: 2, island: 100, lake: 400};
const COARSE = {tolerance: 6, island: 600, lake: 4000};
/** How many people must live in a tile for it to be drawn finely. */
const FINE_FROM = 100_000;

type Slice = (address: TileAddress) => Path[][];

function slicerOf(shapes: GeoJSON, {tolerance} = FINE): Slice {
  const slicer = new Slicer(shapes, {
    extent: EXTENT,
    tolerance,
    buffer: OVERLAP,
    maxZoom: LEVELS.last + 1,
  });
  return ({z, x, y}) =>
    slicer.getTile(z, x, y)?.features.map(it => it.geometry as Path[]) ?? [];
}

const areaOf = (ring: Path): number =>
  Math.abs(
    ring.reduce((sum, [x, y], index) => {
      const [lastX = 0, lastY = 0] = ring.at(index - 1) ?? [];
      return sum + (x + lastX) * (y - lastY);
    }, 0),
  ) / 2;

/** A pond that its source has boiled down to a few corners. */
const isShard = (lake: Path): boolean =>
  lake.length <= 6 && lake.flat().every(at => at > 0 && at < EXTENT);

const writePaths = (paths: Path[]): string =>
  paths.map(path => encode(path, 0)).join(' ');

function landWriter(
  land: GeoJSON,
  detail: typeof FINE,
): (address: TileAddress) => string[] {
  const slice = slicerOf(land, detail);
  return address =>
    slice(address).flatMap(([shore = [], ...lakes]) =>
      areaOf(shore) < detail.island
        ? []
        : writePaths([
            shore,
            ...lakes.filter(
              lake => areaOf(lake) >= detail.lake && !isShard(lake),
            ),
          ]),
    );
}

const writeTown = (town: Town, {z, x, y}: TileAddress): StoredTown => [
  town.name,
  Math.round((town.x * 2 ** z - x) * EXTENT),
  Math.round((town.y * 2 ** z - y) * EXTENT),
  town.fromZoom,
];

const byTile = <Item extends Point>(items: Item[]): Map<string, Item[]> =>
  groupBy(items, ({x, y}) =>
    Array.from({length: LEVELS.last + 1}, (_, z) =>
      tileKey({z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z)}),
    ),
  );

const writeTile = (layers: [keyof StoredTile, {length: number}][]): string =>
  JSON.stringify(
    Object.fromEntries(layers.filter(([, layer]) => layer.length > 0)),
  );

export function makeTiles(towns: SourceTown[]): Promise<void> {
  const dwellers = byTile(towns.map(it => ({...it, ...project(it)})));
  const labels = byTile(placeLabels(towns));
  const land = readLand();
  const fineLand = landWriter(land, FINE);
  const coarseLand = landWriter(land, COARSE);
  const lines = readLines();
  const lineSlicers = LINE_KINDS.map(kind => ({
    kind,
    slice: slicerOf(lines[kind]),
  }));
  const set: TileSet = {};

  function add(address: TileAddress): void {
    const key = tileKey(address);
    const people = (dwellers.get(key) ?? []).reduce(
      (sum, it) => sum + it.population,
      0,
    );
    const isSplit = people >= (SPLIT_FROM[address.z] ?? Infinity);
    const named = (labels.get(key) ?? []).filter(
      town => !isSplit || town.fromZoom < lastZoomOf(address.z),
    );
    set[key] = writeTile([
      ['land', (people >= FINE_FROM ? fineLand : coarseLand)(address)],
      ['towns', named.map(town => writeTown(town, address))],
      ...lineSlicers
        .filter(({kind}) => address.z >= FIRST_LEVEL[kind])
        .map(({kind, slice}): [LineKind, string] => [
          kind,
          writePaths(slice(address).flat()),
        ]),
    ]);
    if (isSplit) {
      childrenOf(address).forEach(add);
    }
  }

  add({z: LEVELS.first, x: 0, y: 0});
  return writeFile(FILE, JSON.stringify(set));
}

import {decode} from '@googlemaps/polyline-codec';
import type {Box, Point} from './camera';

/** A tile of level z is one of 2^z by 2^z. Where people live, it splits into 16 of the next level. */
export const LEVELS = {first: 0, step: 2, last: 8} as const;
/** A tile's side, in the units of its contents. */
export const EXTENT = 2048;
/** How far its shapes reach into its neighbours, so that no seam shows. */
export const OVERLAP = 8;

/** In the order in which they are drawn. */
export const LINE_KINDS = ['county', 'state', 'country'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export interface TileAddress extends Point {
  z: number;
}

export type Path = [x: number, y: number][];
export type StoredTown = [name: string, x: number, y: number, fromZoom: number];

/** Paths are encoded polylines with a space between. Each piece of land is its shore, then its lakes. */
export interface StoredTile extends Partial<Record<LineKind, string>> {
  land?: string[];
  towns?: StoredTown[];
}

/** Each `StoredTile` is JSON text, parsed only when it comes into view. */
export type TileSet = Record<string, string>;

export interface Town extends Point {
  name: string;
  /** From this zoom on, its name overlaps no other. */
  fromZoom: number;
}

export interface Tile extends TileAddress {
  key: string;
  land: Path[][];
  lines: {kind: LineKind; paths: Path[]}[];
  towns: Town[];
}

export const tileKey = ({z, x, y}: TileAddress): string => `${z}/${x}/${y}`;

/** The zoom at which a level gives way to the next. */
export const lastZoomOf = (z: number): number => z + LEVELS.step + 1;

export function childrenOf({z, x, y}: TileAddress): TileAddress[] {
  const side = 2 ** LEVELS.step;
  return Array.from({length: side * side}, (_, index) => ({
    z: z + LEVELS.step,
    x: x * side + (index % side),
    y: y * side + Math.floor(index / side),
  }));
}

export const pointInWorld = (
  tile: TileAddress,
  x: number,
  y: number,
): Point => ({
  x: (tile.x + x / EXTENT) / 2 ** tile.z,
  y: (tile.y + y / EXTENT) / 2 ** tile.z,
});

const readPaths = (encoded: string | undefined): Path[] =>
  encoded?.split(' ').map(path => decode(path, 0)) ?? [];

const toEighths = (value: number): number => Math.round(value * 8) / 8;

/** Close up, a shore's corners would show. A cut stays within the overlap, so a tile's own corners are safe. */
const cutCorners = (ring: Path): Path =>
  ring.flatMap(([x, y], index): Path => {
    const [toX = x, toY = y] = ring[(index + 1) % ring.length] ?? [];
    const length = Math.hypot(toX - x, toY - y);
    const cut = Math.min(1 / 4, OVERLAP / length);
    return length === 0
      ? []
      : [cut, 1 - cut].map(share => [
          toEighths(x + (toX - x) * share),
          toEighths(y + (toY - y) * share),
        ]);
  });

const readTile = (address: TileAddress, stored: StoredTile): Tile => ({
  ...address,
  key: tileKey(address),
  land: (stored.land ?? [])
    .map(readPaths)
    .map(rings =>
      address.z === LEVELS.last ? rings.map(cutCorners).map(cutCorners) : rings,
    ),
  lines: LINE_KINDS.filter(kind => stored[kind]).map(kind => ({
    kind,
    paths: readPaths(stored[kind]),
  })),
  towns: (stored.towns ?? []).map(([name, x, y, fromZoom]) => ({
    ...pointInWorld(address, x, y),
    name,
    fromZoom,
  })),
});

function touches(tile: TileAddress, [northWest, southEast]: Box): boolean {
  const from = pointInWorld(tile, 0, 0);
  const to = pointInWorld(tile, EXTENT, EXTENT);
  return (
    from.x < southEast.x &&
    to.x > northWest.x &&
    from.y < southEast.y &&
    to.y > northWest.y
  );
}

/** The most detailed tiles that suit a zoom. They cover the box without overlap; those `atHand` are not decoded again. */
export function tilesIn(
  set: TileSet,
  box: Box,
  zoom: number,
  atHand: readonly Tile[] = [],
): Tile[] {
  const visit = (address: TileAddress): Tile[] => {
    const children = childrenOf(address).filter(
      child => touches(child, box) && tileKey(child) in set,
    );
    if (zoom >= lastZoomOf(address.z) && children.length > 0) {
      return children.flatMap(visit);
    }
    const key = tileKey(address);
    return [
      atHand.find(tile => tile.key === key) ??
        readTile(address, JSON.parse(set[key] ?? '{}')),
    ];
  };
  return visit({z: LEVELS.first, x: 0, y: 0});
}

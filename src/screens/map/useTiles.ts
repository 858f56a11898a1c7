import {startTransition, useEffect, useState} from 'react';
import {useDevice} from '../../context/device.context';
import type {TileSet} from '../../features/map/tiles';

export type Tiles = TileSet | 'failed' | undefined;

/** Loads the tiles before the map is opened. If that fails, each opening tries again. */
export function useTiles(isMapOpen: boolean): Tiles {
  const {loadTiles} = useDevice();
  const [tiles, setTiles] = useState<Tiles>();
  useEffect(() => {
    loadTiles()
      .catch(() => 'failed' as const)
      .then(loaded => startTransition(() => setTiles(loaded)));
  }, [loadTiles, isMapOpen]);
  return tiles;
}

import type {LoadTiles} from '../map-view';

export const loadTiles: LoadTiles = async () =>
  (await import('../../assets/map/tiles.json')).default;

import type {LoadTiles} from '../map-view';

export const loadTiles: LoadTiles = async () =>
  require('../../assets/map/tiles.json');

import tilesUrl from '../../assets/map/tiles.json?url';
import type {TileSet} from '../../features/map/tiles';
import type {LoadTiles} from '../map-view';

let loading: Promise<TileSet> | undefined;

// Imported as a script, they would hold the page up while it is compiled.
async function fetchTiles(): Promise<TileSet> {
  const response = await fetch(tilesUrl);
  if (!response.ok) {
    throw new Error(`The map's tiles answered ${response.status}`);
  }
  return response.json();
}

export const loadTiles: LoadTiles = () => {
  loading ??= fetchTiles();
  loading.catch(() => (loading = undefined));
  return loading;
};

import {type Box, boxInView, type Camera, isInBox, type Size} from './camera';
import {type Tile, type TileSet, tilesIn, type Town} from './tiles';

/** How far a scene reaches past each edge of the view, in points. */
const MARGIN = 240;

/** The part of the map that is drawn. While it covers the view, moving about draws nothing again. */
export interface Scene {
  /** What is drawn is placed from here. It changes only with the zoom, so a pan moves nothing that is already drawn. */
  origin: Camera;
  box: Box;
  tiles: Tile[];
  towns: Town[];
}

export function sceneAround(
  set: TileSet,
  camera: Camera,
  {width, height}: Size,
  last?: Scene,
): Scene {
  const box = boxInView(camera, {
    width: width + 2 * MARGIN,
    height: height + 2 * MARGIN,
  });
  const tiles = tilesIn(set, box, camera.zoom, last?.tiles);
  return {
    origin: last?.origin.zoom === camera.zoom ? last.origin : camera,
    box,
    tiles,
    towns: tiles
      .flatMap(tile => tile.towns)
      .filter(town => town.fromZoom <= camera.zoom && isInBox(town, box)),
  };
}

/** Whether a scene fills the view, enlarged or shrunk by no more than `zoomSlack` steps. */
export const serves = (
  scene: Scene,
  camera: Camera,
  size: Size,
  zoomSlack: number,
): boolean =>
  Math.abs(scene.origin.zoom - camera.zoom) <= zoomSlack &&
  boxInView(camera, size).every(corner => isInBox(corner, scene.box));

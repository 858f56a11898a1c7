import {useCallback, useEffect, useRef, useState} from 'react';
import type {Camera, Size} from '../../features/map/camera';
import {type Scene, sceneAround, serves} from '../../features/map/scene';
import type {TileSet} from '../../features/map/tiles';

const AT_REST_AFTER_MS = 90;
/** In zoom steps: how far a drawing is stretched during a move before it is made again. */
const STRETCH = 1;

type MoveCamera = (move: (camera: Camera) => Camera) => void;

interface SceneControls {
  scene: Scene;
  destination: Camera;
  onMove: (camera: Camera) => void;
  move: MoveCamera;
}

/** Keeps a scene around a map view's camera, and sends that camera places. */
export function useScene(
  tiles: TileSet,
  size: Size,
  start: () => Camera,
): SceneControls {
  const [destination, setDestination] = useState(start);
  const [scene, setScene] = useState(() =>
    sceneAround(tiles, destination, size),
  );
  const latest = useRef({camera: destination, scene});
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);

  const onMove = useCallback(
    (camera: Camera) => {
      const {current} = latest;
      const renew = (zoomSlack: number): void => {
        if (!serves(current.scene, camera, size, zoomSlack)) {
          current.scene = sceneAround(tiles, camera, size, current.scene);
          setScene(current.scene);
        }
      };
      current.camera = camera;
      renew(STRETCH);
      clearTimeout(resting.current);
      resting.current = setTimeout(() => renew(0), AT_REST_AFTER_MS);
    },
    [tiles, size],
  );
  const move = useCallback<MoveCamera>(
    toCamera => setDestination(toCamera(latest.current.camera)),
    [],
  );
  return {scene, destination, onMove, move};
}

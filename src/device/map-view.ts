import type {ReactElement} from 'react';
import type {Camera, Point, Size} from '../features/map/camera';
import type {Scene} from '../features/map/scene';
import type {TileSet} from '../features/map/tiles';

/** The tiles are megabytes, so the app starts without them. */
export type LoadTiles = () => Promise<TileSet>;

/** Every marker's picture has this size, and points with the middle of its foot. */
export const MARKER = {width: 56, height: 66, foot: 10} as const;

export interface MapMarker extends Point {
  key: string;
  label: string;
  picture: ReactElement;
  onPress?: () => void;
}

/** A view draws what it is handed, and lets the user move about. */
export interface MapViewProps {
  size: Size;
  /** The view starts here, and travels to each new one. */
  destination: Camera;
  scene: Scene;
  /** Later ones lie on top. */
  markers: readonly MapMarker[];
  onMove: (camera: Camera) => void;
}

import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Coordinates} from '../../../../models/coordinates';
import {IconButton} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {DragSurface} from '../../../components/DragSurface';
import {useDevice} from '../../../context/device.context';
import {
  type Camera,
  fitted,
  offsetOf,
  panned,
  type Point,
  project,
  type Size,
  ZOOM,
  zoomed,
} from '../../../features/map/camera';
import type {Cluster} from '../../../features/map/clusters';
import type {TileSet} from '../../../features/map/tiles';
import {type MapContents, useMarkers} from '../useMarkers';
import {useScene} from '../useScene';

/** How much of the map's foot a customer's card covers. */
const CARD_ROOM = 280;

export interface MapCanvasProps extends MapContents {
  /** The map starts on these places, and travels to each new list that has any. */
  focus: readonly Coordinates[];
  /** Several customers are picked together when they share a point. */
  onPick: (customerIds: string[]) => void;
  onLocate: () => void;
}

function clearOfCard(camera: Camera, {height}: Size, pin: Point): Camera {
  const lowest = Math.max(height / 2 - CARD_ROOM, -height / 8);
  const covered = offsetOf(pin, camera).y - lowest;
  return covered > 0 ? panned(camera, {x: 0, y: -covered}) : camera;
}

export function MapCanvas({
  tiles,
  size,
  focus,
  onPick,
  onLocate,
  ...contents
}: MapCanvasProps & {tiles: TileSet; size: Size}): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useDevice();
  const showing = (places: readonly Coordinates[]) => (): Camera =>
    fitted(places.map(project), size);
  const {move, ...view} = useScene(tiles, size, showing(focus));

  const shown = useRef(focus);
  useEffect(() => {
    if (shown.current !== focus && focus.length > 0) {
      shown.current = focus;
      move(showing(focus));
    }
  });

  const open = useCallback(
    ({pins, partsAt, ...point}: Cluster) => {
      if (partsAt === undefined) {
        onPick(pins.map(pin => pin.customer.id));
        move(camera => clearOfCard(camera, size, point));
      } else {
        const close = fitted(pins.map(project), size, ZOOM.most);
        move(() => ({...close, zoom: Math.max(close.zoom, partsAt)}));
      }
    },
    [move, size, onPick],
  );
  const markers = useMarkers(contents, view.scene, open);

  return (
    <>
      <View style={styles.controls}>
        <RowGroup>
          <IconButton
            label={t('map.zoomIn')}
            icon="plus"
            onPress={() => move(camera => zoomed(camera, 1))}
          />
          <IconButton
            label={t('map.zoomOut')}
            icon="minus"
            onPress={() => move(camera => zoomed(camera, -1))}
          />
        </RowGroup>
        <RowGroup>
          <IconButton
            label={t('map.fit')}
            icon="fit-to-screen-outline"
            onPress={() => move(showing(contents.pins))}
          />
          <IconButton
            label={t('map.locate')}
            icon="crosshairs-gps"
            onPress={onLocate}
          />
        </RowGroup>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <DragSurface>
          <MapView {...view} size={size} markers={markers} />
        </DragSurface>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // First in the order of a keyboard, ahead of what may be hundreds of pins.
  controls: {position: 'absolute', top: 12, right: 12, zIndex: 1, gap: 8},
});

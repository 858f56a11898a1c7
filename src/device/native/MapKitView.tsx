import {memo, type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import NativeMap, {
  type LatLng,
  LocalTile,
  Marker,
  Polygon,
  Polyline,
  type Region,
} from 'react-native-maps';
import {LINE_WIDTHS, townKey, townStyle} from '../../components/map/map-style';
import {useMapColors} from '../../components/map/useMapColors';
import {useTheme} from '../../context/theme.context';
import {
  EXTENT,
  type Path,
  pointInWorld,
  type Tile,
  type Town,
} from '../../features/map/tiles';
import {type MapMarker, type MapViewProps, MARKER} from '../map-view';
import {cameraOf, regionOf, toLatLng} from './map-regions';

/** With points halfway, since MapKit joins two points by the shorter way round the world. */
// prettier-ignore
const WHOLE_TILE: Path = [
  [0, 0], [EXTENT / 2, 0], [EXTENT, 0], [EXTENT, EXTENT], [EXTENT / 2, EXTENT], [0, EXTENT],
];

/** In metres: about the closest zoom that the tiles are made for. */
const ZOOM_RANGE = {minCenterCoordinateDistance: 10_000};
const PIN_OFFSET = {x: 0, y: MARKER.foot - MARKER.height / 2};
const NAME_OFFSET = {x: 0, y: 8};

const TileShapes = memo(function Shapes({tile}: {tile: Tile}): ReactElement {
  const map = useMapColors();
  const onGlobe = (path: Path): LatLng[] =>
    path.map(([x, y]) => toLatLng(pointInWorld(tile, x, y)));
  return (
    <>
      <Polygon
        coordinates={onGlobe(WHOLE_TILE)}
        fillColor={map.water}
        strokeColor="transparent"
      />
      {tile.land.map(([shore = [], ...lakes], index) => (
        <Polygon
          key={index}
          coordinates={onGlobe(shore)}
          holes={lakes.map(onGlobe)}
          fillColor={map.land}
          strokeColor="transparent"
        />
      ))}
      {tile.lines.flatMap(({kind, paths}) =>
        paths.map((path, index) => (
          <Polyline
            key={kind + index}
            coordinates={onGlobe(path)}
            strokeColor={map[kind]}
            strokeWidth={LINE_WIDTHS[kind]}
          />
        )),
      )}
    </>
  );
});

const TownName = memo(function Name({
  town,
  zoom,
}: {
  town: Town;
  zoom: number;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <Marker
      coordinate={toLatLng(town)}
      centerOffset={NAME_OFFSET}
      zIndex={0}
      style={styles.untouched}>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={townStyle(town, zoom, colors)}>
        {town.name}
      </Text>
    </Marker>
  );
});

const PlacedMarker = memo(function Placed({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const {label, picture, onPress} = marker;
  return (
    <Marker
      coordinate={toLatLng(marker)}
      centerOffset={PIN_OFFSET}
      zIndex={onPress ? 2 : 1}
      onPress={onPress}>
      <View accessible role={onPress ? 'button' : 'img'} aria-label={label}>
        {picture}
      </View>
    </Marker>
  );
});

/** The map view of iOS: our tiles as MapKit's shapes. */
export function MapKitView({
  size,
  destination,
  scene,
  markers,
  onMove,
}: MapViewProps): ReactElement {
  const {scheme} = useTheme();
  const map = useRef<NativeMap>(null);
  const reached = useRef(destination);
  const initialRegion = useRef(regionOf(destination, size));
  useEffect(() => {
    if (reached.current !== destination) {
      reached.current = destination;
      map.current?.animateToRegion(regionOf(destination, size));
    }
  }, [destination, size]);
  const report = (region: Region): void => onMove(cameraOf(region, size));

  return (
    <NativeMap
      ref={map}
      style={size}
      initialRegion={initialRegion.current}
      cameraZoomRange={ZOOM_RANGE}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      showsPointsOfInterests={false}
      onRegionChange={report}
      onRegionChangeComplete={report}>
      {/* A local tile layer replaces Apple's map, which MapKit then does not load. This one is empty. */}
      <LocalTile pathTemplate="/no-tiles/{z}/{x}/{y}" tileSize={256} />
      {scene.tiles.map(tile => (
        // A shape that changes colour comes to the top, so all are added again in their order.
        <TileShapes key={scheme + tile.key} tile={tile} />
      ))}
      {scene.towns.map(town => (
        <TownName key={townKey(town)} town={town} zoom={scene.origin.zoom} />
      ))}
      {markers.map(marker => (
        <PlacedMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  untouched: {pointerEvents: 'none'},
});

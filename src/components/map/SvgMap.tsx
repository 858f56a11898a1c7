import {
  memo,
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {type MapMarker, type MapViewProps, MARKER} from '../../device/map-view';
import {type Camera, offsetOf} from '../../features/map/camera';
import type {DragGuard} from '../media/drag-guard';
import {Touchable} from '../Touchable';
import {Steering} from './steering';
import {SvgScene} from './SvgScene';
import {useMapColors} from './useMapColors';

interface PlacedMarkerProps {
  marker: MapMarker;
  origin: Camera;
  guard: DragGuard;
}

const PlacedMarker = memo(function Placed({
  marker,
  origin,
  guard,
}: PlacedMarkerProps): ReactElement {
  const {label, picture, onPress} = marker;
  const {x, y} = offsetOf(marker, origin);
  const style = [styles.marker, {left: Math.round(x), top: Math.round(y)}];
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={guard.tapOnly(onPress)}
      style={style}>
      {picture}
    </Touchable>
  ) : (
    <View role="img" aria-label={label} style={style}>
      {picture}
    </View>
  );
});

/** The map view of Android and browsers. A move only shifts and scales what is already drawn. */
export function SvgMap({
  size,
  destination,
  scene,
  markers,
  onMove,
  ref,
}: MapViewProps & {ref?: Ref<Steering>}): ReactElement {
  const backgroundColor = useMapColors().water;
  const [camera, setCamera] = useState(destination);
  const [steering] = useState(() => new Steering(destination, setCamera));
  const gestures = useMemo(() => steering.gesturesFor(size), [steering, size]);
  useImperativeHandle(ref, () => steering, [steering]);
  useEffect(() => onMove(camera), [onMove, camera]);
  useEffect(() => {
    steering.glideTo(destination);
    return steering.stop;
  }, [steering, destination]);

  const {origin} = scene;
  const placedMarkers = useMemo(
    () =>
      markers.map(marker => (
        <PlacedMarker
          key={marker.key}
          marker={marker}
          origin={origin}
          guard={steering.guard}
        />
      )),
    [markers, origin, steering],
  );
  const {x, y} = offsetOf(origin, camera);
  const transform = [
    // Whole points keep the lettering sharp.
    {translateX: Math.round(size.width / 2 + x)},
    {translateY: Math.round(size.height / 2 + y)},
    {scale: 2 ** (camera.zoom - origin.zoom)},
  ];

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={[size, {backgroundColor}]}>
        <View style={[styles.origin, {transform}]}>
          <SvgScene scene={scene} />
          {placedMarkers}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A hidden back face gives it a layer of its own, which a browser moves without painting.
  origin: {width: 0, height: 0, backfaceVisibility: 'hidden'},
  marker: {
    position: 'absolute',
    width: MARKER.width,
    height: MARKER.height,
    marginLeft: -MARKER.width / 2,
    marginTop: MARKER.foot - MARKER.height,
  },
});

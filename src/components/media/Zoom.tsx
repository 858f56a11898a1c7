import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Dimensions} from '../../../models/media';
import type {Point} from '../../../rules/boxes';
import {useDevice} from '../../context/device.context';
import {DragGuardContext} from './drag-guard';
import {CLIPPED, GLIDE} from './Pager';
import {useHeldSwipe, usePageSetting} from './pager.context';
import {
  fitted,
  keptInFrame,
  type Viewpoint,
  WHOLE,
  zoomedAt,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
const COAST_SECONDS = 0.08;

interface ZoomProps {
  /** The children fill a centred box of these proportions, or else the whole frame. */
  aspectRatio?: number;
  children: ReactNode;
}

/** Fills its parent. Zooms by pinch, double tap or wheel, and then follows a drag. */
export function Zoom({aspectRatio, children}: ZoomProps): ReactElement {
  const {isCurrent, isInScroll} = usePageSetting();
  const {watchWheel} = useDevice();
  const element = useRef<View>(null);
  const guard = useContext(DragGuardContext);
  const [frame, setFrame] = useState<Dimensions>({width: 0, height: 0});
  const [isZoomed, setZoomed] = useState(false);
  const view = useRef(WHOLE);
  const between = useRef<Point>(WHOLE);
  const shown = useSharedValue({...WHOLE});
  const content = fitted(frame, aspectRatio);
  useHeldSwipe(isZoomed);

  useEffect(() => {
    view.current = WHOLE;
    shown.set({...WHOLE});
    setZoomed(false);
  }, [isCurrent, frame.width, frame.height, shown]);

  function moveTo(wanted: Viewpoint, pace?: 'glide'): void {
    view.current = keptInFrame(wanted, content, frame);
    const next = {...view.current};
    shown.set(pace ? withTiming(next, GLIDE) : next);
    setZoomed(next.scale > 1);
  }

  function zoomBy(factor: number, {x, y}: Point, pace?: 'glide'): void {
    const focus = {x: x - frame.width / 2, y: y - frame.height / 2};
    moveTo(zoomedAt(view.current, factor, focus), pace);
  }

  function shiftBy(right: number, down: number, pace?: 'glide'): void {
    const {scale, x, y} = view.current;
    moveTo({scale, x: x + right, y: y + down}, pace);
  }

  useEffect(() =>
    element.current
      ? watchWheel?.(element.current, isInScroll, zoomBy)
      : undefined,
  );

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // The gesture's own focal point is from the window's corner in a browser, and the view's on a tablet.
    .onTouchesMove(({allTouches: [one, other]}) => {
      if (one && other) {
        between.current = {x: (one.x + other.x) / 2, y: (one.y + other.y) / 2};
      }
    })
    .onChange(({scaleChange}) => zoomBy(scaleChange, between.current));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onStart(guard.onDragStart)
    .onChange(({changeX, changeY}) => shiftBy(changeX, changeY))
    .onEnd(({velocityX, velocityY}) => {
      shiftBy(velocityX * COAST_SECONDS, velocityY * COAST_SECONDS, 'glide');
      guard.onDragEnd();
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(tap => zoomBy(isZoomed ? 0 : DOUBLE_TAP_SCALE, tap, 'glide'));

  const transform = useAnimatedStyle(() => {
    const {scale, x, y} = shown.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  }, [shown]);

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={isInScroll && !isZoomed ? 'pan-y' : 'none'}>
      <View
        ref={element}
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setFrame(layout)
        }
        style={styles.frame}>
        <Animated.View style={[content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    ...CLIPPED,
  },
});

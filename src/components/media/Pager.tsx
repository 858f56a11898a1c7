import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Dimensions} from '../../../models/media';
import {clamp} from '../../../rules/clamp';
import {DragGuard, DragGuardContext} from './drag-guard';
import {PageContext, type PageSetting} from './pager.context';

export const GLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};
const TURNS_AFTER = 70;
/** A flick counts for as far as it would carry in this long. */
const FLICK_SECONDS = 0.15;
const GIVE_AT_THE_ENDS = 0.25;
const ARROW_STEPS: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

/** A browser scrolls what is only hidden, to show whatever in it takes the focus. */
export const CLIPPED = {
  overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
} as ViewStyle;

interface SlideProps extends PageSetting {
  at: number;
  width: number;
  position: SharedValue<number>;
  children: ReactNode;
}

function Slide(props: SlideProps): ReactElement {
  const {at, width, position, isCurrent, isInScroll, holdSwipe} = props;
  const place = useAnimatedStyle(
    () => ({transform: [{translateX: (at - position.get()) * width}]}),
    [at, position, width],
  );
  const setting = useMemo(
    () => ({isCurrent, isInScroll, holdSwipe}),
    [isCurrent, isInScroll, holdSwipe],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, place]}>
      {/* In a browser, `inert` keeps the Tab key off a page that is out of sight. */}
      <View
        aria-hidden={!isCurrent}
        {...{inert: !isCurrent}}
        style={styles.frame}>
        <PageContext value={setting}>{props.children}</PageContext>
      </View>
    </Animated.View>
  );
}

interface PagerProps {
  label: string;
  count: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (index: number, size: Dimensions) => ReactNode;
  isInScroll?: boolean;
  /** So that the arrow keys work at once. */
  takesFocus?: boolean;
}

/** Fills its parent with pages to swipe through. Only the current one and its neighbours are mounted. */
export function Pager(props: PagerProps): ReactElement {
  const {label, count, index, onIndexChange, renderPage} = props;
  const {isInScroll = false, takesFocus} = props;
  const frame = useRef<View>(null);
  const [size, setSize] = useState<Dimensions>();
  const [isHeld, holdSwipe] = useState(false);
  const [guard] = useState(() => new DragGuard());
  const position = useSharedValue(index);

  useLayoutEffect(() => {
    const isNear = Math.abs(index - position.get()) < 2;
    position.set(isNear ? withTiming(index, GLIDE) : index);
  }, [index, position]);

  useEffect(() => {
    if (takesFocus) {
      frame.current?.focus();
    }
  }, [takesFocus]);

  function turnBy(steps: number): void {
    const next = clamp(index + steps, 0, count - 1);
    position.set(withTiming(next, GLIDE));
    if (next !== index) {
      onIndexChange(next);
    }
  }

  function onKeyDown({key}: {key: string}): void {
    if (ARROW_STEPS[key]) {
      frame.current?.focus();
      turnBy(ARROW_STEPS[key]);
    }
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isHeld && count > 1)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .failOffsetY(isInScroll ? [-12, 12] : [-80, 80])
    .onStart(guard.onDragStart)
    .onUpdate(({translationX}) => {
      const dragged = index - translationX / (size?.width ?? 1);
      const inRange = clamp(dragged, 0, count - 1);
      position.set(inRange + (dragged - inRange) * GIVE_AT_THE_ENDS);
    })
    .onEnd(({translationX, velocityX}, isFinished) => {
      const reach = isFinished ? translationX + velocityX * FLICK_SECONDS : 0;
      turnBy(Math.abs(reach) > TURNS_AFTER ? -Math.sign(reach) : 0);
      guard.onDragEnd();
    });

  const mounted = [index - 1, index, index + 1].filter(
    at => at >= 0 && at < count,
  );
  return (
    <GestureDetector
      gesture={swipe}
      touchAction={isInScroll ? 'pan-y' : 'none'}>
      <View collapsable={false} style={styles.frame}>
        <View
          ref={frame}
          role="group"
          aria-label={label}
          tabIndex={0}
          {...{onKeyDown}}
          // A screen that another covers has no width in a browser.
          onLayout={({nativeEvent: {layout}}) =>
            layout.width > 0 && setSize(layout)
          }
          style={[styles.frame, takesFocus && styles.noRing]}>
          <DragGuardContext value={guard}>
            {size &&
              mounted.map(at => (
                <Slide
                  key={at}
                  at={at}
                  width={size.width}
                  position={position}
                  isCurrent={at === index}
                  isInScroll={isInScroll}
                  holdSwipe={holdSwipe}>
                  {renderPage(at, size)}
                </Slide>
              ))}
          </DragGuardContext>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, ...CLIPPED},
  noRing: {outlineStyle: 'solid', outlineWidth: 0},
});

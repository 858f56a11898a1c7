import {Gesture, type SimultaneousGesture} from 'react-native-gesture-handler';
import {
  between,
  type Camera,
  panned,
  type Point,
  type Size,
  zoomed,
} from '../../features/map/camera';
import {DragGuard} from '../media/drag-guard';

const GLIDE_MS = 280;
const COAST_SECONDS = 0.1;

/** Moves a camera as the user's fingers do, or in a glide. */
export class Steering {
  readonly guard = new DragGuard();
  private frame = 0;

  constructor(
    private camera: Camera,
    private readonly onMove: (camera: Camera) => void,
  ) {}

  stop = (): void => cancelAnimationFrame(this.frame);

  glideTo(to: Camera): void {
    const from = this.camera;
    let start: number | undefined;
    const step = (now: number): void => {
      start ??= now;
      const left = 1 - (now - start) / GLIDE_MS;
      this.jumpTo(left > 0 ? between(from, to, 1 - left ** 3) : to);
      if (left > 0) {
        this.frame = requestAnimationFrame(step);
      }
    };
    this.stop();
    if (from !== to) {
      this.frame = requestAnimationFrame(step);
    }
  }

  /** The camera, zoomed about a point measured from the view's corner. */
  zoomedAt({x, y}: Point, steps: number, {width, height}: Size): Camera {
    return zoomed(this.camera, steps, {x: x - width / 2, y: y - height / 2});
  }

  jumpTo(camera: Camera): void {
    this.stop();
    this.camera = camera;
    this.onMove(camera);
  }

  gesturesFor(size: Size): SimultaneousGesture {
    let focus = {x: size.width / 2, y: size.height / 2};
    return Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onStart(this.guard.onDragStart)
        .onChange(drag =>
          this.jumpTo(panned(this.camera, {x: drag.changeX, y: drag.changeY})),
        )
        .onEnd(({velocityX, velocityY}) => {
          const coast = {
            x: velocityX * COAST_SECONDS,
            y: velocityY * COAST_SECONDS,
          };
          this.glideTo(panned(this.camera, coast));
          this.guard.onDragEnd();
        }),
      Gesture.Pinch()
        .runOnJS(true)
        // In a browser, the gesture's own focal point is not measured from the view.
        .onTouchesMove(({allTouches: [a, b]}) => {
          focus = a && b ? {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2} : focus;
        })
        .onChange(pinch =>
          this.jumpTo(this.zoomedAt(focus, Math.log2(pinch.scaleChange), size)),
        ),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(24)
        .onStart(tap => this.glideTo(this.zoomedAt(tap, 1, size))),
    );
  }
}

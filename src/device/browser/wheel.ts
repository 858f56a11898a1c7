import type {WatchWheel} from '../media';

const PIXELS_TO_DOUBLE = 300;
// A trackpad reports a pinch as small turns of the wheel with Control held.
const PINCH_PIXELS_TO_DOUBLE = 70;
const MOST_AT_ONCE = 1.5;

export const watchWheel: WatchWheel = (view, isInScroll, onZoom) => {
  const element = view as unknown as HTMLElement;
  function zoom(event: WheelEvent): void {
    if (isInScroll && !event.ctrlKey) {
      return;
    }
    event.preventDefault();
    const {left, top} = element.getBoundingClientRect();
    const unit = event.ctrlKey ? PINCH_PIXELS_TO_DOUBLE : PIXELS_TO_DOUBLE;
    const growth = Math.min(2 ** (Math.abs(event.deltaY) / unit), MOST_AT_ONCE);
    onZoom(event.deltaY < 0 ? growth : 1 / growth, {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  }
  element.addEventListener('wheel', zoom, {passive: false});
  return () => element.removeEventListener('wheel', zoom);
};

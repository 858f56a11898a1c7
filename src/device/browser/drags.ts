import type {ClaimDrags} from '../drags';

/** A finger that moves less is tapping, and must still make its click. */
const DRAG_FROM = 16;

// After a quick drag, Chrome flings even what cannot scroll, and spends the
// next tap on stopping that. A drag that is marked as handled starts no fling.
export const claimDrags: ClaimDrags = view => {
  const element = view as unknown as HTMLElement;
  const claim = new AbortController();
  const {signal} = claim;
  let start = {clientX: 0, clientY: 0};
  const hasMoved = ({clientX, clientY}: Touch): boolean =>
    Math.hypot(clientX - start.clientX, clientY - start.clientY) > DRAG_FROM;
  element.addEventListener('pointerdown', event => (start = event), {signal});
  element.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && [...event.touches].some(hasMoved)) {
        event.preventDefault();
      }
    },
    {signal, passive: false},
  );
  return () => claim.abort();
};

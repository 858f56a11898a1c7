import {type ReactElement, useEffect, useRef} from 'react';
import type {Steering} from '../../components/map/steering';
import {SvgMap} from '../../components/map/SvgMap';
import type {MapViewProps} from '../map-view';

/** For one step of zoom. A pinch on a trackpad arrives as small turns with Ctrl held. */
const TURN = {wheel: 200, pinch: 50};

// With `hidden`, the frame would scroll to a pin that takes the focus.
const FRAME = {overflow: 'clip', cursor: 'grab'};

/** The SVG map, with a wheel that zooms. */
export function MapView(props: MapViewProps): ReactElement {
  const {size} = props;
  const frame = useRef<HTMLDivElement>(null);
  const steering = useRef<Steering>(null);

  useEffect(() => {
    function zoom(this: HTMLElement, event: WheelEvent): void {
      event.preventDefault();
      const {left, top} = this.getBoundingClientRect();
      const focus = {x: event.clientX - left, y: event.clientY - top};
      const steps = -event.deltaY / (event.ctrlKey ? TURN.pinch : TURN.wheel);
      steering.current?.jumpTo(steering.current.zoomedAt(focus, steps, size));
    }
    // React's own wheel listener is passive, and could not keep the page from zooming.
    const element = frame.current;
    element?.addEventListener('wheel', zoom, {passive: false});
    return () => element?.removeEventListener('wheel', zoom);
  }, [size]);

  return (
    <div ref={frame} style={FRAME}>
      <SvgMap {...props} ref={steering} />
    </div>
  );
}

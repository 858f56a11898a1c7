import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import type {CameraFault, CodeCameraProps} from '../../scanning';
import {readFrames} from './read-frames';

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function CodeCamera({onFrame, onFault}: CodeCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const see = useEffectEvent(onFrame);
  // A page that is not served over HTTPS is shown no devices at all.
  const fail = useEffectEvent(({name}: Error) =>
    onFault(navigator.mediaDevices ? (FAULTS[name] ?? 'failed') : 'missing'),
  );
  useEffect(() => {
    const reading = new AbortController();
    if (video.current) {
      readFrames(video.current, codes => see(codes), reading.signal).catch(
        error => fail(error),
      );
    }
    return () => reading.abort();
  }, []);
  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />
  );
}

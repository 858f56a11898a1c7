import type {CSSProperties, ReactElement} from 'react';
import type {VideoViewProps} from '../media';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

export function VideoView({
  label,
  source,
  onError,
}: VideoViewProps): ReactElement {
  return (
    <video
      aria-label={label}
      src={source.uri}
      controls
      controlsList="nodownload"
      autoPlay
      playsInline
      onError={onError}
      style={FILL}
    />
  );
}

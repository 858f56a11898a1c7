import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {LOGO} from '../assets/logo';

export function Logo({
  size,
  isRound,
}: {
  size: number;
  isRound?: boolean;
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.size / (isRound ? 2 : 4)}
        fill={LOGO.ground}
      />
      {LOGO.shapes.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}

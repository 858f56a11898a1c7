import {memo, type ReactElement} from 'react';
import Svg, {Circle, Path, Rect, Text} from 'react-native-svg';
import {useMapColors} from '../../../components/map/useMapColors';
import {useTheme} from '../../../context/theme.context';
import {MARKER} from '../../../device/map-view';
import {FONTS} from '../../../utils/theme';

const FRAME = {width: MARKER.width, height: MARKER.height};
const MIDDLE = MARKER.width / 2;
const TIP = MARKER.height - MARKER.foot;
const HEAD = TIP - 25;

const DROP = `M${MIDDLE} ${TIP}c-4-7-15-14-15-25a15 15 0 0 1 30 0c0 11-11 18-15 25z`;
const BUBBLE = `M${MIDDLE} ${TIP}l-7-10h-3a15 15 0 0 1 0-30h20a15 15 0 0 1 0 30h-3z`;

const LONGEST_TAG = 7;

function Lettering({
  text,
  y,
  size,
}: {
  text: string;
  y: number;
  size: number;
}): ReactElement {
  return (
    <Text
      x={MIDDLE}
      y={y + size * 0.36}
      textAnchor="middle"
      fontFamily={FONTS.extraBold}
      fontSize={size}
      fill={useTheme().colors.onFill}>
      {text}
    </Text>
  );
}

/** The numbers of the stops within a cluster. */
function StopTag({
  numbers,
  fill,
}: {
  numbers: string;
  fill: string;
}): ReactElement {
  const text =
    numbers.length > LONGEST_TAG
      ? `${numbers.slice(0, numbers.lastIndexOf(',', LONGEST_TAG - 1))}…`
      : numbers;
  const width = 12 + text.length * 6;
  return (
    <>
      <Rect
        x={MIDDLE - width / 2}
        y={2}
        width={width}
        height={18}
        rx={9}
        fill={fill}
        stroke={useTheme().colors.onFill}
        strokeWidth={1.5}
      />
      <Lettering text={text} y={11} size={11} />
    </>
  );
}

interface PinPictureProps {
  /** How many customers it stands for. */
  count: number;
  /** Of the trip's stops among them, and whether all of those are done. */
  numbers: string;
  isDone: boolean;
  isChosen: boolean;
}

export const PinPicture = memo(function Picture({
  count,
  numbers,
  isDone,
  isChosen,
}: PinPictureProps): ReactElement {
  const {colors} = useTheme();
  const isCluster = count > 1;
  const map = useMapColors();
  const stopFill = isDone ? map.doneStop : map.stop;
  const text = isCluster ? String(count) : numbers;
  return (
    <Svg {...FRAME}>
      {isChosen && (
        <Circle
          cx={MIDDLE}
          cy={HEAD}
          r={MIDDLE - 1}
          stroke={colors.ink.primary}
          strokeWidth={2}
          fill={colors.primary}
          fillOpacity={0.3}
        />
      )}
      <Path
        d={isCluster ? BUBBLE : DROP}
        fill={numbers && !isCluster ? stopFill : colors.primaryFill}
        stroke={colors.onFill}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {text ? (
        <Lettering text={text} y={HEAD} size={14} />
      ) : (
        <Circle cx={MIDDLE} cy={HEAD} r={5} fill={colors.onFill} />
      )}
      {isCluster && numbers !== '' && (
        <StopTag numbers={numbers} fill={stopFill} />
      )}
    </Svg>
  );
});

export function HerePicture(): ReactElement {
  const {colors} = useTheme();
  const dot = {cx: MIDDLE, cy: TIP, fill: useMapColors().here};
  return (
    <Svg {...FRAME}>
      <Circle {...dot} r={MARKER.foot} opacity={0.35} />
      <Circle {...dot} r={6} stroke={colors.onFill} strokeWidth={2} />
    </Svg>
  );
}

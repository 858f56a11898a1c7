import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Box, Point} from '../../../../rules/boxes';
import {type Grip, gripAt} from '../../../../rules/hotspots';
import {DragSurface} from '../../../components/DragSurface';
import {useTheme} from '../../../context/theme.context';
import {SIZES} from '../../../utils/theme';
import {HotspotOutlines} from './HotspotOutlines';

/** A finger that moves less than this has only tapped. */
const DRAG_FROM = 6;
const REACH = SIZES.target / 2;

/** An index past the last is a new hotspot. */
export interface Placement {
  index: number;
  box: Box;
}

interface HotspotCanvasProps {
  shape: number;
  spots: readonly Box[];
  chosenIndex: number | undefined;
  onChoose: (index: number | undefined) => void;
  onPlace: (placement: Placement) => void;
  /** The page's image. */
  children: ReactNode;
}

/** A page on which one drag, by finger or mouse, draws, moves or resizes a hotspot. */
export function HotspotCanvas({
  shape,
  spots,
  chosenIndex,
  onChoose,
  onPlace,
  children,
}: HotspotCanvasProps): ReactElement {
  const {colors} = useTheme();
  const [room, setRoom] = useState({width: 0, height: 0});
  const [dragged, setDragged] = useState<Placement>();
  const grip = useRef<Grip>(undefined);
  const margins = 2 * SIZES.pagePadding;
  const height = Math.max(
    1,
    Math.min(room.height - margins, (room.width - margins) / shape),
  );
  const width = height * shape;

  const onPage = ({x, y}: Point): Point => ({
    x: (x - room.width / 2) / width + 0.5,
    y: (y - room.height / 2) / height + 0.5,
  });
  const placementAt = (point: Point): Placement | undefined =>
    grip.current && {
      index: grip.current.index ?? spots.length,
      box: grip.current.boxAt(onPage(point)),
    };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_FROM)
    .maxPointers(1)
    .onBegin(point => {
      grip.current = gripAt(spots, chosenIndex, onPage(point), {
        x: REACH / width,
        y: REACH / height,
      });
      onChoose(grip.current.index);
    })
    .onUpdate(point => setDragged(placementAt(point)))
    .onEnd((point, isFinished) => {
      const placement = placementAt(point);
      if (placement && isFinished) {
        onPlace(placement);
      }
    })
    .onFinalize(() => setDragged(undefined));

  const shown = [...spots];
  if (dragged) {
    shown[dragged.index] = {...spots[dragged.index], ...dragged.box};
  }
  return (
    <DragSurface>
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}
          style={styles.room}>
          <View style={{width, height, boxShadow: colors.shadow}}>
            {children}
            <HotspotOutlines
              spots={shown}
              chosenIndex={dragged?.index ?? chosenIndex}
            />
          </View>
        </View>
      </GestureDetector>
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
});

import {memo, type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import {useTheme} from '../../context/theme.context';
import {type Camera, offsetOf, worldWidth} from '../../features/map/camera';
import type {Scene} from '../../features/map/scene';
import {
  EXTENT,
  type Path as Points,
  pointInWorld,
  type Tile,
  type Town,
} from '../../features/map/tiles';
import {LINE_WIDTHS, townKey, townStyle} from './map-style';
import {useMapColors} from './useMapColors';

/** It takes its paint from its group, so a zoom leaves it as it is. */
const Outline = memo(function Drawn({paths}: {paths: Points[]}): ReactElement {
  return <Path d={paths.map(path => `M${path.join(' ')}`).join('')} />;
});

const TileShapes = memo(function Shapes({
  tile,
  origin,
}: {
  tile: Tile;
  origin: Camera;
}): ReactElement {
  const map = useMapColors();
  const shores = useMemo(() => tile.land.flat(), [tile]);
  const {x, y} = offsetOf(pointInWorld(tile, 0, 0), origin);
  const scale = worldWidth(origin.zoom - tile.z) / EXTENT;
  return (
    <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale})`}>
      {shores.length > 0 && (
        <G fill={map.land} fillRule="evenodd">
          <Outline paths={shores} />
        </G>
      )}
      {tile.lines.map(({kind, paths}) => (
        <G
          key={kind}
          fill="none"
          stroke={map[kind]}
          strokeWidth={LINE_WIDTHS[kind] / scale}
          strokeLinejoin="bevel">
          <Outline paths={paths} />
        </G>
      ))}
    </G>
  );
});

/** It hangs under its point, where the town's pin does not cover it. */
const TownName = memo(function Name({
  town,
  origin,
}: {
  town: Town;
  origin: Camera;
}): ReactElement {
  const {colors} = useTheme();
  const map = useMapColors();
  const {color, ...font} = townStyle(town, origin.zoom, colors);
  const {x, y} = offsetOf(town, origin);
  const text = {
    ...font,
    x,
    y: y + font.fontSize,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      <Text
        {...text}
        fill="none"
        stroke={map.land}
        strokeWidth={3}
        strokeLinejoin="round">
        {town.name}
      </Text>
      <Text {...text} fill={color}>
        {town.name}
      </Text>
    </>
  );
});

/** Land, borders and town names, placed from the scene's origin. */
export const SvgScene = memo(function Drawing({
  scene,
}: {
  scene: Scene;
}): ReactElement {
  const {origin, box, tiles, towns} = scene;
  const from = offsetOf(box[0], origin);
  const to = offsetOf(box[1], origin);
  const [left, top] = [Math.floor(from.x), Math.floor(from.y)];
  const [width, height] = [Math.ceil(to.x - from.x), Math.ceil(to.y - from.y)];
  return (
    <View aria-hidden style={[styles.sheet, {left, top}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}>
        {tiles.map(tile => (
          <TileShapes key={tile.key} tile={tile} origin={origin} />
        ))}
        {towns.map(town => (
          <TownName key={townKey(town)} town={town} origin={origin} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {position: 'absolute', pointerEvents: 'none'},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {Box} from '../../../../rules/boxes';
import {cornersOf} from '../../../../rules/hotspots';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {selectTable} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {percent, shapeAt, viewAt} from '../place-on-page';

const HANDLE = 16;

interface HotspotOutlinesProps {
  /** One that is being drawn has no product yet. */
  spots: readonly (Box & {productId?: string})[];
  chosenIndex: number | undefined;
}

/** Each hotspot with its SKU, and handles on the chosen one. It only draws: the canvas under it takes the touches. */
export function HotspotOutlines({
  spots,
  chosenIndex,
}: HotspotOutlinesProps): ReactElement {
  const {colors} = useTheme();
  const products = useAppSelector(selectTable.products);
  const chosen = spots[chosenIndex ?? -1];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%">
        {spots.map((spot, index) => (
          <Rect
            key={index}
            {...shapeAt(spot)}
            fill={colors.primary}
            fillOpacity={spot === chosen ? 0.22 : 0.08}
            stroke={colors.primary}
            strokeWidth={spot === chosen ? 3 : 1.5}
          />
        ))}
      </Svg>
      {spots.map((spot, index) => (
        <View key={index} style={[viewAt(spot), styles.spot]}>
          <Text
            variant="label"
            tone="onFill"
            numberOfLines={1}
            style={[styles.sku, {backgroundColor: colors.primaryFill}]}>
            {products.get(spot.productId ?? '')?.sku}
          </Text>
        </View>
      ))}
      {chosen &&
        cornersOf(chosen).map(({x, y}, corner) => (
          <View
            key={corner}
            style={[
              styles.handle,
              {
                left: percent(x),
                top: percent(y),
                backgroundColor: colors.onFill,
                borderColor: colors.primary,
              },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  spot: {alignItems: 'flex-start', overflow: 'hidden'},
  sku: {paddingHorizontal: 6, letterSpacing: 0},
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderWidth: 3,
    borderRadius: HANDLE / 2,
  },
});

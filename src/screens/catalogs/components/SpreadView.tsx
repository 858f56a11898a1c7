import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CatalogPage} from '../../../../models/catalog';
import type {Spread} from '../../../../rules/spreads';
import {Zoom} from '../../../components/media/Zoom';
import {useTheme} from '../../../context/theme.context';
import type {OnMeasured} from '../hooks/usePageShapes';
import {Hotspots} from './Hotspots';
import {PageImage} from './PageImage';

interface SpreadViewProps {
  spread: Spread;
  pages: readonly CatalogPage[];
  shapes: readonly number[];
  onMeasured: OnMeasured;
}

/** One page, or two facing ones, that zoom together. */
export const SpreadView = memo(function FacingPages({
  spread,
  pages,
  shapes,
  onMeasured,
}: SpreadViewProps): ReactElement {
  const {colors} = useTheme();
  const shown = spread.flatMap(index => {
    const page = pages[index];
    return page ? {page, index, shape: shapes[index] ?? 1} : [];
  });
  const aspectRatio = shown.reduce((sum, {shape}) => sum + shape, 0);
  return (
    <Zoom aspectRatio={aspectRatio}>
      <View className="flex-1 flex-row">
        {shown.map(({page, index, shape}, side) => (
          <View key={index} style={{flex: shape / aspectRatio}}>
            <PageImage page={page} index={index} onMeasured={onMeasured} />
            {side > 0 && (
              <View
                style={[styles.fold, {backgroundColor: colors.fillShade}]}
              />
            )}
            <Hotspots hotspots={page.hotspots} />
          </View>
        ))}
      </View>
    </Zoom>
  );
});

const styles = StyleSheet.create({
  fold: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
  },
});

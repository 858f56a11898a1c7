import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import type {Size} from '../../../features/map/camera';
import {RADII} from '../../../utils/theme';
import type {Tiles} from '../useTiles';
import {MapCanvas, type MapCanvasProps} from './MapCanvas';

/** Fills its parent with the map, once the tiles are loaded. A `remark` stands in its corner. */
export function CustomerMap({
  tiles,
  remark,
  ...canvas
}: MapCanvasProps & {tiles: Tiles; remark?: string}): ReactElement {
  const {t} = useTranslation();
  const backgroundColor = useTheme().colors.page;
  const [size, setSize] = useState<Size>();

  function measure({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const {width, height} = layout;
    // In a browser, a screen that another covers has no size.
    if (height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({width, height});
    }
  }

  if (tiles === 'failed') {
    return (
      <EmptyState
        icon="map-outline"
        accent="warning"
        title={t('map.failedTitle')}
        message={t('map.failedMessage')}
      />
    );
  }
  const note = tiles ? remark : t('map.loading');
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      onLayout={measure}
      className="flex-1 overflow-hidden">
      {size && tiles ? (
        <MapCanvas {...canvas} tiles={tiles} size={size} />
      ) : (
        <View
          role="progressbar"
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}>
          <Skeleton height={size?.height ?? 0} radius={0} />
        </View>
      )}
      {note && (
        <Card style={styles.remark}>
          <Text variant="smallBold" tone="soft">
            {note}
          </Text>
        </Card>
      )}
      <Text
        variant="small"
        tone="muted"
        style={[styles.credits, {backgroundColor}]}>
        {t('map.credits')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: {
    position: 'absolute',
    top: 12,
    left: 12,
    maxWidth: '75%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 8,
    borderTopLeftRadius: RADII.badge,
    fontSize: 10,
  },
});

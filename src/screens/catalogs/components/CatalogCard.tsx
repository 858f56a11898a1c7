import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Catalog} from '../../../../models/catalog';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {usePageShapes} from '../hooks/usePageShapes';
import {CATALOG_ICON, PageImage} from './PageImage';

export const CAPTION_HEIGHT = 88;
const MARGIN = 24;

interface CatalogCardProps {
  catalog: Catalog;
  /** Of the square in which the cover stands. */
  side: number;
  onPress: () => void;
  /** Stands beside the title. */
  children: ReactNode;
}

export function CatalogCard({
  catalog: {title, pages},
  side,
  onPress,
  children,
}: CatalogCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [[shape = 1], onMeasured] = usePageShapes(pages);
  const [cover] = pages;
  const height = (side - 2 * MARGIN) / Math.max(shape, 1);
  const products = new Set(
    pages.flatMap(page => page.hotspots.map(spot => spot.productId)),
  );
  return (
    <Card isLarge className="flex-1 overflow-hidden">
      <Touchable
        aria-label={title}
        onPress={onPress}
        style={[styles.stand, {backgroundColor: colors.raised}]}>
        {cover ? (
          <View
            style={[
              styles.cover,
              {width: height * shape, height, boxShadow: colors.shadow},
            ]}>
            <PageImage page={cover} index={0} onMeasured={onMeasured} />
          </View>
        ) : (
          <IconTile name={CATALOG_ICON} size={72} accent="neutral" />
        )}
      </Touchable>
      <View style={styles.caption}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={onPress}
          className="flex-1 justify-center self-stretch">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {t('catalogs.pages', {count: pages.length})} ·{' '}
            {t('catalogs.products', {count: products.size})}
          </Text>
        </Touchable>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stand: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  cover: {borderRadius: 4, overflow: 'hidden'},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CAPTION_HEIGHT,
    paddingHorizontal: 16,
  },
});

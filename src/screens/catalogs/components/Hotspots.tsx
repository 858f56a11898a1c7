import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {Hotspot} from '../../../../models/catalog';
import {quantityInCases} from '../../../../rules/drafts';
import {largestFirst} from '../../../../rules/hotspots';
import {isOnSale} from '../../../../rules/price-list';
import {Icon} from '../../../components/Icon';
import {useTapOnly} from '../../../components/media/drag-guard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {selectCurrentDraft} from '../../../features/orders/orders.selectors';
import {selectTable} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';
import {RADII} from '../../../utils/theme';
import {shapeAt, viewAt} from '../place-on-page';

/** On anything smaller, such as a row of a price list, an idle tag would hide the print. */
const ROOM_FOR_A_TAG = 0.06;

function Tag({qty, hasRoom}: {qty: number; hasRoom: boolean}): ReactElement {
  const {colors} = useTheme();
  const paint = {
    backgroundColor: colors.primaryFill,
    borderColor: colors.onFill,
  };
  return (
    <View
      style={[
        styles.tag,
        hasRoom && styles.inset,
        qty > 0 && styles.counting,
        paint,
      ]}>
      <Icon name={qty > 0 ? 'cart' : 'plus'} size={15} tone="onFill" />
      {qty > 0 && (
        <Text
          variant="smallBold"
          tone="onFill"
          isFigure
          maxFontSizeMultiplier={1.2}>
          {formatNumber(qty)}
        </Text>
      )}
    </View>
  );
}

/** The products of a page that are on sale, each with its quantity on the current order. */
export function Hotspots({
  hotspots,
}: {
  hotspots: readonly Hotspot[];
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const tapOnly = useTapOnly();
  const products = useAppSelector(selectTable.products);
  const lines = useAppSelector(selectTable.productLines);
  const draft = useAppSelector(selectCurrentDraft);
  const spots = largestFirst(hotspots).flatMap(spot => {
    const product = products.get(spot.productId);
    return product && isOnSale(product, lines)
      ? {
          ...spot,
          name: product.name,
          qty: quantityInCases(draft, product),
        }
      : [];
  });
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}>
        {spots.map((spot, index) => (
          <Rect
            key={index}
            {...shapeAt(spot)}
            rx={RADII.badge}
            fill={colors.primary}
            fillOpacity={spot.qty > 0 ? 0.08 : 0}
            stroke={colors.primary}
            strokeOpacity={spot.qty > 0 ? 1 : 0.3}
            strokeWidth={spot.qty > 0 ? 2.5 : 1}
          />
        ))}
      </Svg>
      {spots.map(({productId, name, qty, ...box}, index) => {
        const hasRoom = Math.min(box.w, box.h) >= ROOM_FOR_A_TAG;
        return (
          <Touchable
            key={index}
            aria-label={
              qty > 0 ? t('catalogs.hotspotOnOrder', {name, count: qty}) : name
            }
            onPress={tapOnly(() => navigation.navigate('Product', {productId}))}
            style={[viewAt(box), styles.spot, !hasRoom && styles.thin]}>
            {(hasRoom || qty > 0) && <Tag qty={qty} hasRoom={hasRoom} />}
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  spot: {alignItems: 'flex-end', borderRadius: RADII.badge},
  thin: {justifyContent: 'center'},
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 24,
    minHeight: 24,
    borderWidth: 2,
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
  inset: {margin: 6},
  counting: {paddingHorizontal: 8, paddingVertical: 3},
});

import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Product} from '../../../../models/product';
import type {Sale} from '../../../../rules/price-list';
import {priceRow} from '../../../../rules/pricing';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {selectPriceList} from '../../../features/products/products.selectors';
import {
  useQuantityOnOrder,
  useSetQuantity,
} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {LastPurchase} from './LastPurchase';
import {ProductPicture} from './ProductPicture';
import {PromotionBadge} from './PromotionBadge';
import {StockBadge} from './StockBadge';

/** `stacked` is a row too narrow for its stepper to stand beside the name; `tile` is for the picture grid. */
export type ProductShape = 'flat' | 'stacked' | 'tile';

interface ProductRowProps {
  product: Product;
  sale: Sale;
  /** With an order open, the row has a stepper. */
  orderId: string | undefined;
  shape: ProductShape;
}

const About = memo(function AboutProduct({
  product,
  percentOff,
  isTile,
}: {
  product: Product;
  percentOff: string | undefined;
  isTile: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {name, sku, casePack} = product;
  return (
    <>
      <Text variant="row" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {casePack > 1
          ? `${sku} · ${t('products.caseOf', {count: casePack})}`
          : sku}
      </Text>
      <View className="flex-row gap-1.5 py-0.5">
        <StockBadge product={product} />
        {percentOff && !isTile && <PromotionBadge percentOff={percentOff} />}
      </View>
      <LastPurchase productId={product.id} numberOfLines={isTile ? 2 : 1} />
    </>
  );
});

export const ProductRow = memo(function ProductRowCard({
  product,
  sale,
  orderId,
  shape,
}: ProductRowProps): ReactElement {
  const {colors} = useTheme();
  const money = useMoney();
  const navigation = useNavigation();
  const qty = useQuantityOnOrder(product);
  const setQuantity = useSetQuantity(orderId ?? '');
  const {unitPrice, percentOff} = priceRow(
    useAppSelector(selectPriceList),
    product,
    qty || 1,
    sale,
  );
  const isTile = shape === 'tile';
  const price = (
    <Text variant="heading" isFigure={!isTile} numberOfLines={1}>
      {money(unitPrice)}
    </Text>
  );

  return (
    <Card
      style={[
        styles.card,
        shape === 'flat' && styles.flatCard,
        qty > 0 && {borderColor: colors.primary},
      ]}>
      <Touchable
        onPress={() => navigation.navigate('Product', {productId: product.id})}
        style={isTile ? styles.above : styles.beside}>
        <ProductPicture product={product} side={isTile ? undefined : 82} />
        <View style={isTile ? styles.caption : styles.card}>
          {isTile && (
            <View className="flex-row items-center justify-between gap-1">
              {price}
              {percentOff && <PromotionBadge percentOff={percentOff} />}
            </View>
          )}
          <About product={product} percentOff={percentOff} isTile={isTile} />
        </View>
        {shape === 'flat' && price}
      </Touchable>
      {orderId && (
        <View style={[styles.ordering, styles[shape]]}>
          {shape === 'stacked' && price}
          <Stepper
            name={product.name}
            qty={qty}
            casePack={product.casePack}
            grow={isTile}
            onChange={next => setQuantity(product, next)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flex: 1},
  flatCard: {flexDirection: 'row'},
  beside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 6,
    paddingRight: 14,
  },
  above: {flex: 1, padding: 6},
  caption: {paddingHorizontal: 4, paddingTop: 8},
  ordering: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  flat: {paddingRight: 11},
  stacked: {paddingLeft: 14, paddingRight: 6, paddingBottom: 6},
  tile: {paddingHorizontal: 6, paddingBottom: 6},
});

import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Product} from '../../../../models/product';
import type {Sale} from '../../../../rules/price-list';
import {priceRow} from '../../../../rules/pricing';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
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
import {PromotionBadge} from './PromotionBadge';
import {StockBadge} from './StockBadge';

export const PRODUCT_ROW_HEIGHTS = {flat: 92, stacked: 148};

interface ProductRowProps {
  product: Product;
  sale: Sale;
  /** With an order open, the row has a stepper. */
  orderId: string | undefined;
  /** Too narrow for the stepper to stand beside the name. */
  isStacked: boolean;
}

export const ProductRow = memo(function ProductRowCard({
  product,
  sale,
  orderId,
  isStacked,
}: ProductRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const money = useMoney();
  const navigation = useNavigation();
  const qty = useQuantityOnOrder(product.id);
  const setQuantity = useSetQuantity(orderId ?? '');
  const {name, sku, casePack} = product;
  const {unitPrice, percentOff} = priceRow(
    useAppSelector(selectPriceList),
    product,
    qty || 1,
    sale,
  );
  const price = (
    <Text variant="heading" isFigure>
      {money(unitPrice)}
    </Text>
  );

  return (
    <Card
      style={[
        styles.card,
        !isStacked && styles.flat,
        qty > 0 && {borderColor: colors.primary},
      ]}>
      <Touchable
        onPress={() => navigation.navigate('Product', {productId: product.id})}
        style={styles.about}>
        <IconTile name="package-variant-closed" size={68} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {casePack > 1
              ? `${sku} · ${t('products.caseOf', {count: casePack})}`
              : sku}
          </Text>
          <View className="flex-row gap-1.5 pt-0.5">
            <StockBadge product={product} />
            {percentOff && <PromotionBadge percentOff={percentOff} />}
          </View>
        </View>
        {!isStacked && price}
      </Touchable>
      {orderId && (
        <View style={[styles.ordering, isStacked && styles.orderingBelow]}>
          {isStacked && price}
          <Stepper
            name={name}
            qty={qty}
            casePack={casePack}
            onChange={next => setQuantity(product, next)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flex: 1},
  flat: {flexDirection: 'row'},
  about: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 11,
    paddingRight: 14,
  },
  ordering: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 11,
  },
  orderingBelow: {paddingLeft: 14, paddingBottom: 8},
});

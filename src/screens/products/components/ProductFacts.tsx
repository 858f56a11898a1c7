import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Product} from '../../../../models/product';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {selectLastSyncAt} from '../../../features/sync/sync.slice';
import {useCurrentSale} from '../../../hooks/useCurrentOrder';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {formatMoment} from '../../../utils/format';
import {LastPurchase} from './LastPurchase';
import {PriceBreaks} from './PriceBreaks';
import {ProductPromotions} from './ProductPromotions';
import {StockBadge} from './StockBadge';

const LONG_NAME = 40;

/** Everything about a product that is words and figures. */
export function ProductFacts({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const sale = useCurrentSale();
  const line = useRecord('productLines', product.lineId);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const {name, sku, barcode, casePack, description} = product;
  const packing =
    casePack > 1
      ? t('products.caseOf', {count: casePack})
      : t('products.soldSingly');
  return (
    <View className="gap-5">
      <View className="gap-1">
        <Text variant="label" tone="primary">
          {line?.name}
        </Text>
        <Text
          variant={name.length > LONG_NAME ? 'title' : 'total'}
          role="heading"
          aria-level={2}>
          {name}
        </Text>
        <Text tone="muted" selectable>{`${sku} · ${packing}`}</Text>
        <LastPurchase productId={product.id} />
      </View>
      {description ? <Text selectable>{description}</Text> : null}
      <PriceBreaks product={product} sale={sale} />
      <ProductPromotions product={product} sale={sale} />
      <RowGroup>
        <Row
          icon="warehouse"
          title={t('products.stockTitle')}
          detail={
            lastSyncAt &&
            t('products.stockAsOf', {when: formatMoment(lastSyncAt)})
          }>
          <StockBadge product={product} />
        </Row>
        {barcode && (
          <Row icon="barcode" title={t('products.barcode')} detail={barcode} />
        )}
      </RowGroup>
    </View>
  );
}

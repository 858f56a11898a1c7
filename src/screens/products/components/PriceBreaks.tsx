import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Product} from '../../../../models/product';
import type {Sale} from '../../../../rules/price-list';
import {priceBreaks} from '../../../../rules/tiers';
import {Card, Section} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';

export function PriceBreaks({
  product,
  sale,
}: {
  product: Product;
  sale: Sale;
}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const customer = useRecord('customers', sale.customerId);
  const breaks = priceBreaks(
    useAppSelector(selectPriceList),
    product,
    sale.customerId,
  );
  return (
    <Section
      title={
        customer
          ? t('products.pricesFor', {name: customer.name})
          : t('products.prices')
      }>
      <View className="flex-row flex-wrap gap-2">
        {breaks.map(({fromQty, unitPrice, isCustomerPrice}) => (
          <Card key={fromQty} style={styles.step}>
            <Text variant="smallBold" tone="muted">
              {t('products.fromQty', {count: fromQty})}
            </Text>
            <Text variant="title">{money(unitPrice)}</Text>
            {isCustomerPrice && (
              <Text variant="smallBold" tone="success">
                {t('products.customerPrice')}
              </Text>
            )}
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    minWidth: 104,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});

import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Promotion} from '../../../../models/promotion';
import {formatDay} from '../../../../rules/format';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Picture} from '../../../components/media/Picture';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {RADII} from '../../../utils/theme';
import {PromotionBadge} from '../../products/components/PromotionBadge';

const GLIMPSES = [0, 1, 2, 3];

function Glimpse({productId}: {productId: string | undefined}): ReactElement {
  const product = useRecord('products', productId);
  return product ? (
    <Picture
      url={product.imageUrls[0]}
      size="thumb"
      label={product.name}
      style={styles.glimpse}
    />
  ) : (
    <View className="flex-1" />
  );
}

export function PromotionCard({
  promotion,
  children,
}: {
  promotion: Promotion;
  /** Its buttons. */
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {name, percentOff, startsAt, endsAt, productIds, customerIds} =
    promotion;
  const reach = [
    t('repPromotions.products', {count: productIds.length}),
    customerIds.length === 0
      ? t('repPromotions.allCustomers')
      : t('repPromotions.customers', {count: customerIds.length}),
  ];
  return (
    <Card isLarge role="group" aria-label={name} className="grow gap-3 p-4">
      <View className="flex-row gap-2">
        {GLIMPSES.map(at => (
          <Glimpse key={at} productId={productIds[at]} />
        ))}
      </View>
      <View className="grow gap-1">
        <View className="flex-row gap-2 pb-1">
          <PromotionBadge percentOff={percentOff} />
          {today < startsAt && (
            <Badge label={t('repPromotions.upcoming')} accent="warning" />
          )}
        </View>
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {t('repPromotions.dates', {
            from: formatDay(startsAt),
            to: formatDay(endsAt),
          })}
        </Text>
        <Text variant="small" tone="muted">
          {reach.join(' · ')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  glimpse: {flex: 1, aspectRatio: 1, borderRadius: RADII.field},
});

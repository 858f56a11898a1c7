import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Promotion} from '../../../../models/promotion';
import {formatDay} from '../../../../rules/format';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/useToday';
import {PromotionBadge} from '../../products/components/PromotionBadge';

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

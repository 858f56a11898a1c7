import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {TouchableCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {LocationTag} from '../../map/components/LocationTag';
import {describeCustomer} from '../describe-customer';

export const CUSTOMER_CARD_HEIGHT = 72;

/** The contents of a row: who a customer is, and its tags. */
export function CustomerSummary({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const {t} = useTranslation();
  const {title, detail} = describeCustomer(customer);
  return (
    <>
      <Avatar name={title} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            variant="small"
            tone="muted"
            numberOfLines={1}
            className="shrink">
            {detail}
          </Text>
          <LocationTag customer={customer} />
        </View>
      </View>
      {!customer.active && <Badge label={t('common.inactive')} />}
    </>
  );
}

interface CustomerCardProps {
  customer: Customer;
  isChosen: boolean;
  onPress: (customer: Customer) => void;
}

export const CustomerCard = memo(function Card({
  customer,
  isChosen,
  onPress,
}: CustomerCardProps): ReactElement {
  return (
    <TouchableCard
      isChosen={isChosen}
      onPress={() => onPress(customer)}
      className="flex-1 flex-row items-center gap-3 px-3">
      <CustomerSummary customer={customer} />
      <Icon name="chevron-right" tone="muted" />
    </TouchableCard>
  );
});

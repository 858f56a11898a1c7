import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {TouchableCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {describeCustomer} from '../describe-customer';

export const CUSTOMER_CARD_HEIGHT = 72;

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
  const {t} = useTranslation();
  const {title, detail} = describeCustomer(customer);
  return (
    <TouchableCard
      isChosen={isChosen}
      onPress={() => onPress(customer)}
      className="flex-1 flex-row items-center gap-3 px-3">
      <Avatar name={title} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {!customer.active && <Badge label={t('common.inactive')} />}
      <Icon name="chevron-right" tone="muted" />
    </TouchableCard>
  );
});

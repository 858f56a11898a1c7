import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {Button} from '../../../components/Button';
import {reorder} from '../../../features/orders/reorders';
import {useAttempt} from '../../../hooks/useAttempt';
import {useRecord} from '../../../hooks/useStore';

export function ReorderButton({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const customer = useRecord('customers', order.customerId);
  return customer?.active ? (
    <Button
      label={t(`reorder.action.${order.type}`)}
      icon="repeat"
      kind="tinted"
      isSmall
      onPress={() =>
        attempt(reorder(order, customer), orderId =>
          navigation.navigate('Order', {orderId}),
        )
      }
    />
  ) : null;
}

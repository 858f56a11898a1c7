import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../models/customer';
import {IconButton} from '../../../components/Button';
import {startDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';

export function NewOrderButton({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const [isStarting, setStarting] = useState(false);

  async function start(): Promise<void> {
    setStarting(true);
    await attempt(startDraft('order', customer), orderId =>
      navigation.navigate('Order', {orderId}),
    );
    setStarting(false);
  }

  return (
    <IconButton
      label={t('trip.newOrder', {name: customer.name})}
      icon="cart-plus"
      kind="tinted"
      disabled={isStarting || !customer.active}
      onPress={start}
    />
  );
}

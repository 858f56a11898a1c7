import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {canConvert} from '../../../../rules/order-status';
import {Button} from '../../../components/Button';
import {convertQuote} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';

export function ConvertButton({quote}: {quote: Order}): ReactElement | null {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  return canConvert(quote) ? (
    <Button
      label={t('orders.convert')}
      icon="cart-arrow-right"
      kind="tinted"
      isSmall
      onPress={() =>
        attempt(convertQuote(quote.id), orderId =>
          navigation.navigate('Order', {orderId}),
        )
      }
    />
  ) : null;
}

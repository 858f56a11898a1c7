import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Address} from '../../../../models/address';
import type {Order} from '../../../../models/order';
import {addressLines} from '../../../../rules/addresses';
import {orderLabel, shortReference} from '../../../../rules/order-numbers';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Facts} from '../../../components/Facts';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {formatDay} from '../../../utils/format';
import {PdfButton} from '../../documents/components/PdfButton';
import {OrderMailNotes} from '../../sharing/components/OrderMailNotes';
import {ConvertButton} from './ConvertButton';
import {OrderBadges} from './OrderBadges';
import {formatOrderDay} from './OrderFigures';
import {ReorderButton} from './ReorderButton';
import {SignatureCard} from './SignatureCard';

const onEnvelope = (address: Address | undefined): string | undefined =>
  address && addressLines(address).join('\n');

function StatusNotice({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  switch (order.status) {
    case 'pendingSync':
      return (
        <Notice
          accent="warning"
          icon="cloud-upload-outline"
          title={t('orders.pendingTitle')}
          details={[t('orders.pendingMessage')]}
        />
      );
    case 'rejected':
      return (
        <Notice
          accent="danger"
          title={t('orders.rejectedTitle')}
          details={order.rejectReason ? [order.rejectReason] : []}
        />
      );
    default:
      return null;
  }
}

function OrderLinks({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const customer = useRecord('customers', order.customerId);
  const isBuyerView = useAppSelector(selectIsBuyerView);
  const successor = useRecord('orders', order.convertedOrderId);
  return (
    <View className="flex-row flex-wrap gap-2">
      <ConvertButton quote={order} />
      <PdfButton order={order} />
      <ReorderButton order={order} />
      {successor && (
        <Button
          label={t('orders.openOrder', {label: orderLabel(successor)})}
          icon="cart-arrow-right"
          kind="tinted"
          isSmall
          onPress={() => navigation.navigate('Order', {orderId: successor.id})}
        />
      )}
      {customer && !isBuyerView && (
        <Button
          label={t('orders.customer')}
          icon="storefront-outline"
          kind="tinted"
          isSmall
          onPress={() =>
            navigation.navigate('Customer', {customerId: customer.id})
          }
        />
      )}
    </View>
  );
}

/** Everything about an order that stands above its rows. */
export function OrderHead({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-3 py-2">
      <View className="gap-1">
        <Text variant="label" tone="primary" selectable>
          {`${t(`orders.types.${order.type}`)} ${orderLabel(order)}`}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {order.customerName}
        </Text>
        <OrderBadges order={order} />
      </View>
      <StatusNotice order={order} />
      <OrderMailNotes order={order} />
      <OrderLinks order={order} />
      <Card className="p-4">
        <Facts
          facts={[
            [t('orders.date'), formatOrderDay(order)],
            [t('orders.shipDate'), order.shipDate && formatDay(order.shipDate)],
            [
              t('orders.cancelDate'),
              order.cancelDate && formatDay(order.cancelDate),
            ],
            [t('orders.terms'), order.terms?.label],
            [t('orders.poNumber'), order.poNumber],
            [t('orders.rep'), order.repName],
            [t('orders.reference'), order.number && shortReference(order.id)],
            [t('orders.billTo'), onEnvelope(order.billAddress)],
            [t('orders.shipTo'), onEnvelope(order.shipAddress)],
            [t('orders.notes'), order.notes],
          ]}
        />
      </Card>
      {order.signature && <SignatureCard signature={order.signature} />}
    </View>
  );
}

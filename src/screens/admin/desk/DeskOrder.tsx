import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {orderLabel} from '../../../../rules/order-numbers';
import {canMove} from '../../../../rules/order-status';
import {type Action, Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useOverlays} from '../../../context/overlays.context';
import {acceptOrders} from '../../../features/admin/admin.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useRecord} from '../../../hooks/useStore';
import {OrderView} from '../../orders/components/OrderView';
import {AssignButton} from '../components/AssignButton';
import {RejectSheet} from './RejectSheet';

interface DeskOrderProps {
  order: Order;
  /** Left out when nothing else waits. */
  onNext?: () => void;
}

/** A submitted order, with what a manager can decide about it. */
export function DeskOrder({order, onNext}: DeskOrderProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {toast} = useOverlays();
  const holder = useRecord('users', order.assignedRepId);
  const [isRejecting, setRejecting] = useState(false);
  const label = orderLabel(order);

  // Accept turns into Next, and does not move on by itself, so a double tap accepts no unread order.
  const mainAction: Action | undefined = canMove(
    order.status,
    'accepted',
    'manager',
  )
    ? {
        label: t('admin.desk.accept'),
        icon: 'check',
        onPress: () =>
          attempt(acceptOrders([order.id]), () =>
            toast({message: t('admin.desk.accepted', {what: label})}),
          ),
      }
    : onNext && {
        label: t('admin.desk.next'),
        icon: 'arrow-right',
        onPress: onNext,
      };

  return (
    <OrderView order={order}>
      {order.recovered && (
        <Notice
          accent="warning"
          title={t('admin.desk.recoveredTitle')}
          details={[t('admin.desk.recoveredMessage')]}
        />
      )}
      <Text variant="small" tone="muted">
        {holder
          ? t('admin.assign.assignedTo', {name: holder.name})
          : t('admin.assign.nobody')}
      </Text>
      <View className="flex-row gap-2">
        <AssignButton what={label} orderIds={[order.id]} />
        {canMove(order.status, 'rejected', 'manager') && (
          <Button
            label={t('admin.desk.reject')}
            kind="danger"
            isSmall
            onPress={() => setRejecting(true)}
          />
        )}
        {mainAction && <Button {...mainAction} isSmall grow />}
      </View>
      {isRejecting && (
        <RejectSheet order={order} onClose={() => setRejecting(false)} />
      )}
    </OrderView>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {orderLabel} from '../../../../rules/order-numbers';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {reorderInto, selectPastOrders} from '../../../features/orders/reorders';
import {useAttempt} from '../../../hooks/useAttempt';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {formatOrderDay} from '../../orders/components/OrderFigures';

/** Offers to fill an empty draft with its customer's last order. */
export function ReorderOffer({
  orderId,
}: {
  orderId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const [last] = useAppSelector(selectPastOrders);
  return last ? (
    <Card>
      <Row
        icon="repeat"
        title={t('reorder.last', {label: orderLabel(last)})}
        detail={[
          formatOrderDay(last),
          t('orders.rows', {count: last.lines.length}),
          money(last.total),
        ].join(' · ')}
        onPress={() => attempt(reorderInto(orderId, last))}
      />
    </Card>
  ) : null;
}

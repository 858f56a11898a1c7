import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {isPositive, subtractAmounts} from '../../../../rules/money';
import {depositDue} from '../../../../rules/pricing';
import {Text, type Tone} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useRecord} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';

const LONG_TOTAL = {phone: 8, tablet: 10};

export function Totals({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const {isCompact} = useLayout();
  const presentTerms = useRecord('paymentTerms', order.paymentTermId);
  const terms = order.status === 'draft' ? presentTerms : order.terms;
  const deposit = depositDue(order.total, terms);
  const total = money(order.total);

  const line = (
    label: string,
    amount: string,
    tone: Tone = 'text',
  ): ReactElement => (
    <Text variant="small" tone="muted">
      {`${label} `}
      <Text variant="smallBold" tone={tone}>
        {money(amount)}
      </Text>
    </Text>
  );

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1 pb-1">
        {line(t('orders.subtotal'), order.subtotal)}
        {isPositive(order.discountTotal) &&
          line(
            t('orders.discounts'),
            subtractAmounts(order.total, order.subtotal),
            'success',
          )}
        {terms &&
          deposit &&
          line(
            t('orders.deposit', {percent: formatNumber(terms.depositPercent)}),
            deposit,
          )}
      </View>
      <View role="group" aria-label={t('orders.total')}>
        <Text variant="label" tone="muted" isFigure>
          {`${t('orders.total')} · ${t('orders.rows', {count: order.lines.length})}`}
        </Text>
        <Text
          variant={
            total.length > LONG_TOTAL[isCompact ? 'phone' : 'tablet']
              ? 'title'
              : 'total'
          }
          isFigure
          aria-live="polite">
          {total}
        </Text>
      </View>
    </View>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {isPositive, subtractAmounts} from '../../../../rules/money';
import {depositDue} from '../../../../rules/pricing';
import {Text, type Tone} from '../../../components/Text';
import {useMoney} from '../../../hooks/useMoney';
import {useRecord} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';

const LONG_TOTAL = 13;

export function Totals({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const presentTerms = useRecord('paymentTerms', order.paymentTermId);
  const terms = order.status === 'draft' ? presentTerms : order.terms;
  const deposit = depositDue(order.total, terms);
  const total = money(order.total);

  const line = (
    label: string,
    amount: string,
    tone: Tone = 'text',
  ): ReactElement => (
    <View className="flex-row justify-between gap-3">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="smallBold" tone={tone} isFigure>
        {money(amount)}
      </Text>
    </View>
  );

  return (
    <View className="gap-0.5">
      {line(
        `${t('orders.subtotal')} · ${t('orders.rows', {count: order.lines.length})}`,
        order.subtotal,
      )}
      {isPositive(order.discountTotal) &&
        line(
          t('orders.discounts'),
          subtractAmounts(order.total, order.subtotal),
          'success',
        )}
      <View
        role="group"
        aria-label={t('orders.total')}
        className="flex-row items-center justify-between gap-3">
        <Text aria-hidden variant="label" tone="muted">
          {t('orders.total')}
        </Text>
        <Text
          variant={total.length > LONG_TOTAL ? 'title' : 'total'}
          isFigure
          aria-live="polite">
          {total}
        </Text>
      </View>
      {terms &&
        deposit &&
        line(
          t('orders.deposit', {percent: formatNumber(terms.depositPercent)}),
          deposit,
        )}
    </View>
  );
}

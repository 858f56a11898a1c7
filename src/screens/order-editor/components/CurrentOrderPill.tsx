import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {TotalPill} from '../../../components/TotalPill';
import {
  selectCurrentDraft,
  selectCustomerNameOf,
} from '../../../features/orders/orders.selectors';
import {usePricedToday} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';

interface PillProps {
  /** Opens the editor unless given. */
  onReview?: () => void;
}

function DraftPill({
  draft,
  onReview,
}: PillProps & {draft: Order}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const navigation = useNavigation();
  const customerName = useAppSelector(state =>
    selectCustomerNameOf(state, draft),
  );
  const {id: orderId, lines, total} = usePricedToday(draft);
  return (
    <TotalPill
      caption={`${t('orders.rows', {count: lines.length})} · ${customerName}`}
      amount={money(total)}
      action={{
        label: t('editor.review'),
        icon: 'cart-outline',
        onPress:
          onReview ??
          (() => navigation.navigate('Order', {orderId}, {pop: true})),
      }}
    />
  );
}

/** The current order's total, on any screen that adds rows to it. */
export function CurrentOrderPill(props: PillProps): ReactElement | null {
  const draft = useAppSelector(selectCurrentDraft);
  return draft ? <DraftPill draft={draft} {...props} /> : null;
}

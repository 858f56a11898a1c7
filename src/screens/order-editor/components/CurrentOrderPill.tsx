import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {type Action, Button} from '../../../components/Button';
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
  /** Only a button, which stands in place and covers nothing. */
  isCompact?: boolean;
}

function DraftPill({
  draft,
  onReview,
  isCompact,
}: PillProps & {draft: Order}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const navigation = useNavigation();
  const customerName = useAppSelector(state =>
    selectCustomerNameOf(state, draft),
  );
  const {id: orderId, lines, total} = usePricedToday(draft);
  const review: Action = {
    label: t('editor.review'),
    icon: 'cart-outline',
    onPress:
      onReview ?? (() => navigation.navigate('Order', {orderId}, {pop: true})),
  };
  return isCompact ? (
    <Button
      {...review}
      label={t('editor.reviewTotal', {total: money(total)})}
      isSmall
    />
  ) : (
    <TotalPill
      caption={`${t('orders.rows', {count: lines.length})} · ${customerName}`}
      amount={money(total)}
      action={review}
    />
  );
}

/** The current order's total, on any screen that adds rows to it. */
export function CurrentOrderPill(props: PillProps): ReactElement | null {
  const draft = useAppSelector(selectCurrentDraft);
  return draft ? <DraftPill draft={draft} {...props} /> : null;
}

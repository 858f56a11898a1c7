import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {selectPurchases} from '../../../features/orders/reorders';
import {useAppSelector} from '../../../hooks/useStore';
import {formatDay} from '../../../utils/format';

/** When the current order's customer last bought a product, and how many. */
export function LastPurchase({
  productId,
  numberOfLines,
}: {
  productId: string;
  numberOfLines?: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const last = useAppSelector(state => selectPurchases(state).get(productId));
  return last ? (
    <Text variant="smallBold" tone="primary" numberOfLines={numberOfLines}>
      {t('reorder.bought', {qty: last.qty, day: formatDay(last.day)})}
    </Text>
  ) : null;
}

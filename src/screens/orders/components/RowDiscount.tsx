import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderLine} from '../../../../models/order';
import {subtractAmounts} from '../../../../rules/money';
import {grossAmount} from '../../../../rules/pricing';
import {Text} from '../../../components/Text';
import {useMoney} from '../../../hooks/useMoney';
import {formatNumber} from '../../../utils/format';

export function RowDiscount({row}: {row: OrderLine}): ReactElement | null {
  const {t} = useTranslation();
  const money = useMoney();
  if (!row.percentOff) {
    return null;
  }
  const off = t('products.percentOff', {percent: formatNumber(row.percentOff)});
  return (
    <Text variant="smallBold" tone="success">
      {`${off} (${money(subtractAmounts(row.lineTotal, grossAmount(row)))})`}
    </Text>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {formatNumber} from '../../../utils/format';

export function PromotionBadge({
  percentOff,
}: {
  percentOff: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t('products.percentOff', {percent: formatNumber(percentOff)})}
      accent="primary"
    />
  );
}

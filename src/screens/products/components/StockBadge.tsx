import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/product';
import {type StockLevel, stockLevel} from '../../../../rules/stock';
import {Badge} from '../../../components/Badge';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {useAppSelector} from '../../../hooks/useStore';
import type {Accent} from '../../../utils/theme';

const ACCENTS: Record<StockLevel, Accent> = {
  in: 'success',
  low: 'warning',
  out: 'danger',
};

export function StockBadge({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const level = stockLevel(product);
  const wording = useAppSelector(selectIsBuyerView) ? 'roughStock' : 'stock';
  return (
    <Badge
      label={t(`products.${wording}.${level}`, {count: product.stockQty})}
      accent={ACCENTS[level]}
    />
  );
}

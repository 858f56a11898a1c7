import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Product} from '../../../../models/product';
import {exceedsStock} from '../../../../rules/stock';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {selectLastSyncAt} from '../../../features/sync/sync.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {formatMoment} from '../../../utils/format';

export function StockWarning({
  product,
  qty,
}: {
  product: Product;
  qty: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const isBuyerView = useAppSelector(selectIsBuyerView);
  if (!exceedsStock(product, qty)) {
    return null;
  }
  const when = lastSyncAt ? formatMoment(lastSyncAt) : '';
  const count = Math.max(product.stockQty, 0);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-outline" size={16} tone="warning" />
      <Text variant="small" tone="warning" className="flex-1">
        {isBuyerView && count > 0
          ? t('editor.mayExceedStock')
          : t('editor.overStock', {count, when})}
      </Text>
    </View>
  );
}

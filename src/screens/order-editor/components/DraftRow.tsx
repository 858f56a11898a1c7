import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderLine} from '../../../../models/order';
import type {Product} from '../../../../models/product';
import {withoutRow, withRowRestored} from '../../../../rules/drafts';
import {exceedsStock} from '../../../../rules/stock';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOverlays} from '../../../context/overlays.context';
import {editDraft} from '../../../features/orders/orders.thunks';
import {selectLastSyncAt} from '../../../features/sync/sync.slice';
import {useAttempt} from '../../../hooks/useAttempt';
import {useSetQuantity} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {formatMoment} from '../../../utils/format';
import {RowDiscount} from '../../orders/components/RowDiscount';

function StockWarning({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const when = lastSyncAt ? formatMoment(lastSyncAt) : '';
  return (
    <View className="flex-row items-center gap-1.5 pt-2">
      <Icon name="alert-outline" size={16} tone="warning" />
      <Text variant="small" tone="warning" className="flex-1">
        {t('editor.overStock', {count: Math.max(product.stockQty, 0), when})}
      </Text>
    </View>
  );
}

export const DraftRow = memo(function DraftRowCard({
  orderId,
  row,
}: {
  orderId: string;
  row: OrderLine;
}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {toast} = useOverlays();
  const setQuantity = useSetQuantity(orderId);
  const {productId} = row;
  const product = useRecord('products', productId);
  const name = product?.name ?? row.name ?? t('problems.unnamedProduct');

  function remove(): void {
    let place = 0;
    const undo = (): Promise<void> =>
      attempt(editDraft(orderId, draft => withRowRestored(draft, row, place)));
    attempt(
      editDraft(orderId, draft => {
        place = draft.lines.findIndex(line => line.productId === productId);
        return withoutRow(draft, productId);
      }),
      () =>
        toast({
          accent: 'primary',
          message: t('editor.rowRemoved', {name}),
          action: {label: t('common.undo'), onPress: undo},
        }),
    );
  }

  return (
    <Card role="group" aria-label={name} className="px-3 pb-3 pt-1">
      <Touchable
        onPress={() => navigation.navigate('Product', {productId})}
        className="min-h-11 flex-row items-center gap-3">
        <Text variant="row" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Text variant="heading" isFigure>
          {money(row.lineTotal)}
        </Text>
      </Touchable>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="small" tone="muted" numberOfLines={1}>
            {product?.sku ?? row.sku}
          </Text>
          <Text variant="small">
            {t('products.each', {price: money(row.unitPrice)})}
          </Text>
          <RowDiscount row={row} />
        </View>
        <IconButton
          label={t('common.removeNamed', {name})}
          icon="trash-can-outline"
          onPress={remove}
        />
        {product && (
          <Stepper
            name={name}
            qty={row.qty}
            casePack={product.casePack}
            onChange={qty => (qty > 0 ? setQuantity(product, qty) : remove())}
          />
        )}
      </View>
      {product && exceedsStock(product, row.qty) && (
        <StockWarning product={product} />
      )}
    </Card>
  );
});

import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderLine} from '../../../../models/order';
import {withoutRow, withRowRestored} from '../../../../rules/drafts';
import type {Sale} from '../../../../rules/price-list';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOverlays} from '../../../context/overlays.context';
import {editDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useSetQuantity} from '../../../hooks/useCurrentOrder';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useRecord} from '../../../hooks/useStore';
import {RowDiscount} from '../../orders/components/RowDiscount';
import {RowHead} from '../../orders/components/RowHead';
import {RowNote} from '../../orders/components/RowNote';
import {ProductPicture} from '../../products/components/ProductPicture';
import {BreakHint} from './BreakHint';
import {StockWarning} from './StockWarning';

interface DraftRowProps {
  orderId: string;
  row: OrderLine;
  sale: Sale;
  onEditNote: (row: OrderLine) => void;
}

export const DraftRow = memo(function DraftRowCard({
  orderId,
  row,
  sale,
  onEditNote,
}: DraftRowProps): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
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

  const each = t('products.each', {price: money(row.unitPrice)});
  const hint = product && (
    <BreakHint
      product={product}
      row={row}
      sale={sale}
      onApply={qty => setQuantity(product, qty)}
    />
  );
  return (
    <Card role="group" aria-label={name} className="gap-1 p-2">
      <Touchable
        onPress={() => navigation.navigate('Product', {productId})}
        className="flex-row items-center gap-3 pr-1">
        <ProductPicture product={product} side={44} />
        <View className="flex-1">
          <RowHead name={name} lineTotal={row.lineTotal} nameLines={2} />
          <View className="flex-row gap-3">
            <Text variant="small" tone="muted" className="flex-1">
              {[product?.sku ?? row.sku, each].filter(Boolean).join(' · ')}
            </Text>
            {!isCompact && <RowDiscount row={row} />}
          </View>
        </View>
      </Touchable>
      <View className="flex-row items-center">
        <View className="flex-1">
          {isCompact ? <RowDiscount row={row} /> : hint}
        </View>
        <IconButton
          label={t('editor.noteOn', {name})}
          icon="note-edit-outline"
          onPress={() => onEditNote({...row, name})}
        />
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
      <RowNote row={row} />
      {product && <StockWarning product={product} qty={row.qty} />}
      {isCompact && hint}
    </Card>
  );
});

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Product} from '../../../../models/product';
import {withUnitsAdded} from '../../../../rules/drafts';
import {priceRow} from '../../../../rules/pricing';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {FootBar} from '../../../components/FootBar';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {useOverlays} from '../../../context/overlays.context';
import {editDraft} from '../../../features/orders/orders.thunks';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {
  useCurrentDraftId,
  useCurrentSale,
  useQuantityOnOrder,
} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';
import {NewDraftSheet} from '../../order-editor/components/NewDraftSheet';
import {HandheldScans} from '../../scanner/components/HandheldScans';
import {useToastedScan} from '../../scanner/useToastedScan';
import {wordAdded} from '../word-added';

/** Adds a quantity to the current order. With none open, it asks whose order to start. */
export function AddToOrderBar({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const {toast} = useOverlays();
  const scan = useToastedScan();
  const {name, casePack} = product;
  const orderId = useCurrentDraftId();
  const onOrder = useQuantityOnOrder(product);
  const [qty, setQty] = useState(casePack);
  const [isStarting, setStarting] = useState(false);
  const row = priceRow(
    useAppSelector(selectPriceList),
    product,
    onOrder + qty,
    useCurrentSale(),
  );

  const addTo = (id: string): Promise<void> =>
    attempt(
      editDraft(id, draft => withUnitsAdded(draft, product, qty)),
      () => toast({message: wordAdded(product, row.qty)}),
    );

  return (
    <HandheldScans onCode={scan}>
      <FootBar>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="small" tone="muted">
            {t(
              row.percentOff ? 'products.wouldMakeLess' : 'products.wouldMake',
              {
                percent: formatNumber(row.percentOff ?? 0),
                qty: row.qty,
                price: money(row.unitPrice),
                total: money(row.lineTotal),
              },
            )}
          </Text>
          {onOrder > 0 && (
            <Badge
              label={t('products.onOrder', {count: onOrder})}
              accent="success"
              icon="check"
            />
          )}
        </View>
        <View className="flex-row items-center gap-3">
          <Stepper
            name={name}
            qty={qty}
            casePack={casePack}
            least={casePack}
            onChange={setQty}
          />
          <Button
            label={t('products.addToOrder')}
            icon="plus"
            grow
            onPress={() => (orderId ? addTo(orderId) : setStarting(true))}
          />
        </View>
        {isStarting && (
          <NewDraftSheet
            type="order"
            onStarted={addTo}
            onClose={() => setStarting(false)}
          />
        )}
      </FootBar>
    </HandheldScans>
  );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {type IconName, IconTile} from '../../../components/Icon';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {selectCurrentDraft} from '../../../features/orders/orders.selectors';
import {
  type AddedScan,
  type Scan,
  undoScan,
} from '../../../features/orders/scanning';
import {useAttempt} from '../../../hooks/useAttempt';
import {
  useCurrentDraftId,
  useCurrentSale,
  useSetQuantity,
} from '../../../hooks/useCurrentOrder';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {BreakHint} from '../../order-editor/components/BreakHint';
import {StockWarning} from '../../order-editor/components/StockWarning';
import {ProductPicture} from '../../products/components/ProductPicture';
import {wordMiss} from '../word-miss';

function Added({scan}: {scan: AddedScan}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const money = useMoney();
  const attempt = useAttempt();
  const sale = useCurrentSale();
  const {product, orderId} = scan;
  const setQuantity = useSetQuantity(orderId);
  const row = useAppSelector(state =>
    selectCurrentDraft(state)?.lines.find(it => it.productId === product.id),
  );
  const [undone, setUndone] = useState<AddedScan>();
  const isUndone = undone === scan || !row;
  const accent = isUndone ? 'neutral' : 'success';
  const change = (qty: number): void => setQuantity(product, qty);

  return (
    <Card style={[styles.card, {borderColor: colors.mark[accent]}]}>
      <View className="flex-row items-center gap-3">
        <ProductPicture product={product} side={64} />
        <View className="flex-1">
          <Text variant="label" tone={accent}>
            {t(isUndone ? 'scanner.undone' : 'scanner.added')}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {row
              ? `${product.sku} · ${t('products.each', {price: money(row.unitPrice)})}`
              : product.sku}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Button
          label={t('common.undo')}
          kind="tinted"
          isSmall
          disabled={isUndone}
          onPress={() => attempt(undoScan(scan), () => setUndone(scan))}
        />
        <Text variant="heading" isFigure className="grow">
          {row && money(row.lineTotal)}
        </Text>
        <Stepper
          key={product.id}
          name={product.name}
          qty={row?.qty ?? 0}
          casePack={product.casePack}
          onChange={change}
        />
      </View>
      <StockWarning product={product} qty={row?.qty ?? 0} />
      {row && (
        <BreakHint product={product} row={row} sale={sale} onApply={change} />
      )}
    </Card>
  );
}

function Message(props: {
  icon: IconName;
  isMiss?: boolean;
  message: string;
  detail: string;
}): ReactElement {
  const {icon, isMiss, message, detail} = props;
  const {colors} = useTheme();
  return (
    <Card style={[styles.card, isMiss && {borderColor: colors.mark.danger}]}>
      <View className="flex-row items-center gap-3">
        <IconTile
          name={icon}
          size={64}
          accent={isMiss ? 'danger' : 'primary'}
        />
        <View className="flex-1">
          <Text variant="heading" tone={isMiss ? 'danger' : 'text'}>
            {message}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
}

/** The product just added, with its stepper and Undo, or why nothing was. */
export function LastScan({scan}: {scan: Scan | undefined}): ReactElement {
  const {t} = useTranslation();
  const orderId = useCurrentDraftId();
  const miss = scan && wordMiss(scan);
  if (miss) {
    return <Message icon="barcode-off" isMiss {...miss} />;
  }
  return scan?.outcome === 'added' && scan.orderId === orderId ? (
    <Added scan={scan} />
  ) : (
    <Message
      icon="barcode-scan"
      message={t('scanner.readyTitle')}
      detail={t(orderId ? 'scanner.readyMessage' : 'scanner.lookUpMessage')}
    />
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 12, borderWidth: 2},
});

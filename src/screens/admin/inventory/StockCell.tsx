import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import type {Product} from '../../../../models/product';
import {Input} from '../../../components/Input';
import {useOverlays} from '../../../context/overlays.context';
import {useTheme} from '../../../context/theme.context';
import {setStock} from '../../../features/admin/admin.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useRecord} from '../../../hooks/useStore';
import {FONTS, RADII, SIZES} from '../../../utils/theme';
import {wordIssue} from '../../../utils/wording';
import {typedStockSchema} from './stock.validation';

interface StockCellProps {
  product: Product;
  /** The product that Enter moves on to. */
  belowId: string | undefined;
  /** The table's mounted inputs, by product id. */
  inputs: Map<string, TextInput | null>;
}

/** A count that is saved when the cursor leaves it. */
export function StockCell({
  product,
  belowId = '',
  inputs,
}: StockCellProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {toast} = useOverlays();
  const attempt = useAttempt();
  const {id, name, stockQty} = useRecord('products', product.id) ?? product;
  const [typed, setTyped] = useState('');
  const [hasFocus, setFocus] = useState(false);
  const reading =
    typed === ''
      ? undefined
      : typedStockSchema.safeParse(typed, {reportInput: true});
  const issue = reading?.error?.issues[0];

  function save(): void {
    if (reading?.success) {
      attempt(setStock(id, reading.data));
    } else if (issue) {
      toast({
        accent: 'danger',
        message: t('admin.inventory.notChanged', {name}),
        detail: wordIssue(issue),
      });
    }
    setTyped('');
  }

  // A row that scrolls far away is taken off the screen with no blur.
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  const restingColor = hasFocus ? colors.primary : colors.outline;
  const borderColor = issue ? colors.ink.danger : restingColor;
  const boxShadow = hasFocus ? `0 0 0 1px ${borderColor}` : undefined;
  return (
    <Input
      ref={input => {
        inputs.set(id, input);
      }}
      aria-label={t('admin.inventory.stockOf', {name})}
      // Typing replaces the count. Selecting it on focus would come too late for a quick typist.
      value={hasFocus ? typed : String(stockQty)}
      placeholder={String(stockQty)}
      onChangeText={setTyped}
      onFocus={() => setFocus(true)}
      onBlur={() => {
        setFocus(false);
        save();
      }}
      onSubmitEditing={() => inputs.get(belowId)?.focus()}
      submitBehavior={belowId ? 'submit' : 'blurAndSubmit'}
      enterKeyHint={belowId ? 'next' : 'done'}
      inputMode="numeric"
      style={[
        styles.input,
        {backgroundColor: colors.page, borderColor, boxShadow},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.target,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.tile,
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});

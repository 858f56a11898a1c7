import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../models/limits';
import {readQuantity} from '../../rules/quantities';
import {useOverlays} from '../context/overlays.context';
import {useTheme} from '../context/theme.context';
import {FONTS, RADII} from '../utils/theme';
import {IconButton} from './Button';
import {Input} from './Input';

interface StepperProps {
  /** What is being counted. */
  name: string;
  qty: number;
  casePack: number;
  /** The least that the minus button goes down to. */
  least?: number;
  onChange: (qty: number) => void;
}

/**
 * Steps by the case. A typed quantity counts at every key, since a tap on
 * Submit does not leave the field; while it is no quantity, the earlier one stands.
 */
export function Stepper({
  name,
  qty,
  casePack,
  least = 0,
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {toast} = useOverlays();
  const [typed, setTyped] = useState<string>();
  const [hasFocus, setFocus] = useState(false);
  const qtyBeforeTyping = useRef(qty);
  const reading = typed ? readQuantity(typed, casePack) : undefined;

  function type(text: string): void {
    if (typed === undefined) {
      qtyBeforeTyping.current = qty;
    }
    setTyped(text);
    const read = readQuantity(text, casePack);
    const next = 'qty' in read ? read.qty : qtyBeforeTyping.current;
    if (next !== qty) {
      onChange(next);
    }
  }

  function finishTyping(): void {
    setTyped(undefined);
    if (reading && 'fault' in reading) {
      const fault = t(`quantity.${reading.fault}`, {most: LIMITS.quantity});
      toast({accent: 'danger', message: t('quantity.refused', {typed, fault})});
    } else if (reading?.roundedFrom) {
      const figures = {from: reading.roundedFrom, qty: reading.qty, casePack};
      toast({accent: 'warning', message: t('quantity.rounded', figures)});
    }
  }

  function step(cases: number): void {
    setTyped(undefined);
    onChange(Math.max(least, qty + cases * casePack));
  }

  const focusColor =
    reading && 'fault' in reading ? colors.mark.danger : colors.primary;
  const text = typed ?? (qty > 0 ? String(qty) : '');
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: colors.tint.primary},
        hasFocus && {boxShadow: `0 0 0 2px ${focusColor}`},
      ]}>
      <IconButton
        label={t('quantity.fewer', {name})}
        icon="minus"
        kind="plain"
        disabled={qty <= least}
        onPress={() => step(-1)}
      />
      <Input
        aria-label={t('quantity.of', {name})}
        value={text}
        placeholder="0"
        placeholderTextColor={colors.soft}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={type}
        onFocus={() => setFocus(true)}
        onBlur={() => {
          setFocus(false);
          finishTyping();
        }}
        style={[styles.qty, text.length > 4 && styles.longQty]}
      />
      <IconButton
        label={t('quantity.more', {name})}
        icon="plus"
        kind={qty > 0 ? 'filled' : 'plain'}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 146,
    height: 50,
    padding: 3,
    borderRadius: RADII.stepper,
  },
  qty: {fontFamily: FONTS.black, fontSize: 17, textAlign: 'center'},
  longQty: {fontSize: 12},
});

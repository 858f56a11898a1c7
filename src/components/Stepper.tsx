import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../models/limits';
import {readQuantity} from '../../rules/quantities';
import {useOverlays} from '../context/overlays.context';
import {useTheme} from '../context/theme.context';
import {FONTS, RADII} from '../utils/theme';
import {IconButton} from './Button';
import {ScanProofInput} from './ScanProofInput';

interface StepperProps {
  /** What is being counted. */
  name: string;
  qty: number;
  casePack: number;
  /** The least that the minus button goes down to. */
  least?: number;
  /** Takes the whole of its row. */
  grow?: boolean;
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
  grow,
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {toast} = useOverlays();
  const [typed, setTyped] = useState<string>();
  const [hasFocus, setFocus] = useState(false);
  // A scan puts the text back and leaves the field before anything is drawn again.
  const typing = useRef<{text: string; qtyBefore: number}>(undefined);
  const reading = typed ? readQuantity(typed, casePack) : undefined;

  function type(text: string): void {
    const qtyBefore = typing.current?.qtyBefore ?? qty;
    typing.current = {text, qtyBefore};
    setTyped(text);
    const read = readQuantity(text, casePack);
    const next = 'qty' in read ? read.qty : qtyBefore;
    if (next !== qty) {
      onChange(next);
    }
  }

  function dropTyping(): void {
    typing.current = undefined;
    setTyped(undefined);
  }

  function finishTyping(): void {
    const text = typing.current?.text;
    const read = text ? readQuantity(text, casePack) : undefined;
    dropTyping();
    if (read && 'fault' in read) {
      const fault = t(`quantity.${read.fault}`, {most: LIMITS.quantity});
      const message = t('quantity.refused', {typed: text, fault});
      toast({accent: 'danger', message});
    } else if (read?.roundedFrom) {
      const figures = {from: read.roundedFrom, qty: read.qty, casePack};
      toast({accent: 'warning', message: t('quantity.rounded', figures)});
    }
  }

  function step(cases: number): void {
    dropTyping();
    onChange(Math.max(least, qty + cases * casePack));
  }

  const focusColor =
    reading && 'fault' in reading ? colors.mark.danger : colors.primary;
  const text = typed ?? (qty > 0 ? String(qty) : '');
  return (
    <View
      style={[
        styles.frame,
        grow && styles.grow,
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
      <ScanProofInput
        aria-label={t('quantity.of', {name})}
        value={text}
        placeholder="0"
        placeholderTextColor={colors.soft}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.1}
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
  grow: {flexGrow: 1, flexShrink: 1},
  qty: {fontFamily: FONTS.black, fontSize: 17, textAlign: 'center'},
  longQty: {fontSize: 12},
});

import {Picker} from '@react-native-picker/picker';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {FONTS, RADII, SIZES} from '../../utils/theme';
import {Button} from '../Button';
import type {Choice} from '../Chips';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {FieldButton, FieldFrame, type FieldProps} from './FieldFrame';

interface SelectFieldProps extends FieldProps<string | undefined> {
  choices: readonly Choice<string>[];
  /** Offers "none" under this name. */
  noneLabel?: string;
}

/** One of a few choices, in the platform's own picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const {label, hint, error, value, onChange, choices, noneLabel} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find(choice => choice.value === value);
  const blankLabel = noneLabel ?? (chosen ? undefined : t('common.choose'));
  // On iOS the picker is a tall wheel, so it opens in a sheet.
  const isWheel = Platform.OS === 'ios';
  const paint = {color: colors.text, backgroundColor: colors.card};

  const picker = (
    <Picker
      aria-label={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={picked => onChange(picked || undefined)}
      dropdownIconColor={colors.muted}
      itemStyle={{color: colors.text}}
      style={isWheel ? undefined : [styles.menu, paint]}>
      {[
        ...(blankLabel ? [{value: '', label: blankLabel}] : []),
        ...choices,
      ].map(choice => (
        <Picker.Item
          key={choice.value}
          value={choice.value}
          label={choice.label}
        />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {isWheel ? (
        <FieldButton
          label={label}
          value={chosen?.label}
          placeholder={blankLabel ?? ''}
          icon="chevron-down"
          onPress={() => setOpen(true)}
        />
      ) : (
        picker
      )}
      {Platform.OS === 'web' && (
        <View style={styles.arrow}>
          <Icon name="chevron-down" tone="muted" />
        </View>
      )}
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={
            <Button
              label={t('common.done')}
              grow
              onPress={() => setOpen(false)}
            />
          }>
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  menu: {
    flex: 1,
    minWidth: 0,
    height: SIZES.field - 2,
    ...Platform.select({
      web: {appearance: 'none', paddingLeft: 14, paddingRight: 44},
      default: {marginRight: 10, paddingLeft: 10},
    }),
    borderWidth: 0,
    borderRadius: RADII.field,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  arrow: {position: 'absolute', right: 14, pointerEvents: 'none'},
});

import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {RADII, SIZES} from '../utils/theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {ScanProofInput} from './ScanProofInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
  onEnter?: () => void;
  /** Buttons beside the field. */
  children?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChange,
  onEnter,
  children,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [hasFocus, setFocus] = useState(false);
  const borderColor = hasFocus ? colors.primary : colors.outline;
  return (
    <View className="flex-row items-center gap-2">
      <View style={[styles.frame, {backgroundColor: colors.card, borderColor}]}>
        <Icon name="magnify" tone="muted" />
        <ScanProofInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onEnter}
          onFocus={() => setFocus(true)}
          onBlur={() => setFocus(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {value !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.target + 2,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});

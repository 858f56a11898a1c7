import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../Button';
import {Input, type InputProps} from '../Input';
import {Text} from '../Text';
import {FieldFrame, type FieldProps} from './FieldFrame';

export type TypingProps = Omit<InputProps, 'value' | 'onChange'> & {
  /** A unit after the value. */
  suffix?: string;
};

export type TextFieldProps = FieldProps<string | undefined> & TypingProps;

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  suffix,
  secureTextEntry,
  ...input
}: Omit<TextFieldProps, 'onChange'> & {
  onChange: (text: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const [hasFocus, setFocus] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} hasFocus={hasFocus}>
      <Input
        aria-label={label}
        {...(secureTextEntry && CODE_TYPING)}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={input.multiline ? undefined : input.onSubmitEditing}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {suffix && (
        <Text tone="muted" className="pr-4">
          {suffix}
        </Text>
      )}
      {secureTextEntry && (
        <View className="pr-1">
          <IconButton
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
      )}
    </FieldFrame>
  );
}

/** For text that the keyboard must leave as it is typed. */
export const CODE_TYPING = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const EMAIL_TYPING = {...CODE_TYPING, inputMode: 'email'} as const;

const styles = StyleSheet.create({
  input: {paddingHorizontal: 14},
  multiline: {minHeight: 104, paddingVertical: 14, textAlignVertical: 'top'},
});

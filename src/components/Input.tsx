import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from '../context/theme.context';
import {useSelectOnFocus} from '../hooks/useSelectOnFocus';
import {FONTS} from '../utils/theme';
import {LARGEST_FONT_SCALE} from './Text';

export type InputProps = TextInputProps & {ref?: Ref<TextInput>};

/** A bare text input in the app's type and colours. Whatever frames it shows its focus. */
export function Input({style, ...props}: InputProps): ReactElement {
  const {colors, scheme} = useTheme();
  const selecting = useSelectOnFocus(props);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      {...props}
      {...selecting}
      style={[styles.input, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.medium,
    // Any smaller and a phone's browser zooms in on focus.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

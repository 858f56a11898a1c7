import {useState} from 'react';
import {Platform, type TextInputProps} from 'react-native';

/**
 * The props that make `selectTextOnFocus` act at once in a browser. React Native for Web
 * selects on a timer, which on a busy device fires after the first key: 12 would become 2.
 */
export function useSelectOnFocus(props: TextInputProps): TextInputProps {
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  if (Platform.OS !== 'web' || !props.selectTextOnFocus) {
    return {};
  }
  return {
    selectTextOnFocus: false,
    selection,
    onFocus(event) {
      setSelection({start: 0, end: props.value?.length});
      props.onFocus?.(event);
    },
    onSelectionChange: () => setSelection(undefined),
  };
}

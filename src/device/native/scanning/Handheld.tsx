import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {HandheldProps} from '../../scanning';

const REFOCUS_EVERY_MS = 50;

/** React Native gives keys only to a field, so an unseen one takes the focus whenever no other has it. */
export function Handheld({onCode}: HandheldProps): ReactElement {
  const field = useRef<TextInput>(null);
  // Clearing the field would race with the next scan, so its text only grows.
  const reported = useRef('');

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) {
        field.current?.focus();
      }
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  function report(text: string): void {
    const isGrown = text.startsWith(reported.current);
    const code = text.slice(isGrown ? reported.current.length : 0).trim();
    reported.current = text;
    if (code) {
      onCode(code);
    }
  }

  return (
    <TextInput
      ref={field}
      aria-hidden
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({nativeEvent}) => report(nativeEvent.text)}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, opacity: 0},
});

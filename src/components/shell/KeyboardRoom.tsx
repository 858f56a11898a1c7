import {type ReactElement, useEffect, useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  TextInput,
  type ViewProps,
} from 'react-native';

/**
 * Fills the screen, and ends above the keyboard. On iOS each scrolling view makes
 * its own room, so there it gives way only for a field that is still covered.
 */
export function KeyboardRoom(props: ViewProps): ReactElement {
  const [isFieldCovered, setFieldCovered] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_x, y, _width, height) =>
            setFieldCovered(
              was => was || Math.floor(y + height) > endCoordinates.screenY,
            ),
        ),
      ),
      Keyboard.addListener('keyboardDidHide', () => setFieldCovered(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android' || isFieldCovered}
      {...props}
    />
  );
}

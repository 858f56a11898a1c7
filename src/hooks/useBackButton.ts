import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While something on a screen is open, Android's back button closes it and stays on the screen. */
export function useBackButton(
  isOpen: boolean,
  setOpen: (isOpen: false) => void,
): void {
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') {
        return undefined;
      }
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setOpen(false);
        return true;
      });
      return () => listener.remove();
    }, [isOpen, setOpen]),
  );
}

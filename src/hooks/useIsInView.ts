import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Like `useIsFocused`, but also for what belongs to no screen. */
export function useIsInView(): boolean {
  const screen = useContext(NavigationContext);
  const watch = useCallback(
    (onChange: () => void) => {
      const stops = [
        screen?.addListener('focus', onChange),
        screen?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(watch, () => screen?.isFocused() ?? true);
}

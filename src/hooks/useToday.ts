import {useCallback, useSyncExternalStore} from 'react';
import {companyToday} from '../features/session/clock';
import {useAppStore} from './useStore';

const CHECK_EVERY_MS = 1000;

/** The day in the company's time zone. It turns at midnight, and prices with it. */
export function useToday(): string {
  const store = useAppStore();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      const unsubscribe = store.subscribe(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => store.dispatch(companyToday()));
}

import {createContext, useContext, useEffect, useMemo, useReducer} from 'react';

interface BusyFields {
  areAny: boolean;
  /** Takes 1 when a field becomes busy, and -1 when it is done. */
  count: (change: number) => void;
}

export const BusyFieldsContext = createContext<BusyFields>({
  areAny: false,
  count() {},
});

export function useBusyFields(): BusyFields {
  const [busy, count] = useReducer(
    (sum: number, change: number) => sum + change,
    0,
  );
  return useMemo(() => ({areAny: busy > 0, count}), [busy]);
}

/** Keeps a form sheet from being saved until a field's value is there. */
export function useHeldSave(isBusy: boolean): void {
  const {count} = useContext(BusyFieldsContext);
  useEffect(() => {
    const change = Number(isBusy);
    count(change);
    return () => count(-change);
  }, [count, isBusy]);
}

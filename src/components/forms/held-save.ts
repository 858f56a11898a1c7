import {createContext, useContext, useEffect} from 'react';

/** Takes 1 when a field becomes busy, and -1 when it is done. */
export const BusyFieldsContext = createContext<(change: number) => void>(
  () => {},
);

/** Keeps a form sheet's Save off until a field's value is there. */
export function useHeldSave(isBusy: boolean): void {
  const count = useContext(BusyFieldsContext);
  useEffect(() => {
    const change = Number(isBusy);
    count(change);
    return () => count(-change);
  }, [count, isBusy]);
}

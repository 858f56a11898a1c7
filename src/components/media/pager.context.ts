import {createContext, useContext, useEffect} from 'react';

export interface PageSetting {
  isCurrent: boolean;
  /** Up and down belong to a page that scrolls. */
  isInScroll: boolean;
  holdSwipe: (isHeld: boolean) => void;
}

export const PageContext = createContext<PageSetting>({
  isCurrent: true,
  isInScroll: false,
  holdSwipe() {},
});

export const usePageSetting = (): PageSetting => useContext(PageContext);

/** Keeps the pager still while a page needs sideways drags for itself. */
export function useHeldSwipe(isHeld: boolean): void {
  const {holdSwipe} = usePageSetting();
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    holdSwipe(true);
    return () => holdSwipe(false);
  }, [holdSwipe, isHeld]);
}

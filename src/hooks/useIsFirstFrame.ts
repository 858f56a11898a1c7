import {useDeferredValue} from 'react';

/** True while a screen first draws, so that what is out of sight can follow a moment later. */
export const useIsFirstFrame = (): boolean => useDeferredValue(false, true);

import {createContext} from 'react';

/** The screen that takes a handheld scanner's codes. */
export interface ScanTaker {
  isKnown: (code: string) => boolean;
  take: (code: string) => void;
}

export const ScanContext = createContext<ScanTaker | undefined>(undefined);

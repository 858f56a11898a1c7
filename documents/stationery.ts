import type {Company} from '../models/company';
import {formatDay, formatMoney, formatNumber} from '../rules/format';
import type {DocumentWord} from './words';

export interface DocumentFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface Formats {
  money: (decimal: string) => string;
  number: (value: number | string) => string;
  day: (day: string) => string;
}

/** In the locale of whatever runs it. */
export const localFormats = (currency: string): Formats => ({
  money: decimal => formatMoney(decimal, currency),
  number: formatNumber,
  day: formatDay,
});

/** Everything but the order. The tablet and the server each hand in their own. */
export interface Stationery {
  company: Company;
  /** A JPEG or a PNG. */
  logo?: Uint8Array;
  fonts: DocumentFonts;
  say: (word: DocumentWord, values?: Record<string, string>) => string;
  formats: Formats;
}

export type FontFile = 'Inter-Medium.ttf' | 'Inter-Bold.ttf';

export async function readDocumentFonts(
  read: (file: FontFile) => Promise<Uint8Array>,
): Promise<DocumentFonts> {
  const [regular, bold] = await Promise.all([
    read('Inter-Medium.ttf'),
    read('Inter-Bold.ttf'),
  ]);
  return {regular, bold};
}

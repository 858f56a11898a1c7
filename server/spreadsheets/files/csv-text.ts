import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {SHEET_LIMITS} from '../../../models/spreadsheets';
import {unreadable} from './grid';

// A price list has too few words to tell Windows' code pages apart.
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

/** What Polish, Czech, Turkish or Russian looks like in the Western code page. */
const GARBLED = /[a-z][³¹¿¯¥£ìùýþð][a-z]|[À-ÿ]{5}|\ufffd/;

export function csvText(bytes: Buffer): string {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: SHEET_LIMITS.bytes,
  });
  const text = iconv.decode(bytes, encoding ?? 'utf-8');
  if (!/^utf/i.test(encoding ?? '') && GARBLED.test(text)) {
    throw unreadable(
      'This file’s encoding is neither Unicode nor Western European, so its letters would come out wrong. Save it as .xlsx or “CSV UTF-8”.',
    );
  }
  return text.replace(/\r\n?/g, '\n');
}

import {formatISO} from 'date-fns/formatISO';
import {parse} from 'date-fns/parse';
import type {Conventions} from '../../../models/spreadsheets';
import {addDays} from '../../../rules/calendar';
import type {Cell} from '../files/grid';

export type DateOrder = NonNullable<Conventions['dateOrder']>;

const LONGEST_DATE = 60;

// A two-digit year is taken to be within fifty years of this.
const REFERENCE = new Date(2020, 0, 1);
const SERIAL_ZERO = '1899-12-30';

/** The formats that a date of each shape may have, once its parts are set apart by spaces. */
function formatsOf(parts: string, order: DateOrder): string[] {
  const year = /\d{4}/.test(parts) ? 'yyyy' : 'yy';
  if (/^\d{4}/.test(parts)) {
    return ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d'];
  }
  if (/[a-z]/i.test(parts)) {
    return [`d MMMM ${year}`, `MMMM d ${year}`, `EEEE MMMM d ${year}`];
  }
  return [order === 'dayFirst' ? `d M ${year}` : `M d ${year}`];
}

/** The day as it is written, without its time, if it is a date in this order. */
export function readDate(cell: Cell, order: DateOrder): string | undefined {
  const text = String(cell).slice(0, LONGEST_DATE).normalize('NFKC');
  if (/^\d{4}-\d\d-\d\d$/.test(text)) {
    return text;
  }
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return addDays(SERIAL_ZERO, parseInt(text, 10));
  }
  const parts = text
    .replace(/[T ,]+\d{1,2}:\d\d.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s./,-]+/g, ' ')
    .trim();
  for (const format of formatsOf(parts, order)) {
    const date = parse(parts, format, REFERENCE);
    if (!Number.isNaN(date.getTime()) && !/^\d{1,7}$/.test(parts)) {
      return formatISO(date, {representation: 'date'});
    }
  }
  return undefined;
}

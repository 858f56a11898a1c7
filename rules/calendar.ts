import {portableZone} from '../models/company';

export const DAY_MS = 86_400_000;

// Making a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The calendar day that a moment falls on in a time zone. */
export function dayIn(timeZone: string, moment: Date): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: portableZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(moment).split('/');
  return `${year}-${month}-${day}`;
}

export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

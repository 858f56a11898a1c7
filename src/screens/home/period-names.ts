import type {Period} from '../../../models/dashboard';
import {MONTHS_IN, placeInYear} from '../../../rules/periods';
import {i18n} from '../../locales';

function monthFormat(
  options: Intl.DateTimeFormatOptions,
): (month: string) => string {
  const format = new Intl.DateTimeFormat(undefined, {
    ...options,
    timeZone: 'UTC',
  });
  return month => format.format(new Date(`${month}-01`));
}

export const monthAndYear = monthFormat({month: 'long', year: 'numeric'});
export const shortMonth = monthFormat({month: 'short'});
export const yearOf = (month: string): string => month.slice(0, 4);

export function periodName(period: Period, firstMonth: string): string {
  switch (period) {
    case 'month':
      return monthAndYear(firstMonth);
    case 'quarter':
      return i18n.t('home.quarter', {
        quarter: placeInYear(firstMonth) / MONTHS_IN.quarter + 1,
        year: yearOf(firstMonth),
      });
    case 'year':
      return yearOf(firstMonth);
  }
}

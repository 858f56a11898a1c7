import type {Period} from '../models/dashboard';
import {isPositive, subtractAmounts} from './money';

// A month is written `YYYY-MM`.

export const MONTHS_IN: Record<Period, number> = {
  month: 1,
  quarter: 3,
  year: 12,
};

export const monthOf = (day: string): string => day.slice(0, 7);

/** From 0 for January. */
export const placeInYear = (month: string): number =>
  Number(month.slice(5)) - 1;

function addMonths(month: string, months: number): string {
  const moved = new Date(`${month}-01`);
  moved.setUTCMonth(moved.getUTCMonth() + months);
  return monthOf(moved.toISOString());
}

export const firstMonthOf = (period: Period, month: string): string =>
  addMonths(month, -(placeInYear(month) % MONTHS_IN[period]));

export const monthsOf = (period: Period, firstMonth: string): string[] =>
  Array.from({length: MONTHS_IN[period]}, (_, index) =>
    addMonths(firstMonth, index),
  );

/** The first month of the period that lies so many before this one. */
export const periodsBefore = (
  period: Period,
  firstMonth: string,
  steps: number,
): string => addMonths(firstMonth, -steps * MONTHS_IN[period]);

/** Twelve months up to a period's last, or up to the present one while the period runs. */
export function trendMonths(
  period: Period,
  firstMonth: string,
  presentMonth: string,
): string[] {
  const last = monthsOf(period, firstMonth).includes(presentMonth)
    ? presentMonth
    : addMonths(firstMonth, MONTHS_IN[period] - 1);
  return monthsOf('year', addMonths(last, 1 - MONTHS_IN.year));
}

/** To one decimal. There is none after a period without sales. */
export function percentChange(
  previous: string,
  present: string,
): number | undefined {
  const change = Number(subtractAmounts(present, previous));
  return isPositive(previous)
    ? Math.round((change / Number(previous)) * 1000) / 10
    : undefined;
}

// Making a formatter takes far longer than using one.
const moneyFormats = new Map<string, Intl.NumberFormat>();
const countFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 4,
});
const DATE = {year: 'numeric', month: 'short', day: 'numeric'} as const;
const dayFormat = new Intl.DateTimeFormat(undefined, {
  ...DATE,
  timeZone: 'UTC',
});

/** An amount or a unit price, with the decimals that it has. */
export function formatMoney(decimal: string, currency: string): string {
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    });
  moneyFormats.set(currency, format);
  return format.format(decimal as `${number}`);
}

export const formatNumber = (value: number | string): string =>
  countFormat.format(value as number);

export const formatDay = (day: string): string =>
  dayFormat.format(new Date(day));

/**
 * Exact arithmetic on decimals written as text. Inside, a value is a whole
 * number of ten-thousandths, the finest step that a unit price has.
 */
const PLACES = 4;
const CENT = 100n;
const HUNDRED_PERCENT = 1_000_000n;

export const ZERO = '0.00';

export function toUnits(decimal: string): bigint {
  const point = decimal.indexOf('.');
  const whole = point < 0 ? decimal : decimal.slice(0, point);
  const fraction =
    point < 0 ? '' : decimal.slice(point + 1, point + 1 + PLACES);
  return BigInt(whole + fraction.padEnd(PLACES, '0'));
}

/** The one place that rounds: `units / divisor`, half up, to cents. */
function toAmount(units: bigint, divisor = 1n): string {
  const step = CENT * divisor;
  const cents = ((units < 0n ? -units : units) + step / 2n) / step;
  const digits = cents.toString().padStart(3, '0');
  const sign = units < 0n && cents > 0n ? '-' : '';
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Quantity times unit price, less a percentage, rounded once. */
export function extendPrice(
  qty: number,
  unitPrice: string,
  percentOff?: string,
): string {
  const gross = BigInt(qty) * toUnits(unitPrice);
  return percentOff === undefined
    ? toAmount(gross)
    : toAmount(
        gross * (HUNDRED_PERCENT - toUnits(percentOff)),
        HUNDRED_PERCENT,
      );
}

export const percentOf = (amount: string, percent: string): string =>
  toAmount(toUnits(amount) * toUnits(percent), HUNDRED_PERCENT);

export const sumAmounts = (amounts: readonly string[]): string =>
  toAmount(amounts.reduce((sum, amount) => sum + toUnits(amount), 0n));

export const subtractAmounts = (from: string, amount: string): string =>
  toAmount(toUnits(from) - toUnits(amount));

/** Below zero when `a` is the smaller, as `Array.sort` expects. */
export function compareDecimals(a: string, b: string): number {
  const difference = toUnits(a) - toUnits(b);
  return difference === 0n ? 0 : difference < 0n ? -1 : 1;
}

export const isPositive = (decimal: string): boolean => toUnits(decimal) > 0n;

/** The least quantity that comes to an amount. Infinity for something free. */
export function quantityWorth(amount: string, unitPrice: string): number {
  const wanted = toUnits(amount) - CENT / 2n;
  const price = toUnits(unitPrice);
  if (wanted <= 0n) {
    return 0;
  }
  return price > 0n ? Number((wanted + price - 1n) / price) : Infinity;
}

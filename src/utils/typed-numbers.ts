import {formatNumber} from './format';

const localSeparator = (): string =>
  formatNumber(0.5).includes(',') ? ',' : '.';

/** A stored decimal as this locale would type it. */
export const toTyped = (
  decimal: string,
  separator: string = localSeparator(),
): string => decimal.replace('.', separator);

/**
 * A typed decimal in the stored form. What cannot be read for certain, such as
 * 1.234 where a point groups thousands, comes out as something that no schema takes.
 */
export function fromTyped(
  typed: string,
  separator: string = localSeparator(),
): string {
  const text = typed.trim();
  if (separator === ',' && /^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    return `${text}?`;
  }
  return text.replace(separator, '.').replace(/^\./, '0.').replace(/\.$/, '');
}

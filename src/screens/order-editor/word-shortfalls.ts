import type {Shortfall} from '../../../rules/minimums';
import type {MoneyFormat} from '../../hooks/useMoney';
import {i18n} from '../../locales';

/** How far one product line is from its minimums: "$50.00 and 6 units to go". */
export function wordShortfalls(
  shortfalls: readonly Shortfall[],
  money: MoneyFormat,
): string {
  const {t} = i18n;
  const [first, second] = shortfalls.map(it =>
    it.code === 'belowMinimumAmount'
      ? money(it.shortfall)
      : t('hints.units', {count: it.shortfall}),
  );
  if (!first) {
    return t('hints.met');
  }
  return second
    ? t('hints.bothToGo', {first, second})
    : t('hints.toGo', {first});
}

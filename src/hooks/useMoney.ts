import {useCallback} from 'react';
import {selectCompany} from '../features/records/records.selectors';
import {formatMoney} from '../utils/format';
import {useAppSelector} from './useStore';

export type MoneyFormat = (decimal: string) => string;

/** Formats in the company's currency and the device's locale. */
export function useMoney(): MoneyFormat {
  const currency = useAppSelector(state => selectCompany(state).currency);
  return useCallback(decimal => formatMoney(decimal, currency), [currency]);
}

import {i18n} from '../../locales';
import {formatNumber} from '../../utils/format';

const KM_PER_MILE = 1.609344;
const DRIVES_IN_MILES = /-(US|GB|PR|LR|MM)\b/;
const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

export function formatDistance(
  km: number,
  locale: string = DEVICE_LOCALE,
): string {
  const isMiles = DRIVES_IN_MILES.test(locale);
  const length = isMiles ? km / KM_PER_MILE : km;
  return i18n.t(isMiles ? 'trip.miles' : 'trip.km', {
    distance: formatNumber(Number(length.toFixed(length < 10 ? 1 : 0))),
  });
}

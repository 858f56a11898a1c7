import type {Scan} from '../../features/orders/scanning';
import {i18n} from '../../locales';

/** Why a scan found nothing to sell, if it did not. */
export function wordMiss(
  scan: Scan,
): {message: string; detail: string} | undefined {
  switch (scan.outcome) {
    case 'unknown':
      return {message: i18n.t('scanner.unknown'), detail: scan.code};
    case 'inactive': {
      const {name, sku} = scan.product;
      return {message: i18n.t('scanner.inactive', {name}), detail: sku};
    }
    default:
      return undefined;
  }
}

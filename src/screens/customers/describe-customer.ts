import type {Customer} from '../../../models/customer';
import {townOf} from '../../../rules/addresses';
import {i18n} from '../../locales';

/** A customer in two lines, wherever one is listed. */
export const describeCustomer = ({
  name,
  accountNo,
  billAddress,
}: Customer): {title: string; detail: string} => ({
  title: name,
  detail: [
    accountNo || i18n.t('customers.awaitingAccountNo'),
    townOf(billAddress),
  ]
    .filter(Boolean)
    .join(' · '),
});

import type {ReactElement} from 'react';
import type {Order} from '../../../../models/order';
import {failedConfirmations} from '../../../features/sharing/sharing.selectors';
import {FailedMailNotice} from './FailedMailNotice';

/** Each of an order's confirmations that could not be delivered. */
export const OrderMailNotes = ({order}: {order: Order}): ReactElement => (
  <>
    {failedConfirmations(order).map(mail => (
      <FailedMailNotice key={mail.id} mail={mail} />
    ))}
  </>
);

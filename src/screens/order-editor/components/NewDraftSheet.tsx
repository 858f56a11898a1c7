import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderType} from '../../../../models/order';
import {startDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {CustomerPicker} from '../../customers/components/CustomerPicker';

interface NewDraftSheetProps {
  type: OrderType;
  onStarted: (orderId: string) => void;
  onClose: () => void;
}

/** Asks for whom, then starts a draft and makes it the current order. */
export function NewDraftSheet({
  type,
  onStarted,
  onClose,
}: NewDraftSheetProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  return (
    <CustomerPicker
      title={t(`orders.new.${type}`)}
      onClose={onClose}
      onPick={customer => {
        onClose();
        attempt(startDraft(type, customer), onStarted);
      }}
    />
  );
}

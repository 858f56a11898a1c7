import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {orderLabel} from '../../../../rules/order-numbers';
import {FormText} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useOverlays} from '../../../context/overlays.context';
import {rejectOrder} from '../../../features/admin/admin.thunks';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppDispatch} from '../../../hooks/useStore';
import {rejectionSchema} from './rejection.validation';

export function RejectSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  const label = orderLabel(order);
  const form = useSchemaForm(
    rejectionSchema,
    {reason: ''},
    async ({reason}) => {
      await dispatch(rejectOrder(order.id, reason));
      toast({message: t('admin.desk.rejected', {label})});
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('admin.desk.rejectTitle', {label})}
      form={form}
      saveLabel={t('admin.desk.reject')}
      saveKind="dangerFilled"
      onClose={onClose}>
      <FormText
        form={form}
        name="reason"
        label={t('admin.desk.reason')}
        hint={t('admin.desk.reasonHint')}
        autoFocus
      />
    </FormSheet>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {passwordResetSchema, type User} from '../../../../models/user';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useOverlays} from '../../../context/overlays.context';
import {useSetPasswordMutation} from '../../../features/admin/people.api';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {PasswordField} from './PersonFields';

export function SetPasswordSheet({
  person: {id, name},
  onClose,
}: {
  person: User;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const [setPassword] = useSetPasswordMutation();
  const form = useSchemaForm(
    passwordResetSchema,
    {password: ''},
    async ({password}) => {
      await setPassword({userId: id, password}).unwrap();
      toast({message: t('admin.people.passwordSet', {name})});
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('admin.people.passwordFor', {name})}
      form={form}
      onClose={onClose}>
      <PasswordField form={form} autoFocus />
    </FormSheet>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {passwordChangeSchema} from '../../../../models/user';
import {FormText} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useOverlays} from '../../../context/overlays.context';
import {changePassword} from '../../../features/session/session.thunks';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppDispatch} from '../../../hooks/useStore';

export function PasswordSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  const form = useSchemaForm(
    passwordChangeSchema,
    {currentPassword: '', password: ''},
    async change => {
      await dispatch(changePassword(change));
      toast({message: t('settings.passwordChanged')});
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('settings.changePassword')}
      form={form}
      onClose={onClose}>
      <FormText
        form={form}
        name="currentPassword"
        label={t('settings.currentPassword')}
        autoComplete="current-password"
        secureTextEntry
      />
      <FormText
        form={form}
        name="password"
        label={t('settings.newPassword')}
        hint={t('settings.newPasswordHint')}
        autoComplete="new-password"
        secureTextEntry
      />
    </FormSheet>
  );
}

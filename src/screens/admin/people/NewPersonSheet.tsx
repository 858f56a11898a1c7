import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type NewUser, newUserSchema} from '../../../../models/user';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useOverlays} from '../../../context/overlays.context';
import {useAddUserMutation} from '../../../features/admin/people.api';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {synchronize} from '../../../sync/synchronize';
import {wordFailure} from '../../../utils/wording';
import {PasswordField, PersonFields} from './PersonFields';

export function NewPersonSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  const address = useAppSelector(state => state.session.serverUrl);
  const [addUser] = useAddUserMutation();

  async function save(person: NewUser): Promise<void> {
    const {error} = await addUser(person);
    if (error) {
      form.methods.setError(error.code === 'duplicate' ? 'email' : 'root', {
        message: wordFailure(error),
      });
      return;
    }
    // The list shows them once a pull has brought them.
    await dispatch(synchronize());
    toast({
      accent: 'success',
      message: t('admin.people.added', {name: person.name}),
      detail: t('admin.people.addedDetail', {address}),
    });
    onClose();
  }

  const form = useSchemaForm(
    newUserSchema,
    {name: '', email: '', role: 'rep', password: ''},
    save,
  );
  return (
    <FormSheet title={t('admin.people.add')} form={form} onClose={onClose}>
      <PersonFields form={form} autoFocus />
      <PasswordField form={form} />
    </FormSheet>
  );
}

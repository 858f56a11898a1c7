import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Contact} from '../../../../models/customer';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {EMAIL_TYPING} from '../../../components/fields/TextField';
import {FormText} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {saveFields} from '../../../features/records/records.thunks';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppDispatch} from '../../../hooks/useStore';
import {contactFormSchema} from '../contact.validation';

interface ContactSheetProps {
  customerId: string;
  /** Left out to add one. */
  contact?: Contact;
  onClose: () => void;
}

export function ContactSheet({
  customerId,
  contact,
  onClose,
}: ContactSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(
    contactFormSchema,
    contact ?? {name: '', role: '', email: '', phone: ''},
    async values => {
      await dispatch(
        saveFields('contacts', contact, {...values, customerId, active: true}),
      );
      onClose();
    },
  );
  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      form={form}
      onClose={onClose}>
      <FieldRow>
        <FormText
          form={form}
          name="name"
          label={t('contacts.name')}
          autoCapitalize="words"
          autoFocus={!contact}
        />
        <FormText form={form} name="role" label={t('contacts.role')} />
      </FieldRow>
      <FormText
        form={form}
        name="email"
        label={t('contacts.email')}
        {...EMAIL_TYPING}
      />
      <FormText
        form={form}
        name="phone"
        label={t('contacts.phone')}
        inputMode="tel"
      />
    </FormSheet>
  );
}

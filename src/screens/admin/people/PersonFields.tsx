import type {ReactElement} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {roleSchema, type User} from '../../../../models/user';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {EMAIL_TYPING} from '../../../components/fields/TextField';
import {FormSelect, FormText} from '../../../components/forms/FormFields';
import {OfflineNotice} from '../../../components/OfflineNotice';
import type {SchemaForm} from '../../../hooks/useSchemaForm';

export function PersonFields<
  Values extends Pick<User, 'name' | 'email' | 'role'>,
>({
  form,
  autoFocus,
}: {
  form: SchemaForm<Values>;
  autoFocus?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow>
        <FormText
          form={form}
          name={'name' as Path<Values>}
          label={t('admin.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={autoFocus}
        />
        <FormText
          form={form}
          name={'email' as Path<Values>}
          label={t('admin.people.email')}
          autoComplete="off"
          {...EMAIL_TYPING}
        />
      </FieldRow>
      <FormSelect
        form={form}
        name={'role' as Path<Values>}
        label={t('admin.people.role')}
        hint={t('admin.people.roleHint')}
        choices={roleSchema.options.map(value => ({
          value,
          label: t(`shell.roles.${value}`),
        }))}
      />
    </>
  );
}

export function PasswordField<Values extends {password: string}>({
  form,
  autoFocus,
}: {
  form: SchemaForm<Values>;
  autoFocus?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormText
        form={form}
        name={'password' as Path<Values>}
        label={t('admin.people.password')}
        hint={t('admin.people.passwordHint')}
        autoComplete="new-password"
        autoFocus={autoFocus}
        secureTextEntry
      />
      <OfflineNotice why={t('admin.people.offlineMessage')} />
    </>
  );
}

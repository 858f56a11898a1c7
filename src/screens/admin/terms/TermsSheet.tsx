import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {
  FormDecimal,
  FormText,
  FormWholeNumber,
} from '../../../components/forms/FormFields';
import {RecordSheet} from '../components/RecordSheet';
import {type RecordSheetProps, useRecordForm} from '../hooks/useRecordForm';
import {termsFormSchema} from './terms.validation';

export function TermsSheet(
  props: RecordSheetProps<'paymentTerms'>,
): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const form = useRecordForm('paymentTerms', {
    ...props,
    schema: termsFormSchema,
    blank: {label: '', netDays: 0, depositPercent: '0'},
  });
  return (
    <RecordSheet
      title={t(record ? 'admin.terms.edit' : 'admin.terms.add')}
      form={form}
      name={record?.label}
      activeHint={t('admin.terms.activeHint')}>
      <FormText
        form={form}
        name="label"
        label={t('admin.name')}
        hint={t('admin.terms.labelHint')}
        autoFocus={!record}
      />
      <FieldRow>
        <FormWholeNumber
          form={form}
          name="netDays"
          label={t('admin.terms.netDays')}
          selectTextOnFocus
        />
        <FormDecimal
          form={form}
          name="depositPercent"
          label={t('admin.terms.deposit')}
          suffix="%"
          selectTextOnFocus
        />
      </FieldRow>
    </RecordSheet>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {
  FormDecimal,
  FormText,
  FormWholeNumber,
} from '../../../components/forms/FormFields';
import {Text} from '../../../components/Text';
import {selectCompany} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {RecordSheet} from '../components/RecordSheet';
import {type RecordSheetProps, useRecordForm} from '../hooks/useRecordForm';
import {lineFormSchema} from './line.validation';

export function LineSheet(
  props: RecordSheetProps<'productLines'>,
): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const {currency} = useAppSelector(selectCompany);
  const form = useRecordForm('productLines', {
    ...props,
    schema: lineFormSchema,
    blank: {name: ''},
  });
  return (
    <RecordSheet
      title={t(record ? 'admin.lines.edit' : 'admin.lines.add')}
      form={form}
      name={record?.name}
      activeHint={t('admin.lines.activeHint')}>
      <FormText
        form={form}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FieldRow>
        <FormDecimal
          form={form}
          name="minOrderAmount"
          label={t('admin.lines.minAmount')}
          suffix={currency}
        />
        <FormWholeNumber
          form={form}
          name="minOrderQty"
          label={t('admin.lines.minQty')}
        />
      </FieldRow>
      <Text variant="small" tone="muted" className="pl-1">
        {t('admin.lines.minimumsHint')}
      </Text>
    </RecordSheet>
  );
}

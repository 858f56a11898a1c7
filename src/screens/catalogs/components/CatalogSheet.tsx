import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Catalog} from '../../../../models/catalog';
import {FormSwitch, FormText} from '../../../components/forms/FormFields';
import {RecordSheet} from '../../admin/components/RecordSheet';
import {
  type RecordSheetProps,
  useRecordForm,
} from '../../admin/hooks/useRecordForm';
import {catalogFormSchema} from '../catalog.validation';

export function CatalogSheet(
  props: RecordSheetProps<'catalogs'> & {onSaved?: (catalog: Catalog) => void},
): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const form = useRecordForm('catalogs', {
    ...props,
    schema: catalogFormSchema,
    blank: {title: '', active: true},
  });
  return (
    <RecordSheet
      title={t(record ? 'catalogEditor.details' : 'catalogEditor.add')}
      form={form}
      name={record?.title}>
      <FormText
        form={form}
        name="title"
        label={t('catalogEditor.titleField')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FormSwitch
        form={form}
        name="active"
        label={t('admin.active')}
        hint={t('catalogEditor.activeHint')}
      />
    </RecordSheet>
  );
}

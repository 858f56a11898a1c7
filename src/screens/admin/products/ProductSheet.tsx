import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {CODE_TYPING} from '../../../components/fields/TextField';
import {Bound} from '../../../components/forms/Bound';
import {
  FormDecimal,
  FormText,
  FormWholeNumber,
} from '../../../components/forms/FormFields';
import {selectCompany} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {ImagesField} from '../../media/components/ImagesField';
import {VideoField} from '../../media/components/VideoField';
import {RecordSheet} from '../components/RecordSheet';
import {type RecordSheetProps, useRecordForm} from '../hooks/useRecordForm';
import {LineField} from './LineField';
import {productFormSchema} from './product.validation';

interface ProductSheetProps extends RecordSheetProps<'products'> {
  suggestedLineId: string | undefined;
}

export function ProductSheet({
  suggestedLineId,
  ...props
}: ProductSheetProps): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const {currency} = useAppSelector(selectCompany);
  const form = useRecordForm('products', {
    ...props,
    schema: productFormSchema,
    blank: {
      name: '',
      sku: '',
      lineId: suggestedLineId,
      description: '',
      imageUrls: [],
      casePack: 1,
      stockQty: 0,
    },
  });
  return (
    <RecordSheet
      title={t(record ? 'admin.products.edit' : 'admin.products.add')}
      form={form}
      name={record?.name}
      activeHint={t('admin.products.activeHint')}>
      <FormText
        form={form}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        autoFocus={!record}
      />
      <FieldRow>
        <FormText
          form={form}
          name="sku"
          label={t('admin.products.sku')}
          {...CODE_TYPING}
        />
        <FormDecimal
          form={form}
          name="basePrice"
          label={t('admin.products.basePrice')}
          suffix={currency}
        />
      </FieldRow>
      <FieldRow>
        <Bound form={form} name="lineId">
          {field => <LineField {...field} label={t('admin.products.line')} />}
        </Bound>
        <FormText
          form={form}
          name="barcode"
          label={t('admin.products.barcode')}
          {...CODE_TYPING}
        />
      </FieldRow>
      <FieldRow>
        <FormWholeNumber
          form={form}
          name="casePack"
          label={t('admin.products.casePack')}
          hint={t('admin.products.casePackHint')}
          selectTextOnFocus
        />
        <FormWholeNumber
          form={form}
          name="stockQty"
          label={t('admin.products.stock')}
          selectTextOnFocus
        />
      </FieldRow>
      <FormText
        form={form}
        name="description"
        label={t('admin.products.description')}
        multiline
      />
      <Bound form={form} name="imageUrls">
        {field => (
          <ImagesField {...field} label={t('admin.products.pictures')} />
        )}
      </Bound>
      <Bound form={form} name="videoUrl">
        {field => <VideoField {...field} label={t('media.video')} />}
      </Bound>
    </RecordSheet>
  );
}

import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PriceTier} from '../../../../models/product';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {PickerField} from '../../../components/fields/PickerField';
import {Bound} from '../../../components/forms/Bound';
import {
  FormDecimal,
  FormWholeNumber,
} from '../../../components/forms/FormFields';
import {selectCompany} from '../../../features/records/records.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {RecordSheet} from '../components/RecordSheet';
import {useCustomerSource, useProductSource} from '../hooks/usePickerSources';
import {type RecordSheetProps, useRecordForm} from '../hooks/useRecordForm';
import {tierFormSchema} from './tier.validation';

interface TierSheetProps extends RecordSheetProps<'priceTiers'> {
  /** A new tier starts with this one's product and customer, since tiers come in ladders. */
  previous: PriceTier | undefined;
}

export function TierSheet({previous, ...props}: TierSheetProps): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const money = useMoney();
  const {currency} = useAppSelector(selectCompany);
  const products = useProductSource();
  const customers = useCustomerSource();
  const form = useRecordForm('priceTiers', {
    ...props,
    schema: tierFormSchema,
    blank: {productId: previous?.productId, customerId: previous?.customerId},
  });
  const product = useRecord(
    'products',
    useWatch({control: form.control, name: 'productId'}),
  );
  return (
    <RecordSheet
      title={t(record ? 'admin.prices.edit' : 'admin.prices.add')}
      form={form}
      name={record && t('admin.prices.name', {count: record.minQty})}>
      <Bound form={form} name="productId">
        {field => (
          <PickerField
            {...field}
            label={t('admin.products.product')}
            hint={product?.sku}
            source={products}
          />
        )}
      </Bound>
      <Bound form={form} name="customerId">
        {field => (
          <PickerField
            {...field}
            label={t('admin.prices.customer')}
            noneLabel={t('admin.prices.everyone')}
            source={customers}
          />
        )}
      </Bound>
      <FieldRow>
        <FormWholeNumber
          form={form}
          name="minQty"
          label={t('admin.prices.minQty')}
          autoFocus={!record && previous !== undefined}
        />
        <FormDecimal
          form={form}
          name="unitPrice"
          label={t('admin.prices.unitPrice')}
          hint={
            product &&
            t('admin.prices.baseHint', {price: money(product.basePrice)})
          }
          suffix={currency}
        />
      </FieldRow>
    </RecordSheet>
  );
}

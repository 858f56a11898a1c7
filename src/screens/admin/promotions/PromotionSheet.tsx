import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../../rules/calendar';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {Bound} from '../../../components/forms/Bound';
import {
  FormDate,
  FormDecimal,
  FormText,
} from '../../../components/forms/FormFields';
import {useToday} from '../../../hooks/useToday';
import {RecordSheet} from '../components/RecordSheet';
import {useByLine, useByRep} from '../hooks/useGroupings';
import {useCustomerSource, useProductSource} from '../hooks/usePickerSources';
import {type RecordSheetProps, useRecordForm} from '../hooks/useRecordForm';
import {promotionFormSchema} from './promotion.validation';
import {TargetsField} from './TargetsField';

const USUAL_DAYS = 30;

export function PromotionSheet(
  props: RecordSheetProps<'promotions'>,
): ReactElement {
  const {record} = props;
  const {t} = useTranslation();
  const today = useToday();
  const products = {source: useProductSource(), grouping: useByLine()};
  const customers = {source: useCustomerSource(), grouping: useByRep()};
  const form = useRecordForm('promotions', {
    ...props,
    schema: promotionFormSchema,
    blank: {
      name: '',
      startsAt: today,
      endsAt: addDays(today, USUAL_DAYS),
      productIds: [],
      customerIds: [],
    },
  });
  return (
    <RecordSheet
      title={t(record ? 'admin.promotions.edit' : 'admin.promotions.add')}
      form={form}
      name={record?.name}
      activeHint={t('admin.promotions.activeHint')}>
      <FieldRow>
        <FormText
          form={form}
          name="name"
          label={t('admin.name')}
          autoFocus={!record}
        />
        <FormDecimal
          form={form}
          name="percentOff"
          label={t('admin.promotions.percentOff')}
          suffix="%"
        />
      </FieldRow>
      <FieldRow>
        <FormDate
          form={form}
          name="startsAt"
          label={t('admin.promotions.startsAt')}
        />
        <FormDate
          form={form}
          name="endsAt"
          label={t('admin.promotions.endsAt')}
        />
      </FieldRow>
      <Bound form={form} name="productIds">
        {field => (
          <TargetsField
            {...field}
            {...products}
            entity="products"
            label={t('admin.products.title')}
            placeholder={t('common.choose')}
          />
        )}
      </Bound>
      <Bound form={form} name="customerIds">
        {field => (
          <TargetsField
            {...field}
            {...customers}
            entity="customers"
            label={t('admin.customers.title')}
            placeholder={t('admin.promotions.everyCustomer')}
          />
        )}
      </Bound>
    </RecordSheet>
  );
}

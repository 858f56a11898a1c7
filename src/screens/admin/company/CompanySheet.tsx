import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Company, UNNAMED_COMPANY} from '../../../../models/company';
import {formatOrderNumber} from '../../../../rules/order-numbers';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {PickerField} from '../../../components/fields/PickerField';
import {CODE_TYPING} from '../../../components/fields/TextField';
import {AddressFields} from '../../../components/forms/AddressFields';
import {Bound} from '../../../components/forms/Bound';
import {FieldGroup} from '../../../components/forms/FieldGroup';
import {FormText} from '../../../components/forms/FormFields';
import {LogoField} from '../../media/components/LogoField';
import {RecordSheet} from '../components/RecordSheet';
import {useRecordForm} from '../hooks/useRecordForm';
import {companyFormSchema} from './company.validation';
import {CURRENCIES, sourceOf, TIME_ZONES} from './standards';

/** A company that was never saved is most likely where its manager is. */
const withLikelyZone = (company: Company): Company =>
  company === UNNAMED_COMPANY
    ? {
        ...company,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      }
    : company;

export function CompanySheet({
  company,
  onClose,
}: {
  company: Company;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const record = withLikelyZone(company);
  const form = useRecordForm('company', {
    record,
    schema: companyFormSchema,
    onClose,
  });
  const orderPrefix = useWatch({
    control: form.control,
    name: 'orderPrefix',
  }).trim();
  const example = formatOrderNumber({...company, orderPrefix}, 'order', 1);
  return (
    <RecordSheet title={t('admin.company.details')} form={form}>
      <FormText
        form={form}
        name="name"
        label={t('admin.company.name')}
        autoCapitalize="words"
        autoFocus={!company.name}
      />
      <FieldRow>
        <Bound form={form} name="currency">
          {field => (
            <PickerField
              {...field}
              label={t('admin.company.currency')}
              hint={t('admin.company.currencyHint')}
              source={sourceOf(CURRENCIES, record.currency)}
            />
          )}
        </Bound>
        <Bound form={form} name="timeZone">
          {field => (
            <PickerField
              {...field}
              label={t('admin.company.timeZone')}
              hint={t('admin.company.timeZoneHint')}
              source={sourceOf(TIME_ZONES, record.timeZone)}
            />
          )}
        </Bound>
      </FieldRow>
      <FormText
        form={form}
        name="orderPrefix"
        label={t('admin.company.orderPrefix')}
        hint={t('admin.company.orderPrefixHint', {example})}
        {...CODE_TYPING}
      />
      <FieldGroup title={t('admin.company.address')}>
        <AddressFields form={form} name="address" />
      </FieldGroup>
      <Bound form={form} name="logoUrl">
        {field => <LogoField {...field} label={t('admin.company.logo')} />}
      </Bound>
    </RecordSheet>
  );
}

import {type ReactElement, useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BLANK_ADDRESS} from '../../../../models/address';
import type {Customer} from '../../../../models/customer';
import {addressLines} from '../../../../rules/addresses';
import {hasMoved} from '../../../../rules/locations';
import {findLookalikes} from '../../../../rules/lookalikes';
import {findClashes} from '../../../../rules/uniqueness';
import {Button, IconButton} from '../../../components/Button';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {CODE_TYPING} from '../../../components/fields/TextField';
import {AddressFields} from '../../../components/forms/AddressFields';
import {FieldGroup} from '../../../components/forms/FieldGroup';
import {
  FormSelect,
  FormSwitch,
  FormText,
} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {Notice} from '../../../components/Notice';
import {selectAll} from '../../../features/records/records.selectors';
import {saveFields} from '../../../features/records/records.thunks';
import {type SchemaForm, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useShownCustomers} from '../../../hooks/useShownCustomers';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useTermChoices} from '../../../hooks/useTermChoices';
import {describeCustomer} from '../describe-customer';
import {customerFormSchema, type CustomerValues} from '../customer.validation';

const MOST_LOOKALIKES = 3;

type FormProps = {form: SchemaForm<CustomerValues>};

function LookalikeWarning({form}: FormProps): ReactElement | null {
  const {t} = useTranslation();
  const [name, accountNo, billAddress] = useWatch({
    control: form.control,
    name: ['name', 'accountNo', 'billAddress'],
  });
  const alike = findLookalikes(
    {name, accountNo, billAddress},
    useShownCustomers(useAppSelector(selectAll.customers)),
  );
  const details = alike
    .slice(0, MOST_LOOKALIKES)
    .map(customer => Object.values(describeCustomer(customer)).join(' · '));
  return alike.length > 0 && !form.methods.formState.isSubmitting ? (
    <Notice
      accent="warning"
      title={t('customers.lookalikeTitle')}
      details={details}
    />
  ) : null;
}

function ShipAddressFields({form}: FormProps): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'shipAddresses',
  });
  return (
    <>
      {fields.map((field, index) => {
        const name = t('customers.shipAddress', {number: index + 1});
        return (
          <FieldGroup
            key={field.id}
            title={name}
            aside={
              <IconButton
                label={t('common.removeNamed', {name})}
                icon="trash-can-outline"
                onPress={() => remove(index)}
              />
            }>
            <AddressFields form={form} name={`shipAddresses.${index}`} />
          </FieldGroup>
        );
      })}
      <Button
        label={t('customers.addShipAddress')}
        icon="plus"
        kind="tinted"
        isSmall
        onPress={() => append(BLANK_ADDRESS)}
      />
    </>
  );
}

interface CustomerSheetProps {
  /** Left out to add one. */
  customer?: Customer;
  suggestedName?: string;
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerSheet({
  customer,
  suggestedName = '',
  onSaved,
  onClose,
}: CustomerSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const customers = useAppSelector(selectAll.customers);
  const shown = useShownCustomers(customers);
  const [asOpened] = useState(customer);
  const termChoices = useTermChoices(customer?.paymentTermId);
  const blank = {
    name: suggestedName,
    accountNo: '',
    billAddress: BLANK_ADDRESS,
    shipAddresses: [],
    active: true,
  };

  const form: SchemaForm<CustomerValues> = useSchemaForm(
    customerFormSchema,
    customer ?? blank,
    async values => {
      const [clash] = findClashes(
        'customers',
        {id: '', updatedAt: '', ...customer, ...values},
        customers,
      );
      if (clash) {
        form.methods.setError('accountNo', {
          message: t('validation.taken', {
            name: shown.includes(clash.holder)
              ? clash.holder.name
              : t('buyerView.anotherCustomer'),
          }),
        });
        return;
      }
      const shipAddresses = values.shipAddresses.filter(
        address => addressLines(address).length > 0,
      );
      const unpinned = customer &&
        hasMoved(customer, values) && {lat: undefined, lng: undefined};
      const saved = await dispatch(
        saveFields('customers', asOpened, {
          ...values,
          ...unpinned,
          shipAddresses,
        }),
      );
      onClose();
      onSaved?.(saved);
    },
  );

  return (
    <FormSheet
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        autoFocus={!customer}
      />
      {!customer && <LookalikeWarning form={form} />}
      <FieldRow>
        <FormText
          form={form}
          name="accountNo"
          label={t('customers.accountNo')}
          hint={customer?.accountNo ? undefined : t('customers.accountNoHint')}
          {...CODE_TYPING}
        />
        <FormSelect
          form={form}
          name="paymentTermId"
          label={t('customers.terms')}
          noneLabel={t('common.none')}
          choices={termChoices}
        />
      </FieldRow>
      <FieldGroup title={t('customers.billAddress')}>
        <AddressFields form={form} name="billAddress" />
      </FieldGroup>
      <ShipAddressFields form={form} />
      {customer && (
        <FormSwitch
          form={form}
          name="active"
          label={t('customers.isActive')}
          hint={t('customers.isActiveHint')}
        />
      )}
    </FormSheet>
  );
}

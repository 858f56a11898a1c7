import {type ReactElement, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {isOpenTo} from '../../../../rules/promotions';
import type {RootState} from '../../../../store';
import {Button} from '../../../components/Button';
import {PickerField} from '../../../components/fields/PickerField';
import {Bound} from '../../../components/forms/Bound';
import {FormSelect} from '../../../components/forms/FormFields';
import {
  searchCustomers,
  selectActiveCustomers,
  selectContactsOf,
} from '../../../features/customers/customers.selectors';
import {
  selectIsBuyerView,
  selectMayShowCustomer,
  selectWatchingCustomerId,
} from '../../../features/orders/buyer-view';
import type {SchemaForm} from '../../../hooks/useSchemaForm';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {ContactSheet} from '../../customers/components/ContactSheet';
import {describeCustomer} from '../../customers/describe-customer';
import type {SendValues} from '../send.validation';

/** While a buyer is watching, there is nobody else to send to. */
export const selectLikelyCustomerId = (state: RootState): string | undefined =>
  selectIsBuyerView(state) ? selectWatchingCustomerId(state) : undefined;

/** The customer's first contact who can be emailed, or else their first. */
export function selectLikelyContactId(
  state: RootState,
  customerId: string = '',
): string | undefined {
  const contacts = selectContactsOf(state, customerId);
  return (contacts.find(contact => contact.email) ?? contacts[0])?.id;
}

export function RecipientFields({
  form,
}: {
  form: SchemaForm<SendValues>;
}): ReactElement {
  const {t} = useTranslation();
  const [customerId, contactId, promotionId, channel] = useWatch({
    control: form.control,
    name: ['customerId', 'contactId', 'promotionId', 'channel'],
  });
  const promotion = useRecord('promotions', promotionId);
  const customers = useAppSelector(
    state =>
      selectActiveCustomers(state).filter(
        ({id}) =>
          id === customerId ||
          (selectMayShowCustomer(state, id) &&
            (!promotion || isOpenTo(promotion, id))),
      ),
    shallowEqual,
  );
  const contacts = useAppSelector(state => selectContactsOf(state, customerId));
  const likelyId = useAppSelector(state =>
    selectLikelyContactId(state, customerId),
  );
  const contact = contacts.find(({id}) => id === contactId);
  const [isEditingContact, setEditingContact] = useState(false);
  const lacksAddress = channel === 'email' && !contact?.email;

  // The contact follows a change of customer, and takes one that was just added.
  const {setValue, clearErrors} = form.methods;
  useEffect(() => {
    if (!contact && contactId !== likelyId) {
      setValue('contactId', likelyId ?? '');
    }
    clearErrors('contactId');
  }, [contact, contactId, likelyId, channel, setValue, clearErrors]);

  return (
    <>
      <Bound form={form} name="customerId">
        {field => (
          <PickerField
            {...field}
            label={t('sharing.customer')}
            source={{
              items: customers,
              search: searchCustomers,
              describe: describeCustomer,
            }}
          />
        )}
      </Bound>
      {customerId ? (
        <View className="gap-1">
          <FormSelect
            form={form}
            name="contactId"
            label={t('sharing.contact')}
            hint={contacts.length === 0 ? t('contacts.none') : contact?.email}
            choices={contacts.map(({id, name, role}) => ({
              value: id,
              label: [name, role].filter(Boolean).join(' · '),
            }))}
          />
          {(!contact || lacksAddress) && (
            <View className="flex-row">
              <Button
                label={t(contact ? 'sharing.addEmail' : 'contacts.add')}
                icon="plus"
                kind="plain"
                isSmall
                onPress={() => setEditingContact(true)}
              />
            </View>
          )}
        </View>
      ) : null}
      {isEditingContact && (
        <ContactSheet
          customerId={customerId}
          contact={contact}
          onClose={() => setEditingContact(false)}
        />
      )}
    </>
  );
}

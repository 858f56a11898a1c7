import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Contact, Customer} from '../../../../models/customer';
import type {Promotion} from '../../../../models/promotion';
import {isOpenTo} from '../../../../rules/promotions';
import {createSearch} from '../../../../rules/search';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FormSheet} from '../../../components/forms/FormSheet';
import {Notice} from '../../../components/Notice';
import {PickerSheet} from '../../../components/PickerSheet';
import {Text} from '../../../components/Text';
import {
  selectActiveCustomers,
  selectContactsOf,
} from '../../../features/customers/customers.selectors';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSelection} from '../../../hooks/useSelection';
import {useAppDispatch, useAppStore} from '../../../hooks/useStore';
import {messageFormSchema} from '../send.validation';
import {useSending} from '../useSending';
import {MessageField} from './OfferingFields';

type Recipient = Contact & {customer: Customer};

const searchRecipients = createSearch<Recipient>(({customer, ...contact}) => [
  customer.name,
  customer.billAddress.city,
  customer.billAddress.region,
  contact.name,
  contact.role,
  contact.email,
]);

/** Every contact that the promotion can be emailed to, and how many customers have none. */
function useRecipients(promotion: Promotion): {
  recipients: Recipient[];
  unreachable: number;
} {
  const {getState} = useAppStore();
  return useMemo(() => {
    const groups = selectActiveCustomers(getState())
      .filter(customer => isOpenTo(promotion, customer.id))
      .map(customer =>
        selectContactsOf(getState(), customer.id)
          .filter(contact => contact.email)
          .map(contact => ({...contact, customer})),
      );
    return {
      recipients: groups.flat(),
      unreachable: groups.filter(group => group.length === 0).length,
    };
  }, [getState, promotion]);
}

interface MailingSheetProps {
  promotion: Promotion;
  onClose: () => void;
}

function MessageSheet(
  props: MailingSheetProps & {contacts: Contact[]; onSent: () => void},
): ReactElement {
  const {promotion, contacts, onClose, onSent} = props;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {byEmail} = useSending();
  const count = contacts.length;
  const form = useSchemaForm(messageFormSchema, {message: ''}, async values => {
    await dispatch(byEmail({...values, promotionId: promotion.id}, contacts));
    onSent();
  });
  return (
    <FormSheet
      title={promotion.name}
      form={form}
      saveLabel={t('repPromotions.sendMany', {count})}
      onClose={onClose}>
      <Notice
        accent="primary"
        icon="email-multiple-outline"
        title={t('repPromotions.ownLinks', {count})}
        details={[t('repPromotions.ownLinksMessage')]}
      />
      <MessageField form={form} />
    </FormSheet>
  );
}

/** Emails one promotion to many: first who gets it, then the message. */
export function MailingSheet({
  promotion,
  onClose,
}: MailingSheetProps): ReactElement {
  const {t} = useTranslation();
  const {recipients, unreachable} = useRecipients(promotion);
  const {ids: tickedIds, hasAll, toggle} = useSelection();
  const [isWriting, setWriting] = useState(false);

  const renderFooter = (found: readonly Recipient[]): ReactElement => (
    <View className="flex-1 gap-3">
      {unreachable > 0 && (
        <Text variant="small" tone="muted">
          {t('repPromotions.unreachable', {count: unreachable})}
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button
          label={t(
            `repPromotions.${hasAll(found) ? 'chooseNone' : 'chooseAll'}`,
          )}
          kind="tinted"
          disabled={found.length === 0}
          onPress={() => toggle(found)}
        />
        <Button
          label={t('repPromotions.next', {count: tickedIds.size})}
          grow
          disabled={tickedIds.size === 0}
          onPress={() => setWriting(true)}
        />
      </View>
    </View>
  );

  return (
    <PickerSheet
      title={t('repPromotions.recipientsTitle', {name: promotion.name})}
      items={recipients}
      search={searchRecipients}
      describe={({customer, name, role, email}) => ({
        title: customer.name,
        detail: [name, role, email].filter(Boolean).join(' · '),
      })}
      tickedIds={tickedIds}
      onPick={recipient => toggle([recipient])}
      onClose={onClose}
      empty={
        <EmptyState
          icon="email-off-outline"
          title={t('repPromotions.noRecipientsTitle')}
          message={t('repPromotions.noRecipientsMessage')}
        />
      }
      footer={renderFooter}>
      {isWriting && (
        <MessageSheet
          promotion={promotion}
          contacts={recipients.filter(({id}) => tickedIds.has(id))}
          onClose={() => setWriting(false)}
          onSent={onClose}
        />
      )}
    </PickerSheet>
  );
}

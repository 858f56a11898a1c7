import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Contact} from '../../../../models/customer';
import {LIMITS} from '../../../../models/limits';
import type {Order} from '../../../../models/order';
import {Button} from '../../../components/Button';
import {TouchableCard} from '../../../components/Card';
import {CheckMark} from '../../../components/Checkbox';
import {SwitchField} from '../../../components/fields/SwitchField';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {selectContactsOf} from '../../../features/customers/customers.selectors';
import {editDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';
import {ContactSheet} from '../../customers/components/ContactSheet';

/** The customer's contacts who have an email address, and those of them who get this order. */
export function useRecipients(
  draft: Order,
): Record<'all' | 'chosen', Contact[]> {
  const all = useAppSelector(
    state => selectContactsOf(state, draft.customerId).filter(it => it.email),
    shallowEqual,
  );
  const chosen = all.filter(it =>
    draft.confirmation?.contactIds.includes(it.id),
  );
  return {all, chosen};
}

export function ConfirmationSheet({
  draft,
  onClose,
}: {
  draft: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [isAdding, setAdding] = useState(false);
  const {all, chosen} = useRecipients(draft);
  const contactIds = chosen.map(({id}) => id);
  const perLine = draft.confirmation?.perLine ?? false;

  const save = (change: Partial<Order['confirmation']>): Promise<void> =>
    attempt(
      editDraft(draft.id, saved => ({
        ...saved,
        confirmation: {contactIds, perLine, ...change},
      })),
    );

  function renderContact({id, name, email}: Contact): ReactElement {
    const isChosen = contactIds.includes(id);
    const others = contactIds.filter(other => other !== id);
    return (
      <TouchableCard
        key={id}
        role="checkbox"
        aria-checked={isChosen}
        disabled={others.length >= LIMITS.confirmationContacts}
        onPress={() => save({contactIds: isChosen ? others : [...others, id]})}
        className="flex-row items-center gap-3 px-4 py-3">
        <CheckMark isChecked={isChosen} />
        <View className="flex-1">
          <Text variant="row">{name}</Text>
          <Text variant="small" tone="muted">
            {email}
          </Text>
        </View>
      </TouchableCard>
    );
  }

  return (
    <Sheet
      title={t('documents.confirmation')}
      onClose={onClose}
      footer={<Button label={t('common.done')} grow onPress={onClose} />}>
      {all.length > 0 ? (
        <Text tone="muted">{t('documents.confirmationHint')}</Text>
      ) : (
        <Notice
          accent="neutral"
          title={t('documents.noContactsTitle')}
          details={[t('documents.noContactsMessage')]}
        />
      )}
      <View className="gap-2">
        {all.map(renderContact)}
        <Button
          label={t('contacts.add')}
          icon="account-plus-outline"
          kind="tinted"
          isSmall
          onPress={() => setAdding(true)}
        />
      </View>
      {chosen.length > 0 && (
        <SwitchField
          label={t('documents.perLine')}
          hint={t('documents.perLineHint')}
          value={perLine}
          onChange={value => save({perLine: value})}
        />
      )}
      {isAdding && (
        <ContactSheet
          customerId={draft.customerId}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}

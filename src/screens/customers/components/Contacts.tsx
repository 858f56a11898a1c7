import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Contact} from '../../../../models/customer';
import {Avatar} from '../../../components/Avatar';
import {Button, IconButton} from '../../../components/Button';
import {RowGroup, Section} from '../../../components/Card';
import {SwipeRow} from '../../../components/SwipeRow';
import {Text} from '../../../components/Text';
import {useOverlays} from '../../../context/overlays.context';
import {selectContactsOf} from '../../../features/customers/customers.selectors';
import {removeContact} from '../../../features/customers/customers.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {ContactSheet} from './ContactSheet';

function ContactRow({
  contact,
  onEdit,
}: {
  contact: Contact;
  onEdit: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const attempt = useAttempt();
  const {confirm} = useOverlays();
  const {name, role, email, phone} = contact;

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('contacts.deleteTitle', {name}),
      message: t('contacts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) {
      await attempt(removeContact(contact));
    }
  }

  return (
    <SwipeRow onDelete={askToDelete}>
      <View className="flex-row items-center py-3 pl-4 pr-2">
        {!isCompact && <Avatar name={name} size={40} />}
        <View className={isCompact ? 'flex-1' : 'flex-1 pl-3'}>
          <Text variant="row">{name}</Text>
          {[role, email, phone].filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" tone="muted" selectable>
              {line}
            </Text>
          ))}
        </View>
        <IconButton
          label={t('common.editNamed', {name})}
          icon="pencil-outline"
          onPress={onEdit}
        />
        <IconButton
          label={t('common.deleteNamed', {name})}
          icon="trash-can-outline"
          onPress={askToDelete}
        />
      </View>
    </SwipeRow>
  );
}

export function Contacts({customerId}: {customerId: string}): ReactElement {
  const {t} = useTranslation();
  const contacts = useAppSelector(state => selectContactsOf(state, customerId));
  const [editing, setEditing] = useState<{contact?: Contact}>();
  return (
    <Section
      title={t('contacts.title')}
      aside={
        <Button
          label={t('contacts.add')}
          icon="plus"
          kind="plain"
          isSmall
          onPress={() => setEditing({})}
        />
      }>
      <RowGroup>
        {contacts.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onEdit={() => setEditing({contact})}
          />
        ))}
        {contacts.length === 0 && (
          <Text tone="muted" className="p-4">
            {t('contacts.none')}
          </Text>
        )}
      </RowGroup>
      {editing && (
        <ContactSheet
          customerId={customerId}
          {...editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

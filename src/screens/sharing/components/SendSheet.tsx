import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useDevice} from '../../../context/device.context';
import {selectRecord} from '../../../features/records/records.selectors';
import {selectCanEmail} from '../../../features/sharing/sharing.selectors';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppStore} from '../../../hooks/useStore';
import {sendFormSchema, type SendValues} from '../send.validation';
import {useSending} from '../useSending';
import {ChannelChoice} from './ChannelChoice';
import {MessageField, OfferingFields} from './OfferingFields';
import {
  RecipientFields,
  selectLikelyContactId,
  selectLikelyCustomerId,
} from './RecipientFields';

/** Whatever is given is filled in. */
interface SendSheetProps {
  customerId?: string;
  catalogId?: string;
  promotionId?: string;
  onClose: () => void;
}

export function SendSheet({onClose, ...given}: SendSheetProps): ReactElement {
  const {t} = useTranslation();
  const {dispatch, getState} = useAppStore();
  const {newId} = useDevice();
  const {byEmail, byShareSheet} = useSending();

  async function send({channel, ...content}: SendValues): Promise<void> {
    const contact = selectRecord(getState(), 'contacts', content.contactId);
    await dispatch(
      channel === 'email' && contact
        ? byEmail(content, [contact])
        : byShareSheet({...content, id: newId()}),
    );
    onClose();
  }

  const customerId = given.customerId ?? selectLikelyCustomerId(getState());
  const [schema] = useState(() => sendFormSchema(getState));
  const form = useSchemaForm(
    schema,
    {
      customerId,
      contactId: selectLikelyContactId(getState(), customerId),
      catalogId: given.catalogId,
      promotionId: given.promotionId,
      message: '',
      channel: selectCanEmail(getState()) ? 'email' : 'link',
    },
    send,
  );
  const channel = useWatch({control: form.control, name: 'channel'});

  return (
    <FormSheet
      title={t('sharing.title')}
      form={form}
      saveLabel={t(`sharing.send.${channel}`)}
      onClose={onClose}>
      <ChannelChoice
        value={channel}
        onChange={value => form.methods.setValue('channel', value)}
      />
      <RecipientFields form={form} />
      <OfferingFields form={form} />
      <MessageField form={form} />
    </FormSheet>
  );
}

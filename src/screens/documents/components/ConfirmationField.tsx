import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {FieldButton, FieldFrame} from '../../../components/fields/FieldFrame';
import {Notice} from '../../../components/Notice';
import {selectCanEmail} from '../../../features/sharing/sharing.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {ConfirmationSheet, useRecipients} from './ConfirmationSheet';

/** Who is mailed the order's PDF once it has its number. */
export function ConfirmationField({draft}: {draft: Order}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const canEmail = useAppSelector(selectCanEmail);
  const {chosen} = useRecipients(draft);
  const label = t('documents.confirmation');
  return canEmail ? (
    <FieldFrame label={label}>
      <FieldButton
        label={label}
        value={chosen.map(({name}) => name).join(', ')}
        placeholder={t('documents.nobody')}
        icon="email-outline"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ConfirmationSheet draft={draft} onClose={() => setOpen(false)} />
      )}
    </FieldFrame>
  ) : (
    <Notice
      accent="neutral"
      icon="email-off-outline"
      title={t('documents.noEmail')}
      details={[t('documents.noEmailHint')]}
    />
  );
}

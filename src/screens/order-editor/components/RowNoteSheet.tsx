import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../models/limits';
import type {OrderLine} from '../../../../models/order';
import {withRowNote} from '../../../../rules/drafts';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/fields/TextField';
import {Sheet} from '../../../components/Sheet';
import {editDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';

interface RowNoteSheetProps {
  orderId: string;
  row: OrderLine;
  onClose: () => void;
}

export function RowNoteSheet({
  orderId,
  row,
  onClose,
}: RowNoteSheetProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [typed, setTyped] = useState(row.note);

  function type(note: string): void {
    setTyped(note);
    attempt(editDraft(orderId, it => withRowNote(it, row.productId, note)));
  }

  return (
    <Sheet
      title={t('editor.noteOn', {name: row.name})}
      onClose={onClose}
      footer={<Button label={t('common.done')} grow onPress={onClose} />}>
      <TextField
        label={t('editor.rowNote')}
        hint={t('editor.rowNoteHint')}
        autoFocus
        maxLength={LIMITS.name}
        value={typed}
        onChange={type}
        onSubmitEditing={onClose}
      />
    </Sheet>
  );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../models/limits';
import type {Order} from '../../../../models/order';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/fields/TextField';
import {Sheet} from '../../../components/Sheet';
import {signDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useGuardedClose} from '../../../hooks/useGuardedClose';
import {Totals} from '../../orders/components/Totals';
import {SignaturePad} from './SignaturePad';

export function SignatureSheet({
  draft,
  onClose,
}: {
  draft: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {signature = {name: '', path: ''}} = draft;
  const [path, setPath] = useState(signature.path);
  const [name, setName] = useState(signature.name);
  const isRemoving = path === '' && signature.path !== '';
  return (
    <Sheet
      title={t('signature.title')}
      onClose={useGuardedClose(path !== signature.path, onClose)}
      footer={
        <>
          <Button
            label={t('common.clear')}
            kind="tinted"
            disabled={path === ''}
            onPress={() => setPath('')}
          />
          <Button
            label={t(isRemoving ? 'signature.remove' : 'signature.save')}
            kind={isRemoving ? 'danger' : 'filled'}
            grow
            disabled={path === '' && !isRemoving}
            onPress={() => attempt(signDraft(draft.id, name, path), onClose)}
          />
        </>
      }>
      <Totals order={draft} />
      <SignaturePad path={path} onDraw={setPath} />
      <TextField
        label={t('signature.name')}
        hint={t('signature.hint')}
        autoCapitalize="words"
        maxLength={LIMITS.name}
        value={name}
        onChange={setName}
      />
    </Sheet>
  );
}

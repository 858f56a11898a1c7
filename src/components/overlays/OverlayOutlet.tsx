import {type ReactElement, useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays, useShownOverlays} from '../../context/overlays.context';
import {Button} from '../Button';
import {Dialog} from './Dialog';
import {ToastCard} from './ToastCard';

/** The app has one of these and so has each sheet. The one on top draws the toast and the question. */
export function OverlayOutlet(): ReactElement | null {
  const {t} = useTranslation();
  const id = useId();
  const {addOutlet} = useOverlays();
  const {toast, question, topOutlet} = useShownOverlays();
  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (topOutlet !== id) {
    return null;
  }
  return (
    <>
      {toast && <ToastCard {...toast} />}
      {question && (
        <Dialog {...question} onCancel={() => question.answer(false)}>
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            kind="tinted"
            grow
            onPress={() => question.answer(false)}
          />
          <Button
            label={question.confirmLabel}
            kind={question.isDestructive ? 'dangerFilled' : 'filled'}
            grow
            onPress={() => question.answer(true)}
          />
        </Dialog>
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {useOverlays} from '../context/overlays.context';

/** Closes a sheet, but asks first if that would lose what was entered. */
export function useGuardedClose(
  isDirty: boolean,
  onClose: () => void,
): () => Promise<void> {
  const {t} = useTranslation();
  const {confirm} = useOverlays();
  return async () => {
    const mayLeave =
      !isDirty ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      onClose();
    }
  };
}

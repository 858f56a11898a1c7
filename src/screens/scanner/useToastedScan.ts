import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/overlays.context';
import {type Scan, undoScan} from '../../features/orders/scanning';
import {useAttempt} from '../../hooks/useAttempt';
import {wordAdded} from '../products/word-added';
import {useScan} from './useScan';
import {wordMiss} from './word-miss';

/** For a screen that has no place of its own to show the last scan. */
export function useToastedScan(): (code: string) => void {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {toast} = useOverlays();
  return useScan(
    useCallback(
      (scan: Scan) => {
        const miss = wordMiss(scan);
        if (miss) {
          toast({accent: 'danger', ...miss});
        } else if (scan.outcome === 'added') {
          const onPress = (): Promise<void> => attempt(undoScan(scan));
          toast({
            message: wordAdded(scan.product, scan.qty),
            action: {label: t('common.undo'), onPress},
          });
        }
      },
      [attempt, t, toast],
    ),
  );
}

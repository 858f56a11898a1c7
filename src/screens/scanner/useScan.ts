import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDevice} from '../../context/device.context';
import {type Scan, scanCode} from '../../features/orders/scanning';
import {useAttempt} from '../../hooks/useAttempt';

/** Takes a code from the camera, a handheld scanner or the keypad, and signals how it went. */
export function useScan(show: (scan: Scan) => void): (code: string) => void {
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {scanning} = useDevice();
  return useCallback(
    async code => {
      let isHit = false;
      await attempt(scanCode(code), scan => {
        isHit = scan.outcome === 'added' || scan.outcome === 'noOrder';
        show(scan);
        if (scan.outcome === 'noOrder') {
          navigation.navigate('Product', {productId: scan.product.id});
        }
      });
      // A scan that could not be stored is a miss too.
      scanning.signal(isHit ? 'hit' : 'miss');
    },
    [attempt, navigation, scanning, show],
  );
}

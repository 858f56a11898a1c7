import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useDevice} from '../../../context/device.context';
import {ScanContext, type ScanTaker} from '../../../context/scan.context';
import {selectFindProduct} from '../../../features/orders/scanning';
import {useAppStore} from '../../../hooks/useStore';

interface HandheldScansProps {
  onCode: (code: string) => void;
  children: ReactNode;
}

/** While its screen is on top, takes a handheld scanner's codes wherever the focus is. */
export function HandheldScans({
  onCode,
  children,
}: HandheldScansProps): ReactElement {
  const {Handheld} = useDevice().scanning;
  const isOnTop = useIsFocused();
  const store = useAppStore();
  const taker = useMemo(
    (): ScanTaker => ({
      isKnown: code => Boolean(selectFindProduct(store.getState())(code)),
      take: onCode,
    }),
    [store, onCode],
  );
  return (
    <ScanContext value={taker}>
      {children}
      {isOnTop && <Handheld onCode={onCode} />}
    </ScanContext>
  );
}

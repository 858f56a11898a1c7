import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useDevice} from '../../../context/device.context';
import {ScanContext, type ScanTaker} from '../../../context/scan.context';
import {selectFindProduct} from '../../../features/orders/scanning';
import {useAppSelector} from '../../../hooks/useStore';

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
  const find = useAppSelector(selectFindProduct);
  const taker = useMemo(
    (): ScanTaker => ({isKnown: code => Boolean(find(code)), take: onCode}),
    [find, onCode],
  );
  return (
    <ScanContext value={taker}>
      {children}
      {isOnTop && <Handheld onCode={onCode} />}
    </ScanContext>
  );
}

import type {ReactElement} from 'react';
import {Badge} from '../../../components/Badge';
import {selectUndecidedCount} from '../../../features/admin/desk.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';

export function UndecidedBadge(): ReactElement | null {
  const count = useAppSelector(selectUndecidedCount);
  return count > 0 ? <Badge label={formatNumber(count)} /> : null;
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sumAmounts} from '../../../../rules/money';
import {Button} from '../../../components/Button';
import {useOverlays} from '../../../context/overlays.context';
import {acceptOrders} from '../../../features/admin/admin.thunks';
import {
  isUndecided,
  selectDeskOrders,
} from '../../../features/admin/desk.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useMoney} from '../../../hooks/useMoney';
import type {Selection} from '../../../hooks/useSelection';
import {useAppSelector} from '../../../hooks/useStore';
import {AssignButton} from '../components/AssignButton';
import {SelectionBar} from '../components/SelectionControls';

/** Assigns or accepts all the ticked orders at once. */
export function BulkDecisions({
  selection,
}: {
  selection: Selection;
}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const attempt = useAttempt();
  const {confirm, toast} = useOverlays();
  const undecided = useAppSelector(selectDeskOrders).filter(
    order => selection.ids.has(order.id) && isUndecided(order),
  );

  async function accept(): Promise<void> {
    const what = t('admin.counts.orders', {count: undecided.length});
    const total = money(sumAmounts(undecided.map(order => order.total)));
    const isSure = await confirm({
      title: t('admin.desk.acceptTitle', {what}),
      message: t('admin.desk.acceptMessage', {total}),
      confirmLabel: t('admin.desk.accept'),
    });
    if (isSure) {
      await attempt(acceptOrders(undecided.map(order => order.id)), () => {
        toast({message: t('admin.desk.accepted', {what})});
        selection.clear();
      });
    }
  }

  return (
    <SelectionBar selection={selection}>
      <AssignButton
        what={t('admin.counts.orders', {count: selection.ids.size})}
        orderIds={[...selection.ids]}
        onAssigned={selection.clear}
      />
      {undecided.length > 0 && (
        <Button label={t('admin.desk.accept')} isSmall onPress={accept} />
      )}
    </SelectionBar>
  );
}

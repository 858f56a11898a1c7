import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ReorderChange} from '../../../../rules/reorders';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {reorderReportDropped} from '../../../features/orders/current-order.slice';
import {useMoney} from '../../../hooks/useMoney';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {wordFirstFew, wordProblem} from '../../../utils/problem-wording';

/** Names what changed or is gone since the order that a draft was copied from. */
export const ReorderNotice = memo(function Report({
  orderId,
}: {
  orderId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const money = useMoney();
  const dispatch = useAppDispatch();
  const report = useAppSelector(
    state => state.currentOrder.reorderReports[orderId],
  );
  const [showsAll, setShowsAll] = useState(false);
  if (!report) {
    return null;
  }
  const word = (change: ReorderChange): string =>
    change.code === 'productGone' || change.code === 'productInactive'
      ? t(`reorder.${change.code}`, {
          name: change.name || t('problems.unnamedProduct'),
        })
      : wordProblem(change, money);
  const all = report.changes.map(word);
  const changes = showsAll ? all : wordFirstFew(report.changes, word);
  return (
    <Notice
      accent="primary"
      icon="repeat"
      title={t('reorder.copied', {label: report.sourceLabel})}
      details={changes.length > 0 ? changes : [t('reorder.unchanged')]}>
      <View className="-m-2 flex-row justify-end">
        {!shallowEqual(changes, all) && (
          <Button
            label={t('reorder.showAll')}
            kind="plain"
            isSmall
            onPress={() => setShowsAll(true)}
          />
        )}
        <Button
          label={t('reorder.noted')}
          kind="plain"
          isSmall
          onPress={() => dispatch(reorderReportDropped(orderId))}
        />
      </View>
    </Notice>
  );
});

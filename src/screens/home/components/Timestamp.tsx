import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RootState} from '../../../../store';
import {Text} from '../../../components/Text';
import {selectRecord} from '../../../features/records/records.selectors';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {formatMoment} from '../../../utils/format';

const selectUncountedOrders = (state: RootState): number =>
  Object.keys(state.outbox.orders)
    .map(id => selectRecord(state, 'orders', id))
    .filter(it => it?.type === 'order' && it.status === 'pendingSync').length;

/** When the figures were counted, and what has been sold since. */
export function Timestamp({asOf}: {asOf?: string}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const count = useAppSelector(selectUncountedOrders);
  const align = isCompact ? 'text-center' : 'text-right';
  return (
    <View className={isCompact ? undefined : 'grow basis-32'}>
      {asOf && (
        <Text
          variant="small"
          tone={isOnline ? 'muted' : 'warning'}
          className={align}>
          {t(isOnline ? 'home.asOf' : 'home.offlineAsOf', {
            when: formatMoment(asOf),
          })}
        </Text>
      )}
      {count > 0 && (
        <Text variant="small" tone="muted" className={align}>
          {t('home.notCounted', {count})}
        </Text>
      )}
    </View>
  );
}

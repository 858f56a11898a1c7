import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isServerOwned} from '../../../../rules/order-status';
import {type Action, Button} from '../../../components/Button';
import {useOverlays} from '../../../context/overlays.context';
import {keepAsNewDraft} from '../../../features/orders/orders.thunks';
import {
  discardEntry,
  retryEntry,
} from '../../../features/records/records.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import type {OutboxEntry} from '../../../sync/outbox/entry';

/** What its author can do with an edit that was refused or that lost. */
export function EntryActions({entry}: {entry: OutboxEntry}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {confirm} = useOverlays();
  const openOrder = (orderId: string): void =>
    navigation.navigate('Order', {orderId});
  const isLost = entry.state === 'lost';

  const actions: Action[] = [];
  if (entry.entity === 'orders' && entry.op === 'put') {
    actions.push(
      isLost && !isServerOwned(entry.record.status)
        ? {
            label: t('sync.keepAsDraft'),
            onPress: () => attempt(keepAsNewDraft(entry), openOrder),
          }
        : {label: t('sync.open'), onPress: () => openOrder(entry.record.id)},
    );
  } else if (entry.reason?.code !== 'serverOwned') {
    actions.push({
      label: t(isLost ? 'sync.useMine' : 'sync.sendAgain'),
      onPress: () => attempt(retryEntry(entry)),
    });
  }

  async function discard(): Promise<void> {
    const isSure =
      entry.op === 'delete' ||
      (await confirm({
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (isSure) {
      await attempt(discardEntry(entry));
    }
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      <Button
        label={t('common.discard')}
        kind="danger"
        isSmall
        onPress={discard}
      />
      {actions.map(action => (
        <Button key={action.label} {...action} isSmall />
      ))}
    </View>
  );
}

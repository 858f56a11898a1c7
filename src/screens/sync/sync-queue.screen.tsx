import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/List';
import {Screen} from '../../components/shell/Screen';
import {selectQueue, selectSetAside} from '../../features/sync/queue.selectors';
import {useAppSelector} from '../../hooks/useStore';
import {entryKey} from '../../sync/outbox/entry';
import {EntryCard} from './components/EntryCard';
import {LastSyncRow, SyncTrouble} from './components/SyncStatus';

export function SyncQueueScreen(): ReactElement {
  const {t} = useTranslation();
  const {ready, held} = useAppSelector(selectQueue);
  const setAside = useAppSelector(selectSetAside);
  return (
    <Screen title={t('sync.title')}>
      <List
        isReadable
        items={[...setAside, ...held, ...ready]}
        keyExtractor={entryKey}
        renderRow={entry => (
          <EntryCard entry={entry} isHeld={held.includes(entry)} />
        )}
        ListHeaderComponent={
          <View className="gap-3 py-2">
            <SyncTrouble />
            <Card>
              <LastSyncRow />
            </Card>
          </View>
        }
        empty={
          <EmptyState
            icon="cloud-check-outline"
            accent="success"
            title={t('sync.allSynced')}
            message={t('sync.allSyncedMessage')}
          />
        }
      />
    </Screen>
  );
}

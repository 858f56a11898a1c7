import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Entity, RecordOf} from '../../../../models/entities';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {selectEntry} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {type RecordColumn} from '../columns';

interface NameCellProps {
  entity: Entity;
  record: {id: string; active?: boolean};
  title: string;
  detail?: string;
}

function NameCell({
  entity,
  record,
  title,
  detail,
}: NameCellProps): ReactElement {
  const {t} = useTranslation();
  const syncState = useAppSelector(
    state => selectEntry(state, entity, record.id)?.state,
  );
  return (
    <View className="flex-1">
      <Text variant="row" numberOfLines={1}>
        {title}
      </Text>
      <View className="flex-row items-center gap-2">
        {detail ? (
          <Text
            variant="small"
            tone="muted"
            numberOfLines={1}
            className="shrink">
            {detail}
          </Text>
        ) : null}
        {record.active === false && <Badge label={t('common.inactive')} />}
        {syncState === 'queued' && (
          <Badge label={t('orders.notSynced')} accent="warning" />
        )}
        {syncState === 'refused' && (
          <Badge label={t('sync.refused')} accent="danger" />
        )}
      </View>
    </View>
  );
}

/** A table's first column: what a record is called, and whether it is inactive, unsynced or refused. */
export const nameColumn = <E extends Entity>(
  entity: E,
  title: string,
  describe: (record: RecordOf<E>) => Pick<NameCellProps, 'title' | 'detail'>,
): RecordColumn<RecordOf<E>> => ({
  title,
  cell: record => (
    <NameCell entity={entity} record={record} {...describe(record)} />
  ),
  sortKey: record => describe(record).title,
  flex: 2.5,
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import type {OutboxEntry} from '../../../sync/outbox/entry';
import {formatMoment} from '../../../utils/format';
import {wordReason} from '../../../utils/problem-wording';
import {selectEntryName} from '../entry-name';
import {EntryActions} from './EntryActions';

export function EntryCard({
  entry,
  isHeld,
}: {
  entry: OutboxEntry;
  isHeld: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const name = useAppSelector(state => selectEntryName(state, entry));
  const {reason, record} = entry;
  const kind =
    'type' in record
      ? t(`orders.types.${record.type}`)
      : t(`entities.${entry.entity}_one`);
  const detail = [
    kind,
    entry.op === 'delete' && t('sync.deletion'),
    'status' in record && t(`orders.stages.${record.status}`),
    formatMoment(record.updatedAt),
  ];
  const why = reason && wordReason(reason, money).join('\n');
  return (
    <Card>
      <Row
        icon={reason ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        accent={reason ? 'danger' : 'warning'}
        title={name || kind}
        detail={detail.filter(Boolean).join(' · ')}>
        <Badge
          label={t(reason ? 'sync.refused' : 'sync.waiting')}
          accent={reason ? 'danger' : 'warning'}
        />
      </Row>
      {(why || isHeld) && (
        <View className="gap-3 px-4 pb-4">
          <Text>
            {entry.state === 'lost'
              ? t('sync.lost', {reason: why})
              : (why ?? t('sync.held'))}
          </Text>
          {reason && <EntryActions entry={entry} />}
        </View>
      )}
    </Card>
  );
}

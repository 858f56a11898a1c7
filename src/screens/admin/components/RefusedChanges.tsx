import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Entity} from '../../../../models/entities';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {selectSetAside} from '../../../features/sync/queue.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {selectEntryName} from '../../sync/entry-name';

const MOST_SHOWN = 2;

/** This manager's changes to one kind of record that the server did not take. */
export function RefusedChanges({
  entity,
}: {
  entity: Entity;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reasons = useAppSelector(
    state =>
      selectSetAside(state)
        .filter(entry => entry.entity === entity)
        .map(entry =>
          [selectEntryName(state, entry), entry.reason?.message]
            .filter(Boolean)
            .join(': '),
        ),
    shallowEqual,
  );
  return reasons.length === 0 ? null : (
    <View className="px-4 pt-3">
      <Notice
        accent="danger"
        title={t('sync.setAside', {count: reasons.length})}
        details={reasons.slice(0, MOST_SHOWN)}>
        <View className="items-start pt-1">
          <Button
            label={t('admin.review')}
            kind="dangerFilled"
            isSmall
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </View>
      </Notice>
    </View>
  );
}

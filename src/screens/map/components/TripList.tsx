import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import type {Stop} from '../../../../rules/trips';
import {Button} from '../../../components/Button';
import {EmptyState, NoMatches} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {Text} from '../../../components/Text';
import {useOverlays} from '../../../context/overlays.context';
import {tripCleared} from '../../../features/trip/trip.slice';
import {useAppDispatch} from '../../../hooks/useStore';
import type {Position} from '../usePosition';
import {STOP_CARD_HEIGHT, StopCard} from './StopCard';

interface TripProps {
  stops: readonly Stop[];
  position: Position;
}

function TripHead({stops, position: {here, failure}}: TripProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {confirm} = useOverlays();
  const done = stops.filter(stop => stop.isDone).length;

  async function clear(): Promise<void> {
    const isSure = await confirm({
      title: t('trip.clearTitle'),
      message: t('trip.clearMessage'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isSure) {
      dispatch(tripCleared());
    }
  }

  return (
    <View className="gap-1 pl-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">
            {t('trip.progress', {done, count: stops.length})}
          </Text>
          <Text variant="small" tone="muted">
            {t(
              here
                ? 'trip.byDistance'
                : failure
                  ? 'trip.byName'
                  : 'trip.locating',
            )}
          </Text>
        </View>
        <Button label={t('trip.clear')} kind="plain" isSmall onPress={clear} />
      </View>
      {failure && (
        <Text variant="small" tone="warning">
          {t(`map.noPosition.${failure}`)}
        </Text>
      )}
    </View>
  );
}

interface TripListProps extends TripProps {
  /** The customers that the search leaves. */
  found: readonly Customer[];
  onPress: (customer: Customer) => void;
}

export function TripList({
  found,
  onPress,
  ...trip
}: TripListProps): ReactElement {
  const {t} = useTranslation();
  const hasStops = trip.stops.length > 0;
  return (
    <List
      items={trip.stops.filter(stop => found.includes(stop.customer))}
      keyExtractor={stop => stop.customer.id}
      rowHeight={STOP_CARD_HEIGHT}
      ListHeaderComponent={hasStops ? <TripHead {...trip} /> : null}
      renderRow={stop => (
        <StopCard stop={stop} onPress={() => onPress(stop.customer)} />
      )}
      empty={
        hasStops ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="map-marker-path"
            title={t('trip.emptyTitle')}
            message={t('trip.emptyMessage')}
          />
        )
      }
    />
  );
}

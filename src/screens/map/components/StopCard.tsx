import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {townOf} from '../../../../rules/addresses';
import {pinnedAddress} from '../../../../rules/locations';
import type {Stop} from '../../../../rules/trips';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/Checkbox';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useMapColors} from '../../../components/map/useMapColors';
import {stopRemoved, stopTicked} from '../../../features/trip/trip.slice';
import {useAppDispatch} from '../../../hooks/useStore';
import {formatDistance} from '../format-distance';
import {LocationTag} from './LocationTag';
import {NewOrderButton} from './NewOrderButton';

export const STOP_CARD_HEIGHT = 80;

export function StopCard({
  stop,
  onPress,
}: {
  stop: Stop;
  onPress: () => void;
}): ReactElement {
  const {customer, number, distanceKm, isDone} = stop;
  const {id: customerId, name} = customer;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const map = useMapColors();
  const address = pinnedAddress(customer);
  return (
    <Card
      role="group"
      aria-label={t('trip.stop', {number, name})}
      className="flex-1 flex-row items-center px-1">
      <Checkbox
        label={t('trip.visited', {name})}
        isChecked={isDone}
        onChange={isChecked =>
          dispatch(stopTicked({customerId, isDone: isChecked}))
        }
      />
      <Touchable
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 self-stretch pr-2">
        <View
          style={[
            styles.number,
            {backgroundColor: isDone ? map.doneStop : map.stop},
          ]}>
          <Text variant="smallBold" tone="onFill">
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <Text
            variant="row"
            tone={isDone ? 'muted' : 'text'}
            numberOfLines={1}
            style={isDone && styles.done}>
            {name}
          </Text>
          {address && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {[townOf(address), address.line1].filter(Boolean).join(' · ')}
            </Text>
          )}
          {distanceKm !== undefined && (
            <Text variant="smallBold" tone={isDone ? 'muted' : 'primary'}>
              {formatDistance(distanceKm)}
            </Text>
          )}
          <LocationTag customer={customer} />
        </View>
      </Touchable>
      <NewOrderButton customer={customer} />
      <IconButton
        label={t('trip.removeNamed', {name})}
        icon="close"
        onPress={() => dispatch(stopRemoved(customerId))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 4,
    borderRadius: 14,
  },
  done: {textDecorationLine: 'line-through'},
});

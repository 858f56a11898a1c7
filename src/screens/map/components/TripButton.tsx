import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../models/customer';
import {Button, IconButton} from '../../../components/Button';
import {stopAdded, stopRemoved} from '../../../features/trip/trip.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

interface TripButtonProps {
  customer: Customer;
  /** Has words beside its icon. */
  isWorded?: boolean;
}

/** Puts a customer on the trip, or takes them off. */
export function TripButton({
  customer: {id, name},
  isWorded,
}: TripButtonProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isStop = useAppSelector(state => id in state.trip.stops);
  const verb = isStop ? 'remove' : 'add';
  const toggle = (): unknown =>
    dispatch(isStop ? stopRemoved(id) : stopAdded(id));
  return isWorded ? (
    <Button
      label={t(`trip.${verb}`)}
      icon={isStop ? 'map-marker-minus' : 'map-marker-plus'}
      kind={isStop ? 'tinted' : 'filled'}
      isSmall
      grow
      onPress={toggle}
    />
  ) : (
    <IconButton
      label={t(`trip.${verb}Named`, {name})}
      icon={isStop ? 'map-marker-check' : 'map-marker-plus-outline'}
      kind={isStop ? 'filled' : 'tinted'}
      onPress={toggle}
    />
  );
}

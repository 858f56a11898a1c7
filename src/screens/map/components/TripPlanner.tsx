import {useIsFocused} from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {distinct} from '../../../../rules/collections';
import {planTrip} from '../../../../rules/trips';
import {LIST_WIDTH} from '../../../components/ListAndDetail';
import {Panes} from '../../../components/Page';
import {useOverlays} from '../../../context/overlays.context';
import {selectCoordinates} from '../../../features/map/pins.selectors';
import {selectVisits} from '../../../features/trip/trip.selectors';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../locales';
import {useFocus} from '../useFocus';
import {usePosition} from '../usePosition';
import type {Tiles} from '../useTiles';
import {CustomerMap} from './CustomerMap';
import {PinCard} from './PinCard';
import {TripCandidates} from './TripCandidates';
import {TripList} from './TripList';

export interface Search {
  query: string;
  found: readonly Customer[];
}

interface TripPlannerProps {
  tiles: Tiles;
  search: Search;
  /** Lists the trip's stops in place of all customers. */
  showsTrip: boolean;
  /** Stands above the list. */
  head: ReactElement;
  empty: ReactElement;
}

function remarkOn({query, found}: Search, pinned: number): string | undefined {
  if (found.length === 0) {
    return i18n.t(query ? 'common.noMatches' : 'map.empty');
  }
  const count = found.length - pinned;
  return count > 0 ? i18n.t('map.unpinned', {count}) : undefined;
}

/** The map of customers, with their list or the trip beside it. */
export function TripPlanner({
  tiles,
  search,
  showsTrip,
  head,
  empty,
}: TripPlannerProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {toast} = useOverlays();
  const coordinates = useAppSelector(selectCoordinates);
  const visits = useAppSelector(selectVisits);
  const position = usePosition(useIsFocused() && visits.length > 0);
  const {here} = position;
  const stops = useMemo(() => planTrip(visits, here), [visits, here]);

  // A keystroke shows in the list first, and on the map straight after.
  const mapped = useDeferredValue(search);
  const pins = useMemo(
    () =>
      mapped.found.flatMap(customer => {
        const place = coordinates.get(customer.id);
        return place ? {...place, customer} : [];
      }),
    [mapped, coordinates],
  );
  const isOfTrip = showsTrip && !mapped.query && stops.length > 0;
  const [focus, setFocus] = useFocus(
    isOfTrip ? distinct(stops.map(stop => stop.coordinates)) : pins,
    [mapped.query, showsTrip, pins.length > 0].join(),
  );

  const [pickedIds, setPickedIds] = useState<string[]>([]);
  useEffect(() => setPickedIds([]), [showsTrip]);
  const picked = useMemo(() => {
    const ids = new Set(pickedIds);
    return search.found.filter(({id}) => ids.has(id));
  }, [search, pickedIds]);
  const chosenId = picked[0]?.id;
  const show = useCallback(
    ({id}: Customer) => {
      setPickedIds([id]);
      setFocus(distinct([coordinates.get(id)]));
    },
    [coordinates, setFocus],
  );

  async function locate(): Promise<void> {
    const whereabouts = await position.find();
    if (typeof whereabouts === 'string') {
      toast({accent: 'warning', message: t(`map.noPosition.${whereabouts}`)});
    } else {
      setFocus([whereabouts]);
    }
  }

  const map = (
    <CustomerMap
      {...{tiles, pins, stops, here, chosenId, focus}}
      remark={
        position.isFinding ? t('trip.locating') : remarkOn(mapped, pins.length)
      }
      onPick={setPickedIds}
      onLocate={locate}
    />
  );
  const card = chosenId && (
    <PinCard
      key={chosenId}
      customers={picked}
      onClose={() => setPickedIds([])}
    />
  );
  const list = showsTrip ? (
    <TripList
      stops={stops}
      position={position}
      found={search.found}
      onPress={show}
    />
  ) : (
    <TripCandidates
      items={search.found}
      chosenId={picked.length === 1 ? chosenId : undefined}
      onPress={show}
      empty={empty}
    />
  );

  return isWide ? (
    <Panes
      fixed="start"
      width={LIST_WIDTH}
      start={
        <>
          {head}
          {list}
        </>
      }
      end={
        <>
          {map}
          {card}
        </>
      }
    />
  ) : (
    <>
      {head}
      {/* The trip takes half of its room, so it starts afresh. */}
      <View key={String(showsTrip)} style={styles.map}>
        {map}
      </View>
      {showsTrip && <View style={styles.stops}>{list}</View>}
      {card}
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 4, marginTop: 8},
  stops: {flex: 5},
});

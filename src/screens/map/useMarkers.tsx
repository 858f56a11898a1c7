import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../models/coordinates';
import type {Stop} from '../../../rules/trips';
import type {MapMarker} from '../../device/map-view';
import {isInBox, project, ZOOM} from '../../features/map/camera';
import {type Cluster, clusterPins, type Pin} from '../../features/map/clusters';
import type {Scene} from '../../features/map/scene';
import {i18n} from '../../locales';
import {HerePicture, PinPicture} from './components/PinPicture';

export interface MapContents {
  pins: readonly Pin[];
  stops: readonly Stop[];
  here?: Coordinates;
  chosenId?: string;
}

const numbersOf = (stops: Stop[]): string =>
  stops.map(stop => stop.number).join(', ');

function labelOf({pins}: Cluster, stops: Stop[]): string {
  const name =
    pins.length > 1
      ? i18n.t('map.cluster', {count: pins.length})
      : i18n.t('map.pin', {name: pins[0]?.customer.name});
  const numbers = numbersOf(stops);
  return numbers
    ? i18n.t('map.withStops', {name, numbers, count: stops.length})
    : name;
}

/** The markers within a scene. Each is made once, when a pan first brings it in. */
export function useMarkers(
  {pins, stops, here, chosenId}: MapContents,
  {origin, box}: Scene,
  onPress: (cluster: Cluster) => void,
): MapMarker[] {
  const {t} = useTranslation();
  const zoom = Math.min(Math.floor(origin.zoom), ZOOM.most);
  const clustersAt = useMemo(() => clusterPins(pins), [pins]);
  const clusters = useMemo(
    () => clustersAt(zoom).sort((a, b) => a.y - b.y),
    [clustersAt, zoom],
  );

  const markerOf = useMemo(() => {
    const stopOf = new Map(stops.map(stop => [stop.customer.id, stop]));
    return weakMapMemoize((cluster: Cluster): MapMarker => {
      const ids = cluster.pins.map(pin => pin.customer.id);
      const own = ids
        .flatMap(id => stopOf.get(id) ?? [])
        .sort((a, b) => a.number - b.number);
      return {
        ...cluster,
        label: labelOf(cluster, own),
        picture: (
          <PinPicture
            count={ids.length}
            numbers={numbersOf(own)}
            isDone={own.every(stop => stop.isDone)}
            isChosen={ids.some(id => id === chosenId)}
          />
        ),
        onPress: () => onPress(cluster),
      };
    });
  }, [stops, chosenId, onPress]);

  return useMemo(() => {
    const markers = clusters
      .filter(it => isInBox(it, box))
      .map(it => markerOf(it));
    return here && isInBox(project(here), box)
      ? [
          {
            ...project(here),
            key: 'here',
            label: t('map.here'),
            picture: <HerePicture />,
          },
          ...markers,
        ]
      : markers;
  }, [clusters, box, markerOf, here, t]);
}

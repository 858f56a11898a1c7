import {useState} from 'react';
import type {Coordinates} from '../../../models/coordinates';

type Places = readonly Coordinates[];

/**
 * What the map is sent to show: `places` as they are whenever `occasion`
 * changes, or what was set since. A sync alone never moves the map.
 */
export function useFocus(
  places: Places,
  occasion: string,
): [Places, (places: Places) => void] {
  const [focus, setFocus] = useState(places);
  const [lastOccasion, setLastOccasion] = useState(occasion);
  if (occasion !== lastOccasion) {
    setLastOccasion(occasion);
    setFocus([...places]);
  }
  return [focus, setFocus];
}

import {useCallback, useEffect, useState} from 'react';
import type {Coordinates} from '../../../models/coordinates';
import {useDevice} from '../../context/device.context';
import type {FindPosition, Whereabouts} from '../../device/positioning';

export interface Position {
  here?: Coordinates;
  /** With neither this nor `here`, there has been no answer yet. */
  failure?: Exclude<Whereabouts, Coordinates>;
  isFinding: boolean;
  find: FindPosition;
}

/** While `isNeeded`, the position is found at once and whenever the app comes back to the front. */
export function usePosition(isNeeded: boolean): Position {
  const device = useDevice();
  const [whereabouts, setWhereabouts] = useState<Whereabouts>();
  const [isFinding, setFinding] = useState(false);
  const find = useCallback(async () => {
    setFinding(true);
    const found = await device.findPosition();
    setWhereabouts(found);
    setFinding(false);
    return found;
  }, [device]);

  useEffect(() => {
    if (isNeeded) {
      find();
    }
  }, [isNeeded, find]);
  // Closing the system's question brings the app to the front too, so a refusal is not asked about again.
  const isKeptFresh =
    isNeeded && whereabouts !== undefined && whereabouts !== 'denied';
  useEffect(
    () => (isKeptFresh ? device.onForeground(find) : undefined),
    [isKeptFresh, device, find],
  );

  return typeof whereabouts === 'string'
    ? {failure: whereabouts, isFinding, find}
    : {here: whereabouts, isFinding, find};
}

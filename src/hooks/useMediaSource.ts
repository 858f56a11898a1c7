import {useCallback, useEffect, useMemo, useState} from 'react';
import type {MediaSource} from '../device/media';
import {selectMayFetchMedia} from '../features/media/media.slice';
import {sourceAtServer, watchStoredFile} from '../features/media/media.thunks';
import {useAppDispatch, useAppSelector} from './useStore';

export interface FoundMedia {
  place: 'unknown' | 'device' | 'server' | 'nowhere';
  source?: MediaSource;
  /** For when the source could not be shown. */
  onError: () => void;
}

/**
 * Finds a file on the device, or else at the server if it may be fetched. A
 * file that arrives later takes over. Key the component by the name.
 */
export function useMediaSource(name: string | undefined): FoundMedia {
  const dispatch = useAppDispatch();
  const mayFetch = useAppSelector(selectMayFetchMedia);
  const [stored, setStored] = useState<{uri?: string}>();
  const [failed, setFailed] = useState<MediaSource>();

  useEffect(
    () =>
      name
        ? dispatch(watchStoredFile(name, uri => setStored({uri})))
        : undefined,
    [dispatch, name],
  );

  const uri = stored?.uri;
  const fetched = stored && !uri && mayFetch ? name : undefined;
  const source = useMemo(() => {
    if (fetched) {
      return dispatch(sourceAtServer(fetched));
    }
    return uri ? {uri} : undefined;
  }, [dispatch, fetched, uri]);
  const onError = useCallback(() => setFailed(source), [source]);

  if (source && source !== failed) {
    return {place: uri ? 'device' : 'server', source, onError};
  }
  return {place: name && !stored ? 'unknown' : 'nowhere', onError};
}

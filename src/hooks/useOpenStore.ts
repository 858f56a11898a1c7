import {useEffect, useState} from 'react';
import {type AppStore, type OpenStore, openStore} from '../../store';
import type {CoreDevice} from '../device/core-device';

export type StoreStatus =
  | {phase: 'opening'}
  | {phase: 'open'; store: AppStore; account: string}
  | {phase: 'failed'; error: unknown; retry: () => void};

/** Opens the store, and opens another each time someone signs in or out. */
export function useOpenStore(device: CoreDevice): StoreStatus {
  const [status, setStatus] = useState<StoreStatus>({phase: 'opening'});

  useEffect(() => {
    async function replace(previous?: OpenStore): Promise<void> {
      setStatus({phase: 'opening'});
      try {
        await previous?.close();
        const opened = await openStore(device);
        if (opened.isStale()) {
          return await replace(opened);
        }
        const unsubscribe = opened.store.subscribe(() => {
          if (opened.isStale()) {
            unsubscribe();
            replace(opened);
          }
        });
        setStatus({
          phase: 'open',
          store: opened.store,
          account: opened.account,
        });
      } catch (error) {
        setStatus({phase: 'failed', error, retry: () => replace(previous)});
      }
    }
    replace();
  }, [device]);

  return status;
}

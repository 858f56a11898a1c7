import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {v4 as uuid} from 'uuid';
import type {CoreDevice} from './core-device';

/** The parts that are the same on a tablet and in a browser. */
export const commonParts: Omit<
  CoreDevice,
  'secureStore' | 'connectivity' | 'openMediaFolder' | 'findFreeBytes'
> = {
  openStorage: createAsyncStorage,
  fetch: (address, init) => fetch(address, init),
  now: () => Date.now(),
  newId: () => uuid(),
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

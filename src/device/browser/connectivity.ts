import type {Connectivity} from '../core-device';

type WithConnection = Navigator & {connection?: EventTarget & {type?: string}};

export const connectivity: Connectivity = {
  watch(_serverUrl, listener) {
    // Only some browsers say what kind of network they are on.
    const {connection} = navigator as WithConnection;
    const report = (): void =>
      listener({
        isConnected: navigator.onLine,
        isWifi: connection?.type !== 'cellular',
      });
    const watching = new AbortController();
    const {signal} = watching;
    window.addEventListener('online', report, {signal});
    window.addEventListener('offline', report, {signal});
    connection?.addEventListener('change', report, {signal});
    report();
    return () => watching.abort();
  },
};

import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../core-device';

export const connectivity: Connectivity = {
  watch(serverUrl, listener) {
    // NetInfo would poll a Google address. Sync finds out for itself whether our server answers.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityShouldRun: () => false,
    });
    return NetInfo.addEventListener(({isConnected, type, details}) =>
      listener({
        isConnected: isConnected !== false,
        isWifi: type !== 'cellular' && !details?.isConnectionExpensive,
      }),
    );
  },
};

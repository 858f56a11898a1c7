import Geolocation from '@react-native-community/geolocation';
import {askGeolocator, type FindPosition} from '../positioning';

export const findPosition: FindPosition = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The other provider is Google's Play Services.
    locationProvider: 'android',
  });
  return askGeolocator(Geolocation);
};

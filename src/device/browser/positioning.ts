import {askGeolocator, type FindPosition} from '../positioning';

export const findPosition: FindPosition = () =>
  askGeolocator(navigator.geolocation);

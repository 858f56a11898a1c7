import type {Coordinates} from '../../models/coordinates';

/** Where the device is, or why that is not known. */
export type Whereabouts = Coordinates | 'denied' | 'unavailable';

/** Asks for permission the first time. It never rejects. */
export type FindPosition = () => Promise<Whereabouts>;

/** The Geolocation API, which browsers have and the native library copies. */
interface Geolocator {
  getCurrentPosition(
    onFound: (position: {
      coords: {latitude: number; longitude: number};
    }) => void,
    onFailure: (error: {code: number}) => void,
    options: {enableHighAccuracy: boolean; timeout: number; maximumAge: number},
  ): void;
}

const PERMISSION_DENIED = 1;

/** A rough position comes at once, but only with a network. Satellites take longer and need none. */
export async function askGeolocator(
  geolocator: Geolocator,
): Promise<Whereabouts> {
  const ask = (
    enableHighAccuracy: boolean,
    timeout: number,
  ): Promise<Whereabouts> =>
    new Promise(resolve =>
      geolocator.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code}) =>
          resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
        {enableHighAccuracy, timeout, maximumAge: 30_000},
      ),
    );
  const rough = await ask(false, 5000);
  return rough === 'unavailable' ? ask(true, 25_000) : rough;
}

import Geolocation from '@react-native-community/geolocation';
import {findPosition} from './positioning';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const [DENIED, UNAVAILABLE, TIMEOUT] = [1, 2, 3];
const FOUND = {coords: {latitude: 30.27, longitude: -97.74}};

beforeEach(() => jest.resetAllMocks());

test('with no network, it waits for the satellites', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onFound, onFailure, {enableHighAccuracy}) =>
      enableHighAccuracy ? onFound(FOUND) : onFailure({code: TIMEOUT}),
  );
  expect(await findPosition()).toEqual({lat: 30.27, lng: -97.74});
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    }),
  );
});

test.each([
  [DENIED, 'denied', 1],
  [UNAVAILABLE, 'unavailable', 2],
])('error %d is "%s"', async (code, expected, tries) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onFailure) =>
    onFailure({code}),
  );
  expect(await findPosition()).toBe(expected);
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(tries);
});

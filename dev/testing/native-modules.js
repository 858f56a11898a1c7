// Stands in for the native half of each library, so that its JavaScript and our adapters run as on a tablet.
import {NativeModules, Platform} from 'react-native';

const emitter = {addListener() {}, removeListeners() {}};
const secrets = new Map();

export const native = {
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(async ({service}, _name, password) =>
      secrets.set(service, {password}),
    ),
    getGenericPasswordForOptions: async ({service}) =>
      secrets.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) =>
      secrets.delete(service),
  },
  NotifeeApiModule: {
    ...emitter,
    ANDROID_API_LEVEL: 36,
    requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
    getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
    createChannel: async () => {},
    displayNotification: jest.fn(async () => {}),
  },
  RNCGeolocation: emitter,
  RNDocumentPicker: {pick: jest.fn()},
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({success: true})),
  },
  RNCDatePicker: {open: jest.fn()},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
Object.defineProperties(
  NativeModules,
  Object.getOwnPropertyDescriptors(native),
);

const onlyOn = (platform, library) => () => {
  if (Platform.OS !== platform) {
    throw new Error(`This library is linked only on ${platform}`);
  }
  return library;
};

jest.doMock('react-native-get-random-values', () => ({}));
jest.doMock('react-native-webview', () => ({WebView: 'WebView'}));
jest.doMock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  mkdir: async () => {},
  writeFile: jest.fn(async () => {}),
}));
jest.doMock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: async () => ({getDefaultCamera: id => ({id})}),
  },
  isScannedCode: object => 'value' in object,
  useObjectOutput: options => options,
}));
jest.doMock(
  'react-native-vision-camera-barcode-scanner',
  onlyOn('android', {useBarcodeScannerOutput: options => options}),
);
jest.doMock(
  'react-native-maps',
  onlyOn('ios', {
    __esModule: true,
    default: 'MKMapView',
    LocalTile: 'LocalTile',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  }),
);

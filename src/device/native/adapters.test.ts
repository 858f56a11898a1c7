import {native} from '../../../dev/testing/native-modules';
import {writeFile} from '@dr.pogodin/react-native-fs';
import {DeviceEventEmitter, Platform} from 'react-native';
import {nativeDevice} from '.';

const {connectivity, filePicker, notifications, secureStore, shareSheet} =
  nativeDevice;

afterEach(() => jest.clearAllMocks());

test('a release takes only an HTTPS server', () => {
  expect(nativeDevice.serverSchemes).toEqual(['https']);
});

test('mobile data and a hotspot are not Wi-Fi, and no address is polled to find that out', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation();
  const listener = jest.fn();
  const stop = connectivity.watch('https://linefolio.test', listener);
  await new Promise(resolve => setTimeout(resolve));
  expect(listener).toHaveBeenLastCalledWith({isConnected: true, isWifi: true});

  for (const [state, network] of [
    [{type: 'cellular'}, {isConnected: true, isWifi: false}],
    [{type: 'wifi', details: {isConnectionExpensive: true}}, {isWifi: false}],
    [{type: 'none', isConnected: false}, {isConnected: false}],
    [{type: 'unknown', isConnected: null}, {isConnected: true}],
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      isConnected: true,
      ...state,
    });
    expect(listener.mock.lastCall[0]).toMatchObject(network);
  }
  stop();
  expect(fetch).not.toHaveBeenCalled();
});

describe('the keychain', () => {
  const store = native.RNKeychainManager.setGenericPasswordForOptions;

  test('keeps a secret for each account, on this device only', async () => {
    await secureStore.set('riley', 'first');
    await secureStore.set('blake', 'second');
    await secureStore.remove('blake');

    expect(await secureStore.get('riley')).toBe('first');
    expect(await secureStore.get('blake')).toBeUndefined();
    expect(store.mock.lastCall[0].accessible).toMatch(/ThisDeviceOnly$/);
  });

  test('tells when it stored nothing', async () => {
    store.mockResolvedValueOnce(false);
    await expect(secureStore.set('riley', 'first')).rejects.toThrow('keychain');
  });
});

describe('notifications', () => {
  const notifee = native.NotifeeApiModule;

  test('ask for permission once, and are not posted without it', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: 0,
    });
    await notifications.askPermission();
    await notifications.askPermission();
    await notifications.post('Order submitted', '');

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('show a name as it was typed', async () => {
    await notifications.post('Order submitted', 'Bits & <Bobs>');

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: {title: 'Order submitted', body: 'Bits & <Bobs>'},
        android: {
          body: 'Bits &amp; &lt;Bobs&gt;',
          android: {channelId: 'sync', smallIcon: 'ic_notification'},
        },
      }),
    );
  });
});

describe('the file picker', () => {
  const {pick} = native.RNDocumentPicker;

  test('gives files that a form can send, also ones with no name or type', async () => {
    pick.mockResolvedValueOnce([
      {
        uri: 'content://1',
        name: 'Spring.pdf',
        type: 'application/pdf',
        size: 9,
      },
      {uri: 'content://2', name: null, type: null, size: null},
    ]);

    expect(await filePicker.pick(['pdf'], 'many')).toMatchObject([
      {name: 'Spring.pdf', size: 9, part: {uri: 'content://1'}},
      {size: undefined, part: {name: 'file', type: 'application/octet-stream'}},
    ]);
    expect(pick.mock.lastCall[0]).toMatchObject({
      type: [Platform.OS === 'ios' ? 'com.adobe.pdf' : 'application/pdf'],
      allowMultiSelection: true,
    });
  });

  test('tells a cancelled dialog from a failed one', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await filePicker.pick(['spreadsheet'], 'one')).toEqual([]);

    pick.mockRejectedValueOnce(new Error('No app'));
    await expect(filePicker.pick(['image'], 'one')).rejects.toThrow('No app');
  });
});

describe('the share sheet', () => {
  const {open} = native.RNShare;
  const pdf = name => ({
    name,
    type: 'application/pdf',
    bytes: Uint8Array.of(1, 2, 3),
  });

  test('tells whether a link was shared', async () => {
    const link = {title: 'Spring', message: '', url: 'https://linefolio.test'};
    expect(await shareSheet.shareLink(link)).toBe('shared');

    open.mockResolvedValueOnce({success: false});
    expect(await shareSheet.shareLink(link)).toBe('cancelled');
  });

  test('is handed one file by itself and several as a list, and may be cancelled', async () => {
    await shareSheet.shareFiles([pdf('A/B #1.pdf')]);
    expect(writeFile).toHaveBeenCalledWith(
      '/caches/shared/A-B -1.pdf',
      'AQID',
      'base64',
    );
    expect(open.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: {urls: ['file:///caches/shared/A-B%20-1.pdf']},
        android: {url: 'file:///caches/shared/A-B%20-1.pdf'},
      }),
    );

    open.mockResolvedValueOnce({success: false});
    await shareSheet.shareFiles([pdf('1.pdf'), pdf('2.pdf')]);
    expect(open.mock.lastCall[0].urls).toHaveLength(2);
  });
});

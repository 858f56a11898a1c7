import '../../../../dev/testing/native-modules';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, Platform, TextInput, Vibration} from 'react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import {scanning} from '.';
import {createViewfinder} from '../../../../rules/scanning';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the camera', () => {
  const back = {id: 'back'};

  async function open({status, isGranted, cameraDevices = [back]}) {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: status,
      requestCameraPermission: jest.fn(async () => isGranted),
      createDeviceFactory: async () => ({
        cameraDevices,
        getDefaultCamera: id => cameraDevices.find(it => it.id === id),
      }),
    });
    const handlers = {onFrame: jest.fn(), onFault: jest.fn()};
    render(<scanning.Camera {...handlers} />);
    await act(async () => {});
    return handlers;
  }
  const camera = () => screen.UNSAFE_getByType(Camera).props;

  /** Each code with the length of its side. */
  function show(...codes) {
    const [output] = camera().outputs;
    if (Platform.OS === 'ios') {
      output.onObjectsScanned(
        codes.map(([value, side]) => ({
          value,
          boundingBox: {width: side, height: side},
        })),
      );
    } else {
      output.onBarcodeScanned(
        codes.map(([rawValue, side]) => ({
          rawValue,
          boundingBox: {left: 0, top: 0, right: side, bottom: side},
        })),
      );
    }
  }

  test('asks for permission, then reports each frame, the nearest code first', async () => {
    const {onFrame} = await open({status: 'not-determined', isGranted: true});
    show(['far', 9], ['near', 90]);
    show([undefined, 9]);
    expect(camera().outputs[0]).toMatchObject(
      Platform.select({
        ios: {types: ['ean-13', 'code-128']},
        android: {barcodeFormats: ['ean-13', 'upc-a', 'code-128']},
      }),
    );
    expect(onFrame.mock.calls).toEqual([[['near', 'far']], [[]]]);
  });

  test('counts a held code once, and again after it was taken away', async () => {
    const {onFrame} = await open({status: 'authorized'});
    const see = createViewfinder();
    const scans = [];
    onFrame.mockImplementation(codes => scans.push(see(codes, Date.now())));
    for (const isHeld of [true, false, true]) {
      for (let frame = 0; frame < 40; frame++) {
        if (isHeld) {
          show(['A1', 9]);
        } else if (Platform.OS === 'android') {
          show();
        }
        jest.advanceTimersByTime(50);
      }
    }
    expect(scans.filter(Boolean)).toEqual(['A1', 'A1']);
  });

  test.each([
    [{status: 'not-determined', isGranted: false}, 'denied'],
    [{status: 'denied', isGranted: true}, 'denied'],
    [{status: 'authorized', cameraDevices: []}, 'missing'],
  ])('with %j is %s', async (device, fault) => {
    expect((await open(device)).onFault.mock.calls).toEqual([[fault]]);
    expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
  });

  test('is the front one if there is no other, rests in the background and reports a failure', async () => {
    const cameraDevices = [{id: 'front'}];
    const {onFault} = await open({status: 'authorized', cameraDevices});
    expect(camera()).toMatchObject({device: {id: 'front'}, isActive: true});
    act(() => AppState.addEventListener.mock.lastCall[1]('background'));
    expect(camera().isActive).toBe(false);
    camera().onError(new Error('In use'));
    expect(onFault).toHaveBeenCalledWith('failed');
  });
});

describe('a handheld scanner', () => {
  test('gives each code once, also when Enter comes twice', () => {
    const onCode = jest.fn();
    render(<scanning.Handheld onCode={onCode} />);
    for (const text of ['A1', 'A1', 'A1A1', 'A1A1JUG 20']) {
      fireEvent(screen.UNSAFE_getByType(TextInput), 'submitEditing', {
        nativeEvent: {text},
      });
    }
    expect(onCode.mock.calls.flat()).toEqual(['A1', 'A1', 'JUG 20']);
  });

  test('takes the focus only while no other field has it', () => {
    let focused = {};
    TextInput.State = {currentlyFocusedInput: () => focused};
    render(<scanning.Handheld onCode={jest.fn()} />);
    jest.advanceTimersByTime(500);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
    focused = null;
    jest.advanceTimersByTime(50);
    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });
});

test('a hit and a miss feel different', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  scanning.signal('hit');
  scanning.signal('miss');
  const [[hit], [miss]] = vibrate.mock.calls;
  expect(miss).toHaveLength(hit.length * 2);
});

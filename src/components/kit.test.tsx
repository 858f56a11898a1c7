import {
  hostViews,
  launch,
  navigation,
  PHONE,
  press,
  settle,
  shownText,
  visit,
} from '../../dev/testing/native-app';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import {
  customer,
  stockedDevice,
  teapot,
} from '../../dev/testing/stocked-device';

const modals = () => hostViews(view => view.type === 'Modal');

async function emit(event, payload) {
  act(() => DeviceEventEmitter.emit(event, payload));
  await settle();
}

beforeEach(async () => launch((await stockedDevice('rep')).device, PHONE));

test('a question over a sheet keeps what was typed, shares its modal on iOS, and can close both', async () => {
  await visit(`customer/${customer.id}`);
  await press('Edit customer');
  fireEvent.changeText(screen.getByDisplayValue('Corner Gifts'), 'Corner Shop');

  await press('Close');
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Keep editing');
  expect(screen.getByDisplayValue('Corner Shop')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  expect(modals()).toEqual([]);
});

test('a sheet over a sheet takes typing, and closes with it', async () => {
  await visit('orders');
  await press('New order or quote');
  await press('New quote');
  await press('New customer');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Harbor Books');
  expect(screen.getByDisplayValue('Harbor Books')).toBeOnTheScreen();
  await press('Save');

  expect(modals()).toEqual([]);
  expect(navigation().getCurrentRoute().name).toBe('Order');
  expect(shownText()).toContain('Harbor Books');
});

test('the keyboard does not cover the quantity at the foot of a product', async () => {
  await visit(`product/${teapot.id}`);
  const room = () => {
    const [view] = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .at(-1).children;
    return StyleSheet.flatten(view.props.style).paddingBottom;
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureInWindow: report => report(0, PHONE.height - 80, 60, 44),
  });

  const keyboard = {endCoordinates: {screenY: PHONE.height - 300, height: 300}};
  await emit('keyboardWillShow', keyboard);
  await emit('keyboardDidShow', keyboard);
  expect(room()).toBe(300);

  await emit('keyboardWillHide', keyboard);
  await emit('keyboardDidHide', keyboard);
  expect(room()).toBe(0);
});

if (Platform.OS === 'android') {
  test.each([
    ['More actions', 'Sync now'],
    ['New order or quote', 'New quote'],
  ])(
    'Back closes what "%s" opened, and only then leaves the screen',
    async (button, entry) => {
      act(() => navigation().navigate('OrdersTab'));
      await settle();
      await press(button);
      expect(shownText()).toContain(entry);

      await emit('hardwareBackPress');
      await act(() => jest.advanceTimersByTimeAsync(1000));
      expect(shownText()).not.toContain(entry);
      expect(navigation().getCurrentRoute().name).toBe('OrderList');

      await emit('hardwareBackPress');
      expect(navigation().getCurrentRoute().name).toBe('Home');
    },
  );
}

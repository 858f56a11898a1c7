import {native} from '../../../dev/testing/native-modules';
import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {OverlaysProvider} from '../../context/overlays.context';
import '../../locales';
import {DateInput} from './DateInput';

/** Resolves to the days reported after this moment was picked, or after the picker was cancelled. */
async function pick(moment) {
  const onChange = jest.fn();
  native.RNCDatePicker.open.mockResolvedValue(
    moment
      ? {action: 'dateSetAction', timestamp: moment.getTime()}
      : {action: 'dismissedAction'},
  );
  render(<DateInput label="Ship" value="2030-03-10" onChange={onChange} />, {
    wrapper: OverlaysProvider,
  });
  await act(async () => fireEvent.press(screen.getByText('Mar 10, 2030')));
  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.value.getDate()).toBe(10);
    fireEvent(picker, 'valueChange', {}, moment ?? new Date());
    fireEvent.press(
      screen.getByRole('button', {name: moment ? 'Done' : 'Close'}),
    );
  }
  return onChange.mock.calls.flat();
}

test.each([0, 23])('a day picked at %i:30 is that day', async hour => {
  expect(await pick(new Date(2030, 2, 31, hour, 30))).toEqual(['2030-03-31']);
});

test('a cancelled picker changes nothing', async () => {
  expect(await pick(undefined)).toEqual([]);
});

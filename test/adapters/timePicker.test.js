import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Platform} from 'react-native';

import TimePicker from '../../adapters/timePicker';
import {darkColors} from '../../styles/tokens';

const PICKED_DATE = new Date(2020, 0, 15, 6, 5);

function renderPicker() {
  const onChange = jest.fn();
  render(
    <TimePicker
      value="21:45"
      onChange={onChange}
      label="time"
      theme={{colors: darkColors, isDark: true}}
      renderButton={(openDialog) => (
        <Button title="open" onPress={openDialog} />
      )}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test("iOS shows the native control at the value, in the app's theme", () => {
  renderPicker();

  expect(screen.getByLabelText('time').props).toMatchObject({
    mode: 'time',
    date: new Date(2020, 0, 15, 21, 45).getTime(),
    themeVariant: 'dark',
  });
});

test('iOS reports a native change as HH:mm', () => {
  const onChange = renderPicker();

  screen
    .getByLabelText('time')
    .props.onChange({nativeEvent: {timestamp: PICKED_DATE.getTime()}});

  expect(onChange).toHaveBeenCalledWith('06:05');
});

test('Android opens a 24-hour dialog and reports its result as HH:mm', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(() => {});
  const onChange = renderPicker();

  fireEvent.press(screen.getByRole('button'));
  const [options] = open.mock.lastCall;
  options.onValueChange(
    {nativeEvent: {timestamp: PICKED_DATE.getTime()}},
    PICKED_DATE,
  );

  expect(options).toMatchObject({mode: 'time', is24Hour: true});
  expect(onChange).toHaveBeenCalledWith('06:05');
});

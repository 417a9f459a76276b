import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/theme';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options of the Android dialog, or the props of the iOS view. */
function openPicker(props) {
  render(
    <ThemeProvider preference="light">
      <NativeDateTimePicker
        accessibilityLabel="Start"
        colorScheme="light"
        onChange={jest.fn()}
        {...props}
      />
    </ThemeProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

test('starts at local midnight of the given date', () => {
  expect(openPicker({ mode: 'date', value: '2027-03-14' }).value).toEqual(
    new Date(2027, 2, 14),
  );
});

test('starts at minimumDate when there is no value and today is earlier', () => {
  expect(
    openPicker({ mode: 'date', value: null, minimumDate: '2999-01-02' }).value,
  ).toEqual(new Date(2999, 0, 2));
});

test.each([
  ['date', '2027-01-01', '2027-03-05'],
  ['time', '09:00', '18:30'],
])(
  'reports a picked %s as a wall-clock string',
  (mode, value, expectedValue) => {
    const onChange = jest.fn();
    const { onValueChange } = openPicker({ mode, value, onChange });

    act(() => onValueChange({}, new Date(2027, 2, 5, 18, 30)));

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);

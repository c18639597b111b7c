import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { describePlatform } from '../../../tests/device/platforms';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Component } = dateTimePicker;

function renderPicker(overrides) {
  const props = {
    mode: 'date',
    value: '2027-01-10',
    uses24HourClock: true,
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  const view = render(<Component {...props} />);
  const [nativeOptions] = (Platform.OS === 'ios' ? NativePicker : DateTimePickerAndroid.open).mock.lastCall;
  return { props, view, nativeOptions };
}

beforeEach(() => jest.clearAllMocks());

it('opens at noon on the date, local time', () => {
  expect(renderPicker().nativeOptions.value).toEqual(new Date(2027, 0, 10, 12));
});

it('opens at the time', () => {
  const { value } = renderPicker({ mode: 'time', value: '02:30' }).nativeOptions;
  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

it('includes the whole of the first and last day', () => {
  expect(renderPicker({ minimumDate: '2027-01-01', maximumDate: '2027-01-10' }).nativeOptions).toMatchObject({
    minimumDate: new Date(2027, 0, 1),
    maximumDate: new Date(2027, 0, 10, 23, 59, 59, 999),
  });
});

it.each([
  ['date', '2027-01-10', '2027-01-08'],
  ['time', '18:00', '23:30'],
])('reports only the picked %s', (mode, value, expectedValue) => {
  const { props, nativeOptions } = renderPicker({ mode, value });
  nativeOptions.onValueChange({}, new Date(2027, 0, 8, 23, 30));
  expect(props.onChange).toHaveBeenCalledWith(expectedValue);
});

describePlatform('ios', () => {
  it('draws the picker inline in the light theme', () => {
    expect([dateTimePicker.presentation, renderPicker().nativeOptions.themeVariant]).toEqual([
      'inline',
      'light',
    ]);
  });
});

describePlatform('android', () => {
  it('follows the phone’s clock format', () => {
    expect(renderPicker({ mode: 'time', value: '18:00' }).nativeOptions.is24Hour).toBe(true);
  });

  it('opens the dialog once when a callback changes', () => {
    const { props, view } = renderPicker();
    view.rerender(<Component {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports to the latest callback', () => {
    const { props, view, nativeOptions } = renderPicker();
    const onChange = jest.fn();
    view.rerender(<Component {...props} onChange={onChange} />);
    nativeOptions.onValueChange({}, new Date(2027, 0, 8));
    expect(onChange).toHaveBeenCalledWith('2027-01-08');
  });

  it.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
    const { props, nativeOptions } = renderPicker();
    nativeOptions[callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderPicker().view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducer } from 'react';
import { Platform } from 'react-native';
import { pickerProps } from '../../../testing/datePicker';
import { renderScreen } from '../../../testing/render';
import { DateField, TimeField } from './DateTimeFields';

test.each([0, 23])("a date is the device's calendar day, picked at hour %i", async hour => {
  const onChange = jest.fn();
  await renderScreen(() => <DateField label="Born" value="2020-04-05" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Born, Apr 5, 2020' }));
  expect(pickerProps().value.getDate()).toBe(5);
  act(() => pickerProps().onValueChange({}, new Date(2020, 3, 6, hour, 30)));
  expect(onChange).toHaveBeenLastCalledWith('2020-04-06');
});

test("a time is kept on the 24-hour clock, whatever the device's zone", async () => {
  const onChange = jest.fn();
  await renderScreen(() => <TimeField label="Start" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start, 9:00 AM' }));
  const { timeZoneName, value, onValueChange } = pickerProps();
  expect([timeZoneName, value.getUTCHours()]).toEqual(['UTC', 9]);
  act(() => onValueChange({}, new Date('2001-01-15T17:05:00Z')));
  expect(onChange).toHaveBeenLastCalledWith('17:05');
});

test("redrawing the screen does not reset Android's dialog", async () => {
  let redraw;
  await renderScreen(function Form() {
    [, redraw] = useReducer(count => count + 1, 0);
    return <DateField label="Born" value="2020-04-05" onChange={() => {}} />;
  });
  DateTimePickerAndroid.open.mockClear();
  fireEvent.press(screen.getByRole('button', { name: /^Born/ }));
  act(redraw);
  const onAndroid = Platform.OS === 'android';
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(onAndroid ? 0 : 1);
});

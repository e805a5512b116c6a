import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/render';
import { DateField, TimeField } from './DateTimeFields';

const picker = () => screen.UNSAFE_getByType('DateTimePicker').props;

test.each([0, 23])("a date is the device's calendar day, picked at hour %i", async hour => {
  const onChange = jest.fn();
  await renderScreen(() => <DateField label="Born" value="2020-04-05" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Born, Apr 5, 2020' }));
  expect(picker().value.getDate()).toBe(5);
  act(() => picker().onValueChange({}, new Date(2020, 3, 6, hour, 30)));
  expect(onChange).toHaveBeenLastCalledWith('2020-04-06');
});

test('a time is kept on the 24-hour clock', async () => {
  const onChange = jest.fn();
  await renderScreen(() => <TimeField label="Start" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start, 9:00 AM' }));
  act(() => picker().onValueChange({}, new Date(2001, 0, 15, 17, 5)));
  expect(onChange).toHaveBeenLastCalledWith('17:05');
});

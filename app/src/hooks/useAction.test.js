import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { Button } from '../components/common';
import { useAction } from './useAction';

test('offline, an action is refused and does not happen when the connection returns', async () => {
  const book = jest.fn();
  await renderScreen(function Booking() {
    return <Button label="Book" onPress={useAction(book).run} />;
  });
  act(() => onlineManager.setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'Book' }));
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(book).not.toHaveBeenCalled();
});

test('a run that repeats the one under way is ignored, and no other', async () => {
  const save = jest.fn(() => new Promise(resolve => setTimeout(resolve, 1000)));
  await renderScreen(function Rows() {
    const { run } = useAction(save);
    return ['A', 'B'].map(id => <Button key={id} label={id} onPress={() => run({ id })} />);
  });
  for (const id of 'AAB') fireEvent.press(screen.getByRole('button', { name: id }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByRole('button', { name: 'B' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(save.mock.calls.map(([{ id }]) => id)).toEqual(['A', 'B', 'B']);
});

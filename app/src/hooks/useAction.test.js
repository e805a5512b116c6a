import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { Button } from '../components/common';
import { api } from '../services/api';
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

describe('when the reply is lost', () => {
  async function skipWith(server) {
    const onSuccess = jest.fn();
    const lost = () => Promise.reject(new Error('Network Error'));
    const replies = {
      'POST /skip': lost,
      'GET /skip': () => (server.isUp ? server.acted : lost()),
    };
    const { requests } = await renderScreen(
      function Skip() {
        const findResult = () => api.get('/skip');
        const { run } = useAction(() => api.post('/skip'), { findResult, onSuccess });
        return <Button label="Skip" onPress={run} />;
      },
      { replies },
    );
    fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
    await act(() => jest.advanceTimersByTimeAsync(100));
    return { onSuccess, sent: () => requests.filter(({ route }) => route === 'POST /skip').length };
  }

  test('a change that is found at once simply succeeds', async () => {
    const { onSuccess, sent } = await skipWith({ isUp: true, acted: true });
    expect([onSuccess.mock.calls.length, sent()]).toEqual([1, 1]);
    expect(screen.queryByText(/answer|connect/)).toBeNull();
  });

  test.each([
    [true, 'Your last change went through.'],
    [false, 'That did not go through. Try again.'],
  ])('it says so, and later tells the truth: acted is %s', async (acted, truth) => {
    const server = { isUp: false, acted };
    const { onSuccess, sent } = await skipWith(server);
    expect(screen.getByText(/we don't know if that worked/)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    server.isUp = true;
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(screen.getByText(truth)).toBeOnTheScreen();
    expect([onSuccess.mock.calls.length, sent()]).toEqual([Number(acted), 1]);
  });
});

import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY } from '../../../rules/calendar.js';
import { createQueryClient } from './queryCache';
import { persistOptionsFor } from './savedCache';

test('the saved cache keeps the newest reads, within what Android can read back', async () => {
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  for (let chart = 1; chart <= 100; chart++) {
    queryClient.setQueryData(['records', chart], '耳'.repeat(20_000));
    jest.advanceTimersByTime(1000);
  }
  const setItem = jest.fn();
  await persistQueryClientSave({ queryClient, ...persistOptionsFor({ setItem }) });
  await jest.advanceTimersByTimeAsync(1000);

  const [, saved] = setItem.mock.lastCall;
  expect(new TextEncoder().encode(saved).length).toBeLessThan(2_000_000);
  const charts = JSON.parse(saved).clientState.queries.map(({ queryKey }) => queryKey[1]);
  expect([charts[0], charts.at(-1)]).toEqual([100, 72]);
});

test('the saved cache is still there after 60 days, and is saved again', async () => {
  jest.useFakeTimers();
  let saved;
  const storage = { getItem: () => saved, setItem: (_key, text) => (saved = text) };
  let queryClient = createQueryClient();
  queryClient.setQueryData(['appointments'], 'Monday at 9');
  for (let start = 1; start <= 2; start++) {
    await persistQueryClientSave({ queryClient, ...persistOptionsFor(storage) });
    await jest.advanceTimersByTimeAsync(60 * DAY);
    queryClient = createQueryClient();
    await persistQueryClientRestore({ queryClient, ...persistOptionsFor(storage) });
    expect(queryClient.getQueryData(['appointments'])).toBe('Monday at 9');
  }
});

test("the desk's newest copy is saved once, as soon as the app is left", async () => {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  const setItem = jest.fn();
  const options = persistOptionsFor({ setItem }, 'staff');
  for (const waiting of ['Mia', 'Leo']) {
    queryClient.setQueryData(['queue'], waiting);
    await persistQueryClientSave({ queryClient, ...options });
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(setItem).not.toHaveBeenCalled();

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(setItem.mock.calls).toEqual([['cache', expect.stringContaining('Leo')]]);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(DAY);
  expect(setItem).toHaveBeenCalledTimes(1);
});

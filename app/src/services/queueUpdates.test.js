import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryCache';
import { queryKeys } from './queryKeys';
import { applyQueueFrame } from './queueUpdates';

const day = { doctorId: 'doctor', date: '2027-03-01' };
const at = position => ({ position, waitMinutes: 15 * (position - 1), range: null });
const appointment = { id: 'ours', ...day, type: 'video', status: 'waiting', queue: at(4) };
const forecast = { likelyAt: '2027-03-01T16:00:00Z' };
const frameWith = (status, position) => ({
  type: 'queue.updated',
  ...day,
  lateMinutes: 20,
  entries: [{ appointmentId: 'ours', status, ...at(position) }],
  expected: [{ appointmentId: 'sibling', forecast }],
});

let client;
beforeEach(() => {
  jest.useFakeTimers();
  client = createQueryClient();
});

function onScreen(queryKey, initialData, queryFn = jest.fn(async () => initialData)) {
  const observer = new QueryObserver(client, {
    queryKey,
    initialData,
    queryFn,
    staleTime: Infinity,
  });
  observer.subscribe(() => {});
  return { observer, queryFn, data: () => client.getQueryData(queryKey) };
}

test("a frame reaches its doctor's visits of that day, alone or in a list, with no request", () => {
  const others = [
    { id: 'tomorrow', ...day, date: '2027-03-02', status: 'booked' },
    { id: 'elsewhere', ...day, doctorId: 'other', status: 'checked_in', queue: at(2) },
  ];
  const sibling = { id: 'sibling', ...day, status: 'booked' };
  const alone = onScreen(['appointments', 'ours'], appointment);
  const list = onScreen(['appointments', 'list'], {
    pages: [{ items: [appointment, sibling, ...others] }],
  });
  applyQueueFrame(client, frameWith('in_consult', 1));

  const [ours, later, ...rest] = list.data().pages[0].items;
  expect(alone.data()).toMatchObject({
    status: 'in_consult',
    roomOpen: true,
    queue: at(1),
    lateMinutes: 20,
  });
  expect(ours).toEqual(alone.data());
  expect(later).toMatchObject({ status: 'booked', lateMinutes: 20, forecast });
  expect(rest).toEqual(others);
  expect(alone.queryFn).not.toHaveBeenCalled();
});

test('a slow reply from before the frame does not put the older place back', async () => {
  const replies = [];
  const queryFn = () => new Promise(resolve => replies.push(resolve));
  const { observer, data } = onScreen(['appointments', 'ours'], appointment, queryFn);
  observer.refetch();
  applyQueueFrame(client, frameWith('waiting', 3));
  replies[0](appointment);
  await jest.advanceTimersByTimeAsync(10);
  expect(data().queue.position).toBe(3);
  expect(replies).toHaveLength(2);
});

test('the desk fetches everything when a frame is of a new day', async () => {
  const { queryFn } = onScreen(queryKeys.queue.desk, {
    date: '2027-02-28',
    items: [{ doctorId: 'doctor' }],
  });
  applyQueueFrame(client, frameWith('waiting', 1));
  await jest.advanceTimersByTimeAsync(10);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

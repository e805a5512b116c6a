import { act, fireEvent, screen } from '@testing-library/react-native';
import { personWithRole, refusal, renderScreen } from '../../testing/render';
import { Button } from '../components/common';
import { notDone } from '../services/lostReply';
import { useTripStep } from './appointments/useTrip';
import { useMoveAppointment } from './booking/useDayBook';
import { useMergeChild } from './desk/useRegister';
import { useRemoveRecord } from './records/useRecords';
import { useRemoveHours } from './schedule/useSchedule';

const GONE = refusal(404, { code: 'not_found', message: 'Not found.' });
const [NINE, TEN] = ['2027-03-01T14:00:00Z', '2027-03-01T15:00:00Z'];
const block = { weekday: 1, start: '09:00', end: '12:00', slotMinutes: 15 };

// Runs a change whose reply never comes. Gives how often it was sent, and reported as over.
async function runWithNoReply({ useChange, input, route }, reads) {
  const onDone = jest.fn();
  const replies = { ...reads, [route]: () => Promise.reject(new Error('Network Error')) };
  function Change() {
    const { run } = useChange(onDone);
    return <Button label="Go" onPress={() => run(input)} />;
  }
  const { requests } = await renderScreen(Change, { user: personWithRole('staff'), replies });
  fireEvent.press(screen.getByText('Go'));
  await act(() => jest.advanceTimersByTimeAsync(200));
  return {
    sent: requests.filter(one => one.route === route).length,
    done: onDone.mock.calls.length,
  };
}

describe.each([
  {
    name: 'deleting a record',
    useChange: onDone => useRemoveRecord({ id: 'one' }, onDone),
    route: 'DELETE /records/one',
    reads: acted => ({ 'GET /records/one': acted ? GONE : {} }),
  },
  {
    name: 'moving a visit',
    useChange: useMoveAppointment,
    input: { id: 'one', startsAt: TEN },
    route: 'POST /appointments/one/reschedule',
    reads: acted => ({ 'GET /appointments/one': { startsAt: acted ? TEN : NINE } }),
  },
  {
    name: 'checking in siblings, of whom the first was checked in before',
    useChange: onDone => useTripStep([{ id: 'one' }, { id: 'two' }], 'check-in', onDone),
    route: 'POST /appointments/one/check-in',
    reads: acted => ({
      'GET /appointments/one': { status: 'checked_in' },
      'GET /appointments/two': { status: acted ? 'checked_in' : 'booked' },
    }),
  },
  {
    name: 'removing hours',
    useChange: onDone => useRemoveHours('one', { original: block, onDone }),
    input: [1],
    route: 'PUT /doctors/one/availability',
    reads: acted => ({
      'GET /doctors/one/availability': jest
        .fn(() => ({ blocks: acted ? [] : [block] }))
        .mockReturnValueOnce({ blocks: [block] }),
    }),
  },
])('$name', change => {
  test.each([true, false])('tells the truth when the server acted is %s', async acted => {
    expect(await runWithNoReply(change, change.reads(acted))).toEqual({ sent: 1, done: +acted });
    expect(screen.queryByText(notDone().message) === null).toBe(acted);
  });
});

test("a merge's sheet closes, since it would still offer the merge", async () => {
  const merge = {
    useChange: useMergeChild,
    input: { childId: 'one' },
    route: 'POST /children/one/merge',
  };
  expect(await runWithNoReply(merge)).toEqual({ sent: 1, done: 1 });
});

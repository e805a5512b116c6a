import { useQueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { personWithRole, renderScreen } from '../../../testing/render';
import { ActionButton } from '../../components/appointments/ActionButton';
import { HandOverAllButton } from '../../components/queue/HandOver';
import { applyQueueFrame } from '../../services/queueUpdates';
import DeskQueue from './DeskQueue';

// Each column has one, so it counts that column's renders.
jest.mock('../../components/queue/HandOver', () => ({ HandOverAllButton: jest.fn(() => null) }));
// And each row has one of these.
jest.mock('../../components/appointments/ActionButton', () => ({
  ActionButton: jest.fn(() => null),
}));

const NOW = '2027-03-01T15:00:00Z';
const day = { date: '2027-03-01', timezone: 'America/New_York' };

const queueOf = (doctorId, fullName) => ({
  ...day,
  doctorId,
  entries: [],
  noShows: [],
  expected: [
    {
      id: fullName,
      date: day.date,
      startsAt: NOW,
      status: 'booked',
      type: 'clinic',
      child: { fullName },
      guardians: [],
      clinic: day,
    },
  ],
});

test('a change to one queue draws only its own column again, and only the row that changed', async () => {
  jest.setSystemTime(new Date(NOW));
  const items = ['one', 'two', 'three'].map(id => ({
    ...queueOf(id, `Child ${id}`),
    doctor: { id, fullName: `Dr. ${id}`, active: true },
  }));
  const clients = new Set();
  function Desk(props) {
    clients.add(useQueryClient());
    return <DeskQueue {...props} />;
  }
  const replies = { 'GET /queues': { ...day, clinicName: 'Riverside', items, unfinished: [] } };
  await renderScreen(Desk, { user: personWithRole('staff'), replies });
  await screen.findByText('Child two');

  HandOverAllButton.mockClear();
  act(() => applyQueueFrame([...clients].at(-1), queueOf('two', 'Newcomer')));
  await screen.findByText('Newcomer');
  expect(HandOverAllButton.mock.calls.map(([{ doctor }]) => doctor.id)).toEqual(['two']);

  ActionButton.mockClear();
  const {
    expected: [newcomer],
    ...queue
  } = queueOf('two', 'Newcomer');
  const expected = [
    ...queueOf('two', 'Earlier').expected,
    { ...newcomer, forecast: { likelyAt: NOW } },
  ];
  act(() => applyQueueFrame([...clients].at(-1), { ...queue, expected }));
  await screen.findByText('Earlier');
  expect(ActionButton.mock.calls.map(([{ appointment }]) => appointment.id)).toEqual(['Earlier']);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { personWithRole, renderScreen } from '../../../testing/render';
import { Button } from '../common';
import { HandOverButton } from './HandOver';

const NOW = '2027-03-01T15:00:00Z';
const day = { date: '2027-03-01', timezone: 'America/New_York' };

const appointmentOf = fullName => ({
  date: day.date,
  startsAt: NOW,
  status: 'booked',
  type: 'clinic',
  child: { fullName },
  clinic: day,
});

function TwoVisits() {
  const [name, setName] = useState('Mia');
  return (
    <>
      <Button label="Next visit" onPress={() => setName('Leo')} />
      <HandOverButton key={name} appointment={appointmentOf(name)} />
    </>
  );
}

test('opening another visit does not fetch the whole desk again', async () => {
  jest.setSystemTime(new Date(NOW));
  const replies = { 'GET /queues': { ...day, items: [{ doctorId: 'one' }, { doctorId: 'two' }] } };
  const { requests } = await renderScreen(TwoVisits, { user: personWithRole('staff'), replies });
  await screen.findByLabelText('Hand over: Mia');
  fireEvent.press(screen.getByText('Next visit'));
  await screen.findByLabelText('Hand over: Leo');
  expect(requests.filter(({ route }) => route === 'GET /queues')).toHaveLength(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { personWithRole, refusal, renderScreen } from '../../../testing/render';
import AppointmentDetail from '../appointments/AppointmentDetail';
import GuardianHome from '../home/GuardianHome';
import DoctorQueue from './DoctorQueue';

const NOW = '2027-03-01T15:00:00Z';
const day = { date: '2027-03-01', timezone: 'America/New_York' };
const child = { id: 'mia', fullName: 'Mia Rivera', dateOfBirth: '2020-04-05' };
const doctor = { id: 'doctor-id', fullName: 'Dr. Amara Okafor' };
const place = { position: 4, waitMinutes: 45, likelyMinutes: 45, range: null };
const forecast = {
  earliestAt: '2027-03-01T15:25:00Z',
  likelyAt: '2027-03-01T15:45:00Z',
  latestAt: '2027-03-01T16:00:00Z',
};
const appointment = {
  id: 'visit',
  childId: child.id,
  doctorId: doctor.id,
  date: day.date,
  startsAt: NOW,
  scheduled: true,
  photoKeys: [],
  type: 'clinic',
  status: 'checked_in',
  queue: place,
  forecast,
  child,
  doctor,
  guardian: { fullName: 'Pat Rivera' },
  guardians: [{ id: 'pat', fullName: 'Pat Rivera' }],
  clinic: { name: 'Riverside', timezone: day.timezone, phone: '+12125550100' },
};
const entryOf = appointment => ({
  appointmentId: appointment.id,
  status: appointment.status,
  enteredAt: NOW,
  isFirstToCall: appointment.id === 'visit',
  ...place,
  appointment,
});
const entries = [
  appointment,
  { ...appointment, id: 'other', child: { ...child, fullName: 'Leo' } },
].map(entryOf);
const queue = { ...day, doctorId: doctor.id, doctor, entries, expected: [], noShows: [] };

const button = name => screen.findByRole('button', { name });

beforeEach(() => jest.setSystemTime(new Date(NOW)));

test('Home shows the place in the queue, and has the screen reader say it', async () => {
  const replies = {
    'GET /children': { items: [child] },
    'GET /appointments': { items: [appointment] },
  };
  await renderScreen(GuardianHome, { replies });
  expect(await screen.findByText(/^Likely seen 10:25–11:00 AM$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not live/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Mia Rivera, position 4, about 45 min',
  );
});

test.each([
  [
    'a doctor who has left',
    { doctorLeft: true, stranded: true, forecast: null },
    'The doctor has left',
  ],
  [
    'a visit that was missed hours ago',
    { status: 'booked', queue: null, forecast: null, startsAt: '2027-03-01T13:00:00Z' },
    'This visit was missed',
  ],
  [
    'a forecast before the booked time of a family that has yet to check in',
    { status: 'booked', queue: null, startsAt: '2027-03-01T15:55:00Z' },
    'Likely seen on time',
  ],
  [
    'the first in line for a doctor who has not started',
    { queue: { position: 1, waitMinutes: 0, likelyMinutes: 40, isNext: false } },
    'about 40 min',
  ],
])('the card has one answer for %s', async (_name, changes, text) => {
  const replies = { 'GET /appointments/visit': { ...appointment, ...changes } };
  await renderScreen(AppointmentDetail, { params: { appointmentId: 'visit' }, replies });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('Join stays off while the room is closed', async () => {
  const replies = {
    'GET /appointments/visit': { ...appointment, type: 'video', status: 'waiting' },
  };
  await renderScreen(AppointmentDetail, { params: { appointmentId: 'visit' }, replies });
  expect(await button('Join call')).toBeDisabled();
});

test('the doctor is told why Call next was refused', async () => {
  const replies = {
    'GET /doctors/doctor-id/queue': queue,
    'GET /appointments': { items: [] },
    'POST /doctors/doctor-id/queue/call-next': refusal(409, {
      code: 'wrong_status',
      message: 'Nobody is waiting.',
    }),
  };
  await renderScreen(DoctorQueue, { user: personWithRole('doctor'), replies });
  await screen.findByText('Mia Rivera');
  fireEvent.press(await button('Call next: Mia Rivera'));
  expect(await screen.findByText('Nobody is waiting.')).toBeOnTheScreen();
});

// Opens each screen of the navigation tables by its link, as each role that has it, against the
// real server and with the styles that a phone gets.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { App } from '../App';
import { expo } from '../app.json';
import { stackScreens } from '../src/navigation/stack';
import { tabsByRole } from '../src/navigation/tabs';
import { startSession } from '../src/services/session';
import { startDemoPractice } from './demoPractice';
import { applyNativeStyles } from './nativeStyles';
import { phoneFaults } from './phoneFaults';
import './render';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ granted: true }),
}));

// What each screen shows of the sample practice. `opens` is a button that leads to a sheet, and
// what the sheet shows.
const rows = {
  SignIn: { shows: 'Password' },
  SignUp: { shows: /parent or guardian/ },
  CodeSignIn: { shows: 'Sign in with a code' },
  PasswordReset: { shows: 'Reset your password' },
  SetUp: { shows: 'Set up the practice' },
  ChoosePassword: { shows: 'Choose your own password' },
  Settings: { shows: /@example\.org/ },
  ContactDetails: { shows: 'Contact details' },
  EmailAddress: { shows: /@example\.org/ },
  Password: { shows: 'Save password' },
  Authenticator: { shows: 'Set it up' },
  AddAuthenticator: { shows: /requires one/ },
  Devices: { shows: /Signed in / },
  DeleteAccount: { shows: 'What the clinic keeps' },
  YourData: { shows: 'Leo Rivera' },
  ChartOpenings: { shows: 'Mia Rivera' },
  ChildPage: { shows: 'Yearly checkup' },
  ChildProfile: { shows: 'Penicillin', opens: [/^Primary doctor/, /Haddad/] },
  WhoHasAccess: { shows: 'Main parent or guardian' },
  AcceptInvitation: { shows: 'Invitation code' },
  Duplicates: { shows: /No duplicates/ },
  ImportFamilies: { shows: 'Choose a file' },
  Approvals: { shows: /Nothing needs/ },
  BookAppointment: { query: ['childId'], shows: /Haddad/ },
  AppointmentDetail: { shows: 'Earache and fever' },
  ClinicNumbers: { shows: 'Median wait by hour of arrival' },
  RecordDetail: { shows: 'Yearly checkup' },
  UploadRecord: { shows: 'Choose from gallery' },
  NoteEditor: { shows: 'Mia Rivera' },
  PatientChart: { shows: 'Influenza vaccine' },
  Conversation: { shows: /parking|earache/, opens: ['Add a photo or PDF', 'Take a photo'] },
  NewMessage: { shows: 'New message' },
  Call: { shows: /It has no call/ },
  Home: { shows: /about \d+ min/ },
  Appointments: { shows: /Leo Rivera/ },
  Records: { shows: /Rivera/ },
  Messages: { shows: /Leo Rivera|Keep her drinking|behind the building|Nothing needs a reply/ },
  Queue: { shows: /Maeve O'Hara/ },
  Schedule: { shows: /7:00 AM/, opens: [/^Block/, 'Date'] },
  Hours: { shows: 'Dr. Amara Okafor' },
  Patients: { shows: 'Mia Rivera' },
  Book: { shows: /Find a family/, opens: ['Register a family', 'Register'] },
  Clinics: { shows: 'Riverside Pediatrics', opens: [/^Riverside/, 'Time zone'] },
  Staff: { shows: 'Dr. Amara Okafor', opens: [/Okafor/, 'Specialty'] },
};

// The rule that leads there holds all staff from then on, so that screen is opened last.
const needsTheRule = ({ role }) => role === 'newAuthenticator';

const routes = [
  ...Object.entries(tabsByRole).flatMap(([role, tabs]) => tabs.map(tab => ({ ...tab, role }))),
  ...stackScreens.flatMap(route => route.roles.map(role => ({ ...route, role }))),
].sort((one, other) => needsTheRule(one) - needsTheRule(other));

let practice;
let idsFor;

async function findIds() {
  const find = async (role, url, matches = Boolean) =>
    (await practice.ask(role, { url })).items.find(matches);
  const child = await find('guardian', '/children', ({ fullName }) => fullName === 'Mia Rivera');
  const appointment = await find('guardian', '/appointments', ({ reason }) =>
    /Earache/.test(reason),
  );
  const note = await find('guardian', `/children/${child.id}/records`, ({ vitals }) => vitals);
  const threads = {};
  for (const role of ['guardian', 'doctor', 'staff']) {
    threads[role] = (await find(role, '/conversations')).id;
  }
  const ids = { childId: child.id, appointmentId: appointment.id, recordId: note.id };
  return role => ({ ...ids, guardianId: child.guardianId, conversationId: threads[role] });
}

function linkTo({ path, role }, query = []) {
  const ids = idsFor(role);
  const names = role === 'staff' && query.length > 0 ? [...query, 'guardianId'] : query;
  const search = names.map(name => `${name}=${ids[name]}`).join('&');
  return `${expo.scheme}://app/${path.replace(/:(\w+)\??/g, (_, name) => ids[name])}?${search}`;
}

async function requireAuthenticators() {
  const data = { requiresAuthenticator: true };
  await practice.ask('admin', { method: 'patch', url: '/admin/practice', data });
  const user = await practice.ask('staff', { url: '/account' });
  practice.sessions.newAuthenticator = { ...practice.sessions.staff, user };
}

beforeAll(async () => {
  applyNativeStyles();
  practice = await startDemoPractice();
  idsFor = await findIds();
  const { token, user } = practice.sessions.staff;
  practice.sessions.newPassword = { token, user: { ...user, mustChangePassword: true } };
});

test('the rows are those of the navigation tables', () => {
  expect(new Set(Object.keys(rows))).toEqual(new Set(routes.map(({ name }) => name)));
});

test.each(routes)('$name, as $role', async route => {
  const { shows, query, opens } = rows[route.name];
  const errors = jest.spyOn(console, 'error').mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(linkTo(route, query));
  if (needsTheRule(route)) await requireAuthenticators();
  if (route.role !== 'visitor') await startSession(practice.sessions[route.role]);

  async function expectToShow(text) {
    expect(await practice.settle()).toEqual([]);
    expect(screen.queryAllByText(/could not be shown/, { hidden: true }).length).toBe(0);
    expect(screen.getAllByText(text).length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(phoneFaults()).toEqual([]);
    expect(errors).not.toHaveBeenCalled();
  }

  render(<App />);
  await expectToShow(shows);
  if (!opens) return;
  const [button, sheet] = opens;
  fireEvent.press(screen.getAllByRole('button', { name: button })[0]);
  await expectToShow(sheet);
});

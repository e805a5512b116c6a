import { stackScreens } from '../app/src/navigation/stack.js';
import { tabsByRole } from '../app/src/navigation/tabs.js';
import { MID_MORNING } from '../server/testing/queue.js';
import {
  addCrowdedPractice,
  CHILD,
  CLINIC,
  DOCTOR,
  GUARDIAN,
  NOTE,
} from './support/crowded-practice.js';
import { DESK, expect, expectAccessible, snap } from './support/index.js';
import { testWithMail as test } from './support/with-mail.js';

test.use({ now: MID_MORNING });

const LOOKS = {
  phone: { viewport: { width: 390, height: 844 }, colorScheme: 'light', text: '100%' },
  small: { viewport: { width: 320, height: 640 }, colorScheme: 'dark', text: '100%' },
  large: { viewport: { width: 320, height: 640 }, colorScheme: 'light', text: '200%' },
  desk: { viewport: DESK, colorScheme: 'dark', text: '100%' },
};

const press = (role, name) => page => page.getByRole(role, { name }).first().click();
const search = text => page => page.getByRole('searchbox').fill(text);

// For each screen, words that show once it has loaded, then any further states: a step and its
// words. `role:Name` is for one role alone. A screen with no row fails.
const ROWS = {
  SignIn: ['Password'],
  SignUp: ['Phone'],
  CodeSignIn: ['six-digit code'],
  PasswordReset: ['six-digit code'],
  SetUp: ['Setup code'],
  Settings: ['Sign out'],
  ContactDetails: ['Phone'],
  EmailAddress: ['example.org'],
  Password: ['New password'],
  Authenticator: ['Set it up', [press('button', 'Set it up'), 'Authenticator code']],
  Devices: ['This device'],
  DeleteAccount: ['Delete account'],
  YourData: [CHILD],
  ChartOpenings: [DOCTOR],
  ChildPage: [NOTE],
  ChildProfile: ['Penicillin'],
  Home: ['Position'],
  Appointments: ['Ear pain', [press('radio', 'Past'), 'No past visits']],
  WhoHasAccess: [
    'Main parent or guardian',
    [press('button', 'Invite a parent or guardian'), 'Children to share'],
    [press('button', 'Create invitation'), 'It works once'],
  ],
  'staff:WhoHasAccess': ['Main parent or guardian'],
  AcceptInvitation: ['Invitation code'],
  Duplicates: ['Possible duplicates'],
  ImportFamilies: ['one row for each child'],
  Approvals: ['Nothing needs'],
  BookAppointment: [
    'Leo Núñez',
    [press('radio', CHILD), 'Next free'],
    [press('radio', DOCTOR), 'live video call'],
    [press('radio', 'In clinic'), '3:00 PM'],
    [press('radio', '3:00 PM'), 'Confirm booking'],
  ],
  AppointmentDetail: ['Ear pain'],
  ClinicNumbers: ['Median wait by hour'],
  Records: [NOTE, [press('radio', 'Leo Núñez'), 'No records yet']],
  RecordDetail: ['Open PDF'],
  UploadRecord: [CHILD],
  Messages: ['That looks fine.'],
  'doctor:Messages': ['Nothing needs a reply', [press('radio', 'All'), 'That looks fine.']],
  'staff:Messages': ['Nothing needs a reply'],
  Conversation: ['That looks fine.'],
  NewMessage: [CHILD],
  'staff:NewMessage': ['Find the family', [search('maria'), CHILD]],
  Call: ['not open'],
  Queue: [CHILD],
  Hours: [
    'Whose hours?',
    [press('radio', DOCTOR), 'slots of'],
    [press('radio', 'Days off'), 'Closures of'],
  ],
  Schedule: [
    'slots of',
    [press('radio', 'Coming days'), 'Ear pain'],
    [press('radio', 'Hours'), 'slots of'],
    [press('button', 'Add hours on Monday'), 'Slot length'],
  ],
  Patients: [CHILD],
  PatientChart: [NOTE, [press('radio', 'Visits'), 'Ear pain']],
  NoteEditor: ['Penicillin'],
  Book: [
    'Find a family',
    [search('maria'), GUARDIAN],
    [press('button', GUARDIAN), 'example.org'],
    [press('radio', 'Schedule'), 'Noor Haddad'],
    [press('radio', 'Hours'), 'Whose hours?'],
    [press('radio', 'Days off'), 'Dr. Li Wei'],
  ],
  Clinics: [CLINIC, [press('button', CLINIC), 'Time zone']],
  Staff: [DOCTOR, [press('button', DOCTOR), 'Specialty']],
};

// A screen that several roles share is opened as the first of them, and as those named here.
const DIFFERS_FOR = {
  WhoHasAccess: ['staff'],
  AppointmentDetail: ['doctor', 'staff'],
  NewMessage: ['doctor', 'staff'],
};

const screensOf = role => [
  ...(tabsByRole[role] ?? []),
  ...stackScreens.filter(
    ({ name, roles }) => roles[0] === role || DIFFERS_FOR[name]?.includes(role),
  ),
];

function addressOf({ name, path }, ids) {
  const known = name === 'Call' ? { appointmentId: ids.callId } : ids;
  return `/app/${path.replace(/:(\w+)\??/g, (_, param) => known[param])}`;
}

async function checkLooks(page, name, words) {
  const expectLoaded = async () => {
    await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  };
  for (const [look, { viewport, colorScheme, text }] of Object.entries(LOOKS)) {
    await test.step(`${name}, ${look}`, async () => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.evaluate(size => {
        document.documentElement.style.fontSize = size;
        return new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
      }, text);
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      await expectLoaded();
      await snap(page, `${name}-${look}`);
      await expectAccessible(page, { soft: true });
    });
  }
}

for (const role of ['visitor', ...Object.keys(tabsByRole)]) {
  test(`every screen is accessible at every size: ${role}`, async ({ practice, openAs }) => {
    const screens = screensOf(role);
    test.setTimeout(60_000 * (screens.length + 1));
    const { people, ids } = await addCrowdedPractice(practice);
    const page = await openAs(people[role]);

    for (const screen of screens) {
      const row = ROWS[`${role}:${screen.name}`] ?? ROWS[screen.name];
      expect(row, `a row for ${screen.name}`).toBeDefined();
      const [words, ...states] = row;
      await page.goto(addressOf(screen, ids));
      await checkLooks(page, `${role}-${screen.name}`, words);
      await expect(page).toHaveTitle(new RegExp(`^${screen.title ?? screen.name} · [\\w ]+$`));
      for (const [index, [step, nextWords]] of states.entries()) {
        await step(page);
        await checkLooks(page, `${role}-${screen.name}${index + 1}`, nextWords);
      }
    }
  });
}

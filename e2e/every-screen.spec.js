import { stackScreens } from '../app/src/navigation/stack.js';
import { tabsByRole } from '../app/src/navigation/tabs.js';
import { translate } from '../server/http/language.js';
import { MID_MORNING } from '../server/testing/queue.js';
import { layoutFaults, textsCutShort } from './support/accessibility.js';
import {
  addCrowdedPractice,
  CHILD,
  CLINIC,
  DOCTOR,
  GUARDIAN,
  NOTE,
  REASON,
  WRITTEN,
} from './support/crowded-practice.js';
import { DESK, expect, expectAccessible, snap } from './support/index.js';
import { englishAmong, patternOf, textsOn, unwordedAmong } from './support/languages.js';
import { testWithMail as test } from './support/with-mail.js';

test.use({ now: MID_MORNING });

const LARGE = { viewport: { width: 320, height: 640 }, colorScheme: 'light', text: '200%' };
const LOOKS = {
  en: {
    phone: { viewport: { width: 390, height: 844 }, colorScheme: 'light', text: '100%' },
    small: { viewport: { width: 320, height: 640 }, colorScheme: 'dark', text: '100%' },
    large: LARGE,
    desk: { viewport: DESK, colorScheme: 'dark', text: '100%' },
  },
  es: {
    'es-large': LARGE,
    // Tall, so that a screenshot shows most of a screen's words.
    'es-small': { viewport: { width: 320, height: 1000 }, colorScheme: 'light', text: '100%' },
  },
};

const press = (role, name) => (page, language) =>
  page
    .getByRole(role, { name: patternOf(language, name) })
    .first()
    .click();
const search = text => page => page.getByRole('searchbox').fill(text);

const CODE_BY_MAIL = 'We will email you a six-digit code.';
const SLOTS = '{{count}} slots of {{minutes}} min';
const THREE_PM = /^3:00 p/i;

// For each screen, words that show once it has loaded, then any further states: a step and its
// words. Words are a whole sentence of the catalog, or what a user wrote. `role:Name` is for one
// role alone. A screen with no row fails.
const ROWS = {
  SignIn: ['Password'],
  SignUp: ['Phone'],
  CodeSignIn: [CODE_BY_MAIL],
  PasswordReset: [CODE_BY_MAIL],
  SetUp: ['Setup code'],
  FollowWait: ['Position', [press('button', 'Wait somewhere else'), '{{minutes}} min away']],
  ChoosePassword: ['New password'],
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
  Appointments: [REASON, [press('radio', 'Past'), 'No past visits yet.']],
  WhoHasAccess: [
    'Main parent or guardian',
    [press('button', 'Invite a parent or guardian'), 'Children to share'],
    [
      press('button', 'Create invitation'),
      'It works once, until {{date}}, and is not shown again.',
    ],
  ],
  'staff:WhoHasAccess': ['Main parent or guardian'],
  AcceptInvitation: ['Invitation code'],
  Duplicates: ['Possible duplicates'],
  ImportFamilies: ['A spreadsheet with one row for each child'],
  Approvals: ['Nothing needs your approval.'],
  BookAppointment: [
    'Leo Núñez',
    [press('radio', CHILD), 'Next free: {{when}}'],
    [press('radio', DOCTOR), 'A live video call, in this app'],
    [press('radio', 'In clinic'), THREE_PM],
    [press('radio', THREE_PM), 'Confirm booking'],
  ],
  AppointmentDetail: [REASON],
  'guardian:AppointmentDetail': [REASON, [press('button', 'Share the wait'), 'Stop sharing']],
  ClinicNumbers: ['Median wait by hour of arrival'],
  Records: [
    NOTE,
    [press('radio', 'Leo Núñez'), 'No records yet. Upload a lab sheet, a letter or a photo.'],
  ],
  RecordDetail: ['Open PDF'],
  UploadRecord: [CHILD],
  Messages: ['That looks fine.'],
  'doctor:Messages': ['Nothing needs a reply.', [press('radio', 'All'), 'That looks fine.']],
  'staff:Messages': ['Nothing needs a reply.'],
  Conversation: ['That looks fine.'],
  NewMessage: [CHILD],
  'staff:NewMessage': ['Find the family that you want to write to.', [search('maria'), CHILD]],
  Call: [/This call is not open|Esta llamada no está abierta/],
  Queue: [CHILD],
  Hours: [
    'Whose hours?',
    [press('radio', DOCTOR), SLOTS],
    [press('radio', 'Days off'), 'Closures of {{clinic}}'],
  ],
  Schedule: [
    SLOTS,
    [press('radio', 'Coming days'), REASON],
    [press('radio', 'Hours'), SLOTS],
    [press('button', 'Add hours on {{weekday}}'), 'Slot length in minutes'],
  ],
  Patients: [CHILD],
  PatientChart: [NOTE, [press('radio', 'Visits'), REASON]],
  NoteEditor: ['Penicillin'],
  Book: [
    'Find a family to book a visit or add a walk-in.',
    [search('maria'), GUARDIAN],
    [press('button', GUARDIAN), 'example.org'],
    [press('radio', 'Schedule'), 'Noor Haddad'],
    [press('radio', 'Hours'), 'Whose hours?'],
    [press('radio', 'Days off'), 'Dr. Li Wei'],
    [press('radio', 'Overdue'), 'Due back: {{day}}'],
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

// The page of a shared link stands outside the navigation, and keeps the app's own title.
const FOLLOW = { name: 'FollowWait', path: 'follow#:followToken', roles: ['visitor'] };

const screensOf = role => [
  ...(tabsByRole[role] ?? []),
  ...[...stackScreens, FOLLOW].filter(
    ({ name, roles }) => roles[0] === role || DIFFERS_FOR[name]?.includes(role),
  ),
];

function addressOf({ name, path }, ids) {
  const known = name === 'Call' ? { appointmentId: ids.callId } : ids;
  return `/app/${path.replace(/:(\w+)\??/g, (_, param) => known[param])}`;
}

async function checkLooks(page, language, name, words) {
  const loading = page.getByRole('progressbar', { name: patternOf(language, 'Loading') });
  const loaded = page.getByText(patternOf(language, words)).filter({ visible: true }).first();
  for (const [look, { viewport, colorScheme, text }] of Object.entries(LOOKS[language])) {
    await test.step(`${name}, ${look}`, async () => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.evaluate(size => {
        document.documentElement.style.fontSize = size;
        return new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
      }, text);
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      await expect(loaded).toBeVisible();
      await expect(loading).toHaveCount(0);
      await snap(page, `${name}-${look}`);
      // Axe is slow, and what it checks does not depend on the language.
      if (language === 'en') await expectAccessible(page, { soft: true });
      else expect.soft(await page.evaluate(layoutFaults), `${name}, ${look}`).toEqual([]);
      const cutShort = (await page.evaluate(textsCutShort)).filter(
        shown => !WRITTEN.some(written => shown.includes(written)),
      );
      expect.soft(cutShort, `text cut short on ${name}, ${look}`).toEqual([]);
    });
  }
  const texts = await textsOn(page);
  expect.soft(unwordedAmong(texts), name).toEqual([]);
  if (language === 'es') expect.soft(englishAmong(texts, WRITTEN), name).toEqual([]);
}

async function checkScreen(page, { language, role, screen, ids }) {
  const row = ROWS[`${role}:${screen.name}`] ?? ROWS[screen.name];
  expect(row, `a row for ${screen.name}`).toBeDefined();
  const [words, ...states] = row;
  await page.goto(addressOf(screen, ids));
  await checkLooks(page, language, `${role}-${screen.name}`, words);
  if (screen !== FOLLOW) {
    await expect(page).toHaveTitle(new RegExp(`^${translate(language, screen.title)} · [\\w ]+$`));
  }
  for (const [index, [step, nextWords]] of states.entries()) {
    await step(page, language);
    await checkLooks(page, language, `${role}-${screen.name}${index + 1}`, nextWords);
  }
}

const CLAIMS = { en: 'is accessible at every size', es: 'is in Spanish, and fits a small phone' };

for (const [language, claim] of Object.entries(CLAIMS)) {
  for (const role of ['visitor', 'newPassword', ...Object.keys(tabsByRole)]) {
    test(`every screen ${claim}: ${role}`, async ({ practice, openAs }) => {
      const screens = screensOf(role);
      test.setTimeout(60_000 * (screens.length + 1));
      const { people, ids } = await addCrowdedPractice(practice);
      const page = await openAs(people[role], { locale: `${language}-US` });

      for (const screen of screens) {
        // One screen's failure does not hide those of the screens after it.
        const checked = checkScreen(page, { language, role, screen, ids });
        await expect.soft(checked, screen.name).resolves.toBeUndefined();
      }
    });
  }
}

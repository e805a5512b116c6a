import { DAY } from '../rules/calendar.js';
import { accept, addStaff } from '../server/testing/guardians.js';
import { PASSWORD } from '../server/testing/people.js';
import { addThread, deliver, sendFrame } from '../server/testing/threads.js';
import { upload } from '../server/testing/files.js';
import { expect, expectAccessible, snap, test } from './support/index.js';
import { answerForChild, readInvitationCode } from './support/invitations.js';
import { button, field, row, tab, title } from './support/locators.js';
import { testWithMail } from './support/with-mail.js';

const accessOf = ({ child }) => ({ path: `/app/children/${child.id}/access` });

async function signUp(page, email) {
  await button(page, 'Sign up').click();
  await field(page, 'Your name').fill('Robin Rivera');
  await field(page, 'Email').fill(email);
  await field(page, 'Phone (optional)').fill('212 555 0199');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

test('with no mail, one parent reads a code out to the other, who later leaves', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  await practice.addChild(family, { fullName: 'Leo Rivera', dateOfBirth: '2023-01-02' });
  const pat = await openAs(family, { permissions: ['clipboard-read', 'clipboard-write'] });
  await row(pat, 'Mia Rivera').click();
  await row(pat, 'Who has access').click();
  await expect(pat.getByText('Pat Rivera (you)').last()).toBeVisible();
  await expect(button(pat, 'Leave')).toBeHidden();
  await button(pat, 'Invite a parent or guardian').click();
  await expect(field(pat, 'Their email (optional)')).toBeHidden();
  await snap(pat, 'invite');
  await button(pat, 'Create invitation').click();
  const code = await readInvitationCode(pat);
  await expect(pat.getByText('on its way')).toBeHidden();
  await expectAccessible(pat);
  await snap(pat, 'invitation-code');

  await button(pat, 'Copy').click();
  const copied = await pat.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain(`${practice.url}/app/invitation#${code}`);
  expect(copied).not.toContain('Mia');
  await button(pat, 'Done').click();
  await expect(pat.getByText('Whoever has the code')).toBeVisible();

  const robin = await openAs(null, { colorScheme: 'dark' });
  await signUp(robin, 'robin@example.org');
  await expect(button(robin, 'Enter an invitation code')).toBeVisible();
  await snap(robin, 'home-empty');
  await button(robin, 'Enter an invitation code').click();
  await field(robin, 'Invitation code').fill(code.toLowerCase().replaceAll('-', ' '));
  await answerForChild(robin, 'mia', '2020-05-04');
  await button(robin, 'Accept').click();
  await expect(robin.getByText('4 tries are left')).toBeVisible();
  expect(await robin.content()).not.toContain('Mia Rivera');
  await expectAccessible(robin);
  await snap(robin, 'accept-dark');
  await answerForChild(robin, 'mia');
  await button(robin, 'Accept').click();
  await expect(row(robin, /^Mia Rivera/)).toBeVisible();
  await expect(row(robin, 'Leo Rivera')).toBeHidden();

  await expect(button(pat, 'Remove Robin Rivera')).toBeVisible();
  await expect(pat.getByText(/Added by Pat Rivera on/)).toBeVisible();
  await expect(pat.getByText('Whoever has the code')).toBeHidden();
  expect(await pat.content()).not.toMatch(/robin@|0199/);
  await snap(pat, 'who-has-access');

  await robin.goto(accessOf(family).path);
  await expect(button(robin, 'Leave')).toBeVisible();
  await expect(button(robin, 'Invite a parent or guardian')).toBeHidden();
  await button(robin, 'Leave').click();
  await button(robin, 'Give up access').click();
  await expect(button(robin, 'Add a child')).toBeVisible();
  await expect(button(pat, 'Remove Robin Rivera')).toBeHidden();
});

testWithMail.describe(() => {
  const PUBLIC_URL = 'https://clinic.example.org';
  testWithMail.use({ variables: ({ mailbox }, use) => use({ ...mailbox.variables, PUBLIC_URL }) });

  testWithMail(
    'with mail, a link leads through signing up, and a confirmed address needs no code',
    async ({ practice, openAs, mailbox }) => {
      const family = await practice.addFamily();
      const pat = await openAs(family, accessOf(family));
      async function invite(email) {
        await button(pat, 'Invite a parent or guardian').click();
        await field(pat, 'Their email (optional)').fill(email);
        await button(pat, 'Create invitation').click();
        await expect(pat.getByText(`on its way to ${email}`)).toBeVisible();
        await button(pat, 'Done').click();
      }

      await invite('robin@example.org');
      const { text } = await mailbox.next('robin@example.org');
      const [, path, code] = /clinic\.example\.org(\S+#(\S+))/.exec(text);
      const addresses = [];
      const before = page => page.on('request', request => addresses.push(request.url()));
      const robin = await openAs(null, { path, before });
      await expect(robin.getByText('You have an invitation')).toBeVisible();
      await snap(robin, 'invited-sign-in');
      await robin.reload();
      await signUp(robin, 'robin@example.org');
      await expect(field(robin, 'Invitation code')).toHaveValue(code);
      await answerForChild(robin, 'Mia Rivera');
      await button(robin, 'Accept').click();
      await expect(row(robin, /^Mia Rivera/)).toBeVisible();
      await expect(row(robin, 'You have an invitation')).toBeHidden();
      expect(addresses.filter(url => url.split('#')[0].includes(code))).toEqual([]);

      const gran = await practice.addGuardian({ fullName: 'Gran', emailProvenAt: new Date() });
      const granPage = await openAs(gran);
      await expect(tab(granPage, 'Home')).toBeVisible();
      await invite(gran.email);
      await expect(row(granPage, 'You have an invitation')).toBeVisible();
      await snap(granPage, 'home-invited');
      await row(granPage, 'You have an invitation').click();
      await expect(field(granPage, 'Invitation code')).toBeHidden();
      await answerForChild(granPage, 'MIA');
      await button(granPage, 'Accept').click();
      await expect(row(granPage, /^Mia Rivera/)).toBeVisible();

      await invite('typo@example.org');
      await button(pat, 'Withdraw: typo@example.org').click();
      await expect(pat.getByText('typo@example.org')).toBeHidden();
    },
  );
});

// Everything that the browser holds: web storage as text, and the names of saved files.
const stored = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(done => (request.onsuccess = () => done(request.result)));
    const files = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        files.push(
          ...(await resultOf(database.transaction(store).objectStore(store).getAllKeys())),
        );
      }
      database.close();
    }
    return JSON.stringify([localStorage, sessionStorage.getItem('redirect'), files]);
  });

test("a removed guardian's app and saved copy lose the child, files and outbox too", async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  const second = await practice.addSecondGuardian(family.child);
  await practice.addChild(second, { fullName: 'Own Child' });
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  const { fileKey } = await upload(family);
  const socket = await family.connect();
  await deliver(socket, sendFrame(thread, 'The rash is worse', { attachmentKey: fileKey }));
  socket.close();

  const robin = await openAs(second, { path: `/app/conversation/${thread.id}` });
  await expect(robin.getByRole('img', { name: 'Photo from Pat Rivera' }).first()).toBeVisible();
  await expect(robin.getByText('Pat Rivera', { exact: true })).toBeVisible();
  await robin.context().setOffline(true);
  await field(robin, 'Message').fill('Unsent words');
  await button(robin, 'Send').click();
  await field(robin, 'Message').fill('A draft');
  const traces = ['Mia Rivera', 'The rash', 'Unsent words', 'A draft', fileKey];
  const tracesLeft = async () => {
    const everything = await stored(robin);
    return traces.filter(trace => everything.includes(trace));
  };
  await expect.poll(tracesLeft).toEqual(traces);

  const pat = await openAs(family, accessOf(family));
  await button(pat, 'Remove Robin Rivera').click();
  await button(pat, 'Remove access').click();
  await expect(pat.getByText('Robin Rivera no longer has access.')).toBeVisible();

  await robin.context().setOffline(false);
  await expect.poll(tracesLeft).toEqual([]);
  expect(await robin.content()).not.toMatch(/Mia|The rash|Unsent words/);
  await button(robin, 'Back').click();
  await expect(title(robin, /Good/)).toBeVisible();
  await expect(row(robin, 'Own Child')).toBeVisible();
  await snap(robin, 'removed');
});

test('with no mail, a sibling whom the desk entered on another day waits on Home', async ({
  practice,
  openAs,
}) => {
  const { desk, register, enterChild } = await addStaff(practice);
  const family = await register();
  practice.clock.advance(DAY);
  await enterChild(family, { fullName: 'Leo Rivera', dateOfBirth: '2023-01-02' });
  const parent = await practice.addGuardian();
  await accept(parent, await desk.ok.post('/invitations', { guardianId: family.id }), family.child);

  const page = await openAs(parent);
  await row(page, 'You have an invitation').click();
  await answerForChild(page, 'Leo', '2023-01-02');
  await button(page, 'Accept').click();
  await expect(row(page, /^Leo Rivera/)).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { STEP_PAUSE_MS } from '../app/src/hooks/messages/stepKey.js';
import { MINUTE } from '../rules/calendar.js';
import { sendMessage } from '../server/messages/send.js';
import { addThread } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { button, radio, row } from './support/locators.js';
import { bodiesOf, bubble, messageBox } from './support/threads.js';

test.use({ now: '2027-03-01T07:00:00Z' });

const FIRST_NAMES = ['Mia', 'Leo', 'Ava', 'Noah', 'Zoe', 'Omar', 'Ivy', 'Kai'];
const SURNAMES = ['Rivera', 'Chen', 'Haddad', 'Novak', 'Adeyemi'];
const isThanks = index => index % 3 === 1;

// 40 families write during the night, the first of them at 2 AM.
async function addMorning(practice) {
  const doctor = await practice.addDoctor();
  const threads = [];
  for (let index = 0; index < 40; index++) {
    const surname = SURNAMES[index % 5];
    const child = { fullName: `${FIRST_NAMES[index % 8]} ${surname}` };
    const made = await addThread(practice, { doctor, child, fullName: `Pat ${surname}` });
    const question = index === 0 ? '104F and breathing fast' : 'Is this dose still right';
    const body = `${isThanks(index) ? 'Thank you' : question} (${index})`;
    const draft = { conversationId: made.thread.id, clientId: randomUUID(), body };
    await sendMessage(practice.context, made.family, draft);
    threads.push({ ...made, body });
    practice.clock.advance(8 * MINUTE);
  }
  return { doctor, threads };
}

const SIZES = {
  desk: { options: { viewport: DESK }, finish: page => page.keyboard.press('Control+Enter') },
  phone: {
    options: { hasTouch: true, isMobile: true, colorScheme: 'dark' },
    finish: (page, label) => page.getByRole('button', { name: label }).tap(),
  },
};

for (const [size, { options, finish }] of Object.entries(SIZES)) {
  test(`a doctor clears a morning's 40 threads at ${size} size, with one step for each`, async ({
    practice,
    openAs,
  }) => {
    test.slow();
    const { doctor, threads } = await addMorning(practice);
    const page = await openAs(doctor, { path: '/app/messages', ...options });
    const longest = row(page, /104F and breathing fast.*Waiting 5 h/);
    await expect(longest).toBeInViewport();
    await snap(page, `needs-reply-${size}`);
    await longest.click();

    for (const [index, { body, thread }] of threads.entries()) {
      await expect(bubble(page, body)).toBeInViewport();
      const unread = async () => (await doctor.ok.get(`/conversations/${thread.id}`)).unread;
      await expect.poll(unread, { intervals: [50] }).toBe(0);
      if (index === 2) await snap(page, `needs-reply-${size}-thread`);
      if (index === 2) await expectAccessible(page);
      if (size === 'desk') await expect(messageBox(page)).toBeFocused();
      if (!isThanks(index)) await messageBox(page).fill(`Answer ${index}`);
      // Without typing, a press this soon after the last would count as its repeat.
      else if (size === 'desk') await page.waitForTimeout(STEP_PAUSE_MS);
      await finish(page, isThanks(index) ? 'Done' : /^Send and/);
    }

    await expect(page.getByText('Nothing needs a reply.')).toBeVisible();
    await expect.poll(() => doctor.ok.get('/conversations/needs-reply')).toEqual({ total: 0 });
    for (const [index, { body, thread }] of threads.entries()) {
      const answers = isThanks(index) ? [] : [`Answer ${index}`];
      expect(await bodiesOf(doctor, thread)).toEqual([body, ...answers]);
    }
  });
}

test('reading leaves a thread waiting, a Done can be undone, and a search finds any thread', async ({
  practice,
  openAs,
}) => {
  const { doctor, threads } = await addMorning(practice);
  const page = await openAs(doctor, { path: '/app/messages', viewport: DESK });
  await row(page, /104F/).click();
  await expect(radio(page, 'Unread 39')).toBeVisible();
  await expect(radio(page, 'Needs reply 40')).toBeChecked();
  await expect(page.getByRole('tab', { name: '39 unread, 40 to answer' })).toContainText('40');

  await button(page, 'Done').click();
  await expect(bubble(page, threads[1].body)).toBeVisible();
  await expect(row(page, /104F/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(row(page, /104F/)).toBeVisible();

  await page.getByRole('searchbox').fill('kai ade');
  await expect(row(page, /Waiting/)).toHaveText([/Kai Adeyemi/]);
  await page.reload();
  await expect(bubble(page, threads[1].body)).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { sendMessage } from '../server/messages/send.js';
import { pdfOf } from '../server/testing/files.js';
import { MONDAY_MORNING } from '../server/testing/practice.js';
import { addThread, wholeThread, write } from '../server/testing/threads.js';
import { DESK, expect, expectAccessible, snap, test } from './support/index.js';
import { addressOf, attach, bubble, expectThread, messageBox, send } from './support/threads.js';

test.use({ embedded: true });

test('a parent starts a thread, and sees it sent, read and answered', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor();
  const family = await practice.addFamily({ child: { primaryDoctorId: doctor.id } });
  const atDoctor = await openAs(doctor, { path: '/app/messages' });
  const page = await openAs(family, { path: '/app/messages' });
  await expect(page.getByText('No messages yet.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByRole('heading', { name: 'About Mia Rivera' })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'new-message');
  await page.getByRole('button', { name: /Dr. Amara Okafor/ }).click();
  await expect(page.getByText('Not for emergencies.')).toBeVisible();
  await snap(page, 'conversation-empty');
  const question = 'Mia has had a fever since last night, <b>38.9</b>. Should we come in?';
  await send(page, question);
  await expect(bubble(page, question)).toContainText('sent');

  await expect(atDoctor.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expectAccessible(atDoctor);
  await snap(atDoctor, 'inbox-doctor');
  await atDoctor.getByRole('button', { name: /Mia Rivera.*1 unread/ }).click();
  await expect(bubble(page, question)).toContainText('read');
  await send(atDoctor, 'Is she drinking?');
  await expectThread(page, [question, 'Is she drinking?']);
  await expect(bubble(atDoctor, 'Is she drinking?')).toContainText('read');
  await expectAccessible(page);
  await snap(page, 'conversation');

  await atDoctor.getByRole('button', { name: 'Back' }).click();
  await expect(atDoctor.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('the desk has a thread of its own, and reads nothing that goes to the doctor', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, 'A private worry');
  const page = await openAs(await practice.addDesk(), { path: '/app/messages', viewport: DESK });
  await expect(page.getByText('Nothing needs a reply.')).toBeVisible();

  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('searchbox').fill('mia');
  await expect(page.getByRole('button', { name: /Mia Rivera/ })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'new-message-desk');
  await page.getByRole('button', { name: /Mia Rivera/ }).click();
  await messageBox(page).pressSequentially('Please bring');
  await messageBox(page).press('Shift+Enter');
  await messageBox(page).pressSequentially('the form');
  await messageBox(page).press('Enter');
  await expect(bubble(page, 'the form')).toContainText('sent');
  await expect(messageBox(page)).toHaveValue('');
  await expectAccessible(page);
  await snap(page, 'conversation-desk');

  const [deskThread] = (await family.ok.get('/conversations')).items;
  expect(await wholeThread(family, deskThread)).toMatchObject([{ body: 'Please bring\nthe form' }]);
  await page.goto(addressOf(thread));
  await expect(page.getByText('You do not have access to this.')).toBeVisible();
  await expect(page.getByText('A private worry')).toHaveCount(0);
  const atDoctor = await openAs(doctor, { path: addressOf(deskThread) });
  await expect(atDoctor.getByText('You do not have access to this.')).toBeVisible();
});

test('a doctor writes to a patient and starts a remote consult from there', async ({
  practice,
  openAs,
}) => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  await practice.addAppointment({
    child: family.child,
    doctor,
    startsAt: MONDAY_MORNING,
    status: 'completed',
  });
  const page = await openAs(doctor, { path: '/app/new-message' });
  await expect(page.getByRole('button', { name: /Mia Rivera/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Mia Rivera/ }).click();
  await send(page, 'I will call you now.');
  await page.getByRole('button', { name: 'Start audio visit' }).click();
  await expect(page).toHaveURL(/\/app\/call\//);
  const appointment = await family.ok.get(`/appointments/${page.url().split('/').at(-1)}`);
  expect(appointment).toMatchObject({ type: 'remote', status: 'in_consult', roomOpen: true });
});

test('a draft outlives Back and a reload', async ({ practice, openAs }) => {
  const { family, thread } = await addThread(practice);
  const page = await openAs(family, { path: addressOf(thread) });
  await messageBox(page).fill('Half a thought');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.reload();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: /Draft, Half a thought/ }).click();
  await expect(messageBox(page)).toHaveValue('Half a thought');
});

test('a school form goes to the desk and back, and from there into the records', async ({
  practice,
  openAs,
}) => {
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  const pair = { childId: family.child.id, clinicId: desk.clinicId };
  const thread = await family.ok.post('/conversations', pair);
  const pdfNamed = name => ({ name, mimeType: 'application/pdf', buffer: pdfOf() });
  const page = await openAs(family, { path: addressOf(thread) });
  await attach(page, pdfNamed('School form.pdf'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove PDF' })).toBeVisible();
  await send(page, 'Could you sign this?');

  const atDesk = await openAs(desk, { path: '/app/messages', viewport: DESK });
  await atDesk.getByRole('button', { name: /Could you sign this/ }).click();
  await atDesk.getByRole('button', { name: 'Open School form.pdf from Pat Rivera' }).click();
  await expect(atDesk.getByRole('dialog', { name: 'School form' })).toBeVisible();
  await atDesk.getByRole('button', { name: 'Close', exact: true }).click();
  await attach(atDesk, pdfNamed('Signed form.pdf'));
  await send(atDesk, 'Here it is');

  const colleague = await openAs(await practice.addDesk({ fullName: 'Kim Osei' }), {
    path: '/app/messages?viewId=all',
  });
  await expect(colleague.getByText('Sam Lindqvist: Here it is')).toBeVisible();

  await bubble(page, 'Here it is').getByRole('button', { name: 'Save to records' }).click();
  await expect(page.getByRole('button', { name: 'Saved. Open the record' })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'conversation-pdf');
  const { items } = await family.ok.get(`/children/${family.child.id}/records`);
  expect(items).toMatchObject([{ title: 'Signed form', fileMime: 'application/pdf' }]);
});

test('a long thread that is read opens at its end, loads older messages on scroll, and reads only what is in view', async ({
  practice,
  openAs,
}) => {
  const { doctor, family, thread } = await addThread(practice);
  for (let count = 1; count <= 130; count++) {
    const draft = { conversationId: thread.id, clientId: randomUUID(), body: `Note ${count}.` };
    await sendMessage(practice.context, count % 3 ? family : doctor, draft);
  }
  await family.ok.post(`/conversations/${thread.id}/read`, { upToSeq: 128 });
  const page = await openAs(family, { path: addressOf(thread) });
  await expect(bubble(page, 'Note 130.')).toBeInViewport();
  await expect(bubble(page, 'Note 80.')).toHaveCount(0);
  const unread = async () => (await family.ok.get('/conversations/unread')).total;
  await expect.poll(unread).toBe(0);

  const list = page.getByRole('log');
  await expect(async () => {
    await list.press('Home');
    await expect(bubble(page, 'Note 1.')).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [0] });

  const marker = bubble(page, 'Note 20.');
  await marker.scrollIntoViewIfNeeded();
  const place = await marker.boundingBox();
  await write(doctor, thread, 'Meanwhile');
  await expect(page.getByRole('button', { name: '1 new' })).toBeVisible();
  expect(await marker.boundingBox()).toEqual(place);
  await snap(page, 'conversation-scrolled');
  expect(await unread()).toBe(1);
  await page.getByRole('button', { name: '1 new' }).click();
  await expect(bubble(page, 'Meanwhile')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('long names, a narrow screen, the dark look and large text break nothing', async ({
  practice,
  openAs,
}) => {
  const doctor = await practice.addDoctor({
    fullName: 'Dr. Oluwadamilola Wojciechowska-Featherstonehaugh',
  });
  const child = { fullName: 'Maximiliana Guadalupe de los Santos Villanueva' };
  const { family, thread } = await addThread(practice, { doctor, child });
  await write(family, thread, `https://example.org/${'x'.repeat(120)}`);
  await write(doctor, thread, 'That looks fine.');
  const small = { viewport: { width: 320, height: 640 }, colorScheme: 'dark' };
  const page = await openAs(family, { path: '/app/messages', ...small });
  const row = page.getByRole('button', { name: /That looks fine/ });
  await expect(row).toBeVisible();
  await snap(page, 'inbox-small');
  await row.click();
  await messageBox(page).fill('One\nTwo\nThree');
  await expectAccessible(page);
  await snap(page, 'conversation-small');
  await messageBox(page).fill('');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(bubble(page, 'That looks fine.')).toBeInViewport();
  await expectAccessible(page);
  await snap(page, 'conversation-large-text');
});

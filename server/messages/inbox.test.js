import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread, deliver, sendFrame, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);

const list = async (who, query) => (await who.ok.get(`/conversations?${query}`)).items;
const waiting = async who =>
  (await list(who, 'needsReply=true')).map(({ lastMessage }) => lastMessage.preview);

test('Needs reply is longest waiting first, and only a reply or Done clears a thread', async () => {
  const doctor = await practice.addDoctor();
  const made = [];
  for (const body of ['104F', 'A rash', 'Thank you!']) {
    made.push(await addThread(practice, { doctor }));
    await write(made.at(-1).family, made.at(-1).thread, body);
    practice.clock.advance(MINUTE);
  }
  const [fever, rash, thanks] = made;
  await write(fever.family, fever.thread, 'And breathing fast');
  await doctor.ok.post(`/conversations/${fever.thread.id}/read`);
  assert.deepEqual(await waiting(doctor), ['And breathing fast', 'A rash', 'Thank you!']);
  assert.deepEqual(await doctor.ok.get('/conversations/needs-reply'), { total: 3 });
  const first = await doctor.ok.get('/conversations?needsReply=true&limit=2');
  const rest = await list(doctor, `needsReply=true&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ id }) => id),
    made.map(({ thread }) => thread.id),
  );

  await write(doctor, rash.thread, 'Send a photo');
  for (let tap = 0; tap < 2; tap++) {
    assert.equal((await doctor.post(`/conversations/${thanks.thread.id}/done`)).status, 204);
  }
  assert.deepEqual(await waiting(doctor), ['And breathing fast']);
});

test('a Done can be taken back, and never buries a newer message', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const path = `/conversations/${thread.id}`;
  const waitingSince = async () => (await doctor.ok.get(path)).waitingSince;
  const [thanks] = await write(family, thread, 'Thank you!');
  await doctor.ok.post(`${path}/done`, { upToSeq: 1 });
  assert.equal(await waitingSince(), null);
  await doctor.ok.delete(`${path}/done`);
  assert.equal(await waitingSince(), thanks.sentAt);

  await doctor.ok.post(`${path}/done`);
  practice.clock.advance(MINUTE);
  const [worse] = await write(family, thread, 'It is worse');
  assertRefused(await doctor.post(`${path}/done`, { upToSeq: 1 }), 409, 'wrong_status');
  assert.equal(await waitingSince(), worse.sentAt);
});

test("the preview has the latest words before photos, but never the other side's", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const socket = await family.connect();
  async function previewAfterPhoto() {
    await deliver(socket, sendFrame(thread, '', { attachmentKey: (await upload(family)).fileKey }));
    const [{ lastMessage }] = await list(doctor, '');
    return [lastMessage.preview, lastMessage.hasImage, lastMessage.senderName];
  }
  await write(family, thread, 'Her lips are swelling too');
  await previewAfterPhoto();
  assert.deepEqual(await previewAfterPhoto(), ['Her lips are swelling too', true, 'Pat Rivera']);
  await write(doctor, thread, 'One more, please');
  assert.deepEqual(await previewAfterPhoto(), ['', true, 'Pat Rivera']);
});

test("a search finds one's own threads by a child's or any guardian's name", async () => {
  const doctor = await practice.addDoctor({ fullName: 'Dr. Lindgren' });
  const child = { fullName: 'Søren Ávila' };
  const { family, thread } = await addThread(practice, { doctor, child });
  await practice.addSecondGuardian(family.child, { fullName: 'Noor Haddad' });
  await addThread(practice, { doctor });
  await addThread(practice, { child });
  const found = async (who, q) => (await list(who, new URLSearchParams({ q }))).map(({ id }) => id);
  for (const q of ['soren', 'AVILA sø', 'haddad']) {
    assert.deepEqual(await found(doctor, q), [thread.id], q);
  }
  assert.deepEqual(await found(doctor, '%'), []);
  assert.deepEqual(await found(family, 'lindgren'), [thread.id]);
});

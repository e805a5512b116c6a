// What the tests of invitations, approvals and merges share.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../rules/calendar.js';

export const MIA = { fullName: 'Mía Rivera', dateOfBirth: '2020-04-05', sex: 'f' };
export const NOTE = 'Ferritin is low';

export const answersFor = child => ({
  childName: child.fullName,
  childDateOfBirth: child.dateOfBirth,
});

export const newAddress = () => `${randomUUID()}@example.org`;

export const accept = (person, { code }, child) =>
  person.post('/invitations/accept', { code, ...answersFor(child) });

export const childIdsOf = async person =>
  (await person.ok.get('/children')).items.map(({ id }) => id);

// A doctor, a desk and an admin, and what they do for families.
export async function addStaff(practice, mailbox) {
  const doctor = await practice.addDoctor();
  const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];
  let visits = 0;

  const enterChild = (family, fields) =>
    desk.ok.post('/children', { ...MIA, guardianId: family.id, ...fields });

  async function register(fields, child) {
    const form = { fullName: 'Pat Rivera', email: newAddress(), ...fields };
    const family = await desk.ok.post('/guardians', form);
    return { ...family, child: await enterChild(family, child) };
  }

  // The doctor sees the child, and writes it up.
  async function writeNote(child, fields) {
    const startsAt = Date.parse('2027-02-01T14:00Z') + ++visits * 15 * MINUTE;
    await practice.addAppointment({ child, doctor, startsAt, status: 'completed' });
    const note = { kind: 'visit_note', title: NOTE, body: 'Well', ...fields };
    return doctor.ok.post(`/children/${child.id}/records`, note);
  }

  // Gives the reply, and a client if it has a token.
  async function signInByCode(email, fields) {
    await practice.stranger.ok.post('/auth/otp/request', { email });
    const code = await mailbox.nextCode(email);
    const reply = await practice.stranger.post('/auth/otp/verify', { email, code, ...fields });
    return { ...reply, ...practice.as(reply.body.token), id: reply.body.user?.id };
  }

  const approve = ({ approvalId }) => admin.ok.post(`/approvals/${approvalId}/approve`);
  return { doctor, desk, admin, enterChild, register, writeNote, signInByCode, approve };
}

// Neither by id, nor in any list, nor in the export. The zip's names are not compressed.
export async function assertReadsNothing(person, child) {
  for (const path of ['', '/records', '/guardians', '/chart-openings']) {
    assert.match(
      String((await person.get(`/children/${child.id}${path}`)).status),
      /^40[134]$/,
      path,
    );
  }
  const lists = ['children', 'appointments', 'conversations', 'notices', 'invitations'];
  for (const path of [...lists, 'conversations/recipients', 'account/export']) {
    const { body } = await person.get(`/${path}`);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    for (const secret of [child.id, child.fullName, NOTE]) assert.ok(!text.includes(secret), path);
  }
}

export async function assertReadsChart(person, child) {
  const { items } = await person.ok.get(`/children/${child.id}/records`);
  assert.ok(items.some(({ title }) => title === NOTE));
}

import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { booked, cancel, move } from '../testing/appointment-changes.js';
import { startMailbox } from '../testing/mailbox.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';

const mailbox = await startMailbox({
  onRcptTo: ({ address }, _session, done) =>
    done(
      address.startsWith('gone') && Object.assign(new Error('No such user'), { responseCode: 550 }),
    ),
});
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});
beforeEach(() => practice.clock.set(MONDAY_MORNING));

const TUESDAY = '2027-03-02T14:00:00Z';
const WEDNESDAY = '2027-03-03T15:00:00Z';

async function addScene(columns) {
  const clinic = await practice.addClinic();
  const [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
  const family = await practice.addFamily({ emailProvenAt: new Date(Date.now()), ...columns });
  async function toPhone() {
    await practice.context.mail.sendDue();
    return (await desk.ok.get('/calls-to-make')).items;
  }
  const kinds = async () => (await toPhone()).map(call => call.kind);
  return {
    doctor,
    desk,
    family,
    toPhone,
    kinds,
    appointment: await booked(family, doctor, TUESDAY),
  };
}

test('a family with no address is listed, with its number and what to say, until it is ticked off', async () => {
  const { desk, appointment, toPhone } = await addScene({ email: null });
  const socket = await desk.connect();
  await cancel(desk, await move(desk, appointment, WEDNESDAY));
  await socket.next('stale', ({ keys }) => keys.flat().includes('calls-to-make'));
  const [call, ...others] = await toPhone();
  assert.deepEqual(
    [call.appointmentId, call.kind, call.guardian.phone, others],
    [appointment.id, 'cancelled', '+12125550142', []],
  );
  assert.match(call.say, /canceled the visit for Mia Rivera on Tue, Mar 2, 2027 at 9:00 AM/);
  await desk.ok.delete(`/calls-to-make/${call.id}`);
  await desk.ok.delete(`/calls-to-make/${call.id}`);
  assert.deepEqual(await toPhone(), []);
});

test('a family leaves the list when it sees the notice, or when both times have passed', async () => {
  const { desk, family, appointment, kinds } = await addScene({ notifications: { visits: false } });
  const moved = await move(desk, appointment, WEDNESDAY);
  assert.deepEqual(await kinds(), ['moved']);
  await family.ok.post(`/notices/${(await family.ok.get('/notices')).items[0].id}/seen`);
  assert.deepEqual(await kinds(), []);
  await move(desk, moved, TUESDAY);
  practice.clock.advance(2 * DAY);
  assert.deepEqual(await kinds(), ['moved']);
  practice.clock.advance(2 * DAY);
  assert.deepEqual(await kinds(), []);
});

test('mail counts once it has gone, and not while the mail server is down or after a bounce', async () => {
  const { desk, appointment, kinds } = await addScene();
  assert.deepEqual(await kinds(), []);
  await mailbox.stop();
  await cancel(desk, appointment);
  assert.deepEqual(await kinds(), ['cancelled']);
  await mailbox.resume();
  practice.clock.advance(MINUTE);
  assert.deepEqual(await kinds(), []);

  const bounced = await addScene({ email: 'gone@example.org' });
  await cancel(bounced.desk, bounced.appointment);
  assert.deepEqual(await bounced.kinds(), ['cancelled']);
});

test('mail to an address that was never confirmed does not count', async () => {
  const { desk, family, appointment, kinds } = await addScene({ emailProvenAt: null });
  await cancel(desk, appointment);
  await mailbox.next(family.email, ({ subject }) => /cancel/.test(subject));
  assert.deepEqual(await kinds(), ['cancelled']);
});

test('a family that was phoned about a stranded visit is listed again if it stands', async () => {
  const { doctor, desk, appointment, toPhone, kinds } = await addScene({ email: null });
  const daysOff = `/doctors/${doctor.id}/blocked-dates`;
  const block = () => desk.ok.post(daysOff, { date: appointment.date });
  const unblock = () => desk.ok.delete(`${daysOff}/${appointment.date}`);
  await block();
  assert.deepEqual(await kinds(), ['stranded']);
  await unblock();
  assert.deepEqual(await kinds(), []);
  await block();
  await desk.ok.delete(`/calls-to-make/${(await toPhone())[0].id}`);
  await unblock();
  assert.deepEqual(await kinds(), ['restored']);
});

test("switching a doctor off lists their families, and a family's own change lists nobody", async () => {
  const { doctor, family, appointment, kinds } = await addScene({ email: null });
  await (await practice.addAdmin()).ok.patch(`/admin/users/${doctor.id}`, { active: false });
  assert.deepEqual(await kinds(), ['stranded']);
  await cancel(family, appointment);
  assert.deepEqual([await kinds(), (await family.ok.get('/notices')).items], [[], []]);
});

// Who may use each route and frame. A row is `[name, allowed, prepare]`. `prepare` readies a world
// and gives the `params`, `query` and `body` of a call that succeeds for whoever is allowed.
import { randomUUID } from 'node:crypto';
import { sendMessage } from '../messages/send.js';
import {
  DESKS,
  DOCTORS,
  EVERYONE,
  FAMILY,
  FOR_COVER,
  GUARDIANS,
  MAIN_GUARDIAN,
  SECRETS,
  SIGNED_IN,
} from './access-world.js';
import { APPOINTMENT_BOOK_ROWS } from './appointment-book-rows.js';
import { FAMILY_ACCESS_ROWS } from './family-access-rows.js';
import { formWith, pdfOf } from './files.js';
import { PASSWORD } from './people.js';
import { PROFILE_ACCESS_ROWS } from './profile-access-rows.js';
import { STAFF_ROWS } from './staff-rows.js';

const ADMIN = ['admin'];
const PARTIES = ['guardian', 'doctor', 'desk'];
const CARERS = ['guardian', 'doctor'];
const WORKERS = ['doctor', 'desk'];
const SCHEDULERS = [...WORKERS, 'admin'];
const NOT_ADMIN = [...GUARDIANS, ...DOCTORS, ...DESKS];

const FREE_SLOT = '2027-03-10T15:00:00Z';
const DAY_OFF = '2027-03-03';
const newEmail = () => `${randomUUID()}@example.org`;
const newPerson = () => ({ fullName: 'New', email: newEmail(), password: PASSWORD });
const newChild = { fullName: 'Baby', dateOfBirth: '2026-01-01', sex: 'f' };

const body = fields => () => ({ body: typeof fields === 'function' ? fields() : fields });
const on = (find, rest) => async world => ({ params: { id: (await find(world)).id }, ...rest });
const onChild = rest => on(world => world.child, rest);
const onDoctor = rest => on(world => world.doctor, rest);
const onAppointment = rest => on(world => world.appointment, rest);
const onToday = (status, minutes = 10) => on(world => world.appointmentIn(minutes, { status }));
const onFile = attach => async world => {
  const fileKey = await world.newFile();
  await attach(world, fileKey);
  return { params: { fileKey }, query: { size: 'thumb' } };
};
const inQueue =
  fields =>
  async ({ doctor, appointmentIn }) => ({
    params: { id: doctor.id },
    body: { appointmentId: (await appointmentIn(10, { status: 'checked_in' })).id, ...fields },
  });
const toColleague = async ({ doctor }, practice) => ({
  doctorId: (await practice.addDoctor({ clinic: doctor.clinic })).id,
});
const afterCancelling = (person, list) =>
  on(async world => {
    for (const guardian of [world.guardian, world.secondGuardian]) {
      await guardian.ok.patch('/account', { notifications: { visits: false } });
    }
    await world.desk.ok.post(`/appointments/${world.appointment.id}/cancel`);
    return (await world[person].ok.get(list)).items[0];
  });
const note = world => world.addRecord(world.doctor, { kind: 'visit_note', body: 'Well' });
const keptNote = (world, fileKey) =>
  world.addRecord(world.doctor, {
    kind: 'visit_note',
    body: SECRETS.keptRecord.text,
    keptFromFamily: true,
    fileKey,
  });
const ownUpload = async (world, fileKey) =>
  world.addRecord(world.guardian, {
    kind: 'document',
    fileKey: fileKey ?? (await world.newFile()),
  });
const openCall = world =>
  world.appointmentIn(10, {
    type: 'video',
    status: 'in_consult',
    roomName: randomUUID(),
    calledAt: new Date(Date.now()),
  });

// These need a code, which nobody has. They must refuse everyone alike, with this status.
export const NEEDS_A_CODE = {
  'POST /auth/otp/verify': 401,
  'POST /auth/password-reset': 401,
  'POST /auth/recover': 404,
  'POST /admin/setup': 403,
  'GET /follow': 401,
  'POST /follow/arrive': 401,
  'POST /follow/wait-elsewhere': 401,
};

const accountRows = [
  ['GET /practice', EVERYONE],
  ['GET /languages', EVERYONE],
  ['GET /languages/:code', EVERYONE, () => ({ params: { code: 'es' } })],
  ['GET /openapi.json', EVERYONE],
  ['POST /auth/signup', EVERYONE, body(newPerson)],
  [
    'POST /auth/login',
    EVERYONE,
    world => ({ body: { email: world.otherFamily.email, password: PASSWORD } }),
  ],
  ['POST /auth/otp/request', EVERYONE, body(() => ({ email: newEmail() }))],
  [
    'POST /auth/otp/verify',
    [],
    ({ guardian }) => ({ body: { email: guardian.email, code: '123456' } }),
  ],
  [
    'POST /auth/password-reset',
    [],
    ({ guardian }) => ({ body: { email: guardian.email, code: '123456', newPassword: PASSWORD } }),
  ],
  ['POST /auth/logout', SIGNED_IN],
  ['GET /account', SIGNED_IN],
  ['PATCH /account', SIGNED_IN, body({ fullName: 'Renamed' })],
  [
    'DELETE /account',
    SIGNED_IN,
    async (world, practice) => {
      await practice.context.db
        .updateTable('appointments')
        .set({ status: 'completed' })
        .where('doctorId', '=', world.doctor.id)
        .execute();
    },
  ],
  [
    'POST /account/password',
    SIGNED_IN,
    body({ currentPassword: PASSWORD, newPassword: 'another one' }),
  ],
  [
    'POST /account/email/request',
    SIGNED_IN,
    body(() => ({ email: newEmail(), currentPassword: PASSWORD })),
  ],
  [
    'POST /account/email/verify',
    SIGNED_IN,
    async (world, practice, person) => {
      const email = newEmail();
      if (!person?.id) return { body: { email, code: '123456' } };
      await person.ok.post('/account/email/request', { email, currentPassword: PASSWORD });
      return { body: { email, code: await practice.mailbox.nextCode(email) } };
    },
  ],
  ['DELETE /account/email/correction', GUARDIANS],
  ['GET /account/sessions', SIGNED_IN],
  ['DELETE /account/sessions', SIGNED_IN],
  [
    'DELETE /account/sessions/:id',
    MAIN_GUARDIAN,
    on(async ({ guardian }) => (await guardian.ok.get('/account/sessions')).items[0]),
  ],
  ['GET /account/export', GUARDIANS],
  ['POST /devices', SIGNED_IN, body(() => ({ pushToken: randomUUID(), platform: 'web' }))],
  ['GET /notices', NOT_ADMIN],
  ['POST /notices/:id/seen', MAIN_GUARDIAN, afterCancelling('guardian', '/notices')],
  ['DELETE /notices/:id', MAIN_GUARDIAN, afterCancelling('guardian', '/notices')],
  ['GET /calls-to-make', DESKS],
  ['DELETE /calls-to-make/:id', ['desk'], afterCancelling('desk', '/calls-to-make')],
];

const adminRows = [
  ['POST /admin/setup', [], body(() => ({ ...newPerson(), setupCode: 'guess' }))],
  ['POST /admin/clinics', ADMIN, body({ name: 'Hill', timezone: 'America/New_York' })],
  ['PATCH /admin/clinics/:id', ADMIN, on(world => world.doctor.clinic, { body: { name: 'Vale' } })],
  ['GET /admin/users', ADMIN, ({ guardian }) => ({ query: { email: guardian.email } })],
  ['POST /admin/users', ADMIN, body(() => ({ ...newPerson(), role: 'admin' }))],
  ['PATCH /admin/users/:id', ADMIN, on(world => world.otherDesk, { body: { active: false } })],
  ['GET /clinics', SIGNED_IN],
];

const familyRows = [
  [
    'GET /children',
    [...MAIN_GUARDIAN, ...DESKS],
    ({ guardian }) => ({ query: { guardianId: guardian.id } }),
  ],
  [
    'POST /children',
    [...MAIN_GUARDIAN, ...DESKS],
    ({ guardian }) => ({ body: { ...newChild, guardianId: guardian.id } }),
  ],
  ['GET /children/:id', [...CARERS, ...DESKS], onChild()],
  ['PATCH /children/:id', FAMILY, onChild({ body: { bloodGroup: 'A+' } })],
  [
    'DELETE /children/:id',
    [...MAIN_GUARDIAN, ...DESKS],
    on(({ guardian }) => guardian.ok.post('/children', newChild)),
  ],
  ['GET /children/:id/chart-openings', FAMILY, onChild()],
  ['GET /guardians', DESKS, () => ({ query: { q: 'zephyr' } })],
  ['POST /guardians', DESKS, body({ fullName: 'Walk In' })],
  ['GET /guardians/:id', DESKS, on(world => world.guardian)],
  [
    'PUT /guardians/:id/contact',
    DESKS,
    on(world => world.desk.ok.post('/guardians', { fullName: 'Wakl In' }), {
      body: { fullName: 'Walk In' },
    }),
  ],
  [
    'PATCH /guardians/:id',
    DESKS,
    world =>
      on(() => world.desk.ok.post('/guardians', { fullName: 'Walk In' }), {
        body: { email: newEmail() },
      })(),
  ],
  ['GET /patients', DOCTORS, () => ({ query: { q: 'zephyr' } })],
];

const scheduleRows = [
  ['GET /doctors', SIGNED_IN],
  ['GET /doctors/:id/slots', SIGNED_IN, onDoctor({ query: { from: DAY_OFF, to: DAY_OFF } })],
  ['GET /doctors/:id/days', SIGNED_IN, onDoctor()],
  ['GET /doctors/:id/availability', SCHEDULERS, onDoctor()],
  ['PUT /doctors/:id/availability', SCHEDULERS, onDoctor({ body: { blocks: [] } })],
  ['GET /doctors/:id/blocked-dates', SCHEDULERS, onDoctor()],
  ['POST /doctors/:id/blocked-dates', SCHEDULERS, onDoctor({ body: { date: DAY_OFF } })],
  [
    'DELETE /doctors/:id/blocked-dates/:date',
    SCHEDULERS,
    async ({ doctor }) => {
      await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: DAY_OFF });
      return { params: { id: doctor.id, date: DAY_OFF } };
    },
  ],
];

const withDoctor = ({ child, doctor }, fields) => ({
  body: { childId: child.id, doctorId: doctor.id, ...fields },
});

const appointmentRows = [
  [
    'POST /appointments',
    ['guardian', ...DESKS],
    world => withDoctor(world, { type: 'clinic', startsAt: FREE_SLOT, reason: 'Rash' }),
  ],
  [
    'POST /appointments/unscheduled',
    WORKERS,
    async world => {
      await world.doctorThread();
      return withDoctor(world, { type: 'remote' });
    },
  ],
  ['GET /appointments', NOT_ADMIN],
  ['GET /appointments', NOT_ADMIN, ({ child }) => ({ query: { childId: child.id } })],
  ['GET /appointments/:id', PARTIES, onAppointment()],
  ['GET /appointments/:id/calendar.ics', PARTIES, onAppointment()],
  [
    'POST /appointments/:id/reschedule',
    ['guardian', 'desk'],
    onAppointment({ body: { startsAt: FREE_SLOT } }),
  ],
  ['POST /appointments/:id/cancel', ['guardian', 'desk'], onAppointment()],
  ['POST /appointments/:id/check-in', ['guardian', 'desk'], onToday('booked')],
  ['POST /appointments/:id/undo-check-in', ['desk'], onToday('checked_in')],
  [
    'POST /appointments/:id/wait-elsewhere',
    ['guardian', 'desk'],
    on(world => world.appointmentIn(10, { status: 'checked_in' }), { body: { travelMinutes: 15 } }),
  ],
  [
    'POST /appointments/:id/arrive',
    ['guardian', 'desk'],
    on(world => world.appointmentIn(10, { status: 'checked_in', travelMinutes: 15 })),
  ],
  ['POST /appointments/:id/follow-link', ['guardian', 'desk'], onToday('booked')],
  ['DELETE /appointments/:id/follow-link', ['guardian', 'desk'], onToday('booked')],
  ['GET /follow', []],
  ['POST /follow/arrive', []],
  ['POST /follow/wait-elsewhere', [], body({ travelMinutes: 5 })],
  ['POST /appointments/:id/reopen', WORKERS, onToday('completed')],
  [
    'POST /appointments/:id/hand-over',
    ['desk'],
    async (world, practice) => ({
      ...(await onToday('checked_in')(world)),
      body: await toColleague(world, practice),
    }),
  ],
  ['POST /appointments/:id/start', ['doctor'], onToday('checked_in')],
  ['POST /appointments/:id/complete', ['doctor'], on(openCall)],
  ['POST /appointments/:id/return', ['doctor'], on(openCall)],
  ['POST /appointments/:id/no-show', ['doctor'], onToday('booked', -30)],
  ['POST /appointments/:id/call-token', CARERS, on(openCall)],
  ['GET /queues', DESKS, inQueue()],
  ['GET /doctors/:id/queue', WORKERS, inQueue()],
  ['POST /doctors/:id/queue/call-next', ['doctor'], inQueue()],
  ['POST /doctors/:id/queue/move', ['desk'], inQueue({ toPosition: 2 })],
  ['POST /doctors/:id/queue/skip', ['desk'], inQueue()],
  ['POST /doctors/:id/queue/order-by-booked-time', ['desk'], inQueue()],
  [
    'POST /doctors/:id/queue/hand-over',
    ['desk'],
    async (world, practice) => inQueue(await toColleague(world, practice))(world),
  ],
  [
    'call.signal',
    CARERS,
    async (world, _practice, person) => {
      const holder = person ?? world.guardian;
      const { token } = await holder.ok.post(
        `/appointments/${(await openCall(world)).id}/call-token`,
      );
      return { body: { token, signal: { kind: 'bye' } } };
    },
  ],
];

const recordRows = [
  ['POST /files', NOT_ADMIN, body(() => formWith(pdfOf()))],
  ['GET /files/:fileKey', MAIN_GUARDIAN, onFile(() => {})],
  ['GET /files/:fileKey', CARERS, onFile(ownUpload)],
  ['GET /files/:fileKey', CARERS, onFile((world, key) => world.doctorThread(key)), FOR_COVER],
  ['GET /files/:fileKey', ['guardian', 'desk'], onFile((world, key) => world.deskThread(key))],
  [
    'GET /files/:fileKey',
    CARERS,
    onFile(({ guardian, child }, photoKey) =>
      guardian.ok.patch(`/children/${child.id}`, { photoKey }),
    ),
  ],
  ['GET /diagnoses', DOCTORS, () => ({ query: { q: 'otitis' } })],
  ['GET /children/:id/records', CARERS, on(async world => (await note(world)) && world.child)],
  [
    'POST /children/:id/records',
    ['doctor'],
    onChild({ body: { kind: 'visit_note', title: 'Note', body: 'Well' } }),
  ],
  [
    'POST /children/:id/records',
    FAMILY,
    async (world, _practice, person) => ({
      params: { id: world.child.id },
      body: { kind: 'document', title: 'Lab', fileKey: await world.newFile(person) },
    }),
  ],
  ['GET /records/:id', CARERS, on(note)],
  ['GET /records/:id/versions', ['doctor'], on(note)],
  ['GET /records/:id', ['doctor'], on(world => keptNote(world))],
  ['GET /children/:id/records', CARERS, on(async world => (await keptNote(world)) && world.child)],
  [
    'GET /files/:fileKey',
    ['doctor'],
    async world => ({
      params: { fileKey: (await keptNote(world, await world.newFile(world.doctor))).fileKey },
    }),
  ],
  [
    'POST /children/:id/records',
    ['doctor'],
    onChild({ body: { kind: 'document', title: SECRETS.keptRecord.text, keptFromFamily: true } }),
  ],
  ['PATCH /records/:id', ['doctor'], on(note, { body: { keptFromFamily: true } })],
  ['PATCH /records/:id', MAIN_GUARDIAN, on(world => ownUpload(world), { body: { title: 'Scan' } })],
  ['DELETE /records/:id', ['doctor'], on(note)],
  ['DELETE /records/:id', MAIN_GUARDIAN, on(world => ownUpload(world))],
];

// Passes on a thread's second message. Its first is a secret, which must stay behind.
const passingOn = (threadName, otherSide) => async (world, practice) => {
  const { id } = await world[threadName]();
  const message = { conversationId: id, clientId: randomUUID(), body: 'Please pass this on' };
  await sendMessage(practice.context, world.guardian, message);
  return { params: { id }, body: { ...otherSide(world), seqs: [2] } };
};

const withoutGuardians = people => people.filter(who => !GUARDIANS.includes(who));

const threadRows = (allowed, threadOf, otherSide, cover) => [
  [
    'POST /conversations',
    allowed,
    world => ({ body: { childId: world.child.id, ...otherSide(world) } }),
  ],
  ['GET /conversations', NOT_ADMIN, on(threadOf)],
  ['GET /conversations/:id', allowed, on(threadOf), cover],
  ['GET /conversations/:id/messages', allowed, on(threadOf), cover],
  ['POST /conversations/:id/read', allowed, on(threadOf), cover],
  ['POST /conversations/:id/done', withoutGuardians(allowed), on(threadOf), cover],
  ['GET /conversations/:id/pass-on', withoutGuardians(allowed), on(threadOf), cover],
  ['DELETE /conversations/:id/done', withoutGuardians(allowed), on(threadOf), cover],
  [
    'message.send',
    allowed,
    async world => ({ body: { conversationId: (await threadOf(world)).id, body: 'Hello' } }),
    cover,
  ],
];

export const ACCESS_ROWS = [
  ...accountRows,
  ...adminRows,
  ...STAFF_ROWS,
  ...familyRows,
  ...FAMILY_ACCESS_ROWS,
  ...PROFILE_ACCESS_ROWS,
  ...scheduleRows,
  ...APPOINTMENT_BOOK_ROWS,
  ...appointmentRows,
  ...recordRows,
  ...threadRows(
    CARERS,
    world => world.doctorThread(),
    ({ doctor }) => ({ doctorId: doctor.id }),
    FOR_COVER,
  ),
  ...threadRows(
    ['guardian', 'desk'],
    world => world.deskThread(),
    ({ desk }) => ({ clinicId: desk.clinicId }),
  ),
  [
    'POST /conversations/:id/pass-on',
    ['desk'],
    passingOn('deskThread', ({ doctor }) => ({ doctorId: doctor.id })),
  ],
  [
    'POST /conversations/:id/pass-on',
    ['doctor'],
    passingOn('doctorThread', ({ desk }) => ({ clinicId: desk.clinicId })),
    FOR_COVER,
  ],
  ['GET /conversations/unread', NOT_ADMIN],
  ['GET /conversations/needs-reply', [...DOCTORS, ...DESKS]],
  ['GET /conversations/recipients', GUARDIANS],
];

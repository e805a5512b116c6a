// The rows of the access matrix for guardians, invitations, the register and approvals.
import { randomUUID } from 'node:crypto';
import {
  DESKS,
  FAMILY,
  FOR_COVER,
  GUARDIANS,
  MAIN_GUARDIAN as MAIN,
  SECRETS,
} from './access-world.js';
import { formWith } from './files.js';
import { PASSWORD } from './people.js';
import { csvOf, HEADINGS } from './spreadsheets.js';

const ADMIN = ['admin'];
const CARERS = [...FAMILY, 'doctor'];

const baby = { fullName: 'Baby', dateOfBirth: '2026-01-01', sex: 'f' };
const answers = { childName: baby.fullName, childDateOfBirth: baby.dateOfBirth };
const register = ({ desk }) => desk.ok.post('/guardians', { fullName: 'Walk In' });
const registerBaby = async world =>
  world.desk.ok.post('/children', { ...baby, guardianId: (await register(world)).id });
const inviteToChild = (inviter, { child }) =>
  inviter.ok.post('/invitations', { childIds: [child.id] });
const withSpreadsheet = () => ({
  body: formWith(csvOf([HEADINGS, ['Walk In', '', '', 'Baby', '2026-01-01', 'F']])),
});
const onChild = ({ child }, body) => ({ params: { id: child.id }, body });
const onRequest = async world => ({
  params: { id: (await inviteToChild(world.desk, world)).approvalId },
});
const onGuardian =
  who =>
  ({ child, people }) => ({ params: { id: child.id, guardianId: people[who].id } });

// What a double held is, after the merge, for exactly those who have the child.
const fromDouble = fill => async world => ({
  params: { id: (await world.fromDouble(double => fill(world, double))).id },
});
const noteIn = ({ doctor }, double, fields) =>
  doctor.ok.post(`/children/${double.id}/records`, {
    kind: 'visit_note',
    title: SECRETS.record.text,
    body: 'Well',
    ...fields,
  });

const mergedChildRows = [
  ['GET /records/:id', CARERS, fromDouble(noteIn)],
  [
    'GET /appointments/:id',
    [...CARERS, 'desk'],
    fromDouble((world, child) => world.appointmentIn(3 * 24 * 60, { child })),
  ],
  [
    'GET /conversations/:id/messages',
    CARERS,
    fromDouble(({ guardian, doctor }, { id }) =>
      guardian.ok.post('/conversations', { childId: id, doctorId: doctor.id }),
    ),
    FOR_COVER,
  ],
  [
    'GET /files/:fileKey',
    CARERS,
    async world => {
      const fileKey = await world.newFile(world.doctor);
      await world.fromDouble(double => noteIn(world, double, { fileKey }));
      return { params: { fileKey } };
    },
  ],
];

export const FAMILY_ACCESS_ROWS = [
  ...mergedChildRows,
  ['POST /invitations', [...MAIN, ...DESKS], ({ child }) => ({ body: { childIds: [child.id] } })],
  ['POST /invitations', DESKS, ({ guardian }) => ({ body: { guardianId: guardian.id } })],
  ['GET /invitations', GUARDIANS],
  [
    'POST /invitations/accept',
    GUARDIANS,
    async world => {
      const { id: guardianId } = await register(world);
      await world.desk.ok.post('/children', { ...baby, guardianId });
      const { code } = await world.desk.ok.post('/invitations', { guardianId });
      return { body: { code, ...answers } };
    },
  ],
  [
    'DELETE /invitations/:id',
    [...MAIN, ...DESKS],
    async world => ({ params: { id: (await inviteToChild(world.guardian, world)).id } }),
  ],
  [
    'POST /auth/recover',
    [],
    () => {
      const email = `${randomUUID()}@example.org`;
      return { body: { ...answers, code: 'AAAA-AAAA-AAAA', email, newPassword: PASSWORD } };
    },
  ],
  ['GET /children/:id/guardians', [...FAMILY, 'doctor', ...DESKS], world => onChild(world)],
  [
    'DELETE /children/:id/guardians/:guardianId',
    [...FAMILY, ...DESKS],
    onGuardian('secondGuardian'),
  ],
  ['DELETE /children/:id/guardians/:guardianId', [...MAIN, ...DESKS], onGuardian('guardian')],
  [
    'PATCH /children/:id',
    [...FAMILY, ...DESKS],
    world => onChild(world, { dateOfBirth: '2020-05-04' }),
  ],
  [
    'POST /children/:id/move',
    DESKS,
    world => onChild(world, { intoGuardianId: world.otherFamily.id }),
  ],
  [
    'POST /children/:id/merge',
    DESKS,
    world => onChild(world, { intoChildId: world.otherFamily.child.id }),
  ],
  [
    'POST /guardians/:id/merge',
    DESKS,
    ({ guardian, otherFamily }) => ({
      params: { id: guardian.id },
      body: { intoGuardianId: otherFamily.id },
    }),
  ],
  [
    'POST /children/:id/restore',
    DESKS,
    async world => {
      const { child, ...gone } = await world.addFamily();
      await gone.ok.delete('/account');
      return onChild({ child }, { intoGuardianId: world.otherFamily.id });
    },
  ],
  ['GET /duplicates', DESKS],
  ...['compare', 'undismiss'].map(step => [
    `POST /duplicates/${step}`,
    DESKS,
    ({ child, otherFamily }) => ({ body: { childIds: [child.id, otherFamily.child.id] } }),
  ]),
  [
    'POST /duplicates/families/dismiss',
    DESKS,
    ({ guardian, otherFamily }) => ({ body: { guardianIds: [guardian.id, otherFamily.id] } }),
  ],
  [
    'POST /duplicates/dismiss',
    DESKS,
    async world => ({ body: { childIds: [world.child.id, (await registerBaby(world)).id] } }),
  ],
  [
    'POST /duplicates/children',
    DESKS,
    ({ child }) => ({ body: { fullName: child.fullName, dateOfBirth: child.dateOfBirth } }),
  ],
  [
    'POST /duplicates/families',
    DESKS,
    ({ guardian }) => ({ body: { fullName: guardian.fullName } }),
  ],
  ['GET /imports/invitations', DESKS],
  ['GET /imports/uninvited', DESKS],
  ['POST /imports/invitations', DESKS],
  ['POST /imports/invitations/printed', DESKS],
  ['POST /imports/families', DESKS, withSpreadsheet],
  ['POST /imports/families/columns', DESKS, withSpreadsheet],
  ['GET /approvals', ADMIN, async world => (await onRequest(world)) && {}],
  ['POST /approvals/:id/approve', ADMIN, onRequest],
  ['DELETE /approvals/:id', ADMIN, onRequest],
  [
    'POST /approvals/approve',
    ADMIN,
    async world => ({ body: { ids: [(await onRequest(world)).params.id] } }),
  ],
];

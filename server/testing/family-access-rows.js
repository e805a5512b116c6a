// The rows of the access matrix for guardians, invitations, the register and approvals.
import { randomUUID } from 'node:crypto';
import { CHILD_ANSWERS, DESKS, FAMILY, GUARDIANS } from './access-world.js';
import { PASSWORD } from './people.js';

const ADMIN = ['admin'];
const MAIN = ['guardian'];

const baby = { fullName: 'Baby', dateOfBirth: '2026-01-01', sex: 'f' };
const register = ({ desk }) => desk.ok.post('/guardians', { fullName: 'Walk In' });
const registerBaby = async world =>
  world.desk.ok.post('/children', { ...baby, guardianId: (await register(world)).id });
const inviteToChild = (inviter, { child }) =>
  inviter.ok.post('/invitations', { childIds: [child.id] });
const onChild = ({ child }, body) => ({ params: { id: child.id }, body });
const onRequest = async world => ({
  params: { id: (await inviteToChild(world.desk, world)).approvalId },
});
const onGuardian =
  who =>
  ({ child, people }) => ({ params: { id: child.id, guardianId: people[who].id } });

export const FAMILY_ACCESS_ROWS = [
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
      return { body: { code, childName: baby.fullName, childDateOfBirth: baby.dateOfBirth } };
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
      return { body: { ...CHILD_ANSWERS, code: 'AAAA-AAAA-AAAA', email, newPassword: PASSWORD } };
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
  ['GET /duplicates', DESKS],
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
  ['GET /imports/uninvited', DESKS],
  ['POST /imports/invitations', DESKS],
  ['GET /approvals', ADMIN, async world => (await onRequest(world)) && {}],
  ['POST /approvals/:id/approve', ADMIN, onRequest],
  ['DELETE /approvals/:id', ADMIN, onRequest],
  [
    'POST /approvals/approve',
    ADMIN,
    async world => ({ body: { ids: [(await onRequest(world)).params.id] } }),
  ],
];

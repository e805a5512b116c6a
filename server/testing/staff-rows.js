// The access test's rows for staff sign-in, and for the practice's details and status.
import { DESKS, DOCTORS } from './access-world.js';
import { authenticatorCodeOf } from './authenticator.js';

const ADMIN = ['admin'];
const STAFF = [...DOCTORS, ...DESKS, ...ADMIN];
const anyCode = () => ({ body: { authenticatorCode: '123456' } });

export const STAFF_ROWS = [
  ['POST /auth/activity', STAFF],
  ['POST /account/authenticator', STAFF],
  [
    'PUT /account/authenticator',
    STAFF,
    async (_world, _practice, person) => {
      if (!person?.role || person.role === 'guardian') return anyCode();
      const { secret } = await person.ok.post('/account/authenticator');
      return { body: { authenticatorCode: authenticatorCodeOf(secret) } };
    },
  ],
  ['DELETE /account/authenticator', STAFF, anyCode],
  ['DELETE /account/authenticator/offer', STAFF],
  ['DELETE /admin/users/:id/authenticator', ADMIN, ({ desk }) => ({ params: { id: desk.id } })],
  ['GET /admin/practice', ADMIN],
  ['PATCH /admin/practice', ADMIN, () => ({ body: { name: 'Hill Pediatrics' } })],
  ['GET /admin/status', ADMIN],
  ['POST /admin/test-mail', ADMIN],
  ['GET /practice/mail', DESKS],
];

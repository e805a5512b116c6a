import { endSessions } from './end-sessions.js';
import { updateUser } from './users.js';

// The row stays, since visits, records and messages name it. Its address is free again.
export async function closeAccount(trx, user) {
  await updateUser(trx, user.id, {
    deletedAt: new Date(Date.now()),
    active: false,
    passwordHash: null,
    authenticatorSecret: null,
    homeAddress: null,
    imported: false,
  });
  await endSessions(trx, user.id);
}

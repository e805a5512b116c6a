import { createHash } from 'node:crypto';
import bcrypt from 'bcryptjs';

const COST = 10;

// bcrypt ignores what follows byte 72, and keyboards differ in how they compose accents.
const digest = password => createHash('sha256').update(password.normalize('NFKC')).digest('base64');

export const hash = password => bcrypt.hashSync(digest(password), COST);

export function matches({ password, passwordHash }) {
  if (passwordHash) return bcrypt.compareSync(digest(password), passwordHash);
  // Takes as long as a real check, so that the time does not tell which addresses have accounts.
  hash(password);
  return false;
}

import { randomUUID } from 'node:crypto';
import { insertUser } from '../users/users.js';

// Families as an import leaves them, each with the tests' usual child.
export async function addImportedFamilies(practice, count, columns) {
  const families = [];
  while (families.length < count) {
    const family = await insertUser(practice.context.db, {
      role: 'guardian',
      fullName: 'Pat Rivera',
      email: `${randomUUID()}@example.org`,
      imported: true,
      ...columns,
    });
    families.push({ ...family, child: await practice.addChild(family) });
  }
  return families;
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryBuilderWithin, withConnection } from '../database/open.js';
import { nameColumns } from '../database/search.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';

test('an upgrade removes the placeholder emails that 2.0.0 imported, and no others', async t => {
  const storage = await newReleasedStorage(() => {}, '022');
  const family = (email, columns) => ({
    id: randomUUID(),
    role: 'guardian',
    ...nameColumns('Pat Lee'),
    email,
    imported: true,
    createdAt: MONDAY_MORNING,
    ...columns,
  });
  const placeholders = ['none@none.com', 'noemail@example.org', 'test@test.com'].map(email =>
    family(email),
  );
  const kept = [
    family('nora@example.org'),
    family('no@example.org', { imported: false }),
    family('none@example.org', { emailProvenAt: MONDAY_MORNING }),
  ];
  await withConnection(storage.variables, connection =>
    queryBuilderWithin(connection)
      .insertInto('users')
      .values([...placeholders, ...kept])
      .execute(),
  );
  const invited = [placeholders[0], kept[0]].map(({ id, email }) => ({
    guardianId: id,
    email,
    byDesk: true,
    createdAt: MONDAY_MORNING,
  }));
  await withConnection(storage.variables, connection =>
    queryBuilderWithin(connection).insertInto('invitations').values(invited).execute(),
  );

  const practice = await startPractice({ storage });
  t.after(() => practice.stop().then(storage.remove));
  const users = await practice.context.db.selectFrom('users').select(['id', 'email']).execute();
  const emailOf = ({ id }) => users.find(user => user.id === id).email;
  assert.deepEqual(placeholders.map(emailOf), [null, null, null]);
  for (const user of kept) assert.equal(emailOf(user), user.email);
  const open = await practice.context.db
    .selectFrom('invitations')
    .select('email')
    .where('endedAt', 'is', null)
    .execute();
  assert.deepEqual(open, [{ email: 'nora@example.org' }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signToken } from '../../server/accounts/sessions.js';
import { assertRefused } from '../../server/testing/client.js';
import { startMailbox } from '../../server/testing/mailbox.js';
import { startPractice } from '../../server/testing/practice.js';
import { backstage, closeAfter } from '../support/databases.js';
import { mustRun } from '../support/server-process.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

test('nothing in a backup signs in to the live server', async t => {
  // With the mail server down, the mails that hold codes wait in the database.
  const mailbox = await startMailbox();
  await mailbox.stop();
  const live = await startPractice({ variables: mailbox.variables });
  closeAfter(t, live.stop);
  const family = await live.addFamily();
  await live.stranger.ok.post('/auth/otp/request', { email: family.email });
  const invitation = { childIds: [family.child.id], email: 'other@example.org' };
  const { code } = await family.ok.post('/invitations', invitation);

  const file = `${scratchFolder(t)}/backup`;
  await mustRun(['backup', file], live.storage.variables);
  const copy = await emptyRestoreTarget(t);
  await mustRun(['restore', file], copy.variables);

  await backstage(copy, async ({ context: { db, signingKey } }) => {
    const rowsOf = table => db.selectFrom(table).selectAll().execute();
    const [session] = await rowsOf('sessions');
    for (const secret of [undefined, '', session.id, session.secretDigest]) {
      const forged = signToken(signingKey, family, session.id, secret);
      assertRefused(await live.as(forged).get('/children'), 401, 'unauthorized');
    }
    assert.deepEqual([await rowsOf('codes'), await rowsOf('mails')], [[], []]);
    const [stored] = await rowsOf('invitations');
    assert.doesNotMatch(JSON.stringify(stored), new RegExp(code.replaceAll('-', '-?')));
  });
  await family.ok.get('/children');
});

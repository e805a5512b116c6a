import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signToken } from '../../server/accounts/sessions.js';
import { createSeal } from '../../server/database/seal.js';
import { authenticatorCodeOf } from '../../server/testing/authenticator.js';
import { assertRefused } from '../../server/testing/client.js';
import { startMailbox } from '../../server/testing/mailbox.js';
import { PASSWORD } from '../../server/testing/people.js';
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
  const doctor = await live.addDoctor();
  const authenticator = await doctor.ok.post('/account/authenticator');
  const codeOf = steps => ({ authenticatorCode: authenticatorCodeOf(authenticator.secret, steps) });
  await doctor.ok.put('/account/authenticator', codeOf(0));

  const file = `${scratchFolder(t)}/backup`;
  await mustRun(['backup', file], live.storage.variables);
  const copy = await emptyRestoreTarget(t);
  await mustRun(['restore', file], copy.variables);

  await backstage(copy, async ({ stranger, context: { db, signingKey } }) => {
    const rowsOf = table => db.selectFrom(table).selectAll().execute();
    const [session] = await rowsOf('sessions');
    for (const secret of [undefined, '', session.id, session.secretDigest]) {
      const forged = signToken(signingKey, family, session.id, secret);
      assertRefused(await live.as(forged).get('/children'), 401, 'unauthorized');
    }
    const mailedTo = (await rowsOf('mails')).map(
      ({ sealed }) => createSeal(signingKey).open(sealed).to.address,
    );
    assert.deepEqual([await rowsOf('codes'), mailedTo], [[], [doctor.email]]);
    const [stored] = await rowsOf('invitations');
    assert.doesNotMatch(JSON.stringify(stored), new RegExp(code.replaceAll('-', '-?')));

    // A restored practice still checks authenticator codes, and one alone signs nobody in.
    const signIn = { email: doctor.email, password: PASSWORD };
    const guess = { ...signIn, ...codeOf(1), password: 'a guess' };
    assertRefused(await live.stranger.post('/auth/login', guess), 401, 'unauthorized');
    assertRefused(await stranger.post('/auth/login', signIn), 401, 'needs_authenticator');
    await stranger.ok.post('/auth/login', { ...signIn, ...codeOf(1) });
  });
  await family.ok.get('/children');
});

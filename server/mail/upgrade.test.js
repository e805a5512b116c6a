import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadSigningKey } from '../accounts/signing-key.js';
import { startMailbox } from '../testing/mailbox.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { newReleasedStorage } from '../testing/storage.js';
import { queryBuilderWithin, withConnection } from '../database/open.js';
import { createSeal } from '../database/seal.js';

test('mail that waits in a 2.0.0 outbox goes out once, and sent mail not again', async t => {
  const storage = await newReleasedStorage(() => {}, '022');
  const seal = createSeal(await loadSigningKey(storage.variables.DATA_DIR));
  const stored = (key, columns) => ({
    key,
    sealed: seal.close({ to: { address: 'pat@example.org' }, subject: key, text: 'Hello' }),
    nextTryAt: MONDAY_MORNING,
    expiresAt: '2027-03-10T12:00:00Z',
    ...columns,
  });
  const rows = [
    stored('secret:code', { isUrgent: true }),
    stored('secret:invitation', { tries: 40, hasFailed: true }),
    stored('visit'),
    stored('sent', { sealed: null, sentAt: MONDAY_MORNING }),
  ];
  await withConnection(storage.variables, connection =>
    queryBuilderWithin(connection).insertInto('mails').values(rows).execute(),
  );

  const mailbox = await startMailbox();
  const practice = await startPractice({ storage, variables: mailbox.variables });
  t.after(() => practice.stop().then(mailbox.stop).then(storage.remove));
  await practice.context.mail.sendDue();
  await practice.restart();
  await practice.context.mail.sendDue();
  assert.deepEqual(mailbox.mails.map(({ subject }) => subject).sort(), [
    'secret:code',
    'secret:invitation',
    'visit',
  ]);
});

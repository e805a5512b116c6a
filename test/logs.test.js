import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../server/testing/client.js';
import { formWith, pdfOf } from '../server/testing/files.js';
import { startMailbox } from '../server/testing/mailbox.js';
import { addThread, write } from '../server/testing/threads.js';
import { backstage, closeAfter, storageOn } from './support/databases.js';
import { startProcess } from './support/server-process.js';

test('the fullest log is JSON lines with no patient data, token or code', async t => {
  const storage = await storageOn(t, 'the embedded database');
  const { family, doctor, thread } = await backstage(storage, async practice => {
    await practice.addAdmin();
    // Provokes a server error whose message quotes the whole row.
    await sql`alter table children add check (full_name <> 'Zephyrine Quill')`.execute(
      practice.context.db,
    );
    return addThread(practice, { email: 'quill@example.org' });
  });
  const mailbox = await startMailbox();
  closeAfter(t, mailbox.stop);
  const server = await startProcess({
    ...storage.variables,
    ...mailbox.variables,
    LOG_LEVEL: 'debug',
  });
  closeAfter(t, server.stop);
  const [parent, stranger] = [server.as(family), server.as()];

  const child = { fullName: 'Zephyrine Quill', dateOfBirth: '2019-07-23', sex: 'f' };
  assertRefused(await parent.post('/children', child), 500, 'internal');
  await server.as(doctor).ok.get('/patients?q=Zephyrine');
  await stranger.get('/Zephyrine/%');
  await parent.ok.post('/files', formWith(pdfOf(), 'Zephyrine.pdf'));
  await write(parent, thread, 'Zephyrine has a rash');
  await stranger.post('/auth/login', { email: family.email, password: 'quill and ink' });
  await stranger.ok.post('/auth/otp/request', { email: family.email });
  const code = await mailbox.nextCode(family.email);
  await server.stop();

  const lines = server.logLines();
  assert.equal(lines.length, server.output.trim().split('\n').length - 2, server.output);
  assert.match(server.output, /^PUBLIC_URL is not set, so mail has no links\.$/m);
  const fault = lines.find(({ msg }) => msg === 'request failed');
  assert.deepEqual([fault.place, fault.err.code], ['POST /children', '23514']);
  assert.ok(lines.some(({ place, status }) => place === 'GET /patients' && status === 200));
  const said = JSON.stringify(lines.map(({ pid: _pid, ...line }) => line));
  assert.doesNotMatch(said, /zephyrine|quill|2019-07-23|rivera/i);
  assert.ok(!said.includes(family.token) && !said.includes(code));
});

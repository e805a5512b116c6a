import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { readLastBackup } from '../../server/files/last-backup.js';
import { startPractice } from '../../server/testing/practice.js';
import { backstage, closeAfter } from '../support/databases.js';
import { mustRun, runCommand } from '../support/server-process.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

const needsAge = { skip: spawnSync('age', ['--version']).status !== 0 && 'install age' };

test("the timer's backup is encrypted, prunes, and restores", needsAge, async t => {
  const unit = readFileSync(new URL('../../deploy/clinic-backup.service', import.meta.url), 'utf8');
  const [, command] = /^ExecStart=.*pediatric-telemedicine (\S+) \S+$/m.exec(unit);
  const [folder, safe] = [scratchFolder(t), scratchFolder(t)];
  execFileSync('age-keygen', ['-o', `${safe}/key.txt`], { stdio: 'ignore' });
  const publicKey = execFileSync('age-keygen', ['-y', `${safe}/key.txt`], { encoding: 'utf8' });
  const live = await startPractice({ now: new Date() });
  closeAfter(t, live.stop);
  const family = await live.addFamily();
  const earlier = [1, 2].map(day => `clinic-2020-01-0${day}T033000Z.tar.gz.age`);
  for (const name of [...earlier, 'notes.txt']) writeFileSync(`${folder}/${name}`, 'old');
  const variables = { ...live.storage.variables, BACKUPS_KEPT: '2' };

  const keyless = await runCommand(['backup', `${folder}/by-hand.tar.gz.age`], variables);
  assert.match(keyless.output, /BACKUP_PUBLIC_KEY/);
  const failed = await runCommand([command, folder], {
    ...variables,
    BACKUP_PUBLIC_KEY: 'age1typo',
  });
  assert.match(failed.output, /could not be encrypted/);
  assert.deepEqual(
    [failed.status, readdirSync(folder), await readLastBackup(variables.DATA_DIR)],
    [1, [...earlier, 'notes.txt'], null],
  );

  await mustRun([command, folder], { ...variables, BACKUP_PUBLIC_KEY: publicKey });
  const [kept, made, ...others] = readdirSync(folder);
  assert.deepEqual([kept, others], [earlier[1], ['notes.txt']]);
  assert.ok(await readLastBackup(variables.DATA_DIR));

  const archive = `${safe}/backup.tar.gz`;
  execFileSync('age', ['--decrypt', '-i', `${safe}/key.txt`, '-o', archive, `${folder}/${made}`]);
  const copy = await emptyRestoreTarget(t);
  await mustRun(['restore', archive], copy.variables);
  const { items } = await backstage(
    copy,
    restored => restored.as(family.token).ok.get('/children'),
    new Date(),
  );
  assert.equal(items[0].id, family.child.id);
});

// What an admin must fix: mail that fails, a disk that fills, and backups that have stopped.
import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { readLastBackup } from '../files/last-backup.js';

const GIGABYTE = 1e9;
const BACKUP_DAYS = 2;

// A tenth of a very large disk is still plenty, and a gigabyte is little on any.
export const isNearlyFull = ({ free, size }) =>
  free < Math.max(GIGABYTE, Math.min(size / 10, 10 * GIGABYTE));

async function findDiskProblem({ settings }) {
  const { bavail, blocks, bsize } = await statfs(settings.DATA_DIR);
  const free = bavail * bsize;
  if (!isNearlyFull({ free, size: blocks * bsize })) return null;
  return msg('The disk has only {{gigabytes}} GB free. Make room, or soon nothing can be saved.', {
    gigabytes: (free / GIGABYTE).toFixed(1),
  });
}

async function findBackupProblem({ db, settings }) {
  const isOld = time => Date.now() - time > BACKUP_DAYS * DAY;
  const last = await readLastBackup(settings.DATA_DIR);
  if (last) {
    const days = Math.floor((Date.now() - last) / DAY);
    const message = msg('The last backup was {{days}} days ago. Check the nightly backup.', {
      days,
    });
    return isOld(last) ? message : null;
  }
  // A new practice has the same two days to make its first backup.
  const { rows } = await sql`
    select min(created_at) as set_up_at from users where role = 'admin'`.execute(db);
  const message = msg('There is no record of a backup. Set up the nightly backup.');
  return isOld(rows[0].setUpAt ?? Date.now()) ? message : null;
}

const CHECKS = {
  mail: ({ mail }) => mail.findProblem(),
  disk: findDiskProblem,
  backup: findBackupProblem,
};

export const PROBLEM_KINDS = Object.keys(CHECKS);

export async function findProblems(context) {
  const problems = [];
  for (const [kind, check] of Object.entries(CHECKS)) {
    const message = await check(context).catch(error => {
      if (!error.syscall || !error.path) throw error;
      return msg('The data folder cannot be read. Check that its disk is mounted.');
    });
    if (message) problems.push({ kind, message });
  }
  return problems;
}

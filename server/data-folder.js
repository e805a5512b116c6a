import { existsSync } from 'node:fs';
import { chmod, mkdir, stat } from 'node:fs/promises';
import { signingKeyFile } from './accounts/signing-key.js';
import { embeddedFolder } from './database/open.js';

const STICKY_BIT = 0o1000;

export async function prepareDataFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Closing a folder such as /tmp to others would break the machine.
    if ((await stat(folder)).mode & STICKY_BIT) throw new Error('it is shared with other users');
    await chmod(folder, 0o700);
  } catch (error) {
    throw new Error(`DATA_DIR: ${folder} cannot be made a private folder (${error.message}).`);
  }
}

// The first start writes the key, after the database is made.
const wasServed = folder => existsSync(signingKeyFile(folder));

// A setting that got lost must not begin a second, empty practice beside the real one.
export function checkDatabaseFits({ DATA_DIR, DATABASE_URL }) {
  if (!wasServed(DATA_DIR)) return;
  const isEmbedded = existsSync(embeddedFolder(DATA_DIR));
  if (!DATABASE_URL && !isEmbedded) {
    throw new Error(
      `DATABASE_URL: Set it. ${DATA_DIR} belongs to a practice whose database is not in that folder.`,
    );
  }
  if (DATABASE_URL && isEmbedded) {
    throw new Error(
      `DATABASE_URL: It is set, but the practice in ${DATA_DIR} uses the embedded database. ` +
        'To move it, back it up without DATABASE_URL, then restore into a new DATA_DIR with it.',
    );
  }
}

export async function checkFolderFits({ DATA_DIR }, db) {
  const upload = await db.selectFrom('files').select('key').limit(1).executeTakeFirst();
  if (!upload || wasServed(DATA_DIR)) return;
  throw new Error(
    `DATA_DIR: The database lists uploads, but ${DATA_DIR} has no signing.key. ` +
      "Name the practice's own folder.",
  );
}

// For the commands that work on a practice and must never begin one.
export function requirePractice(settings) {
  if (!wasServed(settings.DATA_DIR)) {
    throw new Error(
      `DATA_DIR: ${settings.DATA_DIR} holds no practice. Use the server's own settings.`,
    );
  }
  checkDatabaseFits(settings);
}

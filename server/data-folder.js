import { existsSync } from 'node:fs';
import { chmod, mkdir, stat } from 'node:fs/promises';
import { signingKeyFile } from './accounts/signing-key.js';
import { embeddedFolder } from './database/open.js';

const STICKY_BIT = 0o1000;

export async function prepareDataFolder(folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Making a shared folder such as /tmp private would break other programs.
    if ((await stat(folder)).mode & STICKY_BIT) throw new Error('it is shared with other users');
    await chmod(folder, 0o700);
  } catch (error) {
    throw new Error(`DATA_DIR: ${folder} cannot be made a private folder (${error.message}).`);
  }
}

// The first start writes the key, after the database is made.
const isInitialized = folder => existsSync(signingKeyFile(folder));

// A missing or extra DATABASE_URL must not start a second, empty practice beside the real one.
export function checkDatabaseMatchesFolder({ DATA_DIR, DATABASE_URL }) {
  if (!isInitialized(DATA_DIR)) return;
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

export async function checkFolderMatchesDatabase({ DATA_DIR }, db) {
  const upload = await db.selectFrom('files').select('key').limit(1).executeTakeFirst();
  if (!upload || isInitialized(DATA_DIR)) return;
  throw new Error(
    `DATA_DIR: The database lists uploads, but ${DATA_DIR} has no signing.key. ` +
      "Name the practice's own folder.",
  );
}

// For commands, such as backup, that need an existing practice and must never create one.
export function requirePractice(settings) {
  if (!isInitialized(settings.DATA_DIR)) {
    throw new Error(
      `DATA_DIR: ${settings.DATA_DIR} holds no practice. Use the server's own settings.`,
    );
  }
  checkDatabaseMatchesFolder(settings);
}

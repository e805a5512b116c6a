import { chmod, mkdir, stat } from 'node:fs/promises';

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

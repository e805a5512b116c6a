import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { syncToDisk } from '../database/sync-to-disk.js';

// Gives the name of the encrypted copy, which is beside the archive.
export async function encrypt(publicKey, archive) {
  const encrypted = `${archive}.age`;
  try {
    await promisify(execFile)('age', ['--recipient', publicKey, '--output', encrypted, archive]);
  } catch ({ code, stderr }) {
    const cause = code === 'ENOENT' ? 'Install age: apt install age' : stderr;
    throw new Error(`The backup could not be encrypted, so none was made. ${cause}`);
  }
  syncToDisk(encrypted);
  return encrypted;
}

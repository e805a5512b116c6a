import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// Runs a command in the project's root, showing its output, and says whether it succeeded.
export async function run(command, args, env = {}) {
  const child = spawn(command, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [status] = await once(child, 'exit');
  return status === 0;
}

export function findProgram(name, otherFolders = []) {
  return [...process.env.PATH.split(path.delimiter), ...otherFolders]
    .map(folder => path.join(folder, name))
    .find(existsSync);
}

import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDir = fileURLToPath(new URL('../..', import.meta.url));
export const appDir = path.join(rootDir, 'app');

export const filesIn = (folder, { recursive = true } = {}) =>
  fs
    .readdirSync(folder, { recursive, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

// Everything that the web build is made from.
export const sourceFiles = () =>
  [
    ...['package-lock.json', 'scripts/build-web.js'].map(file => path.join(rootDir, file)),
    ...filesIn(appDir, { recursive: false }),
    ...['app/src', 'app/public', 'rules', 'scripts/web'].flatMap(folder =>
      filesIn(path.join(rootDir, folder)),
    ),
  ]
    .filter(file => !file.endsWith('.test.js') && fs.existsSync(file))
    .sort();

export function digestOf(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(rootDir, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

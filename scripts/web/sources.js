import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from '../run.js';

export const appDir = path.join(root, 'app');

export const filesIn = (folder, { recursive = true } = {}) =>
  fs
    .readdirSync(folder, { recursive, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

// Everything that the web build is made from.
export const sourceFiles = () =>
  [
    ...['package-lock.json', 'scripts/build-web.js'].map(file => path.join(root, file)),
    ...filesIn(appDir, { recursive: false }),
    ...['app/src', 'app/public', 'rules', 'scripts/web'].flatMap(folder =>
      filesIn(path.join(root, folder)),
    ),
  ]
    .filter(file => !file.endsWith('.test.js') && fs.existsSync(file))
    .sort();

export function digestOfSources(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

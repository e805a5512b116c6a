import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { installIfNeeded } from './install.js';
import { root, run } from './run.js';

// Makes a clone fit to serve or to pack: installs and builds whatever is missing or stale.

const WEB_SOURCES = ['app', 'rules', 'package-lock.json'];
const GENERATED = /^(\.|node_modules$|android$|ios$|dist$)/;

function lastChange(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(file).filter(name => !GENERATED.test(name));
  return Math.max(0, ...names.map(name => lastChange(path.join(file, name))));
}

await installIfNeeded();
const builtAt = lastChange(path.join(root, 'web/index.html'));
if (WEB_SOURCES.some(source => lastChange(path.join(root, source)) > builtAt)) {
  console.log('Building the web app…');
  if (!(await run('npm', ['run', 'build']))) process.exit(1);
}

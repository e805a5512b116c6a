// Preloaded into a process, to kill it when every migration but the last has run.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { MIGRATIONS_FOLDER } from '../../server/database/migrate.js';

const last = (await fs.readdir(MIGRATIONS_FOLDER)).sort().at(-1);
const { readFile } = fs;
fs.readFile = (file, ...rest) => {
  if (String(file).endsWith(last)) process.kill(process.pid, 'SIGKILL');
  return readFile(file, ...rest);
};
syncBuiltinESMExports();

// Run at each release: keeps a small practice's backup, which every later version must open.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { backUp } from '../../server/backup/backup.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { newStorage } from '../../server/testing/storage.js';
import { version } from '../../server/version.js';
import { backstage } from '../support/databases.js';
import { setScene } from '../support/scene.js';

const file = path.join(import.meta.dirname, 'releases', `${version}.tar.gz`);
const storage = await newStorage(null);
await backstage(storage, setScene, MID_MORNING);
rmSync(file, { force: true });
await backUp(storage.variables, file, console.log).finally(storage.remove);

// Run at each release: keeps a small practice's backup, which every later version must open.
// Raise the version first: it never overwrites a kept backup.
import path from 'node:path';
import { backUp } from '../../server/backup/backup.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { newStorage } from '../../server/testing/storage.js';
import { version } from '../../server/version.js';
import { backstage } from '../support/databases.js';
import { setFullScene } from './full-scene.js';

const file = path.join(import.meta.dirname, 'releases', `${version}.tar.gz`);
const storage = await newStorage(null);
await backstage(storage, setFullScene, MID_MORNING);
await backUp(storage.variables, file, console.log).finally(storage.remove);

// Makes a clone fit to serve or to pack. Both steps do nothing when they are up to date.
import { installIfNeeded } from './install.js';

await installIfNeeded();
await import('./build-web.js');

export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.js';
export { DESK, test } from './fixtures.js';
export { offlineCopyReady } from './offline.js';
export { snap } from './snap.js';

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// Public files that are kept beside the checkout and not in it. Tests that read them pass `skip`.
export function sample(name) {
  const path = fileURLToPath(new URL(`../../../shared/${name}`, import.meta.url));
  return { path, skip: !existsSync(path) && `needs ../shared/${name}` };
}

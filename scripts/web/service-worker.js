// Gives app/public/service-worker.js its library, Workbox, and the list of this build's files.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appDir } from './sources.js';

const require = createRequire(path.join(appDir, 'package.json'));

const libraries = ['core', 'routing', 'strategies', 'precaching'].map(name =>
  require.resolve(`workbox-${name}/build/workbox-${name}.prod.js`),
);

export async function buildServiceWorker(folder) {
  const worker = path.join(folder, 'service-worker.js');
  await require('workbox-build').injectManifest({
    swSrc: path.join(appDir, 'public/service-worker.js'),
    swDest: worker,
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/static/**', 'assets/**'],
    // These are large, and most people never need them. They are kept once they have been used.
    globIgnores: ['assets/pdfjs-*/**', '**/{DragList,search-key}-*'],
    dontCacheBustURLsMatching: /[0-9a-f]{16,}/,
  });
  const parts = [...libraries, worker].map(file => fs.readFileSync(file, 'utf8'));
  fs.writeFileSync(worker, parts.join('\n').replace(/^\/\/# sourceMappingURL=.*$/gm, ''));
}

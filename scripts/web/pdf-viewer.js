import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appDir } from './sources.js';

// The legacy build also runs in a Safari that is a few years old. Fonts for text come from the
// device, so only the two of symbols are needed.
const PARTS = [
  { from: '.', to: '.', names: /^LICENSE$/ },
  { from: 'legacy/build', to: '.', names: /^pdf(\.worker)?\.min\.mjs$/ },
  { from: 'legacy/web', to: '.', names: /^pdf_viewer\.(mjs|css)$/ },
  { from: 'legacy/web/images', to: 'images', names: /^(loading-icon|annotation-)/ },
  { from: 'cmaps', to: 'cmaps', names: /./ },
  { from: 'standard_fonts', to: 'standard_fonts', names: /Symbol|Dingbats|LICENSE_FOXIT/ },
  { from: 'wasm', to: 'wasm', names: /\.wasm$|^LICENSE/ },
];

// PDF.js loads its worker, fonts and decoders by address, so it lies beside the bundle, not in it.
export function copyPdfViewer(exportDir) {
  const manifest = createRequire(path.join(appDir, 'package.json')).resolve(
    'pdfjs-dist/package.json',
  );
  const { version } = JSON.parse(fs.readFileSync(manifest));
  const target = path.join(exportDir, 'assets', `pdfjs-${version}`);
  for (const { from, to, names } of PARTS) {
    const source = path.join(path.dirname(manifest), from);
    for (const name of fs.readdirSync(source).filter(one => names.test(one))) {
      fs.cpSync(path.join(source, name), path.join(target, to, name));
    }
  }
}

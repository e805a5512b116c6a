// Draws the app's icons. Run it after changing the mark or the brand colour.
import path from 'node:path';
import sharp from 'sharp';
import { palettes } from '../app/src/theme/palettes.js';
import { root } from './run.js';

const { brand, 'on-brand': onBrand } = palettes.light;

// A speech bubble with a child's face, cut out so that Android can tint it. It spans 100 units.
const mark = scale => `
  <mask id="mark">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <circle cx="50" cy="50" r="46" fill="white" />
      <path d="M16 72 L9 91 L34 86 Z" fill="white" stroke="white" stroke-width="6" stroke-linejoin="round" />
      <circle cx="34" cy="52" r="5" /><circle cx="66" cy="52" r="5" />
      <g fill="none" stroke="black" stroke-width="6" stroke-linecap="round">
        <path d="M36 68 Q50 81 64 68" />
        <path d="M40 0 C58 7 64 27 53 31 C45 34 39 26 45 21" />
      </g>
    </g>
  </mask>
  <rect width="100" height="100" fill="${onBrand}" mask="url(#mark)" />`;

const ground = radius => `<rect width="100" height="100" rx="${radius}" fill="${brand}" />`;

const fullBleed = { drawing: ground(0) + mark(0.66), opaque: true };

const pictures = {
  'src/assets/icon.png': { size: 1024, ...fullBleed },
  // A launcher may crop all but the middle 61%.
  'src/assets/adaptive-icon.png': { size: 1024, drawing: mark(0.46) },
  // The splash screen and the browser's tab.
  'src/assets/badge.png': { size: 512, drawing: ground(22) + mark(0.72) },
  // Android's status bar draws only the outline.
  'src/assets/notification-icon.png': { size: 96, drawing: mark(0.9) },
  // The web app on a home screen, which may crop all but the middle 80%.
  'public/apple-touch-icon.png': { size: 180, ...fullBleed },
  'public/icon-192.png': { size: 192, drawing: ground(22) + mark(0.72) },
  'public/icon-512.png': { size: 512, ...fullBleed },
};

for (const [name, { size, drawing, opaque }] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(opaque ? { background: brand } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(root, 'app', name));
}

import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appDir } from './sources.js';

const require = createRequire(path.join(appDir, 'package.json'));
const subsetFont = require('subset-font');

const outputDir = path.join(appDir, 'web-fonts');
const iconPackage = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const textFonts = ['400Regular', '600SemiBold', '700Bold'].map(weight =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// Latin letters and punctuation. The browser draws other scripts in the system's font.
const textCharacters = `${span(0x20, 0x17f)}${span(0x218, 0x21b)}${span(0x2010, 0x2026)}\u202f€←→−≤≥`;

const subsetOptions = { targetFormat: 'woff2', keepFeatures: ['kern', 'tnum'] };

// Named by content, so that neither this script nor Metro can reuse an outdated copy.
async function derive(source, extension, recipe, make) {
  const digest = createHash('sha256').update(fs.readFileSync(source)).update(recipe).digest('hex');
  const file = path.join(
    outputDir,
    `${path.parse(source).name}-${digest.slice(0, 8)}.${extension}`,
  );
  if (!fs.existsSync(file)) fs.writeFileSync(file, await make());
  return [source, file];
}

const subset = (font, characters) =>
  derive(font, 'woff2', JSON.stringify([characters, subsetOptions]), () =>
    subsetFont(fs.readFileSync(font), characters, subsetOptions),
  );

function iconsNamedIn(sources, glyphs) {
  const code = sources.filter(file => file.endsWith('.js')).map(file => fs.readFileSync(file));
  const strings = new Set(code.join('\n').match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => strings.has(name)));
}

// Cuts the fonts down to what the app draws, and maps each original's path to its copy's.
export async function subsetFonts(sources) {
  fs.mkdirSync(outputDir, { recursive: true });
  const glyphMap = require.resolve(`${iconPackage}/glyphmaps/MaterialIcons.json`);
  const iconFont = require.resolve(`${iconPackage}/Fonts/MaterialIcons.ttf`);
  const icons = iconsNamedIn(sources, require(glyphMap));
  const iconsJson = JSON.stringify(icons);

  const copies = [
    await derive(glyphMap, 'json', iconsJson, () => iconsJson),
    await subset(iconFont, String.fromCodePoint(...Object.values(icons))),
  ];
  for (const font of textFonts) copies.push(await subset(font, textCharacters));
  return Object.fromEntries(copies);
}

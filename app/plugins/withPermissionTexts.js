// Why the app asks for each permission on iOS, in English and in each language of locales/.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES = path.join(__dirname, '../../locales');

// Only marks a sentence for `npm run catalog`. A config plugin cannot import rules/text.js.
const msg = sentence => sentence;

const TEXTS = {
  NSCalendarsUsageDescription: msg('A visit is added to your calendar when you ask for that.'),
  NSCameraUsageDescription: msg(
    'The camera is used for video calls with the doctor, and for photos that you add to a record, a message or a profile.',
  ),
  NSFaceIDUsageDescription: msg('Face ID unlocks the app, if you turn that on in its settings.'),
  NSLocalNetworkUsageDescription: msg(
    'A call connects directly when both devices are on the same network.',
  ),
  NSMicrophoneUsageDescription: msg(
    'The microphone is used for calls between a family and their doctor.',
  ),
  NSPhotoLibraryUsageDescription: msg(
    'Only the photos that you choose are added to a record, a message or a profile.',
  ),
};

// Expo puts each text between quotes in InfoPlist.strings, and escapes nothing.
const escaped = text => text.replace(/["\\]/g, '\\$&');

function localeOf(file) {
  const { app: sentences } = JSON.parse(readFileSync(path.join(LOCALES, file), 'utf8').trim());
  const texts = Object.entries(TEXTS).map(([name, english]) => [
    name,
    escaped(sentences[english] || english),
  ]);
  return [path.basename(file, '.json'), { ios: Object.fromEntries(texts) }];
}

module.exports = config => {
  const files = readdirSync(LOCALES).filter(file => file.endsWith('.json'));
  config.locales = Object.fromEntries(files.map(localeOf));
  Object.assign(config.ios.infoPlist, TEXTS);
  return config;
};

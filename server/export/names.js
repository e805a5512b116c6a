import filenamify from 'filenamify';

// At up to three bytes a character, this stays within every file system's 255.
const MAX_LENGTH = 60;

// Gives `nameIn(folder, text, extension)`: a path from what a user typed that is safe on any system,
// and differs from every earlier one, also where letter case is ignored.
export function createNamer() {
  const taken = new Set();
  return (folder, text, extension = '') => {
    const stem = filenamify(text, { replacement: '_', maxLength: MAX_LENGTH }).replace(/^\./, '_');
    for (let copy = 1; ; copy++) {
      const name = `${folder}/${stem}${copy > 1 ? ` (${copy})` : ''}${extension}`;
      if (!taken.has(name.toLowerCase())) {
        taken.add(name.toLowerCase());
        return name;
      }
    }
  };
}

// The CMS code file: on each line a code, spaces, and its title.
const CODE = /^([A-Z]\d|QA)[A-Z\d]\.?[A-Z\d]{0,4}$/i;

// Gives an ICD-10-CM code as it is printed, with its dot, or null for anything else.
export function printedCode(text) {
  if (!CODE.test(text)) return null;
  return text
    .toUpperCase()
    .replace('.', '')
    .replace(/^(...)(?=.)/, '$1.');
}

// Gives a Map from code to title.
export function parseCodeFile(text) {
  const titles = new Map();
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const [first, ...words] = line.trim().split(/\s+/);
    if (!first) continue;
    const [code, title] = [printedCode(first), words.join(' ')];
    if (!code || !title || /[\p{Control}\uFFFD]/u.test(title)) {
      throw new Error(
        `Line ${index + 1} is not a code and its title: ${JSON.stringify(line.slice(0, 60))}\n` +
          'Give the code file from CMS, icd10cm_codes_<year>.txt, unzipped and unchanged.',
      );
    }
    titles.set(code, title);
  }
  if (titles.size === 0) throw new Error('The file holds no codes.');
  return titles;
}

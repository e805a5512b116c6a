import { createReadStream } from 'node:fs';

// The start of an object, or the end of the file.
const LANDMARK = /\d\sobj|%%EOF/g;
const OVERLAP = '%%EOF'.length - 1;

// A whole PDF has an end marker after its last object. Looking for any marker would not do, since a
// PDF that was signed, filled in or saved for the web has earlier ones. Nor would looking at its
// last bytes, since some scanners pad the file.
export async function isWholePdf(path) {
  let [last, tail] = [null, ''];
  for await (const chunk of createReadStream(path, 'latin1')) {
    const text = tail + chunk;
    last = text.match(LANDMARK)?.at(-1) ?? last;
    tail = text.slice(-OVERLAP);
  }
  return last === '%%EOF';
}

import { MEGABYTE } from '../../rules/files.js';
import { counted } from '../../rules/words.js';

const EVERY_MS = 1000;

export function createProgress(say) {
  const done = { rows: 0, files: 0, bytes: 0 };
  let allRows = 0;
  let saidAt = -Infinity;
  const files = () => `${counted(done.files, 'file')} (${(done.bytes / MEGABYTE).toFixed(1)} MB)`;

  function report(text) {
    if (performance.now() - saidAt < EVERY_MS) return;
    saidAt = performance.now();
    say(text);
  }

  return {
    expectRows(tables) {
      allRows = Object.values(tables).reduce((sum, { rows }) => sum + rows, 0);
    },
    countRows(count) {
      done.rows += count;
      report(`Database: ${Math.floor((done.rows / allRows) * 100)}% of ${counted(allRows, 'row')}`);
    },
    countFile(bytes) {
      done.files += 1;
      done.bytes += bytes;
      report(`Files: ${files()} so far`);
    },
    summary: () => `${counted(done.rows, 'row')} and ${files()}`,
  };
}

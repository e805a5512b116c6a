import { MEGABYTE } from '../../rules/files.js';

const REPORT_INTERVAL_MS = 1000;

const amountOf = (count, unit) =>
  `${count.toLocaleString('en-US')} ${unit}${count === 1 ? '' : 's'}`;

export function createProgress(print) {
  const done = { rows: 0, files: 0, bytes: 0 };
  let allRows = 0;
  let printedAt = -Infinity;
  const files = () => `${amountOf(done.files, 'file')} (${(done.bytes / MEGABYTE).toFixed(1)} MB)`;

  function report(text) {
    if (performance.now() - printedAt < REPORT_INTERVAL_MS) return;
    printedAt = performance.now();
    print(text);
  }

  return {
    expectRows(tables) {
      allRows = Object.values(tables).reduce((sum, { rows }) => sum + rows, 0);
    },
    countRows(count) {
      done.rows += count;
      report(
        `Database: ${Math.floor((done.rows / allRows) * 100)}% of ${amountOf(allRows, 'row')}`,
      );
    },
    countFile(bytes) {
      done.files += 1;
      done.bytes += bytes;
      report(`Files: ${files()} so far`);
    },
    summary: () => `${amountOf(done.rows, 'row')} and ${files()}`,
  };
}

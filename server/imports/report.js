// Sums up the plans of one file. A preview and a real run give the same report.
import Papa from 'papaparse';
import { msg } from '../../rules/text.js';
import { translate } from '../http/language.js';
import { byRow } from './families.js';

const MAX_EXAMPLES = 500;

// Papa Parse's own pattern misses a formula that has several lines or starts with a space.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const guardianView = ({ fullName, stored, email, phones, homeAddress, language }) => ({
  fullName: fullName ?? stored.fullName,
  email,
  phones,
  homeAddress,
  language,
});

// The desk does not see the profile of a child on file, so the clinical details are the row's.
function exampleOf({ child, entry, parents }) {
  const { row, sex, chartNumber, allergies, noKnownAllergies, pharmacy } = child;
  const { fullName: childName, dateOfBirth } = entry ?? child;
  const guardians = [
    ...(entry?.guardians ?? []),
    ...parents.map(parent => parent.entry ?? parent),
  ].map(guardianView);
  const guardianName = guardians[0]?.fullName ?? child.guardians[0].fullName ?? '';
  return {
    row,
    childName,
    dateOfBirth,
    sex,
    chartNumber,
    allergies,
    noKnownAllergies,
    pharmacy,
    guardianName,
    guardians,
  };
}

// The cause is the first column. As the last, it would give a heading to a row's extra cell, and the
// unmended row would pass next time. The byte order mark tells Excel that the file is UTF-8.
function csvOfRefused(headings, rejected, word) {
  const rows = [
    [word(msg('Why it was refused')), ...headings],
    ...rejected.map(({ message, cells }) => [message, ...cells]),
  ];
  return `\ufeff${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA })}\r\n`;
}

// `file` is what the reader gave. The examples start at `fromRow`.
export function createReport(file, { language, fromRow = 1 }) {
  const counts = { families: 0, children: 0, updated: 0, unchanged: 0 };
  const warnings = [];
  let examples = [];
  let lastRow = Infinity;

  // Thousands of rows may have the same message, and wording one is slow.
  const worded = new Map();
  function word(message) {
    const key = JSON.stringify(message);
    if (!worded.has(key)) worded.set(key, translate(language, message));
    return worded.get(key);
  }
  const rejected = file.rejected.map(row => ({ ...row, message: word(row.message) }));

  function countChild(outcome) {
    const { child, status } = outcome;
    if (status === 'rejected') {
      for (const row of child.rows) rejected.push({ ...row, message: word(outcome.problem) });
      return;
    }
    counts[status === 'added' ? 'children' : status]++;
    counts.unchanged += child.rows.length - 1;
    for (const [kind, list] of [
      ['change', outcome.changes],
      ['check', outcome.warnings],
    ]) {
      for (const { row, message } of list)
        warnings.push({ row, childName: child.fullName, kind, message: word(message) });
    }
    if (child.row >= fromRow && child.row < lastRow)
      examples.push({ row: child.row, status, view: exampleOf(outcome) });
  }

  function count({ outcomes }) {
    const mainGuardians = outcomes
      .filter(({ status }) => status === 'added')
      .map(({ parents }) => parents[0]);
    counts.families += new Set(mainGuardians.filter(guardian => guardian.isNew)).size;
    outcomes.forEach(countChild);
    examples = examples.sort(byRow).slice(0, MAX_EXAMPLES + 1);
    lastRow = examples[MAX_EXAMPLES]?.row ?? Infinity;
  }

  function finish() {
    const listed = wanted =>
      examples
        .slice(0, MAX_EXAMPLES)
        .filter(({ status }) => status === wanted)
        .map(({ view }) => view);
    rejected.sort(byRow);
    return {
      ...counts,
      rejected: rejected.map(({ row, message }) => ({ row, message })),
      rejectedCsv: rejected.length > 0 ? csvOfRefused(file.headings, rejected, word) : null,
      warnings: warnings.sort(byRow),
      leftOut: file.leftOut,
      examples: {
        added: listed('added'),
        updated: listed('updated'),
        unchanged: listed('unchanged'),
      },
      nextRow: examples[MAX_EXAMPLES]?.row ?? null,
    };
  }

  return { count, finish };
}

import { childKey } from './families.js';

const MAX_EXAMPLES = 100;

const NAMESAKE =
  'Another family has a child with this name and birth date. After the import, check Likely doubles.';
const ON_THE_APP =
  'This family already uses the app. After the import, open it and invite it to this child.';

// Sums up the plans of one file. A dry run and a real one give the same report.
export function createReport({ repeats, rejected }) {
  const examples = { added: [], unchanged: [] };
  const report = { families: 0, children: 0, unchanged: repeats, rejected, warnings: [], examples };
  const addedKeys = new Set();

  function countChild({ guardian, registered }, child) {
    const { row, fullName: childName, dateOfBirth, isPresent } = child;
    report[isPresent ? 'unchanged' : 'children']++;
    const listed = isPresent ? examples.unchanged : examples.added;
    if (listed.length < MAX_EXAMPLES) {
      listed.push({ row, childName, dateOfBirth, guardianName: guardian.fullName });
    }
    if (isPresent) return;
    const key = childKey(child);
    if (registered && !registered.keptByDesk) report.warnings.push({ row, message: ON_THE_APP });
    else if (child.hasNamesake || addedKeys.has(key))
      report.warnings.push({ row, message: NAMESAKE });
    addedKeys.add(key);
  }

  function count(plan) {
    for (const family of plan) {
      if (!family.registered && family.children.some(child => !child.isPresent)) report.families++;
      for (const child of family.children) countChild(family, child);
    }
  }

  return { report, count };
}

// Which child of the register a file's child is.
import { formatDate } from '../../rules/clinic-time.js';
import { msg } from '../../rules/text.js';
import { contactsOf, mayBeOneChild, nameKey, sharesContact } from './identity.js';

const isLive = entry => !entry.deletedAt;

const hasNoContact = ({ guardians }) => guardians.flatMap(contactsOf).length === 0;

function byChartNumber(child, importedBefore, register) {
  const holders = child.chartNumber ? register.holdersOf(child.chartNumber) : [];
  const agrees = holder =>
    holder.key === child.key && (importedBefore || mayBeOneChild(holder, child));
  if (holders.some(agrees)) return oneOf(holders.filter(agrees), register);
  const holder = holders.map(register.current).find(isLive);
  if (!holder) return null;
  return {
    problem: msg(
      'Chart number {{chartNumber}} belongs to {{child}}, born {{date}}. This row has another name, birth date or sex.',
      {
        chartNumber: child.chartNumber,
        child: holder.fullName,
        date: formatDate(holder.dateOfBirth),
      },
    ),
  };
}

function oneOf(entries, register) {
  const found = [...new Set(entries.map(register.current))];
  const [live, second] = found.filter(isLive);
  if (!second) return found.length > 0 ? { entry: live ?? found[0] } : null;
  return {
    problem: msg(
      'Two children on file fit this row. Add the chart number or the sex, or merge them first.',
    ),
  };
}

const sharesFamily = (child, entry) =>
  child.guardians.some(guardian =>
    entry.guardians.some(other => other === guardian.entry || sharesContact(guardian, other)),
  );

// Version 2.0.0 kept only that it had seen a row with this child and this parent's name.
function byOldImport(child, namesakes, register) {
  if (!child.oldFingerprints.some(register.knows)) return null;
  const imported = namesakes.filter(entry => entry.isFromOldImport);
  const parentKeys = child.parentNames.map(nameKey);
  const isUnderThatName = entry =>
    (hasNoContact(child) || hasNoContact(entry)) &&
    entry.guardians.some(({ stored }) => parentKeys.includes(nameKey(stored.fullName)));
  const hasChanged = entry =>
    entry.actions.length > 0 ||
    entry.guardians.some(({ corrections, hasSignedIn }) => hasSignedIn || corrections.length > 0);
  const isLost = register.namesakesOf(child).length === 0 || imported.some(hasChanged);
  return (
    oneOf(imported.filter(isUnderThatName), register) ?? {
      isLost,
      elsewhere: imported.find(isLive),
    }
  );
}

// Gives the child's `entry`, or a `problem` that refuses the row, or `isLost` for a row that was
// imported once and fits nobody now. For a new child it gives none of these. `elsewhere` is a
// namesake whom version 2.0.0 may have made from this row, and filed under another family.
export function findChild(child, register) {
  const importedBefore = child.fingerprints.map(register.childOf).filter(Boolean);
  const namesakes = register
    .namesakesOf(child)
    .filter(entry => mayBeOneChild(register.current(entry), child));
  const wasMended = !child.hasNamesake && register.childOf(child.mendedFingerprint);
  return (
    byChartNumber(child, importedBefore.length > 0, register) ??
    oneOf(importedBefore, register) ??
    oneOf(
      namesakes.filter(entry => sharesFamily(child, register.current(entry))),
      register,
    ) ??
    oneOf(
      namesakes.filter(entry => entry === wasMended && hasNoContact(entry)),
      register,
    ) ??
    byOldImport(child, namesakes, register) ??
    {}
  );
}

// What a row changes about a child who is on file: it fills what is empty and adds what is new.
// The desk sees nothing clinical, so a difference never quotes the profile.
import { allergyInWords, UNNAMED_ALLERGY } from '../../rules/allergies.js';
import { formatDate } from '../../rules/clinic-time.js';
import { differ } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';
import { allergyProblem } from './rows.js';

const among = list => {
  const keys = new Set(list.map(searchKey));
  return item => keys.has(searchKey(item));
};

const except = (list, others) => {
  const isOther = among(others);
  return list.filter(item => !isOther(item));
};

const wereAllergiesEdited = ({ editedFields, allergyHistory, actions }) =>
  editedFields.some(field => field === 'allergies' || field === 'noKnownAllergies') ||
  allergyHistory.length > 0 ||
  actions.includes('child.merged');

// Version 2.0.0 recorded that the list was edited, but not what was removed.
const hasEditWithoutHistory = ({ editedFields, allergyHistory }) =>
  editedFields.filter(field => field === 'allergies').length >
  new Set(allergyHistory.map(({ at }) => at)).size;

// Version 2.0.0 stored words like "Denies" as allergies, and NKDA as None known.
function correctOldImport(child, entry, notes) {
  const misread = except(entry.allergies.filter(among(child.otherWords)), child.allergies);
  if (misread.length > 0) {
    entry.allergies = except(entry.allergies, misread);
    notes.change(
      msg('An earlier import misread this as an allergy, and it is removed: {{misread, list}}.', {
        misread,
      }),
    );
  }
  if (entry.noKnownAllergies && child.rulesOutSome && !child.noKnownAllergies) {
    entry.noKnownAllergies = false;
    notes.change(msg('An earlier import misread this row as None known. That is removed.'));
  }
}

function addAllergies(child, entry, isOldRow, notes) {
  const isNews = allergy => allergy !== UNNAMED_ALLERGY || entry.allergies.length === 0;
  const missing = except(child.allergies, entry.allergies).filter(isNews);
  const removals = entry.allergyHistory.filter(({ change }) => change === 'removed');
  const removed =
    isOldRow && hasEditWithoutHistory(entry)
      ? missing
      : missing.filter(among(removals.map(({ item }) => item)));
  if (removed.length > 0) {
    notes.warn(
      msg(
        'This allergy is not added, because the family or a doctor may have removed it: {{removed, list}}. Check with them.',
        { removed },
      ),
    );
  }
  const added = except(missing, removed);
  if (added.length === 0) return;
  const problem = allergyProblem([...entry.allergies, ...added]);
  if (problem) return notes.warn(problem);
  Object.assign(entry, { allergies: [...entry.allergies, ...added], noKnownAllergies: false });
  notes.change(
    msg('This is added to the allergies: {{added, list}}.', { added: added.map(allergyInWords) }),
  );
}

function changeAllergies(child, entry, isOldRow, notes) {
  const isEdited = wereAllergiesEdited(entry);
  if (isOldRow && !isEdited) correctOldImport(child, entry, notes);
  addAllergies(child, entry, isOldRow, notes);
  const isEmpty = entry.allergies.length === 0 && !entry.noKnownAllergies;
  if (child.noKnownAllergies && isEmpty && !isEdited) {
    entry.noKnownAllergies = true;
    notes.change(msg('The allergies are set to None known.'));
  }
  // Version 2.0.0 gave one child the allergies of a namesake, even if its own cell was empty.
  const speaksOfAllergies =
    child.allergies.length + child.otherWords.length > 0 || (isOldRow && child.hasNamesake);
  const hasOthers = speaksOfAllergies && except(entry.allergies, child.allergies).length > 0;
  if (hasOthers || (child.noKnownAllergies && !entry.noKnownAllergies)) {
    notes.warn(
      msg(
        "The allergies on file differ from this row's, and they are kept. Ask the family or a doctor to check them.",
      ),
    );
  }
}

function changePharmacy({ pharmacy }, entry, notes) {
  if (!pharmacy || among(entry.pharmacies)(pharmacy)) return;
  if (entry.pharmacies.length > 0 || entry.editedFields.includes('pharmacy')) {
    return notes.warn(
      msg('The pharmacy "{{pharmacy}}" is left out, because it differs from what is on file.', {
        pharmacy,
      }),
    );
  }
  Object.assign(entry, { pharmacy, pharmacies: [pharmacy] });
  notes.change(msg('The pharmacy "{{pharmacy}}" is added.', { pharmacy }));
}

// Changes `entry` in place, so that the file's next rows meet it as it will be saved.
// `isOldRow` says that version 2.0.0 made the entry from this row.
export function changeChild(child, entry, isOldRow, notes) {
  entry.before ??= { allergies: entry.allergies, noKnownAllergies: entry.noKnownAllergies };
  const { chartNumber, sex } = child;
  if (chartNumber && !entry.chartNumber) {
    entry.chartNumber = chartNumber;
    notes.change(msg('Chart number {{chartNumber}} is added.', { chartNumber }));
  }
  if (sex && !entry.sex) {
    entry.sex = sex;
    notes.change(msg("The child's sex is added."));
  }
  if (differ(sex, entry.sex))
    notes.warn(msg("The sex on file differs from this row's, and it is kept."));
  if (child.key !== entry.key) {
    notes.warn(
      msg('This child is on file as {{child}}, born {{date}}. That is kept.', {
        child: entry.fullName,
        date: formatDate(entry.dateOfBirth),
      }),
    );
  }
  changeAllergies(child, entry, isOldRow, notes);
  changePharmacy(child, entry, notes);
}

// What a row changes about a guardian who is on file. It fills what is empty, unless the guardian
// has signed in or the desk has corrected that detail, and lists every other difference.
import { formatPhone } from '../../rules/phone.js';
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';
import { catalogs } from '../http/language.js';
import { MAX_PHONES } from './contacts.js';

// Gives [{ shown, mayFill, fill }] for each detail of the row that the entry does not have.
function newDetails(guardian, entry) {
  const isCorrected = entry.corrections.includes('guardian.contact_corrected');
  const detail = (field, mayFill, shown = guardian[field]) =>
    guardian[field] && {
      shown,
      mayFill: !entry[field] && mayFill,
      fill: () => (entry[field] = guardian[field]),
    };
  const phones = guardian.phones.filter(number => !entry.phones.includes(number));
  return [
    guardian.key !== entry.key && detail('fullName', true),
    // Whoever owns the email can sign in. So for a protected child, the desk adds it on the family's
    // page, where an admin must approve it.
    guardian.email !== entry.email && detail('email', !entry.hasProtectedChild),
    ...phones.map((number, index) => ({
      shown: formatPhone(number),
      mayFill: !isCorrected && entry.phones.length + index < MAX_PHONES,
      fill: () => entry.phones.push(number),
    })),
    searchKey(guardian.homeAddress ?? '') !== searchKey(entry.homeAddress ?? '') &&
      detail('homeAddress', !isCorrected),
    guardian.language !== entry.language &&
      detail('language', true, catalogs[guardian.language]?.name),
  ].filter(Boolean);
}

// Changes `guardian.entry` in place. Gives whether it changed.
export function changeGuardian(guardian, notes) {
  const { entry } = guardian;
  const [added, leftOut] = [[], []];
  for (const { shown, mayFill, fill } of newDetails(guardian, entry)) {
    if (mayFill && !entry.hasSignedIn) {
      fill();
      added.push(shown);
    } else leftOut.push(shown);
  }
  const name = entry.stored.fullName;
  if (added.length > 0)
    notes.change(msg('This is added for {{name}}: {{added, list}}.', { name, added }));
  if (leftOut.length > 0) {
    notes.warn(
      entry.hasSignedIn
        ? msg(
            '{{name}} uses the app and keeps their own details. This is left out: {{leftOut, list}}.',
            { name, leftOut },
          )
        : msg(
            "The details on file for {{name}} are kept. This is left out: {{leftOut, list}}. You can change them on the family's page.",
            { name, leftOut },
          ),
    );
  }
  const hasPlaceholder = Boolean(entry.stored.email) && !entry.email && !entry.hasSignedIn;
  if (hasPlaceholder)
    notes.change(
      msg('{{email}} is not a real email, and it is removed.', { email: entry.stored.email }),
    );
  return added.length > 0 || hasPlaceholder;
}

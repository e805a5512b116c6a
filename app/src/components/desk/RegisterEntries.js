// Entries of the register, with enough to tell two alike ones apart.
import { formatPhone } from '../../../../rules/phone.js';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

const lines = (...all) => all.filter(Boolean).join('\n');

const contactOf = ({ phone, email }) => [formatPhone(phone), email].filter(Boolean).join(' · ');

const standingOf = family => (family.keptByDesk ? t('Not on the app') : t('Uses the app'));

const withBirthDate = child =>
  t('{{child}}, born {{date}}', { child: child.fullName, date: formatDate(child.dateOfBirth) });

export const describeFamily = family =>
  lines(...family.children.map(withBirthDate), contactOf(family));

const Entry = ({ className = '', ...row }) => (
  <ListRow top {...row} className={`rounded-xl bg-inset ${className}`} />
);

export const FamilyEntry = ({ family, ...row }) => (
  <Entry
    title={family.fullName}
    subtitle={lines(describeFamily(family), standingOf(family))}
    {...row}
  />
);

// `child.family` is its main guardian's entry.
export const ChildEntry = ({ child, ...row }) => (
  <Entry
    title={withBirthDate(child)}
    subtitle={lines(child.family.fullName, contactOf(child.family), standingOf(child.family))}
    {...row}
  />
);

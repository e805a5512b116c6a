import { MEGABYTE } from './files.js';
import { msg } from './text.js';

// A spreadsheet of families. Its own size is held to the limit of any upload.
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_UNPACKED_BYTES = 80 * MEGABYTE;

// A name is whole in one column, or has its last name in a second. In a file with two parents,
// `familyEmail` and `familyPhone` are the columns that do not say whose they are.
export const IMPORT_FIELDS = {
  childName: { label: msg("Child's name"), required: true },
  childLastName: { label: msg("Child's last name") },
  dateOfBirth: { label: msg('Date of birth'), required: true },
  sex: { label: msg('Sex') },
  chartNumber: { label: msg('Chart number') },
  allergies: { label: msg('Allergies'), manyColumns: true },
  pharmacy: { label: msg('Pharmacy'), manyColumns: true },
  guardianName: { label: msg("Parent's name") },
  guardianLastName: { label: msg("Parent's last name") },
  email: { label: msg("Parent's email") },
  phone: { label: msg("Parent's phone"), manyColumns: true },
  guardian2Name: { label: msg("Second parent's name") },
  guardian2LastName: { label: msg("Second parent's last name") },
  guardian2Email: { label: msg("Second parent's email") },
  guardian2Phone: { label: msg("Second parent's phone"), manyColumns: true },
  familyEmail: { label: msg("Either parent's email") },
  familyPhone: { label: msg("Either parent's phone"), manyColumns: true },
  homeAddress: { label: msg('Home address'), manyColumns: true },
  language: { label: msg('Language') },
};

// Invitations on paper are made this many at a time.
export const PRINTED_INVITATIONS = 200;

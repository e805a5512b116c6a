import { MEGABYTE } from './files.js';

// A spreadsheet of families. Its own size is held to the limit of any upload.
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_UNPACKED_BYTES = 80 * MEGABYTE;

// A name is whole in one column, or has its last name in a second.
export const IMPORT_FIELDS = {
  guardianName: { label: "Guardian's name", required: true },
  guardianLastName: { label: "Guardian's last name" },
  email: { label: 'E-mail' },
  phone: { label: 'Phone' },
  childName: { label: "Child's name", required: true },
  childLastName: { label: "Child's last name" },
  dateOfBirth: { label: 'Date of birth', required: true },
  sex: { label: 'Sex', required: true },
  allergies: { label: 'Allergies', manyColumns: true },
};

// Invitations on paper are made this many at a time.
export const PRINTED_INVITATIONS = 200;

// The rows of the access matrix for a child's allergies, medicines, pharmacy and uploads.
import { DESKS, FAMILY, MAIN_GUARDIAN } from './access-world.js';

const onChild =
  body =>
  ({ child }) => ({ params: { id: child.id }, body });

export const PROFILE_ACCESS_ROWS = [
  ['GET /children/:id/list-history', [...FAMILY, 'doctor'], onChild()],
  [
    'PATCH /children/:id',
    [...FAMILY, 'doctor'],
    onChild({ edits: { allergies: { add: ['Egg'] } } }),
  ],
  ['GET /children/:id/saved-files', [...FAMILY, 'doctor'], onChild()],
  [
    'GET /files/:fileKey',
    [...FAMILY, 'doctor'],
    async ({ guardian, newFile, addRecord }) => {
      const [fileKey, secondPage] = [await newFile(), await newFile()];
      await addRecord(guardian, { kind: 'document', fileKey, moreFileKeys: [secondPage] });
      return { params: { fileKey: secondPage } };
    },
  ],
  ['PATCH /children/:id', FAMILY, onChild({ medicines: [] })],
  ['PATCH /children/:id', [...FAMILY, ...DESKS], onChild({ pharmacy: 'Corner Drugs' })],
  [
    'GET /files/:fileKey',
    [...MAIN_GUARDIAN, 'doctor', ...DESKS],
    async ({ child, guardian, newFile }) => {
      const fileKey = await newFile();
      await guardian.ok.patch(`/children/${child.id}`, { insuranceCardKeys: [fileKey] });
      return { params: { fileKey } };
    },
  ],
];

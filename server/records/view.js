import { isRecordShownTo } from '../access/records.js';
import { notFound } from '../http/refusal.js';

// Withdrawn entries are retained, and nothing reads them.
const selectRecords = db =>
  db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'records.authorId')
    .leftJoin('files', 'files.key', 'records.fileKey')
    .leftJoin('clinics', 'clinics.id', 'records.clinicId')
    .selectAll('records')
    .select([
      'users.fullName as authorName',
      'files.mime as fileMime',
      'files.size as fileSize',
      'clinics.name as clinicName',
      'clinics.phone as clinicPhone',
      'clinics.address as clinicAddress',
    ])
    .where('records.withdrawnAt', 'is', null);

// The records of a child that this person is shown. Every list starts here.
export const selectChart = (db, actor, childId) =>
  selectRecords(db).where('records.childId', '=', childId).where(isRecordShownTo(actor));

export const findRecord = (db, recordId) =>
  selectRecords(db)
    .where('records.id', '=', recordId)
    .executeTakeFirstOrThrow(() => notFound('record'));

export function recordView({ seq, clientId, attempt, withdrawnAt, ...row }) {
  const {
    clinicId: id,
    clinicName: name,
    clinicPhone: phone,
    clinicAddress: address,
    ...record
  } = row;
  return { ...record, clinic: id && { id, name, phone, address } };
}

import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { isRecordShownTo } from '../access/records.js';
import { notFound } from '../http/refusal.js';

const moreFilesColumn = sql`(
  select coalesce(json_agg(json_build_object('fileKey', key, 'mime', mime) order by position), '[]')
  from unnest(records.more_file_keys) with ordinality page (key, position)
  join files page_file using (key))`.as('moreFiles');

const selectWithWithdrawn = db =>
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
      moreFilesColumn,
      'clinics.name as clinicName',
      'clinics.phone as clinicPhone',
      'clinics.address as clinicAddress',
    ]);

// Withdrawn entries are retained, and no chart shows them.
const selectRecords = db => selectWithWithdrawn(db).where('records.withdrawnAt', 'is', null);

// What an entry said before each amendment, latest first. A change of who sees it leaves a copy
// too, which says nothing new and has the same `amendedAt` as the next.
export const earlierVersionsOf = (db, { id, amendedAt }) =>
  selectWithWithdrawn(db)
    .distinctOn('records.amendedAt')
    .where('records.versionOf', '=', id)
    .where('records.amendedAt', 'is distinct from', amendedAt)
    .orderBy('records.amendedAt', order => order.desc().nullsLast())
    .execute();

// The records of a child that this person is shown. Every list starts here.
export const selectChart = (db, actor, childId) =>
  selectRecords(db).where('records.childId', '=', childId).where(isRecordShownTo(actor));

export const findRecord = (db, recordId) =>
  selectRecords(db)
    .where('records.id', '=', recordId)
    .executeTakeFirstOrThrow(() => notFound(msg('This record could not be found.')));

export function recordView({
  seq,
  clientId,
  attempt,
  withdrawnAt,
  versionOf,
  moreFileKeys,
  ...row
}) {
  const {
    clinicId: id,
    clinicName: name,
    clinicPhone: phone,
    clinicAddress: address,
    ...record
  } = row;
  return { ...record, clinic: id && { id, name, phone, address } };
}

// A record's files. The first is its `fileKey`, and any others are its `moreFileKeys`.
import { sql } from 'kysely';
import { requireChild } from '../access/access.js';
import { isRecordShownTo } from '../access/records.js';

export const pagesOf = ({ fileKey, moreFileKeys }) =>
  [...new Set([fileKey, ...(moreFileKeys ?? [])])].filter(Boolean);

export const pageColumns = ([fileKey = null, ...more]) => ({
  fileKey,
  moreFileKeys: more.length > 0 ? more : null,
});

// The files from messages that this person sees in the chart, as `{ fileKey, recordId }`.
export async function savedFilesOf(db, actor, childId) {
  const { rows } = await sql`
    select page as file_key, records.id as record_id
    from records, unnest(file_key || more_file_keys) page
    where child_id = ${childId} and file_key is not null and withdrawn_at is null
      and ${isRecordShownTo(actor)}
      and (select true from messages where attachment_key = page limit 1)`.execute(db);
  return rows;
}

export async function listSavedFiles(db, actor, childId) {
  await requireChild(db, actor, childId, 'records');
  return { items: await savedFilesOf(db, actor, childId) };
}

// A file is held by the records, visits, messages and profiles whose columns name it.
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { isImage } from '../../rules/files.js';
import { msg } from '../../rules/text.js';
import {
  checkFile,
  checkUploader,
  isThreadParty,
  hasThreadWith,
  hasAppointmentWith,
} from '../access/access.js';
import { withCover } from '../access/cover.js';
import { guardianIdsOf } from '../access/guardians.js';
import { checkNotKeptFrom } from '../access/records.js';
import { invalid } from '../http/refusal.js';

// How long a file that nothing holds is kept. An outbox may still attach it in that time, and a
// running backup may still need to copy it.
export const KEEP_LOOSE_FILES_MS = 3 * DAY;

export const reviewTime = () => new Date(Date.now() + KEEP_LOOSE_FILES_MS);

async function isInThreadAbout(db, actor, key, childId) {
  const { rows } = await visibleHolders(actor, key).execute(db);
  const reader = await withCover(db, actor);
  return rows.some(
    holder =>
      holder.need === 'thread' && holder.childId === childId && isThreadParty(reader, holder),
  );
}

// A guardian who lost a child does not get an upload back by attaching it to another.
async function checkStillSees(db, actor, key) {
  const { rows } = await visibleHolders(actor, key).execute(db);
  if (rows.length > 0) checkFile(actor, { wasAttached: true }, rows);
}

// Checks that the actor may use this file. Call it just before storing the key, in the same
// transaction. `field` names the input in a refusal. With `childId`, a file from one of the actor's
// threads about that child counts as their own.
export async function attachFile(trx, actor, key, options = {}) {
  const { field = 'fileKey', imageOnly = false, childId } = options;
  const file = await trx
    .updateTable('files')
    .set({ wasAttached: true })
    .where('key', '=', key)
    .returning(['key', 'uploaderId', 'mime', 'size', 'width', 'height'])
    .executeTakeFirst();
  const mayBeShared = childId && file?.uploaderId !== actor.id;
  if (!(mayBeShared && (await isInThreadAbout(trx, actor, key, childId))))
    checkUploader(actor, file);
  if (actor.role === 'guardian') await checkStillSees(trx, actor, key);
  if (imageOnly && !isImage(file.mime))
    throw invalid({ [field]: msg('Choose a JPEG or PNG picture.') });
  return file;
}

// Call it in the transaction that drops the key. The file goes unless something else holds it.
export const releaseFile = (trx, key) =>
  trx.updateTable('files').set({ reviewAt: reviewTime() }).where('key', '=', key).execute();

// A SQL condition on a query of `files`. Withdrawn records and deleted children's are retained.
export const isHeld = sql`(
  exists (select from records where file_key = files.key)
  or exists (select from records where more_file_keys @> array[files.key])
  or exists (select from children where photo_key = files.key)
  or exists (select from paperwork where insurance_card_keys @> array[files.key])
  or exists (select from appointments where photo_keys <> '{}' and photo_keys @> array[files.key])
  or exists (select from messages where attachment_key = files.key)
)`;

const visibleHolders = (actor, key) => sql`
  select holder.*, ${guardianIdsOf(sql.ref('children.id'))} as guardian_ids,
    ${hasAppointmentWith(actor.id)} as has_appointment, ${hasThreadWith(actor.id)} as has_thread
  from (
    select 'records' as need, child_id, null::uuid as doctor_id, null::uuid as clinic_id,
      kept_from_family, null::uuid as entered_by
      from records
      where (file_key = ${key} or more_file_keys @> array[${key}::uuid]) and withdrawn_at is null
    union select 'profile', id, null, null, false, null from children where photo_key = ${key}
    union select 'paperwork', child_id, null, null, false, guardian_id
      from paperwork where insurance_card_keys @> array[${key}::uuid]
    union select 'visit', child_id, doctor_id, null, false, null
      from appointments where photo_keys <> '{}' and photo_keys @> array[${key}::uuid]
    union select 'thread', conversations.child_id, conversations.doctor_id, conversations.clinic_id,
      false, null
      from messages join conversations on conversations.id = messages.conversation_id
      where attachment_key = ${key}
  ) holder
  join children on children.id = holder.child_id and children.deleted_at is null
  order by kept_from_family`;

// Gives the file, and the holder through which this person may see it.
export async function requireFile(db, actor, key) {
  const file = await db.selectFrom('files').selectAll().where('key', '=', key).executeTakeFirst();
  const holders = file?.wasAttached ? (await visibleHolders(actor, key).execute(db)).rows : [];
  const reader = holders.some(({ need }) => need === 'thread') ? await withCover(db, actor) : actor;
  return { file, holder: checkNotKeptFrom(actor, checkFile(reader, file, holders)) };
}

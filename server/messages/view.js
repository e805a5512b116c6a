import { sql } from 'kysely';
import { lastMessageOf } from '../../rules/messages.js';
import { contactsView, mainGuardianColumns, otherGuardiansColumn } from '../access/contacts.js';
import { guardianIdsColumn } from '../access/guardians.js';
import { unreadOf } from './read-marks.js';

// Whether anyone is there to read what the family writes. The query must have the conversation as
// `c`, and its doctor as `doctor`.
export const isOpen = sql`(c.doctor_id is null or (doctor.active and doctor.role = 'doctor'))`;

// On a query of conversations, as `c`. A partial index has this exact condition, so keep them alike.
export const needsReply = sql`(c.waiting_since is not null and not c.is_done)`;

export const sideOf = actor => (actor.role === 'guardian' ? 'family' : 'practice');

// Threads, as `c`, with their child, guardians, doctor and clinic.
export const selectConversations = db =>
  db
    .selectFrom('conversations as c')
    .innerJoin('children as child', 'child.id', 'c.childId')
    .innerJoin('users as guardian', 'guardian.id', 'child.guardianId')
    .leftJoin('users as doctor', 'doctor.id', 'c.doctorId')
    .leftJoin('clinics as clinic', join =>
      join.on(sql`clinic.id = coalesce(c.clinic_id, doctor.clinic_id)`),
    )
    .selectAll('c')
    .select([
      isOpen.as('open'),
      guardianIdsColumn('c.childId'),
      'child.fullName as childName',
      'child.dateOfBirth',
      'child.formerIds as childFormerIds',
      ...mainGuardianColumns,
      otherGuardiansColumn,
      'doctor.fullName as doctorName',
      'doctor.specialty',
      'clinic.id as placeId',
      'clinic.name as clinicName',
      'clinic.phone as clinicPhone',
      'clinic.timezone',
    ])
    .where('child.deletedAt', 'is', null);

const PREVIEW_LOOKS_BACK = 20;

// A list previews a thread's last message. For the practice, a question that still waits is
// previewed rather than a later reply that did not answer it.
const previewedSeq = actor =>
  sideOf(actor) === 'family'
    ? sql`c.last_seq`
    : sql`coalesce((
        select max(seq) from messages
        where conversation_id = c.id and waiting_since is not null and not is_done), c.last_seq)`;

// A file sent without text is previewed with the text that the same side wrote just before it.
const lastMessageColumn = actor =>
  sql`(
  select json_build_object(
    'body', coalesce(words.body, ''), 'attachmentMime', files.mime, 'fromFamily', last.from_family,
    'senderId', sender.id, 'senderName', sender.full_name)
  from messages last
  left join lateral (
    select * from (
      select body, sender_id, from_family from messages
      where conversation_id = c.id and seq <= last.seq
        and seq > last.seq - ${sql.lit(PREVIEW_LOOKS_BACK)}
        and (body <> '' or from_family <> last.from_family)
      order by seq desc limit 1
    ) latest where from_family = last.from_family
  ) words on true
  join users sender on sender.id = coalesce(words.sender_id, last.sender_id)
  left join files on files.key = last.attachment_key
  where last.conversation_id = c.id and last.seq = ${previewedSeq(actor)})`.as('lastMessage');

// A message that was passed on waits from an earlier time than its place in the thread suggests, so
// `waitingSince` cannot tell which messages are waiting.
const waitingFromSeqColumn = sql`(
  select min(seq) from messages
  where conversation_id = c.id and waiting_since is not null and not is_done)`.as('waitingFromSeq');

// `selectConversations`, with all that `conversationView` shows to this person.
export const selectConversationsFor = (db, actor) =>
  selectConversations(db).select([
    lastMessageColumn(actor),
    waitingFromSeqColumn,
    unreadOf(actor).as('unread'),
  ]);

// What a thread and a possible recipient have in common.
export const partiesView = row => ({
  childId: row.childId,
  doctorId: row.doctorId,
  clinicId: row.clinicId,
  child: {
    id: row.childId,
    fullName: row.childName,
    dateOfBirth: row.dateOfBirth,
    formerIds: row.childFormerIds ?? undefined,
  },
  doctor: row.doctorId && { id: row.doctorId, fullName: row.doctorName, specialty: row.specialty },
  clinic: row.placeId && {
    id: row.placeId,
    name: row.clinicName,
    phone: row.clinicPhone,
    timezone: row.timezone,
  },
});

export const conversationView = row => ({
  id: row.id,
  ...partiesView(row),
  ...contactsView(row),
  open: row.open,
  unread: row.unread,
  waitingSince: row.isDone ? null : row.waitingSince,
  waitingFromSeq: row.waitingFromSeq,
  lastSeq: row.lastSeq,
  lastMessageAt: row.lastSeq > 0 ? row.lastMessageAt : null,
  lastMessage: row.lastMessage && lastMessageOf(row.lastMessage),
});

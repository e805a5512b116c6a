import { sql } from 'kysely';
import { lastMessageOf } from '../../rules/messages.js';
import { contactsView, mainGuardianColumns, otherGuardiansColumn } from '../access/contacts.js';
import { guardianIdsColumn } from '../access/guardians.js';

// With `c` and `doctor`: whether anyone is there to read what the family writes.
export const isOpen = sql`(c.doctor_id is null or (doctor.active and doctor.role = 'doctor'))`;

export const sideOf = actor => (actor.role === 'guardian' ? 'family' : 'practice');

// Threads, as `c`, with their people, their place and their last message.
export const selectConversations = db =>
  db
    .selectFrom('conversations as c')
    .innerJoin('children as child', 'child.id', 'c.childId')
    .innerJoin('users as guardian', 'guardian.id', 'child.guardianId')
    .leftJoin('users as doctor', 'doctor.id', 'c.doctorId')
    .leftJoin('clinics as clinic', join =>
      join.on(sql`clinic.id = coalesce(c.clinic_id, doctor.clinic_id)`),
    )
    .leftJoin('messages as last', join =>
      join.onRef('last.conversationId', '=', 'c.id').onRef('last.seq', '=', 'c.lastSeq'),
    )
    .selectAll('c')
    .select([
      isOpen.as('open'),
      guardianIdsColumn('c.childId'),
      'child.guardianId',
      'child.fullName as childName',
      'child.dateOfBirth',
      ...mainGuardianColumns,
      otherGuardiansColumn,
      'doctor.fullName as doctorName',
      'doctor.specialty',
      'clinic.id as placeId',
      'clinic.name as clinicName',
      'clinic.phone as clinicPhone',
      'clinic.timezone',
      'last.body',
      'last.attachmentKey',
      'last.fromFamily',
    ])
    .where('child.deletedAt', 'is', null);

// What a thread and a possible recipient have in common.
export const partiesView = row => ({
  childId: row.childId,
  doctorId: row.doctorId,
  clinicId: row.clinicId,
  child: { id: row.childId, fullName: row.childName, dateOfBirth: row.dateOfBirth },
  doctor: row.doctorId && { id: row.doctorId, fullName: row.doctorName, specialty: row.specialty },
  clinic: row.placeId && {
    id: row.placeId,
    name: row.clinicName,
    phone: row.clinicPhone,
    timezone: row.timezone,
  },
});

export const conversationView = (actor, row) => ({
  id: row.id,
  ...partiesView(row),
  ...contactsView(row),
  open: row.open,
  unread: row[`${sideOf(actor)}Unread`],
  lastSeq: row.lastSeq,
  lastMessageAt: row.lastSeq > 0 ? row.lastMessageAt : null,
  lastMessage: row.lastSeq > 0 ? lastMessageOf(row) : null,
});

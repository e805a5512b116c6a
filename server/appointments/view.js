import { sql } from 'kysely';
import { isRoomOpen, NOT_YET_SEEN } from '../../rules/appointment-status.js';
import { hasBookedTime } from '../../rules/queue.js';
import { msg } from '../../rules/text.js';
import { checkParty } from '../access/access.js';
import { contactsView, mainGuardianColumns, otherGuardiansColumn } from '../access/contacts.js';
import { guardianIdsColumn } from '../access/guardians.js';
import { batchedOn, byId } from '../database/batching.js';
import { fromJsonRow, jsonRows } from '../database/json-rows.js';
import { anyId } from '../database/planner-hints.js';
import { precompiled } from '../database/precompiled.js';
import { notFound } from '../http/refusal.js';
import { doctorIsAway } from './statuses.js';

// Appointments, as `a`, with the people and the place that every screen shows beside them. Each
// join always finds its row; they are outer so that the planner starts from the visits.
export const selectAppointments = db =>
  db
    .selectFrom('appointments as a')
    .leftJoin('children as child', 'child.id', 'a.childId')
    .leftJoin('users as guardian', 'guardian.id', 'child.guardianId')
    .leftJoin('users as doctor', 'doctor.id', 'a.doctorId')
    .leftJoin('clinics as clinic', 'clinic.id', 'a.clinicId')
    .selectAll('a')
    .select([
      guardianIdsColumn('a.childId'),
      'child.fullName as childName',
      'child.dateOfBirth',
      'child.interpreterLanguage',
      ...mainGuardianColumns,
      otherGuardiansColumn,
      'doctor.fullName as doctorName',
      'doctor.specialty',
      doctorIsAway.as('doctorAway'),
      'clinic.name as clinicName',
      'clinic.timezone',
      'clinic.queueOrder',
      'clinic.phone as clinicPhone',
      'clinic.address as clinicAddress',
    ])
    .where('child.deletedAt', 'is', null);

const isStranded = row => row.doctorAway && NOT_YET_SEEN.includes(row.status);

export const appointmentView = row => ({
  id: row.id,
  childId: row.childId,
  doctorId: row.doctorId,
  bookedBy: row.bookedBy,
  type: row.type,
  scheduled: hasBookedTime(row),
  date: row.date,
  startsAt: row.startsAt,
  endsAt: row.endsAt,
  reason: row.reason,
  photoKeys: row.photoKeys,
  purpose: row.purpose,
  wantsEarlier: row.status === 'booked' && Boolean(row.wantsEarlierSince),
  status: row.status,
  stranded: isStranded(row),
  doctorLeft: isStranded(row) && (row.doctorLeft || row.status !== 'booked'),
  roomName: row.roomName,
  roomOpen: isRoomOpen(row),
  cancelledAt: row.cancelledAt,
  queue: null,
  forecast: null,
  joinsAt: row.joinsAt ?? null,
  checkInClosesAt: null,
  lateMinutes: 0,
  child: { id: row.childId, fullName: row.childName, dateOfBirth: row.dateOfBirth },
  interpreterLanguage: row.interpreterLanguage,
  ...contactsView(row),
  doctor: { id: row.doctorId, fullName: row.doctorName, specialty: row.specialty },
  clinic: {
    id: row.clinicId,
    name: row.clinicName,
    timezone: row.timezone,
    phone: row.clinicPhone,
    address: row.clinicAddress,
    queueOrder: row.queueOrder,
  },
});

const selectByIds = precompiled(
  (db, ids) =>
    sql`select ${jsonRows(selectAppointments(db).where(sql`a.id = ${anyId(ids)}`))} as found`,
);

export const findAppointment = batchedOn(async (db, ids) => {
  const [{ found }] = await selectByIds(db, ids);
  return byId(found.map(fromJsonRow));
});

export async function requireAppointment(db, actor, appointmentId) {
  const row = await findAppointment(db, appointmentId);
  if (!row) throw notFound(msg('This visit could not be found.'));
  return checkParty(actor, row);
}

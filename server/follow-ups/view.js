import { contactsView, mainGuardianColumns, otherGuardiansColumn } from '../access/contacts.js';
import { guardianIdsColumn } from '../access/guardians.js';

// The follow-ups that no visit is booked for, as `f`, soonest first.
export const selectOpenFollowUps = db =>
  db
    .selectFrom('followUps as f')
    .innerJoin('children as child', 'child.id', 'f.childId')
    .innerJoin('clinics as clinic', 'clinic.id', 'f.clinicId')
    .leftJoin('users as guardian', 'guardian.id', 'child.guardianId')
    .leftJoin('users as doctor', 'doctor.id', 'f.doctorId')
    .selectAll('f')
    .select([
      guardianIdsColumn('f.childId'),
      'child.fullName as childName',
      'child.dateOfBirth',
      ...mainGuardianColumns,
      otherGuardiansColumn,
      'doctor.fullName as doctorName',
      'clinic.name as clinicName',
      'clinic.phone as clinicPhone',
    ])
    .where('f.appointmentId', 'is', null)
    .where('child.deletedAt', 'is', null)
    .orderBy('f.dueOn')
    .orderBy('f.id');

export const openFollowUpsOf = (db, childId) =>
  selectOpenFollowUps(db).where('f.childId', '=', childId).execute();

export function followUpView({ id, childId, doctorId, doctorName, dueOn, purpose }) {
  return { id, childId, doctorId, doctorName, dueOn, purpose };
}

export const overdueView = row => ({
  ...followUpView(row),
  child: { id: row.childId, fullName: row.childName, dateOfBirth: row.dateOfBirth },
  ...contactsView(row),
});

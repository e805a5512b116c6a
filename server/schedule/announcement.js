import { earliestToday } from '../../rules/calendar.js';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { findDoctor } from '../clinics/doctors.js';
import { announceQueue } from '../queue/pushes.js';
import { toDesk, toUser } from '../realtime/audiences.js';

// After the commit. `visits` are those that the change stranded or gave back their doctor.
export function announceSchedule(context, doctor, appointments) {
  const families = appointments.map(({ guardianId }) => toUser(guardianId));
  if (families.length > 0) context.sockets.refresh(families, [['appointments']]);
  context.sockets.refresh(
    [toUser(doctor.id), toDesk(doctor.clinicId)],
    [['doctors'], ['slots'], ['appointments']],
  );
  // The wait in today's queue is reckoned in slot lengths.
  announceQueue(context, doctor);
}

// Switching a doctor off strands every open visit, and switching them on undoes that.
export async function announceSwitch(context, doctorId) {
  const doctor = await findDoctor(context.db, doctorId);
  if (!doctor) return;
  const appointments = await context.db
    .selectFrom('appointments as a')
    .select('guardianId')
    .distinct()
    .where('doctorId', '=', doctorId)
    .where('date', '>=', earliestToday(Date.now()))
    .where(hasStatus(OPEN_STATUSES))
    .execute();
  announceSchedule(context, doctor, appointments);
}

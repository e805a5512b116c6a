import { sql } from 'kysely';
import { TOPICS } from '../../../rules/topics.js';
import { upcomingCondition } from '../../appointments/upcoming.js';
import { selectAppointments } from '../../appointments/view.js';
import { findDoctor, sitesOf } from '../../clinics/doctors.js';
import { atSite } from '../../clinics/sites.js';
import { toDesk, toUser } from '../../realtime/audiences.js';
import { updateOffersForAppointment, updateOffersForSchedule } from '../earlier-offers.js';
import { markStale } from '../frames.js';
import { pushQueueAfterCommit } from '../queue-frames.js';
import { withdrawReminder } from '../reminders.js';
import { tellOfStranding } from '../stranded-news.js';

// `appointments` are those that the change may have stranded or given back their doctor.
async function tellOfSchedule(context, trx, doctor, appointments) {
  const families = appointments.flatMap(({ guardianIds }) => guardianIds.map(toUser));
  if (families.length > 0) markStale(context, trx, families, [TOPICS.appointments]);
  const clinicIds = new Set(sitesOf(doctor).map(({ id }) => id));
  const staff = [toUser(doctor.id), ...[...clinicIds].map(toDesk)];
  markStale(context, trx, staff, [TOPICS.doctors, TOPICS.slots, TOPICS.appointments, TOPICS.queue]);
  // The wait in today's queue depends on the hours.
  for (const id of clinicIds) pushQueueAfterCommit(context, trx, atSite(doctor, id));

  const stranded = appointments.filter(({ doctorAway }) => doctorAway);
  await Promise.all(stranded.map(row => withdrawReminder(context, trx, row)));
  await Promise.all(appointments.map(row => tellOfStranding(context, trx, row)));
}

// The desk's queue has a column for each doctor.
function refreshColumns(context, trx, ...users) {
  const desks = users.filter(({ role }) => role === 'doctor').map(user => toDesk(user.clinicId));
  if (desks.length > 0) markStale(context, trx, desks, [TOPICS.queue, TOPICS.doctors]);
}

export const scheduleListeners = {
  'user.added': (context, trx, { user }) => refreshColumns(context, trx, user),
  'account.deleted': (context, trx, { before }) => refreshColumns(context, trx, before),
  'appointment.changed': updateOffersForAppointment,

  // `doctor` has the sites of both before and after the change.
  async 'schedule.changed'(context, trx, { doctor, appointmentIds, earlierSchedule }) {
    const changed = selectAppointments(trx).where(sql`a.id = any(${appointmentIds})`);
    await tellOfSchedule(context, trx, doctor, await changed.execute());
    await updateOffersForSchedule(context, trx, doctor.id, earlierSchedule);
  },

  // Switching a doctor off strands every upcoming visit, and taking a type from them those of that type.
  async 'user.changed'(context, trx, { before, user }) {
    refreshColumns(context, trx, before, user);
    const affectsAppointments =
      before.active !== user.active || String(before.consultTypes) !== String(user.consultTypes);
    const doctor = affectsAppointments && (await findDoctor(trx, user.id));
    if (!doctor) return;
    const upcoming = selectAppointments(trx)
      .where('a.doctorId', '=', doctor.id)
      .where(await upcomingCondition(trx));
    await tellOfSchedule(context, trx, doctor, await upcoming.execute());
    await updateOffersForSchedule(context, trx, doctor.id);
  },
};

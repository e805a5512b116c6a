import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { inQueueOrder, movedTo } from '../../rules/queue.js';
import { checkWorksWith } from '../access/access.js';
import { recordChange } from '../appointments/changes.js';
import { applyStep, withDoctorLocked } from '../appointments/steps.js';
import { requireAppointment } from '../appointments/view.js';
import { atSiteFor } from '../clinics/sites.js';
import { Refusal } from '../http/refusal.js';
import { appointmentsOfDay } from '../appointments/queue-view.js';

const withQueueLocked = (context, actor, doctorId, work) =>
  withDoctorLocked(context, doctorId, async (trx, locked) => {
    const doctor = await atSiteFor(trx, actor, checkWorksWith(actor, locked));
    const appointments = await appointmentsOfDay(
      trx,
      doctorId,
      dateIn(doctor.timezone, Date.now()),
    );
    return work(trx, inQueueOrder(appointments), doctor);
  });

export const callNext = (context, actor, doctorId) =>
  withQueueLocked(context, actor, doctorId, (trx, queue) => {
    const next = queue.find(entry => entry.status !== 'in_consult');
    if (!next) throw new Refusal('wrong_status', 'Nobody is waiting.');
    return applyStep(trx, actor, 'start', next);
  });

// Without `toPosition` it is a skip: one place down from wherever the entry is by now.
export const moveEntry = (context, actor, doctorId, { appointmentId, toPosition }) =>
  withQueueLocked(context, actor, doctorId, async (trx, queue, doctor) => {
    const index = queue.findIndex(entry => entry.id === appointmentId);
    const appointment = queue[index];
    if (!appointment || appointment.status === 'in_consult') {
      await requireAppointment(trx, actor, appointmentId);
      throw new Refusal('wrong_status', 'This child is not waiting in this queue any more.');
    }
    const order = movedTo(queue, appointment, toPosition ?? index + 2);
    await sql`
      update appointments set position = place
      from unnest(${order.map(entry => entry.id)}::uuid[]) with ordinality as moved (id, place)
      where appointments.id = moved.id and position is distinct from place`.execute(trx);
    const action = toPosition ? 'reordered' : 'skipped';
    await recordChange(trx, { actor, action, appointment });
    return doctor;
  });

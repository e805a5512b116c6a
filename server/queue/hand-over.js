// Gives today's visits to another doctor. Each keeps its id, its time and the wait that it has had.
import { OPEN_STATUSES, QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { dateIn } from '../../rules/calendar.js';
import { isWithinHours, overlaps } from '../../rules/hours.js';
import { hasBookedTime, inQueueOrder, joinedByTimeWaited } from '../../rules/queue.js';
import { periodOf } from '../../rules/slots.js';
import { msg } from '../../rules/text.js';
import { checkWorksWith, isParty } from '../access/access.js';
import { findAppointment, requireAppointment } from '../appointments/view.js';
import { lockUsers, requireDoctor } from '../clinics/doctors.js';
import { atSite } from '../clinics/sites.js';
import { invalid, Refusal } from '../http/refusal.js';
import { recordChange } from './changes.js';
import { appointmentsOfDay, workOf } from './day.js';
import { loadQueueRows, storeOrder } from './positions.js';
import { checkStep } from './steps.js';
import { whyNotTaken } from './unscheduled.js';

async function loadTaker(trx, actor, doctorId) {
  const doctor = checkWorksWith(actor, await requireDoctor(trx, doctorId));
  const date = dateIn(atSite(doctor, actor.clinicId).timezone, Date.now());
  const slotsTaken = await trx
    .selectFrom('appointments')
    .select(['startsAt', 'endsAt'])
    .where(eb => eb.and({ doctorId, date, scheduled: true }))
    .where('status', '<>', 'cancelled')
    .execute();
  const work = await workOf(trx, doctorId, date);
  return { doctor, date, ...work, busy: slotsTaken.map(periodOf) };
}

function whyNotHandedOver(appointment, { doctor, periods }) {
  const { status, startsAt, clinicId } = appointment;
  const isAtWorkThen = periods.some(
    period => period.clinicId === clinicId && period.start <= startsAt && startsAt < period.end,
  );
  const isAhead = status === 'booked' && startsAt > Date.now();
  return (
    whyNotTaken(doctor, periods, appointment) ??
    (isAhead && !isAtWorkThen
      ? msg(
          '{{doctor}} is not working at the time of this visit. Choose another doctor, or reschedule it.',
          { doctor: doctor.fullName },
        )
      : null)
  );
}

// It takes the new doctor's slot if that is free, and is seen between their own visits if not.
function storeHandOver(trx, appointment, status, { doctor, date, schedule, busy }) {
  const period = periodOf(appointment);
  const scheduled =
    hasBookedTime(appointment) &&
    appointment.date === date &&
    isWithinHours(schedule, appointment.clinicId, period) &&
    !busy.some(other => overlaps(other, period));
  if (scheduled) busy.push(period);
  return trx
    .updateTable('appointments')
    .set({
      doctorId: doctor.id,
      status,
      scheduled,
      overbooked: hasBookedTime(appointment) && !scheduled,
      stranded: false,
      doctorLeft: false,
      calledAt: null,
      roomName: null,
      timesMoved: appointment.timesMoved + 1,
    })
    .where('id', '=', appointment.id)
    .execute();
}

// All are moved before anyone is told, so that nobody is "next" for a doctor who is leaving.
async function moveAll(trx, actor, appointments, taker) {
  const ownQueue = await loadQueueRows(trx, taker.doctor.id, taker.date);
  for (const appointment of appointments) {
    await storeHandOver(trx, appointment, checkStep(actor, 'hand-over', appointment), taker);
  }
  const moved = await Promise.all(appointments.map(({ id }) => findAppointment(trx, id)));
  const joining = moved.filter(({ status }) => QUEUED_STATUSES.includes(status));
  await storeOrder(trx, joining.reduce(joinedByTimeWaited, ownQueue));
  const changes = moved.map((appointment, index) => ({
    actor,
    action: 'handed_over',
    appointment,
    before: appointments[index],
  }));
  await recordChange(trx, ...changes);
  return moved;
}

export async function handOver(context, actor, appointmentId, doctorId) {
  const seen = await requireAppointment(context.db, actor, appointmentId);
  return context.transaction(async trx => {
    await lockUsers(trx, [seen.doctorId, doctorId]);
    const appointment = await requireAppointment(trx, actor, appointmentId);
    if (appointment.doctorId === doctorId) {
      // A repeat after a lost reply.
      if (appointment.timesMoved > 0) return appointment;
      throw invalid({ doctorId: msg('This visit is with this doctor already. Choose another.') });
    }
    if (appointment.doctorId !== seen.doctorId) {
      throw new Refusal('wrong_status', msg('This visit has just gone to another doctor.'));
    }
    checkStep(actor, 'hand-over', appointment);
    const taker = await loadTaker(trx, actor, doctorId);
    const reason = whyNotHandedOver(appointment, taker);
    if (reason) throw invalid({ doctorId: reason });
    return (await moveAll(trx, actor, [appointment], taker))[0];
  });
}

// Gives the visits that were `moved`, and those `left` because the new doctor cannot take them.
export const handOverAll = (context, actor, fromDoctorId, doctorId) =>
  context.transaction(async trx => {
    await lockUsers(trx, [fromDoctorId, doctorId]);
    checkWorksWith(actor, await requireDoctor(trx, fromDoctorId));
    if (fromDoctorId === doctorId) throw invalid({ doctorId: msg('Choose another doctor.') });
    const taker = await loadTaker(trx, actor, doctorId);
    const open = (await appointmentsOfDay(trx, fromDoctorId, taker.date)).filter(
      row => OPEN_STATUSES.includes(row.status) && isParty(actor, row),
    );
    const inOrder = [...inQueueOrder(open), ...open.filter(({ status }) => status === 'booked')];
    const left = inOrder.filter(row => whyNotHandedOver(row, taker));
    if (left.length > 0 && left.length === open.length) {
      throw invalid({ doctorId: whyNotHandedOver(left[0], taker) });
    }
    const taken = inOrder.filter(row => !left.includes(row));
    return { moved: await moveAll(trx, actor, taken, taker), left };
  });

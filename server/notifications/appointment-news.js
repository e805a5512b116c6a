// What a family is told when its appointment is booked, moved or cancelled.
import { sql } from 'kysely';
import { isOver } from '../../rules/appointment-status.js';
import { HOUR } from '../../rules/calendar.js';
import { hasBookedTime } from '../../rules/queue.js';
import { isAccepted, travelersOf } from '../appointments/trips.js';
import { appointmentView } from '../appointments/view.js';
import { withdrawMail } from '../mail/outbox.js';
import { bookingMailOptions, calendarMailOptions } from './calendar-mail.js';
import { deskToCall } from './calls-to-make.js';
import { aboutAppointment, slotFactsOf } from './kinds/appointment-facts.js';
import { differsFromPrevious } from './kinds/appointments.js';
import { mailOnly } from './mailing.js';
import { noticesAbout, notify, withdrawNotices } from './notify.js';
import { skipNeedlessReminder, withdrawReminder } from './reminders.js';

// For news that matters only on the day of the visit.
const SAME_DAY_NOTICE_LIFE = 16 * HOUR;

// Tidying up an earlier day's visit is nothing to phone about.
const isStillOfUse = row => !isOver(appointmentView(row), Date.now());

// Withdraws one guardian's unsent mail about a child's visits, reminders included. A key's second
// part is the visit's id, and its fourth is the guardian's.
export async function withdrawAppointmentMails(trx, childId, guardianId) {
  const { rows } = await sql`
    select key from mails
    where sealed is not null and split_part(key, ':', 4) = ${guardianId}
      and exists (select from appointments a where child_id = ${childId} and (
        split_part(key, ':', 2) = a.id::text or starts_with(key, 'visit:' || booked_with || ':0:')))`.execute(
    trx,
  );
  await Promise.all(rows.map(({ key }) => withdrawMail(trx, key)));
}

// Visits that were booked `together` give each guardian one mail, about their own children only.
export async function tellOfBooking(context, trx, { appointment, together = [appointment] }) {
  await skipNeedlessReminder(context, trx, appointment);
  const mails = travelersOf(appointment).map(guardianId => {
    const own = together.filter(row => travelersOf(row).includes(guardianId));
    if (own[0] !== appointment) return null;
    const siblings = own.slice(1).map(({ childName, startsAt }) => ({ childName, startsAt }));
    return mailOnly(context, trx, {
      kind: 'booked',
      ...aboutAppointment(appointment, { siblings }),
      to: [guardianId],
      nameless: !own.every(isAccepted),
      mailOptions: bookingMailOptions(context, own),
    });
  });
  await Promise.all(mails);
}

// A family that missed the last change still remembers the time before it.
function rememberedSlot(kind, facts, earlier) {
  const missed = earlier.every(notice => !notice.seenAt && !notice.phonedAt) && earlier[0];
  const previous = missed?.facts?.previous;
  const isNews = previous && (kind === 'cancelled' || differsFromPrevious({ ...facts, previous }));
  return isNews ? previous : facts.previous;
}

// `kind` is "moved", "handed_over" or "cancelled". The guardian who made the change gets only its mail.
export async function tellOfChange(context, trx, kind, change) {
  const { actor, appointment, before } = change;
  await withdrawReminder(context, trx, before);
  if (kind === 'moved') await skipNeedlessReminder(context, trx, appointment);

  const byClinic = actor?.role !== 'guardian';
  const isCurrent = [before, appointment].some(isStillOfUse);
  const deskClinicId = byClinic && isCurrent ? deskToCall(change) : null;
  const isBooked = hasBookedTime(appointment);
  const news = {
    kind,
    ...aboutAppointment(appointment, { byClinic, previous: slotFactsOf(before) }),
    deskClinicId,
    // A walk-in is in nobody's calendar, so one in the building needs no mail.
    mail: isBooked || Boolean(deskClinicId),
    ...(isBooked && { mailOptions: calendarMailOptions(context, appointment) }),
    ...(kind === 'handed_over' && { expiresAt: new Date(Date.now() + SAME_DAY_NOTICE_LIFE) }),
  };
  const earlier = await noticesAbout(trx, 'change', appointment.id);
  await withdrawNotices(context, trx, earlier);
  await notify(context, trx, {
    ...news,
    to: news.to.filter(id => id !== actor?.id),
    noticeFacts: { previous: rememberedSlot(kind, news.facts, earlier) },
  });
  if (!byClinic && news.mail) await mailOnly(context, trx, { ...news, to: [actor.id] });
}

// A family that waits outside the building would otherwise go on waiting to be called.
export async function tellOfLostPlace(context, trx, change) {
  const deskClinicId = deskToCall(change);
  if (!deskClinicId || !isStillOfUse(change.before)) return;
  await notify(context, trx, {
    kind: 'lost_place',
    ...aboutAppointment(change.appointment),
    deskClinicId,
    expiresAt: new Date(Date.now() + SAME_DAY_NOTICE_LIFE),
  });
}

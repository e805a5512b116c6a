// The calendar part of an appointment's mails.
import { calendarFileOf, calendarInvitationOf, revisionOf } from '../appointments/calendar-file.js';
import { selectAppointments } from '../appointments/view.js';
import { sentAmong } from '../mail/outbox.js';
import { mailOnly } from './mailing.js';

// Visits that were booked together share their first mail.
const keyOf = ({ id, bookedWith }, revision, person) =>
  `visit:${(revision === 0 && bookedWith) || id}:${revision}:${person.id}`;

const calendarFor = ({ mail }, appointment, person, named) =>
  calendarInvitationOf(appointment, {
    from: mail.senderAddress,
    to: person.email,
    named,
    language: person.language,
  });

// Gives `notify`'s `mailOptions`: the calendar part, and a place behind the appointment's last mail,
// so that after an outage "booked" does not arrive behind "cancelled".
export const calendarMailOptions = (context, appointment) => (person, named) => {
  const revision = revisionOf(appointment);
  return {
    key: keyOf(appointment, revision, person),
    follows: keyOf(appointment, revision - 1, person),
    calendar: calendarFor(context, appointment, person, named),
  };
};

// An invitation can hold only one event (RFC 5546), so the siblings' visits go as calendar files.
export const bookingMailOptions =
  (context, [first, ...siblings]) =>
  (person, named) => ({
    ...calendarMailOptions(context, first)(person, named),
    attachments: siblings.map((row, index) => ({
      filename: `visit-${index + 2}.ics`,
      content: calendarFileOf(row, { named, language: person.language }),
    })),
  });

// A guardian who loses access to a child is not told of later changes, so the child's visits are
// taken off their calendar now. A cancellation shows the visit's time, so it is sent only if they
// were already mailed that time.
export async function clearCalendarOf(context, trx, guardian, childId) {
  const coming = await selectAppointments(trx)
    .where('a.childId', '=', childId)
    .where('a.endsAt', '>', new Date(Date.now()))
    .execute();
  for (const row of coming) {
    const [request, cancel] = [0, 1].map(step => keyOf(row, row.timesMoved + step, guardian));
    const sent = await sentAmong(trx, [request, cancel]);
    if (!sent.includes(request) || sent.includes(cancel)) continue;
    const cancelled = { ...row, status: 'cancelled' };
    await mailOnly(context, trx, {
      kind: 'off_calendar',
      to: [guardian.id],
      nameless: true,
      mailOptions: (person, named) => ({
        calendar: calendarFor(context, cancelled, person, named),
      }),
    });
  }
}

import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { formatDay, formatTime, zoneName } from '../../rules/clinic-time.js';
import { formatPhone } from '../../rules/phone.js';
import { clinicPlace } from '../../rules/words.js';
import { selectAppointments } from '../appointments/view.js';

const WORDS = {
  confirmed: { subject: 'Your visit is booked', opening: 'Your visit is booked.' },
  reminder: { subject: 'A reminder of your visit', opening: 'Your visit is coming up.' },
  moved: { subject: 'Your visit was moved', opening: 'The clinic has moved your visit.' },
  cancelled: {
    subject: 'Your visit was cancelled',
    opening: 'The clinic has cancelled this visit. You can book another in the app.',
  },
};

// `toggle` names the guardian's setting that the mail follows.
export const selectAppointmentsToMail = (db, toggle) =>
  selectAppointments(db)
    .select(['guardian.email', 'guardian.emailProvenAt'])
    .where('guardian.email', 'is not', null)
    .where('guardian.deletedAt', 'is', null)
    .where(sql`(guardian.notifications ->> ${sql.lit(toggle)})::boolean is not false`);

const when = (instant, timezone) =>
  `${formatDay(dateIn(timezone, instant))} at ${formatTime(instant, timezone)} (${zoneName(timezone)})`;

const place = ({ type, clinicName, clinicAddress }) =>
  type === 'clinic' ? clinicPlace(clinicName, clinicAddress) : 'a call in the app';

const paragraph = (...lines) => lines.filter(Boolean).join('\n');

// No mail gives the reason or the specialty. An address that is not proven may be a stranger's,
// so its mail names no person either.
export function appointmentMail(kind, appointment, before) {
  const { timezone, clinicPhone } = appointment;
  const proven = Boolean(appointment.emailProvenAt);
  const paragraphs = [
    WORDS[kind].opening,
    paragraph(
      proven && `For: ${appointment.childName}`,
      proven && `With: ${appointment.doctorName}`,
      `When: ${when(appointment.startsAt, timezone)}`,
      before && `Instead of: ${when(before.startsAt, before.timezone)}`,
      kind !== 'cancelled' && `Where: ${place(appointment)}`,
    ),
    paragraph(
      'The details are in the app.',
      !proven && 'If this is not meant for you, please tell the clinic.',
    ),
    paragraph(appointment.clinicName, formatPhone(clinicPhone)),
  ];
  return {
    to: appointment.email,
    subject: WORDS[kind].subject,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}

// A follow-up asks that a child come back around its `dueOn`.
import { addDays } from './calendar.js';
import { servesPurpose } from './slots.js';

// The family is told this long before. It is under the 60 days of booking, so the week is open.
export const FOLLOW_UP_NOTICE_DAYS = 45;
export const MAX_FOLLOW_UP_YEARS = 3;
export const MAX_OPEN_FOLLOW_UPS = 10;

// Whether a booked visit is the one that a follow-up asked for. Next week's sore throat is not the
// checkup that is due in six months, and neither is a visit that was booked before the doctor asked.
export const endsFollowUp = (appointment, followUp) =>
  appointment.createdAt >= followUp.createdAt &&
  appointment.date >= addDays(followUp.dueOn, -FOLLOW_UP_NOTICE_DAYS) &&
  servesPurpose(followUp, appointment.purpose);

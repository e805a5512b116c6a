import { DAY, HOUR } from './calendar.js';

export const LEAD_HOURS = 1;
export const DAYS_AHEAD = 60;
export const MAX_UPCOMING_APPOINTMENTS = 3;
export const MAX_BOOKED_TOGETHER = 4;
export const MAX_REASON_LENGTH = 300;

// What a block of hours is kept for, and what a visit is for.
export const PURPOSES = ['any', 'sick', 'checkup'];

// A slot can be booked if it starts between these two instants.
export const bookingWindow = now => ({
  earliest: now + LEAD_HOURS * HOUR,
  latest: now + DAYS_AHEAD * DAY,
});

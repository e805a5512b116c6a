import { calendarReader } from './calendars.js';
import { hoursRoutes } from './hours-routes.js';
import { slotRoutes } from './slot-routes.js';

export const schedule = {
  routes: [...slotRoutes, ...hoursRoutes],
  start: ({ db }) => ({ calendarOf: calendarReader(db) }),
};

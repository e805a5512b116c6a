import { CARE_ROLES } from '../../rules/roles.js';
import { idParams } from '../../rules/schemas/common.js';
import { readerLanguage } from '../http/language.js';
import { calendarFileOf } from './calendar-file.js';
import { requireAppointment } from './view.js';

// The routes that answer with a visit are in `queue`, since a visit comes with its place in line.
const routes = [
  {
    method: 'GET',
    path: '/appointments/:id/calendar.ics',
    summary: 'Download a visit for a calendar',
    roles: CARE_ROLES,
    params: idParams,
    produces: 'text/calendar',
    async handle({ db }, { actor, params, response }) {
      const appointment = await requireAppointment(db, actor, params.id);
      response
        .attachment('visit.ics')
        .send(calendarFileOf(appointment, { language: readerLanguage(response.req) }));
    },
  },
];

export const appointments = { routes };

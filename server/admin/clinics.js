import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { idOfNewRow } from '../database/ids.js';
import { readPhone } from '../users/phone.js';
import { hasUpcomingAppointment } from '../appointments/upcoming.js';
import { withOpening } from '../clinics/opening.js';
import { notFound, Refusal } from '../http/refusal.js';
import { checkHoursInNewZone } from '../schedule/weekly-hours.js';

const findClinic = (db, id) =>
  db.selectFrom('clinics').selectAll().where('id', '=', id).executeTakeFirst();

const clinicColumns = (fields, settings) => ({
  ...fields,
  phone: readPhone(fields.phone, settings),
  afterHoursPhone: readPhone(fields.afterHoursPhone, settings, 'afterHoursPhone'),
});

const clinicView = async (db, clinic) => (await withOpening(db, [clinic]))[0];

// A repeated `clientId` corrects the clinic that it added.
export async function addClinic(context, actor, { clientId, ...fields }) {
  const id = idOfNewRow('clinic', actor, clientId);
  const added = await context.transaction(async trx => {
    const clinic = await trx
      .insertInto('clinics')
      .values({ ...clinicColumns(fields, context.settings), id })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!clinic) return null;
    await trx
      .updateTable('practice')
      .set({ firstClinicId: id })
      .where('firstClinicId', 'is', null)
      .execute();
    await audit(trx, actor, 'clinic.added', { subjectId: id });
    return clinicView(trx, clinic);
  });
  return added ?? changeClinic(context, actor, id, fields);
}

export const changeClinic = (context, actor, id, fields) =>
  context.transaction(async trx => {
    const before = await findClinic(trx, id);
    if (!before) throw notFound(msg('This clinic could not be found.'));
    const movesZone = fields.timezone && fields.timezone !== before.timezone;
    if (movesZone && (await hasUpcomingAppointment(trx, 'a.clinicId', id))) {
      const message = msg(
        'A new time zone would shift the visits that are booked. Have the desk cancel them first.',
      );
      throw new Refusal('has_appointments', message, { fields: { timezone: message } });
    }
    const detail = { fields: Object.keys(fields) };
    await audit(trx, actor, 'clinic.changed', { subjectId: id, detail });
    const clinic = await trx
      .updateTable('clinics')
      .set({ ...clinicColumns(fields, context.settings), id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (movesZone) await checkHoursInNewZone(trx, id);
    return clinicView(trx, clinic);
  });

// The desk's "To phone" list. One rule decides it: a family that is not in the building stays listed
// until it has had the latest news of its visit.
import { sql } from 'kysely';
import { earliestToday, MINUTE } from '../../rules/calendar.js';
import { isInBuilding } from '../../rules/queue.js';
import { SOURCE_LANGUAGE } from '../../rules/translator.js';
import { checkParty } from '../access/access.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { translate } from '../http/language.js';
import { mailIsFailing } from '../mail/server-state.js';
import { STRANDED_MAIL_DELAY } from './kinds/disruptions.js';
import { KINDS } from './kinds/index.js';
import { factsOf } from './notice-view.js';
import { selectNotices } from './notices.js';
import { refreshNoticeLists } from './notify.js';

// A mail that has not gone by then is stuck behind another.
const MAIL_GOES_WITHIN = STRANDED_MAIL_DELAY + MINUTE;

// Gives `notify`'s `deskClinicId` for a change by the clinic: the desk that lists it, if any.
export const deskToCall = ({ appointment, before }) =>
  isInBuilding(before) ? null : appointment.clinicId;

// One guardian is enough. Mail counts while it is about to go and once it has, but not to an
// address that was never confirmed.
const hasReachedFamily = () => sql`exists (
  select from notices sibling
  join users person on person.id = sibling.user_id
  left join mails on mails.key = sibling.mail_key
  where sibling.key = n.key and (
    sibling.seen_at is not null or sibling.phoned_at is not null
    or (person.email_proven_at is not null and (
      mails.sent_at is not null
      or (mails.sealed is not null and not mails.has_failed and not ${mailIsFailing()}
        and sibling.created_at > ${new Date(Date.now() - MAIL_GOES_WITHIN)})))))`;

// A family may come at either time of a moved visit.
const timesOf = ({ startsAt, previous }) =>
  [startsAt, previous?.startsAt ?? startsAt].map(time => +new Date(time));

// A family that comes in afterwards hears the news there.
function hasComeSince({ createdAt }, row) {
  if (['in_consult', 'completed'].includes(row.status)) return true;
  return isInBuilding(row) && (row.arrivedAt ?? row.enteredAt) >= createdAt;
}

// The desk can read these out to a guardian whose language is not its own.
function translationsOf(say, guardians, deskLanguage) {
  const languages = new Set(guardians.map(({ language }) => language ?? SOURCE_LANGUAGE));
  languages.delete(deskLanguage ?? SOURCE_LANGUAGE);
  return [...languages].map(language => ({ language, say: translate(language, say) }));
}

export async function listCallsToMake(db, clinicId, deskLanguage) {
  const found = await selectNotices(db)
    .distinctOn('n.key')
    .where('n.deskClinicId', '=', clinicId)
    .where(sql`not ${hasReachedFamily()}`)
    .orderBy('n.key')
    .orderBy('n.id')
    .execute();
  const since = Date.parse(earliestToday(Date.now()));
  const notices = found.filter(({ facts }) => Math.max(...timesOf(facts)) >= since);
  const rows = await selectAppointments(db)
    .where(sql`a.id = any(${notices.map(notice => notice.appointmentId)})`)
    .execute();
  const appointments = new Map(rows.map(row => [row.id, row]));
  return notices
    .filter(notice => !hasComeSince(notice, appointments.get(notice.appointmentId)))
    .sort((one, other) => Math.min(...timesOf(one.facts)) - Math.min(...timesOf(other.facts)))
    .map(notice => {
      const { id, appointmentId, kind, createdAt } = notice;
      const appointment = appointmentView(appointments.get(appointmentId));
      const say = KINDS[kind].say(factsOf(notice));
      return {
        id,
        appointmentId,
        kind,
        createdAt,
        say,
        translations: translationsOf(say, appointment.guardians, deskLanguage),
        guardian: appointment.guardian,
        appointment,
      };
    });
}

// A notice that no longer exists was replaced or withdrawn. That is not an error.
export async function tickOffCall(context, trx, actor, id) {
  const notice = await trx
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!notice) return;
  checkParty(actor, { clinicId: notice.deskClinicId });
  const phonedAt = new Date(Date.now());
  // By id again, so that newer news that has just replaced this is not marked as told.
  const key = sql`(select key from notices where id = ${id})`;
  await trx.updateTable('notices').set({ phonedAt }).where('key', '=', key).execute();
  refreshNoticeLists(context, trx, notice);
}

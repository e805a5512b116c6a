import { sql } from 'kysely';
import { COVER_READ } from '../access/cover.js';

const lastEventId = sql`max(event.id)`;

// The trail cannot be rewritten, so it still names the entries that were merged into this child.
const withMergedIds = childId =>
  sql`array(select id from children where merged_into = ${childId}) || ${childId}::uuid`;

// Every read is logged, down to a thumbnail, so a family is shown one line a doctor and day.
// A covering doctor's reading of a thread has a line of its own.
export const selectChartOpenings = (db, childId, beforeId) =>
  db
    .selectFrom('auditEvents as event')
    .innerJoin('users as reader', 'reader.id', 'event.actorId')
    .leftJoin('clinics as clinic', 'clinic.id', 'reader.clinicId')
    .leftJoin('users as absent', join =>
      join.on(sql`absent.id = (event.detail ->> 'forDoctorId')::uuid`),
    )
    .select([
      lastEventId.as('id'),
      sql`max(event.at)`.as('openedAt'),
      sql`coalesce(clinic.timezone, 'UTC')`.as('timezone'),
      sql`(event.at at time zone coalesce(clinic.timezone, 'UTC'))::date`.as('day'),
      'reader.id as doctorId',
      'reader.fullName as doctorName',
      'absent.fullName as coveredFor',
    ])
    .where(sql`event.child_id = any(${withMergedIds(childId)})`)
    .where('event.action', 'in', ['chart.opened', COVER_READ])
    .groupBy(['reader.id', 'clinic.id', 'absent.id', 'day'])
    .$if(beforeId !== undefined, query => query.having(lastEventId, '<', beforeId))
    .orderBy(lastEventId, 'desc');

export const openingView = ({ id, openedAt, timezone, doctorId, doctorName, coveredFor }) => ({
  id,
  openedAt,
  timezone,
  doctor: { id: doctorId, fullName: doctorName },
  coveredFor,
});

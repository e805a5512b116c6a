import { sql } from 'kysely';
import { addDays, DAY, daysBetween, offsetAt } from '../../rules/calendar.js';
import { instantAt } from '../../rules/hours.js';
import { checkRunsClinic } from '../access/sites.js';
import { requireClinic } from '../schedule/closures.js';

const NO_CASES = {
  visits: 0,
  noShows: 0,
  medianWaitMinutes: null,
  forecastHeld: null,
  medianReplyMinutes: null,
};

const minutesIn = interval => sql`date_part('epoch', ${interval}) / 60`;

const medianOf = minutes =>
  sql`round((percentile_cont(0.5) within group (order by ${minutes}))::numeric, 1)::float8`;

// The instants at which the range begins and ends, by the clinic's clock.
const boundsOf = ({ timezone }, { from, to }) =>
  [from, addDays(to, 1)].map(date => instantAt(timezone, date, 0));

// Each day's offset from UTC at noon, in seconds. The database may not know the zone by its name.
const offsetsOf = ({ timezone }, { from, to }) =>
  Array.from(
    { length: daysBetween(from, to) + 1 },
    (_, days) => offsetAt(timezone, instantAt(timezone, addDays(from, days), 12 * 60)) / 1000,
  );

// A row for the clinic, one for each doctor and one for each hour of arrival, as its `part` says.
// A call has no arrival, so it counts as a visit and has no wait. A sibling who entered the queue
// later has waited since the family checked in.
async function visitFigures(db, clinic, range) {
  const [start, end] = boundsOf(clinic, range);
  const { rows } = await sql`
    select doctor_id, hour,
      case when grouping(doctor_id) = 0 then 'doctor' when grouping(hour) = 0 then 'hour'
        else 'clinic' end as part,
      count(*) filter (where status = 'completed')::int as visits,
      count(*) filter (where status = 'no_show')::int as no_shows,
      ${medianOf(sql`wait`)} as median_wait_minutes, avg(held::int)::float8 as forecast_held
    from (
      select doctor_id, status, ${minutesIn(sql`called_at - arrival`)} as wait,
        (floor((date_part('epoch', arrival)
          + (${offsetsOf(clinic, range)}::int[])[date - ${range.from}::date + 1]) / 3600)::int % 24) as hour,
        called_at between earliest_at and latest_at as held
      from appointments a
      left join lateral (
        select checked_in_at, earliest_at, latest_at
        from check_in_forecasts where appointment_id = a.id limit 1) given on true
      cross join lateral (select case when type = 'clinic'
        then coalesce(arrived_at, least(checked_in_at, entered_at)) end as arrival) came
      where clinic_id = ${clinic.id} and date between ${range.from} and ${range.to}
        and starts_at between ${new Date(start - DAY)} and ${new Date(end + DAY)}
        and status in ('in_consult', 'completed', 'no_show')
    ) seen
    group by grouping sets ((), (doctor_id), (hour))
    order by hour`.execute(db);
  return rows;
}

async function replyFigures(db, clinic, range) {
  const [start, end] = boundsOf(clinic, range).map(instant => new Date(instant));
  const { rows } = await sql`
    select doctor_id, case when grouping(doctor_id) = 0 then 'doctor' else 'clinic' end as part,
      ${medianOf(minutesIn(sql`replied_at - asked_at`))} as median_reply_minutes
    from reply_times where clinic_id = ${clinic.id} and replied_at >= ${start} and replied_at < ${end}
    group by rollup (doctor_id)`.execute(db);
  return rows;
}

function figuresOf(rows) {
  const { part, doctorId, hour, ...figures } = Object.assign({}, NO_CASES, ...rows);
  return figures;
}

export async function readNumbers(db, actor, clinicId, range) {
  const clinic = await requireClinic(db, clinicId);
  checkRunsClinic(actor, clinic);

  const rows = [
    ...(await visitFigures(db, clinic, range)),
    ...(await replyFigures(db, clinic, range)),
  ];
  const doctors = await db
    .selectFrom('users')
    .select(['id as doctorId', 'fullName as doctorName'])
    .where(sql`id = any(${rows.flatMap(row => row.doctorId ?? [])})`)
    .orderBy('searchName')
    .execute();
  return {
    ...figuresOf(rows.filter(row => row.part === 'clinic')),
    byDoctor: doctors.map(doctor => ({
      ...doctor,
      ...figuresOf(rows.filter(row => row.doctorId === doctor.doctorId)),
    })),
    byHour: rows
      .filter(row => row.part === 'hour' && row.medianWaitMinutes !== null)
      .map(({ hour, medianWaitMinutes }) => ({ hour, medianWaitMinutes })),
  };
}

import { dateIn } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';

// Today at a doctor's own clinic. For a family it is the latest date that any clinic has reached.
export async function todayFor(db, actor) {
  const clinics = await db
    .selectFrom('clinics')
    .select('timezone')
    .distinct()
    .$if(Boolean(actor.clinicId), query => query.where('id', '=', actor.clinicId))
    .execute();
  const dates = clinics.map(({ timezone }) => dateIn(timezone, Date.now()));
  return dates.sort().at(-1) ?? dateIn('UTC', Date.now());
}

// A document may be older than the child, as a scan from the pregnancy is.
export function checkRecordDate({ occurredOn, kind }, child, today) {
  if (occurredOn > today) throw invalid({ occurredOn: msg('The date cannot be in the future.') });
  if (occurredOn < child.dateOfBirth && kind !== 'document') {
    throw invalid({ occurredOn: msg('This is before the child was born. Check the year.') });
  }
}

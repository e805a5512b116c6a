// A merge cannot be undone, so it never guesses that two entries are one child.
import { QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { differencesOf } from '../../rules/likeness.js';
import { msg } from '../../rules/text.js';
import { chartsOf } from '../access/ways-in.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { Refusal } from '../http/refusal.js';

// A merge that is sent again, as after a lost reply, has nothing left to do.
export const wasMerged = (db, table, id, mergedInto) =>
  db
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and({ id, mergedInto }))
    .executeTakeFirst();

export async function wereToldApart(db, one, other) {
  const [childId, otherId] = [one.id, other.id].sort();
  const marks = db.selectFrom('distinctChildren').selectAll();
  return Boolean(await marks.where(eb => eb.and({ childId, otherId })).executeTakeFirst());
}

export async function reasonToBeTwo(db, one, other) {
  const differs = differencesOf(one, other);
  if (differs.chartNumber) return msg('The chart numbers differ, so these are two children.');
  if (differs.dateOfBirth) {
    return msg('The birth dates differ. If this is one child, correct the wrong date first.');
  }
  if (await wereToldApart(db, one, other)) {
    return msg('These were marked as two children. If that was a mistake, undo it first.');
  }
  return null;
}

const isQueued = visit => QUEUED_STATUSES.includes(visit.status);

const clash = (one, other) =>
  (isQueued(one) && isQueued(other)) ||
  (one.startsAt < other.endsAt && other.startsAt < one.endsAt);

async function haveVisitsAtOneTime(db, one, other) {
  const visits = await db
    .selectFrom('appointments as a')
    .select(['a.childId', 'a.status', 'a.startsAt', 'a.endsAt'])
    .where('a.childId', 'in', [one.id, other.id])
    .where(await upcomingCondition(db))
    .execute();
  return visits.some(visit =>
    visits.some(next => next.childId !== visit.childId && clash(visit, next)),
  );
}

export async function checkMayBeOneChild(db, one, other) {
  const reason = await reasonToBeTwo(db, one, other);
  if (reason) throw new Refusal('wrong_status', reason);
  if (await haveVisitsAtOneTime(db, one, other)) {
    throw new Refusal(
      'child_busy',
      msg('Both entries have a visit at the same time. Cancel one of the visits first.'),
    );
  }
}

// Why only an admin may merge these two. `access/effects.js` has the words for each.
export async function doubtsAbout(db, one, other) {
  const differs = differencesOf(one, other);
  const charts = await chartsOf(db, [one.id, other.id]);
  return [
    differs.firstName && 'first_names',
    differs.sex && 'sexes',
    charts.every(chart => chart.hasDoctorsEntry) && 'both_charts',
  ].filter(Boolean);
}

// A doctor has one queue a day. Each of their sites sees its own part of it, by its own clock.
import { addDays, dateIn, earliestToday, minutesOf } from '../../rules/calendar.js';
import { instantAt, workingBlocksOn } from '../../rules/hours.js';
import { sitesOf } from './doctors.js';
import { scheduleOf } from './hours.js';

// The doctor with the id and zone of one of their sites in place of their own clinic's.
export function atSite(doctor, clinicId) {
  const site = sitesOf(doctor).find(({ id }) => id === clinicId);
  return site ? { ...doctor, clinicId: site.id, timezone: site.timezone } : doctor;
}

// The site whose hours of today are nearest to this moment, if there is one.
async function presentSiteId(db, doctor) {
  const now = Date.now();
  const from = earliestToday(now);
  const schedule = await scheduleOf(db, doctor.id, from, addDays(from, 2));
  const blocks = sitesOf(doctor).flatMap(({ id, timezone }) => {
    const date = dateIn(timezone, now);
    const instantOf = time => instantAt(timezone, date, minutesOf(time));
    return workingBlocksOn(schedule, date)
      .filter(block => block.clinicId === id)
      .map(({ start, end }) => ({
        id,
        away: Math.max(instantOf(start) - now, now - instantOf(end)),
      }));
  });
  return blocks.sort((one, other) => one.away - other.away)[0]?.id;
}

// The doctor at the site that matters to this user: a desk's own clinic, or else where they are now.
export async function atSiteFor(db, actor, doctor) {
  if (doctor.otherSites.length === 0) return doctor;
  return atSite(doctor, actor.role === 'staff' ? actor.clinicId : await presentSiteId(db, doctor));
}

import { addDays, dateIn } from '../../rules/calendar.js';
import { FOLLOW_UP_NOTICE_DAYS } from '../../rules/follow-ups.js';
import { lockChild } from '../children/children.js';
import { selectOpenFollowUps } from './view.js';

const lastDateToAnnounce = timezone => addDays(dateIn(timezone, Date.now()), FOLLOW_UP_NOTICE_DAYS);

const selectUnannounced = db => selectOpenFollowUps(db).where(eb => eb.not(eb.ref('isAnnounced')));

// Tells a family of the follow-ups that are near. The caller holds the child's lock.
export async function announceFollowUpsOf(trx, childId) {
  const rows = await selectUnannounced(trx)
    .select('clinic.timezone')
    .where('f.childId', '=', childId)
    .execute();
  for (const followUp of rows.filter(row => row.dueOn <= lastDateToAnnounce(row.timezone))) {
    const { id } = followUp;
    await trx.updateTable('followUps').set({ isAnnounced: true }).where('id', '=', id).execute();
    await trx.publish('follow_up.near', { followUp });
  }
}

export async function announceFollowUps({ db, transaction }) {
  for (const clinic of await db.selectFrom('clinics').select(['id', 'timezone']).execute()) {
    const near = await selectUnannounced(db)
      .clearSelect()
      .select('f.childId')
      .where('f.clinicId', '=', clinic.id)
      .where('f.dueOn', '<=', lastDateToAnnounce(clinic.timezone))
      .execute();
    for (const { childId } of near) {
      await transaction(async trx => {
        await lockChild(trx, childId);
        await announceFollowUpsOf(trx, childId);
      });
    }
  }
}

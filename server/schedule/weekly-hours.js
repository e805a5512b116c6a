import { createHash } from 'node:crypto';
import { overlapProblem } from '../../rules/schemas/schedule.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { selectDoctors, worksAt } from '../clinics/doctors.js';
import { weeklyBlocksOf } from '../clinics/hours.js';
import { byId } from '../database/batching.js';
import { invalid, Refusal } from '../http/refusal.js';
import { changeSchedule, strandedReply } from './changes.js';

// Gives the `blocks`, and their `version`, which changes whenever they do.
export async function readHours(db, doctorId) {
  const blocks = (await weeklyBlocksOf(db, doctorId)).map(({ timezone, ...block }) => block);
  const content = blocks
    .map(block => JSON.stringify(block))
    .sort()
    .join();
  return { blocks, version: createHash('sha256').update(content).digest('base64url').slice(0, 16) };
}

// Gives the blocks with their clinic's id and zone, or refuses them.
async function placeBlocks(trx, doctor, blocks) {
  const clinics = byId(await trx.selectFrom('clinics').select(['id', 'timezone']).execute());
  const placed = blocks.map((block, index) => {
    const clinic = clinics.get(block.clinicId ?? doctor.clinicId);
    if (!clinic) throw invalid({ [`blocks.${index}.clinicId`]: msg('Choose one of the clinics.') });
    return { ...block, clinicId: clinic.id, timezone: clinic.timezone };
  });
  const problem = overlapProblem(placed, Date.now());
  if (problem) throw invalid({ [`blocks.${problem.index}.start`]: problem.message });
  return placed;
}

// Call it after changing a clinic's time zone, which shifts its hours against other sites'.
export async function checkHoursInNewZone(trx, clinicId) {
  for (const doctor of await selectDoctors(trx).where(worksAt(clinicId)).execute()) {
    if (!overlapProblem(await weeklyBlocksOf(trx, doctor.id), Date.now())) continue;
    throw invalid({
      timezone: msg(
        'In this zone, the hours of {{doctor}} would overlap those at another clinic. Change the hours first.',
        { doctor: doctor.fullName },
      ),
    });
  }
}

export async function setWeeklyHours(context, actor, doctorId, { blocks, version }) {
  const { result, stranded } = await changeSchedule(
    context,
    actor,
    doctorId,
    async (trx, doctor) => {
      if (version !== undefined && version !== (await readHours(trx, doctorId)).version) {
        throw new Refusal(
          'changed',
          msg('Someone else has just changed these hours. Check them and try again.'),
        );
      }
      const placed = await placeBlocks(trx, doctor, blocks);
      // Such hours name no clinic, so that they follow a doctor whom an admin moves to another.
      const isAllAtOwnClinic = placed.every(block => block.clinicId === doctor.clinicId);
      const rows = placed.map(({ timezone, clinicId, ...block }) => ({
        ...block,
        doctorId,
        clinicId: isAllAtOwnClinic ? null : clinicId,
      }));
      await trx.deleteFrom('availability').where('doctorId', '=', doctorId).execute();
      if (rows.length > 0) await trx.insertInto('availability').values(rows).execute();
      await audit(trx, actor, 'hours.changed', { subjectId: doctorId });
      return readHours(trx, doctorId);
    },
  );
  return { ...result, ...(await strandedReply(context, actor, stranded)) };
}

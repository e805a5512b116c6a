import { MINUTE } from '../../rules/calendar.js';
import { changeAccess } from '../access/gate.js';
import { latestClinicDate } from '../children/children.js';
import { planImport } from './plan.js';
import { createReport } from './report.js';
import { writePlan } from './write.js';

// The largest file can take longer than a connection may usually stay silent.
const MAX_SILENCE_MS = 10 * MINUTE;

// Each chunk is a short transaction, so that other requests get their turn. An import that is cut
// off keeps its finished chunks, and running it again adds the rest.
export async function importFamilies(context, { actor, query, ...upload }) {
  const { db, settings } = context;
  const { chunks, ...rows } = await context.readSpreadsheet('families', upload, {
    fields: query.columns?.split(','),
    dateOrder: query.dateOrder,
    today: await latestClinicDate(db),
    settings: { PHONE_REGION: settings.PHONE_REGION },
  });

  upload.response.setTimeout(MAX_SILENCE_MS);

  // The lock keeps two imports, or an import and the desk, from adding one family twice.
  const save = (families, progress) =>
    changeAccess(context, async trx => {
      const plan = await planImport(trx, families);
      await writePlan(trx, actor, plan);
      await trx.publish('import.progressed', { userId: actor.id, ...progress });
      return plan;
    });

  const { report, count } = createReport(rows);
  for (const [index, chunk] of chunks.entries()) {
    const families = JSON.parse(chunk);
    const progress = { done: index + 1, total: chunks.length };
    count(await (query.dryRun ? planImport(db, families) : save(families, progress)));
  }
  return report;
}

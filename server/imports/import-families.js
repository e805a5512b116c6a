import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { changeAccess } from '../access/gate.js';
import { latestClinicDate } from '../children/children.js';
import { refusalFor, routePatternOf } from '../http/failures.js';
import { readerLanguage } from '../http/language.js';
import { Refusal } from '../http/refusal.js';
import { planImport } from './plan.js';
import { createReport } from './report.js';
import { writePlan } from './write.js';

// The largest file can take longer than a connection may usually stay silent.
const MAX_SILENCE_MS = 10 * MINUTE;

const rowsOf = ({ outcomes }) =>
  outcomes.filter(({ status }) => status !== 'rejected').flatMap(({ child }) => child.rows).length;

function cutOff({ code, text: cause, retryAfterSeconds }, rows, totalRows) {
  const message = msg(
    'The import stopped with {{rows, number}} of {{totalRows, number}} rows in. {{cause}}',
    { rows, totalRows, cause },
  );
  return new Refusal(code, message, { fields: { file: message }, retryAfterSeconds });
}

// Each chunk is a short transaction, so that other requests get their turn. An import that is cut
// off keeps its finished chunks, and running it again adds the rest.
export async function importFamilies(context, { actor, query, request, response }) {
  const { db, settings, log } = context;
  const { chunks, totalRows, ...file } = await context.readSpreadsheet(
    'families',
    { request, response },
    {
      fields: query.columns?.split(','),
      dateOrder: query.dateOrder,
      today: await latestClinicDate(db),
      settings: { PHONE_REGION: settings.PHONE_REGION },
    },
  );
  response.setTimeout(MAX_SILENCE_MS);

  const run = { importId: randomUUID(), addedGuardianIds: new Set() };
  const report = createReport(file, { language: readerLanguage(request), fromRow: query.fromRow });
  let rows = 0;

  // The lock keeps two imports, or an import and the desk, from adding one family twice.
  const save = (chunk, done) =>
    changeAccess(context, async trx => {
      const plan = await planImport(trx, JSON.parse(chunk), { ...run, lock: true });
      await writePlan(trx, actor, plan, run.importId);
      const progress = { done, total: chunks.length, rows: rows + rowsOf(plan), totalRows };
      await trx.publish('import.progressed', { userId: actor.id, progress });
      return plan;
    }).catch(error => {
      throw cutOff(refusalFor(error, log, routePatternOf(request)), rows, totalRows);
    });

  for (const [index, blob] of chunks.entries()) {
    const chunk = await blob.text();
    const plan = await (query.dryRun
      ? planImport(db, JSON.parse(chunk), run)
      : save(chunk, index + 1));
    for (const { id, isNew } of plan.guardians) if (isNew) run.addedGuardianIds.add(id);
    rows += rowsOf(plan);
    report.count(plan);
  }
  return report.finish();
}

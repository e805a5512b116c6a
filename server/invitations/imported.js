// Families from a spreadsheet get no access and no mail until the desk invites them.
import { sql } from 'kysely';
import { changeAccess, isProtected } from '../access/approvals.js';
import { childIdsOf } from '../access/guardians.js';
import { Refusal } from '../http/refusal.js';
import { newInvitationCode } from './codes.js';
import { insertInvitation } from './issue.js';

// Each batch is a short transaction, so that other requests get their turn.
const BATCH = 200;

const selectImported = db =>
  db.selectFrom('users').where('imported', '=', sql.lit(true)).where('deletedAt', 'is', null);

export const countUninvited = db =>
  selectImported(db)
    .select([
      sql`count(email)::int`.as('withAddress'),
      sql`(count(*) - count(email))::int`.as('withoutAddress'),
    ])
    .executeTakeFirstOrThrow();

async function inviteBatch(trx, actor, secrets) {
  const { rows: families } = await sql`
    update users set imported = false
    where id = any(array${selectImported(trx).select('id').where('email', 'is not', null).limit(secrets.length)})
    returning id, full_name, email, kept_by_desk, exists (
      select from unnest(${childIdsOf(sql.ref('users.id'))}) own (id)
      where ${isProtected(sql.ref('own.id'))}) as needs_approval`.execute(trx);
  return Promise.all(
    families.map(({ needsApproval, ...family }, index) =>
      insertInvitation(trx, actor, {
        family,
        email: family.email,
        needsApproval,
        ...secrets[index],
      }),
    ),
  );
}

// Mails each a code. A run that was cut off can be repeated, and invites nobody twice.
export async function inviteImported(context, actor) {
  if (!context.mail.available) {
    const message = 'This practice sends no mail. Open each family to print its invitation.';
    throw new Refusal('wrong_status', message);
  }
  const outcome = { invited: 0, needApproval: 0 };
  for (let left = (await countUninvited(context.db)).withAddress; left > 0; left -= BATCH) {
    const secrets = [];
    // One at a time: uploads and downloads share the threads that hash.
    while (secrets.length < Math.min(left, BATCH)) secrets.push(await newInvitationCode());
    const made = await changeAccess(context, trx => inviteBatch(trx, actor, secrets));
    outcome.invited += made.length;
    outcome.needApproval += made.filter(({ approvalId }) => approvalId).length;
  }
  return { ...outcome, withoutAddress: (await countUninvited(context.db)).withoutAddress };
}

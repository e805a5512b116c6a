// Families from a spreadsheet get no access and no mail until the desk invites them.
import { sql } from 'kysely';
import { PRINTED_INVITATIONS } from '../../rules/imports.js';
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

// One at a time: uploads and downloads share the threads that hash.
async function newCodes(count) {
  const secrets = [];
  while (secrets.length < count) secrets.push(await newInvitationCode());
  return secrets;
}

// `selected` is a query of imported families.
async function inviteBatch(trx, actor, selected, secrets) {
  const { rows: families } = await sql`
    update users set imported = false
    where id = any(array${selected.select('id').limit(secrets.length)})
    returning id, full_name, email, kept_by_desk, exists (
      select from unnest(${childIdsOf(sql.ref('users.id'))}) own (id)
      where ${isProtected(sql.ref('own.id'))}) as needs_approval`.execute(trx);
  return Promise.all(
    families.map(async ({ needsApproval, ...family }, index) => {
      const offer = { family, email: family.email, needsApproval, ...secrets[index] };
      return { ...(await insertInvitation(trx, actor, offer)), fullName: family.fullName };
    }),
  );
}

// Mails each a code. A run that was cut off can be repeated, and invites nobody twice.
export async function inviteImported(context, actor) {
  if (!context.mail.available) {
    const message = 'This practice sends no mail. Print the invitations instead.';
    throw new Refusal('wrong_status', message);
  }
  const outcome = { invited: 0, needApproval: 0 };
  for (let left = (await countUninvited(context.db)).withAddress; left > 0; left -= BATCH) {
    const secrets = await newCodes(Math.min(left, BATCH));
    const made = await changeAccess(context, trx =>
      inviteBatch(trx, actor, selectImported(trx).where('email', 'is not', null), secrets),
    );
    outcome.invited += made.length;
    outcome.needApproval += made.filter(({ approvalId }) => approvalId).length;
  }
  return { ...outcome, withoutAddress: (await countUninvited(context.db)).withoutAddress };
}

// Gives the codes of the next families that no mail can reach, for the desk to print.
export async function inviteOnPaper(context, actor) {
  const { withAddress, withoutAddress } = await countUninvited(context.db);
  const sendsMail = context.mail.available;
  const left = sendsMail ? withoutAddress : withAddress + withoutAddress;
  const secrets = await newCodes(Math.min(left, PRINTED_INVITATIONS));
  const made = await changeAccess(context, trx => {
    const selected = selectImported(trx).$if(sendsMail, query => query.where('email', 'is', null));
    return inviteBatch(trx, actor, selected, secrets);
  });
  return made.sort((one, other) => one.fullName.localeCompare(other.fullName));
}

// Families from a spreadsheet get no access and no mail until the desk invites them.
import { sql } from 'kysely';
import { PRINTED_INVITATIONS } from '../../rules/imports.js';
import { changeAccess, isProtected } from '../access/approvals.js';
import { childIdsOf, guardianIdsOf } from '../access/guardians.js';
import { Refusal } from '../http/refusal.js';
import { newInvitationCode } from './codes.js';
import { insertInvitation } from './issue.js';

// Each batch is a short transaction, so that other requests get their turn.
const BATCH = 200;

// The families that wait: an imported one for its place, and one on the app for imported children.
const waiting = sql`(
  select id, email, null::uuid[] as child_ids from users where imported and deleted_at is null
  union all
  select guardian_id, (select email from users where id = guardian_id), array_agg(id) from children
  where uninvited and deleted_at is null and cardinality(${guardianIdsOf(sql.ref('children.id'))}) = 0
  group by guardian_id)`;

export async function countUninvited(db) {
  const { rows } = await sql`
    select count(email)::int as with_address, (count(*) - count(email))::int as without_address
    from ${waiting} waiting`.execute(db);
  return rows[0];
}

// One at a time: uploads and downloads share the threads that hash.
async function newCodes(count) {
  const secrets = [];
  while (secrets.length < count) secrets.push(await newInvitationCode());
  return secrets;
}

// `condition` chooses among the families that wait.
async function inviteBatch(trx, actor, condition, secrets) {
  const { rows } = await sql`
    select users.id, full_name, users.email, kept_by_desk,
      (select json_agg(json_build_object('id', id, 'fullName', full_name))
        from children where id = any(child_ids)) as children,
      exists (
        select from unnest(coalesce(child_ids, ${childIdsOf(sql.ref('users.id'))})) own (id)
        where ${isProtected(sql.ref('own.id'))}) as needs_approval
    from (select * from ${waiting} waiting where ${condition} limit ${secrets.length}) batch
    join users using (id)`.execute(trx);
  const placeIds = rows.filter(({ children }) => !children).map(({ id }) => id);
  const childIds = rows.flatMap(({ children }) => children ?? []).map(({ id }) => id);
  await sql`update users set imported = false where id = any(${placeIds})`.execute(trx);
  await sql`update children set uninvited = false where id = any(${childIds})`.execute(trx);
  return Promise.all(
    rows.map(async ({ needsApproval, children, ...family }, index) => {
      const offer = { family, children, email: family.email, needsApproval };
      const invitation = await insertInvitation(trx, actor, { ...offer, ...secrets[index] });
      return { ...invitation, fullName: family.fullName };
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
      inviteBatch(trx, actor, sql`email is not null`, secrets),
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
  const condition = sendsMail ? sql`email is null` : sql`true`;
  const made = await changeAccess(context, trx => inviteBatch(trx, actor, condition, secrets));
  return made.sort((one, other) => one.fullName.localeCompare(other.fullName));
}

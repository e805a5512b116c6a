// Families from a spreadsheet get no access and no mail until the desk invites them.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { PRINTED_INVITATIONS } from '../../rules/imports.js';
import { msg } from '../../rules/text.js';
import { changeAccess, passGate } from '../access/gate.js';
import { guardianIdsOf } from '../access/guardians.js';
import { byId } from '../database/batching.js';
import { Refusal } from '../http/refusal.js';
import { newInvitationCode } from './codes.js';
import { storeInvitation } from './issue.js';
import { bulkDeadlineFor, extendApprovals } from './mailed.js';
import { selectOpenInvitations } from './store.js';
import { withWordings } from './wordings.js';

// Each batch is a short transaction, so that other requests get their turn.
const BATCH = 200;

// The families that wait: an imported one for its place, and one on the app for imported children.
const waiting = sql`(
  select id, email, null::uuid[] as child_ids from users where imported and deleted_at is null
  union all
  select guardian_id, (select email from users where id = guardian_id), array_agg(id) from children
  where uninvited and deleted_at is null and guardian_id <> all(${guardianIdsOf(sql.ref('children.id'))})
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
async function inviteBatch(trx, actor, condition, secrets, bulkDeadline) {
  const { rows } = await sql`
    select users.*,
      (select json_agg(json_build_object('id', id, 'fullName', full_name))
        from children where id = any(child_ids)) as children
    from (select * from ${waiting} waiting where ${condition} limit ${secrets.length}) batch
    join users using (id)`.execute(trx);
  const placeIds = rows.filter(({ children }) => !children).map(({ id }) => id);
  const childIds = rows.flatMap(({ children }) => children ?? []).map(({ id }) => id);
  let stored;
  async function work() {
    await sql`update users set imported = false where id = any(${placeIds})`.execute(trx);
    await sql`update children set uninvited = false where id = any(${childIds})`.execute(trx);
    stored = await Promise.all(
      rows.map(({ children, ...family }, index) => {
        const offer = { family, children, email: family.email, fromImport: true, bulkDeadline };
        return storeInvitation(trx, actor, { ...offer, ...secrets[index] });
      }),
    );
  }
  const details = { guardianIds: placeIds, childIds };
  await passGate(trx, actor, { kind: 'invitation', details, work });
  const ids = stored.map(({ invitation }) => invitation.id);
  if (bulkDeadline) await extendApprovals(trx, ids);
  const saved = byId(
    await selectOpenInvitations(trx)
      .where(sql`invitations.id = any(${ids})`)
      .execute(),
  );
  return Promise.all(
    stored.map(async ({ invitation, announce }, index) => {
      const { approvalId } = saved.get(invitation.id);
      await announce(Boolean(approvalId));
      return { ...invitation, approvalId, fullName: rows[index].fullName };
    }),
  );
}

// Mails each a code. A run that was cut off can be repeated, and invites nobody twice.
export async function inviteImported(context, actor) {
  if (!context.mail.available) {
    const message = msg('This practice does not send email. Print the invitations instead.');
    throw new Refusal('wrong_status', message);
  }
  const outcome = { invited: 0, needApproval: 0 };
  await context.takeBackUnsentInvitations();
  const { withAddress } = await countUninvited(context.db);
  const deadline = await bulkDeadlineFor(context, withAddress);
  for (let left = withAddress; left > 0; left -= BATCH) {
    const secrets = await newCodes(Math.min(left, BATCH));
    const made = await changeAccess(context, trx =>
      inviteBatch(trx, actor, sql`email is not null`, secrets, deadline),
    );
    outcome.invited += made.length;
    outcome.needApproval += made.filter(({ approvalId }) => approvalId).length;
  }
  return { ...outcome, withoutAddress: (await countUninvited(context.db)).withoutAddress };
}

// Only hashes are stored, so a batch whose reply was lost gets new codes.
async function renewCodes(trx, actor, printId, secrets) {
  const ofFamily = column =>
    sql`(select ${sql.ref(column)} from users where id = coalesce(invitations.guardian_id,
    (select guardian_id from children where id = invitations.child_ids[1])))`.as(column);
  const lost = await selectOpenInvitations(trx)
    .select([ofFamily('fullName'), ofFamily('language')])
    .where(eb => eb.and({ printId, invitedBy: actor.id }))
    .execute();
  return Promise.all(
    lost.map(async ({ id, expiresAt, approvalId, fullName, language }, index) => {
      const { code, codeDigest } = secrets[index];
      await trx.updateTable('invitations').set({ codeDigest }).where('id', '=', id).execute();
      return { id, code, expiresAt, approvalId, fullName, language };
    }),
  );
}

// Gives the codes of the next families that no mail can reach, for the desk to print.
export async function inviteOnPaper(context, actor, { clientId = randomUUID() }) {
  const secrets = await newCodes(PRINTED_INVITATIONS);
  const condition = context.mail.available ? sql`email is null` : sql`true`;
  const slips = await changeAccess(context, async trx => {
    const renewed = await renewCodes(trx, actor, clientId, secrets);
    if (renewed.length > 0) return renewed;
    const made = await inviteBatch(trx, actor, condition, secrets);
    const ids = made.map(({ id }) => id);
    await sql`update invitations set print_id = ${clientId} where id = any(${ids})`.execute(trx);
    return made;
  });
  slips.sort((one, other) => one.fullName.localeCompare(other.fullName));
  return withWordings(context.db, slips);
}

// The desk may have added a child to the wrong family. So an answer about one child opens only
// those who were entered on the same occasion. Each of the others takes an answer of its own.
import { sql } from 'kysely';
import { HOUR } from '../../rules/calendar.js';
import { dropLink, settleMainGuardian } from './guardianships.js';
import { insertInvitation } from './issue.js';

const SAME_OCCASION = HOUR;

// Call it before `inviteeId` takes `place`, the desk's entry that `invitation` offers.
export async function holdBackLateEntries(trx, { invitation, place, inviteeId, namedChild }) {
  if (invitation.kind !== 'family') return;
  const { rows: links } = await sql`
    select child_id, since, approved_by from guardianships
    where guardian_id = ${place.id}`.execute(trx);
  const linkOf = child => links.find(link => link.childId === child.id);
  const occasion = linkOf(namedChild)?.since;
  const inviter = { id: invitation.invitedBy, role: 'staff' };
  for (const child of invitation.children) {
    const link = linkOf(child);
    if (!link || link.approvedBy || Math.abs(link.since - occasion) <= SAME_OCCASION) continue;
    await dropLink(trx, child.id, place.id);
    await settleMainGuardian(trx, child.id);
    const { approvalId, fromImport } = invitation;
    await insertInvitation(trx, inviter, {
      family: place,
      children: [child],
      inviteeId,
      approvalId,
      fromImport,
    });
  }
}

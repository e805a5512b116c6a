import { sql } from 'kysely';
import { nameInWords } from '../../rules/stand-in-name.js';
import { seesInvitationAddress, seesOthersContacts } from '../access/access.js';
import { selectOpenApprovals } from '../access/approvals.js';
import { usesApp } from '../access/families.js';
import { guardiansOfChild } from '../access/guardians.js';
import { removalsFrom, removalView } from '../access/removals.js';
import { peopleAmong } from '../access/ways-in.js';
import { findUser } from '../users/users.js';
import { invitationsWaitingFor } from './accept.js';
import { namesAnyOf, selectOpenInvitations } from './store.js';

// What waits for the actor's confirmed address. It names nobody: the address may be mistyped.
export async function listWaiting(db, actor) {
  const waiting = await invitationsWaitingFor(db, await findUser(db, actor.id));
  // Of several to one place, a usable one stands for them all.
  const byOffer = new Map();
  for (const invitation of waiting) {
    const offer = invitation.guardianId ?? invitation.id;
    if (!byOffer.get(offer)?.isUsable) byOffer.set(offer, invitation);
  }
  return [...byOffer.values()].map(({ id, byDesk, createdAt, expiresAt, isUsable }) => ({
    id,
    byDesk,
    createdAt,
    expiresAt,
    needsApproval: !isUsable,
  }));
}

// "Who has access": a child's guardians, and the invitations that could add to them.
export async function listAccess(db, actor, child) {
  const guardians = await guardiansOfChild(db, child.id);
  const isPlace = sql`invitations.guardian_id = any(${guardians.map(({ id }) => id)})`;
  const open = selectOpenInvitations(db).where(sql`(${namesAnyOf([child.id])} or ${isPlace})`);
  const invitations = actor.role === 'doctor' ? [] : await open.execute();
  const people = await peopleAmong(db, [
    ...guardians.flatMap(({ addedBy, approvedBy }) => [addedBy, approvedBy]),
    ...invitations.map(({ invitedBy }) => invitedBy),
  ]);
  const removals = selectOpenApprovals(db)
    .where('kind', '=', 'removal')
    .where(sql`details ->> 'childId' = ${child.id}`);
  // A guardian is not warned of a removal that is still to be decided.
  const asked = actor.role === 'staff' ? await removals.execute() : [];
  const removed = await removalsFrom(db, [child.id]);

  const guardianView = guardian => ({
    id: guardian.id,
    fullName: nameInWords(guardian.fullName),
    isMain: guardian.id === child.guardianId,
    usesApp: usesApp(guardian),
    addedBy: guardian.addedBy,
    addedByName: people.get(guardian.addedBy).fullName,
    addedByDesk: people.get(guardian.addedBy).role !== 'guardian',
    approvedByName: people.get(guardian.approvedBy)?.fullName ?? null,
    since: guardian.since,
    ...(seesOthersContacts(actor) && {
      email: guardian.email,
      phone: guardian.phone,
      secondPhone: guardian.secondPhone,
      homeAddress: guardian.homeAddress,
      removalAsked: asked.some(({ details }) => details.guardianId === guardian.id),
    }),
  });
  const invitationView = invitation => ({
    id: invitation.id,
    kind: invitation.kind,
    email: seesInvitationAddress(actor, invitation) ? invitation.email : null,
    guardianId: invitation.guardianId,
    invitedBy: invitation.invitedBy,
    invitedByName: people.get(invitation.invitedBy)?.fullName ?? null,
    byDesk: invitation.byDesk,
    createdAt: invitation.createdAt,
    expiresAt: invitation.expiresAt,
    awaitsMail: invitation.awaitsMail && invitation.fromImport,
    needsApproval: Boolean(invitation.approvalId && !invitation.approvedBy),
  });
  return {
    items: guardians.map(guardianView).sort((one, other) => other.isMain - one.isMain),
    invitations: invitations.map(invitationView),
    ...(actor.role === 'staff' && { removed: removed.map(removalView) }),
    ...(actor.id === child.guardianId && removed.length > 0 && { hasRemovals: true }),
  };
}

// Who may see what is decided here and nowhere else.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { forbidden, invalid, notFound, Refusal } from '../http/refusal.js';
import { childIdsOf, guardianIdsColumn } from './guardians.js';

const isOwn = (actor, thing) => actor.role === 'guardian' && thing.guardianIds?.includes(actor.id);
const isMain = (actor, child) => isOwn(actor, child) && child.guardianId === actor.id;
const isTheirDoctor = (actor, thing) => actor.role === 'doctor' && thing.doctorId === actor.id;
const isTheirDesk = (actor, thing) => actor.role === 'staff' && thing.clinicId === actor.clinicId;

// The doctors who treat a child: by any visit that was not cancelled, or by an entry of their own in
// the chart. The conditions stand outside the union, where PostgreSQL can use an index for them.
const doctorsOf = childId => sql`
  select doctor_id from (
    select child_id, doctor_id, status <> 'cancelled' as counts from appointments
    union all
    select child_id, author_id, author_role = 'doctor' and withdrawn_at is null from records
  ) ties where counts and ties.child_id = ${sql.ref(childId)}`;

// SQL conditions on a query of `children`.
export const hasAppointmentWith = doctorId =>
  sql`exists (${doctorsOf('children.id')} and ties.doctor_id = ${doctorId})`;
export const hasThreadWith = doctorId =>
  sql`exists (select from conversations where child_id = children.id and doctor_id = ${doctorId})`;

const CHILD_ACCESS = {
  // The name, the birth date and the guardian's contact.
  contact: (actor, child) => actor.role === 'staff' || CHILD_ACCESS.profile(actor, child),
  profile: (actor, child) =>
    CHILD_ACCESS.records(actor, child) || CHILD_ACCESS.consult(actor, child),
  // Someone who is no longer a doctor still has old visits and threads, so the role is checked too.
  records: (actor, child) =>
    isOwn(actor, child) || (actor.role === 'doctor' && child.hasAppointment),
  book: (actor, child) => isOwn(actor, child) || actor.role === 'staff',
  consult: (actor, child) => actor.role === 'doctor' && child.hasThread,
  // A pharmacy or an insurance card: of the guardians, only the one who entered it.
  paperwork: (actor, held) =>
    CHILD_ACCESS.contact(actor, held) && (actor.role !== 'guardian' || held.enteredBy === actor.id),
  edit: isOwn,
  // The photos of a visit go with it from one doctor to the next.
  visit: (actor, visit) => isOwn(actor, visit) || isTheirDoctor(actor, visit),
  // The desk corrects, moves and merges entries. `gate.js` says when it needs an admin.
  register: actor => actor.role === 'staff',
  invite: (actor, child) => isMain(actor, child) || actor.role === 'staff',
};

export function checkChild(actor, child, need) {
  if (!child || child.deletedAt) throw notFound(msg('This child could not be found.'));
  if (!CHILD_ACCESS[need](actor, child)) throw forbidden();
  return child;
}

// `lock` holds the child's row until the transaction ends.
export async function requireChild(db, actor, childId, need, { lock = false } = {}) {
  const child = await db
    .selectFrom('children')
    .selectAll()
    .select(guardianIdsColumn('children.id'))
    .$if(actor.role === 'doctor', query =>
      query.select([
        hasAppointmentWith(actor.id).as('hasAppointment'),
        hasThreadWith(actor.id).as('hasThread'),
      ]),
    )
    .where('id', '=', childId)
    .$if(lock, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  return checkChild(actor, child, need);
}

// The desk sees who a child is, and nothing clinical.
export const seesProfile = actor => actor.role !== 'staff';

// What the practice may change in a profile. Everything else is the family's.
const PRACTICE_EDITS = {
  staff: { need: 'register', fields: ['fullName', 'dateOfBirth', 'pharmacy', 'insuranceCardKeys'] },
  doctor: { need: 'records', fields: ['edits', 'noKnownAllergies'] },
};

export function needToChange(fields, actor) {
  const allowed = PRACTICE_EDITS[actor.role];
  return allowed && fields.every(field => allowed.fields.includes(field)) ? allowed.need : 'edit';
}

export const seesOthersContacts = actor => actor.role !== 'guardian';

export const seesInvitationAddress = (actor, { invitedBy }) =>
  actor.role === 'staff' || invitedBy === actor.id;

export function checkMayDelete(actor, child) {
  if (isMain(actor, child)) return;
  const message = msg(
    'Only the main parent or guardian can delete a child. You can give up your access under Who has access.',
  );
  throw new Refusal('forbidden', message);
}

// Anyone may leave. The main guardian removes the others, and the desk asks.
export function checkMayRemove(actor, child, guardianId) {
  if (actor.id !== guardianId && !CHILD_ACCESS.invite(actor, child)) throw forbidden();
}

// The desk and the main guardian withdraw an invitation, and its addressee declines it. `user` is
// the actor's whole row.
export function checkMayWithdraw(user, invitation, children) {
  const isAddressee =
    user.id === invitation.inviteeId || (user.emailProvenAt && user.email === invitation.email);
  const isMainOfAll = children.length > 0 && children.every(child => isMain(user, child));
  if (user.role !== 'staff' && !isAddressee && !isMainOfAll) throw forbidden();
}

// The family that a request is about: one's own, or the one that the desk names.
export function guardianIdFor(actor, guardianId) {
  if (actor.role === 'staff') {
    if (!guardianId) throw invalid({ guardianId: msg('Choose the family.') });
    return guardianId;
  }
  if (guardianId && guardianId !== actor.id) throw forbidden();
  return actor.id;
}

export const isParty = (actor, thing) =>
  isOwn(actor, thing) || isTheirDoctor(actor, thing) || isTheirDesk(actor, thing);

// A visit or a thread belongs to its family, its doctor and, if it names a clinic, that desk.
// A thread with a doctor names no clinic.
export function checkParty(actor, thing) {
  if (isParty(actor, thing)) return thing;
  throw forbidden();
}

// The same rule as a condition on a query of visits, as `a`.
export const isAppointmentOf = actor =>
  ({
    guardian: sql`a.child_id = any(${childIdsOf(actor.id)})`,
    doctor: sql`a.doctor_id = ${actor.id}`,
    staff: sql`a.clinic_id = ${actor.clinicId}`,
  })[actor.role];

// A thread is also its doctor's cover's. `actor` has been through `withCover`.
export const isThreadParty = (actor, thread) =>
  isParty(actor, thread) || Boolean(actor.coveredDoctorIds?.includes(thread.doctorId));

// The same rule as conditions on a query of conversations, as `c`: one for the actor's own inbox,
// and one for each that they cover. A thread belongs to a doctor or to a clinic, never both, so one
// index on whichever id it has serves both kinds of inbox.
export function inboxesOf(actor) {
  if (actor.role === 'guardian') return [sql`c.child_id = any(${childIdsOf(actor.id)})`];
  const ownerId = actor.role === 'doctor' ? actor.id : actor.clinicId;
  return [ownerId, ...(actor.coveredDoctorIds ?? [])].map(
    id => sql`coalesce(c.doctor_id, c.clinic_id) = ${id}`,
  );
}

// A thread opens the child's profile to its doctor, so only these can be in one. A family whose
// doctor has left may turn to any of that doctor's colleagues. It is a SQL array on a query of
// children, as `child`.
export const writableDoctorIds = sql`array(
  select child.primary_doctor_id
  union ${doctorsOf('child.id')}
  union select doctor_id from conversations where child_id = child.id
  union select colleague.id from conversations thread
    join users gone on gone.id = thread.doctor_id and not (gone.active and gone.role = 'doctor')
    join users colleague on colleague.role = 'doctor'
      and colleague.clinic_id = coalesce(gone.clinic_id, colleague.clinic_id)
    where thread.child_id = child.id)`;

export async function checkNewThread(db, childId, doctorId) {
  const { rows } = await sql`
    select from children child
    where id = ${childId} and ${doctorId} = any(${writableDoctorIds})`.execute(db);
  if (rows.length > 0) return;
  throw new Refusal(
    'forbidden',
    msg(
      "You can write to your child's primary doctor, or to a doctor your child has a visit with.",
    ),
  );
}

// A doctor's queue and hours are theirs, and the desk's at each of their sites.
export function checkWorksWith(actor, doctor) {
  const site = doctor.otherSites.find(({ id }) => id === actor.clinicId);
  checkParty(actor, { doctorId: doctor.id, clinicId: site?.id ?? doctor.clinicId });
  return doctor;
}

// A condition on a query of notices, as `n`. One about a child goes with the access to that child.
export const isNoticeOf = actor =>
  actor.role === 'guardian'
    ? sql`n.user_id = ${actor.id} and (n.child_id is null or n.child_id = any(${childIdsOf(actor.id)}))`
    : sql`n.user_id = ${actor.id}`;

export function checkOwner(actor, { userId }) {
  if (userId !== actor.id) throw forbidden();
}

export function checkUploader(actor, file) {
  if (!file) throw notFound(msg('This file could not be found.'));
  if (file.uploaderId !== actor.id) throw forbidden();
}

// Until it is attached a file is its uploader's. From then on it is seen by whoever sees a record,
// profile or thread that holds it, and is gone when they are. Gives that holder.
export function checkFile(actor, file, holders) {
  if (!file?.wasAttached) return checkUploader(actor, file);
  if (holders.length === 0) throw notFound(msg('This file could not be found.'));
  const holder = holders.find(({ need, ...thing }) =>
    need === 'thread' ? isThreadParty(actor, thing) : CHILD_ACCESS[need](actor, thing),
  );
  if (!holder) throw forbidden();
  return holder;
}

// Anything clinical in a chart is a doctor's.
export function checkMayWrite(actor, { kind, diagnosisCode, diagnosisTitle, vitals }) {
  const isClinical = kind !== 'document' || diagnosisCode || diagnosisTitle || vitals;
  if (isClinical && actor.role !== 'doctor') throw forbidden();
}

// A family deletes its own uploads, and a doctor withdraws their own entries.
export function checkAuthor(actor, record) {
  if (record.authorId !== actor.id || record.authorRole !== actor.role) throw forbidden();
}

// An admin sets up any doctor's hours.
export const checkSetsHours = (actor, doctor) =>
  actor.role === 'admin' ? doctor : checkWorksWith(actor, doctor);

import { at, book } from '../../server/testing/booking.js';
import { pdfOf, upload } from '../../server/testing/files.js';
import {
  act,
  actTogether,
  bookedFamily,
  minutesFromNow,
  queuedFamilies,
} from '../../server/testing/queue.js';
import { write } from '../../server/testing/threads.js';

export const CHILD = 'Maximiliana Guadalupe Wolfeschlegelsteinhausen-Núñez';
export const GUARDIAN = 'Maria-Fernanda de los Santos Wolfeschlegelsteinhausen';
export const DOCTOR = 'Dr. Oluwadamilola Wojciechowska-Featherstonehaugh';
export const CLINIC = "St. Bartholomew's Riverside Children's Health Centre";
export const NOTE = 'Follow-up after a second bout of ear pain and fever this winter';
const SPECIALTY = 'Developmental and behavioral pediatrics';
export const REASON = 'Ear pain and a fever since Saturday night, and she will not eat';
const FINDINGS = 'The left eardrum is red and bulging. Drinking well. Review in ten days.';
const QUESTION = `Is this the leaflet? https://example.org/${'x'.repeat(60)}`;
const ANSWER = 'That looks fine.';
const ALLERGIES = ['Penicillin', 'Tree nuts'];

// What people wrote here, and the diagnosis as it is published. None of it is ever translated.
export const WRITTEN = [
  ...[CHILD, GUARDIAN, DOCTOR, CLINIC, NOTE, SPECIALTY, REASON, FINDINGS, QUESTION, ANSWER],
  ...[...ALLERGIES, 'Fever', 'General pediatrics', '12 River Road', 'Alex Admin'],
  'America/New_York',
  'Encounter for routine child health examination without abnormal findings',
];

async function addOverdueFollowUp(practice, doctor) {
  const { child } = await practice.addFamily({ child: { fullName: 'Konstantinos Vanderheyden' } });
  const startsAt = '2027-02-01T15:00:00Z';
  const [enteredAt, calledAt] = [new Date('2027-02-01T14:50:00Z'), new Date(startsAt)];
  await practice.addAppointment({
    child,
    doctor,
    startsAt,
    status: 'completed',
    enteredAt,
    calledAt,
  });
  await doctor.ok.post(`/children/${child.id}/follow-ups`, { dueOn: '2027-03-01' });
  await practice.context.db.updateTable('followUps').set({ dueOn: '2027-02-22' }).execute();
}

async function addChart({ family, doctor, childId }) {
  const record = await doctor.ok.post(`/children/${childId}/records`, {
    kind: 'visit_note',
    title: NOTE,
    body: FINDINGS,
    diagnosisCode: 'Z00.129',
    vitals: { weightKg: 21.45, heightCm: 118, tempC: 38.5 },
    fileKey: (await upload(doctor, pdfOf())).fileKey,
  });
  await doctor.ok.get(`/children/${childId}/records`);
  const thread = await family.ok.post('/conversations', { childId, doctorId: doctor.id });
  await write(family, thread, QUESTION);
  await write(doctor, thread, ANSWER);
  return { recordId: record.id, conversationId: thread.id };
}

// A mid-morning with long names everywhere, so that every screen has something awkward to show.
export async function addCrowdedPractice(practice) {
  const clinic = await practice.addClinic({ name: CLINIC });
  const doctor = await practice.addDoctor({ fullName: DOCTOR, specialty: SPECIALTY, clinic });
  const colleague = await practice.addDoctor({ fullName: 'Dr. Li Wei', clinic });
  const desk = await practice.addDesk({ clinic });
  const family = await practice.addFamily({
    fullName: GUARDIAN,
    email: 'maria.fernanda.wolfeschlegelsteinhausen@example.org',
    child: { fullName: CHILD, primaryDoctorId: doctor.id, allergies: ALLERGIES },
  });
  const { child } = family;
  const baby = await practice.addChild(family, {
    fullName: 'Leo Núñez',
    dateOfBirth: '2026-11-20',
  });

  const [seen] = await queuedFamilies(practice, { doctor, desk }, ['Noor Haddad', 'Ben Cole']);
  await act(doctor, 'start', seen.appointment);
  const appointment = await practice.addAppointment({
    child,
    doctor,
    reason: REASON,
    startsAt: minutesFromNow(31),
  });
  await act(desk, 'check-in', appointment);
  await bookedFamily(practice, doctor, 90, { name: 'Anastasia Papadopoulou-Lindqvist' });
  await book(family, doctor, at('10:00'), { childId: baby.id, type: 'video' });
  const startsAt = minutesFromNow(120);
  const call = await practice.addAppointment({
    child: baby,
    doctor: colleague,
    type: 'video',
    startsAt,
  });
  await addOverdueFollowUp(practice, doctor);

  const ids = { childId: child.id, appointmentId: appointment.id, callId: call.id };
  Object.assign(ids, await addChart({ family, doctor, childId: child.id }));
  ids.followToken = (await actTogether(family.ok, 'follow-link', [appointment])).url.split('#')[1];
  const admin = await practice.addAdmin();
  const newPassword = await practice.addDesk({
    clinic,
    fullName: 'Kim Osei',
    mustChangePassword: true,
  });
  return {
    ids,
    people: { visitor: null, newPassword, guardian: family, doctor, staff: desk, admin },
  };
}

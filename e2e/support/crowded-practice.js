import { at, book } from '../../server/testing/booking.js';
import { pdfOf, upload } from '../../server/testing/files.js';
import { act, bookedFamily, minutesFromNow, queuedFamilies } from '../../server/testing/queue.js';
import { write } from '../../server/testing/threads.js';

export const CHILD = 'Maximiliana Guadalupe Wolfeschlegelsteinhausen-Núñez';
export const GUARDIAN = 'Maria-Fernanda de los Santos Wolfeschlegelsteinhausen';
export const DOCTOR = 'Dr. Oluwadamilola Wojciechowska-Featherstonehaugh';
export const CLINIC = "St. Bartholomew's Riverside Children's Health Centre";
export const NOTE = 'Follow-up after a second bout of ear pain and fever this winter';

async function addChart({ family, doctor, childId }) {
  const record = await doctor.ok.post(`/children/${childId}/records`, {
    kind: 'visit_note',
    title: NOTE,
    body: 'The left eardrum is red and bulging. Drinking well. Review in ten days.',
    diagnosisCode: 'Z00.129',
    vitals: { weightKg: 21.45, heightCm: 118, tempC: 38.5 },
    fileKey: (await upload(doctor, pdfOf())).fileKey,
  });
  await doctor.ok.get(`/children/${childId}/records`);
  const thread = await family.ok.post('/conversations', { childId, doctorId: doctor.id });
  await write(family, thread, `Is this the leaflet? https://example.org/${'x'.repeat(60)}`);
  await write(doctor, thread, 'That looks fine.');
  return { recordId: record.id, conversationId: thread.id };
}

// A mid-morning with long names everywhere, so that every screen has something awkward to show.
export async function addCrowdedPractice(practice) {
  const clinic = await practice.addClinic({ name: CLINIC });
  const specialty = 'Developmental and behavioural pediatrics';
  const doctor = await practice.addDoctor({ fullName: DOCTOR, specialty, clinic });
  const colleague = await practice.addDoctor({ fullName: 'Dr. Li Wei', clinic });
  const desk = await practice.addDesk({ clinic });
  const family = await practice.addFamily({
    fullName: GUARDIAN,
    email: 'maria.fernanda.wolfeschlegelsteinhausen@example.org',
    child: { fullName: CHILD, primaryDoctorId: doctor.id, allergies: ['Penicillin', 'Tree nuts'] },
  });
  const { child } = family;
  const baby = await practice.addChild(family, {
    fullName: 'Leo Núñez',
    dateOfBirth: '2026-11-20',
  });

  const [seen] = await queuedFamilies(practice, { doctor, desk }, ['Noor Haddad', 'Ben Cole']);
  await act(doctor, 'start', seen.appointment);
  const reason = 'Ear pain and a fever since Saturday night, and she will not eat';
  const appointment = await practice.addAppointment({
    child,
    doctor,
    reason,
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

  const ids = { childId: child.id, appointmentId: appointment.id, callId: call.id };
  Object.assign(ids, await addChart({ family, doctor, childId: child.id }));
  const admin = await practice.addAdmin();
  return { ids, people: { visitor: null, guardian: family, doctor, staff: desk, admin } };
}

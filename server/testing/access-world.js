// One family with something of every kind, and everyone who might ask for it.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../rules/calendar.js';
import { sendMessage } from '../messages/send.js';
import { upload } from './files.js';

export const FAMILY = ['guardian'];
export const DOCTORS = ['doctor', 'otherDoctor'];
export const DESKS = ['desk', 'otherDesk'];
export const GUARDIANS = ['guardian', 'otherFamily'];
export const SIGNED_IN = [...GUARDIANS, ...DOCTORS, ...DESKS, 'admin'];
export const EVERYONE = [...SIGNED_IN, 'nobody'];

// Each text stands in one place only, so a reply or a frame that holds it has shown that place.
export const SECRETS = {
  childName: { text: 'Zephyrine', seenBy: ['guardian', 'doctor', ...DESKS] },
  phone: { text: '+12125550177', seenBy: ['guardian', 'doctor', ...DESKS] },
  allergy: { text: 'Kiwifruit', seenBy: ['guardian', 'doctor'] },
  reason: { text: 'Wheezing at night', seenBy: ['guardian', 'doctor', 'desk'] },
  record: { text: 'Ferritin is low', seenBy: ['guardian', 'doctor'] },
  keptRecord: { text: 'Asked in confidence', seenBy: ['doctor'] },
  toDoctor: { text: 'It itches', seenBy: ['guardian', 'doctor'] },
  toDesk: { text: 'Where do we park', seenBy: ['guardian', 'desk'] },
};

async function addPeople(practice) {
  const [clinic, otherClinic] = [await practice.addClinic(), await practice.addClinic()];
  const child = { fullName: SECRETS.childName.text, allergies: [SECRETS.allergy.text] };
  return {
    guardian: await practice.addFamily({ child, phone: SECRETS.phone.text }),
    otherFamily: await practice.addFamily(),
    doctor: await practice.addDoctor({ clinic }),
    otherDoctor: await practice.addDoctor({ clinic }),
    desk: await practice.addDesk({ clinic }),
    otherDesk: await practice.addDesk({ clinic: otherClinic }),
    admin: await practice.addAdmin(),
    nobody: practice.stranger,
  };
}

export async function newWorld(practice) {
  const people = await addPeople(practice);
  const { guardian, otherFamily, doctor, desk } = people;
  const { child } = guardian;
  const today = Date.now();
  let appointments = 0;
  const appointmentIn = (minutes, columns) =>
    practice.addAppointment({
      child,
      doctor,
      startsAt: today + minutes * MINUTE,
      reason: SECRETS.reason.text,
      position: ++appointments,
      enteredAt: new Date(today),
      ...columns,
    });

  async function addThread(otherSide, body, attachmentKey) {
    const thread = await guardian.ok.post('/conversations', { childId: child.id, ...otherSide });
    const message = { conversationId: thread.id, clientId: randomUUID(), body, attachmentKey };
    await sendMessage(practice.context, guardian, message);
    return thread;
  }

  const appointment = await appointmentIn(2 * 24 * 60);
  // The other family shares the queue, so it hears of every change to it.
  await appointmentIn(60, {
    child: otherFamily.child,
    reason: 'Cough',
    status: 'checked_in',
    position: 9,
  });
  const addRecord = (author, fields) =>
    author.ok.post(`/children/${child.id}/records`, { title: SECRETS.record.text, ...fields });

  return {
    ...people,
    people,
    child,
    appointment,
    appointmentIn,
    addRecord,
    newFile: async (person = guardian) => (await upload(person)).fileKey,
    doctorThread: key => addThread({ doctorId: doctor.id }, SECRETS.toDoctor.text, key),
    deskThread: key => addThread({ clinicId: desk.clinicId }, SECRETS.toDesk.text, key),
  };
}

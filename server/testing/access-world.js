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
export const MAIN_GUARDIAN = ['mainGuardian'];

// A row that ends in this is also for whoever covers the doctor's leave.
export const FOR_COVER = { isForCover: true };

// In a list of who is allowed, some names stand for several people. A guardian who was removed, or
// is invited and has not accepted, may do no more than any other family.
const STANDS_FOR = {
  guardian: ['guardian', 'secondGuardian'],
  mainGuardian: ['guardian'],
  otherFamily: ['otherFamily', 'removedGuardian', 'invitedGuardian'],
};
export const peopleIn = names => names.flatMap(name => STANDS_FOR[name] ?? name);

// Each text stands in one place only, so a reply or a frame that holds it has shown that place.
export const SECRETS = {
  childName: { text: 'Zephyrine', seenBy: ['guardian', 'doctor', 'cover', ...DESKS] },
  phone: { text: '+12125550177', seenBy: ['mainGuardian', 'doctor', 'cover', ...DESKS] },
  secondGuardiansPhone: {
    text: '+12125550178',
    seenBy: ['secondGuardian', 'doctor', 'cover', ...DESKS],
  },
  // A request to an admin gives the address of each guardian who would gain or lose the child.
  address: { text: '@main.example', seenBy: ['mainGuardian', 'doctor', ...DESKS, 'admin'] },
  secondGuardiansAddress: {
    text: '@second.example',
    seenBy: ['secondGuardian', 'doctor', ...DESKS, 'admin'],
  },
  homeAddress: { text: '9 Larkspur Lane', seenBy: ['mainGuardian', 'doctor', ...DESKS] },
  pharmacy: { text: 'Juniper Drugs', seenBy: ['mainGuardian', 'doctor', ...DESKS] },
  allergy: { text: 'Kiwifruit', seenBy: ['guardian', 'doctor', 'cover'] },
  reason: { text: 'Wheezing at night', seenBy: ['guardian', 'doctor', 'desk'] },
  record: { text: 'Ferritin is low', seenBy: ['guardian', 'doctor'] },
  keptRecord: { text: 'Asked in confidence', seenBy: ['doctor'] },
  toDoctor: { text: 'It itches', seenBy: ['guardian', 'doctor', 'cover'] },
  toDesk: { text: 'Where do we park', seenBy: ['guardian', 'desk'] },
};

async function addPeople(practice) {
  const [clinic, otherClinic] = [await practice.addClinic(), await practice.addClinic()];
  const child = { fullName: SECRETS.childName.text, allergies: [SECRETS.allergy.text] };
  const addressAt = ({ text }) => randomUUID() + text;
  const guardian = await practice.addFamily({
    child,
    phone: SECRETS.phone.text,
    email: addressAt(SECRETS.address),
    homeAddress: SECRETS.homeAddress.text,
  });
  return {
    guardian,
    secondGuardian: await practice.addSecondGuardian(guardian.child, {
      phone: SECRETS.secondGuardiansPhone.text,
      email: addressAt(SECRETS.secondGuardiansAddress),
    }),
    removedGuardian: await practice.addSecondGuardian(guardian.child),
    invitedGuardian: await practice.addGuardian({ emailProvenAt: new Date(Date.now()) }),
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
  const { guardian, removedGuardian, invitedGuardian, otherFamily, doctor, desk } = people;
  const { child } = guardian;
  const today = Date.now();
  let appointments = 0;
  const appointmentIn = (minutes, columns) =>
    practice.addAppointment({
      child,
      doctor,
      startsAt: today + minutes * MINUTE,
      reason: SECRETS.reason.text,
      bookedBy: removedGuardian.id,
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

  await guardian.ok.patch(`/children/${child.id}`, { pharmacy: SECRETS.pharmacy.text });
  await guardian.ok.delete(`/children/${child.id}/guardians/${removedGuardian.id}`);
  await guardian.ok.post('/invitations', { childIds: [child.id], email: invitedGuardian.email });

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
    addFamily: practice.addFamily,
    // Merges a double into the child, after `fill(double)` has given it something. Gives the result.
    async fromDouble(fill) {
      const double = await practice.addChild(guardian, { fullName: SECRETS.childName.text });
      await appointmentIn(-7 * 24 * 60, { child: double, status: 'completed' });
      const made = await fill(double);
      const merge = desk.ok.post(`/children/${double.id}/merge`, { intoChildId: child.id });
      await people.admin.ok.post(`/approvals/${(await merge).approvalId}/approve`);
      return made;
    },
    newFile: async (person = guardian) => (await upload(person)).fileKey,
    doctorThread: key => addThread({ doctorId: doctor.id }, SECRETS.toDoctor.text, key),
    deskThread: key => addThread({ clinicId: desk.clinicId }, SECRETS.toDesk.text, key),
  };
}

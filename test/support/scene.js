import { upload } from '../../server/testing/files.js';
import { act, minutesFromNow } from '../../server/testing/queue.js';
import { addThread, write } from '../../server/testing/threads.js';

// A fresh clinic with one of everything, so that input can name things that really exist.
// `ids` lists them by the first part of the addresses that take them.
export async function setScene(practice) {
  const clinic = await practice.addClinic();
  const [doctor, staff] = [
    await practice.addDoctor({ clinic }),
    await practice.addDesk({ clinic }),
  ];
  const { family, thread } = await addThread(practice, { doctor });
  const { child } = family;
  // A child holds one place in a queue, so the call is a sibling's.
  const sibling = await practice.addChild(family, { fullName: 'Leo Rivera' });
  const addAppointment = (minutes, columns) =>
    practice.addAppointment({ child, doctor, startsAt: minutesFromNow(minutes), ...columns });
  const appointments = [
    await addAppointment(3 * 24 * 60),
    await addAppointment(5),
    await addAppointment(25, { type: 'video', child: sibling }),
    await addAppointment(-40),
    await addAppointment(-7 * 24 * 60, { status: 'completed' }),
  ];
  await act(staff, 'check-in', appointments[1]);
  await act(doctor, 'start', appointments[2]);
  const { fileKey } = await upload(family);
  const document = { kind: 'document', title: 'Rash', fileKey };
  const record = await family.ok.post(`/children/${child.id}/records`, document);
  await write(family, thread, 'Hello');
  const registered = await staff.ok.post('/guardians', { fullName: 'Walk In' });
  const invitation = await staff.ok.post('/invitations', { childIds: [child.id] });
  const double = await practice.addChild(family);

  return {
    people: {
      guardian: family,
      doctor,
      staff,
      admin: await practice.addAdmin(),
      public: practice.stranger,
    },
    ids: {
      appointments: appointments.map(({ id }) => id),
      approvals: [invitation.approvalId],
      children: [child.id],
      clinics: [clinic.id],
      conversations: [thread.id],
      doctors: [doctor.id],
      doubles: [double.id],
      files: [fileKey, (await upload(family)).fileKey],
      guardians: [family.id],
      invitations: [invitation.id],
      records: [record.id],
      registered: [registered.id],
      users: [staff.id],
    },
  };
}

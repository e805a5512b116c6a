import { authenticatorCodeOf } from '../../server/testing/authenticator.js';
import { act, TODAY } from '../../server/testing/queue.js';
import { write } from '../../server/testing/threads.js';
import { setScene } from '../support/scene.js';

// The usual scene, with rows in the tables that it leaves empty. Set the clock to MID_MORNING first.
export async function setFullScene(practice) {
  const scene = await setScene(practice);
  const { guardian, doctor, staff, admin } = scene.people;
  const { appointments, children, conversations, files } = scene.ids;

  await admin.ok.patch('/admin/practice', { name: 'Hill Pediatrics' });
  const { secret } = await staff.ok.post('/account/authenticator');
  await staff.ok.put('/account/authenticator', { authenticatorCode: authenticatorCodeOf(secret) });

  await guardian.ok.patch('/account', { homeAddress: '4 Harbor Way', language: 'en' });
  await guardian.ok.patch(`/children/${children[0]}`, {
    edits: { allergies: { add: ['Egg'] } },
    pharmacy: 'Corner Drugs',
    insuranceCardKeys: [files[1]],
  });
  const former = await practice.addSecondGuardian(guardian.child);
  await guardian.ok.delete(`/children/${children[0]}/guardians/${former.id}`);
  await act(guardian, 'follow-link', { id: appointments[1] });
  await doctor.ok.post(`/children/${children[0]}/follow-ups`, { dueOn: '2027-04-01' });

  const thread = { id: conversations[0] };
  await write(doctor, thread, 'How is she today?');
  await write(guardian, thread, 'She still has a fever.');
  const absent = await practice.addDoctor({ clinic: doctor.clinic, fullName: 'Dr. Lee' });
  await absent.ok.post(`/doctors/${absent.id}/blocked-dates`, {
    date: TODAY,
    coverDoctorId: doctor.id,
  });

  // Reading the list stores its pairs.
  await staff.ok.get('/duplicates');
  return scene;
}

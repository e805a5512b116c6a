// The access rows (see access-rows.js) of closures, the day book, first available, follow-ups
// and the clinic's numbers.
import { DESKS, DOCTORS, SIGNED_IN } from './access-world.js';

const DATE = '2027-03-03';

const onClinic =
  rest =>
  ({ desk }) => ({ params: { id: desk.clinicId }, ...rest });

const onDoctor = ({ doctor }) => ({ params: { id: doctor.id } });

const followUpsOf = ({ child }) => ({ params: { id: child.id } });

export const APPOINTMENT_BOOK_ROWS = [
  ['GET /slots/first', SIGNED_IN],
  ['GET /clinics/:id/day-book', ['desk'], onClinic({ query: { date: DATE } })],
  ['GET /clinics/:id/numbers', ['desk', 'admin'], onClinic({ query: { from: DATE, to: DATE } })],
  [
    'POST /appointments/together',
    ['guardian', ...DESKS],
    ({ child, doctor }) => ({
      body: {
        visits: [{ childId: child.id }],
        doctorId: doctor.id,
        type: 'clinic',
        startsAt: '2027-03-09T15:00:00Z',
      },
    }),
  ],
  [
    'GET /files/:fileKey',
    ['guardian', 'doctor'],
    async ({ guardian, appointment, newFile }) => {
      const fileKey = await newFile();
      await guardian.ok.patch(`/appointments/${appointment.id}`, { photoKeys: [fileKey] });
      return { params: { fileKey } };
    },
  ],
  ['GET /notes-due', DOCTORS],
  ['GET /follow-ups/overdue', DESKS],
  ['GET /children/:id/follow-ups', ['guardian', 'doctor', ...DESKS], followUpsOf],
  [
    'POST /children/:id/follow-ups',
    ['doctor', ...DESKS],
    world => ({ ...followUpsOf(world), body: { dueOn: DATE } }),
  ],
  [
    'DELETE /follow-ups/:id',
    ['doctor', ...DESKS],
    async ({ doctor, child }) => {
      const { id } = await doctor.ok.post(`/children/${child.id}/follow-ups`, { dueOn: DATE });
      return { params: { id } };
    },
  ],
  ['GET /doctors/:id/upcoming-count', ['doctor', 'desk', 'admin'], onDoctor],
  ['GET /doctors/:id/queue/just-seen', ['doctor'], onDoctor],
  [
    'POST /appointments/:id/undo-close',
    ['desk'],
    async ({ appointmentIn }) => {
      const { id } = await appointmentIn(-2 * 24 * 60, {
        status: 'no_show',
        unfinishedStatus: 'booked',
      });
      return { params: { id } };
    },
  ],
  ['GET /clinics/:id/closures', [...DOCTORS, ...DESKS, 'admin'], onClinic()],
  ['POST /clinics/:id/closures', ['desk', 'admin'], onClinic({ body: { date: DATE } })],
  [
    'DELETE /clinics/:id/closures/:date',
    ['desk', 'admin'],
    async ({ desk }) => {
      await desk.ok.post(`/clinics/${desk.clinicId}/closures`, { date: DATE });
      return { params: { id: desk.clinicId, date: DATE } };
    },
  ],
  [
    'PATCH /appointments/:id',
    ['guardian', 'desk'],
    ({ appointment }) => ({ params: { id: appointment.id }, body: { wantsEarlier: true } }),
  ],
];

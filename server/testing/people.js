import { dateIn, MINUTE } from '../../rules/calendar.js';
import { APPOINTMENT_TYPES } from '../../rules/schemas/common.js';
import { addGuardianships } from '../access/guardians.js';
import { hash } from '../accounts/password-worker.js';
import { insertUser, userView } from '../users/users.js';
import { nameColumns } from '../database/search.js';

export const PASSWORD = 'correct horse battery';
let passwordHash;

const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map(weekday => ({
  weekday,
  start: '09:00',
  end: '17:00',
  slotMinutes: 15,
}));

// Puts a test's cast straight into the database. A person is their user, signed in, with a client.
export function peopleOf(practice) {
  let made = 0;
  let firstClinic;
  const insert = (table, row) =>
    practice.context.db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

  const addClinic = columns =>
    insert('clinics', {
      name: 'Riverside Pediatrics',
      timezone: 'America/New_York',
      phone: '+12125550100',
      address: '12 River Road',
      ...columns,
    });
  const usualClinic = () => (firstClinic ??= addClinic());

  async function addPerson(role, columns) {
    passwordHash ??= hash(PASSWORD);
    const email = `${role}${++made}@example.org`;
    const row = await insertUser(practice.context.db, {
      role,
      email,
      passwordHash,
      authenticatorOffered: true,
      ...columns,
    });
    const user = userView(row);
    return { ...user, user, ...practice.as(await practice.context.sessions.begin(row)) };
  }

  async function addWorker(role, { clinic: given, ...columns }) {
    const clinic = given ?? (await usualClinic());
    const emailProvenAt = new Date(Date.now());
    return {
      ...(await addPerson(role, { clinicId: clinic.id, emailProvenAt, ...columns })),
      clinic,
    };
  }

  async function addDoctor({ hours = WEEKDAY_HOURS, ...columns } = {}) {
    const doctor = await addWorker('doctor', {
      fullName: 'Dr. Amara Okafor',
      specialty: 'General pediatrics',
      consultTypes: APPOINTMENT_TYPES,
      ...columns,
    });
    const blocks = hours.map(block => ({ ...block, doctorId: doctor.id }));
    if (blocks.length > 0) await insert('availability', blocks);
    return doctor;
  }

  const addGuardian = columns =>
    addPerson('guardian', { fullName: 'Pat Rivera', phone: '+12125550142', ...columns });

  const link = (child, guardian) =>
    addGuardianships(practice.context.db, [
      { childId: child.id, guardianId: guardian.id, addedBy: child.guardianId },
    ]);

  async function addChild(guardian, { fullName = 'Mia Rivera', ...columns } = {}) {
    const child = await insert('children', {
      guardianId: guardian.id,
      ...nameColumns(fullName),
      dateOfBirth: '2020-04-05',
      sex: 'f',
      createdAt: new Date(Date.now()),
      ...columns,
    });
    await link(child, guardian);
    return child;
  }

  // Another guardian of `child`, as if the main one's invitation had been accepted.
  async function addSecondGuardian(child, columns) {
    const guardian = await addGuardian({
      fullName: 'Robin Rivera',
      phone: '+12125550143',
      ...columns,
    });
    await link(child, guardian);
    return { ...guardian, child };
  }

  // A guardian with one `child`.
  async function addFamily({ child, ...columns } = {}) {
    const guardian = await addGuardian(columns);
    return { ...guardian, child: await addChild(guardian, child) };
  }

  // A booked visit at any time, past the booking rules.
  function addAppointment({ child, doctor, startsAt, minutes = 15, ...columns }) {
    const start = new Date(startsAt);
    return insert('appointments', {
      childId: child.id,
      bookedBy: child.guardianId,
      doctorId: doctor.id,
      clinicId: doctor.clinic.id,
      type: 'clinic',
      date: dateIn(doctor.clinic.timezone, start),
      startsAt: start,
      endsAt: new Date(start.getTime() + minutes * MINUTE),
      reason: 'Fever',
      status: 'booked',
      createdAt: new Date(Date.now()),
      ...columns,
    });
  }

  return {
    addClinic,
    addDoctor,
    addGuardian,
    addChild,
    addSecondGuardian,
    addFamily,
    addAppointment,
    addDesk: columns => addWorker('staff', { fullName: 'Sam Lindqvist', ...columns }),
    addAdmin: columns => addPerson('admin', { fullName: 'Alex Admin', ...columns }),
  };
}

export const book = (family, doctor, startsAt) =>
  family.ok.post('/appointments', {
    childId: family.child.id,
    doctorId: doctor.id,
    type: 'clinic',
    startsAt,
    reason: 'Fever',
  });

export const move = (person, visit, startsAt) =>
  person.ok.post(`/appointments/${visit.id}/reschedule`, { startsAt });

export const cancel = (person, visit) => person.ok.post(`/appointments/${visit.id}/cancel`);

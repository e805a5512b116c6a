// Instants in New York in winter, when the tests' practice opens. The date is a Monday.
export const at = (time, date = '2027-03-08') => new Date(`${date}T${time}:00-05:00`).toISOString();

export const book = (person, doctor, startsAt, fields) =>
  person.post('/appointments', {
    childId: person.child?.id,
    doctorId: doctor.id,
    type: 'clinic',
    startsAt,
    reason: 'Fever',
    ...fields,
  });

export async function slotStarts(person, doctor, from = '2027-03-08', to = from) {
  const { items } = await person.ok.get(`/doctors/${doctor.id}/slots?from=${from}&to=${to}`);
  return items.map(slot => slot.startsAt);
}

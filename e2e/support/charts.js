const JOSE = { fullName: 'José Núñez', allergies: ['Penicillin'] };

// A family, and a doctor who saw its child last week.
export async function newChart(practice, child = JOSE) {
  const [family, doctor] = [await practice.addFamily({ child }), await practice.addDoctor()];
  const lastWeek = { startsAt: '2027-02-22T14:00:00Z', status: 'completed' };
  await practice.addAppointment({ child: family.child, doctor, ...lastWeek });
  const chart = `/children/${family.child.id}/records`;
  return {
    family,
    doctor,
    add: (author, fields) => author.ok.post(chart, fields),
    recordsOf: async reader => (await reader.ok.get(chart)).items,
  };
}

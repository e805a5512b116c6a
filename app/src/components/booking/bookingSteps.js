const only = options => (options.length === 1 ? options[0] : undefined);

// The booking wizard's answers and current step. A step with only one option is skipped. Answers
// are kept after Back, and ignored only while an earlier answer makes them invalid. `rescheduling`
// is the appointment to move, if any.
export function bookingSteps({ children, doctors: allDoctors, rescheduling, draft, changeDraft }) {
  const { answers, revisited } = draft;
  const revisit = name => changeDraft({ revisited: name });

  const doctorId = answers.doctorId ?? rescheduling?.doctorId;
  const doctors = allDoctors.filter(
    one => !rescheduling || one.consultTypes.includes(rescheduling.type),
  );
  const child = children.find(({ id }) => id === answers.childId) ?? only(children);
  const doctor = doctors.find(({ id }) => id === doctorId) ?? only(doctors);
  const types = rescheduling ? [rescheduling.type] : (doctor?.consultTypes ?? []);
  const type = types.find(one => one === answers.type) ?? only(types);
  const startsAt = doctor && answers.slot?.doctorId === doctor.id ? answers.slot.startsAt : null;

  const steps = [
    { name: 'child', answer: child, isAsked: children.length !== 1 },
    { name: 'doctor', answer: doctor, isAsked: doctors.length !== 1 },
    { name: 'type', answer: type, isAsked: types.length !== 1 },
    { name: 'slot', answer: startsAt, isAsked: true },
    { name: 'confirm', isAsked: true },
  ];
  const index = steps.findIndex(({ name, answer }) => name === revisited || !answer);
  const previous = steps.slice(0, index).findLast(step => step.isAsked);
  // Rescheduling starts at the slot step, so Back from there leaves the screen.
  const isFirst = !previous || (rescheduling && steps[index].name === 'slot');

  return {
    options: { children, doctors, types },
    chosen: { child, doctor, type, startsAt },
    step: steps[index].name,
    progress: { done: index + 1, of: steps.length },
    isAnswered: Boolean(steps[index].answer),
    canChange: name => steps.find(step => step.name === name).isAsked,
    revisit,
    back: isFirst ? null : () => revisit(previous.name),
    answer: changes => changeDraft({ answers: { ...answers, ...changes }, revisited: null }),
  };
}

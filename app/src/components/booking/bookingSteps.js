import { servesPurpose } from '../../../../rules/slots.js';
import { siteOf } from '../../utils/sites';

const only = options => (options.length === 1 ? options[0] : undefined);

// The booking wizard's answers and current step. A step with only one option is skipped, and the
// purpose is a step only where some hours are kept for one. Answers are kept after Back, and
// ignored only while an earlier answer makes them invalid. `rescheduling` is the appointment to
// move, if any. With `usesAnySlot`, as at the desk, a slot need not serve the purpose.
export function bookingSteps(flow) {
  const { children, doctors: allDoctors, rescheduling, usesAnySlot, draft, changeDraft } = flow;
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

  const bookedPurpose = rescheduling?.purpose === 'any' ? undefined : rescheduling?.purpose;
  const purpose = bookedPurpose ?? answers.purpose;
  const hoursHavePurposes = (doctor ? [doctor] : doctors).some(one => one.hasPurposes);
  const asksPurpose = !bookedPurpose && (Boolean(purpose) || hoursHavePurposes);

  const fits = ({ doctorId: id, purpose: keptFor = 'any' }) =>
    id === doctor?.id && (usesAnySlot || servesPurpose({ purpose: keptFor }, purpose));
  const slot = answers.slot && fits(answers.slot) ? answers.slot : null;
  const clinic = doctor && siteOf(doctor, slot?.clinicId);

  const steps = [
    { name: 'child', answer: child, isAsked: children.length !== 1 },
    asksPurpose && { name: 'purpose', answer: purpose, isAsked: true },
    { name: 'doctor', answer: doctor, isAsked: doctors.length !== 1 },
    { name: 'type', answer: type, isAsked: types.length !== 1 },
    { name: 'slot', answer: slot, isAsked: true },
    { name: 'confirm', isAsked: true },
  ].filter(Boolean);
  const index = steps.findIndex(({ name, answer }) => name === revisited || !answer);
  const previous = steps.slice(0, index).findLast(step => step.isAsked);
  // Rescheduling starts at the slot step, so Back from there leaves the screen.
  const isFirst = !previous || (rescheduling && steps[index].name === 'slot');

  return {
    options: { children, doctors, types },
    chosen: { child, purpose, doctor, type, clinic, startsAt: slot?.startsAt },
    step: steps[index].name,
    progress: { done: index + 1, of: steps.length },
    isAnswered: Boolean(steps[index].answer),
    isBehind: name => steps.slice(0, index).some(step => step.name === name),
    canChange: name => steps.some(step => step.name === name && step.isAsked),
    revisit,
    back: isFirst ? null : () => revisit(previous.name),
    answer: changes => changeDraft({ answers: { ...answers, ...changes }, revisited: null }),
  };
}

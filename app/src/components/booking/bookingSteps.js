import { servesPurpose } from '../../../../rules/slots.js';
import { siteOf } from '../../utils/sites';
import { runOf } from '../../utils/slotDisplay';

const only = options => (options.length === 1 ? options[0] : undefined);

// The booking wizard's answers and current step. A step with only one option is skipped, and the
// purpose is a step only where some hours are kept for one. Answers are kept after Back, and
// ignored only while an earlier answer makes them invalid. `moving` are the visits to
// move, if any. With `usesAnySlot`, as at the desk, a slot need not serve the purpose.
export function bookingSteps(flow) {
  const { family, doctors: allDoctors, moving, usesAnySlot, draft, changeDraft } = flow;
  const [rescheduling] = moving;
  const { answers, revisited } = draft;
  const revisit = name => changeDraft({ revisited: name });

  const doctorId = answers.doctorId ?? rescheduling?.doctorId;
  const doctors = allDoctors.filter(
    one => !rescheduling || one.consultTypes.includes(rescheduling.type),
  );
  const asksChild = !rescheduling && family.length !== 1;
  const children = asksChild
    ? (answers.childIds ?? []).flatMap(id => family.filter(child => child.id === id))
    : family;
  const doctor = doctors.find(({ id }) => id === doctorId) ?? only(doctors);
  const types = rescheduling ? [rescheduling.type] : (doctor?.consultTypes ?? []);
  const type = types.find(one => one === answers.type) ?? only(types);

  const bookedPurpose = moving.find(visit => visit.purpose !== 'any')?.purpose;
  const purpose = bookedPurpose ?? answers.purpose;
  const hoursHavePurposes = (doctor ? [doctor] : doctors).some(one => one.hasPurposes);
  const asksPurpose = !bookedPurpose && (Boolean(purpose) || hoursHavePurposes);

  const fits = ({ doctorId: id, purpose: keptFor = 'any', followedBy = [] }) =>
    id === doctor?.id &&
    followedBy.length + 1 >= children.length &&
    (usesAnySlot || servesPurpose({ purpose: keptFor }, purpose));
  const slot = answers.slot && fits(answers.slot) ? answers.slot : null;
  const clinic = doctor && siteOf(doctor, slot?.clinicId);

  const steps = [
    { name: 'child', answer: children[0], isAsked: asksChild },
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

  // A reason that was typed for the wrong child goes with the correction.
  function reasonsFor({ childIds }) {
    const isSwap = childIds?.length === 1 && children.length === 1;
    return isSwap
      ? { [childIds[0]]: draft.reasons[children[0].id], ...draft.reasons }
      : draft.reasons;
  }

  return {
    options: { children: family, doctors, types },
    chosen: { children, purpose, doctor, type, clinic, startsAt: slot?.startsAt },
    slots: slot && runOf(slot),
    picksSeveral: Boolean(draft.picksSeveral),
    tickChildren: childIds =>
      changeDraft({ answers: { ...answers, childIds }, picksSeveral: true, revisited: 'child' }),
    step: steps[index].name,
    progress: { done: index + 1, of: steps.length },
    isAnswered: Boolean(steps[index].answer),
    isBehind: name => steps.slice(0, index).some(step => step.name === name),
    isAfterChildStep: previous?.name === 'child',
    canChange: name => steps.some(step => step.name === name && step.isAsked),
    revisit,
    back: isFirst ? null : () => revisit(previous.name),
    answer: changes =>
      changeDraft({
        answers: { ...answers, ...changes },
        reasons: reasonsFor(changes),
        revisited: null,
      }),
  };
}

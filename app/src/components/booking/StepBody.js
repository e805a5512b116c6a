import { overlaps } from '../../../../rules/hours.js';
import { periodOf } from '../../../../rules/slots.js';
import { useNow } from '../../hooks/useNow';
import { formatAppointmentWhen, formatDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { runOf } from '../../utils/slotDisplay';
import { Notice } from '../common';
import { ChildPicker } from './ChildPicker';
import { PurposePicker, TypePicker } from './ChoicePickers';
import { DoctorPicker } from './DoctorPicker';
import { FirstAvailable } from './FirstAvailable';
import { SlotPicker, SlotsAhead } from './SlotPicker';

function PresentTime({ appointment }) {
  const when = formatAppointmentWhen(appointment, useNow());
  return <Notice icon="event" title={t('Booked now: {{when}}', { when })} />;
}

// The question of every step but the last. `otherAppointments` are the children's.
export function StepBody(props) {
  const { steps, moving, otherAppointments, isDesk, day, dueOn, onChooseDay, onAnswer } = props;
  const [rescheduling] = moving;
  const { step, chosen, options } = steps;
  const { children, purpose, doctor } = chosen;
  const count = children.length > 1 ? children.length : undefined;
  const clashes = slot =>
    otherAppointments.some(other =>
      runOf(slot).some(
        (own, index) =>
          other.childId === children[index].id && overlaps(periodOf(other), periodOf(own)),
      ),
    );
  const firstAvailable = {
    purpose,
    count,
    clashes,
    primaryId: children[0]?.primaryDoctorId,
    type: chosen.type,
    types: rescheduling && options.types,
    onChoose: (slot, type) => onAnswer({ doctorId: slot.doctorId, type, slot }),
  };

  const slotSearch = { moving, count, purpose: isDesk ? undefined : purpose };

  if (step === 'child') return <ChildPicker steps={steps} onAnswer={onAnswer} />;
  if (step === 'purpose') {
    return <PurposePicker chosen={purpose} onChoose={answer => onAnswer({ purpose: answer })} />;
  }
  if (step === 'doctor') {
    return (
      <DoctorPicker
        doctors={options.doctors}
        chosen={doctor}
        firstAvailable={firstAvailable}
        onChoose={doctorId => onAnswer({ doctorId })}
      />
    );
  }
  if (step === 'type') {
    // A practice with one doctor has no doctor step to offer it in.
    const offersFirstSlot = purpose === 'sick' && !steps.canChange('doctor') && !chosen.startsAt;
    return (
      <>
        {offersFirstSlot ? (
          <FirstAvailable
            {...firstAvailable}
            doctors={options.doctors}
            types={options.types.slice(0, 1)}
          />
        ) : null}
        <TypePicker {...chosen} types={options.types} onChoose={type => onAnswer({ type })} />
        {chosen.startsAt ? null : <SlotsAhead doctor={doctor} {...slotSearch} />}
      </>
    );
  }
  return (
    <>
      {rescheduling?.scheduled ? <PresentTime appointment={rescheduling} /> : null}
      {dueOn ? (
        <Notice icon="event-repeat" title={t('Due back: {{day}}', { day: formatDay(dueOn) })} />
      ) : null}
      <SlotPicker
        {...chosen}
        {...{ rescheduling, clashes, day, dueOn, onChooseDay }}
        {...slotSearch}
        showsRestrictions={isDesk}
        onChoose={slot => onAnswer({ slot: { ...slot, doctorId: doctor.id } })}
      />
    </>
  );
}

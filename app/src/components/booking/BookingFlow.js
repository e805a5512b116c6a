import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { appointmentReason } from '../../../../rules/schemas/booking.js';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { needsAnotherTime, useConfirmBooking } from '../../hooks/booking/useConfirmBooking';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newId } from '../../utils/newId';
import { toast } from '../../utils/toast';
import { Button, EmergencyLine, ErrorNotice, Screen } from '../common';
import { BookingRefusal, CutoffNotice, LimitNotice } from './BookingNotices';
import { bookingSteps } from './bookingSteps';
import { BookingSummary, ChoicesSoFar } from './BookingSummary';
import { ChildPicker, TypePicker } from './ChoicePickers';
import { DoctorPicker } from './DoctorPicker';
import { ReasonField } from './ReasonField';
import { SlotPicker } from './SlotPicker';
import { StepBar } from './StepBar';

const QUESTIONS = {
  child: 'Who is the visit for?',
  doctor: 'Choose a doctor',
  type: 'Choose the type of visit',
  slot: 'Choose a time',
  confirm: 'Check and confirm',
};

// `family` is the children to choose from. With `moving`, that visit gets a new time.
export function BookingFlow({ family, doctors, moving, draft, changeDraft }) {
  const navigation = useNavigation();
  const isGuardian = useSession().user.role === 'guardian';
  const steps = bookingSteps({ children: family, doctors, moving, draft, changeDraft });
  const { step, chosen, options } = steps;
  const { child, doctor } = chosen;
  const { reason, day, clientIds } = draft;
  const setReason = text => changeDraft({ reason: text });
  const setDay = shown => changeDraft({ day: shown });
  const reasonError = appointmentReason.safeParse(reason).error?.issues[0].message;
  const allowLeaving = useLeaveGuard(reason.trim() !== '', steps.back);
  const upcoming = useAppointments({ view: 'upcoming', childId: child?.id }, { enabled: !!child });
  const otherVisits = (upcoming.data ?? []).filter(({ id }) => id !== moving?.id);

  const confirming = useConfirmBooking({
    moving,
    onTimeLost(itsDay) {
      setDay(itsDay);
      steps.answer({ slot: null });
    },
    onDone(visit, wanted) {
      allowLeaving();
      if (moving) {
        toast('Visit moved.');
        return navigation.goBack();
      }
      const isAsWanted = ['startsAt', 'type'].every(field => visit[field] === wanted[field]);
      if (!isAsWanted || visit.doctorId !== wanted.doctor.id) {
        toast('Your earlier try had gone through, so that is the visit.', { tone: 'note' });
      }
      navigation.replace('AppointmentDetail', { appointmentId: visit.id, justBooked: true });
    },
  });

  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  useAnnouncement(confirming.error ? null : QUESTIONS[step]);

  function answer(changes) {
    confirming.reset();
    steps.answer(changes);
  }

  // Every try for one child carries one id, so a try whose reply was lost is found, not doubled.
  function confirm() {
    const clientId = clientIds[child.id] ?? newId();
    changeDraft({ clientIds: { ...clientIds, [child.id]: clientId } });
    confirming.run({ ...chosen, reason, clientId });
  }

  const bodies = {
    child: <ChildPicker family={family} chosen={child} onChoose={childId => answer({ childId })} />,
    doctor: (
      <DoctorPicker
        doctors={options.doctors}
        primaryId={child?.primaryDoctorId}
        chosen={doctor}
        onChoose={doctorId => answer({ doctorId })}
      />
    ),
    type: <TypePicker {...chosen} types={options.types} onChoose={type => answer({ type })} />,
    slot: (
      <SlotPicker
        {...{ doctor, day, otherVisits }}
        startsAt={chosen.startsAt}
        onChooseDay={setDay}
        onChoose={startsAt => answer({ slot: { doctorId: doctor.id, startsAt } })}
      />
    ),
    confirm: (
      <>
        {isGuardian ? <CutoffNotice startsAt={chosen.startsAt} /> : null}
        <BookingSummary steps={steps} moving={moving} />
        {moving ? null : <ReasonField value={reason} onChange={setReason} error={reasonError} />}
      </>
    ),
  };

  const nearest = doctor ?? doctors.find(({ id }) => id === child?.primaryDoctorId) ?? doctors[0];
  const isTimeLost = needsAnotherTime(confirming.error);
  const emergencyLine = isGuardian && <EmergencyLine phone={nearest?.clinic.phone} />;
  const action =
    step === 'confirm' ? (
      <>
        {confirming.error && !isTimeLost ? <BookingRefusal error={confirming.error} /> : null}
        <Button
          label={moving ? 'Confirm new time' : 'Confirm booking'}
          busy={confirming.busy}
          disabled={Boolean(reasonError)}
          onPress={confirm}
        />
      </>
    ) : (
      steps.isAnswered && <Button label="Continue" onPress={() => answer({})} />
    );

  return (
    <Screen
      title={moving ? 'Reschedule' : 'Book a visit'}
      subtitle={QUESTIONS[step]}
      scrollRef={scrollRef}
      footer={action || emergencyLine}>
      <StepBar {...steps.progress} />
      {isTimeLost ? <ErrorNotice error={confirming.error} /> : null}
      {moving || confirming.error || confirming.busy || confirming.result ? null : (
        <LimitNotice child={child} visits={otherVisits} />
      )}
      <ChoicesSoFar steps={steps} />
      {bodies[step]}
      {action && emergencyLine}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { appointmentReason } from '../../../../rules/schemas/booking.js';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { isSlotUnavailable, useConfirmBooking } from '../../hooks/booking/useConfirmBooking';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newId } from '../../utils/newId';
import { toast } from '../../utils/toast';
import { NoticeIfClosed } from '../clinics/ClosedNotice';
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

// `family` is the children to choose from. `rescheduling` is the appointment to move, if any.
export function BookingFlow({ family, doctors, rescheduling, draft, changeDraft }) {
  const navigation = useNavigation();
  const isGuardian = useSession().user.role === 'guardian';
  const steps = bookingSteps({ children: family, doctors, rescheduling, draft, changeDraft });
  const { step, chosen, options } = steps;
  const { child, doctor } = chosen;
  const { reason, day, clientIds } = draft;
  const setReason = text => changeDraft({ reason: text });
  const setDay = shown => changeDraft({ day: shown });
  const reasonError = appointmentReason.safeParse(reason).error?.issues[0].message;
  const allowLeaving = useLeaveGuard(reason.trim() !== '', steps.back);
  const upcoming = useAppointments({ view: 'upcoming', childId: child?.id }, { enabled: !!child });
  const otherAppointments = (upcoming.data ?? []).filter(({ id }) => id !== rescheduling?.id);

  const confirming = useConfirmBooking({
    rescheduling,
    onSlotLost(itsDay) {
      setDay(itsDay);
      steps.answer({ slot: null });
    },
    onDone(appointment, request) {
      allowLeaving();
      if (rescheduling) {
        toast('Visit moved.');
        return navigation.goBack();
      }
      const matchesRequest = ['startsAt', 'type'].every(
        field => appointment[field] === request[field],
      );
      if (!matchesRequest || appointment.doctorId !== request.doctor.id) {
        toast('Your earlier try had gone through, so that is the visit.', { tone: 'note' });
      }
      navigation.replace('AppointmentDetail', { appointmentId: appointment.id, justBooked: true });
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

  // All attempts for one child share a clientId, so a retry after a lost reply cannot book twice.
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
        {...{ doctor, day, otherAppointments }}
        startsAt={chosen.startsAt}
        onChooseDay={setDay}
        onChoose={startsAt => answer({ slot: { doctorId: doctor.id, startsAt } })}
      />
    ),
    confirm: (
      <>
        {isGuardian ? <CutoffNotice startsAt={chosen.startsAt} /> : null}
        <BookingSummary steps={steps} rescheduling={rescheduling} />
        {rescheduling ? null : (
          <ReasonField value={reason} onChange={setReason} error={reasonError} />
        )}
      </>
    ),
  };

  const nearest = doctor ?? doctors.find(({ id }) => id === child?.primaryDoctorId) ?? doctors[0];
  const isSlotLost = isSlotUnavailable(confirming.error);
  const emergencyLine = isGuardian && <EmergencyLine phone={nearest?.clinic.phone} />;
  const action =
    step === 'confirm' ? (
      <>
        {confirming.error && !isSlotLost ? <BookingRefusal error={confirming.error} /> : null}
        <Button
          label={rescheduling ? 'Confirm new time' : 'Confirm booking'}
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
      title={rescheduling ? 'Reschedule' : 'Book a visit'}
      subtitle={QUESTIONS[step]}
      scrollRef={scrollRef}
      footer={action || emergencyLine}>
      <StepBar {...steps.progress} />
      {isGuardian && step !== 'slot' ? <NoticeIfClosed clinicId={nearest?.clinic.id} /> : null}
      {isSlotLost ? <ErrorNotice error={confirming.error} /> : null}
      {rescheduling || confirming.error || confirming.busy || confirming.result ? null : (
        <LimitNotice child={child} appointments={otherAppointments} />
      )}
      <ChoicesSoFar steps={steps} />
      {bodies[step]}
      {action && emergencyLine}
    </Screen>
  );
}

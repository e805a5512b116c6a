import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { formatAppointmentWhen } from '../../../../rules/clinic-time.js';
import { appointmentReason } from '../../../../rules/schemas/booking.js';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { isSlotUnavailable, useConfirmBooking } from '../../hooks/booking/useConfirmBooking';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { now } from '../../utils/clock';
import { newId } from '../../utils/newId';
import { toastChange } from '../../utils/toastChange';
import { NoticeIfClosed } from '../clinics/ClosedNotice';
import { Button, EmergencyLine, ErrorNotice, Screen } from '../common';
import { BookingRefusal, CutoffNotice, LimitNotice } from './BookingNotices';
import { bookingSteps } from './bookingSteps';
import { BookingSummary, ChoicesSoFar } from './BookingSummary';
import { ReasonField } from './ReasonField';
import { StepBar } from './StepBar';
import { StepBody } from './StepBody';

const QUESTIONS = {
  child: 'Who is the visit for?',
  purpose: 'Sick, or a check-up?',
  doctor: 'Choose a doctor',
  type: 'Choose the type of visit',
  slot: 'Choose a time',
  confirm: 'Check and confirm',
};

// `family` is the children to choose from. `rescheduling` is the appointment to move, if any.
export function BookingFlow({ family, doctors, rescheduling, draft, changeDraft }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const isGuardian = user.role === 'guardian';
  const steps = bookingSteps({
    children: family,
    doctors,
    rescheduling,
    usesAnySlot: !isGuardian,
    draft,
    changeDraft,
  });
  const { step, chosen } = steps;
  const { child } = chosen;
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
    onDone(appointment) {
      allowLeaving();
      // The visit now belongs to another desk, so this one cannot open it.
      if (!isGuardian && appointment.clinic.id !== user.clinicId) {
        const when = formatAppointmentWhen(appointment, now());
        const message = `Booked at ${appointment.clinic.name}: ${when}. Its desk looks after the visit.`;
        toastChange(message, appointment);
        return navigation.popToTop();
      }
      if (rescheduling) {
        toastChange('Visit moved.', appointment);
        return navigation.goBack();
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

  // All attempts for one child share a clientId, so a retry after a lost reply cannot book twice,
  // and one with other answers corrects the visit.
  function confirm() {
    const clientId = clientIds[child.id] ?? newId();
    const attempt = (draft.attempt ?? 0) + 1;
    changeDraft({ clientIds: { ...clientIds, [child.id]: clientId }, attempt });
    confirming.run({ ...chosen, reason, clientId, attempt });
  }

  const usualDoctor = doctors.find(({ id }) => id === child?.primaryDoctorId) ?? doctors[0];
  const nearestClinic = chosen.clinic ?? usualDoctor?.clinic;
  const isSlotLost = isSlotUnavailable(confirming.error);
  const emergencyLine = isGuardian && <EmergencyLine phone={nearestClinic?.phone} />;
  const action =
    step === 'confirm' ? (
      <>
        {confirming.error && !isSlotLost ? (
          <BookingRefusal error={confirming.error} phone={rescheduling?.clinic.phone} />
        ) : null}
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
      {isGuardian && step !== 'slot' ? <NoticeIfClosed clinicId={nearestClinic?.id} /> : null}
      {isSlotLost ? <ErrorNotice error={confirming.error} /> : null}
      {rescheduling || confirming.error || confirming.busy || confirming.result ? null : (
        <LimitNotice child={child} appointments={otherAppointments} />
      )}
      <ChoicesSoFar steps={steps} />
      {step === 'confirm' ? (
        <>
          {isGuardian ? <CutoffNotice startsAt={chosen.startsAt} /> : null}
          <BookingSummary steps={steps} rescheduling={rescheduling} />
          {rescheduling ? null : (
            <ReasonField value={reason} onChange={setReason} error={reasonError} />
          )}
        </>
      ) : (
        <StepBody
          {...{ steps, rescheduling, otherAppointments, day }}
          isDesk={!isGuardian}
          onChooseDay={setDay}
          onAnswer={answer}
        />
      )}
      {action && emergencyLine}
    </Screen>
  );
}

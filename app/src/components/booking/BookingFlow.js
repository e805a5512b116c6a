import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { msg } from '../../../../rules/text.js';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { isSlotUnavailable, useConfirmBooking } from '../../hooks/booking/useConfirmBooking';
import { useDraftPhotos } from '../../hooks/booking/useDraftPhotos';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { now } from '../../utils/clock';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { toastChange } from '../../utils/toastChange';
import { NoticeIfClosed } from '../clinics/ClosedNotice';
import { Button, EmergencyLine, ErrorNotice, Screen } from '../common';
import { BookingRefusal, CutoffNotice, LimitNotice } from './BookingNotices';
import { bookingSteps } from './bookingSteps';
import { BookingSummary, ChoicesSoFar } from './BookingSummary';
import { StepBar } from './StepBar';
import { StepBody } from './StepBody';
import { reasonErrorOf, VisitReasons } from './VisitReasons';

const QUESTIONS = {
  child: msg('Who is the visit for?'),
  purpose: msg('Is this a sick visit or a checkup?'),
  doctor: msg('Choose a doctor'),
  type: msg('Choose the type of visit'),
  slot: msg('Choose a time'),
  confirm: msg('Check and confirm'),
};

// Gives a function that leaves the flow, once these visits are booked or moved.
function useFinish(isMove) {
  const navigation = useNavigation();
  const { user } = useSession();
  return (appointment, count) => {
    // The visit now belongs to another desk, so this one cannot open it.
    if (user.role === 'staff' && appointment.clinic.id !== user.clinicId) {
      const when = formatAppointmentWhen(appointment, now());
      const message = t(
        "Booked at {{clinic}}: {{when}}. That clinic's front desk handles the visit.",
        {
          clinic: appointment.clinic.name,
          when,
        },
      );
      toastChange(message, appointment);
      return navigation.popToTop();
    }
    if (isMove) {
      toastChange(
        t('{{count}} visits moved.', { count, defaultValue_one: 'Visit moved.' }),
        appointment,
      );
      return navigation.goBack();
    }
    navigation.replace('AppointmentDetail', { appointmentId: appointment.id, justBooked: count });
  };
}

// `family` is the children to choose from, and `guardianId` their guardian, at the desk. `moving` are
// the visits to move, if any. `dueOn` is the day that a follow-up asks for.
export function BookingFlow(props) {
  const { family, guardianId, doctors, moving = [], dueOn, draft, changeDraft } = props;
  const [rescheduling] = moving;
  const isGuardian = useSession().user.role === 'guardian';
  const steps = bookingSteps({
    family,
    doctors,
    moving,
    usesAnySlot: !isGuardian,
    draft,
    changeDraft,
  });
  const { step, chosen } = steps;
  const { children } = chosen;
  const setDay = day => changeDraft({ day });

  const [photos, setPhotos] = useDraftPhotos(draft, changeDraft);
  const visits = children.map(child => ({
    child,
    reason: draft.reasons[child.id] ?? draft.reasons.onlyChild ?? '',
    photos: photos[child.id] ?? [],
  }));
  const hasInput =
    Object.values(draft.reasons).some(reason => reason.trim()) ||
    Object.values(photos).flat().length > 0;
  const allowLeaving = useLeaveGuard(hasInput, steps.back);

  const upcoming = useAppointments({ view: 'upcoming', guardianId }).data ?? [];
  const otherAppointments = upcoming.filter(
    other =>
      children.some(({ id }) => id === other.childId) && !moving.some(({ id }) => id === other.id),
  );

  const finish = useFinish(Boolean(rescheduling));
  const confirming = useConfirmBooking({
    moving,
    draft,
    changeDraft,
    onSlotLost(itsDay) {
      setDay(itsDay);
      steps.answer({ slot: null });
    },
    onDone(appointment) {
      allowLeaving();
      finish(appointment, children.length);
    },
  });

  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  useAnnouncement(confirming.error ? null : t(QUESTIONS[step]));

  function answer(changes) {
    confirming.reset();
    steps.answer(changes);
  }

  const usualDoctor = doctors.find(({ id }) => id === children[0]?.primaryDoctorId) ?? doctors[0];
  const nearestClinic = chosen.clinic ?? usualDoctor?.clinic;
  const isSlotLost = isSlotUnavailable(confirming.error);
  const showsLimit = !(rescheduling || confirming.error || confirming.busy || confirming.result);
  const emergencyLine = isGuardian && <EmergencyLine phone={nearestClinic?.phone} />;
  const action =
    step === 'confirm' ? (
      <>
        {confirming.error && !isSlotLost ? (
          <BookingRefusal
            error={confirming.error}
            phone={(rescheduling?.clinic ?? nearestClinic).phone}
          />
        ) : null}
        <Button
          label={rescheduling ? t('Confirm new time') : t('Confirm booking')}
          busy={confirming.busy}
          disabled={visits.some(reasonErrorOf)}
          onPress={() => confirming.run({ ...chosen, visits })}
        />
      </>
    ) : (
      steps.isAnswered && <Button label={t('Continue')} onPress={() => answer({})} />
    );

  return (
    <Screen
      title={rescheduling ? t('Reschedule') : t('Book a visit')}
      subtitle={t(QUESTIONS[step])}
      scrollRef={scrollRef}
      footer={action || emergencyLine}>
      <StepBar {...steps.progress} />
      {isGuardian && step !== 'slot' ? <NoticeIfClosed clinicId={nearestClinic?.id} /> : null}
      {isSlotLost ? <ErrorNotice error={confirming.error} /> : null}
      {showsLimit
        ? children.map(child => (
            <LimitNotice
              key={child.id}
              child={child}
              appointments={otherAppointments.filter(({ childId }) => childId === child.id)}
              phone={nearestClinic?.phone}
              isDesk={!isGuardian}
            />
          ))
        : null}
      <ChoicesSoFar steps={steps} />
      {step === 'confirm' ? (
        <>
          {isGuardian ? <CutoffNotice startsAt={chosen.startsAt} /> : null}
          <BookingSummary steps={steps} rescheduling={rescheduling} />
          {rescheduling ? null : (
            <VisitReasons
              visits={visits}
              takesPhotos={isGuardian}
              onReason={(id, text) => changeDraft({ reasons: { ...draft.reasons, [id]: text } })}
              onPhotos={setPhotos}
            />
          )}
        </>
      ) : (
        <StepBody
          {...{ steps, moving, otherAppointments, dueOn }}
          day={draft.day}
          isDesk={!isGuardian}
          onChooseDay={setDay}
          onAnswer={answer}
        />
      )}
      {action && emergencyLine}
    </Screen>
  );
}

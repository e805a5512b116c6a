import { useState } from 'react';
import { MAX_REASON_LENGTH } from '../../../../rules/booking.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useStatusChange } from '../../hooks/appointments/useStatusChange';
import { useWalkInForm } from '../../hooks/desk/useFamilies';
import { useDesk } from '../../hooks/queue/useQueues';
import { formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, Sheet, Text } from '../common';
import { FormSheet, TextField } from '../inputs';
import { DoctorChoice, NoDoctorSheet, queuesTaking } from '../queue/DoctorChoice';

const toastPlace = onClose => appointment => {
  const { child, doctor, queue } = appointment;
  toast(
    queue
      ? t('{{child}} is number {{position}} in the queue for {{doctor}}.', {
          child: child.fullName,
          position: queue.position,
          doctor: doctor.fullName,
        })
      : t('{{child}} is in the queue for {{doctor}}.', {
          child: child.fullName,
          doctor: doctor.fullName,
        }),
  );
  onClose();
};

function WalkInForm({ title, child, queues, onClose }) {
  const doctors = queues.map(({ doctor }) => doctor);
  const form = useWalkInForm({ child, doctors }, toastPlace(onClose));
  const { control, submit } = form;
  return (
    <FormSheet submitLabel={t('Add to the queue')} {...{ title, form, onClose }}>
      <DoctorChoice control={control} queues={queues} />
      <TextField
        control={control}
        name="reason"
        label={t('Reason (optional)')}
        limit={MAX_REASON_LENGTH}
        autoComplete="off"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

function BookingOffer({ title, booking, onDecline, onClose }) {
  const { child, doctor, startsAt, clinic } = booking;
  const { run, busy } = useStatusChange(booking.id, 'check-in', toastPlace(onClose));
  const footer = (
    <>
      <Button
        label={t('Check in for this visit')}
        icon="how-to-reg"
        busy={busy}
        onPress={() => run()}
      />
      <Button variant="link" label={t('Add a separate walk-in')} onPress={onDecline} />
    </>
  );
  return (
    <Sheet {...{ title, footer, onClose }}>
      <Text>
        {t('{{child}} is booked today at {{time}} with {{doctor}}.', {
          child: child.fullName,
          time: formatTime(startsAt, clinic.timezone),
          doctor: doctor.fullName,
        })}
      </Text>
    </Sheet>
  );
}

const todaysBookingOf = (desk, child) =>
  desk?.items
    .flatMap(({ expected }) => expected)
    .find(({ childId, type, stranded }) => childId === child.id && isInClinic(type) && !stranded);

export function WalkInSheet({ child, onClose }) {
  const desk = useDesk();
  const [isDeclined, setDeclined] = useState(false);
  const title = t('Walk-in: {{child}}', { child: child.fullName });
  const booking = !isDeclined && todaysBookingOf(desk.data, child);
  const queues = queuesTaking(desk.data, 'clinic');
  if (booking) {
    return <BookingOffer {...{ title, booking, onClose }} onDecline={() => setDeclined(true)} />;
  }
  if (queues.length === 0) return <NoDoctorSheet {...{ title, desk, onClose }} />;
  return <WalkInForm {...{ title, child, queues, onClose }} />;
}

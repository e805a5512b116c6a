import { useNavigation } from '@react-navigation/native';
import { CUTOFF_HOURS, isInsideCutoff } from '../../../../rules/appointment-status.js';
import { MAX_UPCOMING_APPOINTMENTS } from '../../../../rules/booking.js';
import { useNow } from '../../hooks/useNow';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, ErrorNotice, Notice, PhoneLink, Text } from '../common';

export function CutoffNotice({ startsAt }) {
  if (!isInsideCutoff(startsAt, useNow())) return null;
  return (
    <Notice
      tone="caution"
      message={t(
        'This visit starts in less than {{hours}} hours. Once you confirm, only clinic staff can cancel or move it.',
        { hours: CUTOFF_HOURS },
      )}
    />
  );
}

// Shown from the first step, so that nobody picks a time only to be refused at the end.
export function LimitNotice({ child, appointments, phone, isDesk }) {
  const navigation = useNavigation();
  const now = useNow();
  if (!child || appointments.length < MAX_UPCOMING_APPOINTMENTS) return null;
  return (
    <Notice
      tone="caution"
      title={t('{{child}} already has {{count}} upcoming visits', {
        child: child.fullName,
        count: appointments.length,
        defaultValue_one: '{{child}} already has 1 upcoming visit',
      })}
      message={
        isDesk
          ? t('This is the most that a family can book. You can still add one.')
          : t('That is the limit. Open one to move or cancel it.')
      }>
      {appointments.map(appointment => (
        <Button
          key={appointment.id}
          variant="link"
          className="justify-start px-0"
          label={formatAppointmentWhen(appointment, now)}
          onPress={() => navigation.push('AppointmentDetail', { appointmentId: appointment.id })}
        />
      ))}
      {isDesk ? null : (
        <>
          <Text className="text-sm text-caution">
            {t('If your child is sick, call the clinic.')}
          </Text>
          <PhoneLink phone={phone} />
        </>
      )}
    </Notice>
  );
}

export function BookingRefusal({ error, phone }) {
  return (
    <ErrorNotice error={error}>
      {error.code === 'unreachable' ? (
        <Text className="text-sm text-bad">
          {t('It is safe to confirm again. This will not book twice, and it keeps your changes.')}
        </Text>
      ) : null}
      {['staff_only', 'limit_reached'].includes(error.code) ? <PhoneLink phone={phone} /> : null}
    </ErrorNotice>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { dateIn, MINUTE } from '../../../../rules/calendar.js';
import { isCall, isInClinic } from '../../../../rules/visit-type.js';
import { useNow } from '../../hooks/useNow';
import { awayDisplay, STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { ageInWords } from '../../utils/childDisplay';
import { formatDay, formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { InterpreterPill } from '../children/InterpreterPill';
import { StatusPill, Text, Touchable } from '../common';

export const minutesSince = (instant, now) =>
  Math.max(0, Math.floor((now - new Date(instant)) / MINUTE));

const timeSpent = ({ status, calledAt, enteredAt }, now) =>
  status === 'in_consult'
    ? t('In visit {{minutes}} min', { minutes: minutesSince(calledAt, now) })
    : t('Waiting {{minutes}} min', { minutes: minutesSince(enteredAt, now) });

// An appointment's summary in the staff's queue lists. `entry` is its queue entry, if it has one.
export function AppointmentSummary({ appointment, entry, note }) {
  const navigation = useNavigation();
  const now = useNow();
  const { child, clinic, type } = appointment;
  const today = dateIn(clinic.timezone, now);
  const facts = [
    appointment.date !== today && formatDay(appointment.date, today),
    !appointment.scheduled && isInClinic(type)
      ? t('Walk-in')
      : formatTime(appointment.startsAt, clinic.timezone),
    ageInWords(child.dateOfBirth, today),
  ];

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      className="shrink grow basis-32 justify-center">
      <Text variant="strong">{child.fullName}</Text>
      <Text variant="quiet">{facts.filter(Boolean).join(' · ')}</Text>
      {note ? (
        <Text variant="quiet" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
      {entry || appointment.queue?.away || isCall(type) || appointment.stranded ? (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          {entry ? <Text variant="quiet">{timeSpent(entry, now)}</Text> : null}
          {isInClinic(type) ? null : <StatusPill {...TYPE_DISPLAY[type]} tone="note" />}
          {appointment.stranded ? <StatusPill {...STRANDED_DISPLAY} /> : null}
          {appointment.queue?.away ? <StatusPill {...awayDisplay(appointment.queue)} /> : null}
          {entry?.online === true ? <StatusPill label={t('Family online')} tone="good" /> : null}
          {entry?.online === false ? (
            <StatusPill label={t('Family not online')} tone="caution" />
          ) : null}
        </View>
      ) : null}
      <InterpreterPill language={appointment.interpreterLanguage} className="mt-1" />
    </Touchable>
  );
}

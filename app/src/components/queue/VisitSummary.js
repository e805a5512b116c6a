import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ageInWords } from '../../../../rules/age.js';
import { dateIn, MINUTE } from '../../../../rules/calendar.js';
import { formatDay, formatTime } from '../../../../rules/clinic-time.js';
import { useNow } from '../../hooks/useNow';
import { STRANDED_LOOK, TYPE_LOOKS } from '../../utils/visitLooks';
import { StatusPill, Text, Touchable } from '../common';

function timeSpent({ status, calledAt, enteredAt }, now) {
  const isCalled = status === 'in_consult';
  const minutes = Math.max(
    0,
    Math.floor((now - new Date(isCalled ? calledAt : enteredAt)) / MINUTE),
  );
  return `${isCalled ? 'In consult' : 'Waiting'} ${minutes} min`;
}

// A visit as the doctor and the desk scan it. `entry` is its place in the queue, if it has one.
export function VisitSummary({ visit, entry, note }) {
  const navigation = useNavigation();
  const now = useNow();
  const { child, clinic, type } = visit;
  const today = dateIn(clinic.timezone, now);
  const facts = [
    visit.date !== today && formatDay(visit.date, today),
    !visit.scheduled && type === 'clinic' ? 'Walk-in' : formatTime(visit.startsAt, clinic.timezone),
    ageInWords(child.dateOfBirth, today),
  ];

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
      className="shrink grow basis-32 justify-center">
      <Text variant="strong">{child.fullName}</Text>
      <Text variant="quiet">{facts.filter(Boolean).join(' · ')}</Text>
      {note ? (
        <Text variant="quiet" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
      {entry || type !== 'clinic' || visit.stranded ? (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          {entry ? <Text variant="quiet">{timeSpent(entry, now)}</Text> : null}
          {type === 'clinic' ? null : <StatusPill {...TYPE_LOOKS[type]} tone="note" />}
          {visit.stranded ? <StatusPill {...STRANDED_LOOK} /> : null}
          {entry?.online === true ? <StatusPill label="Family online" tone="good" /> : null}
          {entry?.online === false ? <StatusPill label="Family not online" tone="caution" /> : null}
        </View>
      ) : null}
    </Touchable>
  );
}

import { View } from 'react-native';
import { ageInWords } from '../../../../rules/age.js';
import { dateIn } from '../../../../rules/calendar.js';
import { formatAppointmentWhen } from '../../../../rules/clinic-time.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { PURPOSE_DISPLAY } from '../../utils/slotDisplay';
import { Chip, Icon, ListRow, RowGroup, StatusPill } from '../common';

// The answers before the step on screen. One that has alternatives can be tapped to change it.
export function ChoicesSoFar({ steps }) {
  const { child, purpose, doctor, type } = steps.chosen;
  const answers = [
    { step: 'child', icon: 'child-care', label: child?.fullName },
    { step: 'purpose', ...PURPOSE_DISPLAY[purpose] },
    { step: 'doctor', icon: 'medical-services', label: doctor?.fullName },
    { step: 'type', ...TYPE_DISPLAY[type] },
  ].filter(({ step }) => steps.isBehind(step));
  if (answers.length === 0 || steps.step === 'confirm') return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {answers.map(({ step, icon, label }) =>
        steps.canChange(step) ? (
          <Chip
            key={step}
            {...{ icon, label }}
            lines={step === 'child' ? 2 : 1}
            aria-label={`${label}, change`}
            className="px-3"
            onPress={() => steps.revisit(step)}
          />
        ) : (
          <StatusPill key={step} {...{ icon, label }} className="self-center" />
        ),
      )}
    </View>
  );
}

export function BookingSummary({ steps, rescheduling }) {
  const { child, purpose, doctor, type, clinic } = steps.chosen;
  const now = useNow();
  const rows = [
    {
      step: 'slot',
      icon: 'event',
      title: formatAppointmentWhen(steps.chosen, now),
      subtitle: rescheduling && `Was ${formatAppointmentWhen(rescheduling, now)}`,
    },
    {
      step: 'child',
      icon: 'child-care',
      title: child.fullName,
      subtitle: ageInWords(child.dateOfBirth, dateIn(clinic.timezone, now)),
    },
    steps.canChange('purpose') && {
      step: 'purpose',
      icon: PURPOSE_DISPLAY[purpose].icon,
      title: PURPOSE_DISPLAY[purpose].label,
    },
    {
      step: 'doctor',
      icon: 'medical-services',
      title: doctor.fullName,
      subtitle: doctor.specialty,
    },
    {
      step: 'type',
      icon: TYPE_DISPLAY[type].icon,
      title: TYPE_DISPLAY[type].label,
      subtitle: isInClinic(type) ? clinic.name : 'In this app',
    },
  ].filter(Boolean);
  return (
    <RowGroup>
      {rows.map(({ step, ...row }) => (
        <ListRow
          key={step}
          {...row}
          className="py-2"
          {...(steps.canChange(step) && {
            'aria-label': `${row.title}, change`,
            right: <Icon name="edit" color="link" />,
            onPress: () => steps.revisit(step),
          })}
        />
      ))}
    </RowGroup>
  );
}

import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { ageInWords } from '../../utils/childDisplay';
import { formatAppointmentTime, formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { purposeDisplay } from '../../utils/slotDisplay';
import { Chip, Icon, ListRow, RowGroup, StatusPill } from '../common';

// The answers before the step on screen. One that has alternatives can be tapped to change it.
export function ChoicesSoFar({ steps }) {
  const { children, purpose, doctor, type } = steps.chosen;
  const answers = [
    {
      step: 'child',
      icon: 'child-care',
      label: t('{{names, list}}', { names: children.map(({ fullName }) => fullName) }),
    },
    { step: 'purpose', ...purposeDisplay()[purpose] },
    { step: 'doctor', icon: 'medical-services', label: doctor?.fullName },
    { step: 'type', ...TYPE_DISPLAY[type] },
  ].filter(({ step }) => steps.isBehind(step));
  if (answers.length === 0 || steps.step === 'confirm') return null;
  // A booking that starts from a child's page, or at the desk, opens past the step that offers this.
  const offersSibling = steps.isAfterChildStep && children.length === 1;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {answers.map(({ step, icon, label }) =>
        steps.canChange(step) ? (
          <Chip
            key={step}
            {...{ icon, label }}
            lines={step === 'child' ? 2 : 1}
            aria-label={t('{{title}}, change', { title: label })}
            className="px-3"
            onPress={() => steps.revisit(step)}
          />
        ) : (
          <StatusPill key={step} {...{ icon, label }} className="self-center" />
        ),
      )}
      {offersSibling ? (
        <Chip
          icon="group-add"
          label={t('Add a sibling')}
          className="px-3"
          onPress={() => steps.tickChildren([children[0].id])}
        />
      ) : null}
    </View>
  );
}

export function BookingSummary({ steps, rescheduling }) {
  const { children, purpose, doctor, type, clinic } = steps.chosen;
  const now = useNow();
  const rows = [
    {
      step: 'slot',
      icon: 'event',
      title: formatAppointmentWhen(steps.chosen, now),
      subtitle:
        rescheduling && t('Was {{when}}', { when: formatAppointmentWhen(rescheduling, now) }),
    },
    ...children.map((child, index) => ({
      step: 'child',
      icon: 'child-care',
      title: child.fullName,
      subtitle: [
        ageInWords(child.dateOfBirth, dateIn(clinic.timezone, now)),
        children.length > 1 && formatAppointmentTime({ type, clinic, ...steps.slots[index] }),
      ]
        .filter(Boolean)
        .join(' · '),
    })),
    steps.canChange('purpose') && {
      step: 'purpose',
      icon: purposeDisplay()[purpose].icon,
      title: purposeDisplay()[purpose].label,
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
      subtitle: isInClinic(type) ? clinic.name : t('In this app'),
    },
  ].filter(Boolean);
  return (
    <RowGroup>
      {rows.map(({ step, ...row }, index) => (
        <ListRow
          key={index}
          {...row}
          className="py-2"
          {...(steps.canChange(step) && {
            'aria-label': t('{{title}}, change', { title: row.title }),
            right: <Icon name="edit" color="link" />,
            onPress: () => steps.revisit(step),
          })}
        />
      ))}
    </RowGroup>
  );
}

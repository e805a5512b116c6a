import { useState } from 'react';
import { View } from 'react-native';
import { OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useUndoClose, useUnfinished } from '../../hooks/queue/useUnfinished';
import { STATUS_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { Button, Card, Text } from '../common';
import { HeldRow } from '../lists/HeldRow';
import { AppointmentSummary } from './AppointmentSummary';

function UndoButton({ appointment, onDone }) {
  const { run, busy } = useUndoClose(appointment.id, onDone);
  return (
    <Button
      pill
      variant="secondary"
      icon="undo"
      label={t('Undo')}
      aria-label={t('Undo: {{child}}', { child: appointment.child.fullName })}
      busy={busy}
      onPress={run}
    />
  );
}

function UnfinishedRow({ appointment, onChanged }) {
  const { doctor, status } = appointment;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1 border-t border-line py-2">
      <AppointmentSummary
        appointment={appointment}
        note={`${doctor.fullName} · ${STATUS_DISPLAY[status].label}`}
      />
      {OPEN_STATUSES.includes(status) ? (
        <>
          <ActionButton appointment={appointment} action="complete" onDone={onChanged} inList />
          <ActionButton appointment={appointment} action="no-show" onDone={onChanged} inList />
          <ActionButton appointment={appointment} action="cancel" inList />
        </>
      ) : (
        <UndoButton appointment={appointment} onDone={onChanged} />
      )}
    </View>
  );
}

// Collapsed at first, so that it never pushes today's queues off the screen.
export function UnfinishedAppointments({ appointments, count = appointments.length }) {
  const [isOpen, setOpen] = useState(false);
  const { listed, remember, forget } = useUnfinished(appointments);
  const { rows, hold } = useHeldList(listed, { scope: isOpen });
  if (rows.length === 0) return null;

  function toggle() {
    setOpen(!isOpen);
    forget();
  }
  return (
    <Card
      title={
        count > 0
          ? `${t('Unfinished from earlier days')} · ${count}`
          : t('All earlier visits are closed')
      }
      action={
        <Button
          variant="link"
          label={isOpen ? t('Hide') : t('Review')}
          aria-expanded={isOpen}
          onPress={toggle}
        />
      }
      className="gap-0 py-0">
      {isOpen ? (
        <View {...hold.props}>
          {count > 0 ? (
            <Text variant="quiet" className="pb-2">
              {t('These visits were never closed. Choose what happened to each one.')}
            </Text>
          ) : null}
          {rows.map(({ key, item, isGone }) => (
            <HeldRow key={key} id={key} place={item.status} isGone={isGone}>
              <UnfinishedRow appointment={item} onChanged={remember} />
            </HeldRow>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

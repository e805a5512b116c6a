import { useState } from 'react';
import { STATUS_DISPLAY } from '../../utils/appointmentDisplay';
import { Button, Card, Text } from '../common';
import { AppointmentRow } from './AppointmentRow';

// Collapsed at first, so that it never pushes today's queues off the screen.
export function UnfinishedAppointments({ appointments, count = appointments.length }) {
  const [isOpen, setOpen] = useState(false);
  if (appointments.length === 0) return null;

  const toggle = (
    <Button
      variant="link"
      label={isOpen ? 'Hide' : 'Review'}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
    />
  );
  return (
    <Card title={`Unfinished from earlier days · ${count}`} action={toggle} className="gap-0 py-0">
      {isOpen ? (
        <>
          <Text variant="quiet" className="pb-2">
            These visits were never closed. Say what became of each.
          </Text>
          {appointments.map(appointment => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              note={`${appointment.doctor.fullName} · ${STATUS_DISPLAY[appointment.status].label}`}
              actions={['complete', 'no-show', 'cancel']}
            />
          ))}
        </>
      ) : null}
    </Card>
  );
}

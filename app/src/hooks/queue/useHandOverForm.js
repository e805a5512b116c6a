import { walkIn } from '../../../../rules/schemas/booking.js';
import { fetchAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { handOver, handOverAll } from '../../services/queue';
import { useSchemaForm } from '../useSchemaForm';

const doctorChoice = walkIn.pick({ doctorId: true });

async function findHandedOver(appointmentId, { doctorId }) {
  const appointment = await fetchAppointment(appointmentId);
  return appointment.doctorId === doctorId && { items: [appointment], left: [] };
}

// `onSuccess` gets `{ items, left }`: the visits that were handed over, and those that were not.
export const useHandOverForm = ({ doctorId, appointment }, queues, onSuccess) =>
  useSchemaForm({
    schema: doctorChoice,
    defaultValues: { doctorId: queues.length === 1 ? queues[0].doctorId : '' },
    send: async fields =>
      appointment
        ? { items: [await handOver(appointment.id, fields)], left: [] }
        : handOverAll(doctorId, fields),
    findResult: appointment && (fields => findHandedOver(appointment.id, fields)),
    invalidates: [queryKeys.appointments.all],
    pushed: [queryKeys.queue.all],
    onSuccess,
  });

import { walkIn } from '../../../../rules/schemas/booking.js';
import { queryKeys } from '../../services/queryKeys';
import { handOver, handOverAll } from '../../services/queue';
import { useSchemaForm } from '../useSchemaForm';

const doctorChoice = walkIn.pick({ doctorId: true });

// `onSuccess` gets `{ items, left }`: the visits that were handed over, and those that were not.
export const useHandOverForm = ({ doctorId, appointment }, queues, onSuccess) =>
  useSchemaForm({
    schema: doctorChoice,
    defaultValues: { doctorId: queues.length === 1 ? queues[0].doctorId : '' },
    send: async fields =>
      appointment
        ? { items: [await handOver(appointment.id, fields)], left: [] }
        : handOverAll(doctorId, fields),
    invalidates: [queryKeys.appointments.all, queryKeys.queue.all],
    onSuccess,
  });
